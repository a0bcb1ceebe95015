from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dawnleaf.body_limit import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.support.responses import get_error

BODY_TOO_LARGE = (413, "body_too_large")


def put_book_body(client, content):
    headers = {"Content-Type": "application/json"}
    return client.put(f"/books/{uuid4()}", content=content, headers=headers)


def test_unknown_path_has_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "fieldErrors": []}


def test_unsupported_method_has_an_error_code(anonymous_client):
    assert get_error(anonymous_client.post("/today")) == (405, "method_not_allowed")


def test_unexpected_exception_is_reported_without_its_message(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("private value")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "private value" not in response.text


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b'{"title":', (422, "validation_failed"), id="truncated"),
        pytest.param(b"[]", (422, "validation_failed"), id="not an object"),
        pytest.param(b'{"title": "\xff"}', (400, "bad_request"), id="invalid UTF-8"),
        pytest.param(b"[" * 100_000 + b"]" * 100_000, (400, "bad_request"), id="deeply nested"),
    ],
)
def test_malformed_body_is_refused(client, content, expected_error):
    assert get_error(put_book_body(client, content)) == expected_error


def test_body_at_the_size_limit_is_accepted(client):
    assert put_book_body(client, b'{"title": "Essays"}'.ljust(MAX_BODY_BYTES)).status_code == 200


def test_body_over_the_size_limit_is_refused(client):
    assert get_error(put_book_body(client, b" " * (MAX_BODY_BYTES + 1))) == BODY_TOO_LARGE


def test_chunked_body_over_the_size_limit_is_refused(client):
    assert get_error(put_book_body(client, iter([b" " * MAX_BODY_BYTES, b" "]))) == BODY_TOO_LARGE


def test_upload_may_exceed_the_json_size_limit(client):
    content = b"title,tip\nEssays,Walk daily\n" + (b" " * 1000 + b"\n") * 1000

    assert client.post("/imports/preview", files={"file": ("tips.csv", content)}).status_code == 200


def test_upload_over_its_size_limit_is_refused(client):
    response = client.post("/imports", files={"file": ("tips.csv", b" " * MAX_UPLOAD_BODY_BYTES)})

    assert get_error(response) == BODY_TOO_LARGE
