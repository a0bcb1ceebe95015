"""`GET /today`: one read, preceded by a write only if the date or the library has changed."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import RowMapping

from dawnleaf.ai.daily_insights import DailyInsights, get_or_request_insights
from dawnleaf.ai.schemas import InsightRead, InsightStatus
from dawnleaf.daily_selections.schemas import TodayRead
from dawnleaf.daily_selections.service import get_or_create_selection, mark_selection_shown
from dawnleaf.daily_selections.today_query import TODAY_QUERY
from dawnleaf.scheduler.jobs import enqueue_job
from dawnleaf.scheduler.models import JobKind
from dawnleaf.services import Services
from dawnleaf.timezones import get_local_date
from dawnleaf.users.queries import UserDeletedError, get_user, lock_user


def load_today(services: Services, user_id: UUID) -> TodayRead:
    now = services.clock.get_now()
    row = _read_row(services, user_id, max_date=date.max, now=now)
    local_date = get_local_date(now, row["timezone"])
    if row["date"] != local_date or not row["is_checked"]:
        _update_selection(services, user_id, local_date=local_date, now=now)
        row = _read_row(services, user_id, max_date=local_date, now=now)

    if row["ready_insights"]:
        insights = [InsightRead.model_validate(insight) for insight in row["ready_insights"]]
        daily_insights = DailyInsights(InsightStatus.READY, insights)
    elif row["is_pro"]:
        daily_insights = _request_insights(services, user_id, local_date=local_date, now=now)
    else:
        daily_insights = DailyInsights(InsightStatus.LOCKED)

    return TodayRead(
        date=local_date,
        tips=row["tips"] or [],
        completed_at=row["completed_at"],
        insights=daily_insights.insights,
        insight_status=daily_insights.status,
        upcoming_tip_ids=row["upcoming_tip_ids"],
    )


def _read_row(services: Services, user_id: UUID, *, max_date: date, now: datetime) -> RowMapping:
    with services.session_factory() as session:
        # A single statement has its own snapshot, so BEGIN and COMMIT would only add round trips.
        connection = session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        parameters = {"user_id": user_id, "max_date": max_date, "now": now}
        row = connection.execute(TODAY_QUERY, parameters).mappings().one_or_none()
    if row is None:
        raise UserDeletedError(user_id)
    return row


def _update_selection(
    services: Services, user_id: UUID, *, local_date: date, now: datetime
) -> None:
    with services.session_factory.begin() as session:
        user = lock_user(session, user_id)
        initial_sync_version = user.sync_version
        selection = get_or_create_selection(
            session, locked_user=user, local_date=local_date, now=now, random=services.random
        )
        mark_selection_shown(session, locked_user=user, selection=selection)
        selection.checked_sync_version = user.sync_version
    if user.sync_version != initial_sync_version:
        services.event_publisher.publish_change(user_id)


def _request_insights(
    services: Services, user_id: UUID, *, local_date: date, now: datetime
) -> DailyInsights:
    with services.session_factory.begin() as session:
        user = get_user(session, user_id)
        daily_insights = get_or_request_insights(session, user=user, local_date=local_date, now=now)
    if daily_insights.is_newly_requested:
        enqueue_job(services, user_id=user_id, kind=JobKind.INSIGHTS)
    return daily_insights
