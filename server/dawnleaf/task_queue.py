import logging
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from dawnleaf.settings import Settings

logger = logging.getLogger(__name__)

DEFAULT_QUEUE = "default"
PUBLISH_TIMEOUT_SECONDS = 1


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: str, *args: object, queue: str = DEFAULT_QUEUE) -> None:
        """Send a task with JSON-serializable `args` to the workers.

        Delivery is best effort: a broker outage is logged, not raised. Work that must happen is
        recorded in PostgreSQL first, where a periodic task finds it again.
        """


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._producer = Celery(broker=settings.redis_url, set_as_current=False)
        self._producer.conf.broker_transport_options = {
            "global_keyprefix": settings.redis_key_prefix,
            "max_retries": 0,
            "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
            "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
        }

    def enqueue_task(self, task_name: str, *args: object, queue: str = DEFAULT_QUEUE) -> None:
        try:
            self._producer.send_task(task_name, args=args, queue=queue, retry=False)
        except (OperationalError, RedisError):
            logger.warning("Task %s was not enqueued: Redis is unavailable", task_name)
