"""`/events` on a Uvicorn process, with the writes made by the application in the test process."""

import json
from contextlib import ExitStack
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dawnleaf.auth.tokens import ACCESS_TOKEN_LIFETIME, encode_access_token
from dawnleaf.events.publisher import RedisEventPublisher
from tests.support.fakes import NOW
from tests.support.processes import create_api_process

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def events_url(settings):
    with create_api_process(settings) as api:
        yield f"ws://127.0.0.1:{api.port}/events"


@pytest.fixture
def services(services):
    return replace(services, event_publisher=RedisEventPublisher(services.settings))


@pytest.fixture
def connect_user(events_url, settings):
    with ExitStack() as exit_stack:

        def open_authenticated_connection(user):
            websocket = exit_stack.enter_context(connect(events_url, proxy=None))
            token = encode_access_token(
                settings, user_id=user.id, family_id=uuid4(), now=datetime.now(UTC)
            )
            websocket.send(json.dumps({"accessToken": token}))
            assert receive_event(websocket) == {"type": "ready"}
            return websocket

        yield open_authenticated_connection


def receive_event(websocket, timeout=RECEIVE_TIMEOUT_SECONDS):
    return json.loads(websocket.recv(timeout))


def test_write_in_another_process_reaches_each_of_the_users_devices(client, connect_user, user):
    websockets = [connect_user(user), connect_user(user)]

    client.put(f"/books/{uuid4()}", json={"title": "Essays"})

    assert [receive_event(websocket) for websocket in websockets] == [{"type": "changed"}] * 2


def test_device_keeps_receiving_after_another_disconnects(client, connect_user, user):
    websocket = connect_user(user)
    connect_user(user).close()

    client.put(f"/books/{uuid4()}", json={"title": "Essays"})

    assert receive_event(websocket) == {"type": "changed"}


def test_write_does_not_reach_another_user(client, connect_user, user, other_user):
    own_websocket, other_websocket = connect_user(user), connect_user(other_user)

    client.put(f"/books/{uuid4()}", json={"title": "Essays"})
    receive_event(own_websocket)

    with pytest.raises(TimeoutError):
        receive_event(other_websocket, timeout=0.3)


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "{}", "not JSON", b"\xff"])
def test_invalid_first_message_closes_with_4401(events_url, message):
    with connect(events_url, proxy=None) as websocket:
        websocket.send(message)

        with pytest.raises(ConnectionClosed) as closure:
            receive_event(websocket)

    assert closure.value.rcvd.code == 4401


def test_token_expiry_closes_with_4401(anonymous_client, settings, user, clock):
    token = encode_access_token(settings, user_id=user.id, family_id=uuid4(), now=NOW)
    clock.set_now(NOW + ACCESS_TOKEN_LIFETIME - timedelta(seconds=1))

    with anonymous_client, anonymous_client.websocket_connect("/events") as websocket:
        websocket.send_json({"accessToken": token})
        assert websocket.receive_json() == {"type": "ready"}

        with pytest.raises(WebSocketDisconnect) as closure:
            websocket.receive_json()

    assert closure.value.code == 4401
