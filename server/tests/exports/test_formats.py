import csv
import io
from datetime import UTC, date, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawnleaf.exports.csv_format import render_csv
from dawnleaf.exports.markdown_format import escape_markdown, render_markdown
from dawnleaf.exports.records import BookRecord, TipRecord
from tests.imports.support import list_tips, parse_text

characters = st.sampled_from("'=+-@\",;\t\r\n") | st.characters(codec="utf-8", min_codepoint=1)
texts = st.lists(characters, max_size=20).map("".join).filter(str.strip)


def build_book(**tip_fields):
    return BookRecord(title="Walden", tips=[TipRecord(**tip_fields)])


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_cell_is_not_a_formula(text):
    [row] = csv.DictReader(io.StringIO(render_csv([build_book(text=text)]).decode()))

    assert row["Tip"] == f"'{text}"


@given(title=texts, author=texts, text=texts, note=texts)
def test_csv_imports_back_unchanged(title, author, text, note):
    books = [BookRecord(title=title, author=author, tips=[TipRecord(text=text, note=note)])]

    assert parse_text(render_csv(books).decode()).books == books


def test_csv_imports_back_after_a_german_spreadsheet_saves_it():
    book = build_book(
        text="Simplify",
        is_favorite=True,
        last_shown_on=date(2026, 3, 4),
        created_at=datetime(2026, 1, 2, tzinfo=UTC),
    )
    content = render_csv([book]).decode().replace('"', "").replace(",", ";").replace("True", "WAHR")
    content = content.replace("2026-03-04", "04.03.2026")
    content = content.replace("2026-01-02T00:00:00Z", "02.01.2026 00:00")

    assert list_tips(parse_text(content)) == book.tips


def test_markdown_lists_each_tip_under_its_book():
    book = build_book(
        text="Own less",
        highlight_text="Simplify, simplify.",
        note="Try it",
        source_location="Page 3",
        is_favorite=True,
    )

    assert render_markdown([book]).split("\n\n") == [
        "# Dawnleaf library",
        "## Walden",
        "Read",
        "- Own less",
        "  > Simplify, simplify.",
        "  Note: Try it",
        "  Page 3 · Favourite\n",
    ]


@pytest.mark.parametrize(
    ("text", "expected_markdown"),
    [
        ("<b>*a*</b>", r"\<b\>\*a\*\</b\>"),
        ("![a](b)", r"!\[a\](b)"),
        ("# a", r"\# a"),
        ("1. a", r"1\. a"),
        ("a\n---", "a\\\n\\---"),
    ],
)
def test_markdown_syntax_in_a_tip_stays_text(text, expected_markdown):
    assert escape_markdown(text) == expected_markdown
