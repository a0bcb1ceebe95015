from unittest.mock import Mock
from uuid import uuid4

import pytest
import requests
from requests.adapters import HTTPAdapter

from dawnleaf.billing.verifier import (
    MONTHLY_PRODUCT_ID,
    YEARLY_PRODUCT_ID,
    BillingPlatform,
    BillingPlatformError,
    InvalidReceiptError,
    SubscriptionState,
    SubscriptionStatus,
)
from tests.billing.mock_play_store import EXPIRES_AT, PURCHASE_TOKEN


@pytest.fixture
def verifier(production_verifiers):
    return production_verifiers[BillingPlatform.PLAY_STORE]


def test_purchase_token_yields_subscription_state(verifier, play_store):
    user_id = uuid4()
    play_store.subscription["externalAccountIdentifiers"] = {
        "obfuscatedExternalAccountId": str(user_id)
    }

    state = verifier.verify_receipt(PURCHASE_TOKEN)

    assert state == SubscriptionState(
        original_transaction_id=PURCHASE_TOKEN,
        product_id=YEARLY_PRODUCT_ID,
        purchaser_id=user_id,
        status=SubscriptionStatus.ACTIVE,
        expires_at=EXPIRES_AT,
        in_trial=False,
        will_renew=True,
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize(
    ("play_state", "expected_status"),
    [
        ("IN_GRACE_PERIOD", SubscriptionStatus.ACTIVE),
        ("CANCELED", SubscriptionStatus.ACTIVE),
        ("PENDING", SubscriptionStatus.SUSPENDED),
        ("ON_HOLD", SubscriptionStatus.SUSPENDED),
        ("PAUSED", SubscriptionStatus.SUSPENDED),
        ("EXPIRED", SubscriptionStatus.EXPIRED),
        ("PENDING_PURCHASE_CANCELED", SubscriptionStatus.EXPIRED),
    ],
)
def test_subscription_state_maps_to_status(verifier, play_store, play_state, expected_status):
    play_store.subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{play_state}"

    assert verifier.verify_receipt(PURCHASE_TOKEN).status == expected_status


def test_free_trial_phase_sets_in_trial(verifier, play_store):
    play_store.line_item["offerPhase"] = {"freeTrial": {}}

    assert verifier.verify_receipt(PURCHASE_TOKEN).in_trial


def test_omitted_auto_renewal_clears_will_renew(verifier, play_store):
    play_store.line_item["autoRenewingPlan"] = {}

    assert not verifier.verify_receipt(PURCHASE_TOKEN).will_renew


def test_pending_purchase_needs_no_acknowledgement(verifier, play_store):
    play_store.subscription["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"
    del play_store.line_item["expiryTime"]

    assert not verifier.verify_receipt(PURCHASE_TOKEN).needs_acknowledgement


def test_acknowledged_purchase_needs_no_acknowledgement(verifier):
    verifier.acknowledge_purchase(verifier.verify_receipt(PURCHASE_TOKEN))

    assert not verifier.verify_receipt(PURCHASE_TOKEN).needs_acknowledgement


def test_linked_purchase_token_is_reported_as_replaced(verifier, play_store):
    play_store.subscription["linkedPurchaseToken"] = "previous-token"

    assert verifier.verify_receipt(PURCHASE_TOKEN).replaced_transaction_id == "previous-token"


def test_resubscription_outside_app_identifies_purchaser(verifier, play_store):
    user_id = uuid4()
    play_store.subscription["outOfAppPurchaseContext"] = {
        "expiredExternalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user_id)}
    }

    assert verifier.verify_receipt(PURCHASE_TOKEN).purchaser_id == user_id


def test_deferred_plan_change_keeps_current_product(verifier, play_store):
    play_store.subscription["lineItems"].insert(0, {"productId": MONTHLY_PRODUCT_ID})

    assert verifier.verify_receipt(PURCHASE_TOKEN).product_id == YEARLY_PRODUCT_ID


@pytest.mark.parametrize("receipt", ["..", "a/b", f"{PURCHASE_TOKEN}?a=1", f"{PURCHASE_TOKEN}#a"])
def test_token_with_url_syntax_is_refused(verifier, receipt):
    with pytest.raises(InvalidReceiptError, match="PURCHASE_TOKEN_PATTERN"):
        verifier.verify_receipt(receipt)


@pytest.mark.parametrize("status_code", [400, 404, 410])
def test_unknown_token_is_refused(verifier, play_store, status_code):
    play_store.status_code = status_code

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(PURCHASE_TOKEN)


@pytest.mark.parametrize("status_code", [401, 403, 429, 503])
def test_api_failure_is_retryable(verifier, play_store, status_code):
    play_store.status_code = status_code

    with pytest.raises(BillingPlatformError, match=f"HTTP {status_code}"):
        verifier.verify_receipt(PURCHASE_TOKEN)


@pytest.mark.parametrize("fields", [{"subscriptionState": "UNKNOWN"}, {"lineItems": []}])
def test_unreadable_response_is_retryable(verifier, play_store, fields):
    play_store.subscription |= fields

    with pytest.raises(BillingPlatformError):
        verifier.verify_receipt(PURCHASE_TOKEN)


def test_timeout_is_retryable(verifier, monkeypatch):
    monkeypatch.setattr(HTTPAdapter, "send", Mock(side_effect=requests.Timeout))

    with pytest.raises(BillingPlatformError):
        verifier.verify_receipt(PURCHASE_TOKEN)
