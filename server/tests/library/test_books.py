from uuid import uuid4

import pytest

from tests.factories import create_book
from tests.support.responses import get_error, get_field_errors


def pull_books(client):
    return client.get("/sync").json()["books"]


def test_put_stores_every_book_field(client):
    fields = {
        "title": "Quiet Habits",
        "author": "An Author",
        "status": "read",
        "startedOn": "2026-11-01",
        "finishedOn": "2026-12-24",
        "isPaused": True,
        "createdAt": "2027-01-02T03:04:05Z",
    }

    client.put(f"/books/{uuid4()}", json=fields)

    [book] = pull_books(client)
    assert fields.items() <= book.items()


def test_put_to_an_existing_id_updates_that_book(client, session, user):
    book = create_book(session, user)

    client.put(f"/books/{book.id}", json={"title": "Essays"})

    assert [book["title"] for book in pull_books(client)] == ["Essays"]


def test_blank_author_is_stored_as_null(client):
    book = client.put(f"/books/{uuid4()}", json={"title": "Essays", "author": " "}).json()

    assert book["author"] is None


def test_patches_of_different_fields_both_apply(client, session, user):
    book = create_book(session, user)

    client.patch(f"/books/{book.id}", json={"title": "Essays"})
    client.patch(f"/books/{book.id}", json={"status": "reading"})

    [stored_book] = pull_books(client)
    assert (stored_book["title"], stored_book["status"]) == ("Essays", "reading")


def test_patch_with_null_clears_an_optional_field(client, session, user):
    book = create_book(session, user, author="An Author")

    assert client.patch(f"/books/{book.id}", json={"author": None}).json()["author"] is None


@pytest.mark.parametrize("method", ["PUT", "PATCH"])
@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", " \n", "too_short"),
        ("title", "\u200b", "too_short"),
        ("title", "x" * 201, "too_long"),
        ("title", None, "invalid"),
        ("author", "x" * 201, "too_long"),
        ("status", "abandoned", "invalid"),
        ("finishedOn", "yesterday", "invalid"),
    ],
)
def test_invalid_field_is_refused(client, method, field, value, expected_code):
    response = client.request(method, f"/books/{uuid4()}", json={"title": "Essays", field: value})

    assert get_field_errors(response) == {field: expected_code}


@pytest.mark.parametrize("created_at", ["0001-01-01T00:00:00+14:00", "2027-01-02T03:04:05"])
def test_out_of_range_or_naive_timestamp_is_refused(client, created_at):
    response = client.put(f"/books/{uuid4()}", json={"title": "Essays", "createdAt": created_at})

    assert get_field_errors(response) == {"createdAt": "invalid"}


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_unknown_book_is_not_found(client, method):
    response = client.request(method, f"/books/{uuid4()}", json={})

    assert get_error(response) == (404, "book_not_found")
