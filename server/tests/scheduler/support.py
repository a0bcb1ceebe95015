"""Pro users, and an in-process substitute for Celery beat and the workers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from dawnleaf.ai.models import Insight
from dawnleaf.billing.models import Entitlement
from dawnleaf.billing.verifier import BillingPlatform
from dawnleaf.scheduler.dispatch import dispatch_due_jobs
from dawnleaf.scheduler.insights_job import run_insights_job
from dawnleaf.scheduler.jobs import TASK_NAMES, ensure_jobs
from dawnleaf.scheduler.models import DailyJob, JobKind
from dawnleaf.scheduler.push_job import run_push_job
from dawnleaf.timezones import get_timezone
from tests.factories import CREATED_AT, create_tips, create_user, save_row

BERLIN = "Europe/Berlin"
JOBS_BY_TASK_NAME = {
    TASK_NAMES[JobKind.INSIGHTS]: run_insights_job,
    TASK_NAMES[JobKind.PUSH]: run_push_job,
}


def parse_local_time(text, timezone_name=BERLIN):
    return datetime.fromisoformat(text).replace(tzinfo=get_timezone(timezone_name))


def create_pro_user(session, clock, *, tip_count=0, **columns):
    """Create a user in Berlin who has consented, and who subscribes at the clock's time."""
    now = clock.get_now()
    user = create_user(session, **{"timezone": BERLIN, "ai_consent_at": CREATED_AT} | columns)
    if tip_count:
        create_tips(session, user, tip_count=tip_count)
    ensure_jobs(session, user_id=user.id, now=now)
    entitlement = Entitlement(
        user_id=user.id,
        billing_platform=BillingPlatform.APP_STORE,
        original_transaction_id=str(user.id),
        product_id="yearly",
        expires_at=now + timedelta(days=365),
        in_trial=False,
        will_renew=True,
        updated_at=now,
    )
    save_row(session, entitlement)
    return user


def expire_entitlement(session, clock, user):
    session.get(Entitlement, user.id).expires_at = clock.get_now()
    session.commit()


def list_insight_rows(session, user):
    query = select(Insight).filter_by(user_id=user.id).order_by(Insight.date, Insight.position)
    return session.scalars(query.execution_options(populate_existing=True)).all()


def list_insight_statuses(session, user):
    return [insight.status for insight in list_insight_rows(session, user)]


def run_enqueued_tasks(services):
    tasks = services.task_queue.enqueued_tasks
    while tasks:
        task = tasks.pop(0)
        JOBS_BY_TASK_NAME[task.name](services, UUID(*task.args))


def run_scheduler(services):
    dispatch_due_jobs(services)
    run_enqueued_tasks(services)


def run_scheduler_until(services, end_time):
    """Run the scheduler at each due time up to `end_time`, at most once a minute."""
    run_at = services.clock.get_now()
    while run_at <= end_time:
        services.clock.set_now(run_at)
        run_scheduler(services)
        with services.session_factory() as session:
            next_due_at = session.scalar(select(func.min(DailyJob.next_run_at)))
        run_at = max(next_due_at, run_at + timedelta(minutes=1))
    services.clock.set_now(end_time)
