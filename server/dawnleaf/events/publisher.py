import logging
from typing import Protocol
from uuid import UUID

from redis import Redis, RedisError

from dawnleaf.settings import Settings

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5


class EventPublisher(Protocol):
    def publish_change(self, user_id: UUID) -> None:
        """Tell the user's connected devices to pull. Call it after the commit; it never raises."""


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}changes"


class RedisEventPublisher:
    def __init__(self, settings: Settings) -> None:
        self._channel_name = get_channel_name(settings)
        self._redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
            socket_timeout=PUBLISH_TIMEOUT_SECONDS,
        )

    def publish_change(self, user_id: UUID) -> None:
        try:
            self._redis.publish(self._channel_name, str(user_id))
        except RedisError:
            logger.warning("Change of user %s was not published: Redis is unavailable", user_id)
