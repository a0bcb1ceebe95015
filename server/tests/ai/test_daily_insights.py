from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.ai.mock_provider import build_completion, build_insights_json
from tests.factories import create_tip, create_tips
from tests.scheduler.support import (
    create_pro_user,
    expire_entitlement,
    parse_local_time,
    run_enqueued_tasks,
    run_scheduler,
    run_scheduler_until,
)

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}


@pytest.fixture
def tips(session, user):
    return create_tips(session, user, tip_count=3)


@pytest.fixture
def insight_count():
    return 4


@pytest.fixture(autouse=True)
def set_provider_output(provider, insight_count):
    insights_json = build_insights_json(insight_count, source_tip_ids=[1, 2, 3])
    provider.set_responses(build_completion(insights_json))


def get_status_and_count(client):
    today = client.get("/today").json()
    return today["insightStatus"], len(today["insights"])


def test_today_is_locked_for_a_free_user(services, other_client, tips):
    run_scheduler(services)

    assert get_status_and_count(other_client) == ("locked", 0)


def test_today_asks_for_consent(create_client, session, clock):
    user = create_pro_user(session, clock, tip_count=3, ai_consent_at=None)

    assert get_status_and_count(create_client(user)) == ("consent_required", 0)


def test_today_needs_three_active_tips(client, session, user):
    create_tips(session, user, tip_count=2)
    create_tip(session, user, is_hidden=True)

    assert get_status_and_count(client) == ("too_few_tips", 0)


def test_today_is_pending_until_the_task_has_run(client, tips):
    assert [get_status_and_count(client) for _ in range(2)] == [("pending", 0)] * 2


def test_today_has_four_insights_with_their_source_tips(services, client, tips):
    run_scheduler(services)

    insights = client.get("/today").json()["insights"]

    assert [insight["title"] for insight in insights] == [f"Title {n}" for n in (1, 2, 3, 4)]
    assert set(insights[0]["sourceTipIds"]) == {str(tip.id) for tip in tips}


@pytest.mark.parametrize("insight_count", [3])
def test_today_has_no_insights_after_a_failure(services, client, tips):
    run_scheduler(services)

    assert get_status_and_count(client) == ("failed", 0)


def test_today_before_five_starts_the_generation(services, client, clock, tips):
    clock.set_now(parse_local_time("2027-01-10 00:30"))

    client.get("/today")
    run_enqueued_tasks(services)

    assert get_status_and_count(client) == ("ready", 4)


def test_third_tip_in_the_afternoon_gives_insights_that_date(services, client, session, user):
    create_tips(session, user, tip_count=2)
    run_scheduler_until(services, parse_local_time("2027-01-09 15:00"))

    create_tip(session, user)
    client.get("/today")
    run_enqueued_tasks(services)

    assert get_status_and_count(client) == ("ready", 4)


def test_consent_in_the_afternoon_gives_insights_that_date(services, create_client, session, clock):
    client = create_client(create_pro_user(session, clock, tip_count=3, ai_consent_at=None))
    run_scheduler_until(services, parse_local_time("2027-01-09 15:00"))

    client.patch("/me", json={"hasAiConsent": True})
    run_scheduler(services)

    assert get_status_and_count(client) == ("ready", 4)


def test_request_whose_task_is_lost_is_generated_by_the_next_dispatch(
    services, client, session, user
):
    run_scheduler(services)
    create_tips(session, user, tip_count=3)
    client.get("/today")
    services.task_queue.enqueued_tasks.clear()

    run_scheduler(services)

    assert get_status_and_count(client) == ("ready", 4)


def test_withdrawn_consent_cancels_a_queued_generation(services, client, provider, tips):
    client.get("/today")

    client.patch("/me", json={"hasAiConsent": False})
    run_enqueued_tasks(services)

    assert provider.list_requests() == []


def test_withdrawn_consent_replaces_the_pending_status(client, tips):
    client.get("/today")

    client.patch("/me", json={"hasAiConsent": False})

    assert get_status_and_count(client) == ("consent_required", 0)


def test_twenty_concurrent_requests_cause_one_provider_call(services, client, provider, tips):
    with ThreadPoolExecutor(20) as executor:
        for response in executor.map(client.get, ["/today"] * 20):
            response.raise_for_status()

    run_enqueued_tasks(services)

    assert len(provider.list_requests()) == 1


def test_insights_outlive_their_source_tips(services, client, tips):
    run_scheduler(services)

    client.delete(f"/books/{tips[0].book_id}").raise_for_status()

    assert get_status_and_count(client) == ("ready", 4)


def test_insights_stay_readable_after_expiry(services, client, session, clock, user, tips):
    run_scheduler(services)

    expire_entitlement(session, clock, user)

    assert get_status_and_count(client) == ("ready", 4)
    assert len(client.get("/insights", params=JANUARY).json()) == 4


def test_history_lists_an_inclusive_range_in_order(services, client, tips):
    run_scheduler_until(services, parse_local_time("2027-01-12 12:00"))

    insights = client.get("/insights", params={"from": "2027-01-10", "to": "2027-01-11"}).json()

    assert [(insight["date"], insight["position"]) for insight in insights] == [
        (date, position) for date in ("2027-01-10", "2027-01-11") for position in (1, 2, 3, 4)
    ]


def test_history_excludes_pending_insights(client, tips):
    client.get("/today")

    assert client.get("/insights", params=JANUARY).json() == []


def test_history_excludes_other_users(services, other_client, tips):
    run_scheduler(services)

    assert other_client.get("/insights", params=JANUARY).json() == []


def test_history_refuses_an_invalid_date(client):
    assert client.get("/insights", params={**JANUARY, "from": "yesterday"}).status_code == 422
