from datetime import timedelta
from random import Random

import pytest

from dawnleaf.daily_selections.weighting import compute_selection_weight, rank_tips
from dawnleaf.library.models import TipSource
from tests.daily_selections.simulation import (
    build_tip,
    compute_mean_unseen_count,
    compute_new_tip_shown_rate,
)
from tests.support.fakes import NOW, TODAY


def get_past_date(day_count):
    return TODAY - timedelta(days=day_count)


@pytest.mark.parametrize(
    ("fields", "expected_weight"),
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
def test_weight_follows_the_documented_formula(fields, expected_weight):
    assert compute_selection_weight(build_tip(**fields), TODAY) == expected_weight


def test_tip_shown_in_the_last_three_days_ranks_last_whatever_its_weight():
    recent_tip = build_tip(1, last_shown_on=get_past_date(3), shown_count=1, is_favorite=True)
    older_tip = build_tip(2, last_shown_on=get_past_date(4), shown_count=1000)

    ranking = rank_tips([recent_tip, older_tip], local_date=TODAY, tip_count=2, random=Random(1))

    assert ranking == [older_tip, recent_tip]


def test_recent_tips_are_reused_in_the_order_they_were_shown():
    tips = [build_tip(days, last_shown_on=get_past_date(days)) for days in (1, 2, 3)]

    assert rank_tips(tips, local_date=TODAY, tip_count=3, random=Random(1)) == tips[::-1]


def test_favorite_is_drawn_three_times_as_often():
    tips, random = [build_tip(1), build_tip(2, is_favorite=True)], Random(1)

    draws = [rank_tips(tips, local_date=TODAY, tip_count=1, random=random)[0] for _ in range(2000)]

    assert sum(tip.is_favorite for tip in draws) == pytest.approx(1500, abs=60)


def test_at_most_15_of_150_tips_stay_unseen_after_30_days():
    assert compute_mean_unseen_count(tip_count=150, day_count=30, trial_count=50) <= 15


def test_new_tip_shows_within_7_days_among_6000_in_90_percent_of_trials():
    assert compute_new_tip_shown_rate(older_tip_count=6000, day_count=7, trial_count=50) >= 0.9
