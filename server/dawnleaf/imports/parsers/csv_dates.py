"""Dates as spreadsheets and people write them."""

import re
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum, auto
from functools import lru_cache

from dateutil import parser as date_parser

from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import UnprocessableError
from dawnleaf.imports.comparison import fold_text
from dawnleaf.imports.parsed_file import SkippedEntries, SkipReason
from dawnleaf.imports.parsers.csv_table import Row

DATE_COLUMNS = ("started_on", "finished_on", "lastshown", "tipcreated", "bookcreated")
MONTH_COUNT = 12
MAX_DATE_LENGTH = 60
YEAR_FIRST_PATTERN = re.compile(r"(\d{4})\D ?(\d\d?)\D ?(\d\d?)(?!\d)")
YEAR_LAST_PATTERN = re.compile(r"\s*(\d\d?)([-/.]) ?(\d\d?)\2 ?\d{2,4}")
SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
# A complete date parses to the same value under both defaults.
PARSER_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def infer_date_order(rows: Sequence[Row]) -> DateOrder:
    """Return the order that the file's dates prove, or raise if an imported date needs a guess."""
    proven_orders = set()
    ambiguous_dates = []
    for row in rows:
        for column in (*DATE_COLUMNS, "added_on"):
            if not (match := YEAR_LAST_PATTERN.match(row.get_cell(column))):
                continue
            first, separator, second = int(match[1]), match[2], int(match[3])
            if second > MONTH_COUNT:
                proven_orders.add(DateOrder.MONTH_FIRST)
            elif first > MONTH_COUNT or separator == ".":
                proven_orders.add(DateOrder.DAY_FIRST)
            elif first != second and column in DATE_COLUMNS:
                ambiguous_dates.append(f"{match[0].strip()} at line {row.line_number}")
    if ambiguous_dates and len(proven_orders) != 1:
        raise UnprocessableError(
            ErrorCode.IMPORT_DATE_AMBIGUOUS,
            f"date {ambiguous_dates[0]} is ambiguous: set dateOrder to day_first or month_first",
        )
    return DateOrder.DAY_FIRST if DateOrder.DAY_FIRST in proven_orders else DateOrder.MONTH_FIRST


def read_date_cell(row: Row, column: str, order: DateOrder, skipped: SkippedEntries) -> date | None:
    if not (text := fold_text(row.get_cell(column)).strip()):
        return None
    parsed_date = parse_date(text, order) if len(text) <= MAX_DATE_LENGTH else None
    if parsed_date is None:
        skipped.add_entry(SkipReason.INVALID_DATE, row.get_cell("title"))
    return parsed_date


def read_timestamp_cell(
    row: Row, column: str, order: DateOrder, skipped: SkippedEntries
) -> datetime | None:
    """Read an ISO 8601 timestamp, or only the date of one that a spreadsheet has reformatted."""
    try:
        timestamp = datetime.fromisoformat(row.get_cell(column).strip().upper())
    except ValueError:
        parsed_date = read_date_cell(row, column, order, skipped)
        return datetime.combine(parsed_date, time(), UTC) if parsed_date else None
    return timestamp.replace(tzinfo=timestamp.tzinfo or UTC)


@lru_cache(maxsize=4096)
def parse_date(text: str, order: DateOrder) -> date | None:
    """Return None unless `text` gives a valid year, month and day."""
    try:
        if match := SERIAL_NUMBER_PATTERN.fullmatch(text):
            return SERIAL_NUMBER_EPOCH + timedelta(days=int(match[1]))
        if match := YEAR_FIRST_PATTERN.match(text):
            return date(*map(int, match.groups()))
        # dateutil would apply `dayfirst` to 20240305 as well.
        is_day_first = order is DateOrder.DAY_FIRST and not text.isdecimal()
        dates = {
            date_parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in PARSER_DEFAULTS
        }
    except (ValueError, ArithmeticError):
        return None
    return dates.pop() if len(dates) == 1 else None
