import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dawnleaf.errors import UnprocessableError
from dawnleaf.exports.csv_format import render_csv
from dawnleaf.exports.records import BookRecord
from dawnleaf.imports.parsers.detection import parse_file
from tests.imports.support import build_clipping, count_skipped, list_tips, parse_text
from tests.imports.test_json_formats import KOREADER_DOCUMENT, VERSION_1_BOOK

VALID_FILES = [
    build_clipping("Simplify") + build_clipping("Try it", kind="Note", location="12"),
    "<div class='bookTitle'>Walden</div><div class='noteHeading'>Highlight - Page 4 · Location 52"
    "</div><div class='noteText'>Simplify</div>",
    'Highlight,Book Title,Book Author,Note,Tags,Location\nSimplify,Walden,"A, B",N,favorite,9',
    "Title,Author,Exclusive Shelf,Date Read\nWalden,Thoreau,read,5 March 2024",
    json.dumps(KOREADER_DOCUMENT),
    json.dumps({"format": "dawnleaf", "version": 1, "books": [VERSION_1_BOOK]}),
    render_csv([BookRecord.model_validate(VERSION_1_BOOK)]).decode(),
]
SYNTAX_FRAGMENTS = [
    *'\r\n\t\x00\x1f\x85\ufeff",;|()<>{}[]-/²',
    *("==========\n", "<![", "&#", "\\ud800", "9" * 5000, "word " * 70),
]
JSON_KEYS = ["title", "author", "entries", "tips", "text", "note", "page", "chapter", "createdAt"]

insertions = st.lists(st.sampled_from(SYNTAX_FRAGMENTS) | st.text(max_size=5), max_size=4)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda values: st.lists(values) | st.dictionaries(st.sampled_from(JSON_KEYS), values),
    max_leaves=8,
)


def assert_valid_or_refused(content):
    """Fail if parsing raises anything but a 422 error, or returns a record that is invalid."""
    try:
        books = parse_file(content).books
    except UnprocessableError:
        return
    for book in books:
        assert BookRecord.model_validate_json(book.model_dump_json()) == book


@given(st.binary())
def test_arbitrary_bytes_are_parsed_or_refused(content):
    assert_valid_or_refused(content)


@pytest.mark.parametrize("text", VALID_FILES, ids=range(len(VALID_FILES)))
@given(start_fraction=st.floats(0, 1), deleted_length=st.integers(0, 9), fragments=insertions)
def test_corrupted_file_is_parsed_or_refused(text, start_fraction, deleted_length, fragments):
    start = int(len(text) * start_fraction)
    corrupted_text = text[:start] + "".join(fragments) + text[start + deleted_length :]

    assert_valid_or_refused(corrupted_text.encode())


@given(st.lists(json_values, max_size=3))
def test_arbitrary_json_entries_are_parsed_or_refused(values):
    books = [{"title": "Walden", "entries": values, "tips": values}, *values]

    for root in ({"documents": books}, {"format": "dawnleaf", "version": 1, "books": books}):
        assert_valid_or_refused(json.dumps(root).encode())


@given(
    st.lists(
        st.builds(
            build_clipping,
            st.text("ab <>", max_size=12),
            kind=st.sampled_from(["Highlight", "Bookmark"]),
            location=st.sampled_from(["1-2", "2-3", "7"]),
            title=st.sampled_from(["Walden", "Emma (Austen, Jane)"]),
        ),
        min_size=1,
    )
)
def test_every_entry_is_a_tip_or_is_counted_as_skipped(entries):
    parsed_file = parse_text(*entries)

    assert len(list_tips(parsed_file)) + sum(count_skipped(parsed_file).values()) == len(entries)
