import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dawnleaf.auth.hashing import compute_keyed_hash
from dawnleaf.auth.models import PasswordReset
from dawnleaf.auth.rate_limits import SIGN_IN_FAILURES_PER_EMAIL, clear_attempts
from dawnleaf.auth.schemas import RESET_CODE_LENGTH
from dawnleaf.auth.token_families import revoke_all_token_families
from dawnleaf.mail.mailer import Mail
from dawnleaf.settings import Settings
from dawnleaf.users.models import Device, User

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPTS_PER_CODE = 5


def create_reset_code(
    session: Session, settings: Settings, *, locked_user: User, now: datetime
) -> str:
    """Store the hash of a new code, replacing any earlier one, and return the code."""
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    session.merge(
        PasswordReset(
            user_id=locked_user.id,
            code_hash=_hash_code(settings, locked_user, code),
            attempt_count=0,
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


def build_reset_mail(*, recipient: str, code: str) -> Mail:
    return Mail(
        recipient=recipient,
        subject="Your Dawnleaf password reset code",
        body=(
            f"Enter this code in Dawnleaf to choose a new password:\n\n{code}\n\n"
            f"It works once, within {CODE_LIFETIME_MINUTES} minutes.\n\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    )


def consume_reset_code(
    session: Session, settings: Settings, *, locked_user: User, code: str, now: datetime
) -> bool:
    """Return whether `code` was valid. It does not raise, since a failed attempt must commit."""
    reset = session.get(PasswordReset, locked_user.id)
    if reset is None or reset.expires_at <= now or reset.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        return False
    if not secrets.compare_digest(reset.code_hash, _hash_code(settings, locked_user, code)):
        reset.attempt_count += 1
        return False
    session.delete(reset)
    return True


def replace_password(
    session: Session, settings: Settings, *, locked_user: User, password_hash: str
) -> None:
    """Set the password, revoke every refresh token and device, and lift any sign-in lockout."""
    locked_user.password_hash = password_hash
    revoke_all_token_families(session, locked_user.id)
    session.execute(delete(Device).where(Device.user_id == locked_user.id))
    clear_attempts(session, settings, limit=SIGN_IN_FAILURES_PER_EMAIL, subject=locked_user.email)


def _hash_code(settings: Settings, user: User, code: str) -> str:
    return compute_keyed_hash(settings, f"reset_code:{user.id}:{code}")
