from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.exports.records import BookRecord, TipRecord
from dawnleaf.library.models import Book, Tip

ROW_BATCH_SIZE = 2000


def list_book_records(session: Session, user_id: UUID) -> list[BookRecord]:
    """Return the user's books with their tips, oldest first. Both queries need one snapshot."""
    book_rows = session.execute(
        select(Book.__table__).where(Book.user_id == user_id).order_by(Book.created_at, Book.id)
    )
    books = {row.id: BookRecord.model_validate(row._asdict()) for row in book_rows}
    tip_rows = session.execute(
        select(Tip.__table__)
        .where(Tip.user_id == user_id)
        .order_by(Tip.created_at, Tip.id)
        .execution_options(yield_per=ROW_BATCH_SIZE)
    )
    for row in tip_rows:
        books[row.book_id].tips.append(TipRecord.model_validate(row._asdict()))
    return list(books.values())
