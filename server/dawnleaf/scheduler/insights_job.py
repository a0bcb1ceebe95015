"""The job that builds a date's selection and insights. No transaction spans the provider call."""

import logging
from datetime import date
from uuid import UUID

from dawnleaf.ai.client import GeneratedInsight, GenerationError
from dawnleaf.ai.daily_insights import get_or_request_insights
from dawnleaf.ai.insight_generation import complete_generation, fail_generation, start_generation
from dawnleaf.ai.provider_input import ProviderInput
from dawnleaf.billing.entitlements import is_pro
from dawnleaf.daily_selections.service import get_or_create_selection
from dawnleaf.scheduler.jobs import (
    acquire_lease,
    is_leased,
    lock_job,
    reschedule_job,
    retry_during_outage,
)
from dawnleaf.scheduler.models import JobKind
from dawnleaf.scheduler.timing import INSIGHTS_TIME, compute_next_run_at, get_local_time
from dawnleaf.services import Services
from dawnleaf.timezones import get_local_date

logger = logging.getLogger(__name__)


def run_insights_job(services: Services, user_id: UUID) -> None:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user, job = lock_job(session, user_id=user_id, kind=JobKind.INSIGHTS)
        if is_leased(job, now):
            return
        local_date = get_local_date(now, user.timezone)
        # Earlier in the day, the job only fills insights that `GET /today` has requested.
        if get_local_time(now, user.timezone) >= INSIGHTS_TIME and is_pro(session, user_id, now):
            get_or_create_selection(
                session, locked_user=user, local_date=local_date, now=now, random=services.random
            )
            get_or_request_insights(session, user=user, local_date=local_date, now=now)
        provider_input = start_generation(
            session, locked_user=user, local_date=local_date, now=now, random=services.random
        )
        if provider_input is None:
            reschedule_job(job, compute_next_run_at(now, user.timezone, INSIGHTS_TIME))
            return
        acquire_lease(job, now)

    insights = _generate_insights(services, user_id, provider_input)
    _finish_job(services, user_id, local_date, insights)
    services.event_publisher.publish_change(user_id)


def _generate_insights(
    services: Services, user_id: UUID, provider_input: ProviderInput
) -> list[GeneratedInsight] | None:
    try:
        return services.ai_client.generate_insights(
            provider_input.tips,
            provider_input.age,
            provider_input.occupation,
            provider_input.interests,
        )
    except GenerationError as error:
        logger.warning("Insight generation for user %s failed: %s", user_id, error)
        return None


@retry_during_outage
def _finish_job(
    services: Services, user_id: UUID, local_date: date, insights: list[GeneratedInsight] | None
) -> None:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user, job = lock_job(session, user_id=user_id, kind=JobKind.INSIGHTS)
        if insights is None:
            fail_generation(session, user_id=user_id, local_date=local_date)
        else:
            complete_generation(
                session, user_id=user_id, local_date=local_date, generated_insights=insights
            )
        # If the local date changed during the call, the lease may have blocked that date's task.
        if get_local_date(now, user.timezone) != local_date:
            reschedule_job(job, now)
        else:
            reschedule_job(job, compute_next_run_at(now, user.timezone, INSIGHTS_TIME))
