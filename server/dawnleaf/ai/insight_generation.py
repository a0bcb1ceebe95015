"""The database work before and after the provider call that fills a date's pending insights."""

from collections.abc import Sequence
from datetime import date, datetime
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.ai.client import GeneratedInsight, SourceTip
from dawnleaf.ai.daily_insights import find_blocking_status
from dawnleaf.ai.generation_log import release_generation, reserve_generation
from dawnleaf.ai.models import GenerationKind, GenerationStatus, Insight
from dawnleaf.ai.provider_input import ProviderInput, build_provider_input
from dawnleaf.daily_selections.sampling import sample_insight_tip_ids
from dawnleaf.library.models import Tip
from dawnleaf.users.models import User

MAX_SOURCE_TIP_COUNT = 30


def start_generation(
    session: Session, *, locked_user: User, local_date: date, now: datetime, random: Random
) -> ProviderInput | None:
    """Return the provider's input if `local_date` has pending insights that may be generated."""
    user_id = locked_user.id
    pending_insights = _list_pending_insights(session, user_id=user_id, local_date=local_date)
    if not pending_insights:
        return None
    # The entitlement, the consent or the tips may have gone while the task was queued.
    if find_blocking_status(session, user=locked_user, now=now):
        session.delete_all(pending_insights)
        return None
    if not reserve_generation(
        session, user_id=user_id, kind=GenerationKind.INSIGHTS, local_date=local_date
    ):
        fail_generation(session, user_id=user_id, local_date=local_date)
        return None
    tips = _sample_source_tips(session, user_id=user_id, local_date=local_date, random=random)
    return build_provider_input(locked_user, local_date=local_date, tips=tips)


def complete_generation(
    session: Session,
    *,
    user_id: UUID,
    local_date: date,
    generated_insights: Sequence[GeneratedInsight],
) -> None:
    """Fill the pending insights. Those that another worker has filled first stay as they are."""
    for insight in _list_pending_insights(session, user_id=user_id, local_date=local_date):
        generated_insight = generated_insights[insight.position - 1]
        insight.title = generated_insight.title
        insight.body = generated_insight.body
        insight.source_tip_ids = generated_insight.source_tip_ids
        insight.status = GenerationStatus.READY


def fail_generation(session: Session, *, user_id: UUID, local_date: date) -> None:
    for insight in _list_pending_insights(session, user_id=user_id, local_date=local_date):
        insight.status = GenerationStatus.FAILED
    release_generation(
        session, user_id=user_id, kind=GenerationKind.INSIGHTS, local_date=local_date
    )


def _list_pending_insights(
    session: Session, *, user_id: UUID, local_date: date
) -> Sequence[Insight]:
    return session.scalars(
        select(Insight).filter_by(user_id=user_id, date=local_date, status=GenerationStatus.PENDING)
    ).all()


def _sample_source_tips(
    session: Session, *, user_id: UUID, local_date: date, random: Random
) -> list[SourceTip]:
    tip_ids = sample_insight_tip_ids(
        session,
        user_id=user_id,
        local_date=local_date,
        tip_count=MAX_SOURCE_TIP_COUNT,
        random=random,
    )
    rows = session.execute(
        select(Tip.id, Tip.text).where(Tip.user_id == user_id, Tip.id.in_(tip_ids))
    )
    texts_by_id = dict(rows.all())
    return [SourceTip(id=tip_id, text=texts_by_id[tip_id]) for tip_id in tip_ids]
