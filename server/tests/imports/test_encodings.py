import pytest

from dawnleaf.imports.parsers.detection import parse_file
from tests.imports.support import build_clipping, list_texts


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
@pytest.mark.parametrize("text", ["€5 à côté", "Cien años de coração", "It\u2019s simple", "één"])
def test_western_text_is_decoded_from_each_excel_encoding(encoding, text):
    assert list_texts(parse_file(f"title,tip\nWalden,{text}".encode(encoding))) == [text]


@pytest.mark.parametrize(
    ("encoding", "text"),
    [("cp932", "吾輩は猫である。名前はまだ無い"), ("gb18030", "千里之行。始于足下。知人者智")],
)
def test_east_asian_code_pages_are_decoded(encoding, text):
    assert list_texts(parse_file(f"title,tip\nWalden,{text}\n".encode(encoding))) == [text]


def test_first_accent_at_the_end_of_a_large_file_is_decoded():
    content = "title,tip\n" + f"Walden,{'a' * 200}\n" * 2000 + "Walden,Café au lait\n"

    assert list_texts(parse_file(content.encode("cp1252")))[-1] == "Café au lait"


def test_file_truncated_inside_a_character_is_still_utf_8():
    content = build_clipping("“Café” très bon").encode() + "“".encode()[:2]

    assert list_texts(parse_file(content)) == ["“Café” très bon"]
