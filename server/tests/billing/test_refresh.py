from datetime import timedelta
from unittest.mock import patch

import pytest

from dawnleaf.billing.refresh_schedule import RENEWAL_LEAD_TIME, RETRY_INTERVAL
from dawnleaf.billing.tasks import DISPATCH_TASK, dispatch_refreshes
from dawnleaf.billing.verifier import BillingPlatformError, InvalidReceiptError, SubscriptionStatus
from dawnleaf.celery_app import create_celery_app
from tests.billing.subscriptions import EXPIRES_AT, get_plan, post_receipt, run_due_refreshes
from tests.support.fakes import NOW


@pytest.fixture
def refresh_at(services, clock):
    def run_refreshes_at(instant):
        clock.set_now(instant)
        run_due_refreshes(services)

    return run_refreshes_at


def test_celery_tasks_apply_refund_after_one_day(services, client, clock, stored_subscription):
    celery_app = create_celery_app(services)
    stored_subscription.update_state(status=SubscriptionStatus.REVOKED)
    clock.advance_time(days=1)

    celery_app.tasks[celery_app.conf.beat_schedule[DISPATCH_TASK]["task"]]()
    [task] = services.task_queue.enqueued_tasks
    celery_app.tasks[task.name](*task.args)

    assert get_plan(client) == "free"


def test_default_worker_consumes_refresh_queue(services, clock, stored_subscription):
    clock.advance_time(days=1)

    dispatch_refreshes(services)

    assert services.task_queue.enqueued_tasks[0].queue in create_celery_app(services).amqp.queues


def test_early_renewal_leaves_no_gap(client, clock, stored_subscription, refresh_at):
    refresh_at(EXPIRES_AT - timedelta(hours=12))
    stored_subscription.update_state(expires_at=EXPIRES_AT + timedelta(days=30))

    refresh_at(EXPIRES_AT - RENEWAL_LEAD_TIME)
    clock.set_now(EXPIRES_AT)

    assert get_plan(client) == "pro"


def test_renewal_at_expiry_extends_pro(client, stored_subscription, refresh_at):
    refresh_at(EXPIRES_AT - RENEWAL_LEAD_TIME)
    stored_subscription.update_state(expires_at=EXPIRES_AT + timedelta(days=30))

    refresh_at(EXPIRES_AT)

    assert get_plan(client) == "pro"


def test_recovered_payment_restores_pro(client, stored_subscription, refresh_at):
    stored_subscription.update_state(status=SubscriptionStatus.SUSPENDED)
    refresh_at(EXPIRES_AT)
    stored_subscription.update_state(
        status=SubscriptionStatus.ACTIVE, expires_at=EXPIRES_AT + timedelta(days=30)
    )

    refresh_at(EXPIRES_AT + timedelta(days=1))

    assert get_plan(client) == "pro"


@pytest.mark.parametrize("error_type", [BillingPlatformError, InvalidReceiptError])
def test_failed_refresh_keeps_pro(
    client, stored_subscription, fake_verifier, refresh_at, error_type
):
    with patch.object(fake_verifier, "fetch_subscription", side_effect=error_type):
        refresh_at(NOW + timedelta(days=1))

    assert get_plan(client) == "pro"


def test_refresh_is_retried_after_outage(client, stored_subscription, fake_verifier, refresh_at):
    stored_subscription.update_state(status=SubscriptionStatus.REVOKED)
    with patch.object(fake_verifier, "is_available", False):
        refresh_at(NOW + timedelta(days=1))

    refresh_at(NOW + timedelta(days=1) + RETRY_INTERVAL)

    assert get_plan(client) == "free"


def test_failed_acknowledgement_is_retried(client, subscription, fake_verifier, refresh_at):
    subscription.update_state(needs_acknowledgement=True)
    with patch.object(fake_verifier, "acknowledge_purchase", side_effect=BillingPlatformError):
        post_receipt(client, subscription.receipt).raise_for_status()

    refresh_at(NOW + RETRY_INTERVAL)

    assert not subscription.get_state().needs_acknowledgement


def test_purchase_is_not_dispatched_before_it_is_due(services, clock, stored_subscription):
    clock.advance_time(hours=23)

    dispatch_refreshes(services)

    assert services.task_queue.enqueued_tasks == []


def test_repeated_dispatch_enqueues_purchase_once(services, clock, stored_subscription):
    clock.advance_time(days=1)

    dispatch_refreshes(services)
    dispatch_refreshes(services)

    assert len(services.task_queue.enqueued_tasks) == 1
