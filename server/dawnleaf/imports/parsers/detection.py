"""Recognises a file's format from its content and runs the matching parser."""

import re

import chardet

from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import UnprocessableError
from dawnleaf.exports.records import DOCUMENT_FORMAT
from dawnleaf.imports.errors import UnsupportedFormatError
from dawnleaf.imports.limits import MAX_FILE_BYTES, check_file_size
from dawnleaf.imports.parsed_file import ParsedFile
from dawnleaf.imports.parsers.csv_dates import DateOrder, infer_date_order
from dawnleaf.imports.parsers.csv_table import Header, find_header, read_rows
from dawnleaf.imports.parsers.dawnleaf_csv import BOOK_COLUMNS, parse_dawnleaf_csv
from dawnleaf.imports.parsers.dawnleaf_json import parse_dawnleaf_json
from dawnleaf.imports.parsers.generic_csv import parse_generic_csv
from dawnleaf.imports.parsers.json_entries import load_json_object
from dawnleaf.imports.parsers.kindle_clippings import is_kindle_clippings, parse_kindle_clippings
from dawnleaf.imports.parsers.kindle_notebook import is_kindle_notebook, parse_kindle_notebook
from dawnleaf.imports.parsers.koreader import parse_koreader

# Unicode, and Excel's code pages. With cp1251, short French and Italian files read as Cyrillic.
ENCODINGS = ("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252", "cp932", "gb18030")


def parse_file(content: bytes, date_order: DateOrder | None = None) -> ParsedFile:
    """Return the books and tips in `content`, or raise an `ApiError` that names the cause."""
    check_file_size(len(content))
    text = decode_text(content)
    parsed_file = parse_text(text, date_order) if re.search(r"\S", text) else None
    if parsed_file is None or not (parsed_file.books or parsed_file.skipped.list_groups()):
        raise UnprocessableError(ErrorCode.IMPORT_FILE_EMPTY, "file has no entries")
    return parsed_file


def decode_text(content: bytes) -> str:
    detection = chardet.detect(content, include_encodings=ENCODINGS, max_bytes=MAX_FILE_BYTES)
    if detection["encoding"] is None:
        raise UnsupportedFormatError
    return content.decode(detection["encoding"], errors="replace")


def parse_text(text: str, date_order: DateOrder | None) -> ParsedFile:
    if re.match(r"\s*\{", text):
        return parse_json(load_json_object(text))

    header = find_header(text)
    # A cell can quote a Kindle entry, and a highlight can resemble a header below title rows.
    starts_with_header = header and header.last_line_number == 1 and has_required_columns(header)
    if not starts_with_header and is_kindle_clippings(text):
        return parse_kindle_clippings(text)
    if not starts_with_header and is_kindle_notebook(text):
        return parse_kindle_notebook(text)
    if header:
        return parse_csv(text, header, date_order)
    raise UnsupportedFormatError


def parse_csv(text: str, header: Header, date_order: DateOrder | None) -> ParsedFile:
    if not has_required_columns(header):
        raise UnprocessableError(
            ErrorCode.IMPORT_COLUMNS_MISSING,
            f"header at line {header.last_line_number} must have a title column, "
            "and a tip or status column",
        )
    rows = read_rows(text, header)
    date_order = date_order or infer_date_order(rows)
    if BOOK_COLUMNS["id"] in header.column_indexes:
        return parse_dawnleaf_csv(rows, date_order)
    return parse_generic_csv(header, rows, date_order)


def parse_json(root: dict[str, object]) -> ParsedFile:
    if root.get("format") == DOCUMENT_FORMAT:
        return parse_dawnleaf_json(root)
    if "documents" in root or {"title", "entries"} <= root.keys():
        return parse_koreader(root)
    raise UnsupportedFormatError


def has_required_columns(header: Header) -> bool:
    columns = header.column_indexes.keys()
    return "title" in columns and not columns.isdisjoint({"text", "note", "status"})
