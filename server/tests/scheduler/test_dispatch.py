from concurrent.futures import ThreadPoolExecutor

from dawnleaf.scheduler import dispatch
from dawnleaf.scheduler.dispatch import dispatch_due_jobs
from dawnleaf.scheduler.jobs import LEASE_DURATION, lock_job
from dawnleaf.scheduler.models import JobKind
from tests.scheduler.support import create_pro_user, parse_local_time


def list_enqueued_user_ids(services):
    return sorted(task.args[0] for task in services.task_queue.enqueued_tasks)


def test_insights_and_pushes_go_to_separate_queues(services, clock, user):
    clock.set_now(parse_local_time("2027-01-09 07:00"))

    dispatch_due_jobs(services)

    assert {task.name: task.queue for task in services.task_queue.enqueued_tasks} == {
        "scheduler.run_insights_job": "insights",
        "scheduler.run_push_job": "pushes",
    }


def test_pushes_are_enqueued_before_insights(services, clock, user):
    clock.set_now(parse_local_time("2027-01-09 07:00"))

    dispatch_due_jobs(services)

    assert [task.queue for task in services.task_queue.enqueued_tasks] == ["pushes", "insights"]


def test_overlapping_dispatches_enqueue_each_job_once(services, session, clock, monkeypatch):
    monkeypatch.setattr(dispatch, "CLAIM_BATCH_SIZE", 2)
    users = [create_pro_user(session, clock) for _ in range(20)]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(dispatch_due_jobs, [services] * 4))

    assert list_enqueued_user_ids(services) == sorted(str(user.id) for user in users)


def test_locked_job_does_not_block_the_dispatch_of_others(services, session, clock, user):
    other_user = create_pro_user(session, clock)
    lock_job(session, user_id=user.id, kind=JobKind.INSIGHTS)

    dispatch_due_jobs(services)

    assert list_enqueued_user_ids(services) == [str(other_user.id)]


def test_lost_task_is_enqueued_again_after_the_lease(services, clock, user):
    dispatch_due_jobs(services)
    services.task_queue.enqueued_tasks.clear()
    clock.set_now(clock.get_now() + LEASE_DURATION)

    dispatch_due_jobs(services)

    assert list_enqueued_user_ids(services) == [str(user.id)]
