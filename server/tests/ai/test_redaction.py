import pytest

from dawnleaf.ai.redaction import redact_contact_details, redact_full_name, redact_name_parts


@pytest.mark.parametrize(
    "contact_detail",
    [
        "will.turner+books@example.co.uk",
        "WILL@EXAMPLE.COM",
        "jörg.o'neil@bücher.example",
        "https://example.com/profile?id=7&tab=notes",
        "www.example.photography",
        "example.com",
        "EXAMPLE.ORG",
        "example.social/in/wturner",
        "@will_reads",
        "@will@books.example",
        "+1 202 555 0143",
        "+442079460958",
        "(202) 555-0143",
        "202.555.0143",
        "555-0143",
        "2345-1987",
        "020 7946 0958",
        "030 / 23125 042",
        "+49 (0)30 23125 042",
        "01 99 00 12 34",
        "202 555 0143 202 555 0144",
        "\N{FULLWIDTH DIGIT ZERO}90\N{FULLWIDTH HYPHEN-MINUS}1234\N{EN DASH}5678",
    ],
)
def test_contact_detail_is_removed(contact_detail):
    assert (
        redact_contact_details(f"Try {contact_detail}, then rest.") == "Try [removed], then rest."
    )


def test_contact_detail_is_removed_from_text_without_spaces():
    assert redact_contact_details("連絡はtaro@example.jpまで") == "連絡は[removed]まで"


@pytest.mark.parametrize(
    "text",
    [
        "You will improve 1% a day.",
        "Budget by 50/30/20, and work from 9:00-17:30.",
        "Mastery takes 10,000 hours, not $1,000,000.",
        "Spare 1.000.000 Euro oder 2 500 000 Franken.",
        "Study the years 1914-1918.",
        "Review this on 2027-01-09 and 09.02.2027.",
        "Count 7-6-5-4-3-2-1 and get up.",
        "Start small.Then keep going, e.g. with one page.",
        "Meet @ noon.",
    ],
)
def test_text_without_contact_details_is_unchanged(text):
    assert redact_contact_details(text) == text


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Will Turner", "Will Turner"),
        ("Will Turner", "will turner"),
        ("Will Turner", "WILL  TURNER"),
        ("Will Turner", "will_turner"),
        ("José Núñez", "jose nunez"),
        ("José Núñez", "Jose\u0301 Nu\u0301n\u0303ez"),
        ("Anna Strauß", "ANNA STRAUSS"),
        ("Mary-Jane O'Neil", "mary jane o\N{RIGHT SINGLE QUOTATION MARK}neil"),
        ("Priya", "priya"),
        ("A+B [x]", "a+b [x]"),
    ],
)
def test_full_name_is_removed_in_any_spelling(name, text):
    assert redact_full_name(f"Note to {text}: rest.", name) == "Note to [removed]: rest."


def test_full_name_is_removed_from_text_without_spaces():
    assert redact_full_name("私は山田太郎です", "山田 太郎") == "私は[removed]です"


@pytest.mark.parametrize(
    ("name", "text", "expected_text"),
    [
        ("Will Turner", "Ask Will.", "Ask [removed]."),
        ("will turner", "Ask Will.", "Ask [removed]."),
        ("Will Turner", "Read TURNER's notes.", "Read [removed]'s notes."),
        ("Mary-Jane Lee", "Call Jane.", "Call [removed]."),
        ("山田 太郎", "山田さんに聞く", "[removed]さんに聞く"),
    ],
)
def test_capitalised_name_part_is_removed(name, text, expected_text):
    assert redact_name_parts(text, name) == expected_text


@pytest.mark.parametrize(
    "text", ["You will improve 1% a day.", "Willpower runs out.", "A habit takes time."]
)
def test_ordinary_word_is_not_taken_for_a_name_part(text):
    assert redact_name_parts(text, "Will A. Turner") == text


@pytest.mark.parametrize("redact_name", [redact_full_name, redact_name_parts])
@pytest.mark.parametrize("name", ["", "..."])
def test_name_without_parts_removes_nothing(redact_name, name):
    assert redact_name("Start small...", name) == "Start small..."
