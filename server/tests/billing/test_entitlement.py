from datetime import timedelta

import pytest
from sqlalchemy import select

from dawnleaf.billing.entitlements import is_pro
from dawnleaf.billing.purchases import store_purchase
from dawnleaf.billing.schemas import MAX_RECEIPT_LENGTH
from dawnleaf.billing.verifier import (
    MONTHLY_PRODUCT_ID,
    YEARLY_PRODUCT_ID,
    BillingPlatform,
    SubscriptionStatus,
)
from dawnleaf.scheduler.models import DailyJob
from tests.billing.subscriptions import EXPIRES_AT, FakeSubscription, get_plan, post_receipt
from tests.support.fakes import NOW


@pytest.fixture
def yearly_subscription(fake_verifier, user):
    return FakeSubscription(
        fake_verifier, user, product_id=YEARLY_PRODUCT_ID, expires_at=NOW + timedelta(days=365)
    )


def test_user_without_purchase_is_free(client):
    assert get_plan(client) == "free"


def test_verified_trial_grants_pro(client, subscription):
    subscription.update_state(in_trial=True)

    response = post_receipt(client, subscription.receipt)

    assert response.json() == {
        "plan": "pro",
        "productId": MONTHLY_PRODUCT_ID,
        "billingPlatform": "app_store",
        "expiresAt": "2027-02-08T12:00:00Z",
        "inTrial": True,
        "willRenew": True,
    }


def test_purchase_is_announced_to_devices(services, user, stored_subscription):
    assert services.event_publisher.changed_user_ids == [user.id]


def test_purchase_schedules_daily_jobs(session, user, stored_subscription):
    assert set(session.scalars(select(DailyJob.user_id))) == {user.id}


@pytest.mark.parametrize(("offset_seconds", "expected_plan"), [(-1, "pro"), (0, "free")])
def test_pro_ends_at_expiry(
    client, session, user, clock, stored_subscription, offset_seconds, expected_plan
):
    clock.set_now(EXPIRES_AT + timedelta(seconds=offset_seconds))

    assert get_plan(client) == expected_plan
    assert is_pro(session, user.id, clock.get_now()) == (expected_plan == "pro")


@pytest.mark.parametrize(
    "status", [SubscriptionStatus.REVOKED, SubscriptionStatus.SUSPENDED, SubscriptionStatus.EXPIRED]
)
def test_replayed_receipt_of_inactive_subscription_ends_pro(client, stored_subscription, status):
    stored_subscription.update_state(status=status)

    assert post_receipt(client, stored_subscription.receipt).json()["plan"] == "free"


def test_state_fetched_before_refund_does_not_overwrite_it(client, session, user, subscription):
    state_before_refund = subscription.get_state()
    subscription.update_state(status=SubscriptionStatus.REVOKED)
    post_receipt(client, subscription.receipt)

    store_purchase(
        session,
        billing_platform=BillingPlatform.APP_STORE,
        state=state_before_refund,
        requester_id=user.id,
        fetched_at=NOW - timedelta(seconds=1),
    )
    session.commit()

    assert get_plan(client) == "free"


def test_end_of_old_subscription_keeps_newer_one(client, stored_subscription, yearly_subscription):
    post_receipt(client, yearly_subscription.receipt, "play_store")
    stored_subscription.update_state(status=SubscriptionStatus.EXPIRED)

    response = post_receipt(client, stored_subscription.receipt)

    assert response.json()["productId"] == YEARLY_PRODUCT_ID


def test_entitlement_follows_latest_expiry(client, subscription, yearly_subscription):
    post_receipt(client, yearly_subscription.receipt)

    assert post_receipt(client, subscription.receipt).json()["productId"] == YEARLY_PRODUCT_ID


def test_refund_falls_back_to_remaining_purchase(client, stored_subscription, yearly_subscription):
    post_receipt(client, yearly_subscription.receipt)
    yearly_subscription.update_state(status=SubscriptionStatus.REVOKED)

    response = post_receipt(client, yearly_subscription.receipt)

    assert response.json()["productId"] == MONTHLY_PRODUCT_ID


@pytest.mark.parametrize(
    ("replacement_status", "expected_product_id"),
    [
        (SubscriptionStatus.ACTIVE, MONTHLY_PRODUCT_ID),
        (SubscriptionStatus.SUSPENDED, YEARLY_PRODUCT_ID),
    ],
)
def test_only_active_replacement_supersedes_linked_purchase(
    client, subscription, yearly_subscription, replacement_status, expected_product_id
):
    post_receipt(client, yearly_subscription.receipt)
    subscription.update_state(
        status=replacement_status,
        replaced_transaction_id=yearly_subscription.get_state().original_transaction_id,
    )
    post_receipt(client, subscription.receipt)

    response = post_receipt(client, yearly_subscription.receipt)

    assert response.json()["productId"] == expected_product_id


def test_stored_purchase_is_acknowledged(client, subscription):
    subscription.update_state(needs_acknowledgement=True)

    post_receipt(client, subscription.receipt)

    assert not subscription.get_state().needs_acknowledgement


def test_unknown_product_is_refused(client, subscription):
    subscription.update_state(product_id="app.dawnleaf.other")

    response = post_receipt(client, subscription.receipt)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
    assert get_plan(client) == "free"


def test_outage_is_retryable_and_changes_nothing(client, stored_subscription, fake_verifier):
    fake_verifier.is_available = False

    response = post_receipt(client, stored_subscription.receipt)

    assert (response.status_code, response.json()["code"]) == (503, "billing_platform_unavailable")
    assert get_plan(client) == "pro"


@pytest.mark.parametrize(
    ("receipt", "billing_platform"),
    [
        pytest.param(" ", "app_store", id="blank"),
        pytest.param("a\x00", "app_store", id="nul"),
        pytest.param("a" * (MAX_RECEIPT_LENGTH + 1), "app_store", id="too_long"),
        pytest.param("a", "other_store", id="unknown_platform"),
    ],
)
def test_malformed_submission_fails_validation(client, receipt, billing_platform):
    assert post_receipt(client, receipt, billing_platform).json()["code"] == "validation_failed"
