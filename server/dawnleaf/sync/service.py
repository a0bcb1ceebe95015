"""Pulling a user's changes in the order of their sync versions."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Subquery, func, select, union_all
from sqlalchemy.orm import Session

from dawnleaf.library.models import Book, Tip
from dawnleaf.library.schemas import BookRead, TipRead
from dawnleaf.schemas import Schema
from dawnleaf.sync.models import Tombstone
from dawnleaf.sync.schemas import SyncPage, TombstoneRead
from dawnleaf.users.models import User

SchemaT = TypeVar("SchemaT", bound=Schema)


def read_sync_page(session: Session, *, user: User, cursor: int, limit: int) -> SyncPage:
    """Return the first `limit` changes after `cursor`. `session` must be REPEATABLE READ."""
    page = SyncPage(
        books=[],
        tips=[],
        tombstones=[],
        cursor=user.sync_version,
        has_more=False,
        remaining_count=0,
    )
    if cursor >= user.sync_version:
        return page

    changes = _select_changed_versions(user.id, cursor)
    change_count = session.scalars(select(func.count()).select_from(changes)).one()
    if change_count > limit:
        last_version = select(changes).order_by(changes.c.sync_version).offset(limit - 1).limit(1)
        page.cursor = session.scalars(last_version).one()
        page.has_more = True
        page.remaining_count = change_count - limit

    def read_rows(model: type[Book | Tip | Tombstone], schema: type[SchemaT]) -> list[SchemaT]:
        rows = session.execute(
            select(model.__table__)
            .where(model.user_id == user.id, model.sync_version.between(cursor + 1, page.cursor))
            .order_by(model.sync_version)
        )
        # Pydantic validates a dict about ten times faster than it reads a `Row`'s attributes.
        column_names = list(rows.keys())
        return [
            schema.model_validate(dict(zip(column_names, row, strict=True))) for row in rows.all()
        ]

    page.books = read_rows(Book, BookRead)
    page.tips = read_rows(Tip, TipRead)
    page.tombstones = read_rows(Tombstone, TombstoneRead)
    return page


def _select_changed_versions(user_id: UUID, cursor: int) -> Subquery:
    queries = [
        select(model.sync_version).where(model.user_id == user_id, model.sync_version > cursor)
        for model in (Book, Tip, Tombstone)
    ]
    return union_all(*queries).subquery()
