from dataclasses import replace
from unittest.mock import Mock

import pytest

from tests.factories import create_device
from tests.scheduler.support import create_pro_user, parse_local_time


@pytest.fixture
def clock(clock):
    clock.set_now(parse_local_time("2027-01-09 04:00"))
    return clock


@pytest.fixture
def services(services):
    """The fakes are wrapped, so that a test can count calls and inject failures."""
    return replace(
        services,
        ai_client=Mock(wraps=services.ai_client),
        push_gateway=Mock(wraps=services.push_gateway),
    )


@pytest.fixture
def user(session, clock):
    return create_pro_user(session, clock, tip_count=10)


@pytest.fixture
def device(session, user):
    return create_device(session, user)
