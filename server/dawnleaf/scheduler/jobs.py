"""The life cycle of `DailyJob` rows. A transaction locks the user's row before their jobs."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_exponential

from dawnleaf.scheduler.models import DailyJob, JobKind
from dawnleaf.scheduler.timing import PUSH_TIME, compute_next_run_at
from dawnleaf.services import Services
from dawnleaf.users.models import User
from dawnleaf.users.queries import UserDeletedError, get_user

LEASE_DURATION = timedelta(minutes=3)
TASK_NAMES = {
    JobKind.INSIGHTS: "scheduler.run_insights_job",
    JobKind.PUSH: "scheduler.run_push_job",
}
QUEUE_NAMES = {JobKind.INSIGHTS: "insights", JobKind.PUSH: "pushes"}

LOCK_JOB_QUERY = (
    select(User, DailyJob)
    .join(DailyJob)
    .where(User.id == bindparam("user_id"), DailyJob.kind == bindparam("kind"))
    .with_for_update(key_share=True)
)

# For the transaction after an external call. If a database restart lost that transaction, the
# job would run again and repeat the push or the provider call.
retry_during_outage = retry(
    retry=retry_if_exception_type(OperationalError),
    stop=stop_after_delay(LEASE_DURATION),
    wait=wait_exponential(multiplier=0.1, max=2),
    reraise=True,
)


def ensure_jobs(session: Session, *, user_id: UUID, now: datetime) -> None:
    """Create the user's jobs if they do not exist, with insights due at once."""
    next_push_at = compute_next_run_at(now, get_user(session, user_id).timezone, PUSH_TIME)
    session.execute(
        insert(DailyJob).on_conflict_do_nothing(),
        [
            {"user_id": user_id, "kind": JobKind.INSIGHTS, "next_run_at": now},
            {"user_id": user_id, "kind": JobKind.PUSH, "next_run_at": next_push_at},
        ],
    )


def mark_jobs_due(session: Session, *, user_id: UUID, now: datetime) -> None:
    """Have the next dispatch run the user's jobs, which then reschedule themselves."""
    for kind in JobKind:
        mark_job_due(session, user_id=user_id, kind=kind, now=now)


def mark_job_due(session: Session, *, user_id: UUID, kind: JobKind, now: datetime) -> None:
    session.execute(update(DailyJob).filter_by(user_id=user_id, kind=kind).values(next_run_at=now))


def enqueue_job(services: Services, *, user_id: UUID, kind: JobKind) -> None:
    services.task_queue.enqueue_task(TASK_NAMES[kind], str(user_id), queue=QUEUE_NAMES[kind])


def lock_job(session: Session, *, user_id: UUID, kind: JobKind) -> tuple[User, DailyJob]:
    """Load the user and their job FOR NO KEY UPDATE. Only account deletion removes a job."""
    row = session.execute(LOCK_JOB_QUERY, {"user_id": user_id, "kind": kind}).one_or_none()
    if row is None:
        raise UserDeletedError(user_id)
    user, job = row
    return user, job


def is_leased(job: DailyJob, now: datetime) -> bool:
    return job.lease_expires_at is not None and job.lease_expires_at > now


def acquire_lease(job: DailyJob, now: datetime) -> None:
    """Exclude other workers. If this one dies, the job is dispatched again at the expiry."""
    job.lease_expires_at = now + LEASE_DURATION
    job.next_run_at = now + LEASE_DURATION


def reschedule_job(job: DailyJob, next_run_at: datetime) -> None:
    job.lease_expires_at = None
    job.next_run_at = next_run_at
