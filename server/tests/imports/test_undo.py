from uuid import uuid4

import pytest

from tests.imports.support import (
    find_book_url,
    find_tip_url,
    import_file,
    pull_library,
    pull_texts,
)

CONTENT = "Title,Tip\nWalden,Simplify\nWalden,Live deep\nEmma,Be kind\n"


@pytest.fixture
def import_url(client, clock):
    result = import_file(client, CONTENT)
    clock.advance_time(minutes=1)
    return f"/imports/{result['id']}"


def pull_titles(client):
    return [book["title"] for book in pull_library(client)["books"]]


def test_undo_replaces_the_added_rows_with_tombstones(client, import_url):
    client.delete(import_url)

    library = client.get("/sync", params={"cursor": 5}).json()
    assert pull_titles(client) == []
    assert len(library["tombstones"]) == 5


@pytest.mark.parametrize("changes", [{"text": "Own less"}, {"isFavorite": True}])
def test_undo_keeps_an_edited_tip_with_its_book(client, import_url, changes):
    client.patch(find_tip_url(client, "Simplify"), json=changes)

    result = client.delete(import_url).json()

    assert pull_titles(client) == ["Walden"]
    assert result == {
        "removedBookCount": 1,
        "removedTipCount": 2,
        "keptBookCount": 1,
        "keptTipCount": 1,
    }


def test_undo_keeps_a_later_tip(client, import_url):
    book_id = find_book_url(client, "Emma").removeprefix("/books/")
    client.put(f"/tips/{uuid4()}", json={"bookId": book_id, "text": "Listen first"})

    client.delete(import_url)

    assert pull_texts(client) == ["Listen first"]


def test_undo_keeps_an_edited_book(client, import_url):
    client.patch(find_book_url(client, "Emma"), json={"author": "Jane Austen"})

    client.delete(import_url)

    assert pull_titles(client) == ["Emma"]


def test_undo_removes_tips_that_were_only_shown(client, import_url):
    client.get("/today").raise_for_status()

    client.delete(import_url)

    assert pull_texts(client) == []


@pytest.mark.usefixtures("import_url")
def test_undo_keeps_what_an_earlier_import_added(client):
    later_result = import_file(client, CONTENT + "Emma,Listen first")

    client.delete(f"/imports/{later_result['id']}")

    assert pull_texts(client) == ["Be kind", "Live deep", "Simplify"]


def test_import_after_undo_adds_all_but_the_kept_tip(client, import_url):
    client.patch(find_tip_url(client, "Simplify"), json={"text": "Own less"})
    client.delete(import_url)

    result = import_file(client, CONTENT)

    assert result["addedTipCount"] == 2
    assert pull_texts(client) == ["Be kind", "Live deep", "Own less"]


def test_repeated_undo_does_not_affect_a_later_import(client, import_url):
    client.delete(import_url)
    import_file(client, CONTENT)

    assert client.delete(import_url).json()["removedTipCount"] == 0


def test_another_user_cannot_undo_the_import(client, other_client, import_url):
    response = other_client.delete(import_url)

    assert response.status_code == 404
    assert len(pull_texts(client)) == 3
