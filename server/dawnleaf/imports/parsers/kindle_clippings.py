"""Kindle's `My Clippings.txt`: a title line, a metadata line and a text for each entry."""

import re

from dawnleaf.imports.comparison import fold_text
from dawnleaf.imports.limits import check_entry_count
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkipReason
from dawnleaf.imports.parsers.annotations import Annotation
from dawnleaf.imports.parsers.builder import ParsedFileBuilder
from dawnleaf.imports.parsers.kindle_labels import EntryKind, find_entry_kind
from dawnleaf.imports.parsers.positions import NUMBER_RANGE, LabeledPosition, parse_source_location
from dawnleaf.imports.parsers.text import clean_text

ENTRY_SEPARATOR = "=========="
SEPARATOR_LINE_PATTERN = re.compile(r"(?<![^\r\n])[ \ufeff]*={10,}[ \t]*(?![^\r\n])")
METADATA_LINE_PATTERN = re.compile(r"[\r\n] *([-\u2010-\u2015][^\r\n]{1,400})(?![^\r\n])")
# The line break before a title line and a metadata line with a time of day.
ENTRY_START_PATTERN = re.compile(r"\n(?=.{1,400}\n[-\u2010-\u2015] .{1,150}\|[^|\n]{1,80}\d:\d\d)")
SINGLE_RANGE_PATTERN = re.compile(rf"\D*{NUMBER_RANGE}\D*")
SIGNATURE_SEARCH_LENGTH = 65_536
PARENTHESIS_DEPTHS = {")": 1, "(": -1}


def is_kindle_clippings(text: str) -> bool:
    lines = (
        fold_text(match[1])
        for match in METADATA_LINE_PATTERN.finditer(text, 0, SIGNATURE_SEARCH_LENGTH)
    )
    return ENTRY_SEPARATOR in text and any(parse_metadata_line(line) for line in lines)


def parse_kindle_clippings(text: str) -> ParsedFile:
    builder = ParsedFileBuilder(FileFormat.KINDLE_CLIPPINGS)
    for entry in split_entries(text):
        add_entry(builder, entry)
    return builder.build_file()


def split_entries(text: str) -> list[str]:
    # Counted before splitting, so that an oversized file is refused without allocating its entries.
    check_entry_count(text.count(ENTRY_SEPARATOR))
    blocks = filter(None, map(clean_text, SEPARATOR_LINE_PATTERN.split(text)))
    entries = [entry for block in blocks for entry in split_block(block)]
    check_entry_count(len(entries))
    return entries


def split_block(block: str) -> list[str]:
    """Return the entries between two separator lines: several, if a separator is damaged."""
    *fragments, last_entry = ENTRY_START_PATTERN.split(block)
    # A single line above a title is a marker that another app has left, and not an entry.
    return [*(fragment.rstrip("=") for fragment in fragments if "\n" in fragment), last_entry]


def add_entry(builder: ParsedFileBuilder, entry: str) -> None:
    match = METADATA_LINE_PATTERN.search(entry)
    if match is None or (metadata := parse_metadata_line(fold_text(match[1]))) is None:
        builder.skipped.add_entry(SkipReason.MALFORMED, entry.partition("\n")[0])
        return

    kind, location = metadata
    title, author = split_title_line(entry[: match.start()].strip().rpartition("\n")[2])
    if kind is EntryKind.BOOKMARK:
        builder.skipped.add_entry(SkipReason.BOOKMARK, title)
    elif kind is EntryKind.ARTICLE:
        builder.skipped.add_entry(SkipReason.ARTICLE, title)
    else:
        annotation = Annotation(
            text=entry[match.end() :].strip(),
            location_label=location.label,
            position=location.position,
            is_note=kind is EntryKind.NOTE,
        )
        builder.add_annotation(title, author, annotation)


def parse_metadata_line(folded_line: str) -> tuple[EntryKind, LabeledPosition] | None:
    """Read `kind and page | location | timestamp`. Any two of kind, position and timestamp suffice.

    An entry whose kind is in an unknown wording is a highlight.
    """
    label, _, timestamp = folded_line.rpartition("|")
    if not label or SINGLE_RANGE_PATTERN.fullmatch(timestamp):
        label, timestamp = folded_line, ""
    kind = find_entry_kind(label)
    location = parse_source_location(label)
    parts = (kind, location.label, re.search(r"\d", timestamp))
    return (kind or EntryKind.HIGHLIGHT, location) if sum(map(bool, parts)) >= 2 else None


def split_title_line(line: str) -> tuple[str, str]:
    """Split `Title (Author)`, where either part may hold parentheses of its own."""
    if line.endswith(")"):
        depth = 0
        for index in range(len(line) - 1, 0, -1):
            depth += PARENTHESIS_DEPTHS.get(line[index], 0)
            if depth == 0:
                return line[:index].strip(), line[index + 1 : -1]
    return line, ""
