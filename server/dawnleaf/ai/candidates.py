"""Candidate tips. No transaction is open during the provider call."""

import logging
import unicodedata
from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawnleaf.ai.client import AiClient, GenerationError, UnknownBookError
from dawnleaf.ai.generation_log import release_generation, reserve_generation
from dawnleaf.ai.models import GenerationKind
from dawnleaf.ai.provider_input import ProviderInput, build_provider_input
from dawnleaf.billing.entitlements import is_pro
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import (
    BadGatewayError,
    ConflictError,
    ForbiddenError,
    TooManyRequestsError,
    UnprocessableError,
)
from dawnleaf.library.models import Book, Tip
from dawnleaf.services import Services
from dawnleaf.timezones import get_local_date
from dawnleaf.users.models import User
from dawnleaf.users.queries import lock_user

logger = logging.getLogger(__name__)


def run_candidate_generation(
    services: Services, *, user_id: UUID, title: str, author: str | None
) -> list[str]:
    """Return candidates that the book does not have yet. Only a success counts to the limit."""
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user = lock_user(session, user_id)
        local_date = get_local_date(now, user.timezone)
        _authorize_generation(session, user=user, local_date=local_date, now=now)
        saved_texts = _list_saved_texts(session, user_id=user_id, title=title)

    provider_input = build_provider_input(user, local_date=local_date, title=title, author=author)
    try:
        return _generate_new_candidates(services.ai_client, provider_input, saved_texts)
    except Exception:
        with services.session_factory.begin() as session:
            release_generation(
                session, user_id=user_id, kind=GenerationKind.CANDIDATES, local_date=local_date
            )
        raise


def _authorize_generation(session: Session, *, user: User, local_date: date, now: datetime) -> None:
    if not is_pro(session, user.id, now):
        raise ForbiddenError(ErrorCode.PRO_REQUIRED, "candidates require an active entitlement")
    if not user.has_ai_consent:
        raise ForbiddenError(ErrorCode.AI_CONSENT_REQUIRED, "candidates require hasAiConsent")
    if not reserve_generation(
        session, user_id=user.id, kind=GenerationKind.CANDIDATES, local_date=local_date
    ):
        raise TooManyRequestsError(
            ErrorCode.GENERATION_LIMIT_REACHED, f"no candidate generations remain for {local_date}"
        )


def _list_saved_texts(session: Session, *, user_id: UUID, title: str) -> list[str]:
    return list(
        session.scalars(
            select(Tip.text)
            .join(Book)
            .where(Book.user_id == user_id, func.lower(Book.title) == func.lower(title))
        )
    )


def _generate_new_candidates(
    ai_client: AiClient, provider_input: ProviderInput, saved_texts: Iterable[str]
) -> list[str]:
    try:
        texts = ai_client.generate_candidates(provider_input.title, provider_input.author)
    except UnknownBookError as error:
        message = "the AI provider does not know this title and author"
        raise UnprocessableError(ErrorCode.UNKNOWN_BOOK, message) from error
    except GenerationError as error:
        logger.warning("Candidate generation failed: %s", error)
        message = "the AI provider returned no valid candidates"
        raise BadGatewayError(ErrorCode.GENERATION_FAILED, message) from error

    candidates = _remove_duplicates(texts, saved_texts)
    if not candidates:
        raise ConflictError(ErrorCode.NO_NEW_CANDIDATES, "the book already has every candidate")
    return candidates


def _remove_duplicates(texts: Iterable[str], saved_texts: Iterable[str]) -> list[str]:
    seen_keys = set(map(_build_comparison_key, saved_texts))
    unique_texts = []
    for text in texts:
        key = _build_comparison_key(text)
        if key not in seen_keys:
            seen_keys.add(key)
            unique_texts.append(text)
    return unique_texts


def _build_comparison_key(text: str) -> str:
    """Return `text` without differences of case, spacing and punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))
