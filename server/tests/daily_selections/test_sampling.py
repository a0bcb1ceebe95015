from datetime import timedelta
from random import Random
from uuid import UUID

import pytest
from sqlalchemy import select

from dawnleaf.daily_selections.sampling import build_selection_weight, sample_selection_tip_ids
from dawnleaf.library.models import TipSource
from tests.daily_selections.simulation import compute_mean_unseen_count, compute_new_tip_shown_rate
from tests.factories import create_tip
from tests.support.fakes import NOW, TODAY


def get_past_date(day_count):
    return TODAY - timedelta(days=day_count)


def sample_tip_ids(session, user, seed=1):
    return sample_selection_tip_ids(
        session, user_id=user.id, local_date=TODAY, tip_count=5, random=Random(seed)
    )


@pytest.mark.parametrize(
    ("columns", "expected_weight"),
    [
        ({}, 365),
        ({"last_shown_on": get_past_date(30), "shown_count": 2}, 10),
        ({"last_shown_on": get_past_date(900), "shown_count": 4}, 73),
        ({"last_shown_on": TODAY + timedelta(days=1), "shown_count": 1}, 0.5),
        ({"is_favorite": True}, 365 * 3),
        ({"created_at": NOW - timedelta(days=14)}, 365 * 1000),
        ({"created_at": NOW - timedelta(days=15)}, 365),
        ({"created_at": NOW, "source": TipSource.IMPORTED}, 365),
        ({"created_at": NOW, "last_shown_on": TODAY, "shown_count": 1}, 0.5),
    ],
)
def test_weight_follows_the_documented_formula(session, user, columns, expected_weight):
    create_tip(session, user, **columns)

    assert session.scalar(select(build_selection_weight(TODAY))) == expected_weight


def test_tip_shown_in_the_last_three_days_ranks_last_whatever_its_weight(session, user):
    recent_tip = create_tip(session, user, last_shown_on=get_past_date(3), is_favorite=True)
    older_tip = create_tip(session, user, last_shown_on=get_past_date(4), shown_count=1000)

    assert sample_tip_ids(session, user) == [older_tip.id, recent_tip.id]


def test_recent_tips_are_reused_in_the_order_they_were_shown(session, user):
    tips = [create_tip(session, user, last_shown_on=get_past_date(days)) for days in (1, 2, 3)]

    assert sample_tip_ids(session, user) == [tip.id for tip in reversed(tips)]


def test_favorite_is_drawn_three_times_as_often(session, user):
    create_tip(session, user, id=UUID(int=1))
    favorite_tip = create_tip(session, user, id=UUID(int=2), is_favorite=True)

    first_ids = [sample_tip_ids(session, user, seed)[0] for seed in range(400)]

    assert first_ids.count(favorite_tip.id) == pytest.approx(300, abs=25)


def test_at_most_15_of_150_tips_stay_unseen_after_30_days(session):
    assert compute_mean_unseen_count(session, tip_count=150, day_count=30, trial_count=20) <= 15


def test_new_tip_shows_within_7_days_among_6000_in_90_percent_of_trials(session):
    rate = compute_new_tip_shown_rate(session, older_tip_count=6000, day_count=7, trial_count=20)

    assert rate >= 0.9
