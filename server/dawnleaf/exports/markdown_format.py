"""The Markdown export, which is for reading and cannot be imported."""

import re
from collections.abc import Sequence
from textwrap import indent

from dawnleaf.exports.records import BookRecord, TipRecord

INLINE_SYNTAX_PATTERN = re.compile(r"[\\`*_\[\]<>#|~$]|&(?=#?\w+;)")
# Matches the offset before the character that makes a line a list item or a heading underline.
BLOCK_SYNTAX_PATTERN = re.compile(r"^\d+(?=[.)])|^(?=[-+=])")


def render_markdown(books: Sequence[BookRecord]) -> str:
    return "\n\n".join(["# Dawnleaf library", *map(render_book, books)]) + "\n"


def render_book(book: BookRecord) -> str:
    details = render_details(
        book.author,
        book.status.value.title(),
        f"Started {book.started_on}" if book.started_on else None,
        f"Finished {book.finished_on}" if book.finished_on else None,
        "Paused" if book.is_paused else None,
    )
    return "\n\n".join([f"## {render_details(book.title)}", details, *map(render_tip, book.tips)])


def render_tip(tip: TipRecord) -> str:
    paragraphs = [
        escape_markdown(tip.text),
        tip.highlight_text and indent(escape_markdown(tip.highlight_text), "> "),
        tip.note and f"Note: {escape_markdown(tip.note)}",
        render_details(
            tip.source_location,
            "Favourite" if tip.is_favorite else None,
            "Hidden" if tip.is_hidden else None,
        ),
    ]
    return "- " + indent("\n\n".join(filter(None, paragraphs)), "  ").lstrip()


def render_details(*details: str | None) -> str:
    return escape_markdown(" · ".join(" ".join(detail.split()) for detail in details if detail))


def escape_markdown(text: str) -> str:
    """Return Markdown that renders as `text`, with its line breaks."""
    lines = (INLINE_SYNTAX_PATTERN.sub(r"\\\g<0>", line.strip()) for line in text.splitlines())
    return "\\\n".join(BLOCK_SYNTAX_PATTERN.sub(r"\g<0>\\", line) for line in lines)
