"""Compares a parsed file with the user's library, without changing either."""

from collections import Counter
from dataclasses import dataclass, field
from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawnleaf.exports.records import BookRecord, TipRecord
from dawnleaf.imports.comparison import BookIndex, compute_fingerprint, compute_text_key
from dawnleaf.imports.models import ImportedBook
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkipReason
from dawnleaf.imports.parsers.annotations import Annotation, find_resized_pairs
from dawnleaf.imports.parsers.positions import parse_position_label
from dawnleaf.imports.saved_tips import BookTips, SavedTip, SavedTips, load_saved_tips
from dawnleaf.library.models import Book

# A user imports a backup to get deleted tips back, but other files to get new highlights.
BACKUP_FORMATS = {FileFormat.DAWNLEAF_JSON, FileFormat.DAWNLEAF_CSV}


@dataclass
class BookPlan:
    record: BookRecord
    saved_book_id: UUID | None
    new_tips: list[tuple[bytes, TipRecord]] = field(default_factory=list)
    # Saved tips that match the file by their current text or id alone, by fingerprint.
    unrecorded_tip_ids: dict[bytes, UUID] = field(default_factory=dict)
    saved_tip_ids: list[UUID] = field(default_factory=list)
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)


def plan_import(session: Session, *, user_id: UUID, parsed_file: ParsedFile) -> list[BookPlan]:
    """Return a plan for each book of `parsed_file`, in the same order."""
    saved_book_ids = match_books(session, user_id, parsed_file.books)
    saved_tips = load_saved_tips(session, user_id)
    is_backup = parsed_file.format in BACKUP_FORMATS
    plans = [
        plan_book(record, saved_book_id, saved_tips, is_backup=is_backup)
        for record, saved_book_id in zip(parsed_file.books, saved_book_ids, strict=True)
    ]
    if not is_backup:
        for index, plan in enumerate(plans):
            book_tips = saved_tips.by_book_id[plan.saved_book_id]
            skip_resized_tips(plan, book_tips, parsed_file.earlier_versions[index])
    return plans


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
            saved_ids.remove(record.id)
            matched_ids.append(record.id)
            continue
        candidate_ids = iterate_candidates(record.title, record.author)
        matched_id = next((book_id for book_id in candidate_ids if book_id in unmatched_ids), None)
        unmatched_ids.discard(matched_id)
        matched_ids.append(matched_id)
    return matched_ids


def plan_book(
    record: BookRecord, saved_book_id: UUID | None, saved_tips: SavedTips, *, is_backup: bool
) -> BookPlan:
    plan = BookPlan(record, saved_book_id)
    book_tips = saved_tips.by_book_id[saved_book_id]
    for tip in record.tips:
        fingerprint = compute_fingerprint(tip.highlight_text or tip.text)
        if saved_tip := saved_tips.by_id.get(tip.id) or book_tips.find_tip(fingerprint):
            plan.saved_tip_ids.append(saved_tip.id)
            if fingerprint not in book_tips.imported:
                plan.unrecorded_tip_ids[fingerprint] = saved_tip.id
            if has_unsaved_note(tip, saved_tip):
                plan.skipped_counts[SkipReason.NOTE_ON_SAVED_TIP] += 1
        elif fingerprint in book_tips.deleted_fingerprints and not is_backup:
            plan.skipped_counts[SkipReason.DELETED] += 1
        else:
            plan.new_tips.append((fingerprint, tip))
    return plan


def has_unsaved_note(tip: TipRecord, saved_tip: SavedTip) -> bool:
    if tip.note is None:
        return False
    return compute_text_key(tip.note) not in compute_text_key(saved_tip.note or "")


def skip_resized_tips(
    plan: BookPlan, book_tips: BookTips, earlier_versions: list[Annotation]
) -> None:
    """Remove from `plan.new_tips` the highlights that are already saved in another size."""
    if not (plan.new_tips and book_tips.current):
        return
    unchanged_ids = set(plan.saved_tip_ids)
    # An edited tip no longer has the text that was imported, but the file may still have it.
    saved_versions = [
        *(item for item in earlier_versions if book_tips.find_tip(compute_fingerprint(item.text))),
        *(convert_to_annotation(tip) for tip in book_tips.current if tip.id not in unchanged_ids),
    ]
    new_versions = [convert_to_annotation(tip) for _, tip in plan.new_tips]
    pairs = find_resized_pairs(saved_versions + new_versions, is_note=False)
    resized_indexes = {
        later_index - len(saved_versions)
        for earlier_index, later_index in pairs
        if earlier_index < len(saved_versions) <= later_index
    }
    plan.new_tips = [tip for index, tip in enumerate(plan.new_tips) if index not in resized_indexes]
    plan.skipped_counts[SkipReason.RESIZED] = len(resized_indexes)


def convert_to_annotation(tip: SavedTip | TipRecord) -> Annotation:
    position = parse_position_label(tip.source_location or "")
    return Annotation(tip.highlight_text or tip.text, position=position)
