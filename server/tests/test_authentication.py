"""Every operation in the OpenAPI file requires an existing user, unless it is listed as public."""

import re
from uuid import uuid4

import pytest

from dawnleaf.app import define_api
from tests.support.responses import get_error

PUBLIC_PATH_PREFIXES = ("/auth/", "/health", "/ready")
PROTECTED_OPERATIONS = [
    (method.upper(), path)
    for path, operations in define_api().openapi()["paths"].items()
    for method in operations
    if not path.startswith(PUBLIC_PATH_PREFIXES)
]

# Unknown fields are ignored, so the union of all required fields is valid for every operation.
VALID_QUERY = {"from": "2027-01-01", "to": "2027-01-09", "format": "json"}
VALID_BODY = {
    "title": "Essays",
    "text": "Start small",
    "bookId": str(uuid4()),
    "tipIds": [],
    "deviceId": "first",
    "platform": "ios",
    "timezone": "UTC",
    "billingPlatform": "app_store",
    "receipt": "receipt",
}
VALID_FILES = {"file": ("tips.csv", b"title,tip\nEssays,Walk daily\n")}


def send_valid_request(client, method, path_template):
    path = re.sub(r"{\w+}", str(uuid4()), path_template.replace("{date}", "2027-01-09"))
    body = {"files": VALID_FILES} if path.startswith("/imports") else {"json": VALID_BODY}
    return client.request(method, path, params=VALID_QUERY, **body)


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_request_without_a_token_is_refused(anonymous_client, method, path):
    assert get_error(send_valid_request(anonymous_client, method, path)) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_token_of_a_deleted_account_is_refused(client, method, path):
    client.delete("/account")

    assert get_error(send_valid_request(client, method, path)) == (401, "invalid_token")
