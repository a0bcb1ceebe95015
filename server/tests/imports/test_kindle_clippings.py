import pytest

from tests.imports.support import (
    TIMESTAMP,
    WALDEN,
    build_clipping,
    count_skipped,
    list_texts,
    list_tips,
    parse_text,
)

# A template, and the words for a highlight, a note and a bookmark.
LANGUAGES = {
    "en": ("- Your {} on page 7 | Location 90-92", "Highlight", "Note", "Bookmark"),
    "de": ("- Ihre {} auf Seite 7 | bei Position 90-92", "Markierung", "Notiz", "Lesezeichen"),
    "es": ("- Tu {} en la página 7 | posición 90-92", "subrayado", "nota", "marcador"),
    "fr": ("- Votre {} sur la page 7 | emplacement 90-92", "surlignement", "note", "signet"),
    "it": ("- La tua {} a pagina 7 | posizione 90-92", "evidenziazione", "nota", "segnalibro"),
    "pt": ("- Seu {} na página 7 | posição 90-92", "destaque", "nota", "marcador"),
    "nl": ("- Je {} op pagina 7 | locatie 90 t/m 92", "highlight", "notitie", "bladwijzer"),
    "zh": ("- 您在第 7 页\uff08位置 #90-92\uff09的{}", "标注", "笔记", "书签"),
    "ja": ("- 7ページ|位置No. 90-92の{}", "ハイライト", "メモ", "ブックマーク"),
    "ru": ("\u2013 {} на странице 7 | Место 90\u201392", "выделение", "заметка", "закладка"),
}


@pytest.mark.parametrize("language", LANGUAGES)
def test_entry_kinds_and_positions_are_read_in_each_language(language):
    template, *kinds = LANGUAGES[language]
    entries = [
        build_clipping(text, metadata=f"{template.format(kind)} | 2027-01-04 07:15:00")
        for kind, text in zip(kinds, ["Simplify", "Try it", ""], strict=True)
    ]

    parsed_file = parse_text(*entries)

    [tip] = list_tips(parsed_file)
    assert (tip.text, tip.note) == ("Simplify", "Try it")
    assert tip.source_location == "Page 7 · Location 90-92"
    assert count_skipped(parsed_file) == {"bookmark": 1}


@pytest.mark.parametrize(
    ("metadata", "expected_location"),
    [
        ("- Seu destaque ou posição 2829-2829", "Location 2829"),
        ("- Your Highlight on page 3 | Location 45-48", "Page 3 · Location 45-48"),
        (f"- Highlight Loc. 242-43  | {TIMESTAMP}", "Location 242-243"),
        (f"- Highlight Loc. 998-1002 | {TIMESTAMP}", "Location 998-1002"),
        (f"- Your Highlight on page xvi-xvi | {TIMESTAMP}", "Page xvi"),
        (f"- Your Highlight on Unnumbered Page | Location 8 | {TIMESTAMP}", "Location 8"),
        (f"- Your Highlight | {TIMESTAMP}", None),
        ("- Twoje zakreślenie w miejscu 15-16 | Dodano 4 stycznia 2027", "Location 15-16"),
    ],
)
def test_metadata_wording_gives_one_highlight(metadata, expected_location):
    [tip] = list_tips(parse_text(build_clipping("Simplify", metadata=metadata)))

    assert tip.source_location == expected_location


@pytest.mark.parametrize(
    ("title_line", "expected_title", "expected_author"),
    [
        (WALDEN, "Walden", "Henry David Thoreau"),
        ("Field Notes", "Field Notes", None),
        ("Field Notes (Unknown)", "Field Notes", None),
        ("The Iliad (Classics) (Homer)", "The Iliad (Classics)", "Homer"),
        ("Letters (Seneca (the Younger))", "Letters", "Seneca (the Younger)"),
        ("Tales (Grimm, Jacob;Grimm, Wilhelm)", "Tales", "Jacob Grimm, Wilhelm Grimm"),
        ("Tales (Jacob Grimm, Wilhelm Grimm)", "Tales", "Jacob Grimm, Wilhelm Grimm"),
        ("- Notes | 2 (Homer)", "- Notes | 2", "Homer"),
    ],
)
def test_title_line_is_split_into_title_and_author(title_line, expected_title, expected_author):
    [book] = parse_text(build_clipping("Simplify", title=title_line)).books

    assert (book.title, book.author) == (expected_title, expected_author)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        (WALDEN, f"\ufeff{WALDEN}"),
        (WALDEN, f"\u200b{WALDEN}"),
        (WALDEN, "walden (Henry  David Thoreau)"),
        (WALDEN, "Walden (Henry D. Thoreau)"),
        (WALDEN, "WALDEN"),
        ("Villette (Brontë, Charlotte)", "Villette (Charlotte Bronte)"),
        ("こころ (夏目 漱石)", "こころ (夏目漱石)"),
    ],
)
def test_spellings_of_one_title_give_one_book(title, other_title):
    parsed_file = parse_text(
        build_clipping("Simplify", title=title), build_clipping("Live deep", title=other_title)
    )

    assert [len(book.tips) for book in parsed_file.books] == [2]


