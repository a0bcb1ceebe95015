from datetime import UTC, datetime, timedelta

import pytest

from dawnleaf.push.fcm import FcmGateway
from dawnleaf.push.gateway import PushError, PushToken, TransientPushError, UnregisteredTokenError
from tests.support.fakes import FakeClock

NOW = datetime(2027, 1, 9, 22, tzinfo=UTC)
TOKEN = PushToken(value="installation-id", platform="android")
SEND_PATH = "/fcm/v1/projects/test-project/messages:send"


@pytest.fixture
def gateway(push_settings, httpserver):
    token_response = {"access_token": "test-access-token", "expires_in": 3600}
    httpserver.expect_request("/token").respond_with_json(token_response)
    return FcmGateway(push_settings, FakeClock(NOW))


def set_error_response(httpserver, status, error_code, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    body = {"error": {"code": status, "details": [{**detail, "errorCode": error_code}]}}
    httpserver.expect_request(SEND_PATH).respond_with_json(body, status, headers)


def test_request_has_the_message_for_the_installation(gateway, httpserver, payload):
    httpserver.expect_request(SEND_PATH).respond_with_json({})

    gateway.send_notification(TOKEN, payload)

    request, _ = httpserver.log[-1]
    assert request.json["message"] == {
        "fid": "installation-id",
        "notification": {"title": payload.title, "body": payload.body},
        "data": {"url": "dawnleaf://today"},
        "android": {
            "priority": "HIGH",
            "ttl": "3600s",
            "notification": {"channel_id": "daily", "tag": "2027-01-09"},
        },
    }


def test_one_access_token_authorizes_consecutive_sends(gateway, httpserver, payload):
    headers = {"Authorization": "Bearer test-access-token"}
    httpserver.expect_request(SEND_PATH, headers=headers).respond_with_json({})

    gateway.send_notification(TOKEN, payload)
    gateway.send_notification(TOKEN, payload)

    assert [request.path for request, _ in httpserver.log] == ["/token", SEND_PATH, SEND_PATH]


def test_unregistered_installation_is_reported(gateway, httpserver, payload):
    set_error_response(httpserver, 404, "UNREGISTERED")

    with pytest.raises(UnregisteredTokenError):
        gateway.send_notification(TOKEN, payload)


@pytest.mark.parametrize("status", [400, 401, 403, 404])
def test_other_client_error_is_a_permanent_failure(gateway, httpserver, payload, status):
    httpserver.expect_request(SEND_PATH).respond_with_data("Error", status)

    with pytest.raises(PushError) as error_info:
        gateway.send_notification(TOKEN, payload)

    assert error_info.type is PushError


@pytest.mark.parametrize(
    ("status", "error_code", "headers", "expected_seconds"),
    [
        (429, "QUOTA_EXCEEDED", {}, 60),
        (429, "QUOTA_EXCEEDED", {"Retry-After": "120"}, 120),
        (503, "UNAVAILABLE", {}, 10),
    ],
)
def test_transient_failure_has_the_documented_retry_delay(
    gateway, httpserver, payload, status, error_code, headers, expected_seconds
):
    set_error_response(httpserver, status, error_code, headers)

    with pytest.raises(TransientPushError) as error_info:
        gateway.send_notification(TOKEN, payload)

    assert error_info.value.retry_delay == timedelta(seconds=expected_seconds)


def test_failed_access_token_request_is_a_transient_failure(push_settings, httpserver, payload):
    httpserver.expect_request("/token").respond_with_json({"error": "invalid_grant"}, 400)

    with pytest.raises(TransientPushError):
        FcmGateway(push_settings, FakeClock(NOW)).send_notification(TOKEN, payload)
