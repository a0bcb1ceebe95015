from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.exports.records import BookRecord, TipRecord
from dawnleaf.library.models import Book, Tip


def list_book_records(session: Session, user_id: UUID) -> list[BookRecord]:
    """Return the user's books with their tips, oldest first. Both queries need one snapshot."""
    book_rows = session.execute(
        select(Book.__table__).where(Book.user_id == user_id).order_by(Book.created_at, Book.id)
    )
    books = {row.id: BookRecord.model_validate(row._asdict()) for row in book_rows}
    tip_rows = session.execute(
        select(Tip.__table__).where(Tip.user_id == user_id).order_by(Tip.created_at, Tip.id)
    )
    for row in tip_rows:
        books[row.book_id].tips.append(TipRecord.model_validate(row._asdict()))
    return list(books.values())
