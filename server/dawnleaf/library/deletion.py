"""Bulk deletion that leaves a tombstone for each deleted row. Unknown ids are ignored."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from dawnleaf.database import match_any_id
from dawnleaf.library.models import Book, Tip
from dawnleaf.sync.models import EntityType
from dawnleaf.sync.versions import create_tombstones
from dawnleaf.users.models import User


def delete_tips(session: Session, *, locked_user: User, tip_ids: Sequence[UUID]) -> None:
    _delete_rows(session, locked_user, Tip, match_any_id(Tip.id, tip_ids))


def delete_books(session: Session, *, locked_user: User, book_ids: Sequence[UUID]) -> None:
    _delete_rows(session, locked_user, Tip, match_any_id(Tip.book_id, book_ids))
    _delete_rows(session, locked_user, Book, match_any_id(Book.id, book_ids))


def _delete_rows(
    session: Session, locked_user: User, model: type[Book | Tip], condition: ColumnElement[bool]
) -> None:
    deleted_ids = session.scalars(
        delete(model).where(model.user_id == locked_user.id, condition).returning(model.id)
    ).all()
    entity_type = EntityType.BOOK if model is Book else EntityType.TIP
    create_tombstones(
        session, locked_user=locked_user, entity_type=entity_type, entity_ids=deleted_ids
    )
