"""Dev routes that control the fake AI client, run the daily jobs and list the fake pushes."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import delete, select

from dawnleaf.ai.daily_insights import get_or_request_insights
from dawnleaf.ai.models import GenerationKind, GenerationLog, Insight
from dawnleaf.dependencies import AppServices
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import BadRequestError
from dawnleaf.push.daily_push import build_daily_push, send_daily_push
from dawnleaf.scheduler.insights_job import run_insights_job
from dawnleaf.scheduler.jobs import lock_job, reschedule_job
from dawnleaf.scheduler.models import DailyJob, JobKind
from dawnleaf.schemas import Schema
from dawnleaf.services import Services
from dawnleaf.timezones import get_local_date
from dawnleaf.users.models import Device, User
from dawnleaf.users.queries import lock_user
from dev.fake_ai_client import FakeAiClient
from dev.fake_push_gateway import FakePushGateway, SentPush

router = APIRouter(prefix="/dev")


class AiFailure(Schema):
    is_enabled: bool
    input_text: str = ""
    """Restricts the failure to calls whose title or tips contain this text."""


class DailyJobRun(Schema):
    email: str | None = None
    """Restricts the run to one user."""


@router.get("/ai-failure")
def get_ai_failure(services: AppServices) -> AiFailure:
    client = services.ai_client
    return AiFailure(is_enabled=isinstance(client, FakeAiClient) and client.is_failure_enabled())


@router.put("/ai-failure", status_code=204)
def set_ai_failure(body: AiFailure, services: AppServices) -> None:
    if not isinstance(services.ai_client, FakeAiClient):
        raise BadRequestError(ErrorCode.BAD_REQUEST, "unset AI_BASE_URL to use FakeAiClient")
    services.ai_client.set_failure(is_enabled=body.is_enabled, input_text=body.input_text)


@router.post("/daily-job", status_code=204)
def run_daily_job(services: AppServices, body: DailyJobRun | None = None) -> None:
    """Generate today's insights again and send the push, whatever the local time is."""
    query = select(User.id).join(DailyJob).distinct()
    if body and body.email:
        query = query.where(User.email == body.email.lower())
    with services.session_factory.begin() as session:
        user_ids = session.scalars(query).all()
    for user_id in user_ids:
        _reset_insights(services, user_id)
        run_insights_job(services, user_id)
        _send_push(services, user_id)


@router.get("/pushes")
def list_pushes(services: AppServices, email: str | None = None) -> list[SentPush]:
    """Return the sent pushes, newest first, optionally only those to one user's devices."""
    assert isinstance(services.push_gateway, FakePushGateway)
    pushes = services.push_gateway.list_pushes()[::-1]
    if email is None:
        return pushes
    with services.session_factory.begin() as session:
        query = select(Device.push_token).join(User).where(User.email == email.lower())
        push_tokens = set(session.scalars(query))
    return [push for push in pushes if push.push_token in push_tokens]


def _reset_insights(services: Services, user_id: UUID) -> None:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user, job = lock_job(session, user_id=user_id, kind=JobKind.INSIGHTS)
        reschedule_job(job, now)
        local_date = get_local_date(now, user.timezone)
        session.execute(delete(Insight).filter_by(user_id=user_id, date=local_date))
        session.execute(
            delete(GenerationLog).filter_by(
                user_id=user_id, date=local_date, kind=GenerationKind.INSIGHTS
            )
        )
        get_or_request_insights(session, user=user, local_date=local_date, now=now)
    services.event_publisher.publish_change(user_id)


def _send_push(services: Services, user_id: UUID) -> None:
    with services.session_factory.begin() as session:
        push = build_daily_push(
            session,
            locked_user=lock_user(session, user_id),
            now=services.clock.get_now(),
            random=services.random,
        )
    if push is not None:
        send_daily_push(services.push_gateway, push)
