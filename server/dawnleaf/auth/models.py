from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey


class RefreshTokenFamily(Base):
    """The chain of refresh tokens that descends from one sign-in."""

    __tablename__ = "refresh_token_families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # Tokens of earlier generations are invalid.
    last_used_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    # A keyed hash of the limit's name and an e-mail or IP address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