def test_one_title_by_two_authors_gives_two_books():
    titles = ["Essays", "Essays (Montaigne)", "Essays (Emerson)"]

    parsed_file = parse_text(*(build_clipping("Trust thyself", title=title) for title in titles))

    assert [book.author for book in parsed_file.books] == ["Montaigne", "Emerson"]


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\r\r\n", "\r"])
def test_line_breaks_become_line_feeds(line_break):
    content = build_clipping("First line\nSecond line").replace("\n", line_break)

    assert list_texts(parse_text(content)) == ["First line\nSecond line"]


@pytest.mark.parametrize(
    ("entry", "expected_reason"),
    [
        (build_clipping("", kind="Bookmark"), "bookmark"),
        (build_clipping(""), "empty"),
        (build_clipping("\u200b"), "empty"),
        ("Walden\nno metadata\n\nText\n==========\n", "malformed"),
        (build_clipping("Text", metadata="- Your _KIND_ at 5 | Added on _DATE_"), "malformed"),
        (build_clipping("News", kind="Clip This Article"), "article"),
        (build_clipping("<You have reached the clipping limit for this item>"), "clipping_limit"),
        (build_clipping(" <您已达到本内容的剪贴上限>"), "clipping_limit"),
        (build_clipping("\uff1cクリップの上限に達しました\uff1e"), "clipping_limit"),
        (build_clipping("simplify", location="70"), "duplicate"),
        pytest.param(build_clipping("a" * 10_001), "too_long", id="too_long"),
    ],
)
def test_entry_between_two_highlights_is_skipped_with_its_reason(entry, expected_reason):
    parsed_file = parse_text(build_clipping("Simplify"), entry, build_clipping("Live deep"))

    assert list_texts(parsed_file) == ["Simplify", "Live deep"]
    assert count_skipped(parsed_file) == {expected_reason: 1}


@pytest.mark.parametrize("damaged_separator", ["\n", "==========\n", "\n=====\n"])
def test_entries_without_a_separator_line_stay_apart(damaged_separator):
    first_entry = build_clipping("Simplify").replace("\n==========\n", damaged_separator)

    parsed_file = parse_text(first_entry, build_clipping("Be kind", title="Emma (Austen)"))

    assert [book.title for book in parsed_file.books] == ["Walden", "Emma"]
    assert list_texts(parsed_file) == ["Simplify", "Be kind"]


def test_truncated_entry_does_not_hide_the_next_one():
    parsed_file = parse_text(f"{WALDEN}\n- Your Highl\n", build_clipping("Live deep"))

    assert list_texts(parsed_file) == ["Live deep"]
    assert count_skipped(parsed_file) == {"malformed": 1}


def test_line_above_a_title_is_not_counted_as_an_entry():
    assert count_skipped(parse_text("### Synced ###\n", build_clipping("Simplify"))) == {}


def test_list_inside_a_highlight_is_not_another_entry():
    text = "Each morning:\n- Note 3 things\n- Highlight page 2"

    assert list_texts(parse_text(build_clipping(text))) == [text]


def test_text_before_a_clipping_limit_placeholder_is_kept():
    parsed_file = parse_text(build_clipping("Simplify <You have reached the clipping limit>"))

    assert list_texts(parsed_file) == ["Simplify"]
    assert count_skipped(parsed_file) == {"clipping_limit": 1}


@pytest.mark.parametrize("text", ["<algorithm>", '<a href="/">', "Keep a pen, book, notes, ink"])
def test_highlight_that_resembles_markup_or_a_header_stays_text(text):
    assert list_texts(parse_text(build_clipping(text))) == [text]
