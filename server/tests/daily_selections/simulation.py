"""Seeded simulations of consecutive days on the production ranking function."""

from datetime import timedelta
from random import Random
from statistics import mean
from uuid import UUID

from dawnleaf.daily_selections.models import SELECTION_SIZE
from dawnleaf.daily_selections.weighting import TipStatistics, rank_tips
from dawnleaf.library.models import TipSource
from tests.support.fakes import NOW, TODAY


def build_tip(index=0, **fields):
    defaults = {
        "id": UUID(int=index),
        "source": TipSource.USER,
        "is_favorite": False,
        "last_shown_on": None,
        "shown_count": 0,
        "created_at": NOW - timedelta(days=400),
    }
    return TipStatistics(**defaults | fields)


def generate_shown_ids(tips, *, day_count, seed):
    random = Random(seed)
    tips_by_id = {tip.id: tip for tip in tips}
    for day_index in range(day_count):
        local_date = TODAY + timedelta(days=day_index)
        for tip in rank_tips(
            list(tips_by_id.values()),
            local_date=local_date,
            tip_count=SELECTION_SIZE,
            random=random,
        ):
            tips_by_id[tip.id] = tip._replace(
                last_shown_on=local_date, shown_count=tip.shown_count + 1
            )
            yield tip.id


def compute_mean_unseen_count(*, tip_count, day_count, trial_count):
    tips = [build_tip(index) for index in range(tip_count)]
    return mean(
        tip_count - len(set(generate_shown_ids(tips, day_count=day_count, seed=seed)))
        for seed in range(trial_count)
    )


def compute_new_tip_shown_rate(*, older_tip_count, day_count, trial_count):
    """No older tip has been shown, which gives each the highest base weight."""
    older_tips = [build_tip(index) for index in range(older_tip_count)]
    new_tip = build_tip(older_tip_count, created_at=NOW)
    return mean(
        new_tip.id in generate_shown_ids([*older_tips, new_tip], day_count=day_count, seed=seed)
        for seed in range(trial_count)
    )
