from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from dawnleaf.scheduler.jobs import LEASE_DURATION, enqueue_job
from dawnleaf.scheduler.models import DailyJob, JobKind
from dawnleaf.services import Services

CLAIM_BATCH_SIZE = 500


def dispatch_due_jobs(services: Services) -> None:
    """Enqueue a task for every due job. Concurrent dispatches share the jobs between them."""
    # Pushes go first, because 07:00 in one timezone is 05:00 in another.
    for kind in (JobKind.PUSH, JobKind.INSIGHTS):
        due_at = services.clock.get_now()
        while user_ids := _claim_jobs(services, kind=kind, due_at=due_at):
            for user_id in user_ids:
                enqueue_job(services, user_id=user_id, kind=kind)


def _claim_jobs(services: Services, *, kind: JobKind, due_at: datetime) -> Sequence[UUID]:
    """Postpone a batch of due jobs by one lease, after which a lost task is enqueued again."""
    due_jobs = (
        select(DailyJob.user_id)
        .where(DailyJob.kind == kind, DailyJob.next_run_at <= due_at)
        .order_by(DailyJob.next_run_at)
        .limit(CLAIM_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .cte()
    )
    with services.session_factory.begin() as session:
        return session.scalars(
            update(DailyJob)
            .where(DailyJob.user_id == due_jobs.c.user_id, DailyJob.kind == kind)
            .values(next_run_at=services.clock.get_now() + LEASE_DURATION)
            .returning(DailyJob.user_id)
        ).all()
