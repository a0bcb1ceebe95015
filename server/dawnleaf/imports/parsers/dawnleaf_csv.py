"""Our CSV export, also after a spreadsheet has saved it again."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import ValidationError

from dawnleaf.exports.csv_format import BOOK_HEADERS, TIP_HEADERS, unescape_formula
from dawnleaf.exports.records import BookRecord, TipRecord
from dawnleaf.imports.comparison import compute_text_key, fold_text
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkippedEntries, SkipReason
from dawnleaf.imports.parsers.csv_dates import DateOrder, read_date_cell, read_timestamp_cell
from dawnleaf.imports.parsers.csv_table import Row, normalize_label
from dawnleaf.imports.parsers.text import shorten_text
from dawnleaf.library.schemas import MAX_TIP_LENGTH

BOOK_COLUMNS = {name: normalize_label(header) for name, header in BOOK_HEADERS.items()}
TIP_COLUMNS = {name: normalize_label(header) for name, header in TIP_HEADERS.items()}
TEXT_FIELDS = {"title", "author", "text", "highlight_text", "note", "source_location"}
DATE_FIELDS = {"started_on", "finished_on", "last_shown_on"}
TIMESTAMP_FIELDS = {"created_at", "updated_at"}
ENUM_FIELDS = {"status", "source"}
BOOLEAN_FIELDS = {"is_paused", "is_favorite", "is_hidden"}


def parse_dawnleaf_csv(rows: Sequence[Row], date_order: DateOrder) -> ParsedFile:
    skipped = SkippedEntries()
    books: list[BookRecord] = []
    books_by_key: dict[tuple[str, UUID | None], BookRecord] = {}
    for row in rows:
        if not any(row.get_cell(column) for column in ("status", *TIP_COLUMNS.values())):
            skipped.add_entry(SkipReason.EMPTY, row.get_cell("title"))
            continue
        try:
            row_book = BookRecord.model_validate(
                read_fields(row, BOOK_COLUMNS, date_order, skipped)
            )
            tip = build_tip(read_fields(row, TIP_COLUMNS, date_order, skipped))
        except ValidationError:
            skipped.add_entry(SkipReason.MALFORMED, row.get_cell("title") or row.get_cell("text"))
            continue
        title_key = compute_text_key(row_book.title)
        book = books_by_key.setdefault((title_key, row_book.id), row_book)
        if book is row_book:
            books.append(book)
            # A row that the user adds has no id, and joins the first book with its title.
            books_by_key.setdefault((title_key, None), book)
        if tip:
            book.tips.append(tip)
    return ParsedFile(FileFormat.DAWNLEAF_CSV, books, skipped)


def read_fields(
    row: Row, columns: dict[str, str], date_order: DateOrder, skipped: SkippedEntries
) -> dict[str, object]:
    fields: dict[str, object] = {}
    for name, column in columns.items():
        if not (cell := row.get_cell(column)):
            continue
        if name in TEXT_FIELDS:
            fields[name] = unescape_formula(cell.replace("\x00", ""))
        elif name in DATE_FIELDS:
            fields[name] = read_date_cell(row, column, date_order, skipped)
        elif name in BOOLEAN_FIELDS:
            fields[name] = row.get_boolean(column)
        elif name in TIMESTAMP_FIELDS:
            fields[name] = read_timestamp_cell(row, column, date_order, skipped)
        elif name in ENUM_FIELDS:
            fields[name] = normalize_label(cell)
        else:
            fields[name] = fold_text(cell).strip()
    return fields


def build_tip(fields: dict[str, object]) -> TipRecord | None:
    """Return None for the row of a book without tips."""
    text = fields.get("text")
    if isinstance(text, str) and len(text) > MAX_TIP_LENGTH and "highlight_text" not in fields:
        fields |= {"text": shorten_text(text, MAX_TIP_LENGTH), "highlight_text": text}
    return TipRecord.model_validate(fields) if fields else None
