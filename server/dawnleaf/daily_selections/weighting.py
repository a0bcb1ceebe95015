"""The weighted random choice of tips, without database access. See docs/selection.md."""

import heapq
from collections.abc import Callable, Iterable, Sequence
from datetime import date, datetime
from random import Random
from typing import NamedTuple
from uuid import UUID

from dawnleaf.library.models import TipSource

MAX_DAYS_SINCE_SHOWN = 365
RECENT_DAY_COUNT = 3
FAVORITE_FACTOR = 3
NEW_TIP_FACTOR = 1000
NEW_TIP_DAY_COUNT = 14


class TipStatistics(NamedTuple):
    id: UUID
    source: TipSource
    is_favorite: bool
    last_shown_on: date | None
    shown_count: int
    created_at: datetime


def count_days_since_shown(tip: TipStatistics, local_date: date) -> int:
    if tip.last_shown_on is None:
        return MAX_DAYS_SINCE_SHOWN
    return min(max((local_date - tip.last_shown_on).days, 1), MAX_DAYS_SINCE_SHOWN)


def compute_base_weight(tip: TipStatistics, local_date: date) -> float:
    """Return a weight that favours tips shown long ago or seldom. Insights use it too."""
    return count_days_since_shown(tip, local_date) / (1 + tip.shown_count)


def compute_selection_weight(tip: TipStatistics, local_date: date) -> float:
    weight = compute_base_weight(tip, local_date)
    if tip.is_favorite:
        weight *= FAVORITE_FACTOR
    if _is_newly_typed(tip, local_date):
        weight *= NEW_TIP_FACTOR
    return weight


def sample_tips(
    tips: Iterable[TipStatistics],
    *,
    compute_weight: Callable[[TipStatistics, date], float],
    local_date: date,
    tip_count: int,
    random: Random,
) -> list[TipStatistics]:
    """Draw up to `tip_count` tips without replacement, in proportion to their weights.

    Sorting by exponential variates is equivalent to successive weighted draws.
    """
    return heapq.nsmallest(
        tip_count, tips, key=lambda tip: random.expovariate(compute_weight(tip, local_date))
    )


def rank_tips(
    tips: Sequence[TipStatistics], *, local_date: date, tip_count: int, random: Random
) -> list[TipStatistics]:
    """Return up to `tip_count` tips in selection order, with recently shown ones last."""
    recent_tips: list[TipStatistics] = []
    other_tips: list[TipStatistics] = []
    for tip in tips:
        is_recent = count_days_since_shown(tip, local_date) <= RECENT_DAY_COUNT
        (recent_tips if is_recent else other_tips).append(tip)

    sampled_tips = sample_tips(
        other_tips,
        compute_weight=compute_selection_weight,
        local_date=local_date,
        tip_count=tip_count,
        random=random,
    )
    recent_tips.sort(key=lambda tip: (tip.last_shown_on, random.random()))
    return (sampled_tips + recent_tips)[:tip_count]


def _is_newly_typed(tip: TipStatistics, local_date: date) -> bool:
    return (
        tip.shown_count == 0
        and tip.source is TipSource.USER
        and (local_date - tip.created_at.date()).days <= NEW_TIP_DAY_COUNT
    )
