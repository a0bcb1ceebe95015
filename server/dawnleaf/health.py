from fastapi import APIRouter
from sqlalchemy import select

from dawnleaf.dependencies import AppServices

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, name="probe_health")
async def check_health() -> None:
    """Succeed while the process serves requests. The app uses it to detect connectivity."""


@router.get("/ready", status_code=204)
def check_readiness(services: AppServices) -> None:
    """Succeed while PostgreSQL answers. Redis is not checked, since the API works without it."""
    with services.session_factory.begin() as session:
        session.execute(select(1))
