"""Another user's id behaves like an unknown id."""

from uuid import uuid4

import pytest

from tests.factories import create_book, create_tip
from tests.support.responses import get_error


@pytest.fixture
def foreign_tip(session, other_user):
    return create_tip(session, other_user)


@pytest.mark.parametrize("path_template", ["/tips/{tip.id}", "/books/{tip.book_id}"])
@pytest.mark.parametrize(
    ("method", "expected_status"), [("PUT", 200), ("PATCH", 404), ("DELETE", 404)]
)
def test_write_to_another_users_id_does_not_change_their_library(
    client, other_client, session, user, foreign_tip, path_template, method, expected_status
):
    initial_library = other_client.get("/sync").json()
    body = {"title": "Changed", "text": "Changed", "bookId": str(create_book(session, user).id)}

    response = client.request(method, path_template.format(tip=foreign_tip), json=body)

    assert response.status_code == expected_status
    assert other_client.get("/sync").json() == initial_library


@pytest.mark.parametrize("method", ["PUT", "PATCH"])
def test_tip_cannot_reference_another_users_book(client, session, user, foreign_tip, method):
    tip = create_tip(session, user)

    body = {"bookId": str(foreign_tip.book_id), "text": "Start small"}
    response = client.request(method, f"/tips/{tip.id}", json=body)

    assert get_error(response) == (404, "book_not_found")


def test_deleting_a_book_keeps_another_users_book_with_the_same_id(
    client, other_client, session, user, foreign_tip
):
    book = create_book(session, user, id=foreign_tip.book_id)
    initial_library = other_client.get("/sync").json()

    client.delete(f"/books/{book.id}").raise_for_status()

    assert other_client.get("/sync").json() == initial_library


def test_another_users_tombstone_does_not_block_an_id(client, other_client, foreign_tip):
    other_client.delete(f"/books/{foreign_tip.book_id}").raise_for_status()

    assert client.put(f"/books/{foreign_tip.book_id}", json={"title": "Essays"}).status_code == 200


def test_another_users_idempotency_key_does_not_suppress_a_write(client, other_client):
    headers = {"Idempotency-Key": str(uuid4())}
    other_client.put(f"/books/{uuid4()}", json={"title": "Walden"}, headers=headers)

    response = client.put(f"/books/{uuid4()}", json={"title": "Essays"}, headers=headers)

    assert response.json()["title"] == "Essays"
