from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import jwt
import pytest
import requests
from appstoreserverlibrary.api_client import APIError
from appstoreserverlibrary.models.Status import Status
from requests.adapters import HTTPAdapter

from dawnleaf.billing.verifier import (
    YEARLY_PRODUCT_ID,
    BillingPlatform,
    BillingPlatformError,
    InvalidReceiptError,
    SubscriptionState,
    SubscriptionStatus,
)
from tests.billing.certificates import CertificateChain, generate_private_key
from tests.billing.mock_app_store import EXPIRES_AT, ORIGINAL_TRANSACTION_ID, to_milliseconds


@pytest.fixture
def verifier(production_verifiers):
    return production_verifiers[BillingPlatform.APP_STORE]


def test_signed_transaction_yields_subscription_state(verifier, app_store):
    user_id = uuid4()
    app_store.transaction["appAccountToken"] = str(user_id)

    state = verifier.verify_receipt(app_store.create_receipt())

    assert state == SubscriptionState(
        original_transaction_id=ORIGINAL_TRANSACTION_ID,
        product_id=YEARLY_PRODUCT_ID,
        purchaser_id=user_id,
        status=SubscriptionStatus.ACTIVE,
        expires_at=EXPIRES_AT,
        in_trial=False,
        will_renew=True,
    )


def test_sandbox_transaction_is_read_from_sandbox_api(verifier, app_store):
    app_store.transaction["environment"] = "Sandbox"

    assert verifier.verify_receipt(app_store.create_receipt()).is_sandbox


def test_free_trial_offer_sets_in_trial(verifier, app_store):
    app_store.transaction["offerDiscountType"] = "FREE_TRIAL"

    assert verifier.verify_receipt(app_store.create_receipt()).in_trial


def test_disabled_auto_renewal_clears_will_renew(verifier, app_store):
    app_store.renewal["autoRenewStatus"] = 0

    assert not verifier.verify_receipt(app_store.create_receipt()).will_renew


@pytest.mark.parametrize(
    ("app_store_status", "expected_status"),
    [
        (Status.BILLING_GRACE_PERIOD, SubscriptionStatus.ACTIVE),
        (Status.BILLING_RETRY, SubscriptionStatus.SUSPENDED),
        (Status.EXPIRED, SubscriptionStatus.EXPIRED),
        (Status.REVOKED, SubscriptionStatus.REVOKED),
    ],
)
def test_status_comes_from_api(verifier, app_store, app_store_status, expected_status):
    receipt = app_store.create_receipt()
    app_store.status = app_store_status

    assert verifier.verify_receipt(receipt).status == expected_status


def test_expiry_comes_from_api(verifier, app_store):
    receipt = app_store.create_receipt(expiresDate=to_milliseconds(EXPIRES_AT + timedelta(days=30)))

    assert verifier.verify_receipt(receipt).expires_at == EXPIRES_AT


def test_grace_period_extends_expiry(verifier, app_store):
    grace_period_end = EXPIRES_AT + timedelta(days=16)
    app_store.status = Status.BILLING_GRACE_PERIOD
    app_store.renewal["gracePeriodExpiresDate"] = to_milliseconds(grace_period_end)

    assert verifier.verify_receipt(app_store.create_receipt()).expires_at == grace_period_end


@pytest.mark.parametrize("environment", ["Xcode", "LocalTesting"])
def test_local_environment_is_refused(verifier, app_store, environment):
    with pytest.raises(InvalidReceiptError, match="INVALID_ENVIRONMENT"):
        verifier.verify_receipt(app_store.create_receipt(environment=environment))


def test_other_bundle_id_is_refused(verifier, app_store):
    with pytest.raises(InvalidReceiptError, match="INVALID_APP_IDENTIFIER"):
        verifier.verify_receipt(app_store.create_receipt(bundleId="com.example.other"))


def test_signature_of_other_key_is_refused(verifier, app_store):
    receipt = app_store.chain.sign_payload(app_store.transaction, generate_private_key())

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(receipt)


def test_chain_of_other_root_is_refused(verifier, app_store, mock_server):
    receipt = CertificateChain(mock_server.url_for("/ocsp")).sign_payload(app_store.transaction)

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(receipt)


def test_unsigned_transaction_is_refused(verifier, app_store):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(jwt.encode(app_store.transaction, key=None, algorithm="none"))


def test_revoked_certificate_is_refused(verifier, app_store):
    app_store.is_certificate_revoked = True

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(app_store.create_receipt())


def test_unknown_transaction_is_refused(verifier, app_store):
    app_store.fail_requests(404, APIError.TRANSACTION_ID_NOT_FOUND)

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(app_store.create_receipt())


@pytest.mark.parametrize(
    ("status_code", "error_code"),
    [
        (401, None),
        (404, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE),
        (429, APIError.RATE_LIMIT_EXCEEDED),
        (503, None),
    ],
)
def test_api_failure_is_retryable(verifier, app_store, status_code, error_code):
    app_store.fail_requests(status_code, error_code)

    with pytest.raises(BillingPlatformError, match=f"HTTP {status_code}"):
        verifier.verify_receipt(app_store.create_receipt())


def test_ocsp_outage_is_retryable(verifier, app_store):
    app_store.ocsp_status_code = 503

    with pytest.raises(BillingPlatformError):
        verifier.verify_receipt(app_store.create_receipt())


def test_timeout_is_retryable(verifier, monkeypatch):
    monkeypatch.setattr(HTTPAdapter, "send", Mock(side_effect=requests.Timeout))

    with pytest.raises(BillingPlatformError, match="Timeout"):
        verifier.fetch_subscription(ORIGINAL_TRANSACTION_ID, is_sandbox=False)
