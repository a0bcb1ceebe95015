from concurrent.futures import ThreadPoolExecutor
from random import Random
from uuid import uuid4

import pytest
from sqlalchemy import select

from dawnleaf.library.models import Book, Tip
from tests.factories import create_book, create_tip, create_tips
from tests.support.responses import get_field_errors, get_ids


class Replica:
    """A device's copy of the library: the sync version of each row, by id."""

    def __init__(self, client, *, page_size):
        self._client = client
        self._parameters = {"cursor": 0, "limit": page_size}
        self.versions_by_id = {}

    def pull_all_pages(self):
        pages = []
        while not pages or pages[-1]["hasMore"]:
            page = self._client.get("/sync", params=self._parameters).json()
            for row in page["books"] + page["tips"]:
                self.versions_by_id[row["id"]] = row["syncVersion"]
            for tombstone in page["tombstones"]:
                self.versions_by_id.pop(tombstone["id"], None)
            self._parameters["cursor"] = page["cursor"]
            pages.append(page)
        return pages


def get_stored_versions(session):
    rows = [*session.scalars(select(Book)), *session.scalars(select(Tip))]
    return {str(row.id): row.sync_version for row in rows}


def write_random_changes(client, seed):
    random = Random(seed)
    for _ in range(12):
        book_id, tip_id = uuid4(), uuid4()
        book_path, tip_path = f"/books/{book_id}", f"/tips/{tip_id}"
        body = {"title": "Title", "text": "Text", "bookId": str(book_id)}
        client.put(book_path, json=body).raise_for_status()
        client.put(tip_path, json=body).raise_for_status()
        method, path = random.choice(["PATCH", "DELETE"]), random.choice([book_path, tip_path])
        client.request(method, path, json=body).raise_for_status()


def test_pull_returns_only_changes_after_the_cursor(client, session, user):
    edited_tip, _ = create_tips(session, user, tip_count=2)
    cursor = client.get("/sync").json()["cursor"]
    client.patch(f"/tips/{edited_tip.id}", json={"text": "Edited"})

    page = client.get("/sync", params={"cursor": cursor}).json()

    assert get_ids(page["books"] + page["tips"]) == get_ids([edited_tip])


def test_pull_without_changes_keeps_the_cursor(client, session, user):
    tip = create_tip(session, user)

    page = client.get("/sync", params={"cursor": tip.sync_version}).json()

    assert (page["tips"], page["cursor"], page["hasMore"]) == ([], tip.sync_version, False)


@pytest.mark.parametrize("page_size", [1, 3, 7, 8, 9])
def test_pages_contain_each_row_once(client, session, user, page_size):
    tips = create_tips(session, user, tip_count=7)

    pages = Replica(client, page_size=page_size).pull_all_pages()

    assert [tip["id"] for page in pages for tip in page["tips"]] == get_ids(tips)


def test_each_page_reports_the_remaining_row_count(client, session, user):
    tips = create_tips(session, user, tip_count=7)
    client.delete(f"/tips/{tips[0].id}")

    pages = Replica(client, page_size=3).pull_all_pages()

    assert [page["remainingCount"] for page in pages] == [5, 2, 0]


def test_pull_excludes_the_rows_of_other_users(client, other_client, session, user, other_user):
    books = [create_book(session, user) for _ in range(4)]
    foreign_tips = create_tips(session, other_user, tip_count=2)
    other_client.delete(f"/tips/{foreign_tips[0].id}")

    page = client.get("/sync").json()

    assert get_ids(page["books"] + page["tips"] + page["tombstones"]) == get_ids(books)


@pytest.mark.parametrize(
    ("parameter", "value"), [("limit", 0), ("limit", 5001), ("cursor", -1), ("cursor", "next")]
)
def test_invalid_parameter_is_refused(client, parameter, value):
    response = client.get("/sync", params={parameter: value})

    assert get_field_errors(response) == {parameter: "invalid"}


def test_paging_reader_misses_no_change_of_concurrent_writers(client, session):
    replica = Replica(client, page_size=3)

    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(write_random_changes, client, seed) for seed in range(5)]
        while not all(writer.done() for writer in writers):
            replica.pull_all_pages()
    replica.pull_all_pages()

    assert [writer.exception() for writer in writers] == [None] * 5
    assert replica.versions_by_id == get_stored_versions(session)


def test_empty_cursor_and_limit_pull_from_the_start(client, session, user):
    book = create_book(session, user)

    page = client.get("/sync?cursor=&limit=").json()

    assert get_ids(page["books"]) == get_ids([book])
