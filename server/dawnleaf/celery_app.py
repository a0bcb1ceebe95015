from celery import Celery, signals
from kombu import Queue

from dawnleaf.auth.tasks import register_tasks as register_auth_tasks
from dawnleaf.billing.tasks import BILLING_QUEUE
from dawnleaf.billing.tasks import register_tasks as register_billing_tasks
from dawnleaf.logs import configure_logging
from dawnleaf.scheduler.jobs import QUEUE_NAMES as DAILY_JOB_QUEUES
from dawnleaf.scheduler.tasks import register_tasks as register_scheduler_tasks
from dawnleaf.services import Services
from dawnleaf.task_queue import DEFAULT_QUEUE

# A worker consumes all of these unless it is started with `--queues`.
QUEUE_NAMES = (DEFAULT_QUEUE, BILLING_QUEUE, *DAILY_JOB_QUEUES.values())


def create_celery_app(services: Services) -> Celery:
    celery_app = Celery("dawnleaf", broker=services.settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": services.settings.redis_key_prefix},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(name, routing_key=name) for name in QUEUE_NAMES],
        task_ignore_result=True,
    )
    register_auth_tasks(celery_app, services)
    register_billing_tasks(celery_app, services)
    register_scheduler_tasks(celery_app, services)
    return celery_app


@signals.setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    """Celery installs no log handlers of its own while this signal has a receiver."""
    configure_logging()
