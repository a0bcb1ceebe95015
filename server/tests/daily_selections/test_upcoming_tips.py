from sqlalchemy import select

from dawnleaf.daily_selections.models import DailySelection
from tests.factories import create_tips
from tests.support.responses import get_ids


def test_upcoming_ids_are_a_week_of_other_tips(client, session, user):
    create_tips(session, user, tip_count=60)

    today = client.get("/today").json()

    assert len(set(today["upcomingTipIds"]) - set(get_ids(today["tips"]))) == 35


def test_upcoming_ids_cycle_through_a_small_library(client, session, user):
    create_tips(session, user, tip_count=8)

    today = client.get("/today").json()

    ordered_ids = get_ids(today["tips"]) + today["upcomingTipIds"]
    assert len(set(ordered_ids)) == 8
    assert ordered_ids == ordered_ids[:8] * 5


def test_deleted_tip_leaves_the_upcoming_ids(client, session, user):
    create_tips(session, user, tip_count=60)
    deleted_id = client.get("/today").json()["upcomingTipIds"][0]

    client.delete(f"/tips/{deleted_id}")

    assert deleted_id not in client.get("/today").json()["upcomingTipIds"]


def test_only_the_latest_selection_stores_upcoming_ids(client, session, user, clock):
    create_tips(session, user, tip_count=8)
    client.get("/today")
    clock.advance_time(days=1)

    client.get("/today")

    selections = session.scalars(select(DailySelection).order_by(DailySelection.date))
    assert [len(selection.upcoming_tip_ids) for selection in selections] == [0, 35]


def test_timezone_change_to_an_earlier_date_still_has_upcoming_ids(client, session, user):
    create_tips(session, user, tip_count=60)
    client.get("/today")
    client.patch("/me", json={"timezone": "Pacific/Kiritimati"})
    client.get("/today")

    client.patch("/me", json={"timezone": "UTC"})

    assert len(client.get("/today").json()["upcomingTipIds"]) == 35
