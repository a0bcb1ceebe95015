import pytest
from sqlalchemy import select

from dawnleaf.users.models import Device
from tests.auth.requests import build_headers, refresh_tokens, sign_in
from tests.factories import create_device
from tests.support.responses import get_error

INVALID_TOKEN = (401, "invalid_token")


def sign_out(client, tokens, device_id=None):
    body = {"refreshToken": tokens["refreshToken"], "deviceId": device_id}
    client.post("/auth/signout", json=body).raise_for_status()


def test_sign_out_revokes_the_token_and_its_successor(anonymous_client, tokens):
    successor = refresh_tokens(anonymous_client, tokens).json()

    sign_out(anonymous_client, tokens)

    assert get_error(refresh_tokens(anonymous_client, tokens)) == INVALID_TOKEN
    assert get_error(refresh_tokens(anonymous_client, successor)) == INVALID_TOKEN


def test_sign_out_keeps_another_device_signed_in(anonymous_client, tokens):
    other_device_tokens = sign_in(anonymous_client).json()

    sign_out(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, other_device_tokens).status_code == 200


def test_sign_out_deletes_only_the_named_device_of_its_user(
    anonymous_client, session, user, other_user, tokens
):
    create_device(session, user, device_id="first")
    create_device(session, user, device_id="second")
    create_device(session, other_user, device_id="first")

    sign_out(anonymous_client, tokens, device_id="first")

    remaining_devices = set(session.execute(select(Device.user_id, Device.device_id)))
    assert remaining_devices == {(user.id, "second"), (other_user.id, "first")}


@pytest.mark.parametrize("body", [None, {}])
def test_sign_out_with_the_access_token_revokes_its_refresh_token(anonymous_client, tokens, body):
    anonymous_client.post("/auth/signout", json=body, headers=build_headers(tokens["accessToken"]))

    assert get_error(refresh_tokens(anonymous_client, tokens)) == INVALID_TOKEN


def test_sign_out_without_a_token_is_refused(anonymous_client):
    assert get_error(anonymous_client.post("/auth/signout")) == INVALID_TOKEN
