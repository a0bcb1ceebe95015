from dataclasses import replace
from datetime import timedelta
from unittest.mock import DEFAULT, Mock

import pytest
from sqlalchemy.exc import OperationalError

from dawnleaf.push.gateway import PushError, PushToken, TransientPushError, UnregisteredTokenError
from dawnleaf.scheduler.push_job import run_push_job
from dawnleaf.users.models import DevicePlatform, PushEnvironment
from tests.factories import create_book, create_device, create_tip, create_tips
from tests.scheduler.support import (
    create_pro_user,
    expire_entitlement,
    list_insight_rows,
    parse_local_time,
    run_scheduler_until,
)

BEFORE_PUSH = parse_local_time("2027-01-09 06:00")
PUSH_AT = parse_local_time("2027-01-09 07:00")
END_OF_DAY = parse_local_time("2027-01-09 23:59")


def list_attempted_tokens(services):
    return [call.args[0] for call in services.push_gateway.send_notification.call_args_list]


def test_push_has_the_first_insight_title(services, session, user, device):
    run_scheduler_until(services, PUSH_AT)

    [push] = services.push_gateway.list_pushes()
    assert push.body == list_insight_rows(session, user)[0].title


def test_push_has_a_tip_when_there_are_no_insights(services, session, clock):
    user = create_pro_user(session, clock)
    create_tip(session, user, text="Simplify.")
    create_device(session, user)

    run_scheduler_until(services, PUSH_AT)

    [push] = services.push_gateway.list_pushes()
    assert (push.title, push.body) == ("Walden", "Simplify.")


def test_push_opens_today(services, device):
    run_scheduler_until(services, PUSH_AT)

    assert services.push_gateway.list_pushes()[0].url == "dawnleaf://today"


def test_push_expires_at_local_midnight(services, device):
    run_scheduler_until(services, PUSH_AT)

    _, payload = services.push_gateway.send_notification.call_args.args
    assert payload.expires_at == parse_local_time("2027-01-10 00:00")


def test_push_goes_to_each_of_the_users_tokens(services, session, user, other_user):
    create_device(session, user, push_token="a", push_environment=PushEnvironment.SANDBOX)
    create_device(session, user, push_token="b", platform=DevicePlatform.ANDROID)
    create_device(session, user, push_token=None)
    create_device(session, other_user)

    run_scheduler_until(services, END_OF_DAY)

    assert sorted(list_attempted_tokens(services), key=lambda token: token.value) == [
        PushToken("a", DevicePlatform.IOS, is_sandbox=True),
        PushToken("b", DevicePlatform.ANDROID, is_sandbox=False),
    ]


def test_empty_library_gets_no_push(services, session, clock):
    create_device(session, create_pro_user(session, clock))

    run_scheduler_until(services, END_OF_DAY)

    assert list_attempted_tokens(services) == []


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"isPaused": True})])
def test_library_emptied_after_the_insights_job_gets_no_push(
    services, session, clock, create_client, method, body
):
    user = create_pro_user(session, clock)
    book = create_book(session, user)
    create_tips(session, user, tip_count=6, book=book)
    create_device(session, user)
    run_scheduler_until(services, BEFORE_PUSH)

    create_client(user).request(method, f"/books/{book.id}", json=body).raise_for_status()
    run_scheduler_until(services, END_OF_DAY)

    assert list_attempted_tokens(services) == []


def test_expired_user_gets_no_push(services, session, clock, user, device):
    run_scheduler_until(services, BEFORE_PUSH)

    expire_entitlement(session, clock, user)
    run_scheduler_until(services, END_OF_DAY)

    assert list_attempted_tokens(services) == []


def test_repeated_task_sends_no_second_push(services, user, device):
    run_scheduler_until(services, PUSH_AT)

    run_push_job(services, user.id)

    assert len(list_attempted_tokens(services)) == 1


def test_task_that_overlaps_a_send_sends_no_second_push(services, user, device):
    services.push_gateway.send_notification.side_effect = lambda *_: run_push_job(services, user.id)

    run_scheduler_until(services, PUSH_AT)

    assert len(list_attempted_tokens(services)) == 1


def test_database_outage_after_a_send_does_not_repeat_the_push(services, clock, user, device):
    session_factory = Mock(wraps=services.session_factory)
    outage = OperationalError("BEGIN", None, ConnectionError())
    session_factory.begin.side_effect = [DEFAULT, outage, DEFAULT]
    clock.set_now(PUSH_AT)

    run_push_job(replace(services, session_factory=session_factory), user.id)
    run_scheduler_until(services, END_OF_DAY)

    assert len(list_attempted_tokens(services)) == 1


def test_failed_send_is_retried_after_the_gateways_delay(services, device):
    error = TransientPushError("HTTP 503", timedelta(minutes=15))
    services.push_gateway.send_notification.side_effect = [error, DEFAULT]

    run_scheduler_until(services, END_OF_DAY)

    [push] = services.push_gateway.list_pushes()
    assert push.sent_at == parse_local_time("2027-01-09 07:15")


@pytest.mark.parametrize(
    ("error", "expected_attempt_count"),
    [(TransientPushError("HTTP 503"), 2), (PushError("HTTP 400"), 1)],
)
def test_only_a_transient_failure_is_retried_and_only_once(
    services, device, error, expected_attempt_count
):
    services.push_gateway.send_notification.side_effect = error

    run_scheduler_until(services, END_OF_DAY)

    assert len(list_attempted_tokens(services)) == expected_attempt_count


def test_retry_skips_the_device_that_has_the_push(services, session, user, device):
    create_device(session, user)
    error = TransientPushError("HTTP 503")
    services.push_gateway.send_notification.side_effect = [error, DEFAULT, DEFAULT]

    run_scheduler_until(services, END_OF_DAY)

    failed_token, _, retried_token = list_attempted_tokens(services)
    assert retried_token == failed_token


def test_unexpected_gateway_error_is_retried_only_once(services, device):
    services.push_gateway.send_notification.side_effect = RuntimeError

    run_scheduler_until(services, END_OF_DAY)

    assert len(list_attempted_tokens(services)) == 2


def test_failed_send_is_logged_without_the_token(services, device, caplog):
    services.push_gateway.send_notification.side_effect = PushError("HTTP 400")

    run_scheduler_until(services, PUSH_AT)

    assert "HTTP 400" in caplog.text
    assert device.push_token not in caplog.text


def test_unregistered_token_is_removed(services, session, device):
    services.push_gateway.send_notification.side_effect = UnregisteredTokenError("HTTP 404")

    run_scheduler_until(services, PUSH_AT)

    session.refresh(device)
    assert device.push_token is None


def test_token_registered_after_its_invalidation_is_kept(services, session, device):
    error = UnregisteredTokenError("HTTP 410", device.registered_at - timedelta(seconds=1))
    services.push_gateway.send_notification.side_effect = error

    run_scheduler_until(services, PUSH_AT)

    session.refresh(device)
    assert device.push_token is not None
