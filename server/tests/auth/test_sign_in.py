import pytest
from fastapi.testclient import TestClient

from dawnleaf.auth.hashing import verify_password
from dawnleaf.auth.rate_limits import FAILURES_PER_ADDRESS, SIGN_IN_FAILURES_PER_EMAIL
from tests.auth.requests import EMAIL, build_headers, fail_sign_in, sign_in, sign_up
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error

MAX_FAILURE_COUNT = SIGN_IN_FAILURES_PER_EMAIL.max_attempt_count


@pytest.mark.parametrize("email", [EMAIL, EMAIL.upper(), f" {EMAIL} "])
def test_sign_in_returns_a_token_for_the_account(anonymous_client, user, email):
    tokens = sign_in(anonymous_client, email=email).json()

    profile = anonymous_client.get("/me", headers=build_headers(tokens["accessToken"])).json()

    assert profile["id"] == str(user.id)


def test_sign_in_refuses_an_incorrect_password(anonymous_client, user):
    response = sign_in(anonymous_client, password="incorrect")

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_an_incorrect_password(anonymous_client, user):
    expected = sign_in(anonymous_client, password="incorrect")

    response = sign_in(anonymous_client, email="unknown@example.com")

    assert (response.status_code, response.json()) == (expected.status_code, expected.json())


def test_password_of_128_four_byte_characters_signs_in(anonymous_client):
    sign_up(anonymous_client, password="🌅" * 128)

    assert sign_in(anonymous_client, password="🌅" * 128).status_code == 200


def test_password_bytes_after_the_72nd_are_compared(anonymous_client):
    sign_up(anonymous_client, password="x" * 72 + "a").raise_for_status()

    assert sign_in(anonymous_client, password="x" * 72 + "b").status_code == 401


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_repeated_failures_lock_an_email_out(anonymous_client, user, email):
    fail_sign_in(anonymous_client, email=email, attempt_count=MAX_FAILURE_COUNT)

    response = sign_in(anonymous_client, email=email)

    assert get_error(response) == (429, "too_many_attempts")
    assert response.headers["Retry-After"] == "900"


def test_lockout_ends_with_its_window(anonymous_client, user, clock):
    fail_sign_in(anonymous_client, attempt_count=MAX_FAILURE_COUNT + 1)

    clock.advance_time(minutes=15)

    assert sign_in(anonymous_client).status_code == 200


def test_lockout_of_another_email_has_no_effect(anonymous_client, user):
    fail_sign_in(anonymous_client, email="other@example.com", attempt_count=MAX_FAILURE_COUNT)

    assert sign_in(anonymous_client).status_code == 200


def test_successful_sign_ins_are_not_limited(anonymous_client, user):
    responses = [sign_in(anonymous_client) for _ in range(MAX_FAILURE_COUNT + 1)]

    assert {response.status_code for response in responses} == {200}


def test_concurrent_successful_sign_ins_are_not_limited(anonymous_client, user):
    status_codes = run_concurrently(lambda: sign_in(anonymous_client).status_code, call_count=30)

    assert set(status_codes) == {200}


def test_correct_password_is_refused_if_the_limit_is_reached_during_its_check(
    anonymous_client, user, monkeypatch
):
    def verify_after_failures(*arguments):
        monkeypatch.undo()
        fail_sign_in(anonymous_client, attempt_count=MAX_FAILURE_COUNT)
        return verify_password(*arguments)

    monkeypatch.setattr("dawnleaf.auth.credentials.verify_password", verify_after_failures)

    assert sign_in(anonymous_client).status_code == 429


def test_concurrent_failures_cannot_exceed_the_limit(anonymous_client, user):
    status_codes = run_concurrently(
        lambda: sign_in(anonymous_client, password="incorrect").status_code, call_count=20
    )

    assert status_codes.count(401) == MAX_FAILURE_COUNT


def test_failures_across_emails_lock_out_only_their_ip_address(app, user):
    failing_client = TestClient(app, client=("192.0.2.1", 1000))
    unrelated_client = TestClient(app, client=("192.0.2.2", 1000))

    for index in range(FAILURES_PER_ADDRESS.max_attempt_count):
        sign_in(failing_client, email=f"unknown-{index}@example.com")

    assert sign_in(failing_client).status_code == 429
    assert sign_in(unrelated_client).status_code == 200
