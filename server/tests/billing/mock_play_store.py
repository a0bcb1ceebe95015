"""A local Play Developer API and OAuth token endpoint."""

import json
from datetime import UTC, datetime
from functools import cache

from cryptography.hazmat.primitives.asymmetric import rsa
from werkzeug import Response

from dawnleaf.billing.verifier import YEARLY_PRODUCT_ID
from tests.billing.certificates import encode_private_key

PURCHASE_TOKEN = "abcdefghijklmnop.AO-J1Oz_test-token"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.dawnleaf/purchases"
ACCESS_TOKEN = "mock-access-token"
EXPIRES_AT = datetime(2030, 1, 1, tzinfo=UTC)


@cache
def generate_service_account_key():
    return encode_private_key(rsa.generate_private_key(public_exponent=65537, key_size=2048))


class MockPlayStore:
    """Serves one subscription, which tests change through the public attributes."""

    def __init__(self, server):
        self._server = server
        self.line_item = {
            "productId": YEARLY_PRODUCT_ID,
            "expiryTime": "2030-01-01T00:00:00.000Z",
            "autoRenewingPlan": {"autoRenewEnabled": True},
            "offerPhase": {"basePrice": {}},
        }
        self.subscription = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [self.line_item],
        }
        self.status_code = 200
        server.expect_request("/token", method="POST").respond_with_json(
            {"access_token": ACCESS_TOKEN, "expires_in": 3600}
        )
        headers = {"Authorization": f"Bearer {ACCESS_TOKEN}"}
        server.expect_request(
            f"{PURCHASES_PATH}/subscriptionsv2/tokens/{PURCHASE_TOKEN}",
            method="GET",
            headers=headers,
        ).respond_with_handler(self._handle_subscription_request)
        server.expect_request(
            f"{PURCHASES_PATH}/subscriptions/{YEARLY_PRODUCT_ID}"
            f"/tokens/{PURCHASE_TOKEN}:acknowledge",
            method="POST",
            headers=headers,
        ).respond_with_handler(self._handle_acknowledge_request)

    def write_settings(self, directory):
        """Write the credential file and return the environment variables."""
        account_file = directory / "service-account.json"
        account = {
            "type": "service_account",
            "client_email": "billing@example.com",
            "private_key": generate_service_account_key().decode(),
            "token_uri": self._server.url_for("/token"),
        }
        account_file.write_text(json.dumps(account))
        return {
            "PLAY_STORE_SERVICE_ACCOUNT_FILE": str(account_file),
            "PLAY_STORE_API_URL": self._server.url_for("/"),
        }

    def _handle_subscription_request(self, request):
        return Response(json.dumps(self.subscription), self.status_code)

    def _handle_acknowledge_request(self, request):
        self.subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status=204)
