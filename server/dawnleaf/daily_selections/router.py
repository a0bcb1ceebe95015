from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.concurrency import run_in_threadpool

from dawnleaf.daily_selections.queries import list_selections
from dawnleaf.daily_selections.schemas import DailySelectionRead, DailySelectionUpsert, TodayRead
from dawnleaf.daily_selections.service import upsert_selection
from dawnleaf.daily_selections.today import load_today
from dawnleaf.dependencies import AppServices, CurrentUserId, FirstDate, LastDate
from dawnleaf.users.queries import get_user, lock_user

router = APIRouter(tags=["daily selections"])


@router.get("/today")
async def get_today(user_id: CurrentUserId, services: AppServices) -> TodayRead:
    # For a synchronous route, FastAPI would switch threads again to validate the response.
    return await run_in_threadpool(load_today, services, user_id)


@router.get("/daily-selections")
def list_daily_selections(
    user_id: CurrentUserId,
    services: AppServices,
    first_date: FirstDate = date.min,
    last_date: LastDate = date.max,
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
