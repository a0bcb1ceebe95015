"""Writes of single books and tips, as a device's queue sends them."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from dawnleaf.errors import GoneError
from dawnleaf.library.deletion import delete_books, delete_tips
from dawnleaf.library.models import Book, Tip
from dawnleaf.library.queries import check_not_deleted, find_book, find_tip, get_book, get_tip
from dawnleaf.library.schemas import BookPatch, BookUpsert, TipPatch, TipUpsert
from dawnleaf.schemas import Schema
from dawnleaf.sync.models import EntityType
from dawnleaf.sync.versions import reserve_sync_version
from dawnleaf.users.models import User


def upsert_book(
    session: Session, *, locked_user: User, book_id: UUID, fields: BookUpsert, now: datetime
) -> Book:
    user_id = locked_user.id
    book = find_book(session, user_id=user_id, book_id=book_id)
    if book is None:
        check_not_deleted(session, user_id=user_id, entity_type=EntityType.BOOK, entity_id=book_id)
        book = Book(id=book_id, user_id=user_id, created_at=fields.created_at or now)
        session.add(book)
    _apply_edit(locked_user, book, fields, now)
    return book


def patch_book(
    session: Session, *, locked_user: User, book_id: UUID, fields: BookPatch, now: datetime
) -> Book:
    book = get_book(session, user_id=locked_user.id, book_id=book_id)
    _apply_edit(locked_user, book, fields, now)
    return book


def remove_book(session: Session, *, locked_user: User, book_id: UUID) -> None:
    """Delete the book and its tips. It is no error if another device has already done so."""
    with suppress(GoneError):
        book = get_book(session, user_id=locked_user.id, book_id=book_id)
        delete_books(session, locked_user=locked_user, book_ids=[book.id])


def upsert_tip(
    session: Session, *, locked_user: User, tip_id: UUID, fields: TipUpsert, now: datetime
) -> Tip:
    user_id = locked_user.id
    get_book(session, user_id=user_id, book_id=fields.book_id)
    tip = find_tip(session, user_id=user_id, tip_id=tip_id)
    if tip is None:
        check_not_deleted(session, user_id=user_id, entity_type=EntityType.TIP, entity_id=tip_id)
        tip = Tip(id=tip_id, user_id=user_id, created_at=fields.created_at or now)
        session.add(tip)
    _apply_edit(locked_user, tip, fields, now)
    return tip


def patch_tip(
    session: Session, *, locked_user: User, tip_id: UUID, fields: TipPatch, now: datetime
) -> Tip:
    tip = get_tip(session, user_id=locked_user.id, tip_id=tip_id)
    if isinstance(fields.book_id, UUID):
        get_book(session, user_id=locked_user.id, book_id=fields.book_id)
    _apply_edit(locked_user, tip, fields, now)
    return tip


def remove_tip(session: Session, *, locked_user: User, tip_id: UUID) -> None:
    """Delete the tip. It is no error if another device has already done so."""
    with suppress(GoneError):
        tip = get_tip(session, user_id=locked_user.id, tip_id=tip_id)
        delete_tips(session, locked_user=locked_user, tip_ids=[tip.id])


def _apply_edit(locked_user: User, row: Book | Tip, fields: Schema, now: datetime) -> None:
    row.set_columns(fields.model_dump(by_alias=False, exclude={"created_at"}))
    row.updated_at = now
    row.sync_version = reserve_sync_version(locked_user)
