from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.auth.tokens import InvalidTokenError
from dawnleaf.users.models import User


class UserDeletedError(InvalidTokenError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user {user_id} no longer exists")


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise UserDeletedError(user_id)
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    """Load the user FOR NO KEY UPDATE, which serializes their writes until the transaction ends."""
    user = session.scalar(
        select(User)
        .where(User.id == user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise UserDeletedError(user_id)
    return user


def find_user_by_email(session: Session, email: str, *, for_update: bool = False) -> User | None:
    query = select(User).where(User.email == email)
    return session.scalar(query.with_for_update(key_share=True) if for_update else query)
