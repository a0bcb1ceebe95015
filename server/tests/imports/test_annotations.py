import pytest

from tests.imports.support import build_clipping, count_skipped, list_texts, list_tips, parse_text


@pytest.mark.parametrize(
    ("earlier_text", "later_text"),
    [
        ("Start small today", "Start small"),
        ("Start small", "Start small today"),
        ("Start small today.", "Start small."),
        ("tart small tod", "Start small today"),
        ("千里之行始于足下", "千里之行"),
    ],
)
def test_resized_highlight_replaces_the_earlier_version(earlier_text, later_text):
    parsed_file = parse_text(
        build_clipping(earlier_text, location="10-12"),
        build_clipping("Unrelated", location="11-11"),
        build_clipping(later_text, location="10-11"),
    )

    assert list_texts(parsed_file) == ["Unrelated", later_text]
    assert count_skipped(parsed_file) == {"earlier_version": 1}


@pytest.mark.parametrize(
    ("earlier_position", "later_position", "later_text"),
    [
        ("Location 10-12", "Location 13-14", "Start small"),
        ("Location 10-12", "Location 10-12", "art"),
        ("page 10", "page 10", "small"),
    ],
)
def test_separate_highlight_with_contained_text_is_kept(
    earlier_position, later_position, later_text
):
    parsed_file = parse_text(
        build_clipping("Start small today", metadata=f"- Highlight on {earlier_position}"),
        build_clipping(later_text, metadata=f"- Highlight on {later_position}"),
    )

    assert list_texts(parsed_file) == ["Start small today", later_text]


@pytest.mark.parametrize("texts", [["Rule 1", "Rule 10"], ["Learn C++", "Learn C#"], ["😀", "🎉"]])
def test_similar_texts_at_one_location_are_both_kept(texts):
    assert list_texts(parse_text(*map(build_clipping, texts))) == texts


def test_word_highlighted_inside_a_passage_does_not_replace_it():
    passage = "One must still have chaos in oneself to give birth to a dancing star."

    parsed_file = parse_text(build_clipping(passage), build_clipping("chaos", location="11"))

    assert list_texts(parsed_file) == [passage, "chaos"]


def test_note_moves_to_the_resized_highlight():
    parsed_file = parse_text(
        build_clipping("Start small today", location="10-12"),
        build_clipping("Try it", kind="Note", location="12"),
        build_clipping("Start small", location="10-11"),
    )

    assert [(tip.text, tip.note) for tip in list_tips(parsed_file)] == [("Start small", "Try it")]


def test_note_belongs_to_the_highlight_that_ends_at_its_location():
    parsed_file = parse_text(
        build_clipping("Simplify", location="10-12"),
        build_clipping("Live deep", location="12-14"),
        build_clipping("Try it", kind="Note", location="12"),
    )

    assert [tip.note for tip in list_tips(parsed_file)] == ["Try it", None]


@pytest.mark.parametrize(
    ("later_note", "expected_note"), [("Try it today", "Try it today"), ("Done", "Try it\n\nDone")]
)
def test_two_notes_on_one_highlight_are_combined(later_note, expected_note):
    notes = (build_clipping(note, kind="Note", location="12") for note in ("Try it", later_note))

    [tip] = list_tips(parse_text(*notes, build_clipping("Simplify")))

    assert tip.note == expected_note


def test_note_without_a_highlight_becomes_a_tip():
    note = build_clipping("Walk daily", kind="Note", location="500")

    assert list_texts(parse_text(build_clipping("Simplify"), note)) == ["Simplify", "Walk daily"]


def test_truncated_note_is_counted():
    parsed_file = parse_text("Title,Tip,Note\nWalden,Simplify,", "a" * 10_001)

    assert count_skipped(parsed_file) == {"note_truncated": 1}


@pytest.mark.parametrize(
    ("highlight", "expected_text"),
    [
        ("word " * 30 + "ends. " + "more " * 40 + "here", "word " * 30 + "ends."),
        ("word " * 30 + "Dr. " + "more " * 40 + "here", "word " * 30 + "Dr." + " more" * 25 + "…"),
        ("学" * 200 + "。" + "习" * 200, "学" * 200 + "。"),
        ("😀" * 281, "😀" * 279 + "…"),
    ],
    ids=["sentence", "word", "chinese_sentence", "no_boundary"],
)
def test_long_highlight_is_kept_whole_with_its_opening_as_text(highlight, expected_text):
    [tip] = list_tips(parse_text(build_clipping(highlight)))

    assert (tip.text, tip.highlight_text) == (expected_text, highlight)


def test_highlight_of_280_code_points_is_not_shortened():
    [tip] = list_tips(parse_text(build_clipping("😀" * 280)))

    assert (tip.text, tip.highlight_text) == ("😀" * 280, None)
