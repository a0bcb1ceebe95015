from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dawnleaf.scheduler.jobs import LEASE_DURATION, enqueue_job
from dawnleaf.scheduler.models import DailyJob, JobKind
from dawnleaf.services import Services

CLAIM_BATCH_SIZE = 500


def dispatch_due_jobs(services: Services) -> None:
    """Enqueue a task for every due job. Concurrent dispatches share the jobs between them."""
    due_at = services.clock.get_now()
    while True:
        with services.session_factory.begin() as session:
            claimed_jobs = _claim_jobs(session, due_at=due_at, now=services.clock.get_now())
        if not claimed_jobs:
            return
        for user_id, kind in claimed_jobs:
            enqueue_job(services, user_id=user_id, kind=kind)


def _claim_jobs(session: Session, *, due_at: datetime, now: datetime) -> list[tuple[UUID, JobKind]]:
    """Postpone a batch of due jobs by one lease, after which a lost task is enqueued again."""
    due_jobs = (
        select(DailyJob.user_id, DailyJob.kind)
        .where(DailyJob.next_run_at <= due_at)
        .order_by(DailyJob.next_run_at)
        .limit(CLAIM_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .cte()
    )
    rows = session.execute(
        update(DailyJob)
        .where(DailyJob.user_id == due_jobs.c.user_id, DailyJob.kind == due_jobs.c.kind)
        .values(next_run_at=now + LEASE_DURATION)
        .returning(DailyJob.user_id, DailyJob.kind)
    )
    return [(user_id, kind) for user_id, kind in rows]
