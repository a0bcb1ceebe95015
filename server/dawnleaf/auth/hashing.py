import hmac
from functools import cache

from passlib.context import CryptContext

from dawnleaf.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return _get_crypt_context(settings.bcrypt_rounds).hash(password)


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, return False after the same work, so timing reveals no account."""
    return _get_crypt_context(settings.bcrypt_rounds).verify(password, password_hash)


def compute_keyed_hash(settings: Settings, text: str) -> str:
    """Hash a guessable value so that a copy of the database alone cannot reveal it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


@cache
def _get_crypt_context(bcrypt_rounds: int) -> CryptContext:
    # Plain bcrypt ignores a password's bytes after the 72nd.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=bcrypt_rounds)
