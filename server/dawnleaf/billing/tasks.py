"""Celery tasks that keep purchases current while the app is closed."""

from uuid import UUID

from celery import Celery
from sqlalchemy import select, update

from dawnleaf.billing.models import Purchase
from dawnleaf.billing.refresh_schedule import RETRY_INTERVAL
from dawnleaf.billing.service import refresh_purchase
from dawnleaf.services import Services

DISPATCH_TASK = "billing.dispatch_refreshes"
REFRESH_TASK = "billing.refresh_purchase"
# A separate queue keeps a slow billing platform from delaying the daily job.
BILLING_QUEUE = "billing"
DISPATCH_INTERVAL_SECONDS = 60
DISPATCH_BATCH_SIZE = 1000


def dispatch_refreshes(services: Services) -> None:
    """Enqueue the due purchases. One whose task fails or is lost is due after `RETRY_INTERVAL`."""
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        purchase_ids = session.scalars(
            select(Purchase.id)
            .where(Purchase.next_refresh_at <= now)
            .order_by(Purchase.next_refresh_at)
            .limit(DISPATCH_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        session.execute(
            update(Purchase)
            .where(Purchase.id.in_(purchase_ids))
            .values(next_refresh_at=now + RETRY_INTERVAL)
        )
    for purchase_id in purchase_ids:
        services.task_queue.enqueue_task(REFRESH_TASK, str(purchase_id), queue=BILLING_QUEUE)


def register_tasks(celery_app: Celery, services: Services) -> None:
    @celery_app.task(name=DISPATCH_TASK, shared=False)
    def run_dispatch() -> None:
        dispatch_refreshes(services)

    @celery_app.task(name=REFRESH_TASK, shared=False)
    def run_refresh(purchase_id: str) -> None:
        refresh_purchase(services, UUID(purchase_id))

    # On the same queue as the refreshes, a dispatch waits for a backlog and cannot add to it.
    celery_app.add_periodic_task(
        DISPATCH_INTERVAL_SECONDS,
        run_dispatch.s(),
        name=DISPATCH_TASK,
        queue=BILLING_QUEUE,
        expires=DISPATCH_INTERVAL_SECONDS,
    )
