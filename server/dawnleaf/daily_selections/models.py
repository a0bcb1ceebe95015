import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey

SELECTION_SIZE = 5


class DailySelection(Base):
    """The Tips of the Day of one user on one local date."""

    __tablename__ = "daily_selections"
    __table_args__ = (UniqueConstraint("user_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey]
    date: Mapped[dt.date]
    tip_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    upcoming_tip_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The tips that a device has received for this date, and that count as shown.
    shown_tip_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The user's sync version when `GET /today` last checked this row against the library.
    checked_sync_version: Mapped[int | None] = mapped_column(BigInteger)
    completed_at: Mapped[dt.datetime | None]
    created_at: Mapped[dt.datetime]
