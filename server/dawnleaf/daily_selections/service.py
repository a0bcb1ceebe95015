"""Creating and updating daily selections. See docs/selection.md."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from itertools import cycle, islice
from random import Random
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from dawnleaf.daily_selections import queries
from dawnleaf.daily_selections.models import SELECTION_SIZE, DailySelection
from dawnleaf.daily_selections.sampling import sample_selection_tip_ids
from dawnleaf.error_codes import FieldErrorCode
from dawnleaf.errors import FieldError, InvalidFieldsError
from dawnleaf.sync.versions import reserve_sync_version
from dawnleaf.timezones import get_local_date
from dawnleaf.users.models import User

UPCOMING_DAY_COUNT = 7
SAMPLE_SIZE = SELECTION_SIZE * (1 + UPCOMING_DAY_COUNT)


def get_or_create_selection(
    session: Session, *, locked_user: User, local_date: date, now: datetime, random: Random
) -> DailySelection:
    """Return the date's selection, without inactive tips and appended to until it is full."""
    selection = _get_or_add_row(session, locked_user.id, local_date, now)
    active_ids = queries.filter_active_tip_ids(
        session, user_id=locked_user.id, tip_ids=selection.tip_ids + selection.upcoming_tip_ids
    )
    if len(active_ids) == SAMPLE_SIZE:
        return selection

    kept_ids = [tip_id for tip_id in selection.tip_ids if tip_id in active_ids]
    sampled_ids = sample_selection_tip_ids(
        session,
        user_id=locked_user.id,
        local_date=local_date,
        tip_count=SAMPLE_SIZE,
        random=random,
    )
    ordered_ids = kept_ids + [tip_id for tip_id in sampled_ids if tip_id not in kept_ids]
    selection.tip_ids = ordered_ids[:SELECTION_SIZE]
    # Cycling spaces a small library's repeats as far apart as possible.
    selection.upcoming_tip_ids = list(islice(cycle(ordered_ids), SELECTION_SIZE, SAMPLE_SIZE))
    _clear_earlier_upcoming_ids(session, locked_user.id, local_date)
    return selection


def mark_selection_shown(session: Session, *, locked_user: User, selection: DailySelection) -> None:
    """Count each of the selection's tips as shown, once for its date."""
    new_ids = [tip_id for tip_id in selection.tip_ids if tip_id not in selection.shown_tip_ids]
    for tip in queries.list_tips(session, user_id=locked_user.id, tip_ids=new_ids):
        tip.last_shown_on = max(selection.date, tip.last_shown_on or date.min)
        tip.shown_count += 1
        tip.sync_version = reserve_sync_version(locked_user)
    selection.shown_tip_ids = selection.shown_tip_ids + new_ids


def upsert_selection(
    session: Session,
    *,
    locked_user: User,
    local_date: date,
    tip_ids: Sequence[UUID],
    completed_at: datetime | None,
    now: datetime,
) -> DailySelection:
    """Store a device's selection unless another was already shown, and its completion anyway."""
    _check_selection_date(local_date, current_date=get_local_date(now, locked_user.timezone))
    selection = _get_or_add_row(session, locked_user.id, local_date, now)
    selection.completed_at = selection.completed_at or completed_at
    tips = queries.list_tips(session, user_id=locked_user.id, tip_ids=tip_ids)
    if tips and not selection.shown_tip_ids:
        selection.tip_ids = [tip.id for tip in tips]
        selection.upcoming_tip_ids = []
        mark_selection_shown(session, locked_user=locked_user, selection=selection)
    return selection


def _get_or_add_row(
    session: Session, user_id: UUID, local_date: date, now: datetime
) -> DailySelection:
    selection = queries.find_selection(session, user_id=user_id, local_date=local_date)
    if selection is None:
        selection = DailySelection(user_id=user_id, date=local_date, created_at=now)
        session.add(selection)
        session.flush()
    return selection


def _clear_earlier_upcoming_ids(session: Session, user_id: UUID, local_date: date) -> None:
    """Free the largest column of rows that are kept forever. `GET /today` can draw it again."""
    session.execute(
        update(DailySelection)
        .where(DailySelection.user_id == user_id, DailySelection.date < local_date)
        .where(DailySelection.upcoming_tip_ids != [])
        .values(upcoming_tip_ids=[], checked_sync_version=None)
    )


def _check_selection_date(local_date: date, *, current_date: date) -> None:
    # A device's timezone or clock can be ahead of the stored timezone.
    latest_date = current_date + timedelta(days=UPCOMING_DAY_COUNT)
    if local_date > latest_date:
        message = f"date must be {latest_date} or earlier, got {local_date}"
        raise InvalidFieldsError(
            FieldError(field="date", code=FieldErrorCode.INVALID, message=message)
        )
