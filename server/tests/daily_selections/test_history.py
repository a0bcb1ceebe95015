from uuid import uuid4

import pytest
from sqlalchemy import select

from dawnleaf.daily_selections.models import DailySelection
from dawnleaf.library.models import Tip
from tests.factories import create_tip, create_tips, save_row
from tests.support.fakes import NOW, TODAY
from tests.support.responses import get_field_errors, get_ids

COMPLETED_AT = "2027-01-09T08:00:00Z"


def put_selection(client, tip_ids, *, date=TODAY, completed_at=None):
    body = {"tipIds": tip_ids, "completedAt": completed_at}
    return client.put(f"/daily-selections/{date}", json=body)


@pytest.fixture
def tip_ids(session, user):
    return get_ids(create_tips(session, user, tip_count=12))


def test_offline_selection_becomes_todays_selection(client, tip_ids):
    offline_ids = tip_ids[4::-1]

    put_selection(client, offline_ids)

    assert get_ids(client.get("/today").json()["tips"]) == offline_ids


def test_offline_selection_replaces_one_that_no_device_has_fetched(client, session, user):
    prepared_tip, offline_tip = create_tips(session, user, tip_count=2)
    save_row(
        session,
        DailySelection(user_id=user.id, date=TODAY, tip_ids=[prepared_tip.id], created_at=NOW),
    )

    selection = put_selection(client, get_ids([offline_tip])).json()

    assert selection["tipIds"] == get_ids([offline_tip])


def test_fetched_selection_takes_the_completion_but_not_the_tips(client, tip_ids):
    fetched_ids = get_ids(client.get("/today").json()["tips"])

    put_selection(client, tip_ids[:2], completed_at=COMPLETED_AT)

    today = client.get("/today").json()
    assert (get_ids(today["tips"]), today["completedAt"]) == (fetched_ids, COMPLETED_AT)


def test_first_of_two_offline_selections_is_kept(client, tip_ids):
    put_selection(client, tip_ids[:5])

    assert put_selection(client, tip_ids[5:10]).json()["tipIds"] == tip_ids[:5]


@pytest.mark.parametrize("later_completed_at", [None, "2027-01-09T11:00:00Z"])
def test_first_completion_is_kept(client, tip_ids, later_completed_at):
    put_selection(client, tip_ids[:5], completed_at=COMPLETED_AT)

    selection = put_selection(client, tip_ids[:5], completed_at=later_completed_at).json()

    assert selection["completedAt"] == COMPLETED_AT


def test_repeated_put_counts_a_tip_as_shown_once(client, session, user):
    tip_ids = get_ids([create_tip(session, user)])

    put_selection(client, tip_ids)
    put_selection(client, tip_ids)

    assert session.scalar(select(Tip.shown_count)) == 1


def test_selection_of_an_earlier_date_keeps_the_last_shown_date(client, session, user):
    tip = create_tip(session, user, last_shown_on=TODAY)

    put_selection(client, get_ids([tip]), date="2027-01-05").raise_for_status()

    assert session.scalar(select(Tip.last_shown_on)) == TODAY


def test_unknown_foreign_and_repeated_ids_are_dropped(client, session, other_user, tip_ids):
    foreign_id = str(create_tip(session, other_user).id)

    selection = put_selection(client, [tip_ids[0], str(uuid4()), foreign_id, tip_ids[0]]).json()

    assert selection["tipIds"] == [tip_ids[0]]


def test_more_than_five_ids_are_refused(client, tip_ids):
    assert get_field_errors(put_selection(client, tip_ids[:6])) == {"tipIds": "too_long"}


@pytest.mark.parametrize("date", ["2027-01-17", "2027-02-30"])
def test_far_future_or_impossible_date_is_refused(client, date):
    assert get_field_errors(put_selection(client, [], date=date)) == {"date": "invalid"}


def test_list_returns_an_inclusive_range_in_date_order(client):
    for day in (8, 5, 7, 6):
        put_selection(client, [], date=f"2027-01-0{day}")

    selections = client.get("/daily-selections?from=2027-01-06&to=2027-01-07").json()

    assert [selection["date"] for selection in selections] == ["2027-01-06", "2027-01-07"]


def test_empty_range_bounds_list_every_selection(client):
    put_selection(client, [])

    selections = client.get("/daily-selections?from=&to=").json()

    assert [selection["date"] for selection in selections] == [str(TODAY)]


def test_completed_days_keep_their_dates_after_a_timezone_change(client):
    client.patch("/me", json={"timezone": "Asia/Tokyo"})
    put_selection(client, [], date="2025-05-01", completed_at="2025-05-01T06:00:00+09:00")
    put_selection(client, [], date="2025-05-02", completed_at="2025-05-02T20:00:00+09:00")

    client.patch("/me", json={"timezone": "Europe/Berlin"})

    assert client.get("/daily-selections").json() == [
        {"date": "2025-05-01", "tipIds": [], "completedAt": "2025-04-30T21:00:00Z"},
        {"date": "2025-05-02", "tipIds": [], "completedAt": "2025-05-02T11:00:00Z"},
    ]


def test_list_excludes_the_selections_of_other_users(client, other_client):
    put_selection(other_client, []).raise_for_status()

    assert client.get("/daily-selections").json() == []


def test_completion_does_not_complete_another_users_day(client, other_client):
    other_client.get("/today")

    put_selection(client, [], completed_at=COMPLETED_AT).raise_for_status()

    assert other_client.get("/today").json()["completedAt"] is None
