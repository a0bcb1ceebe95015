import pytest
from sqlalchemy import select

from dawnleaf.users.models import User
from tests.auth.requests import EMAIL, build_headers, sign_up
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_field_errors


def test_sign_up_returns_a_token_for_an_account_with_an_incomplete_profile(anonymous_client):
    tokens = sign_up(anonymous_client).json()

    profile = anonymous_client.get("/me", headers=build_headers(tokens["accessToken"])).json()

    assert (profile["email"], profile["isProfileComplete"]) == (EMAIL, False)


def test_sign_up_refuses_an_existing_email_in_another_letter_case(anonymous_client, user):
    response = sign_up(anonymous_client, email=EMAIL.upper())

    assert get_error(response) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(anonymous_client):
    responses = run_concurrently(lambda: sign_up(anonymous_client), call_count=5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


def test_equal_passwords_get_different_hashes(anonymous_client, session):
    sign_up(anonymous_client, email="first@example.com")
    sign_up(anonymous_client, email="second@example.com")

    assert len(set(session.scalars(select(User.password_hash)))) == 2


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"email": "reader"}, {"email": "invalid"}),
        ({"email": "reader@example.com\r\nBcc: other@example.com"}, {"email": "invalid"}),
        ({"password": "1234567"}, {"password": "too_short"}),
        ({"password": "x" * 129}, {"password": "too_long"}),
        ({"password": "password\x00"}, {"password": "invalid"}),
    ],
)
def test_sign_up_refuses_invalid_fields(anonymous_client, fields, expected_errors):
    assert get_field_errors(sign_up(anonymous_client, **fields)) == expected_errors
