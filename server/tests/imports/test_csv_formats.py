from datetime import date

import pytest

from dawnleaf.errors import ApiError
from dawnleaf.imports.errors import UnsupportedFormatError
from tests.imports.support import count_skipped, list_texts, list_tips, parse_text

GOODREADS_HEADER = "Title,Author,Exclusive Shelf,Date Read,Date Added\n"
READWISE_HEADER = "Highlight,Book Title,Book Author,Note,Tags,Location Type,Location\n"


@pytest.mark.parametrize(
    "content",
    [
        'title,tip\nWalden,"Less; far less, now"\n',
        'title;tip\r\nWalden;"Less; far less, now"\r\n',
        'title,tip\n\ufeffTitle,Tip\n\ufeffWalden,"Less; far less, now"\n',
        "title\ttip\rWalden\tLess; far less, now",
        'sep=;\nTITLE;TIP;\n;;\n\nWalden;"Less; far less, now";\n',
        'My tips\nTitle,Reading log\n\nTip, Book_Title\n"Less; far less, now", Walden\n',
    ],
)
def test_layout_variants_give_the_same_tip(content):
    parsed_file = parse_text(content)

    assert [book.title for book in parsed_file.books] == ["Walden"]
    assert list_texts(parsed_file) == ["Less; far less, now"]
    assert count_skipped(parsed_file) == {}


def test_row_split_by_an_unquoted_delimiter_is_reported():
    parsed_file = parse_text("title,tip\nWalden,Simplify, simplify\nWalden,Live deep")

    assert list_texts(parsed_file) == ["Live deep"]
    assert count_skipped(parsed_file) == {"extra_cells": 1}


def test_row_without_a_title_is_reported():
    assert count_skipped(parse_text("title,tip\n,Simplify")) == {"missing_title": 1}


def test_unclosed_quotation_mark_is_refused_with_its_line():
    with pytest.raises(ApiError, match="line 3"):
        parse_text('title,tip\nWalden,Simplify\nWalden,"Live deep\nWalden,Walk')


def test_readwise_row_is_read():
    row = '"Simplify,\r\nsimplify",Walden,Thoreau,Try it,,page,12'

    [tip] = list_tips(parse_text(READWISE_HEADER, row))

    assert (tip.text, tip.note, tip.source_location) == ("Simplify,\nsimplify", "Try it", "Page 12")


@pytest.mark.parametrize(
    ("tags", "expected_flags"),
    [("work,Favorite", (True, False)), ("discard", (False, True)), ("discarded", (False, False))],
)
def test_readwise_tags_set_favorite_and_hidden(tags, expected_flags):
    [tip] = list_tips(parse_text(READWISE_HEADER, f'Simplify,Walden,,,"{tags}",,'))

    assert (tip.is_favorite, tip.is_hidden) == expected_flags


def test_readwise_resized_highlight_replaces_the_earlier_version():
    rows = "Start small today,Walden,,,,location,9\nStart small,Walden,,,,location,9"

    assert list_texts(parse_text(READWISE_HEADER, rows)) == ["Start small"]


def test_readwise_timestamps_decide_which_version_is_later():
    parsed_file = parse_text(
        "Highlight,Book Title,Location,Highlighted at\n",
        "Start small,Walden,9,2024-05-02 10:00:00+00:00\n",
        "Start small today,Walden,9,2024-05-01 10:00:00+00:00\n",
    )

    assert list_texts(parsed_file) == ["Start small"]


def test_storygraph_comma_separates_authors():
    [book] = parse_text('Title,Authors,Read Status\nRepublic,"Plato, Benjamin Jowett",read').books

    assert book.author == "Plato, Benjamin Jowett"


def test_document_that_mentions_a_column_name_is_not_a_spreadsheet():
    with pytest.raises(UnsupportedFormatError):
        parse_text("# Walden\n\n- Note\n")


@pytest.mark.parametrize(
    ("header", "shelf"),
    [
        (GOODREADS_HEADER, "abandoned"),
        (GOODREADS_HEADER, "to-read"),
        ("Title,Authors,Read Status\n", "did-not-finish"),
    ],
)
def test_book_that_is_neither_read_nor_being_read_is_reported(header, shelf):
    parsed_file = parse_text(header, f"Walden,,read\nUlysses,,{shelf}\nEmma,,Currently Reading")

    books = [(book.title, book.status) for book in parsed_file.books]
    assert books == [("Walden", "read"), ("Emma", "reading")]
    assert count_skipped(parsed_file) == {"unread_book": 1}


def test_read_book_without_a_date_has_no_date():
    [book] = parse_text(GOODREADS_HEADER, "Walden,Thoreau,read,,2024/05/06").books

    assert (book.status, book.finished_on) == ("read", None)


def test_repeated_book_is_imported_once():
    rows = 'Walden,"Thoreau, Henry David",read\nwalden,Henry  David Thoreau,read,2024/03/05'

    parsed_file = parse_text(GOODREADS_HEADER, rows)

    assert [book.finished_on for book in parsed_file.books] == [date(2024, 3, 5)]
    assert count_skipped(parsed_file) == {"duplicate": 1}


@pytest.mark.parametrize(
    ("date_read", "date_added"),
    [
        ("2024/03/05", ""),
        ("2024-03-05 00:00:00", ""),
        ("2024年3月5日", ""),
        ("05.03.2024", ""),
        ("5-Mar-24", ""),
        ("March 5, 2024", ""),
        ("45356", ""),
        ("05/03/2024", "25/01/2024"),
        ("3/5/24", "1/25/24"),
    ],
)
def test_date_spellings_give_the_same_date(date_read, date_added):
    [book] = parse_text(GOODREADS_HEADER, f'Walden,,read,"{date_read}",{date_added}').books

    assert book.finished_on == date(2024, 3, 5)


def test_ambiguous_date_is_refused_with_its_value_and_line():
    with pytest.raises(ApiError, match="05/03/2024 at line 2"):
        parse_text(GOODREADS_HEADER, "Walden,,read,05/03/2024")


@pytest.mark.parametrize("date_read", ["2024", "2024/03", "2024/02/30", "last spring"])
def test_book_with_an_invalid_date_is_imported_without_it(date_read):
    parsed_file = parse_text(GOODREADS_HEADER, f"Walden,,read,{date_read}")

    assert [book.finished_on for book in parsed_file.books] == [None]
    assert count_skipped(parsed_file) == {"invalid_date": 1}
