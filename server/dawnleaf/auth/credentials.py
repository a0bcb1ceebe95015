"""The rate-limited check of an e-mail address and password."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from dawnleaf.auth.hashing import verify_password
from dawnleaf.auth.rate_limits import (
    FAILURES_PER_ADDRESS,
    SIGN_IN_FAILURES_PER_EMAIL,
    SubjectsByLimit,
    check_limits,
    record_attempt,
)
from dawnleaf.auth.schemas import SignInRequest
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import ApiError, UnauthorizedError
from dawnleaf.services import Services
from dawnleaf.users.models import User
from dawnleaf.users.queries import find_user_by_email, lock_user


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


@contextmanager
def limit_failures(services: Services, subjects: SubjectsByLimit) -> Iterator[None]:
    """Count an `ApiError` from the block as a failed attempt. Enter it outside any transaction."""
    settings, now = services.settings, services.clock.get_now()
    with services.session_factory.begin() as session:
        check_limits(session, settings, subjects=subjects, now=now)
    try:
        yield
    except ApiError:
        with services.session_factory.begin() as session:
            record_attempt(session, settings, subjects=subjects, now=now)
        raise


def authenticate_user(
    services: Services, *, credentials: SignInRequest, client_address: str
) -> User:
    """Return the user with these credentials. No connection is held while bcrypt runs."""
    subjects = {FAILURES_PER_ADDRESS: client_address, SIGN_IN_FAILURES_PER_EMAIL: credentials.email}
    with limit_failures(services, subjects):
        with services.session_factory.begin() as session:
            user = find_user_by_email(session, credentials.email)
        password_hash = user.password_hash if user else None
        is_valid = verify_password(services.settings, credentials.password, password_hash)
        if user is None or not is_valid:
            raise InvalidCredentialsError
    # Concurrent failures may have reached a limit meanwhile. Past it, a correct password must get
    # the same response as an incorrect one.
    with services.session_factory.begin() as session:
        check_limits(session, services.settings, subjects=subjects, now=services.clock.get_now())
    return user


def lock_authenticated_user(session: Session, authenticated_user: User) -> User:
    """Lock the result of `authenticate_user`, unless a password reset has committed since."""
    locked_user = lock_user(session, authenticated_user.id)
    if locked_user.password_hash != authenticated_user.password_hash:
        raise InvalidCredentialsError
    return locked_user
