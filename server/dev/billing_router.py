from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from dawnleaf.billing.schemas import EntitlementRead
from dawnleaf.dependencies import AppServices, CurrentUserId
from dev.subscriptions import expire_subscriptions, grant_subscription

router = APIRouter(prefix="/dev/subscriptions")


@router.post("")
def create_fake_subscription(
    services: AppServices,
    user_id: CurrentUserId,
    in_trial: Annotated[bool, Query(alias="inTrial")] = False,
) -> EntitlementRead:
    return grant_subscription(services, user_id, in_trial=in_trial)


@router.post("/expire", status_code=HTTPStatus.NO_CONTENT)
def expire_fake_subscriptions(services: AppServices, user_id: CurrentUserId) -> None:
    expire_subscriptions(services, user_id)
