from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from dawnleaf.auth.models import RefreshTokenFamily
from dawnleaf.auth.tasks import delete_expired_rows
from dawnleaf.auth.tokens import REFRESH_TOKEN_LIFETIME, encode_access_token
from tests.auth.requests import build_headers, refresh_tokens, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.fakes import NOW
from tests.support.responses import get_error

INVALID_TOKEN = (401, "invalid_token")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_expires_after_15_minutes(
    anonymous_client, tokens, clock, elapsed_seconds, expected_status
):
    clock.advance_time(seconds=elapsed_seconds)

    response = anonymous_client.get("/me", headers=build_headers(tokens["accessToken"]))

    assert response.status_code == expected_status


def test_token_signed_with_another_key_is_refused(anonymous_client, settings, user):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})
    token = encode_access_token(other_settings, user_id=user.id, family_id=uuid4(), now=NOW)

    assert get_error(anonymous_client.get("/me", headers=build_headers(token))) == INVALID_TOKEN


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    response = anonymous_client.get("/me", headers=build_headers(tokens["refreshToken"]))

    assert get_error(response) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(anonymous_client, tokens):
    response = refresh_tokens(anonymous_client, {"refreshToken": tokens["accessToken"]})

    assert get_error(response) == INVALID_TOKEN


def test_refresh_replaces_an_expired_access_token(anonymous_client, tokens, clock):
    clock.advance_time(days=30)

    access_token = refresh_tokens(anonymous_client, tokens).json()["accessToken"]

    assert anonymous_client.get("/me", headers=build_headers(access_token)).status_code == 200


def test_refresh_token_stays_valid_while_its_successor_is_unused(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_concurrent_refreshes_all_succeed(anonymous_client, tokens):
    responses = run_concurrently(lambda: refresh_tokens(anonymous_client, tokens), call_count=10)

    assert {response.status_code for response in responses} == {200}


def test_refresh_token_is_refused_once_its_successor_is_used(anonymous_client, tokens):
    successor = refresh_tokens(anonymous_client, tokens).json()

    refresh_tokens(anonymous_client, successor)

    assert get_error(refresh_tokens(anonymous_client, tokens)) == INVALID_TOKEN


def test_refresh_token_expires(anonymous_client, tokens, clock):
    clock.set_now(NOW + REFRESH_TOKEN_LIFETIME)

    assert get_error(refresh_tokens(anonymous_client, tokens)) == INVALID_TOKEN


def test_cleanup_deletes_only_expired_token_families(anonymous_client, session, tokens, clock):
    clock.set_now(NOW + REFRESH_TOKEN_LIFETIME)
    sign_in(anonymous_client)

    delete_expired_rows(session, clock.get_now())

    expiries = session.scalars(select(RefreshTokenFamily.expires_at)).all()
    assert expiries == [clock.get_now() + REFRESH_TOKEN_LIFETIME]
