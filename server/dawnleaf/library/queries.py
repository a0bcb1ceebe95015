from uuid import UUID

from sqlalchemy.orm import Session

from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import GoneError, NotFoundError
from dawnleaf.library.models import Book, Tip
from dawnleaf.sync.models import EntityType, Tombstone

DELETED_ERROR_CODES = {
    EntityType.BOOK: ErrorCode.BOOK_DELETED,
    EntityType.TIP: ErrorCode.TIP_DELETED,
}


def find_book(session: Session, *, user_id: UUID, book_id: UUID) -> Book | None:
    return session.get(Book, {"id": book_id, "user_id": user_id})


def find_tip(session: Session, *, user_id: UUID, tip_id: UUID) -> Tip | None:
    return session.get(Tip, {"id": tip_id, "user_id": user_id})


def get_book(session: Session, *, user_id: UUID, book_id: UUID) -> Book:
    book = find_book(session, user_id=user_id, book_id=book_id)
    if book is None:
        check_not_deleted(session, user_id=user_id, entity_type=EntityType.BOOK, entity_id=book_id)
        raise NotFoundError(ErrorCode.BOOK_NOT_FOUND, f"book {book_id} does not exist")
    return book


def get_tip(session: Session, *, user_id: UUID, tip_id: UUID) -> Tip:
    tip = find_tip(session, user_id=user_id, tip_id=tip_id)
    if tip is None:
        check_not_deleted(session, user_id=user_id, entity_type=EntityType.TIP, entity_id=tip_id)
        raise NotFoundError(ErrorCode.TIP_NOT_FOUND, f"tip {tip_id} does not exist")
    return tip


def check_not_deleted(
    session: Session, *, user_id: UUID, entity_type: EntityType, entity_id: UUID
) -> None:
    if session.get(Tombstone, {"id": entity_id, "user_id": user_id, "entity_type": entity_type}):
        raise GoneError(DELETED_ERROR_CODES[entity_type], f"{entity_type} {entity_id} was deleted")
