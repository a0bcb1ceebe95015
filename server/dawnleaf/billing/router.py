from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter

from dawnleaf.billing.schemas import EntitlementRead, ReceiptSubmission
from dawnleaf.billing.service import load_entitlement, verify_purchase
from dawnleaf.dependencies import AppServices, CurrentUserId
from dawnleaf.errors import describe_errors

MAX_CONCURRENT_VERIFICATIONS = 40

router = APIRouter(tags=["billing"])
# With the default limiter, a slow billing platform would take the threads of all other routes.
verification_limiter = CapacityLimiter(MAX_CONCURRENT_VERIFICATIONS)


@router.get("/entitlement")
def get_entitlement(services: AppServices, user_id: CurrentUserId) -> EntitlementRead:
    return load_entitlement(services, user_id)


@router.post("/entitlement/verify", responses=describe_errors(409))
async def verify_entitlement(
    services: AppServices, user_id: CurrentUserId, submission: ReceiptSubmission
) -> EntitlementRead:
    """Store the current state of the receipt's subscription and return the user's entitlement."""
    return await to_thread.run_sync(
        verify_purchase, services, user_id, submission, limiter=verification_limiter
    )
