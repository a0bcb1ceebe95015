"""The result of parsing a file, whatever its format."""

from dataclasses import dataclass, field
from enum import StrEnum, auto

from dawnleaf.exports.records import BookRecord
from dawnleaf.imports.parsers.annotations import Annotation
from dawnleaf.imports.parsers.text import clean_line, shorten_text
from dawnleaf.schemas import Schema

MAX_EXAMPLE_COUNT = 3
MAX_EXAMPLE_LENGTH = 80


class FileFormat(StrEnum):
    KINDLE_CLIPPINGS = auto()
    KINDLE_NOTEBOOK = auto()
    READWISE_CSV = auto()
    GOODREADS_CSV = auto()
    STORYGRAPH_CSV = auto()
    KOREADER_JSON = auto()
    CUSTOM_CSV = auto()
    DAWNLEAF_JSON = auto()
    DAWNLEAF_CSV = auto()


class SkipReason(StrEnum):
    """Why an entry, or a part of one, is not imported. Losses come before harmless omissions."""

    CLIPPING_LIMIT = auto()
    MALFORMED = auto()
    EXTRA_CELLS = auto()
    MISSING_TITLE = auto()
    TOO_LONG = auto()
    NOTE_TRUNCATED = auto()
    NOTE_ON_SAVED_TIP = auto()
    RESIZED = auto()
    INVALID_DATE = auto()
    UNREAD_BOOK = auto()
    ARTICLE = auto()
    DELETED = auto()
    EARLIER_VERSION = auto()
    DUPLICATE = auto()
    EMPTY = auto()
    BOOKMARK = auto()


class SkippedGroup(Schema):
    reason: SkipReason
    count: int
    examples: list[str]
    """The first few distinct book titles or, for entries without one, opening words."""


class SkippedEntries:
    def __init__(self) -> None:
        self._groups: dict[SkipReason, SkippedGroup] = {}

    def add_entry(self, reason: SkipReason, example: str = "", count: int = 1) -> None:
        if count == 0:
            return
        group = self._groups.setdefault(reason, SkippedGroup(reason=reason, count=0, examples=[]))
        group.count += count
        if len(group.examples) < MAX_EXAMPLE_COUNT:
            short_example = shorten_text(clean_line(example), MAX_EXAMPLE_LENGTH)
            if short_example and short_example not in group.examples:
                group.examples.append(short_example)

    def list_groups(self) -> list[SkippedGroup]:
        return [self._groups[reason] for reason in SkipReason if reason in self._groups]


@dataclass(frozen=True)
class ParsedFile:
    format: FileFormat
    books: list[BookRecord]
    skipped: SkippedEntries
    # The highlights that a later entry resizes, by index in `books`.
    earlier_versions: dict[int, list[Annotation]] = field(default_factory=dict)
