"""Compares a parsed file with the user's library, without changing either."""

from dataclasses import dataclass, field
from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.database import match_any_id
from dawnleaf.exports.records import BookRecord, TipRecord
from dawnleaf.imports.comparison import BookIndex, compute_fingerprint
from dawnleaf.imports.models import ImportedBook, ImportedTip
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile
from dawnleaf.library.models import Book, Tip

# A user imports a backup to get deleted tips back, but other files to get new highlights.
BACKUP_FORMATS = {FileFormat.DAWNLEAF_JSON, FileFormat.DAWNLEAF_CSV}

# A book id and a fingerprint.
TipKey = tuple[UUID | None, bytes]


@dataclass
class BookPlan:
    record: BookRecord
    saved_book_id: UUID | None
    new_tips: list[tuple[bytes, TipRecord]] = field(default_factory=list)
    # Saved tips that match the file by their current text or id alone, by fingerprint.
    unrecorded_tip_ids: dict[bytes, UUID] = field(default_factory=dict)
    saved_tip_count: int = 0
    deleted_tip_count: int = 0


@dataclass
class SavedTips:
    ids: set[UUID] = field(default_factory=set)
    ids_by_current_key: dict[TipKey, UUID] = field(default_factory=dict)
    imported_keys: set[TipKey] = field(default_factory=set)
    deleted_keys: set[TipKey] = field(default_factory=set)


def plan_import(session: Session, *, user_id: UUID, parsed_file: ParsedFile) -> list[BookPlan]:
    """Return a plan for each book of `parsed_file`, in the same order."""
    saved_book_ids = match_books(session, user_id, parsed_file.books)
    saved_tips = load_saved_tips(session, user_id, list(filter(None, saved_book_ids)))
    if parsed_file.format in BACKUP_FORMATS:
        saved_tips.deleted_keys.clear()
    return [
        plan_book(record, saved_book_id, saved_tips)
        for record, saved_book_id in zip(parsed_file.books, saved_book_ids, strict=True)
    ]


def match_books(session: Session, user_id: UUID, records: list[BookRecord]) -> list[UUID | None]:
    """Return the id of the saved book that each record names. No id is returned twice."""
    saved_books = session.execute(
        select(Book.id, Book.title, Book.author)
        .where(Book.user_id == user_id)
        .order_by(Book.created_at, Book.id)
    ).all()
    imported_books = session.execute(
        select(ImportedBook.book_id, ImportedBook.title, ImportedBook.author)
        .where(ImportedBook.user_id == user_id)
        .distinct()
    ).all()
    index = BookIndex[UUID]()
    for book_id, title, author in (*saved_books, *imported_books):
        index.add_book(title, author, book_id)

    saved_ids = {book.id for book in saved_books}
    unmatched_ids = saved_ids - {record.id for record in records}
    # Records that share a title and author share one iterator, which keeps the search linear.
    iterate_candidates = cache(lambda title, author: iter(index.find_books(title, author)))
    matched_ids = []
    for record in records:
        if record.id in saved_ids:
            matched_ids.append(record.id)
            continue
        candidate_ids = iterate_candidates(record.title, record.author)
        matched_id = next((book_id for book_id in candidate_ids if book_id in unmatched_ids), None)
        unmatched_ids.discard(matched_id)
        matched_ids.append(matched_id)
    return matched_ids


def load_saved_tips(session: Session, user_id: UUID, book_ids: list[UUID]) -> SavedTips:
    saved_tips = SavedTips()
    tips = session.execute(
        select(Tip.id, Tip.book_id, Tip.text, Tip.highlight_text).where(
            Tip.user_id == user_id, match_any_id(Tip.book_id, book_ids)
        )
    )
    for tip_id, book_id, *texts in tips:
        saved_tips.ids.add(tip_id)
        for text in filter(None, texts):
            saved_tips.ids_by_current_key[book_id, compute_fingerprint(text)] = tip_id

    imported_tips = session.execute(
        select(ImportedTip.tip_id, ImportedTip.book_id, ImportedTip.fingerprint).where(
            ImportedTip.user_id == user_id, match_any_id(ImportedTip.book_id, book_ids)
        )
    )
    for tip_id, book_id, fingerprint in imported_tips:
        keys = saved_tips.imported_keys if tip_id in saved_tips.ids else saved_tips.deleted_keys
        keys.add((book_id, fingerprint))
    return saved_tips


def plan_book(record: BookRecord, saved_book_id: UUID | None, saved_tips: SavedTips) -> BookPlan:
    plan = BookPlan(record, saved_book_id)
    for tip in record.tips:
        fingerprint = compute_fingerprint(tip.highlight_text or tip.text)
        key = (saved_book_id, fingerprint)
        saved_tip_id = (
            tip.id if tip.id in saved_tips.ids else saved_tips.ids_by_current_key.get(key)
        )
        if key in saved_tips.imported_keys:
            plan.saved_tip_count += 1
        elif saved_tip_id:
            plan.saved_tip_count += 1
            plan.unrecorded_tip_ids[fingerprint] = saved_tip_id
        elif key in saved_tips.deleted_keys:
            plan.deleted_tip_count += 1
        else:
            plan.new_tips.append((fingerprint, tip))
    return plan
