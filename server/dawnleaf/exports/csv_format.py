"""The CSV export: one row for each tip, and one for each book without tips."""

import csv
import io
import re
from collections.abc import Sequence

from dawnleaf.exports.records import BookRecord, TipRecord

BOOK_HEADERS = {
    "title": "Title",
    "author": "Author",
    "status": "Status",
    "started_on": "Started",
    "finished_on": "Finished",
    "is_paused": "Paused",
    "created_at": "Book created",
    "updated_at": "Book updated",
    "id": "Dawnleaf book ID",
}
TIP_HEADERS = {
    "text": "Tip",
    "highlight_text": "Full passage",
    "note": "Note",
    "source_location": "Location",
    "is_favorite": "Favourite",
    "is_hidden": "Hidden",
    "source": "Source",
    "last_shown_on": "Last shown",
    "shown_count": "Times shown",
    "created_at": "Tip created",
    "updated_at": "Tip updated",
}
HEADERS = list(dict.fromkeys(["Title", "Author", *TIP_HEADERS.values(), *BOOK_HEADERS.values()]))

# Text that already starts with apostrophes is escaped too, which makes the escape reversible.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\uff1d\uff0b\uff0d\uff20]")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to `text` if a spreadsheet would evaluate it."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(cell: str) -> str:
    return cell.removeprefix("'") if FORMULA_PATTERN.match(cell) else cell


def render_csv(books: Sequence[BookRecord]) -> bytes:
    buffer = io.BytesIO()
    # Without a byte order mark, Excel reads the file in the system's legacy code page.
    output = io.TextIOWrapper(buffer, encoding="utf-8-sig", newline="", write_through=True)
    # Quoting keeps `a;=1+1` in one cell in a spreadsheet that also splits at semicolons.
    writer = csv.DictWriter(output, HEADERS, quoting=csv.QUOTE_ALL)
    writer.writeheader()
    for book in books:
        book_cells = format_cells(book, BOOK_HEADERS)
        tip_rows = [book_cells | format_cells(tip, TIP_HEADERS) for tip in book.tips]
        writer.writerows(tip_rows or [book_cells])
    return buffer.getvalue()


def format_cells(record: BookRecord | TipRecord, headers: dict[str, str]) -> dict[str, object]:
    values = record.model_dump(mode="json", by_alias=False, exclude={"tips"})
    return {
        header: escape_formula(value) if isinstance(value := values[name], str) else value
        for name, header in headers.items()
    }
