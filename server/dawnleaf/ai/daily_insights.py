"""Reading a user's insights, and requesting those of the current date."""

from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawnleaf.ai.client import INSIGHT_COUNT
from dawnleaf.ai.models import GenerationStatus, Insight
from dawnleaf.ai.schemas import InsightRead, InsightStatus
from dawnleaf.billing.entitlements import is_pro
from dawnleaf.library.models import IS_ACTIVE_TIP, Book, Tip
from dawnleaf.scheduler.jobs import ensure_jobs, mark_job_due
from dawnleaf.scheduler.models import JobKind
from dawnleaf.users.models import User
from dawnleaf.users.queries import lock_user

MIN_TIP_COUNT = 3

# Built once and without ORM entities, because `GET /today` runs it until the insights are ready.
INSIGHTS_QUERY = (
    select(Insight.__table__)
    .where(
        Insight.user_id == bindparam("user_id"),
        Insight.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(Insight.date, Insight.position)
)


@dataclass(frozen=True)
class DailyInsights:
    status: InsightStatus
    insights: list[InsightRead] = field(default_factory=list)
    is_newly_requested: bool = False


def list_ready_insights(
    session: Session, *, user_id: UUID, first_date: date, last_date: date
) -> list[InsightRead]:
    insights = _list_insights(session, user_id=user_id, first_date=first_date, last_date=last_date)
    return [insight for insight in insights if insight.status is GenerationStatus.READY]


def get_or_request_insights(
    session: Session, *, user: User, local_date: date, now: datetime
) -> DailyInsights:
    """Return the insights of `local_date`, requesting them if they are missing and allowed.

    If the result `is_newly_requested`, enqueue the insights job after the commit.
    """
    insights = _list_insights(session, user_id=user.id, first_date=local_date, last_date=local_date)
    if insights and insights[0].status is GenerationStatus.READY:
        return DailyInsights(InsightStatus.READY, insights)
    if blocking_status := find_blocking_status(session, user=user, now=now):
        return DailyInsights(blocking_status)
    if insights:
        return DailyInsights(InsightStatus(insights[0].status))
    _request_generation(session, user_id=user.id, local_date=local_date, now=now)
    return DailyInsights(InsightStatus.PENDING, is_newly_requested=True)


def find_blocking_status(session: Session, *, user: User, now: datetime) -> InsightStatus | None:
    """Return the reason why no insights may be generated for `user`, if there is one."""
    if not is_pro(session, user.id, now):
        return InsightStatus.LOCKED
    if not user.has_ai_consent:
        return InsightStatus.CONSENT_REQUIRED
    tip_ids = session.scalars(
        select(Tip.id).join(Book).where(Tip.user_id == user.id, IS_ACTIVE_TIP).limit(MIN_TIP_COUNT)
    ).all()
    return InsightStatus.TOO_FEW_TIPS if len(tip_ids) < MIN_TIP_COUNT else None


def _list_insights(
    session: Session, *, user_id: UUID, first_date: date, last_date: date
) -> list[InsightRead]:
    parameters = {"user_id": user_id, "first_date": first_date, "last_date": last_date}
    rows = session.execute(INSIGHTS_QUERY, parameters).mappings()
    return [InsightRead.model_validate(dict(row)) for row in rows]


def _request_generation(
    session: Session, *, user_id: UUID, local_date: date, now: datetime
) -> None:
    lock_user(session, user_id)
    ensure_jobs(session, user_id=user_id, now=now)
    mark_job_due(session, user_id=user_id, kind=JobKind.INSIGHTS, now=now)
    session.execute(
        insert(Insight).on_conflict_do_nothing(),
        [
            {"user_id": user_id, "date": local_date, "position": position}
            for position in range(1, INSIGHT_COUNT + 1)
        ],
    )
