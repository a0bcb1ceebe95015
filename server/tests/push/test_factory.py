import pytest

from dawnleaf.push.factory import create_push_gateway
from dawnleaf.push.gateway import PushError, PushToken


@pytest.fixture(autouse=True)
def set_environment(push_settings, monkeypatch):
    for name, value in push_settings:
        monkeypatch.setenv(name.upper(), str(value))


@pytest.mark.parametrize(("platform", "service_name"), [("ios", "APNs"), ("android", "FCM")])
def test_push_goes_to_the_service_of_its_platform(
    apns, httpserver, payload, platform, service_name
):
    apns.set_response(400)
    httpserver.expect_request("/token").respond_with_json({"error": "invalid_grant"}, 400)

    with pytest.raises(PushError, match=service_name):
        create_push_gateway().send_notification(PushToken("ab12", platform), payload)


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.delenv("APNS_KEY_ID")

    with pytest.raises(SystemExit, match="APNS_KEY_ID"):
        create_push_gateway()
