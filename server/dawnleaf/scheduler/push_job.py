"""The job that sends a date's push, and retries it once. No transaction spans a send."""

from collections.abc import Mapping
from datetime import date, datetime
from random import Random
from uuid import UUID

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


def run_push_job(services: Services, user_id: UUID) -> None:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user, job = lock_job(session, user_id=user_id, kind=JobKind.PUSH)
        if is_leased(job, now):
            return
        push = _build_due_push(session, user=user, job=job, now=now, random=services.random)
        if push is None:
            reschedule_job(job, compute_next_run_at(now, user.timezone, PUSH_TIME))
            return
        acquire_lease(job, now)

    errors_by_device_id = send_daily_push(services.push_gateway, push)
    _finish_job(services, push, errors_by_device_id)


def _build_due_push(
    session: Session, *, user: User, job: DailyJob, now: datetime, random: Random
) -> DailyPush | None:
    local_date = get_local_date(now, user.timezone)
    local_time = get_local_time(now, user.timezone)
    if job.last_pushed_on == local_date and local_time >= PUSH_TIME:
        return build_daily_push(
            session, locked_user=user, now=now, random=random, device_ids=job.retry_device_ids
        )
    # After a westward timezone change, `local_date` can be earlier than `last_pushed_on`.
    is_new_date = job.last_pushed_on is None or job.last_pushed_on < local_date
    if is_new_date and PUSH_TIME <= local_time < PUSH_CUTOFF_TIME:
        return build_daily_push(session, locked_user=user, now=now, random=random)
    return None


@retry_during_outage
def _finish_job(
    services: Services, push: DailyPush, errors_by_device_id: Mapping[str, PushError]
) -> None:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user, job = lock_job(session, user_id=push.user_id, kind=JobKind.PUSH)
        remove_unregistered_tokens(session, push, errors_by_device_id)
        _record_attempt(job, user, push.local_date, errors_by_device_id, now=now)


def _record_attempt(
    job: DailyJob,
    user: User,
    local_date: date,
    errors_by_device_id: Mapping[str, PushError],
    *,
    now: datetime,
) -> None:
    """Mark `local_date` as sent, and schedule the retry of a first attempt or the next date."""
    is_first_attempt = job.last_pushed_on != local_date
    retry_delays = {
        device_id: error.retry_delay
        for device_id, error in errors_by_device_id.items()
        if is_first_attempt and isinstance(error, TransientPushError)
    }
    job.last_pushed_on = local_date
    job.retry_device_ids = list(retry_delays)
    if retry_delays:
        reschedule_job(job, now + max(retry_delays.values()))
    else:
        reschedule_job(job, compute_next_run_at(now, user.timezone, PUSH_TIME))
