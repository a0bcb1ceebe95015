import pytest
from sqlalchemy import select

from dawnleaf.auth.credentials import InvalidCredentialsError, lock_authenticated_user
from dawnleaf.auth.models import PasswordReset
from dawnleaf.users.models import Device
from dev.fake_mailer import find_code
from tests.auth.requests import EMAIL, build_headers, fail_sign_in, refresh_tokens, sign_in
from tests.factories import create_device
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error

NEW_PASSWORD = "a new password"
INVALID_RESET_CODE = (400, "invalid_reset_code")


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def submit_incorrect_codes(client, correct_code, *, attempt_count):
    for _ in range(attempt_count):
        confirm_reset(client, "111111" if correct_code == "000000" else "000000")


@pytest.fixture
def code(anonymous_client, services, user):
    request_reset(anonymous_client)
    return find_code(services.mailer.sent_mails[-1])


def test_code_is_mailed_to_the_account(anonymous_client, services, user):
    request_reset(anonymous_client, email=EMAIL.upper())

    assert [mail.recipient for mail in services.mailer.sent_mails] == [EMAIL]


def test_request_for_an_unknown_email_succeeds_without_mail(anonymous_client, services):
    response = request_reset(anonymous_client, email="unknown@example.com")

    assert (response.status_code, services.mailer.sent_mails) == (204, [])


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_sixth_request_in_an_hour_is_refused(anonymous_client, user, email):
    status_codes = [request_reset(anonymous_client, email).status_code for _ in range(6)]

    assert status_codes == [204, 204, 204, 204, 204, 429]


def test_code_is_stored_as_a_sha256_digest(session, code):
    assert len(bytes.fromhex(session.scalar(select(PasswordReset.code_hash)))) == 32


def test_reset_replaces_the_password(anonymous_client, code):
    confirm_reset(anonymous_client, code)

    assert sign_in(anonymous_client).status_code == 401
    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_reset_signs_the_caller_in(anonymous_client, code):
    tokens = confirm_reset(anonymous_client, code).json()

    assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_reset_revokes_earlier_refresh_tokens(anonymous_client, tokens, code):
    confirm_reset(anonymous_client, code)

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_reset_deletes_only_its_users_devices(anonymous_client, session, user, other_user, code):
    create_device(session, user)
    create_device(session, other_user)

    confirm_reset(anonymous_client, code)

    assert session.scalars(select(Device.user_id)).all() == [other_user.id]


def test_access_token_issued_before_a_reset_cannot_register_a_device(
    anonymous_client, tokens, code
):
    confirm_reset(anonymous_client, code)

    response = anonymous_client.put(
        "/me/device",
        json={"deviceId": "first", "platform": "ios", "timezone": "UTC", "pushToken": "aa"},
        headers=build_headers(tokens["accessToken"]),
    )

    assert response.status_code == 401


def test_reset_ends_a_sign_in_lockout(anonymous_client, code):
    fail_sign_in(anonymous_client, attempt_count=11)

    confirm_reset(anonymous_client, code)

    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_reset_stops_a_sign_in_that_has_already_verified_the_old_password(
    anonymous_client, session_factory, user, code
):
    confirm_reset(anonymous_client, code)

    with session_factory() as session, pytest.raises(InvalidCredentialsError):
        lock_authenticated_user(session, user)


def test_code_works_only_once(anonymous_client, code):
    confirm_reset(anonymous_client, code)

    assert get_error(confirm_reset(anonymous_client, code)) == INVALID_RESET_CODE


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 400)])
def test_code_expires_after_15_minutes(
    anonymous_client, clock, code, elapsed_seconds, expected_status
):
    clock.advance_time(seconds=elapsed_seconds)

    assert confirm_reset(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_is_invalid_after_five_incorrect_attempts(
    anonymous_client, code, attempt_count, expected_status
):
    submit_incorrect_codes(anonymous_client, code, attempt_count=attempt_count)

    assert confirm_reset(anonymous_client, code).status_code == expected_status


def test_concurrent_incorrect_codes_get_five_attempts(anonymous_client, session, code):
    run_concurrently(
        lambda: submit_incorrect_codes(anonymous_client, code, attempt_count=1), call_count=12
    )

    assert session.scalar(select(PasswordReset.attempt_count)) == 5


def test_concurrent_uses_of_a_code_succeed_once(anonymous_client, code):
    responses = run_concurrently(lambda: confirm_reset(anonymous_client, code), call_count=4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_new_code_does_not_reset_the_daily_failure_limit(anonymous_client, services, code):
    submit_incorrect_codes(anonymous_client, code, attempt_count=15)
    request_reset(anonymous_client)

    response = confirm_reset(anonymous_client, find_code(services.mailer.sent_mails[-1]))

    assert get_error(response) == (429, "too_many_attempts")


def test_code_is_invalid_for_another_user(anonymous_client, other_user, code):
    response = confirm_reset(anonymous_client, code, email=other_user.email)

    assert get_error(response) == INVALID_RESET_CODE


def test_unknown_email_gets_the_error_of_an_incorrect_code(anonymous_client):
    response = confirm_reset(anonymous_client, "123456", email="unknown@example.com")

    assert get_error(response) == INVALID_RESET_CODE


def test_password_may_be_sent_as_new_password(anonymous_client, code):
    body = {"email": EMAIL, "code": code, "newPassword": NEW_PASSWORD}

    anonymous_client.post("/auth/password-reset/confirm", json=body)

    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200
