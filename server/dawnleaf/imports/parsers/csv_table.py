"""Reads delimited text into rows, whatever its delimiter and the rows above its header."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from dawnleaf.imports.comparison import fold_text
from dawnleaf.imports.errors import MalformedFileError
from dawnleaf.imports.limits import MAX_FILE_BYTES, check_entry_count

DELIMITERS = ",;\t|"
HEADER_SEARCH_LENGTH = 65_536
HEADER_SEARCH_ROW_COUNT = 50

# Headers as `normalize_label` returns them, in order of preference.
COLUMN_ALIASES = {
    "title": ("booktitle", "book", "title", "bookname"),
    "author": ("bookauthor", "author", "authors", "authorname", "authorlf"),
    "text": ("tip", "tips", "tiptext", "highlight", "highlights", "lesson", "quote", "text"),
    "note": ("note", "notes", "comment"),
    "location": ("location",),
    "location_type": ("locationtype",),
    "page": ("page", "pagenumber"),
    "tags": ("tags",),
    "is_favorite": ("favourite", "favorite"),
    "is_hidden": ("hidden",),
    "status": ("exclusiveshelf", "readstatus", "status", "shelf"),
    "started_on": ("datestarted", "started", "startedon", "startdate"),
    "finished_on": ("dateread", "lastdateread", "datefinished", "finished", "finishedon"),
    "added_on": ("dateadded",),
}
# Excel writes TRUE in the language of its interface.
TRUE_PATTERN = re.compile("true|yes|[yx1]|wahr|vrai|verdadei?ro|vero|waar|истина", re.IGNORECASE)

# The default of 131,072 characters would refuse a whole file for one long cell.
csv.field_size_limit(MAX_FILE_BYTES)


@dataclass(frozen=True)
class Header:
    delimiter: str
    last_line_number: int
    cell_count: int
    # Keyed by normalized header, and by the keys of COLUMN_ALIASES.
    column_indexes: dict[str, int]


@dataclass(frozen=True, slots=True)
class Row:
    header: Header
    line_number: int
    cells: list[str]

    def get_cell(self, column: str) -> str:
        index = self.header.column_indexes.get(column, len(self.cells))
        return self.cells[index] if index < len(self.cells) else ""

    def get_boolean(self, column: str) -> bool:
        return TRUE_PATTERN.fullmatch(self.get_cell(column).strip()) is not None

    def is_header(self) -> bool:
        labels = enumerate(map(normalize_label, self.cells))
        return all(self.header.column_indexes.get(label) == index for index, label in labels)

    def has_extra_cells(self) -> bool:
        """Return whether an unquoted delimiter has split one of the row's values."""
        return any(cell.strip() for cell in self.cells[self.header.cell_count :])


def normalize_label(label: str) -> str:
    return re.sub(r"[\W_]", "", fold_text(label))


def find_header(text: str) -> Header | None:
    """Return the first row that has the most known column names under any delimiter."""
    candidates = [
        (len(header.column_indexes.keys() & COLUMN_ALIASES), header)
        for delimiter in DELIMITERS
        for header in list_header_candidates(text[:HEADER_SEARCH_LENGTH], delimiter)
    ]
    known_count, header = max(candidates, key=lambda candidate: candidate[0], default=(0, None))
    return header if known_count else None


def list_header_candidates(text: str, delimiter: str) -> Iterator[Header]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    for cells in islice(reader, HEADER_SEARCH_ROW_COUNT):
        if len(cells) == 1 and reader.line_num > 1:
            continue
        indexes = {normalize_label(cell): index for index, cell in reversed(list(enumerate(cells)))}
        alias_indexes = {
            column: indexes[alias]
            for column, aliases in COLUMN_ALIASES.items()
            for alias in reversed(aliases)
            if alias in indexes
        }
        yield Header(delimiter, reader.line_num, len(cells), indexes | alias_indexes)


def read_rows(text: str, header: Header) -> list[Row]:
    """Return the non-empty rows below `header`. `text` may be several files joined together."""
    lines = islice(io.StringIO(text, newline=""), header.last_line_number, None)
    # Without `strict`, an unclosed quotation mark silently merges all later rows into one cell.
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    rows = []
    line_number = header.last_line_number + 1
    try:
        for cells in reader:
            if "".join(cells).strip():
                rows.append(Row(header, line_number, cells))
                check_entry_count(len(rows))
            line_number = header.last_line_number + reader.line_num + 1
    except csv.Error as error:
        raise MalformedFileError(line_number, f"unbalanced quotation mark ({error})") from error
    return [row for row in rows if not row.is_header()]
