from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query

from dawnleaf.ai.daily_insights import get_or_request_insights
from dawnleaf.daily_selections.queries import list_selections
from dawnleaf.daily_selections.schemas import DailySelectionRead, DailySelectionUpsert, TodayRead
from dawnleaf.daily_selections.service import upsert_selection
from dawnleaf.daily_selections.today import get_current_selection, read_today_tips
from dawnleaf.dependencies import AppServices, CurrentUserId
from dawnleaf.scheduler.jobs import enqueue_job
from dawnleaf.scheduler.models import JobKind
from dawnleaf.timezones import get_local_date
from dawnleaf.users.queries import get_user, lock_user

router = APIRouter(tags=["daily selections"])


@router.get("/today")
def get_today(user_id: CurrentUserId, services: AppServices) -> TodayRead:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user = get_user(session, user_id)
        initial_sync_version = user.sync_version
        local_date = get_local_date(now, user.timezone)
        selection = get_current_selection(
            session, user=user, local_date=local_date, now=now, random=services.random
        )
        tips = read_today_tips(session, selection)
        insights = get_or_request_insights(session, user=user, local_date=local_date, now=now)
    if user.sync_version != initial_sync_version:
        services.event_publisher.publish_change(user_id)
    if insights.is_newly_requested:
        enqueue_job(services, user_id=user_id, kind=JobKind.INSIGHTS)
    return TodayRead(
        date=local_date,
        tips=tips,
        completed_at=selection.completed_at,
        insights=insights.insights,
        insight_status=insights.status,
        upcoming_tip_ids=selection.upcoming_tip_ids,
    )


@router.get("/daily-selections")
def list_daily_selections(
    user_id: CurrentUserId,
    services: AppServices,
    first_date: Annotated[date, Query(alias="from")] = date.min,
    last_date: Annotated[date, Query(alias="to")] = date.max,
) -> list[DailySelectionRead]:
    """List the selections in an inclusive range, oldest first. Streaks need the default: all."""
    with services.session_factory.begin() as session:
        user = get_user(session, user_id)
        selections = list_selections(
            session, user_id=user.id, first_date=first_date, last_date=last_date
        )
    return [DailySelectionRead.model_validate(selection) for selection in selections]


@router.put("/daily-selections/{date}")
def upsert_daily_selection(
    local_date: Annotated[date, Path(alias="date")],
    body: DailySelectionUpsert,
    user_id: CurrentUserId,
    services: AppServices,
) -> DailySelectionRead:
    """Store `tipIds` unless a device has already received a selection for that date.

    The first `completedAt` is recorded either way, so a repeated request changes nothing.
    """
    with services.session_factory.begin() as session:
        selection = upsert_selection(
            session,
            locked_user=lock_user(session, user_id),
            local_date=local_date,
            tip_ids=body.tip_ids,
            completed_at=body.completed_at,
            now=services.clock.get_now(),
        )
    services.event_publisher.publish_change(user_id)
    return DailySelectionRead.model_validate(selection)
