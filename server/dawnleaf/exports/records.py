"""Books and tips outside the database: what an export writes and every import parser returns."""

from datetime import date
from typing import Annotated, Final
from uuid import UUID

from pydantic import Field

from dawnleaf.library.models import BookStatus, TipSource
from dawnleaf.library.schemas import (
    BookAuthor,
    BookTitle,
    HighlightText,
    SourceLocation,
    TipNote,
    TipText,
)
from dawnleaf.schemas import Schema, Timestamp

DOCUMENT_FORMAT: Final = "dawnleaf"
# Users keep exports for years: every later release must still read this version.
DOCUMENT_VERSION: Final = 1
MAX_SHOWN_COUNT = 1_000_000


class TipRecord(Schema):
    id: UUID | None = None
    text: TipText
    source: TipSource = TipSource.IMPORTED
    highlight_text: HighlightText | None = None
    note: TipNote | None = None
    source_location: SourceLocation | None = None
    is_favorite: bool = False
    is_hidden: bool = False
    last_shown_on: date | None = None
    shown_count: Annotated[int, Field(ge=0, le=MAX_SHOWN_COUNT)] = 0
    created_at: Timestamp | None = None
    updated_at: Timestamp | None = None


class BookRecord(Schema):
    id: UUID | None = None
    title: BookTitle
    author: BookAuthor | None = None
    status: BookStatus = BookStatus.READ
    started_on: date | None = None
    finished_on: date | None = None
    is_paused: bool = False
    created_at: Timestamp | None = None
    updated_at: Timestamp | None = None
    tips: list[TipRecord] = Field(default_factory=list)


class ExportDocument(Schema):
    format: str = DOCUMENT_FORMAT
    version: int = DOCUMENT_VERSION
    exported_at: Timestamp
    books: list[BookRecord]
