from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from dawnleaf.task_queue import DEFAULT_QUEUE

NOW = datetime(2027, 1, 9, 12, 0, tzinfo=UTC)
TODAY = NOW.date()


class FakeClock:
    def __init__(self, now=NOW):
        self._now = now

    def get_now(self):
        return self._now

    def set_now(self, now):
        self._now = now.astimezone(UTC)

    def advance_time(self, **duration):
        self._now += timedelta(**duration)


class FakeEventPublisher:
    def __init__(self):
        self.changed_user_ids = []

    def publish_change(self, user_id):
        self.changed_user_ids.append(user_id)


class EnqueuedTask(NamedTuple):
    name: str
    args: tuple
    queue: str


class FakeTaskQueue:
    def __init__(self):
        self.enqueued_tasks = []

    def enqueue_task(self, task_name, *args, queue=DEFAULT_QUEUE):
        self.enqueued_tasks.append(EnqueuedTask(task_name, args, queue))
