from fastapi import APIRouter

from dawnleaf.auth.token_families import check_not_revoked
from dawnleaf.dependencies import AppServices, CurrentClaims, CurrentUserId
from dawnleaf.users import devices, service
from dawnleaf.users.queries import get_user, lock_user
from dawnleaf.users.schemas import DeviceUpsert, UserPatch, UserRead

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(user_id: CurrentUserId, services: AppServices) -> UserRead:
    with services.session_factory.begin() as session:
        return UserRead.model_validate(get_user(session, user_id))


@router.patch("/me")
def patch_profile(body: UserPatch, user_id: CurrentUserId, services: AppServices) -> UserRead:
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user = lock_user(session, user_id)
        service.patch_user(session, locked_user=user, patch=body, now=now)
    services.event_publisher.publish_change(user_id)
    return UserRead.model_validate(user)


@router.put("/me/device", status_code=204)
def upsert_device(body: DeviceUpsert, claims: CurrentClaims, services: AppServices) -> None:
    """Register the device and make its timezone the user's."""
    now = services.clock.get_now()
    with services.session_factory.begin() as session:
        user = lock_user(session, claims.user_id)
        # A registration outlives the access token, so a signed-out device would keep its pushes.
        check_not_revoked(session, claims.family_id)
        is_timezone_changed = user.timezone != body.timezone
        service.patch_user(
            session, locked_user=user, patch=UserPatch(timezone=body.timezone), now=now
        )
        devices.upsert_device(session, locked_user=user, fields=body, now=now)
    if is_timezone_changed:
        services.event_publisher.publish_change(user.id)


@router.delete("/account", status_code=204)
def delete_account(user_id: CurrentUserId, services: AppServices) -> None:
    """Delete the user and, by cascade, all their rows. A store subscription is not cancelled."""
    with services.session_factory.begin() as session:
        session.delete(lock_user(session, user_id))
    services.event_publisher.publish_change(user_id)
