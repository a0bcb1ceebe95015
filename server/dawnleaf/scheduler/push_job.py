"""The job that sends a date's push, and retries it once. No transaction spans a send."""

from collections.abc import Mapping
from datetime import datetime
from random import Random
from uuid import UUID

from sqlalchemy import bindparam, case, update
from sqlalchemy.orm import Session

from dawnleaf.push.daily_push import (
    DailyPush,
    build_daily_push,
    remove_unregistered_tokens,
    send_daily_push,
)
from dawnleaf.push.gateway import PushError, TransientPushError
from dawnleaf.scheduler.jobs import (
    acquire_lease,
    is_leased,
    lock_job,
    reschedule_job,
    retry_during_outage,
)
from dawnleaf.scheduler.models import DailyJob, JobKind
from dawnleaf.scheduler.timing import (
    PUSH_CUTOFF_TIME,
    PUSH_TIME,
    compute_next_run_at,
    get_local_time,
)
from dawnleaf.services import Services
from dawnleaf.timezones import get_local_date
from dawnleaf.users.models import User

RECORD_ATTEMPT_STATEMENT = (
    update(DailyJob)
    .filter_by(user_id=bindparam("recipient_id"), kind=JobKind.PUSH)
    .values(
        last_pushed_on=bindparam("local_date"),
        retry_device_ids=bindparam("device_ids"),
        lease_expires_at=None,
        # If a timezone change marked the job as due during the send, it stays due.
        next_run_at=case(
            (DailyJob.next_run_at == DailyJob.lease_expires_at, bindparam("run_at")),
            else_=DailyJob.next_run_at,
        ),
    )
)


def run_push_job(services: Services, user_id: UUID) -> None:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user, job = lock_job(session, user_id=user_id, kind=JobKind.PUSH)
        if is_leased(job, now):
            return
        next_push_at = compute_next_run_at(now, user.timezone, PUSH_TIME)
        push = _build_due_push(session, user=user, job=job, now=now, random=services.random)
        if push is None:
            reschedule_job(job, next_push_at)
            return
        acquire_lease(job, now)

    errors_by_device_id = send_daily_push(services.push_gateway, push)
    is_retry = job.last_pushed_on == push.local_date
    _finish_job(services, push, errors_by_device_id, is_retry=is_retry, next_push_at=next_push_at)


def _build_due_push(
    session: Session, *, user: User, job: DailyJob, now: datetime, random: Random
) -> DailyPush | None:
    if not PUSH_TIME <= get_local_time(now, user.timezone) < PUSH_CUTOFF_TIME:
        return None
    local_date = get_local_date(now, user.timezone)
    # After a westward timezone change, `local_date` can be earlier than `last_pushed_on`.
    if job.last_pushed_on is not None and local_date < job.last_pushed_on:
        return None
    device_ids = job.retry_device_ids if local_date == job.last_pushed_on else None
    return build_daily_push(
        session, locked_user=user, now=now, random=random, device_ids=device_ids
    )


@retry_during_outage
def _finish_job(
    services: Services,
    push: DailyPush,
    errors_by_device_id: Mapping[str, PushError],
    *,
    is_retry: bool,
    next_push_at: datetime,
) -> None:
    """Mark the date of `push` as sent, and schedule a first attempt's retry or `next_push_at`."""
    now = services.clock.get_now()
    retry_delays = {
        device_id: error.retry_delay
        for device_id, error in errors_by_device_id.items()
        if isinstance(error, TransientPushError) and not is_retry
    }
    parameters = {
        "recipient_id": push.user_id,
        "local_date": push.local_date,
        "device_ids": list(retry_delays),
        "run_at": now + max(retry_delays.values()) if retry_delays else next_push_at,
    }
    with services.session_factory.begin() as session:
        remove_unregistered_tokens(session, push, errors_by_device_id)
        session.connection().execute(RECORD_ATTEMPT_STATEMENT, parameters)
