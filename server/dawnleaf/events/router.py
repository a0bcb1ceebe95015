"""The `/events` WebSocket, which tells a user's devices when to pull. See docs/api.md."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from dawnleaf.auth.schemas import Token
from dawnleaf.auth.tokens import AccessClaims, InvalidTokenError, decode_access_token
from dawnleaf.dependencies import AppServices
from dawnleaf.events.listener import ChangeListener
from dawnleaf.schemas import Schema
from dawnleaf.services import Services

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(Schema):
    access_token: Token


@router.websocket("/events")
async def stream_events(websocket: WebSocket, services: AppServices) -> None:
    listener: ChangeListener = websocket.state.change_listener
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = await _receive_claims(websocket, services)
            token_lifetime = claims.expires_at - services.clock.get_now()
            with (
                anyio.fail_after(token_lifetime.total_seconds()),
                listener.watch_user(claims.user_id) as change_event,
            ):
                await websocket.send_json({"type": "ready"})
                await _send_changes_until_disconnect(websocket, change_event)
        except (InvalidTokenError, ValidationError, TimeoutError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)


async def _receive_claims(websocket: WebSocket, services: Services) -> AccessClaims:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    token = AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    return decode_access_token(services.settings, token=token, now=services.clock.get_now())


async def _send_changes_until_disconnect(websocket: WebSocket, change_event: asyncio.Event) -> None:
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(_send_changes, websocket, change_event)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            continue
        task_group.cancel_scope.cancel()


async def _send_changes(websocket: WebSocket, change_event: asyncio.Event) -> None:
    with suppress(WebSocketDisconnect):
        while await change_event.wait():
            change_event.clear()
            await websocket.send_json({"type": "changed"})
