from dataclasses import replace

import pytest

from tests.ai.mock_provider import MockProvider
from tests.scheduler.support import create_pro_user


@pytest.fixture
def provider(httpserver):
    return MockProvider(httpserver)


@pytest.fixture
def services(services, provider):
    return replace(services, ai_client=provider.create_client())


@pytest.fixture
def user(session, clock):
    return create_pro_user(session, clock)
