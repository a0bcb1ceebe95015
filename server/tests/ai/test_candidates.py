from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from dawnleaf.ai.models import GenerationKind, GenerationLog
from dawnleaf.library.models import Tip
from tests.ai.mock_provider import build_candidates_json, build_completion, build_error_response
from tests.factories import create_book, create_tip, save_row
from tests.scheduler.support import create_pro_user, expire_entitlement, parse_local_time
from tests.support.fakes import TODAY


def set_candidates(provider, *texts):
    provider.set_responses(build_completion(build_candidates_json(texts)))


def request_candidates(client, title="Walden"):
    return client.post("/candidates", json={"title": title, "author": "Henry David Thoreau"})


def get_error(response):
    return response.status_code, response.json()["code"]


def create_generation_log(session, user, *, count, attempt_count):
    log = GenerationLog(
        user_id=user.id,
        date=TODAY,
        kind=GenerationKind.CANDIDATES,
        count=count,
        attempt_count=attempt_count,
    )
    save_row(session, log)


def test_acceptance_check_5_pro_user_gets_at_most_twenty_candidates(client, provider):
    texts = [f"Lesson {number}" for number in range(25)]
    set_candidates(provider, *texts)

    assert request_candidates(client).json() == {"candidates": texts[:20]}


def test_author_is_optional(client, provider):
    set_candidates(provider, "Simplify.")

    assert client.post("/candidates", json={"title": "Walden"}).status_code == 200


def test_acceptance_check_6_provider_failure_is_an_error_and_creates_no_tips(
    client, provider, session
):
    provider.set_responses(build_error_response(500))

    assert get_error(request_candidates(client)) == (502, "generation_failed")
    assert session.scalars(select(Tip)).all() == []


def test_unknown_book_is_an_error(client, provider):
    provider.set_responses(build_completion('{"is_known_book": false, "tips": ["Invented."]}'))

    assert get_error(request_candidates(client)) == (422, "unknown_book")


@pytest.mark.parametrize("title", [" ", "x" * 201, "a\x00b"])
def test_invalid_title_is_refused(client, title):
    assert get_error(request_candidates(client, title)) == (422, "validation_failed")


def test_free_user_is_refused(other_client, user):
    assert get_error(request_candidates(other_client)) == (403, "pro_required")


def test_expired_user_is_refused(client, session, clock, user):
    expire_entitlement(session, clock, user)

    assert get_error(request_candidates(client)) == (403, "pro_required")


def test_nothing_is_sent_without_consent(create_client, provider, session, clock):
    client = create_client(create_pro_user(session, clock, ai_consent_at=None))

    assert get_error(request_candidates(client)) == (403, "ai_consent_required")
    assert provider.list_requests() == []


def test_duplicate_candidates_are_removed(client, provider):
    set_candidates(provider, "Don't rush.", "dont  RUSH", "Simplify.")

    assert request_candidates(client).json()["candidates"] == ["Don't rush.", "Simplify."]


def test_saved_tips_of_the_book_are_removed(client, provider, session, user):
    create_tip(session, user, text="start small")
    set_candidates(provider, "Start small.", "Simplify.")

    assert request_candidates(client).json()["candidates"] == ["Simplify."]


def test_tips_of_other_books_and_users_are_not_removed(client, provider, session, user, other_user):
    create_tip(session, user, book=create_book(session, user, title="Essays"), text="Simplify.")
    create_tip(session, other_user, text="Simplify.")
    set_candidates(provider, "Simplify.")

    assert request_candidates(client).json()["candidates"] == ["Simplify."]


def test_result_with_only_saved_tips_is_an_error(client, provider, session, user):
    create_tip(session, user, text="Simplify.")
    set_candidates(provider, "Simplify.")

    assert get_error(request_candidates(client)) == (409, "no_new_candidates")


def test_limit_of_ten_holds_under_twenty_concurrent_requests(client, provider):
    set_candidates(provider, "Simplify.")

    with client, ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(request_candidates, [client] * 20))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 10}


def test_failed_generation_does_not_count_to_the_limit(client, provider, session, user):
    create_generation_log(session, user, count=9, attempt_count=9)
    provider.set_responses(build_error_response(500))

    request_candidates(client)

    assert client.get("/generation-log").json()["remainingCandidateCount"] == 1


def test_attempts_stop_at_thirty(client, provider, session, user):
    create_generation_log(session, user, count=0, attempt_count=29)
    provider.set_responses(build_error_response(500))

    assert [get_error(request_candidates(client)) for _ in range(2)] == [
        (502, "generation_failed"),
        (429, "generation_limit_reached"),
    ]


@pytest.mark.parametrize(
    ("local_time", "expected_status"), [("2027-01-09 23:59:59", 429), ("2027-01-10 00:00:00", 200)]
)
def test_limit_resets_at_local_midnight(
    client, provider, session, clock, user, local_time, expected_status
):
    create_generation_log(session, user, count=10, attempt_count=10)
    set_candidates(provider, "Simplify.")
    clock.set_now(parse_local_time(local_time))

    assert request_candidates(client).status_code == expected_status


def test_provider_call_holds_no_database_connection(client, provider, engine):
    def answer_with_connection_count(request):
        return build_completion(build_candidates_json([str(engine.pool.checkedout())]))

    provider.set_handler(answer_with_connection_count)

    assert request_candidates(client).json()["candidates"] == ["0"]


def test_generation_log_counts_a_generation(client, provider):
    set_candidates(provider, "Simplify.")

    request_candidates(client)

    assert client.get("/generation-log").json() == {
        "date": "2027-01-09",
        "candidateLimit": 10,
        "remainingCandidateCount": 9,
        "entries": [{"kind": "candidates", "date": "2027-01-09", "count": 1}],
    }


def test_generation_log_has_no_generations_left_after_thirty_attempts(client, session, user):
    create_generation_log(session, user, count=2, attempt_count=30)

    assert client.get("/generation-log").json()["remainingCandidateCount"] == 0


def test_generation_log_excludes_other_users(other_client, session, user):
    create_generation_log(session, user, count=10, attempt_count=10)

    assert other_client.get("/generation-log").json()["entries"] == []
