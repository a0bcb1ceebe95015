from datetime import datetime, timedelta
from unittest.mock import DEFAULT

import pytest

from dawnleaf.push.gateway import TransientPushError
from dawnleaf.scheduler.jobs import ensure_jobs
from tests.factories import create_device
from tests.scheduler.support import (
    BERLIN,
    create_pro_user,
    parse_local_time,
    run_scheduler,
    run_scheduler_until,
)


def list_send_times(services):
    return [push.sent_at for push in services.push_gateway.list_pushes()]


def report_timezone(client, device, timezone_name):
    body = {
        "deviceId": device.device_id,
        "platform": "ios",
        "timezone": timezone_name,
        "pushToken": device.push_token,
    }
    client.put("/me/device", json=body).raise_for_status()


def test_acceptance_check_8_push_is_sent_at_seven_berlin_time(services, device):
    run_scheduler_until(services, parse_local_time("2027-01-09 23:59"))

    assert list_send_times(services) == [datetime.fromisoformat("2027-01-09T06:00Z")]


@pytest.mark.parametrize(
    ("local_time", "expected_push_count"),
    [("06:59:59", 0), ("07:00:00", 1), ("10:00:00", 1), ("10:01:00", 0)],
)
def test_push_is_due_from_seven_until_three_hours_later(
    services, clock, device, local_time, expected_push_count
):
    clock.set_now(parse_local_time(f"2027-01-09 {local_time}"))

    run_scheduler(services)

    assert len(list_send_times(services)) == expected_push_count


def test_skipped_push_is_followed_by_the_next_date(services, clock, device):
    clock.set_now(parse_local_time("2027-01-09 11:00"))

    run_scheduler_until(services, parse_local_time("2027-01-10 12:00"))

    assert list_send_times(services) == [parse_local_time("2027-01-10 07:00")]


def test_only_the_current_date_is_pushed_after_days_of_downtime(services, clock, device):
    clock.set_now(parse_local_time("2027-01-12 08:00"))

    run_scheduler_until(services, parse_local_time("2027-01-12 12:00"))

    assert [push.collapse_id for push in services.push_gateway.list_pushes()] == ["2027-01-12"]


@pytest.mark.parametrize(
    ("timezone_name", "expected_times"),
    [
        (BERLIN, ["2027-03-27T06:00Z", "2027-03-28T05:00Z"]),
        (BERLIN, ["2027-10-30T05:00Z", "2027-10-31T06:00Z"]),
        ("Asia/Kathmandu", ["2027-01-09T01:15Z", "2027-01-10T01:15Z"]),
        ("America/Santiago", ["2027-04-03T10:00Z", "2027-04-04T11:00Z"]),
        ("America/Santiago", ["2027-09-04T11:00Z", "2027-09-05T10:00Z"]),
    ],
)
def test_push_follows_local_wall_time(services, session, clock, timezone_name, expected_times):
    first_time, second_time = map(datetime.fromisoformat, expected_times)
    clock.set_now(first_time - timedelta(hours=6))
    create_device(session, create_pro_user(session, clock, tip_count=1, timezone=timezone_name))

    run_scheduler_until(services, second_time + timedelta(hours=12))

    assert list_send_times(services) == [first_time, second_time]


@pytest.mark.parametrize(
    ("berlin_time", "timezone_name", "expected_times"),
    [
        ("06:00", "America/New_York", ["2027-01-09T12:00Z", "2027-01-10T12:00Z"]),
        ("08:00", "America/New_York", ["2027-01-09T06:00Z", "2027-01-10T12:00Z"]),
        ("08:00", "Pacific/Honolulu", ["2027-01-09T06:00Z", "2027-01-10T17:00Z"]),
        ("06:30", "Europe/Athens", ["2027-01-09T05:30Z", "2027-01-10T05:00Z"]),
        ("07:30", "Europe/Athens", ["2027-01-09T06:00Z", "2027-01-10T05:00Z"]),
        ("20:00", "Asia/Tokyo", ["2027-01-09T06:00Z", "2027-01-09T22:00Z"]),
    ],
)
def test_timezone_change_gives_one_push_per_local_date(
    services, client, device, berlin_time, timezone_name, expected_times
):
    run_scheduler_until(services, parse_local_time(f"2027-01-09 {berlin_time}"))

    report_timezone(client, device, timezone_name)
    run_scheduler_until(services, parse_local_time("2027-01-10 23:00", timezone_name))

    assert list_send_times(services) == list(map(datetime.fromisoformat, expected_times))


def test_timezone_change_during_a_send_moves_the_next_push(services, client, device):
    def report_tokyo_timezone(token, payload):
        report_timezone(client, device, "Asia/Tokyo")
        return DEFAULT

    services.push_gateway.send_notification.side_effect = report_tokyo_timezone

    run_scheduler_until(services, parse_local_time("2027-01-10 12:00"))

    assert list_send_times(services)[1:] == [parse_local_time("2027-01-10 07:00", "Asia/Tokyo")]


def test_retry_is_dropped_after_hours_of_downtime(services, clock, device):
    services.push_gateway.send_notification.side_effect = [TransientPushError("HTTP 503"), DEFAULT]
    run_scheduler_until(services, parse_local_time("2027-01-09 07:00"))
    clock.set_now(parse_local_time("2027-01-09 23:00"))

    run_scheduler(services)

    assert list_send_times(services) == []


def test_subscription_and_consent_after_seven_cause_no_push(
    services, session, clock, create_client
):
    clock.set_now(parse_local_time("2027-01-09 08:00"))
    user = create_pro_user(session, clock, tip_count=3, ai_consent_at=None)
    create_device(session, user)

    create_client(user).patch("/me", json={"hasAiConsent": True}).raise_for_status()
    run_scheduler_until(services, parse_local_time("2027-01-09 23:59"))

    assert list_send_times(services) == []


def test_renewal_keeps_an_overdue_push(services, session, clock, user, device):
    clock.set_now(parse_local_time("2027-01-09 07:30"))
    ensure_jobs(session, user_id=user.id, now=clock.get_now())
    session.commit()

    run_scheduler(services)

    assert len(list_send_times(services)) == 1
