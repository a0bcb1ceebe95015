from datetime import date
from functools import partial

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter

from dawnleaf.ai.candidates import run_candidate_generation
from dawnleaf.ai.daily_insights import list_ready_insights
from dawnleaf.ai.generation_log import read_generation_log
from dawnleaf.ai.schemas import CandidatesCreate, CandidatesRead, GenerationLogRead, InsightRead
from dawnleaf.dependencies import AppServices, CurrentUserId, FirstDate, LastDate
from dawnleaf.errors import describe_errors
from dawnleaf.timezones import get_local_date
from dawnleaf.users.queries import get_user

MAX_CONCURRENT_GENERATIONS = 100

router = APIRouter(tags=["ai"])

# Provider calls take seconds, so they must not occupy the threads that serve other routes.
generation_limiter = CapacityLimiter(MAX_CONCURRENT_GENERATIONS)


@router.post("/candidates", responses=describe_errors(403, 409, 429, 502))
async def generate_candidates(
    body: CandidatesCreate, user_id: CurrentUserId, services: AppServices
) -> CandidatesRead:
    """Suggest up to 20 tips for a book. Nothing is saved to the library."""
    run_generation = partial(
        run_candidate_generation, services, user_id=user_id, title=body.title, author=body.author
    )
    candidates = await to_thread.run_sync(run_generation, limiter=generation_limiter)
    return CandidatesRead(candidates=candidates)


@router.get("/generation-log")
def get_generation_log(user_id: CurrentUserId, services: AppServices) -> GenerationLogRead:
    """Return the generations of the user's current local date."""
    with services.session_factory.begin() as session:
        local_date = get_local_date(services.clock.get_now(), get_user(session, user_id).timezone)
        return read_generation_log(session, user_id=user_id, local_date=local_date)


@router.get("/insights")
def list_insights(
    user_id: CurrentUserId,
    services: AppServices,
    first_date: FirstDate = date.min,
    last_date: LastDate = date.max,
) -> list[InsightRead]:
    """Return the ready insights of an inclusive date range, on any plan."""
    with services.session_factory.begin() as session:
        user = get_user(session, user_id)
        return list_ready_insights(
            session, user_id=user.id, first_date=first_date, last_date=last_date
        )
