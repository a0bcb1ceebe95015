"""Books and tips. Clients choose the ids, so an id is unique only together with `user_id`."""

from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey


class BookStatus(StrEnum):
    READING = auto()
    READ = auto()


class TipSource(StrEnum):
    USER = auto()
    GENERATED = auto()
    IMPORTED = auto()


class Book(Base):
    __tablename__ = "books"
    __table_args__ = (UniqueConstraint("user_id", "sync_version"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    title: Mapped[str]
    author: Mapped[str | None]
    status: Mapped[BookStatus]
    started_on: Mapped[date | None]
    finished_on: Mapped[date | None]
    is_paused: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    sync_version: Mapped[int] = mapped_column(BigInteger)


class Tip(Base):
    __tablename__ = "tips"
    __table_args__ = (
        ForeignKeyConstraint(
            ["book_id", "user_id"], ["books.id", "books.user_id"], ondelete="CASCADE"
        ),
        Index(None, "book_id", "user_id"),
        UniqueConstraint("user_id", "sync_version"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    book_id: Mapped[UUID]
    text: Mapped[str]
    source: Mapped[TipSource]
    highlight_text: Mapped[str | None]
    note: Mapped[str | None]
    source_location: Mapped[str | None]
    is_favorite: Mapped[bool] = mapped_column(default=False)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    last_shown_on: Mapped[date | None]
    shown_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    # The user's last edit. Showing a tip changes `sync_version` but not this column.
    updated_at: Mapped[datetime]
    sync_version: Mapped[int] = mapped_column(BigInteger)


# Whether a tip may appear in selections, insights and pushes. The query must join `Book`.
IS_ACTIVE_TIP = ~Tip.is_hidden & ~Book.is_paused
