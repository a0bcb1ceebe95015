from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import uuid4

import pytest

from dawnleaf.imports import service
from tests.factories import create_book, create_tip
from tests.imports.support import (
    build_clipping,
    import_file,
    preview_file,
    pull_library,
    pull_texts,
    upload_file,
)

CONTENT = "Title,Tip\nWalden,Simplify\nWalden,Live deep\nEmma,Be kind\n"
UPLOAD_PATHS = ["/imports", "/imports/preview"]
REFUSED_FILES = {
    "import_file_empty": (422, "Title,Tip\n"),
    "import_format_unsupported": (422, b"%PDF-1.7\n\x81\x8d\xff\x00"),
    "import_columns_missing": (422, "Title,Takeaway\nWalden,Simplify"),
    "import_file_malformed": (422, '{"title": "Walden", "entries": ['),
    "import_version_unsupported": (422, '{"format": "dawnleaf", "version": 2, "books": []}'),
    "import_date_ambiguous": (422, "Title,Status,Finished\nWalden,read,01/02/2024"),
    "import_too_many_entries": (413, "Title,Tip\n" + "a,b\n" * 100_001),
    "import_file_too_large": (413, b"a" * (20 * 1024 * 1024 + 1)),
}


def test_preview_reports_new_saved_and_skipped_entries(client, session, user):
    create_tip(session, user, book=create_book(session, user), text="Simplify")
    content = "".join(
        [build_clipping("Simplify"), build_clipping("a" * 300), build_clipping("", kind="Bookmark")]
    )

    assert preview_file(client, content) == {
        "format": "kindle_clippings",
        "books": [
            {
                "index": 0,
                "title": "Walden",
                "author": "Henry David Thoreau",
                "status": "read",
                "isInLibrary": True,
                "newTipCount": 1,
                "savedTipCount": 1,
                "longTipCount": 1,
                "sampleTips": ["a" * 279 + "…"],
            }
        ],
        "skipped": [{"reason": "bookmark", "count": 1, "examples": ["Walden"]}],
    }


def test_preview_stores_nothing(client):
    preview_file(client, CONTENT)

    assert pull_library(client)["books"] == []


def test_import_adds_tips_with_source_imported(client):
    result = import_file(client, CONTENT)

    assert (result["addedBookCount"], result["addedTipCount"]) == (2, 3)
    assert [tip["source"] for tip in pull_library(client)["tips"]] == ["imported"] * 3


def test_each_imported_row_takes_its_own_sync_version(client):
    import_file(client, CONTENT)

    library = pull_library(client)
    assert [row["syncVersion"] for row in library["books"] + library["tips"]] == [1, 2, 3, 4, 5]


def test_import_publishes_a_change(client, services, user):
    import_file(client, CONTENT)

    assert services.event_publisher.changed_user_ids == [user.id]


def test_import_adds_only_the_selected_books(client):
    import_file(client, CONTENT, bookIndexes="1")

    assert pull_texts(client) == ["Be kind"]


@pytest.mark.parametrize("book_indexes", ["0,2", "-1", "first"])
def test_invalid_selection_is_refused(client, book_indexes):
    response = upload_file(client, CONTENT, bookIndexes=book_indexes)

    assert response.json()["fieldErrors"][0]["field"] == "bookIndexes"


@pytest.mark.parametrize(
    ("date_order", "expected_date"), [("day_first", "2024-02-01"), ("month_first", "2024-01-02")]
)
def test_date_order_resolves_an_ambiguous_date(client, date_order, expected_date):
    import_file(client, "Title,Status,Finished\nWalden,read,01/02/2024", dateOrder=date_order)

    assert pull_library(client)["books"][0]["finishedOn"] == expected_date


@pytest.mark.parametrize("expected_code", REFUSED_FILES)
def test_refused_file_names_the_cause_and_stores_nothing(client, expected_code):
    expected_status, content = REFUSED_FILES[expected_code]

    response = upload_file(client, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert pull_library(client)["books"] == []


def test_failure_after_inserting_books_stores_nothing(client, monkeypatch):
    monkeypatch.setattr(service, "insert_tips", Mock(side_effect=MemoryError))

    with pytest.raises(MemoryError):
        upload_file(client, CONTENT)

    assert pull_library(client)["books"] == []


def test_repeated_idempotency_key_returns_the_first_result(client):
    headers = {"Idempotency-Key": str(uuid4())}
    first_result = import_file(client, CONTENT, headers=headers)

    assert import_file(client, CONTENT, headers=headers) == first_result


def test_concurrent_imports_of_one_file_add_each_tip_once(client):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: import_file(client, CONTENT), range(4)))

    assert pull_texts(client) == ["Be kind", "Live deep", "Simplify"]


def test_preview_ignores_another_users_library(client, other_client):
    import_file(other_client, CONTENT)

    books = preview_file(client, CONTENT)["books"]

    assert [(book["isInLibrary"], book["savedTipCount"]) for book in books] == [(False, 0)] * 2


def test_import_ignores_another_users_import_with_the_same_key(client, other_client):
    headers = {"Idempotency-Key": str(uuid4())}
    import_file(other_client, CONTENT, headers=headers)

    import_file(client, CONTENT, headers=headers)

    assert pull_texts(client) == pull_texts(other_client) == ["Be kind", "Live deep", "Simplify"]


@pytest.mark.parametrize("path", UPLOAD_PATHS)
def test_upload_requires_a_token(anonymous_client, path):
    assert upload_file(anonymous_client, CONTENT, path=path).status_code == 401
