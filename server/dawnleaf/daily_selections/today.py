from datetime import date, datetime
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.daily_selections.models import DailySelection
from dawnleaf.daily_selections.queries import find_selection
from dawnleaf.daily_selections.schemas import TodayTip
from dawnleaf.daily_selections.service import get_or_create_selection, mark_selection_shown
from dawnleaf.library.models import Book, Tip
from dawnleaf.users.models import User
from dawnleaf.users.queries import lock_user


def get_current_selection(
    session: Session, *, user: User, local_date: date, now: datetime, random: Random
) -> DailySelection:
    selection = find_selection(session, user_id=user.id, local_date=local_date)
    if selection and selection.checked_sync_version == user.sync_version:
        return selection
    locked_user = lock_user(session, user.id)
    selection = get_or_create_selection(
        session, locked_user=locked_user, local_date=local_date, now=now, random=random
    )
    mark_selection_shown(session, locked_user=locked_user, selection=selection)
    selection.checked_sync_version = locked_user.sync_version
    return selection


def read_today_tips(session: Session, selection: DailySelection) -> list[TodayTip]:
    rows = session.execute(
        select(Tip.__table__, Book.title.label("book_title"), Book.author.label("book_author"))
        .join_from(Tip, Book)
        .where(Tip.user_id == selection.user_id, Tip.id.in_(selection.tip_ids))
    )
    return sorted(
        map(TodayTip.model_validate, rows), key=lambda tip: selection.tip_ids.index(tip.id)
    )
