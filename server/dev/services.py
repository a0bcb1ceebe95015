import os
from random import Random

from redis import Redis

from dawnleaf.ai.client import AiClient
from dawnleaf.ai.factory import create_ai_client
from dawnleaf.billing.verifier import BillingPlatform
from dawnleaf.clock import SystemClock
from dawnleaf.database import create_database_engine, create_session_factory
from dawnleaf.events.publisher import RedisEventPublisher
from dawnleaf.services import Services
from dawnleaf.settings import Settings
from dawnleaf.task_queue import CeleryTaskQueue
from dev.fake_ai_client import FakeAiClient
from dev.fake_mailer import FakeMailer
from dev.fake_push_gateway import FakePushGateway
from dev.fake_receipt_verifier import FakeReceiptVerifier

# Long enough for the app's loading states to be visible.
FAKE_AI_LATENCY_SECONDS = 1.5


def create_dev_services(settings: Settings) -> Services:
    """Return services on real PostgreSQL and Redis, with fakes for the external providers."""
    clock = SystemClock()
    redis = Redis.from_url(settings.redis_url)
    return Services(
        settings=settings,
        session_factory=create_session_factory(create_database_engine(settings)),
        clock=clock,
        random=Random(),
        mailer=FakeMailer(),
        event_publisher=RedisEventPublisher(settings),
        task_queue=CeleryTaskQueue(settings),
        ai_client=_create_dev_ai_client(settings, redis),
        push_gateway=FakePushGateway(redis, settings.redis_key_prefix, clock.get_now),
        receipt_verifiers=dict.fromkeys(
            BillingPlatform, FakeReceiptVerifier(redis, settings.redis_key_prefix)
        ),
    )


def _create_dev_ai_client(settings: Settings, redis: Redis) -> AiClient:
    if "AI_BASE_URL" in os.environ:
        return create_ai_client()
    return FakeAiClient(redis, settings.redis_key_prefix, FAKE_AI_LATENCY_SECONDS)
