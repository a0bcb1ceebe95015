from datetime import datetime

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import delete
from sqlalchemy.orm import Session

from dawnleaf.auth.models import AttemptCounter, PasswordReset, RefreshTokenFamily
from dawnleaf.services import Services

CLEANUP_TASK_NAME = "auth.delete_expired_rows"


def delete_expired_rows(session: Session, now: datetime) -> None:
    for model in (AttemptCounter, PasswordReset, RefreshTokenFamily):
        session.execute(delete(model).where(model.expires_at <= now))


def register_tasks(celery_app: Celery, services: Services) -> None:
    @celery_app.task(name=CLEANUP_TASK_NAME, shared=False)
    def run_cleanup() -> None:
        with services.session_factory.begin() as session:
            delete_expired_rows(session, services.clock.get_now())

    celery_app.add_periodic_task(crontab(minute=20), run_cleanup.s(), name=CLEANUP_TASK_NAME)
