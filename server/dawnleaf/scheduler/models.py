from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey


class JobKind(StrEnum):
    INSIGHTS = auto()
    PUSH = auto()


class DailyJob(Base):
    """The schedule of one kind of daily work for a user who is or was Pro.

    A task decides from the current state what is due, so an early or repeated run is harmless.
    """

    __tablename__ = "daily_jobs"
    __table_args__ = (Index(None, "kind", "next_run_at"),)

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    kind: Mapped[JobKind] = mapped_column(primary_key=True)
    # When the dispatcher next enqueues the task.
    next_run_at: Mapped[datetime]
    # Set while a worker calls the AI provider or the push gateway.
    lease_expires_at: Mapped[datetime | None]
    # Push jobs only: the latest local date sent, and its devices that still get their one retry.
    last_pushed_on: Mapped[date | None]
    retry_device_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
