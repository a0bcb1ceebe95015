"""The content and the recipients of a user's daily push."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from random import Random
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dawnleaf.ai.daily_insights import has_active_tips, list_ready_insights
from dawnleaf.billing.entitlements import is_pro
from dawnleaf.daily_selections.service import get_or_create_selection
from dawnleaf.library.models import Book, Tip
from dawnleaf.push.gateway import PushError, PushGateway, PushPayload, PushToken
from dawnleaf.scheduler.timing import compute_next_run_at
from dawnleaf.timezones import get_local_date
from dawnleaf.users.models import Device, PushEnvironment, User

logger = logging.getLogger(__name__)

TODAY_URL = "dawnleaf://today"
INSIGHTS_PUSH_TITLE = "Your insights for today"


@dataclass(frozen=True)
class DailyPush:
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
    tokens_by_device_id = {
        device.device_id: PushToken(
            value=device.push_token,
            platform=device.platform,
            is_sandbox=device.push_environment is PushEnvironment.SANDBOX,
        )
        for device in session.scalars(select(Device).where(Device.user_id == locked_user.id))
        if device.push_token and (device_ids is None or device.device_id in device_ids)
    }
    if not tokens_by_device_id or not is_pro(session, locked_user.id, now):
        return None
    if not has_active_tips(session, user_id=locked_user.id, min_count=1):
        return None

    local_date = get_local_date(now, locked_user.timezone)
    title, body = _get_title_and_body(session, locked_user, local_date, now=now, random=random)
    payload = PushPayload(
        title=title,
        body=body,
        url=TODAY_URL,
        collapse_id=local_date.isoformat(),
        expires_at=compute_next_run_at(now, locked_user.timezone, time.min),
    )
    return DailyPush(payload, tokens_by_device_id)


def send_daily_push(gateway: PushGateway, user_id: UUID, push: DailyPush) -> dict[str, PushError]:
    """Send `push` to each of its devices once. Return the errors by device id."""
    errors_by_device_id = {}
    for device_id, token in push.tokens_by_device_id.items():
        try:
            gateway.send_notification(token, push.payload)
        except PushError as error:
            logger.warning("Push to a device of user %s failed: %s", user_id, error)
            errors_by_device_id[device_id] = error
    return errors_by_device_id


def remove_push_token(
    session: Session, *, user_id: UUID, token: PushToken, unregistered_at: datetime
) -> None:
    """Remove `token` unless its device has registered it again since `unregistered_at`."""
    session.execute(
        update(Device)
        .filter_by(user_id=user_id, push_token=token.value)
        .where(Device.registered_at <= unregistered_at)
        .values(push_token=None)
    )


def _get_title_and_body(
    session: Session, locked_user: User, local_date: date, *, now: datetime, random: Random
) -> tuple[str, str]:
    insights = list_ready_insights(
        session, user_id=locked_user.id, first_date=local_date, last_date=local_date
    )
    if insights:
        return INSIGHTS_PUSH_TITLE, insights[0].title
    selection = get_or_create_selection(
        session, locked_user=locked_user, local_date=local_date, now=now, random=random
    )
    book_title, tip_text = session.execute(
        select(Book.title, Tip.text)
        .join_from(Tip, Book)
        .where(Tip.user_id == selection.user_id, Tip.id == selection.tip_ids[0])
    ).one()
    return book_title, tip_text
