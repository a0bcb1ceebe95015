"""Issuing, rotating and revoking refresh tokens."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dawnleaf.auth.models import RefreshTokenFamily
from dawnleaf.auth.schemas import TokenPair
from dawnleaf.auth.tokens import (
    REFRESH_TOKEN_LIFETIME,
    InvalidTokenError,
    RefreshClaims,
    encode_access_token,
    encode_refresh_token,
)
from dawnleaf.settings import Settings


def issue_tokens(
    session: Session, settings: Settings, *, user_id: UUID, now: datetime
) -> TokenPair:
    family = RefreshTokenFamily(user_id=user_id, expires_at=now + REFRESH_TOKEN_LIFETIME)
    session.add(family)
    session.flush()
    return _encode_next_tokens(settings, family, now)


def rotate_tokens(
    session: Session, settings: Settings, *, claims: RefreshClaims, now: datetime
) -> TokenPair:
    """Return the token's successor. The token itself stays valid until that successor is used."""
    family = session.get(RefreshTokenFamily, claims.family_id, with_for_update=True)
    if family is None or claims.generation < family.last_used_generation:
        raise InvalidTokenError("the refresh token has been revoked or superseded")
    family.last_used_generation = claims.generation
    family.expires_at = now + REFRESH_TOKEN_LIFETIME
    return _encode_next_tokens(settings, family, now)


def check_not_revoked(session: Session, family_id: UUID) -> None:
    if session.get(RefreshTokenFamily, family_id) is None:
        raise InvalidTokenError("the access token's family has been revoked")


def revoke_token_family(session: Session, family_id: UUID) -> UUID | None:
    """Return the id of the family's user, or None if the family was already revoked."""
    return session.scalar(
        delete(RefreshTokenFamily)
        .where(RefreshTokenFamily.id == family_id)
        .returning(RefreshTokenFamily.user_id)
    )


def revoke_all_token_families(session: Session, user_id: UUID) -> None:
    session.execute(delete(RefreshTokenFamily).where(RefreshTokenFamily.user_id == user_id))


def _encode_next_tokens(settings: Settings, family: RefreshTokenFamily, now: datetime) -> TokenPair:
    claims = RefreshClaims(family.id, generation=family.last_used_generation + 1)
    return TokenPair(
        access_token=encode_access_token(
            settings, user_id=family.user_id, family_id=family.id, now=now
        ),
        refresh_token=encode_refresh_token(settings, claims=claims, now=now),
    )
