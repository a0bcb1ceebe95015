from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only

from dawnleaf.daily_selections.models import DailySelection
from dawnleaf.library.models import IS_ACTIVE_TIP, Book, Tip


def find_selection(session: Session, *, user_id: UUID, local_date: date) -> DailySelection | None:
    return session.scalar(select(DailySelection).filter_by(user_id=user_id, date=local_date))


def list_selections(
    session: Session, *, user_id: UUID, first_date: date, last_date: date
) -> Sequence[DailySelection]:
    return session.scalars(
        select(DailySelection)
        .options(
            load_only(DailySelection.date, DailySelection.tip_ids, DailySelection.completed_at)
        )
        .where(DailySelection.user_id == user_id)
        .where(DailySelection.date.between(first_date, last_date))
        .order_by(DailySelection.date)
    ).all()


def filter_active_tip_ids(session: Session, *, user_id: UUID, tip_ids: Sequence[UUID]) -> set[UUID]:
    query = select(Tip.id).join(Book).where(Tip.user_id == user_id, Tip.id.in_(tip_ids))
    return set(session.scalars(query.where(IS_ACTIVE_TIP)))


def list_tips(session: Session, *, user_id: UUID, tip_ids: Sequence[UUID]) -> list[Tip]:
    """Return each existing tip once, in the order of `tip_ids`."""
    tips = session.scalars(select(Tip).where(Tip.user_id == user_id, Tip.id.in_(tip_ids)))
    return sorted(tips, key=lambda tip: tip_ids.index(tip.id))
