"""The API with the production verifiers, against the local mock billing platforms."""

from dataclasses import replace

import pytest

from dawnleaf.app import create_app
from tests.billing.certificates import generate_private_key
from tests.billing.mock_play_store import PURCHASE_TOKEN
from tests.billing.subscriptions import post_receipt


@pytest.fixture
def app(services, production_verifiers):
    return create_app(replace(services, receipt_verifiers=production_verifiers))


def test_app_store_transaction_grants_pro(client, user, app_store):
    app_store.transaction["appAccountToken"] = str(user.id)

    assert post_receipt(client, app_store.create_receipt()).json()["plan"] == "pro"


def test_play_store_token_grants_pro(client):
    assert post_receipt(client, PURCHASE_TOKEN, "play_store").json()["plan"] == "pro"


def test_play_store_purchase_is_acknowledged(client, play_store):
    post_receipt(client, PURCHASE_TOKEN, "play_store")

    assert play_store.subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


@pytest.mark.parametrize("billing_platform", ["app_store", "play_store"])
def test_fake_billing_receipt_is_refused(client, subscription, billing_platform):
    response = post_receipt(client, subscription.receipt, billing_platform)

    assert response.json()["code"] == "invalid_receipt"


def test_forged_signature_is_refused(client, app_store):
    receipt = app_store.chain.sign_payload(app_store.transaction, generate_private_key())

    assert post_receipt(client, receipt).json()["code"] == "invalid_receipt"


def test_xcode_transaction_is_refused(client, app_store):
    receipt = app_store.create_receipt(environment="Xcode")

    assert post_receipt(client, receipt).json()["code"] == "invalid_receipt"
