from fastapi import APIRouter, BackgroundTasks

from dawnleaf.auth import password_resets, rate_limits
from dawnleaf.auth.credentials import authenticate_user, limit_failures, lock_authenticated_user
from dawnleaf.auth.hashing import hash_password
from dawnleaf.auth.schemas import (
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    SignInRequest,
    SignOutRequest,
    SignUpRequest,
    TokenPair,
)
from dawnleaf.auth.token_families import issue_tokens, revoke_token_family, rotate_tokens
from dawnleaf.auth.tokens import decode_refresh_token
from dawnleaf.dependencies import AppServices, BearerCredentials, ClientAddress, decode_bearer_token
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import BadRequestError, describe_errors
from dawnleaf.users.devices import delete_device
from dawnleaf.users.queries import find_user_by_email
from dawnleaf.users.service import register_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201, responses=describe_errors(409, 429))
def sign_up(body: SignUpRequest, client_address: ClientAddress, services: AppServices) -> TokenPair:
    settings, now = services.settings, services.clock.get_now()
    with limit_failures(services, {rate_limits.FAILURES_PER_ADDRESS: client_address}):
        password_hash = hash_password(settings, body.password)
        with services.session_factory.begin() as session:
            user = register_user(session, email=body.email, password_hash=password_hash, now=now)
            return issue_tokens(session, settings, user_id=user.id, now=now)


@router.post("/signin", responses=describe_errors(429))
def sign_in(body: SignInRequest, client_address: ClientAddress, services: AppServices) -> TokenPair:
    settings, now = services.settings, services.clock.get_now()
    user = authenticate_user(services, credentials=body, client_address=client_address)
    with services.session_factory.begin() as session:
        lock_authenticated_user(session, user)
        return issue_tokens(session, settings, user_id=user.id, now=now)


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest, services: AppServices) -> TokenPair:
    """Rotate the refresh token. It stays valid until its successor is used."""
    settings, now = services.settings, services.clock.get_now()
    claims = decode_refresh_token(settings, token=body.refresh_token, now=now)
    with services.session_factory.begin() as session:
        return rotate_tokens(session, settings, claims=claims, now=now)


@router.post("/signout", status_code=204)
def sign_out(
    authorization: BearerCredentials, services: AppServices, body: SignOutRequest | None = None
) -> None:
    """Revoke the sign-in that issued `refreshToken` or, without one, the bearer token."""
    settings, now = services.settings, services.clock.get_now()
    if body and body.refresh_token:
        family_id = decode_refresh_token(settings, token=body.refresh_token, now=now).family_id
    else:
        family_id = decode_bearer_token(services, authorization).family_id
    with services.session_factory.begin() as session:
        user_id = revoke_token_family(session, family_id)
        if user_id and body and body.device_id:
            delete_device(session, user_id=user_id, device_id=body.device_id)


@router.post("/password-reset", status_code=204, responses=describe_errors(429))
def request_password_reset(
    body: PasswordResetRequest,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    services: AppServices,
) -> None:
    """Mail a code if the address has an account. The response is the same either way."""
    settings, now = services.settings, services.clock.get_now()
    subjects = {
        rate_limits.RESET_REQUESTS_PER_ADDRESS: client_address,
        rate_limits.RESET_REQUESTS_PER_EMAIL: body.email,
    }
    with services.session_factory.begin() as session:
        rate_limits.record_attempt(session, settings, subjects=subjects, now=now)
        user = find_user_by_email(session, body.email, for_update=True)
        if user is None:
            return
        code = password_resets.create_reset_code(session, settings, locked_user=user, now=now)
    # Sent after the response, whose latency would otherwise reveal that the account exists.
    mail = password_resets.build_reset_mail(recipient=user.email, code=code)
    background_tasks.add_task(services.mailer.send_mail, mail)


@router.post("/password-reset/confirm", responses=describe_errors(429))
def confirm_password_reset(
    body: PasswordResetConfirmation, client_address: ClientAddress, services: AppServices
) -> TokenPair:
    """Set a new password, sign every device out, and sign the caller in."""
    settings, now = services.settings, services.clock.get_now()
    subjects = {
        rate_limits.FAILURES_PER_ADDRESS: client_address,
        rate_limits.RESET_FAILURES_PER_EMAIL: body.email,
    }
    with limit_failures(services, subjects):
        password_hash = hash_password(settings, body.password)
        with services.session_factory.begin() as session:
            user = find_user_by_email(session, body.email, for_update=True)
            # Concurrent failures may have reached a limit while bcrypt ran.
            rate_limits.check_limits(session, settings, subjects=subjects, now=now)
            if user and password_resets.consume_reset_code(
                session, settings, locked_user=user, code=body.code, now=now
            ):
                password_resets.replace_password(
                    session, settings, locked_user=user, password_hash=password_hash
                )
                return issue_tokens(session, settings, user_id=user.id, now=now)
        raise BadRequestError(ErrorCode.INVALID_RESET_CODE, "code is incorrect, used or expired")
