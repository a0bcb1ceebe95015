"""A local App Store Server API and OCSP responder."""

import json
from datetime import UTC, datetime

import jwt
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.serialization import Encoding
from werkzeug import Response

from dawnleaf.billing.verifier import YEARLY_PRODUCT_ID
from tests.billing.certificates import CertificateChain, encode_private_key, generate_private_key

ENVIRONMENTS_BY_HOST = {
    "api.storekit.apple.com": "Production",
    "api.storekit-sandbox.apple.com": "Sandbox",
}
ORIGINAL_TRANSACTION_ID = "2000000000000001"
EXPIRES_AT = datetime(2030, 1, 1, tzinfo=UTC)


def to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


class MockAppStore:
    """Serves one subscription, which tests change through the public attributes."""

    def __init__(self, server):
        self.chain = CertificateChain(server.url_for("/ocsp"))
        self.api_key = generate_private_key()
        self.status = Status.ACTIVE
        self.transaction = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "transactionId": "2000000000000002",
            "bundleId": "app.dawnleaf",
            "productId": YEARLY_PRODUCT_ID,
            "environment": "Production",
            "expiresDate": to_milliseconds(EXPIRES_AT),
        }
        self.renewal = {"autoRenewStatus": 1}
        self.is_certificate_revoked = False
        self.ocsp_status_code = 200
        self._error_response = None
        server.expect_request("/ocsp").respond_with_handler(self._handle_ocsp_request)
        for environment in ENVIRONMENTS_BY_HOST.values():
            path = f"/{environment}/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}"
            server.expect_request(path).respond_with_handler(self._handle_status_request)

    def write_settings(self, directory):
        """Write the credential files and return the environment variables."""
        key_file = directory / "app-store-key.p8"
        key_file.write_bytes(encode_private_key(self.api_key))
        root_file = directory / "root.cer"
        root_file.write_bytes(self.chain.root.certificate.public_bytes(Encoding.DER))
        return {
            "APP_STORE_APPLE_ID": "1234567890",
            "APP_STORE_ISSUER_ID": "test-issuer",
            "APP_STORE_KEY_ID": "test-key",
            "APP_STORE_PRIVATE_KEY_FILE": str(key_file),
            "APP_STORE_ROOT_CERTIFICATE_FILE": str(root_file),
        }

    def create_receipt(self, **fields):
        return self.chain.sign_payload(self.transaction | fields)

    def fail_requests(self, status_code, error_code=None):
        body = json.dumps({"errorCode": error_code, "errorMessage": "Mock error"})
        self._error_response = Response(body, status_code, content_type="application/json")

    def _handle_ocsp_request(self, request):
        body = self.chain.build_ocsp_response(request.data, is_revoked=self.is_certificate_revoked)
        return Response(body, self.ocsp_status_code)

    def _handle_status_request(self, request):
        jwt.decode(
            request.authorization.token,
            jwt.Key.load(self.api_key.public_key(), "ES256"),
            algorithms=["ES256"],
            audience="appstoreconnect-v1",
        )
        environment = self.transaction["environment"]
        assert request.path.startswith(f"/{environment}/")
        if self._error_response:
            return self._error_response
        item = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "status": self.status,
            "signedTransactionInfo": self.create_receipt(),
            "signedRenewalInfo": self.chain.sign_payload(
                self.renewal | {"environment": environment}
            ),
        }
        body = json.dumps({"data": [{"lastTransactions": [item]}]})
        return Response(body, content_type="application/json")
