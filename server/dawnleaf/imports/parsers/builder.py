"""Groups the entries of another app's file into books, and turns annotations into tips."""

import re
from dataclasses import dataclass, field

from dawnleaf.exports.records import BookRecord, TipRecord
from dawnleaf.imports.comparison import (
    INVISIBLE_PATTERN,
    BookIndex,
    are_authors_compatible,
    compute_text_key,
)
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkippedEntries, SkipReason
from dawnleaf.imports.parsers.annotations import Annotation, attach_notes, split_versions
from dawnleaf.imports.parsers.authors import format_authors
from dawnleaf.imports.parsers.text import clean_line, shorten_text
from dawnleaf.library.schemas import (
    MAX_AUTHOR_LENGTH,
    MAX_HIGHLIGHT_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_SOURCE_LOCATION_LENGTH,
    MAX_TIP_LENGTH,
    MAX_TITLE_LENGTH,
)

# A sentence in angle brackets, in any language, but not code such as <stdio.h> or <a href="/">.
PLACEHOLDER_PATTERN = re.compile(r"<(?![!-~]+>)[^<>=/]{8,300}>")
# The highlight that crosses the limit is cut short, and the placeholder follows it.
TRAILING_PLACEHOLDER_PATTERN = re.compile(
    r"[<\uff1c][^<>]{0,150}(?:l[ií]mie?t|grenze|maxim|上限|лимит|предел)[^<>]{0,150}[>\uff1e]$",
    re.IGNORECASE,
)


@dataclass(eq=False)
class AnnotatedBook:
    record: BookRecord
    annotations: list[Annotation] = field(default_factory=list)


class ParsedFileBuilder:
    def __init__(self, file_format: FileFormat) -> None:
        self.skipped = SkippedEntries()
        self.books: list[AnnotatedBook] = []
        self._file_format = file_format
        self._index = BookIndex[AnnotatedBook]()
        self._books_by_spelling: dict[tuple[str, str], AnnotatedBook | None] = {}

    def get_or_add_book(self, title: str, author: str) -> AnnotatedBook | None:
        """Return the book with any spelling of `title` and `author`, or None for a blank title."""
        if (title, author) not in self._books_by_spelling:
            self._books_by_spelling[title, author] = self._resolve_book(
                shorten_text(clean_line(title), MAX_TITLE_LENGTH),
                shorten_text(format_authors(author), MAX_AUTHOR_LENGTH) or None,
            )
        return self._books_by_spelling[title, author]

    def add_annotation(self, title: str, author: str, annotation: Annotation) -> None:
        """Add `annotation`, whose text and note have passed through `clean_text`."""
        text = remove_limit_placeholder(annotation.text)
        is_limited = text != annotation.text
        if is_limited:
            self.skipped.add_entry(SkipReason.CLIPPING_LIMIT, title)
        # A note without a passage is a tip in the user's own words.
        annotation.text, annotation.note = (
            (text, annotation.note) if text else (annotation.note, "")
        )

        if not INVISIBLE_PATTERN.sub("", annotation.text).strip():
            if not is_limited:
                self.skipped.add_entry(SkipReason.EMPTY, title)
        elif len(annotation.text) > MAX_HIGHLIGHT_LENGTH:
            self.skipped.add_entry(SkipReason.TOO_LONG, title)
        elif book := self.get_or_add_book(title, author):
            book.annotations.append(annotation)
        else:
            self.skipped.add_entry(SkipReason.MISSING_TITLE, annotation.text)

    def build_file(self) -> ParsedFile:
        earlier_versions = {}
        for index, book in enumerate(self.books):
            latest, earlier = split_versions(attach_notes(book.annotations))
            self.skipped.add_entry(SkipReason.EARLIER_VERSION, book.record.title, len(earlier))
            book.record.tips = self._build_tips(book.record.title, latest)
            earlier_versions[index] = earlier
        records = [book.record for book in self.books]
        return ParsedFile(self._file_format, records, self.skipped, earlier_versions)

    def _resolve_book(self, title: str, author: str | None) -> AnnotatedBook | None:
        if not title:
            return None
        for book in self._index.find_books(title, author):
            # A book that was indexed without an author belongs to the first one that names it.
            if are_authors_compatible(book.record.author, author):
                book.record.author = book.record.author or author
                return book
        book = AnnotatedBook(BookRecord(title=title, author=author))
        self._index.add_book(title, author, book)
        self.books.append(book)
        return book

    def _build_tips(self, title: str, annotations: list[Annotation]) -> list[TipRecord]:
        distinct = remove_duplicates(annotations)
        long_note_count = sum(len(annotation.note) > MAX_NOTE_LENGTH for annotation in distinct)
        self.skipped.add_entry(SkipReason.DUPLICATE, title, len(annotations) - len(distinct))
        self.skipped.add_entry(SkipReason.NOTE_TRUNCATED, title, long_note_count)
        return [build_tip(annotation) for annotation in distinct]


def remove_limit_placeholder(text: str) -> str:
    if PLACEHOLDER_PATTERN.fullmatch(text):
        return ""
    if text.endswith((">", "\uff1e")):
        return TRAILING_PLACEHOLDER_PATTERN.sub("", text).rstrip()
    return text


def remove_duplicates(annotations: list[Annotation]) -> list[Annotation]:
    annotations_by_key: dict[str, Annotation] = {}
    for annotation in annotations:
        first = annotations_by_key.setdefault(compute_text_key(annotation.text), annotation)
        if first is not annotation:
            first.merge_annotation(annotation)
    return list(annotations_by_key.values())


def build_tip(annotation: Annotation) -> TipRecord:
    return TipRecord(
        text=shorten_text(annotation.text, MAX_TIP_LENGTH),
        highlight_text=annotation.text if len(annotation.text) > MAX_TIP_LENGTH else None,
        note=shorten_text(annotation.note, MAX_NOTE_LENGTH) or None,
        source_location=shorten_text(annotation.location_label, MAX_SOURCE_LOCATION_LENGTH) or None,
        is_favorite=annotation.is_favorite,
        is_hidden=annotation.is_hidden,
    )
