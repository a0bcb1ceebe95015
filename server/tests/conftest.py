from random import Random

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from redis import Redis

from dawnleaf.app import create_app
from dawnleaf.auth.tokens import encode_access_token
from dawnleaf.billing.verifier import BillingPlatform
from dawnleaf.database import create_database_engine, create_session_factory
from dawnleaf.metadata import metadata
from dawnleaf.services import Services
from dev.databases import create_temporary_storage, delete_redis_keys
from dev.fake_ai_client import FakeAiClient
from dev.fake_mailer import FakeMailer
from dev.fake_push_gateway import FakePushGateway
from dev.fake_receipt_verifier import FakeReceiptVerifier
from tests.factories import create_token_family, create_user
from tests.support.fakes import FakeClock, FakeEventPublisher, FakeTaskQueue

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    """Settings with a database and a Redis key prefix that belong to this test process alone."""
    with create_temporary_storage("test") as settings:
        yield settings


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(settings)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(settings, engine):
    """Transactions really commit, so all rows and Redis keys are deleted after each test."""
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys(settings)


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def redis(settings):
    with Redis.from_url(settings.redis_url) as redis:
        yield redis


@pytest.fixture
def services(settings, session_factory, clock, redis):
    return Services(
        settings=settings,
        session_factory=session_factory,
        clock=clock,
        random=Random(1),
        mailer=FakeMailer(),
        event_publisher=FakeEventPublisher(),
        task_queue=FakeTaskQueue(),
        ai_client=FakeAiClient(redis, settings.redis_key_prefix),
        push_gateway=FakePushGateway(redis, settings.redis_key_prefix, clock.get_now),
        receipt_verifiers=dict.fromkeys(
            BillingPlatform, FakeReceiptVerifier(redis, settings.redis_key_prefix)
        ),
    )


@pytest.fixture
def app(services):
    return create_app(services)


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def other_user(session):
    return create_user(session)


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def create_client(app, settings, session_factory, clock):
    """Return a function that creates a client whose access token is valid at any clock time."""

    def create_authenticated_client(user):
        with session_factory() as session:
            family = create_token_family(session, user)

        def authorize_request(request):
            token = encode_access_token(
                settings, user_id=family.user_id, family_id=family.id, now=clock.get_now()
            )
            request.headers["Authorization"] = f"Bearer {token}"
            return request

        client = TestClient(app)
        client.auth = authorize_request
        return client

    return create_authenticated_client


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)
