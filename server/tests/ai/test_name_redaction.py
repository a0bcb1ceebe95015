from uuid import uuid4

import pytest

from dawnleaf.ai.client import SourceTip
from dawnleaf.ai.provider_input import build_provider_input
from dawnleaf.users.models import User
from tests.support.fakes import TODAY


def build_input(name, **fields):
    return build_provider_input(User(name=name, interests=[]), local_date=TODAY, **fields)


def redact_tip(text, name):
    return build_input(name, tips=[SourceTip(id=uuid4(), text=text)]).tips[0].text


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
        ("A+B [x] Lee", "a+b [x] lee"),
        ("Jose Nunez", "josé núñez"),
        ("Jörg Müller", "joerg mueller"),
        ("Søren Łukasz", "soren lukasz"),
        ("Nguyễn Văn Đức", "nguyen van duc"),
        ("Игорь Петров", "igor petrov"),
        ("Will Turner", "turner, will"),
        ("Will Turner", "will tur\N{SOFT HYPHEN}ner"),
        ("Dr. Will A. Turner 🌿", "will turner"),
    ],
)
def test_full_name_is_removed_in_any_spelling(name, text):
    assert redact_tip(f"Note to {text}: rest.", name) == "Note to [removed]: rest."


def test_full_name_is_removed_from_text_without_spaces():
    assert redact_tip("私は山田太郎です", "山田 太郎") == "私は[removed]です"


@pytest.mark.parametrize(
    ("name", "text", "expected_text"),
    [
        ("Will Turner", "Ask Will.", "Ask [removed]."),
        ("will turner", "Ask Will.", "Ask [removed]."),
        ("Will Turner", "Read TURNER's notes.", "Read [removed]'s notes."),
        ("Mary-Jane Lee", "Call Jane.", "Call [removed]."),
        ("山田 太郎", "山田さんに聞く", "[removed]さんに聞く"),
        ("山田太郎", "山田さんに聞く", "[removed]さんに聞く"),
        ("王小明", "问小明", "问[removed]"),
        ("김민수", "민수에게", "[removed]에게"),
        ("will_turner", "Ask Will.", "Ask [removed]."),
        ("Jose Nunez", "Ask José.", "Ask [removed]."),
        ("Sean O'Brien", "Ask OBrien.", "Ask [removed]."),
        ("Jörg Müller", "Müllers Idee", "[removed] Idee"),
    ],
)
def test_capitalised_name_part_is_removed(name, text, expected_text):
    assert redact_tip(text, name) == expected_text


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Will Turner", "You will improve 1% a day."),
        ("Will Turner", "Willpower runs out."),
        ("Will A. Turner", "A habit takes time, and so will a skill."),
        ("A", "A habit is a vote."),
        ("Don Lee", "Don't stop."),
        ("John Doe", "Does it matter?"),
        ("Ana de la Cruz", "Sal de la rutina."),
    ],
)
def test_ordinary_word_is_not_taken_for_a_name(name, text):
    assert redact_tip(text, name) == text


@pytest.mark.parametrize("name", ["", "..."])
def test_name_without_parts_removes_nothing(name):
    assert redact_tip("Start small...", name) == "Start small..."


@pytest.mark.parametrize("name", ["James", "James Turner"])
def test_author_with_the_users_first_name_is_kept(name):
    assert build_input(name, author="James Clear").author == "James Clear"


@pytest.mark.parametrize("name", ["James", "James Turner", "山田太郎"])
def test_user_as_the_author_is_removed(name):
    assert build_input(name, author=name).author == "[removed]"
