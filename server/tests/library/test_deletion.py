from uuid import uuid4

import pytest

from dawnleaf.library.deletion import delete_tips
from dawnleaf.users.queries import lock_user
from tests.factories import create_book, create_tip, create_tips
from tests.support.responses import get_error, get_ids


def test_deleted_tip_is_replaced_by_a_tombstone(client, session, user):
    tip = create_tip(session, user)

    client.delete(f"/tips/{tip.id}")

    page = client.get("/sync").json()
    assert page["tips"] == []
    assert page["tombstones"] == [{"id": str(tip.id), "entityType": "tip", "syncVersion": 3}]


def test_book_deletion_leaves_tombstones_for_the_book_and_its_tips(client, session, user):
    book = create_book(session, user)
    tips = create_tips(session, user, book=book, tip_count=2)

    client.delete(f"/books/{book.id}")

    assert set(get_ids(client.get("/sync").json()["tombstones"])) == set(get_ids([book, *tips]))


def test_book_deletion_keeps_only_the_tips_of_other_books(client, session, user):
    deleted_tip = create_tip(session, user)
    kept_tip = create_tip(session, user)

    client.delete(f"/books/{deleted_tip.book_id}")

    assert get_ids(client.get("/sync").json()["tips"]) == get_ids([kept_tip])


@pytest.mark.parametrize("method", ["PUT", "PATCH"])
def test_write_to_a_deleted_tip_is_refused(client, session, user, method):
    tip = create_tip(session, user)
    client.delete(f"/tips/{tip.id}")

    body = {"bookId": str(tip.book_id), "text": "Stale edit"}
    response = client.request(method, f"/tips/{tip.id}", json=body)

    assert get_error(response) == (410, "tip_deleted")


@pytest.mark.parametrize("method", ["PUT", "PATCH"])
def test_write_to_a_deleted_book_is_refused(client, session, user, method):
    book = create_book(session, user)
    client.delete(f"/books/{book.id}")

    response = client.request(method, f"/books/{book.id}", json={"title": "Stale edit"})

    assert get_error(response) == (410, "book_deleted")


def test_new_tip_under_a_deleted_book_is_refused(client, session, user):
    book = create_book(session, user)
    client.delete(f"/books/{book.id}")

    response = client.put(f"/tips/{uuid4()}", json={"bookId": str(book.id), "text": "Orphan"})

    assert get_error(response) == (410, "book_deleted")


@pytest.mark.parametrize("path_template", ["/tips/{tip.id}", "/books/{tip.book_id}"])
def test_second_deletion_succeeds(client, session, user, path_template):
    path = path_template.format(tip=create_tip(session, user))
    client.delete(path)

    assert client.delete(path).status_code == 204


def test_bulk_deletion_accepts_more_ids_than_a_statement_has_parameters(client, session, user):
    tip = create_tip(session, user)
    tip_ids = [tip.id, *(uuid4() for _ in range(70_000))]

    delete_tips(session, locked_user=lock_user(session, user.id), tip_ids=tip_ids)
    session.commit()

    assert get_ids(client.get("/sync").json()["tombstones"]) == get_ids([tip])
