"""Writes planned books and tips. Existing books and tips are never changed."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.exports.records import BookRecord, TipRecord
from dawnleaf.imports.bulk_insert import Row, copy_rows, open_row_writer
from dawnleaf.imports.models import Import, ImportedBook, ImportedTip
from dawnleaf.imports.planning import BookPlan
from dawnleaf.library.models import Book, Tip
from dawnleaf.sync.versions import reserve_sync_versions
from dawnleaf.users.models import User


def find_import(session: Session, *, user_id: UUID, idempotency_key: UUID) -> Import | None:
    return session.scalar(
        select(Import).where(Import.user_id == user_id, Import.idempotency_key == idempotency_key)
    )


def apply_plans(
    session: Session,
    *,
    locked_user: User,
    plans: Sequence[BookPlan],
    idempotency_key: UUID,
    now: datetime,
) -> Import:
    file_import = Import(
        id=uuid4(),
        user_id=locked_user.id,
        idempotency_key=idempotency_key,
        added_book_count=sum(plan.saved_book_id is None for plan in plans),
        added_tip_count=sum(len(plan.new_tips) for plan in plans),
        created_at=now,
    )
    session.add(file_import)
    session.flush()

    plans_by_book_id = {plan.saved_book_id or uuid4(): plan for plan in plans}
    # Books take the lower versions, so that a pull delivers each before its tips.
    book_versions = reserve_sync_versions(locked_user, file_import.added_book_count)
    tip_versions = reserve_sync_versions(locked_user, file_import.added_tip_count)
    insert_books(session, file_import, plans_by_book_id, book_versions)
    insert_tips(session, file_import, plans_by_book_id, tip_versions)
    return file_import


def insert_books(
    session: Session, file_import: Import, plans: dict[UUID, BookPlan], versions: range
) -> None:
    book_rows: list[Row] = []
    imported_rows: list[Row] = []
    for book_id, plan in plans.items():
        initial_updated_at = None
        if plan.saved_book_id is None:
            row = build_row(plan.record, file_import, versions[len(book_rows) :]) | {"id": book_id}
            book_rows.append(row)
            initial_updated_at = row["updated_at"]
        imported_rows.append(
            {
                "book_id": book_id,
                "title": plan.record.title,
                "author": plan.record.author,
                "initial_updated_at": initial_updated_at,
            }
        )
    copy_rows(session, Book, book_rows, user_id=file_import.user_id)
    copy_rows(
        session, ImportedBook, imported_rows, user_id=file_import.user_id, import_id=file_import.id
    )


def insert_tips(
    session: Session, file_import: Import, plans: dict[UUID, BookPlan], versions: range
) -> None:
    imported_rows: list[Row] = [
        {
            "book_id": book_id,
            "tip_id": tip_id,
            "fingerprint": fingerprint,
            "initial_updated_at": None,
        }
        for book_id, plan in plans.items()
        for fingerprint, tip_id in plan.unrecorded_tip_ids.items()
    ]
    new_tips = ((book_id, *tip) for book_id, plan in plans.items() for tip in plan.new_tips)
    with open_row_writer(session, Tip, user_id=file_import.user_id) as write_row:
        for index, (book_id, fingerprint, tip) in enumerate(new_tips):
            row = build_row(tip, file_import, versions[index:]) | {
                "id": uuid4(),
                "book_id": book_id,
            }
            write_row(row)
            imported_rows.append(
                {
                    "book_id": book_id,
                    "tip_id": row["id"],
                    "fingerprint": fingerprint,
                    "initial_updated_at": row["updated_at"],
                }
            )
    copy_rows(
        session, ImportedTip, imported_rows, user_id=file_import.user_id, import_id=file_import.id
    )


def build_row(record: BookRecord | TipRecord, file_import: Import, unused_versions: range) -> Row:
    # Lists are sorted by `created_at`, so distinct values preserve the order of the file.
    default_created_at = file_import.created_at - timedelta(milliseconds=len(unused_versions))
    created_at = record.created_at or default_created_at
    return record.model_dump(mode="json", by_alias=False, exclude={"tips"}) | {
        "created_at": created_at.astimezone(UTC),
        "updated_at": (record.updated_at or created_at).astimezone(UTC),
        "sync_version": unused_versions.start,
    }
