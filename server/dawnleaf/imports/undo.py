from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dawnleaf.database import match_any_id
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import NotFoundError
from dawnleaf.imports.models import Import, ImportedBook, ImportedTip
from dawnleaf.imports.schemas import UndoResult
from dawnleaf.library.deletion import delete_books, delete_tips
from dawnleaf.library.models import Book, Tip
from dawnleaf.users.models import User


def revert_import(session: Session, *, locked_user: User, import_id: UUID) -> UndoResult:
    """Delete what the import added, except edited tips and books that are edited or have tips.

    Rows are compared here and not in a join: the table statistics predate a recent import, so
    PostgreSQL would choose a nested loop that is quadratic in the size of the import.
    """
    file_import = session.get(Import, import_id)
    if file_import is None or file_import.user_id != locked_user.id:
        raise NotFoundError(ErrorCode.IMPORT_NOT_FOUND, f"import {import_id} does not exist")

    removed_tip_count, kept_tip_count = revert_tips(session, locked_user, import_id)
    removed_book_count, kept_book_count = revert_books(session, locked_user, import_id)
    return UndoResult(
        removed_book_count=removed_book_count,
        removed_tip_count=removed_tip_count,
        kept_book_count=kept_book_count,
        kept_tip_count=kept_tip_count,
    )


def revert_tips(session: Session, locked_user: User, import_id: UUID) -> tuple[int, int]:
    """Return how many of the added tips are removed, and how many are kept."""
    added_tips = session.execute(
        select(ImportedTip.tip_id, ImportedTip.initial_updated_at).where(
            ImportedTip.import_id == import_id, ImportedTip.initial_updated_at.is_not(None)
        )
    )
    unedited_ids, edited_ids = partition_by_edit(session, Tip, locked_user.id, added_tips)
    delete_tips(session, locked_user=locked_user, tip_ids=unedited_ids)
    # Without their fingerprints, the removed tips count as new in the next import.
    session.execute(
        delete(ImportedTip)
        .where(
            ImportedTip.import_id == import_id,
            ~match_any_id(ImportedTip.tip_id, edited_ids),
        )
        .execution_options(synchronize_session=False)
    )
    return len(unedited_ids), len(edited_ids)


def revert_books(session: Session, locked_user: User, import_id: UUID) -> tuple[int, int]:
    """Return how many of the added books are removed, and how many are kept."""
    added_books = session.execute(
        select(ImportedBook.book_id, ImportedBook.initial_updated_at).where(
            ImportedBook.import_id == import_id, ImportedBook.initial_updated_at.is_not(None)
        )
    )
    unedited_ids, edited_ids = partition_by_edit(session, Book, locked_user.id, added_books)
    ids_with_tips = set(
        session.scalars(select(Tip.book_id).where(Tip.user_id == locked_user.id).distinct())
    )
    removable_ids = [book_id for book_id in unedited_ids if book_id not in ids_with_tips]
    delete_books(session, locked_user=locked_user, book_ids=removable_ids)
    return len(removable_ids), len(unedited_ids) + len(edited_ids) - len(removable_ids)


def partition_by_edit(
    session: Session,
    model: type[Book] | type[Tip],
    user_id: UUID,
    initial_timestamps: Iterable[tuple[UUID, datetime | None]],
) -> tuple[list[UUID], list[UUID]]:
    """Return the ids whose `updated_at` is unchanged, and those edited. Deleted ids are omitted."""
    current_timestamps = dict(
        session.execute(select(model.id, model.updated_at).where(model.user_id == user_id)).all()
    )
    unedited_ids, edited_ids = [], []
    for row_id, initial_updated_at in initial_timestamps:
        if current_timestamps.get(row_id) == initial_updated_at:
            unedited_ids.append(row_id)
        elif row_id in current_timestamps:
            edited_ids.append(row_id)
    return unedited_ids, edited_ids
