"""Encoding and decoding of access and refresh tokens, without database access."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import UnauthorizedError
from dawnleaf.settings import Settings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)


class InvalidTokenError(UnauthorizedError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, message)


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    family_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class RefreshClaims:
    family_id: UUID
    generation: int


def encode_access_token(
    settings: Settings, *, user_id: UUID, family_id: UUID, now: datetime
) -> str:
    payload = {
        "aud": ACCESS_AUDIENCE,
        "sub": str(user_id),
        "family": str(family_id),
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, _load_key(settings.secret_key), ALGORITHM)


def decode_access_token(settings: Settings, *, token: str, now: datetime) -> AccessClaims:
    payload = _decode_token(settings, token=token, audience=ACCESS_AUDIENCE, now=now)
    return AccessClaims(
        user_id=UUID(payload["sub"]),
        family_id=UUID(payload["family"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def encode_refresh_token(settings: Settings, *, claims: RefreshClaims, now: datetime) -> str:
    payload = {
        "aud": REFRESH_AUDIENCE,
        "family": str(claims.family_id),
        "generation": claims.generation,
        "exp": now + REFRESH_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, _load_key(settings.secret_key), ALGORITHM)


def decode_refresh_token(settings: Settings, *, token: str, now: datetime) -> RefreshClaims:
    payload = _decode_token(settings, token=token, audience=REFRESH_AUDIENCE, now=now)
    return RefreshClaims(UUID(payload["family"]), payload["generation"])


def _decode_token(
    settings: Settings, *, token: str, audience: str, now: datetime
) -> dict[str, Any]:
    try:
        payload = jwt.decode(
            token,
            _load_key(settings.secret_key),
            algorithms=[ALGORITHM],
            audience=audience,
            # PyJWT would compare `exp` with the system clock instead of `now`.
            options={"require": ["exp", "family"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError(f"the {audience} token is invalid") from error
    if payload["exp"] <= now.timestamp():
        raise InvalidTokenError(f"the {audience} token has expired")
    return payload


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
