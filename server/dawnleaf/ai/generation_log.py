"""The daily limits on generations."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawnleaf.ai.models import GenerationKind, GenerationLog
from dawnleaf.ai.schemas import GenerationLogEntry, GenerationLogRead


class DailyLimit(NamedTuple):
    generation_count: int
    attempt_count: int


DAILY_LIMITS = {
    GenerationKind.CANDIDATES: DailyLimit(generation_count=10, attempt_count=30),
    # Insights start again only after a worker or database failure. This bounds a crash loop.
    GenerationKind.INSIGHTS: DailyLimit(generation_count=5, attempt_count=5),
}


def reserve_generation(
    session: Session, *, user_id: UUID, kind: GenerationKind, local_date: date
) -> bool:
    """Count one generation atomically. Return False, and count nothing, at the daily limit."""
    limit = DAILY_LIMITS[kind]
    log_id = session.scalar(
        insert(GenerationLog)
        .values(user_id=user_id, date=local_date, kind=kind, count=1, attempt_count=1)
        .on_conflict_do_update(
            index_elements=["user_id", "date", "kind"],
            set_={
                "count": GenerationLog.count + 1,
                "attempt_count": GenerationLog.attempt_count + 1,
            },
            where=(GenerationLog.count < limit.generation_count)
            & (GenerationLog.attempt_count < limit.attempt_count),
        )
        .returning(GenerationLog.id)
    )
    return log_id is not None


def release_generation(
    session: Session, *, user_id: UUID, kind: GenerationKind, local_date: date
) -> None:
    """Undo the reservation of a failed generation, which still counts as an attempt."""
    session.execute(
        update(GenerationLog)
        .filter_by(user_id=user_id, date=local_date, kind=kind)
        .values(count=GenerationLog.count - 1)
    )


def read_generation_log(session: Session, *, user_id: UUID, local_date: date) -> GenerationLogRead:
    logs = session.scalars(
        select(GenerationLog).filter_by(user_id=user_id, date=local_date).order_by("kind")
    )
    logs_by_kind = {log.kind: log for log in logs}
    limit = DAILY_LIMITS[GenerationKind.CANDIDATES]
    remaining_count = limit.generation_count
    if log := logs_by_kind.get(GenerationKind.CANDIDATES):
        remaining_count = min(remaining_count - log.count, limit.attempt_count - log.attempt_count)
    return GenerationLogRead(
        date=local_date,
        candidate_limit=limit.generation_count,
        remaining_candidate_count=remaining_count,
        entries=[GenerationLogEntry.model_validate(log) for log in logs_by_kind.values()],
    )
