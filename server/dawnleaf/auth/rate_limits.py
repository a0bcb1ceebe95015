"""Fixed-window attempt counters, stored in PostgreSQL so that they work without Redis."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawnleaf.auth.hashing import compute_keyed_hash
from dawnleaf.auth.models import AttemptCounter
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import TooManyRequestsError
from dawnleaf.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


FAILURES_PER_ADDRESS = RateLimit("failures_per_address", 100, timedelta(minutes=15))
SIGN_IN_FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 10, timedelta(minutes=15))
RESET_FAILURES_PER_EMAIL = RateLimit("reset_failures_per_email", 15, timedelta(days=1))
RESET_REQUESTS_PER_ADDRESS = RateLimit("reset_requests_per_address", 100, timedelta(hours=1))
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_requests_per_email", 5, timedelta(hours=1))

# The e-mail or IP address that each limit counts. Callers list the IP address first, so that
# concurrent transactions lock counters in the same order.
SubjectsByLimit = Mapping[RateLimit, str]


class RateLimitError(TooManyRequestsError):
    def __init__(self, limit: RateLimit, retry_delay: timedelta) -> None:
        delay_seconds = math.ceil(retry_delay.total_seconds())
        super().__init__(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"{limit.name} reached {limit.max_attempt_count}; retry in {delay_seconds} s",
            headers={"Retry-After": str(delay_seconds)},
        )


def check_limits(
    session: Session, settings: Settings, *, subjects: SubjectsByLimit, now: datetime
) -> None:
    """Raise `RateLimitError` if a subject has no attempts left."""
    for limit, subject in subjects.items():
        counter = session.get(AttemptCounter, _compute_key(settings, limit, subject))
        if counter is None or counter.expires_at <= now:
            continue
        if counter.attempt_count >= limit.max_attempt_count:
            raise RateLimitError(limit, counter.expires_at - now)


def record_attempt(
    session: Session, settings: Settings, *, subjects: SubjectsByLimit, now: datetime
) -> None:
    """Count an attempt atomically, or raise `RateLimitError` if a subject has none left."""
    for limit, subject in subjects.items():
        counter = _increment_counter(session, _compute_key(settings, limit, subject), limit, now)
        if counter.attempt_count > limit.max_attempt_count:
            raise RateLimitError(limit, counter.expires_at - now)


def clear_attempts(session: Session, settings: Settings, *, limit: RateLimit, subject: str) -> None:
    key = _compute_key(settings, limit, subject)
    session.execute(delete(AttemptCounter).where(AttemptCounter.key == key))


def _increment_counter(
    session: Session, key: str, limit: RateLimit, now: datetime
) -> AttemptCounter:
    is_expired = AttemptCounter.expires_at <= now
    window_end = now + limit.window
    return session.scalars(
        insert(AttemptCounter)
        .values(key=key, attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter)
    ).one()


def _compute_key(settings: Settings, limit: RateLimit, subject: str) -> str:
    return compute_keyed_hash(settings, f"{limit.name}:{subject}")
