from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey


class EntityType(StrEnum):
    BOOK = auto()
    TIP = auto()


class Tombstone(Base):
    """The id of a deleted book or tip, which can never be written again."""

    __tablename__ = "tombstones"
    __table_args__ = (UniqueConstraint("user_id", "sync_version"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    entity_type: Mapped[EntityType] = mapped_column(primary_key=True)
    sync_version: Mapped[int] = mapped_column(BigInteger)


class AppliedMutation(Base):
    """The Idempotency-Key of a committed write. It has no expiry, as a device's queue has none."""

    __tablename__ = "applied_mutations"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    idempotency_key: Mapped[UUID] = mapped_column(primary_key=True)
