from contextlib import suppress
from uuid import UUID

from celery import Celery
from celery.schedules import crontab

from dawnleaf.scheduler.dispatch import dispatch_due_jobs
from dawnleaf.scheduler.insights_job import run_insights_job
from dawnleaf.scheduler.jobs import TASK_NAMES
from dawnleaf.scheduler.models import JobKind
from dawnleaf.scheduler.push_job import run_push_job
from dawnleaf.services import Services
from dawnleaf.users.queries import UserDeletedError

DISPATCH_TASK_NAME = "scheduler.dispatch_jobs"


def register_tasks(celery_app: Celery, services: Services) -> None:
    # `shared=False` keeps a task, which is bound to `services`, out of other Celery instances.
    @celery_app.task(name=DISPATCH_TASK_NAME, shared=False)
    def run_dispatch_task() -> None:
        dispatch_due_jobs(services)

    @celery_app.task(name=TASK_NAMES[JobKind.INSIGHTS], shared=False)
    def run_insights_task(user_id: str) -> None:
        with suppress(UserDeletedError):
            run_insights_job(services, UUID(user_id))

    @celery_app.task(name=TASK_NAMES[JobKind.PUSH], shared=False)
    def run_push_task(user_id: str) -> None:
        with suppress(UserDeletedError):
            run_push_job(services, UUID(user_id))

    # A crontab fires at the start of each minute, whereas an interval would drift from 07:00.
    celery_app.add_periodic_task(crontab(), run_dispatch_task.s(), name=DISPATCH_TASK_NAME)
