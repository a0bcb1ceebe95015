"""Page and location ranges in the languages of Kindle's interface."""

import re
from typing import Literal, NamedTuple

NUMBER = r"(?:\d{1,3}(?:[,.]\d{3}){1,2}|\d{1,9})"
ROMAN_NUMBER = r"[ivxlcdm]{1,12}\b"
RANGE_SEPARATOR = r" ?(?:[-~\u2010-\u2015]|t/m) ?"
NUMBER_RANGE = rf"({NUMBER})(?:{RANGE_SEPARATOR}({NUMBER}))?"
PAGE_RANGE = rf"({NUMBER}|{ROMAN_NUMBER})(?:{RANGE_SEPARATOR}({NUMBER}|{ROMAN_NUMBER}))?"

PAGE_PATTERNS = (
    re.compile(rf"\b(?:page|p[aá]g(?:ina|\.)|seite|стр(?:аниц\w|\.)) ?{PAGE_RANGE}"),
    re.compile(rf"{PAGE_RANGE} ?(?:页|頁|ページ)"),
    re.compile(rf"ページ ?{PAGE_RANGE}"),
)
LOCATION_PATTERN = re.compile(NUMBER_RANGE)
LABEL_PATTERN = re.compile(r"Page \S+(?: · Location \S+)?|Location \S+")


class Position(NamedTuple):
    unit: Literal["location", "page"]
    start: int
    end: int


class LabeledPosition(NamedTuple):
    label: str
    # None if the label has no Arabic numerals.
    position: Position | None


def parse_source_location(folded_text: str) -> LabeledPosition:
    """Read the page and location in `folded_text`: any range that is not a page is a location."""
    page_match = next(
        filter(None, (pattern.search(folded_text) for pattern in PAGE_PATTERNS)), None
    )
    text_without_page = folded_text.replace(page_match[0], "", 1) if page_match else folded_text
    location_match = LOCATION_PATTERN.search(text_without_page)

    ranges = []
    if page_match:
        ranges.append(parse_range("page", page_match))
    if location_match:
        ranges.append(parse_range("location", location_match))
    return LabeledPosition(
        label=join_labels(*(label for label, _ in ranges)),
        position=ranges[-1].position if ranges else None,
    )


def parse_position_label(label: str) -> Position | None:
    """Read back a label of `parse_source_location`, ignoring a chapter name after it."""
    match = LABEL_PATTERN.match(label)
    return parse_source_location(match[0].lower()).position if match else None


def parse_range(unit: Literal["location", "page"], match: re.Match[str]) -> LabeledPosition:
    start_digits, end_digits = (re.sub("[,.]", "", number) for number in match.groups(match[1]))
    if not (start_digits + end_digits).isdecimal():
        return LabeledPosition(f"{unit.title()} {match[1]}", None)
    # Early devices abbreviate 242-243 as 242-43.
    start = int(start_digits)
    end = max(start, int(start_digits[: -len(end_digits)] + end_digits))
    numbers = str(start) if start == end else f"{start}-{end}"
    return LabeledPosition(f"{unit.title()} {numbers}", Position(unit, start, end))


def join_labels(*labels: str) -> str:
    return " · ".join(label for label in labels if label)
