from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from dawnleaf.daily_selections.models import DailySelection
from dawnleaf.daily_selections.service import get_or_create_selection
from dawnleaf.users.queries import lock_user
from tests.factories import CREATED_AT, create_book, create_tip, create_tips, create_user
from tests.support.concurrency import run_concurrently
from tests.support.fakes import NOW, TODAY
from tests.support.responses import get_ids


def get_today_tip_ids(client):
    return get_ids(client.get("/today").json()["tips"])


@pytest.mark.parametrize(("tip_count", "expected_count"), [(0, 0), (3, 3), (5, 5), (8, 5), (60, 5)])
def test_today_has_up_to_five_distinct_tips(client, session, user, tip_count, expected_count):
    create_tips(session, user, tip_count=tip_count)

    tip_ids = get_today_tip_ids(client)

    assert len(tip_ids) == len(set(tip_ids)) == expected_count


def test_today_tip_is_the_pulled_tip_with_its_books_title_and_author(client, session, user):
    create_tip(session, user, book=create_book(session, user, title="Essays", author="Montaigne"))

    [today_tip] = client.get("/today").json()["tips"]

    [pulled_tip] = client.get("/sync").json()["tips"]
    assert today_tip == pulled_tip | {"bookTitle": "Essays", "bookAuthor": "Montaigne"}


def test_repeated_request_returns_the_same_response(client, session, user, clock):
    create_tips(session, user, tip_count=8)
    first_response = client.get("/today").json()

    clock.advance_time(hours=11)

    assert client.get("/today").json() == first_response


def test_full_selection_is_unchanged_by_new_tips(client, session, user):
    create_tips(session, user, tip_count=8)
    initial_ids = get_today_tip_ids(client)

    create_tips(session, user, tip_count=5, created_at=NOW)

    assert get_today_tip_ids(client) == initial_ids


@pytest.mark.parametrize("initial_count", [0, 3])
def test_short_selection_is_appended_to(client, session, user, initial_count):
    create_tips(session, user, tip_count=initial_count)
    initial_ids = get_today_tip_ids(client)
    create_tips(session, user, tip_count=10)

    tip_ids = get_today_tip_ids(client)

    assert (tip_ids[:initial_count], len(tip_ids)) == (initial_ids, 5)


@pytest.mark.parametrize("tip_count", [8, 60])
@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"isHidden": True})])
def test_deleted_or_hidden_tip_is_replaced_at_the_end(
    client, session, user, tip_count, method, body
):
    create_tips(session, user, tip_count=tip_count)
    initial_ids = get_today_tip_ids(client)

    client.request(method, f"/tips/{initial_ids[0]}", json=body)

    *kept_ids, appended_id = get_today_tip_ids(client)
    assert kept_ids == initial_ids[1:]
    assert appended_id not in initial_ids


def test_hidden_tips_and_paused_books_are_excluded(client, session, user):
    active_tip = create_tip(session, user)
    create_tip(session, user, is_hidden=True)
    create_tip(session, user, book=create_book(session, user, is_paused=True))

    today = client.get("/today").json()

    assert {*get_ids(today["tips"]), *today["upcomingTipIds"]} == {str(active_tip.id)}


def test_today_shows_a_tips_edited_text(client, session, user):
    tip = create_tip(session, user)
    client.get("/today")

    client.patch(f"/tips/{tip.id}", json={"text": "Edited"})

    assert client.get("/today").json()["tips"][0]["text"] == "Edited"


def test_twenty_tips_do_not_repeat_within_four_days(client, session, user, clock):
    create_tips(session, user, tip_count=20)
    shown_ids = set()

    for _ in range(4):
        shown_ids.update(get_today_tip_ids(client))
        clock.advance_time(days=1)

    assert len(shown_ids) == 20


@pytest.mark.parametrize(
    ("timezone", "now", "expected_date"),
    [
        ("Asia/Tokyo", datetime(2027, 1, 9, 14, 59, 59, tzinfo=UTC), "2027-01-09"),
        ("Asia/Tokyo", datetime(2027, 1, 9, 15, 0, 0, tzinfo=UTC), "2027-01-10"),
        ("America/Los_Angeles", datetime(2027, 1, 10, 7, 59, 59, tzinfo=UTC), "2027-01-09"),
        ("America/Los_Angeles", datetime(2027, 1, 10, 8, 0, 0, tzinfo=UTC), "2027-01-10"),
    ],
)
def test_date_changes_at_local_midnight(
    session, create_client, clock, timezone, now, expected_date
):
    client = create_client(create_user(session, timezone=timezone))
    client.get("/today")

    clock.set_now(now)

    assert client.get("/today").json()["date"] == expected_date


def test_timezone_change_to_an_earlier_date_returns_that_dates_selection(client, session, user):
    create_tips(session, user, tip_count=20)
    initial_ids = get_today_tip_ids(client)
    client.patch("/me", json={"timezone": "Pacific/Kiritimati"})
    assert get_today_tip_ids(client) != initial_ids

    client.patch("/me", json={"timezone": "UTC"})

    assert get_today_tip_ids(client) == initial_ids


def test_twenty_concurrent_first_requests_give_one_selection(client, session, user):
    create_tips(session, user, tip_count=30)

    returned_id_lists = run_concurrently(lambda: get_today_tip_ids(client), call_count=20)

    stored_ids = session.scalars(select(DailySelection.tip_ids)).one()
    assert returned_id_lists == [list(map(str, stored_ids))] * 20


def test_tip_counts_as_shown_once_per_date(client, session, user):
    tip = create_tip(session, user)
    client.get("/today")
    create_tip(session, user)

    client.get("/today")

    session.refresh(tip)
    assert (tip.shown_count, tip.last_shown_on) == (1, TODAY)


def test_showing_a_tip_is_not_an_edit(client, session, user):
    tip = create_tip(session, user)

    client.get("/today").raise_for_status()

    session.refresh(tip)
    assert tip.updated_at == CREATED_AT


def test_today_returns_the_selection_that_the_daily_job_created(client, services, session, user):
    create_tips(session, user, tip_count=30)
    selection = get_or_create_selection(
        session,
        locked_user=lock_user(session, user.id),
        local_date=TODAY,
        now=NOW,
        random=services.random,
    )
    session.commit()

    assert get_today_tip_ids(client) == list(map(str, selection.tip_ids))


def test_only_the_request_that_shows_new_tips_publishes_a_change(client, services, session, user):
    create_tips(session, user, tip_count=3)

    client.get("/today")
    client.get("/today")

    assert services.event_publisher.changed_user_ids == [user.id]


def test_today_excludes_another_users_rows_with_the_same_ids(
    client, other_client, session, user, other_user
):
    tip = create_tip(session, user, text="Own tip")
    foreign_book = create_book(session, other_user, id=tip.book_id, title="Foreign book")
    create_tip(session, other_user, id=tip.id, book=foreign_book, text="Foreign tip")
    other_client.get("/today")

    tips = client.get("/today").json()["tips"]

    assert [(tip["text"], tip["bookTitle"]) for tip in tips] == [("Own tip", "Walden")]
