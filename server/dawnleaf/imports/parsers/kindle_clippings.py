"""Kindle's `My Clippings.txt`: a title line, a metadata line and a text for each entry."""

import re

from dawnleaf.imports.comparison import fold_text
from dawnleaf.imports.limits import check_entry_count
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkipReason
from dawnleaf.imports.parsers.annotations import Annotation
from dawnleaf.imports.parsers.builder import ParsedFileBuilder
from dawnleaf.imports.parsers.kindle_labels import EntryKind, find_entry_kind
from dawnleaf.imports.parsers.positions import parse_source_location
from dawnleaf.imports.parsers.text import clean_text

ENTRY_SEPARATOR = "=========="
SEPARATOR_LINE_PATTERN = re.compile(r"^ *={10,}[ \t]*$", re.MULTILINE)
METADATA_LINE = r"[-\u2010-\u2015][^|\r\n]{1,200}\|"
HEADING_PATTERN = re.compile(rf"^ *{METADATA_LINE}.{{0,300}}$", re.MULTILINE)
SIGNATURE_PATTERN = re.compile(rf"[\r\n] *{METADATA_LINE}")
PARENTHESIS_DEPTHS = {")": 1, "(": -1}


def is_kindle_clippings(text: str) -> bool:
    return ENTRY_SEPARATOR in text and SIGNATURE_PATTERN.search(text) is not None


def parse_kindle_clippings(text: str) -> ParsedFile:
    entries = [entry for entry in SEPARATOR_LINE_PATTERN.split(clean_text(text)) if entry.strip()]
    check_entry_count(len(entries))
    builder = ParsedFileBuilder(FileFormat.KINDLE_CLIPPINGS)
    for entry in entries:
        add_entry(builder, entry)
    return builder.build_file()


def add_entry(builder: ParsedFileBuilder, entry: str) -> None:
    metadata_match = HEADING_PATTERN.search(entry)
    if metadata_match is None:
        builder.skipped.add_entry(SkipReason.MALFORMED, entry.strip().partition("\n")[0])
        return

    title_line = entry[: metadata_match.start()].strip().rpartition("\n")[2]
    title, author = split_title_line(title_line)
    label, _, timestamp = fold_text(metadata_match[0]).rpartition("|")
    kind = find_entry_kind(label)
    location = parse_source_location(label)
    # An entry in an unknown wording is a highlight if it has a position and a timestamp.
    if kind is None and not (location.position and re.search(r"\d", timestamp)):
        builder.skipped.add_entry(SkipReason.MALFORMED, title)
    elif kind is EntryKind.BOOKMARK:
        builder.skipped.add_entry(SkipReason.BOOKMARK, title)
    elif kind is EntryKind.ARTICLE:
        builder.skipped.add_entry(SkipReason.ARTICLE, title)
    else:
        annotation = Annotation(
            text=entry[metadata_match.end() :].strip(),
            location_label=location.label,
            position=location.position,
            is_note=kind is EntryKind.NOTE,
        )
        builder.add_annotation(title, author, annotation)


def split_title_line(line: str) -> tuple[str, str]:
    """Split `Title (Author)`, where either part may hold parentheses of its own."""
    if line.endswith(")"):
        depth = 0
        for index in range(len(line) - 1, 0, -1):
            depth += PARENTHESIS_DEPTHS.get(line[index], 0)
            if depth == 0:
                return line[:index].strip(), line[index + 1 : -1]
    return line, ""
