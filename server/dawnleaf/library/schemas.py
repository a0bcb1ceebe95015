from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from dawnleaf.library.models import BookStatus, TipSource
from dawnleaf.schemas import EMPTY_AS_NONE, NOT_BLANK, Schema, Timestamp, TrimmedText

MAX_TITLE_LENGTH = 200
MAX_AUTHOR_LENGTH = 200
MAX_TIP_LENGTH = 280
MAX_HIGHLIGHT_LENGTH = 10_000
MAX_NOTE_LENGTH = 10_000
MAX_SOURCE_LOCATION_LENGTH = 200

BookTitle = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
BookAuthor = Annotated[TrimmedText, Field(max_length=MAX_AUTHOR_LENGTH), EMPTY_AS_NONE]
TipText = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_TIP_LENGTH)]
HighlightText = Annotated[TrimmedText, Field(max_length=MAX_HIGHLIGHT_LENGTH), EMPTY_AS_NONE]
TipNote = Annotated[TrimmedText, Field(max_length=MAX_NOTE_LENGTH), EMPTY_AS_NONE]
SourceLocation = Annotated[TrimmedText, Field(max_length=MAX_SOURCE_LOCATION_LENGTH), EMPTY_AS_NONE]


class BookUpsert(Schema):
    title: Annotated[BookTitle, NOT_BLANK]
    author: BookAuthor | None = None
    status: BookStatus = BookStatus.READING
    started_on: date | None = None
    finished_on: date | None = None
    is_paused: bool = False
    created_at: Timestamp | None = None
    """When the device created the book. It applies only to a new book and defaults to now."""


class BookPatch(Schema):
    title: Annotated[BookTitle, NOT_BLANK] | MISSING = MISSING
    author: BookAuthor | MISSING | None = MISSING
    status: BookStatus | MISSING = MISSING
    started_on: date | MISSING | None = MISSING
    finished_on: date | MISSING | None = MISSING
    is_paused: bool | MISSING = MISSING


class BookRead(Schema):
    id: UUID
    title: str
    author: str | None
    status: BookStatus
    started_on: date | None
    finished_on: date | None
    is_paused: bool
    created_at: datetime
    updated_at: datetime
    sync_version: int


class TipUpsert(Schema):
    book_id: UUID
    text: Annotated[TipText, NOT_BLANK]
    source: TipSource = TipSource.USER
    highlight_text: HighlightText | None = None
    note: TipNote | None = None
    source_location: SourceLocation | None = None
    is_favorite: bool = False
    is_hidden: bool = False
    created_at: Timestamp | None = None
    """When the device created the tip. It applies only to a new tip and defaults to now."""


class TipPatch(Schema):
    book_id: UUID | MISSING = MISSING
    text: Annotated[TipText, NOT_BLANK] | MISSING = MISSING
    highlight_text: HighlightText | MISSING | None = MISSING
    note: TipNote | MISSING | None = MISSING
    source_location: SourceLocation | MISSING | None = MISSING
    is_favorite: bool | MISSING = MISSING
    is_hidden: bool | MISSING = MISSING


class TipRead(Schema):
    id: UUID
    book_id: UUID
    text: str
    source: TipSource
    highlight_text: str | None
    note: str | None
    source_location: str | None
    is_favorite: bool
    is_hidden: bool
    last_shown_on: date | None
    shown_count: int
    created_at: datetime
    updated_at: datetime
    sync_version: int
