from collections.abc import Callable
from datetime import datetime

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from redis import Redis

from dawnleaf.push.gateway import PushPayload, PushToken


class SentPush(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)

    push_token: str
    title: str
    body: str
    url: str
    collapse_id: str
    sent_at: datetime


class FakePushGateway:
    """Records pushes in Redis, where the API process reads what a worker process sent."""

    def __init__(self, redis: Redis, key_prefix: str, clock: Callable[[], datetime]) -> None:
        self._redis = redis
        self._pushes_key = f"{key_prefix}fake-pushes"
        self._clock = clock

    def send_notification(self, token: PushToken, payload: PushPayload) -> None:
        sent_push = SentPush(
            push_token=token.value,
            title=payload.title,
            body=payload.body,
            url=payload.url,
            collapse_id=payload.collapse_id,
            sent_at=self._clock(),
        )
        self._redis.rpush(self._pushes_key, sent_push.model_dump_json())

    def list_pushes(self) -> list[SentPush]:
        """Return every recorded push, oldest first."""
        records = self._redis.lrange(self._pushes_key, 0, -1)
        return [SentPush.model_validate_json(record) for record in records]
