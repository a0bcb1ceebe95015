import datetime as dt
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey


class GenerationStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class GenerationKind(StrEnum):
    CANDIDATES = auto()
    INSIGHTS = auto()


class Insight(Base):
    """One of a local date's four insights, which are inserted empty and change status together."""

    __tablename__ = "insights"
    __table_args__ = (UniqueConstraint("user_id", "date", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey]
    date: Mapped[dt.date]
    position: Mapped[int]
    title: Mapped[str] = mapped_column(default="")
    body: Mapped[str] = mapped_column(default="")
    source_tip_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    status: Mapped[GenerationStatus] = mapped_column(default=GenerationStatus.PENDING)


class GenerationLog(Base):
    """A user's generations of one kind on one local date."""

    __tablename__ = "generation_logs"
    __table_args__ = (UniqueConstraint("user_id", "date", "kind"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey]
    date: Mapped[dt.date]
    kind: Mapped[GenerationKind]
    # Generations that succeeded or are in progress.
    count: Mapped[int]
    # Generations that were started, including those that failed.
    attempt_count: Mapped[int]
