"""The weighted random choice of tips, which PostgreSQL computes. See docs/selection.md."""

from datetime import date, timedelta
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Date, Double, case, cast, func, select
from sqlalchemy.orm import Session

from dawnleaf.library.models import IS_ACTIVE_TIP, Book, Tip, TipSource

MAX_DAYS_SINCE_SHOWN = 365
RECENT_PERIOD = timedelta(days=3)
FAVORITE_FACTOR = 3
NEW_TIP_FACTOR = 1000
NEW_TIP_PERIOD = timedelta(days=14)
HASH_MASK = 2**52 - 1


def build_base_weight(local_date: date) -> ColumnElement[float]:
    """Return a weight that favours tips shown long ago or seldom."""
    elapsed_days = func.coalesce(local_date - Tip.last_shown_on, MAX_DAYS_SINCE_SHOWN)
    capped_days = func.least(func.greatest(elapsed_days, 1), MAX_DAYS_SINCE_SHOWN)
    return cast(capped_days, Double) / cast(1 + Tip.shown_count, Double)


def build_selection_weight(local_date: date) -> ColumnElement[float]:
    is_newly_typed = (
        (Tip.shown_count == 0)
        & (Tip.source == TipSource.USER)
        & (cast(Tip.created_at, Date) >= local_date - NEW_TIP_PERIOD)
    )
    return (
        build_base_weight(local_date)
        * case((Tip.is_favorite, FAVORITE_FACTOR), else_=1)
        * case((is_newly_typed, NEW_TIP_FACTOR), else_=1)
    )


def sample_selection_tip_ids(
    session: Session, *, user_id: UUID, local_date: date, tip_count: int, random: Random
) -> list[UUID]:
    """Draw up to `tip_count` active tips. Recently shown ones come last, least recent first."""
    recent_date = case((Tip.last_shown_on >= local_date - RECENT_PERIOD, Tip.last_shown_on))
    random_key = _build_random_key(build_selection_weight(local_date), random)
    return _list_tip_ids(session, user_id, tip_count, recent_date.nulls_first(), random_key)


def sample_insight_tip_ids(
    session: Session, *, user_id: UUID, local_date: date, tip_count: int, random: Random
) -> list[UUID]:
    """Draw up to `tip_count` active tips by their base weight alone."""
    random_key = _build_random_key(build_base_weight(local_date), random)
    return _list_tip_ids(session, user_id, tip_count, random_key)


def _build_random_key(weight: ColumnElement[float], random: Random) -> ColumnElement[float]:
    """Return an exponential variate per tip. Sorting by it equals successive weighted draws."""
    # Unlike SQL's random(), a seeded hash of the id does not depend on the order of the scan.
    tip_hash = func.uuid_hash_extended(Tip.id, random.getrandbits(63), type_=BigInteger)
    uniform_variate = cast(tip_hash.bitwise_and(HASH_MASK) + 1, Double) / float(HASH_MASK + 1)
    return -func.ln(uniform_variate, type_=Double) / weight


def _list_tip_ids(
    session: Session, user_id: UUID, tip_count: int, *sort_keys: ColumnElement[Any]
) -> list[UUID]:
    query = select(Tip.id).join(Book).where(Tip.user_id == user_id, IS_ACTIVE_TIP)
    return list(session.scalars(query.order_by(*sort_keys).limit(tip_count)))
