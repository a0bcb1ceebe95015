import pytest
from sqlalchemy import select

from dawnleaf.users.models import Device
from tests.factories import create_device, create_user
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_field_errors


def put_device(client, **fields):
    defaults = {"deviceId": "first", "platform": "ios", "timezone": "UTC"}
    return client.put("/me/device", json=defaults | fields)


def get_push_tokens(session, user):
    query = select(Device.push_token).filter_by(user_id=user.id).order_by(Device.device_id)
    return session.scalars(query).all()


def test_users_timezone_is_the_last_one_reported(client):
    put_device(client, deviceId="first", timezone="Asia/Tokyo")

    put_device(client, deviceId="second", timezone="Europe/Berlin")

    assert client.get("/me").json()["timezone"] == "Europe/Berlin"


def test_each_device_keeps_its_own_push_token(client, session, user):
    put_device(client, deviceId="first", pushToken="aa")

    put_device(client, deviceId="second", pushToken="bb")

    assert get_push_tokens(session, user) == ["aa", "bb"]


@pytest.mark.parametrize("push_token", ["aa", "bb", None])
def test_repeated_registration_replaces_the_push_token(client, session, user, push_token):
    put_device(client, pushToken="aa")

    put_device(client, pushToken=push_token)

    assert get_push_tokens(session, user) == [push_token]


def test_push_token_that_moves_to_another_account_leaves_the_first(
    session, user, other_user, other_client
):
    create_device(session, user, push_token="aa")

    put_device(other_client, pushToken="aa")

    assert get_push_tokens(session, user) == [None]
    assert get_push_tokens(session, other_user) == ["aa"]


def test_concurrent_registrations_of_one_push_token_all_succeed(session, create_client):
    clients = [create_client(create_user(session)) for _ in range(8)]

    status_codes = run_concurrently(
        lambda: put_device(clients.pop(), pushToken="aa").status_code, call_count=8
    )

    assert set(status_codes) == {204}


def test_another_users_device_id_does_not_change_their_device(client, session, other_user):
    create_device(session, other_user, device_id="first", push_token="aa")

    put_device(client, deviceId="first", pushToken="bb").raise_for_status()

    assert get_push_tokens(session, other_user) == ["aa"]


@pytest.mark.parametrize(("timezone", "expected_count"), [("UTC", 0), ("Asia/Calcutta", 1)])
def test_only_a_timezone_change_is_published(client, services, timezone, expected_count):
    put_device(client, timezone=timezone).raise_for_status()

    assert len(services.event_publisher.changed_user_ids) == expected_count


@pytest.mark.parametrize(
    ("field", "value"), [("timezone", "Mars/Base"), ("platform", "web"), ("pushToken", "a/b")]
)
def test_registration_refuses_an_invalid_field(client, field, value):
    assert get_field_errors(put_device(client, **{field: value})) == {field: "invalid"}


def test_eleventh_device_replaces_the_least_recently_registered(client, session, clock):
    device_ids = [f"device-{index}" for index in range(11)]

    for device_id in device_ids:
        put_device(client, deviceId=device_id)
        clock.advance_time(minutes=1)

    assert set(session.scalars(select(Device.device_id))) == set(device_ids[1:])
