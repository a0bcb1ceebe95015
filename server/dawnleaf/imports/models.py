"""What each import added or recognised, for Undo and for later imports of the same file."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.database import Base, UserForeignKey


def create_book_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["book_id", "user_id"], ["books.id", "books.user_id"], ondelete="CASCADE"
    )


class Import(Base):
    __tablename__ = "imports"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey]
    idempotency_key: Mapped[UUID]
    added_book_count: Mapped[int]
    added_tip_count: Mapped[int]
    created_at: Mapped[datetime]


class ImportedBook(Base):
    """A file's title and author for a book, which still identify it after the user edits them."""

    __tablename__ = "imported_books"
    __table_args__ = (create_book_foreign_key(), Index(None, "user_id"), Index(None, "import_id"))

    book_id: Mapped[UUID] = mapped_column(primary_key=True)
    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserForeignKey]
    title: Mapped[str]
    author: Mapped[str | None]
    # `Book.updated_at` as the import wrote it. Null if the book existed before the import.
    initial_updated_at: Mapped[datetime | None]


class ImportedTip(Base):
    """A digest of a tip's text in a file. It outlives the tip, which is then not imported again."""

    __tablename__ = "imported_tips"
    __table_args__ = (create_book_foreign_key(), Index(None, "user_id"), Index(None, "import_id"))

    book_id: Mapped[UUID] = mapped_column(primary_key=True)
    tip_id: Mapped[UUID] = mapped_column(primary_key=True)
    fingerprint: Mapped[bytes] = mapped_column(primary_key=True)
    import_id: Mapped[UUID] = mapped_column(ForeignKey("imports.id", ondelete="CASCADE"))
    user_id: Mapped[UserForeignKey]
    # `Tip.updated_at` as the import wrote it. Null if the tip existed before the import.
    initial_updated_at: Mapped[datetime | None]
