from datetime import date, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawnleaf.error_codes import ErrorCode, FieldErrorCode
from dawnleaf.errors import ConflictError, FieldError, InvalidFieldsError
from dawnleaf.scheduler.jobs import mark_job_due, mark_jobs_due
from dawnleaf.scheduler.models import JobKind
from dawnleaf.timezones import get_local_date
from dawnleaf.users.age import MAXIMUM_AGE, MINIMUM_AGE, compute_age
from dawnleaf.users.models import User
from dawnleaf.users.schemas import UserPatch


def register_user(session: Session, *, email: str, password_hash: str, now: datetime) -> User:
    user = session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "an account with this email already exists")
    return user


def patch_user(session: Session, *, locked_user: User, patch: UserPatch, now: datetime) -> None:
    previous_timezone, had_ai_consent = locked_user.timezone, locked_user.has_ai_consent
    locked_user.set_columns(patch.model_dump(by_alias=False, exclude={"has_ai_consent"}))
    if patch.has_ai_consent is True:
        locked_user.ai_consent_at = locked_user.ai_consent_at or now
    elif patch.has_ai_consent is False:
        locked_user.ai_consent_at = None
    if isinstance(patch.date_of_birth, date):
        _check_age(compute_age(patch.date_of_birth, get_local_date(now, locked_user.timezone)))

    if locked_user.timezone != previous_timezone:
        mark_jobs_due(session, user_id=locked_user.id, now=now)
    if locked_user.has_ai_consent != had_ai_consent:
        mark_job_due(session, user_id=locked_user.id, kind=JobKind.INSIGHTS, now=now)


def _check_age(age: int) -> None:
    if not MINIMUM_AGE <= age <= MAXIMUM_AGE:
        raise InvalidFieldsError(
            FieldError(
                field="dateOfBirth",
                code=FieldErrorCode.TOO_YOUNG if age < MINIMUM_AGE else FieldErrorCode.INVALID,
                message=f"age must be between {MINIMUM_AGE} and {MAXIMUM_AGE}, got {age}",
            )
        )
