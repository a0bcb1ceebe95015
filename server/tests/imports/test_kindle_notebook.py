import pytest

from tests.imports.support import count_skipped, list_texts, list_tips, parse_text

HEADER = "<html><div class='bookTitle'> Walden </div><div class='authors'>Thoreau, Henry</div>"


def build_entry(heading, text):
    """Return an entry with the mismatched closing tags of Kindle's desktop apps."""
    return f"<h3 class='noteHeading'>{heading}</div><div class='noteText'>{text}</h3>\n"


def test_book_and_highlight_are_read():
    heading = "Highlight (<span>yellow</span>) - Notes on 2 Ponds &gt; Page 4 · Location 1,052"

    [book] = parse_text(HEADER, build_entry(heading, "Bread &amp; <i>water</i>")).books

    assert (book.title, book.author) == ("Walden", "Henry Thoreau")
    assert [(tip.text, tip.source_location) for tip in book.tips] == [
        ("Bread & water", "Page 4 · Location 1052")
    ]


@pytest.mark.parametrize(
    ("highlight_heading", "note_heading"),
    [
        ("Markierung(gelb) - Position 52", "Notiz - Position 53"),
        ("Surlignement(jaune) - Page 4 · Emplacement 52", "Note - Page 4 · Emplacement 52"),
        ("ハイライト(黄) - 位置52", "メモ - 位置53"),
    ],
)
def test_note_follows_its_highlight_under_translated_labels(highlight_heading, note_heading):
    entries = build_entry(highlight_heading, "Simplify"), build_entry(note_heading, "Try it")

    assert [tip.note for tip in list_tips(parse_text(HEADER, *entries))] == ["Try it"]


def test_note_can_precede_its_highlight():
    parsed_file = parse_text(
        HEADER,
        build_entry("Highlight - Location 10", "Simplify"),
        build_entry("Note - Location 51", "Try it"),
        build_entry("Highlight - Location 52", "Live deep"),
    )

    assert [tip.note for tip in list_tips(parsed_file)] == [None, "Try it"]


def test_bookmark_does_not_take_the_next_text():
    bookmark = "<div class='noteHeading'>Signet - Emplacement 9</div>"

    parsed_file = parse_text(HEADER, bookmark, build_entry("Highlight - Location 10", "Simplify"))

    assert list_texts(parsed_file) == ["Simplify"]
    assert count_skipped(parsed_file) == {"bookmark": 1}


def test_unescaped_clipping_limit_placeholder_is_reported():
    parsed_file = parse_text(
        "<div class='bookTitle'>Walden</div>",
        "<div class='noteText'><You have reached the clipping limit for this item></div>",
    )

    assert count_skipped(parsed_file) == {"clipping_limit": 1}
