from uuid import UUID

from dawnleaf.imports.parsed_file import FileFormat, SkippedGroup
from dawnleaf.library.models import BookStatus
from dawnleaf.schemas import Schema


class BookPreview(Schema):
    index: int
    """Selects this book in `bookIndexes` when the same file is imported."""
    title: str
    author: str | None
    status: BookStatus
    is_in_library: bool
    new_tip_count: int
    saved_tip_count: int
    long_tip_count: int
    """How many of the new tips have a `highlightText`."""
    sample_tips: list[str]
    """The texts of the first few new tips."""


class ImportPreview(Schema):
    format: FileFormat
    books: list[BookPreview]
    skipped: list[SkippedGroup]


class ImportResult(Schema):
    id: UUID
    added_book_count: int
    added_tip_count: int
    skipped: list[SkippedGroup]


class UndoResult(Schema):
    removed_book_count: int
    removed_tip_count: int
    kept_book_count: int
    kept_tip_count: int
