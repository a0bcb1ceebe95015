from uuid import uuid4

import pytest

from tests.factories import create_book, create_tip
from tests.support.concurrency import run_concurrently


@pytest.fixture
def headers():
    return {"Idempotency-Key": str(uuid4())}


@pytest.mark.parametrize("method", ["PUT", "PATCH"])
@pytest.mark.parametrize(
    ("path_template", "field"), [("/tips/{tip.id}", "text"), ("/books/{tip.book_id}", "title")]
)
def test_replay_does_not_overwrite_a_later_edit(
    client, session, user, headers, method, path_template, field
):
    tip = create_tip(session, user)
    path = path_template.format(tip=tip)
    body = {"bookId": str(tip.book_id), field: "First edit"}
    client.request(method, path, json=body, headers=headers)
    client.patch(path, json={field: "Later edit"})

    response = client.request(method, path, json=body, headers=headers)

    assert response.json()[field] == "Later edit"


def test_replay_after_a_deletion_succeeds_without_restoring_the_row(client, headers):
    path = f"/books/{uuid4()}"
    client.put(path, json={"title": "Essays"}, headers=headers)
    client.delete(path)

    response = client.put(path, json={"title": "Essays"}, headers=headers)

    assert (response.status_code, response.json()) == (200, None)


def test_concurrent_replays_apply_once(client, headers):
    path = f"/books/{uuid4()}"

    responses = run_concurrently(
        lambda: client.put(path, json={"title": "Essays"}, headers=headers), call_count=10
    )

    assert {response.json()["syncVersion"] for response in responses} == {1}


def test_refused_write_does_not_consume_its_key(client, session, user, headers):
    book_id, path = uuid4(), f"/tips/{uuid4()}"
    body = {"bookId": str(book_id), "text": "Start small"}
    assert client.put(path, json=body, headers=headers).status_code == 404
    create_book(session, user, id=book_id)

    response = client.put(path, json=body, headers=headers)

    assert response.json()["text"] == "Start small"


def test_replay_publishes_no_second_change(client, services, user, headers):
    path = f"/books/{uuid4()}"
    client.put(path, json={"title": "Essays"}, headers=headers)

    client.put(path, json={"title": "Essays"}, headers=headers)

    assert services.event_publisher.changed_user_ids == [user.id]
