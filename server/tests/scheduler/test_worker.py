"""The tasks on a real Celery worker, with Redis as its broker."""

import logging
from dataclasses import replace
from threading import Event
from unittest.mock import DEFAULT

import pytest
from celery.contrib.testing.worker import start_worker

from dawnleaf.celery_app import create_celery_app
from dawnleaf.scheduler.jobs import QUEUE_NAMES, TASK_NAMES
from dawnleaf.scheduler.tasks import DISPATCH_TASK_NAME
from dawnleaf.task_queue import DEFAULT_QUEUE, CeleryTaskQueue
from tests.scheduler.support import create_pro_user, list_insight_statuses, parse_local_time
from tests.support.polling import wait_until

TIMEOUT_SECONDS = 60


@pytest.fixture
def services(services, settings):
    return replace(services, task_queue=CeleryTaskQueue(settings))


@pytest.fixture
def celery_app(services):
    return create_celery_app(services)


@pytest.fixture
def worker(celery_app, monkeypatch):
    # The worker replaces the root logger's handlers, which must not outlast the test.
    monkeypatch.setattr(logging.root, "handlers", [])
    with start_worker(
        celery_app,
        pool="threads",
        concurrency=4,
        queues=[DEFAULT_QUEUE, *QUEUE_NAMES.values()],
        perform_ping_check=False,
        shutdown_timeout=TIMEOUT_SECONDS,
    ) as worker:
        yield worker


def test_beat_dispatches_at_the_start_of_every_minute(celery_app):
    entry = celery_app.conf.beat_schedule[DISPATCH_TASK_NAME]

    assert entry["schedule"].minute == set(range(60))


def test_dispatch_produces_the_insights_and_the_push(
    services, session, clock, user, device, worker
):
    clock.set_now(parse_local_time("2027-01-09 05:00"))
    services.task_queue.enqueue_task(DISPATCH_TASK_NAME)
    wait_until(lambda: services.event_publisher.changed_user_ids)

    clock.set_now(parse_local_time("2027-01-09 07:00"))
    services.task_queue.enqueue_task(DISPATCH_TASK_NAME)
    pushes = wait_until(services.push_gateway.list_pushes)

    assert list_insight_statuses(session, user) == ["ready"] * 4
    assert [push.push_token for push in pushes] == [device.push_token]


def test_today_starts_a_generation_on_the_worker(client, worker):
    assert wait_until(lambda: client.get("/today").json()["insightStatus"] == "ready")


def test_hanging_and_failing_provider_call_does_not_delay_another_user(
    services, session, clock, create_client, client, worker
):
    hanging_user = create_pro_user(session, clock, tip_count=3, occupation="Hanging")
    release_event = Event()

    def hang_for_one_user(tips, age, occupation, interests):
        if occupation != "Hanging":
            return DEFAULT
        release_event.wait(2 * TIMEOUT_SECONDS)
        raise RuntimeError("unexpected failure")

    services.ai_client.generate_insights.side_effect = hang_for_one_user
    create_client(hanging_user).get("/today")

    insights = wait_until(
        lambda: client.get("/today").json()["insights"], timeout_seconds=TIMEOUT_SECONDS
    )

    release_event.set()
    assert len(insights) == 4


@pytest.mark.parametrize("task_name", TASK_NAMES.values())
def test_task_of_a_deleted_user_succeeds(celery_app, session, user, task_name):
    session.delete(user)
    session.commit()

    assert celery_app.tasks[task_name].apply([str(user.id)]).successful()
