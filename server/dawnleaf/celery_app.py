from celery import Celery, signals

from dawnleaf.billing.tasks import register_tasks as register_billing_tasks
from dawnleaf.logs import configure_logging
from dawnleaf.scheduler.tasks import register_tasks as register_scheduler_tasks
from dawnleaf.services import Services
from dawnleaf.task_queue import DEFAULT_QUEUE


def create_celery_app(services: Services) -> Celery:
    celery_app = Celery("dawnleaf", broker=services.settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": services.settings.redis_key_prefix},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
    )
    register_billing_tasks(celery_app, services)
    register_scheduler_tasks(celery_app, services)
    return celery_app


@signals.setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    """Celery installs no log handlers of its own while this signal has a receiver."""
    configure_logging()
