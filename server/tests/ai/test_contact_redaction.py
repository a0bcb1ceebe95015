import pytest

from dawnleaf.ai.contact_redaction import redact_contact_details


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
        "o\N{RIGHT SINGLE QUOTATION MARK}neil@example.com",
        "wt @ example.com",
        "wt [at] example [dot] com",
        "wt at example dot com",
        "Example.Com",
        "example.studio",
        "example.co.il",
        "пример.рф",
        "example.com?user=wt",
        "example.com:8080/~wt",
        "u/will_reads",
        "@will_reads",
        "@will@books.example",
        "+1 202 555 0143",
        "+442079460958",
        "(202) 555-0143",
        "202.555.0143",
        "555-0143",
        "202·555·0143",
        "(202)  -  555  -  0143",
        "090\N{MINUS SIGN}1234ー5678",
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
        "Start small.Today is enough.",
        "Apply 80/20 to Node.js/Deno.",
        "Write 500-1000 words and walk 5000-10000 steps.",
        "It lasted 1939-1945 (6 years).",
        "Save $1000000 by 31-12-2040.",
    ],
)
def test_text_without_contact_details_is_unchanged(text):
    assert redact_contact_details(text) == text
