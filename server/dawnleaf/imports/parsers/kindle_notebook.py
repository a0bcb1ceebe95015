"""The HTML notebook that the Kindle apps export for one book."""

import re
from dataclasses import dataclass, field
from html.parser import HTMLParser

from dawnleaf.imports.comparison import fold_text
from dawnleaf.imports.errors import MalformedFileError
from dawnleaf.imports.limits import check_entry_count
from dawnleaf.imports.parsed_file import FileFormat, ParsedFile, SkipReason
from dawnleaf.imports.parsers.annotations import Annotation
from dawnleaf.imports.parsers.builder import ParsedFileBuilder
from dawnleaf.imports.parsers.kindle_labels import EntryKind, find_entry_kind
from dawnleaf.imports.parsers.positions import parse_source_location
from dawnleaf.imports.parsers.text import clean_line, clean_text

BLOCK_CLASSES = {"booktitle", "authors", "citation", "sectionheading", "noteheading", "notetext"}
BLOCK_TAGS = {"div", "h1", "h2", "h3", "body"}
# A location is 150 bytes of the book's markup, of which the text is only a part.
TEXT_BYTES_PER_LOCATION = 75
MAX_HEADING_LENGTH = 1000
# An unescaped clipping-limit placeholder parses as a tag whose attributes have no values.
MIN_PLACEHOLDER_ATTRIBUTE_COUNT = 4


@dataclass
class Block:
    class_name: str
    fragments: list[str] = field(default_factory=list)


class BlockParser(HTMLParser):
    """Collects blocks from tag events, since mismatched tags make an element tree unreliable."""

    def __init__(self) -> None:
        super().__init__()
        self.blocks: list[Block] = []
        self.is_in_block = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        class_names = BLOCK_CLASSES.intersection((dict(attrs).get("class") or "").lower().split())
        if class_names:
            self.blocks.append(Block(min(class_names)))
            self.is_in_block = True
        elif tag in ("br", "p"):
            self.handle_data("\n")
        elif len(attrs) >= MIN_PLACEHOLDER_ATTRIBUTE_COUNT and not any(dict(attrs).values()):
            self.handle_data(self.get_starttag_text() or "")

    def handle_endtag(self, tag: str) -> None:
        if tag in BLOCK_TAGS:
            self.is_in_block = False

    def handle_data(self, data: str) -> None:
        if self.is_in_block:
            self.blocks[-1].fragments.append(data)


def is_kindle_notebook(text: str) -> bool:
    return re.search(r"""class\s?=\s?["']?bookTitle""", text, re.IGNORECASE) is not None


def parse_kindle_notebook(text: str) -> ParsedFile:
    check_entry_count(len(re.findall(r"""noteHeading["'>]""", text)))
    blocks = read_blocks(text)
    header = dict(reversed(blocks))
    title = header.get("booktitle", "")
    builder = ParsedFileBuilder(FileFormat.KINDLE_NOTEBOOK)

    annotations = []
    for heading, body in pair_headings_with_texts(blocks):
        # "Highlight (yellow) - Chapter > Page 4 · Location 52"; the chapter may hold any word.
        folded_heading = fold_text(clean_line(heading)[:MAX_HEADING_LENGTH])
        kind = find_entry_kind(re.split(r"[-(|\u2010-\u2015]", folded_heading, maxsplit=1)[0])
        if kind is EntryKind.BOOKMARK:
            builder.skipped.add_entry(SkipReason.BOOKMARK, title)
            continue
        label, position = parse_source_location(folded_heading.rpartition(">")[2])
        annotations.append(
            Annotation(
                body, location_label=label, position=position, is_note=kind is EntryKind.NOTE
            )
        )

    for index, annotation in enumerate(annotations):
        if annotation.is_note:
            align_note_with_highlight(annotation, annotations[max(0, index - 1) : index + 2])
        builder.add_annotation(title, header.get("authors", ""), annotation)
    return builder.build_file()


def read_blocks(text: str) -> list[tuple[str, str]]:
    """Return the class name and text of each block, in document order."""
    parser = BlockParser()
    try:
        parser.feed(text)
    except (AssertionError, ValueError) as error:
        # HTMLParser raises these for an unknown marked section and an overlong character reference.
        raise MalformedFileError(parser.getpos()[0], "invalid HTML") from error
    return [(block.class_name, clean_text("".join(block.fragments))) for block in parser.blocks]


def pair_headings_with_texts(blocks: list[tuple[str, str]]) -> list[tuple[str, str]]:
    pairs: list[tuple[str, str]] = []
    previous_class_name = ""
    for class_name, text in blocks:
        if class_name == "noteheading":
            pairs.append((text, ""))
        elif class_name == "notetext":
            heading = pairs.pop()[0] if previous_class_name == "noteheading" else ""
            pairs.append((heading, text))
        previous_class_name = class_name
    return pairs


def align_note_with_highlight(note: Annotation, neighbors: list[Annotation]) -> None:
    """Give `note` the position of the adjacent highlight that it belongs to, if there is one.

    A notebook records where a highlight starts, but anchors its note where it ends.
    """
    for highlight in neighbors:
        if highlight.is_note or not (highlight.position and note.position):
            continue
        offset = note.position.start - highlight.position.start
        location_count = len(highlight.text.encode()) // TEXT_BYTES_PER_LOCATION
        offsets = range(-1, location_count + 2) if note.position.unit == "location" else range(1)
        if offset in offsets:
            note.position = highlight.position
            return
