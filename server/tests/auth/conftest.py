import pytest

from dawnleaf.auth.hashing import hash_password
from tests.auth.requests import EMAIL, PASSWORD, sign_in
from tests.factories import create_user


@pytest.fixture
def user(session, settings):
    return create_user(session, email=EMAIL, password_hash=hash_password(settings, PASSWORD))


@pytest.fixture
def tokens(anonymous_client, user):
    return sign_in(anonymous_client).json()
