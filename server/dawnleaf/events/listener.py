import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import anyio
from redis import RedisError
from redis.asyncio import Redis
from tenacity import retry, retry_if_exception_type, wait_fixed

from dawnleaf.events.publisher import get_channel_name
from dawnleaf.settings import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2
STARTUP_TIMEOUT_SECONDS = 2
HEALTH_CHECK_INTERVAL_SECONDS = 30


class ChangeListener:
    """Distributes published changes to this process's WebSockets over one Redis connection."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._events_by_user_id: dict[UUID, set[asyncio.Event]] = {}
        self._has_subscribed = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(self._receive_messages)
            # The API also starts without Redis.
            with anyio.move_on_after(STARTUP_TIMEOUT_SECONDS):
                await self._has_subscribed.wait()
            yield
            task_group.cancel_scope.cancel()

    @contextmanager
    def watch_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's data changes."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(user_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[user_id]

    @retry(
        retry=retry_if_exception_type((RedisError, OSError)),
        wait=wait_fixed(RECONNECT_DELAY_SECONDS),
        before_sleep=lambda _: logger.warning("Not receiving changes: Redis is unavailable"),
    )
    async def _receive_messages(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            decode_responses=True,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_channel_name(self._settings))
            while True:
                match await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    case {"type": "message", "data": user_id}:
                        self._notify_user(UUID(user_id))
                    case {"type": "subscribe"}:
                        self._has_subscribed.set()
                        # Any change published while the connection was down has been lost.
                        for watched_user_id in self._events_by_user_id:
                            self._notify_user(watched_user_id)

    def _notify_user(self, user_id: UUID) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
