"""CSV from Readwise, Goodreads, StoryGraph or the user: a row is a tip, a book, or both."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime

from dawnleaf.imports.comparison import fold_text
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkipReason
from dawnleaf.imports.parsers.annotations import Annotation
from dawnleaf.imports.parsers.builder import ParsedFileBuilder
from dawnleaf.imports.parsers.csv_dates import DateOrder, read_date_cell
from dawnleaf.imports.parsers.csv_table import Header, Row, normalize_label
from dawnleaf.imports.parsers.positions import LabeledPosition, parse_source_location
from dawnleaf.imports.parsers.text import clean_line, clean_text
from dawnleaf.library.models import BookStatus

FORMATS_BY_COLUMN = {
    "exclusiveshelf": FileFormat.GOODREADS_CSV,
    "readstatus": FileFormat.STORYGRAPH_CSV,
    "highlight": FileFormat.READWISE_CSV,
}
STATUSES = {
    "read": BookStatus.READ,
    "finished": BookStatus.READ,
    "completed": BookStatus.READ,
    "done": BookStatus.READ,
    "reading": BookStatus.READING,
    "rereading": BookStatus.READING,
    "currentlyreading": BookStatus.READING,
    "inprogress": BookStatus.READING,
}
# Readwise's list offsets, which are not positions in a book.
UNRELATED_LOCATION_TYPES = {"order", "offset", "timeoffset", "none"}
NUMERIC_LOCATION_PATTERN = re.compile(r"(\d[\d,.\u2013-]{0,30}?)(?:[.,]0)?")


def parse_generic_csv(header: Header, rows: Sequence[Row], date_order: DateOrder) -> ParsedFile:
    formats = (FORMATS_BY_COLUMN.get(column) for column in header.column_indexes)
    builder = ParsedFileBuilder(next(filter(None, formats), FileFormat.CUSTOM_CSV))
    for row in rows:
        title, author = row.get_cell("title"), read_authors(row)
        status_label = normalize_label(row.get_cell("status"))
        annotation = read_annotation(row)
        if row.has_extra_cells():
            builder.skipped.add_entry(SkipReason.EXTRA_CELLS, ", ".join(row.cells))
        elif status_label and status_label not in STATUSES and not annotation.text:
            builder.skipped.add_entry(SkipReason.UNREAD_BOOK, title)
        elif annotation.text or annotation.note:
            builder.add_annotation(title, author, annotation)
            if status_label or row.get_cell("started_on") or row.get_cell("finished_on"):
                add_book(builder, row, date_order)
        elif status_label in STATUSES:
            book_count = len(builder.books)
            add_book(builder, row, date_order)
            if len(builder.books) == book_count:
                reason = SkipReason.DUPLICATE if clean_line(title) else SkipReason.MISSING_TITLE
                builder.skipped.add_entry(reason, title or author)
        else:
            builder.skipped.add_entry(SkipReason.EMPTY, title)
    return builder.build_file()


def add_book(builder: ParsedFileBuilder, row: Row, date_order: DateOrder) -> None:
    """Add the row's book. Of repeated rows, the first dates and the status "reading" are kept."""
    book = builder.get_or_add_book(row.get_cell("title"), read_authors(row))
    if book is None:
        return
    if STATUSES.get(normalize_label(row.get_cell("status"))) is BookStatus.READING:
        book.record.status = BookStatus.READING
    if book.record.started_on is None:
        book.record.started_on = read_date_cell(row, "started_on", date_order, builder.skipped)
    if book.record.status is BookStatus.READING:
        # Goodreads keeps the previous finish date while a book is read again.
        book.record.finished_on = None
    elif book.record.finished_on is None:
        book.record.finished_on = read_date_cell(row, "finished_on", date_order, builder.skipped)


def read_authors(row: Row) -> str:
    authors = row.get_cell("author")
    # StoryGraph's commas separate co-authors, never a surname from a given name.
    return authors.replace(",", ";") if "readstatus" in row.header.column_indexes else authors


def read_annotation(row: Row) -> Annotation:
    tags = {normalize_label(tag) for tag in re.split("[,;]", row.get_cell("tags"))}
    location = read_location(row)
    return Annotation(
        text=clean_text(row.get_cell("text")),
        note=clean_text(row.get_cell("note")),
        location_label=location.label,
        position=location.position,
        is_favorite="favorite" in tags or row.get_boolean("is_favorite"),
        is_hidden="discard" in tags or row.get_boolean("is_hidden"),
        timestamp=read_highlight_timestamp(row),
    )


def read_highlight_timestamp(row: Row) -> float:
    try:
        highlighted_at = datetime.fromisoformat(row.get_cell("highlightedat"))
    except ValueError:
        return 0
    return highlighted_at.replace(tzinfo=highlighted_at.tzinfo or UTC).timestamp()


def read_location(row: Row) -> LabeledPosition:
    location_type = normalize_label(row.get_cell("location_type"))
    if location_type in UNRELATED_LOCATION_TYPES:
        return LabeledPosition("", None)
    location = clean_line(row.get_cell("location"))
    text = location or clean_line(row.get_cell("page"))
    if match := NUMERIC_LOCATION_PATTERN.fullmatch(fold_text(text)):
        unit = "location" if location and location_type != "page" else "page"
        # Readwise writes 0 for an unknown location.
        return parse_source_location("" if match[1] == "0" else f"{unit} {match[1]}")
    return LabeledPosition(text, None)
