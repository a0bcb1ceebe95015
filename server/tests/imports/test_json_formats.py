import json

import pytest

from tests.imports.support import count_skipped, list_texts, parse_text

KOREADER_DOCUMENT = {
    "title": "Tales",
    "author": "Jacob Grimm\nWilhelm Grimm",
    "file": "/mnt/onboard/tales.epub",
    "entries": [{"text": "Be kind", "note": "Always", "page": 12, "chapter": "One", "time": 1}],
}
VERSION_1_BOOK = {
    "id": "5b0f0c0e-0000-4000-8000-000000000001",
    "title": "Walden",
    "author": "Thoreau, Henry David",
    "status": "reading",
    "startedOn": "2026-01-02",
    "finishedOn": "2026-03-04",
    "isPaused": True,
    "createdAt": "2026-01-02T10:00:00Z",
    "updatedAt": "2026-03-04T10:00:00Z",
    "tips": [
        {
            "id": "5b0f0c0e-0000-4000-8000-000000000002",
            "text": "Simplify",
            "source": "generated",
            "highlightText": "Simplify, simplify.",
            "note": "Try it",
            "sourceLocation": "Page 3",
            "isFavorite": True,
            "isHidden": True,
            "lastShownOn": "2026-05-06",
            "shownCount": 4,
            "createdAt": "2026-01-03T10:00:00Z",
            "updatedAt": "2026-01-04T10:00:00Z",
        }
    ],
}


@pytest.mark.parametrize("root", [KOREADER_DOCUMENT, {"documents": [KOREADER_DOCUMENT]}])
def test_koreader_document_is_read_without_its_device_path(root):
    [book] = parse_text(json.dumps(root)).books

    assert book.model_dump(exclude_defaults=True) == {
        "title": "Tales",
        "author": "Jacob Grimm, Wilhelm Grimm",
        "tips": [{"text": "Be kind", "note": "Always", "sourceLocation": "Page 12 · One"}],
    }


@pytest.mark.parametrize("invalid_entry", [None, "text", {"text": ["list"]}])
def test_invalid_koreader_entry_is_counted(invalid_entry):
    root = {"title": "Tales", "entries": [invalid_entry, {"text": "Be kind"}]}

    parsed_file = parse_text(json.dumps(root))

    assert list_texts(parsed_file) == ["Be kind"]
    assert count_skipped(parsed_file) == {"malformed": 1}


def test_characters_that_postgresql_cannot_store_are_removed():
    root = {"title": "Tales", "entries": [{"text": "Be\x00 kind\ud800"}]}

    assert list_texts(parse_text(json.dumps(root))) == ["Be kind"]


def test_version_1_export_is_read_whole():
    root = {"format": "dawnleaf", "version": 1, "books": [VERSION_1_BOOK]}

    [book] = parse_text(json.dumps(root)).books

    assert book.model_dump(mode="json") == VERSION_1_BOOK


def test_invalid_tip_in_an_export_does_not_exclude_the_others():
    book = {"title": "Walden", "tips": [{"text": ""}, {"text": "Simplify"}]}

    parsed_file = parse_text(json.dumps({"format": "dawnleaf", "version": 1, "books": [book]}))

    assert list_texts(parsed_file) == ["Simplify"]
    assert count_skipped(parsed_file) == {"malformed": 1}


def test_koreader_times_decide_which_version_is_later():
    entries = [
        {"text": "Start small", "page": 3, "time": 9},
        {"text": "Start small today", "page": 3, "time": 5},
    ]

    parsed_file = parse_text(json.dumps({"title": "Walden", "entries": entries}))

    assert list_texts(parsed_file) == ["Start small"]
