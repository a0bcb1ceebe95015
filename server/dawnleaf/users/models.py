from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushEnvironment(StrEnum):
    """The APNs environment that issued a push token."""

    PRODUCTION = auto()
    SANDBOX = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Always lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    name: Mapped[str | None]
    date_of_birth: Mapped[date | None]
    occupation: Mapped[str | None]
    interests: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    timezone: Mapped[str] = mapped_column(default="UTC")
    reminder_time: Mapped[str] = mapped_column(default="08:00")
    ai_consent_at: Mapped[datetime | None]
    # The highest sync version given to any of the user's books, tips and tombstones.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]

    @property
    def has_ai_consent(self) -> bool:
        return self.ai_consent_at is not None

    @property
    def is_profile_complete(self) -> bool:
        return self.name is not None and self.date_of_birth is not None


class Device(Base):
    __tablename__ = "devices"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    device_id: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_environment: Mapped[PushEnvironment] = mapped_column(default=PushEnvironment.PRODUCTION)
    registered_at: Mapped[datetime]
