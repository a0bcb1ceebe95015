import json
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from dawnleaf.push.apns import ApnsGateway
from dawnleaf.push.gateway import PushError, PushToken, TransientPushError, UnregisteredTokenError
from tests.support.fakes import FakeClock

NOW = datetime(2027, 1, 9, 6, tzinfo=UTC)
TOKEN = PushToken(value="ab12", platform="ios")


@pytest.fixture
def gateway(push_settings):
    return ApnsGateway(push_settings, FakeClock(NOW))


def count_provider_tokens(apns):
    return len({request.headers["authorization"] for request in apns.requests})


def test_request_has_the_alert_and_the_url_to_open(gateway, apns, payload):
    gateway.send_notification(TOKEN, payload)

    assert json.loads(apns.requests[0].body) == {
        "aps": {"alert": {"title": payload.title, "body": payload.body}, "sound": "default"},
        "url": "dawnleaf://today",
    }


def test_request_has_the_delivery_headers(gateway, apns, payload):
    gateway.send_notification(TOKEN, payload)

    expected_headers = {
        "apns-topic": "app.dawnleaf",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": "1799535600",
        "apns-collapse-id": "2027-01-09",
    }
    assert expected_headers.items() <= apns.requests[0].headers.items()


@pytest.mark.parametrize(("is_sandbox", "environment"), [(False, "production"), (True, "sandbox")])
def test_request_goes_to_the_environment_of_the_token(
    gateway, apns, payload, is_sandbox, environment
):
    gateway.send_notification(PushToken("ab12", "ios", is_sandbox), payload)

    assert apns.requests[0].headers[":path"] == f"/{environment}/3/device/ab12"


def test_provider_token_is_signed_with_the_team_key(gateway, apns, payload, apns_private_key):
    gateway.send_notification(TOKEN, payload)

    provider_token = jwt.decode_complete(
        apns.requests[0].headers["authorization"].removeprefix("bearer "),
        jwt.Key.load(apns_private_key.public_key(), "ES256"),
        algorithms=["ES256"],
        options={"verify_iat": False},
    )
    assert provider_token["header"]["kid"] == "TESTKEY"
    assert provider_token["payload"] == {"iss": "TESTTEAM", "iat": NOW.timestamp()}


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(19, 1), (59, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    push_settings, apns, payload, clock, minutes, expected_token_count
):
    gateway = ApnsGateway(push_settings, clock)
    gateway.send_notification(TOKEN, payload)
    clock.advance_time(minutes=minutes)

    gateway.send_notification(TOKEN, payload)

    assert count_provider_tokens(apns) == expected_token_count


def test_expired_provider_token_is_replaced_for_the_retry(gateway, apns, payload):
    apns.set_response(403, reason="ExpiredProviderToken")
    with suppress(TransientPushError):
        gateway.send_notification(TOKEN, payload)
    apns.set_response(200)

    gateway.send_notification(TOKEN, payload)

    assert count_provider_tokens(apns) == 2


def test_unregistered_token_is_reported_with_its_timestamp(gateway, apns, payload):
    apns.set_response(410, reason="Unregistered", timestamp=int(NOW.timestamp() * 1000))

    with pytest.raises(UnregisteredTokenError) as error_info:
        gateway.send_notification(TOKEN, payload)

    assert error_info.value.unregistered_at == NOW


def test_malformed_token_never_becomes_a_request_path(gateway, apns, payload):
    with pytest.raises(UnregisteredTokenError):
        gateway.send_notification(PushToken("../ab12?x", "ios"), payload)

    assert apns.requests == []


@pytest.mark.parametrize(("status", "expected_minutes"), [(429, 1), (500, 15), (503, 15)])
def test_transient_failure_has_the_documented_retry_delay(
    gateway, apns, payload, status, expected_minutes
):
    apns.set_response(status)

    with pytest.raises(TransientPushError) as error_info:
        gateway.send_notification(TOKEN, payload)

    assert error_info.value.retry_delay == timedelta(minutes=expected_minutes)


@pytest.mark.parametrize(("status", "reason"), [(400, "BadDeviceToken"), (413, "PayloadTooLarge")])
def test_rejected_request_is_a_permanent_failure(gateway, apns, payload, status, reason):
    apns.set_response(status, reason=reason)

    with pytest.raises(PushError, match=reason) as error_info:
        gateway.send_notification(TOKEN, payload)

    assert error_info.type is PushError


def test_refused_connection_is_a_transient_failure(push_settings, refusing_url, payload):
    push_settings.apns_production_url = refusing_url

    with pytest.raises(TransientPushError):
        ApnsGateway(push_settings, FakeClock(NOW)).send_notification(TOKEN, payload)
