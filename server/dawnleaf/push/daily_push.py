"""The content and the recipients of a user's daily push."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from random import Random
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from dawnleaf.ai.models import GenerationStatus, Insight
from dawnleaf.billing.entitlements import IS_PRO_USER
from dawnleaf.daily_selections.service import get_or_create_selection
from dawnleaf.library.models import IS_ACTIVE_TIP, Book, Tip
from dawnleaf.push.gateway import (
    PushError,
    PushGateway,
    PushPayload,
    PushToken,
    TransientPushError,
    UnregisteredTokenError,
)
from dawnleaf.scheduler.timing import compute_next_run_at
from dawnleaf.timezones import get_local_date
from dawnleaf.users.models import Device, PushEnvironment, User
from dawnleaf.users.queries import lock_user

logger = logging.getLogger(__name__)

TODAY_URL = "dawnleaf://today"
INSIGHTS_PUSH_TITLE = "Your insights for today"

# One statement, built once, because a timezone's pushes all leave within the same minute.
FIRST_INSIGHT_TITLE_QUERY = select(Insight.title).filter_by(
    user_id=bindparam("user_id"), date=bindparam("date"), position=1, status=GenerationStatus.READY
)
RECIPIENTS_QUERY = select(Device.__table__, FIRST_INSIGHT_TITLE_QUERY.label("insight_title")).where(
    Device.user_id == bindparam("user_id"),
    Device.push_token.is_not(None),
    IS_PRO_USER,
    select(Tip).join(Book).where(Tip.user_id == bindparam("user_id"), IS_ACTIVE_TIP).exists(),
)


@dataclass(frozen=True)
class DailyPush:
    user_id: UUID
    local_date: date
    built_at: datetime
    payload: PushPayload
    tokens_by_device_id: dict[str, PushToken]


def build_daily_push(
    session: Session,
    *,
    locked_user: User,
    now: datetime,
    random: Random,
    device_ids: Sequence[str] | None = None,
) -> DailyPush | None:
    """Return the push for `device_ids` (default: all devices), or None if nothing is to be sent."""
    local_date = get_local_date(now, locked_user.timezone)
    parameters = {"user_id": locked_user.id, "date": local_date, "now": now}
    recipients = session.execute(RECIPIENTS_QUERY, parameters).all()
    tokens_by_device_id = {
        recipient.device_id: PushToken(
            value=recipient.push_token,
            platform=recipient.platform,
            is_sandbox=recipient.push_environment is PushEnvironment.SANDBOX,
        )
        for recipient in recipients
        if device_ids is None or recipient.device_id in device_ids
    }
    if not tokens_by_device_id:
        return None

    if insight_title := recipients[0].insight_title:
        title, body = INSIGHTS_PUSH_TITLE, insight_title
    else:
        title, body = _get_first_tip(session, locked_user, local_date, now=now, random=random)
    payload = PushPayload(
        title=title,
        body=body,
        url=TODAY_URL,
        collapse_id=local_date.isoformat(),
        expires_at=compute_next_run_at(now, locked_user.timezone, time.min),
    )
    return DailyPush(locked_user.id, local_date, now, payload, tokens_by_device_id)


def send_daily_push(gateway: PushGateway, push: DailyPush) -> dict[str, PushError]:
    """Send `push` to each of its devices once. Return the errors by device id."""
    errors_by_device_id = {}
    for device_id, token in push.tokens_by_device_id.items():
        try:
            gateway.send_notification(token, push.payload)
        except PushError as error:
            logger.warning("Push to a device of user %s failed: %s", push.user_id, error)
            errors_by_device_id[device_id] = error
        except Exception as error:
            # If this ended the task, every lease expiry would push to the other devices again.
            logger.exception("Push to a device of user %s failed unexpectedly", push.user_id)
            errors_by_device_id[device_id] = TransientPushError(type(error).__name__)
    return errors_by_device_id


def remove_unregistered_tokens(
    session: Session, push: DailyPush, errors_by_device_id: Mapping[str, PushError]
) -> None:
    """Remove each dead token, unless its device has registered it again in the meantime."""
    for device_id, error in errors_by_device_id.items():
        if isinstance(error, UnregisteredTokenError):
            # Other transactions lock the user first, so any other order could deadlock.
            lock_user(session, push.user_id)
            session.execute(
                update(Device)
                .where(Device.push_token == push.tokens_by_device_id[device_id].value)
                .where(Device.registered_at <= (error.unregistered_at or push.built_at))
                .values(push_token=None)
            )


def _get_first_tip(
    session: Session, locked_user: User, local_date: date, *, now: datetime, random: Random
) -> tuple[str, str]:
    """Return the book title and the text of the first tip in the selection of `local_date`."""
    selection = get_or_create_selection(
        session, locked_user=locked_user, local_date=local_date, now=now, random=random
    )
    book_title, tip_text = session.execute(
        select(Book.title, Tip.text)
        .join_from(Tip, Book)
        .where(Tip.user_id == selection.user_id, Tip.id == selection.tip_ids[0])
    ).one()
    return book_title, tip_text
