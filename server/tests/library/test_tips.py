import json
from uuid import uuid4

import pytest

from tests.factories import create_book, create_tip
from tests.support.responses import get_error, get_field_errors


@pytest.fixture
def book(session, user):
    return create_book(session, user)


def put_tip(client, book_id, **fields):
    # `json.dumps` escapes a lone surrogate, which the client's own encoder would refuse.
    body = json.dumps({"bookId": str(book_id), **fields})
    return client.put(
        f"/tips/{uuid4()}", content=body, headers={"Content-Type": "application/json"}
    )


def test_put_stores_every_tip_field(client, book):
    fields = {
        "text": "Start small",
        "source": "imported",
        "highlightText": "Start small, and keep going.",
        "note": "For Mondays",
        "sourceLocation": "Page 12",
        "isFavorite": True,
        "isHidden": True,
        "createdAt": "2027-01-02T03:04:05Z",
    }

    put_tip(client, book.id, **fields)

    [tip] = client.get("/sync").json()["tips"]
    assert fields.items() <= tip.items()


@pytest.mark.parametrize("character", ["x", "語", "🌅"])
def test_length_limit_counts_code_points_after_trimming(client, book, character):
    tip = put_tip(client, book.id, text=f"  {character * 280}\n").json()

    assert tip["text"] == character * 280


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param(" \t\n", "too_short", id="blank"),
        pytest.param("\u200b \ufeff\u2060", "too_short", id="zero-width characters"),
        pytest.param("\u3164\u2800", "too_short", id="blank glyphs"),
        pytest.param("x" * 281, "too_long", id="281 characters"),
        pytest.param("a\x00b", "invalid", id="NUL"),
        pytest.param("a\ud83cb", "invalid", id="lone surrogate"),
    ],
)
def test_invalid_text_is_refused(client, book, text, expected_code):
    assert get_field_errors(put_tip(client, book.id, text=text)) == {"text": expected_code}


def test_zero_width_joiner_inside_an_emoji_is_kept(client, book):
    assert put_tip(client, book.id, text="👩\u200d🚀").json()["text"] == "👩\u200d🚀"


def test_missing_text_is_refused(client, book):
    assert get_field_errors(put_tip(client, book.id)) == {"text": "required"}


def test_tip_under_an_unknown_book_is_refused(client):
    assert get_error(put_tip(client, uuid4(), text="Start small")) == (404, "book_not_found")


def test_patch_keeps_omitted_fields(client, session, user):
    tip = create_tip(session, user, text="Start small", is_hidden=True)

    patched_tip = client.patch(f"/tips/{tip.id}", json={"isFavorite": True}).json()

    expected_fields = {"text": "Start small", "isHidden": True, "isFavorite": True}
    assert expected_fields.items() <= patched_tip.items()


def test_patch_sets_the_edit_time(client, session, user):
    tip = create_tip(session, user)

    patched_tip = client.patch(f"/tips/{tip.id}", json={"text": "Edited"}).json()

    assert patched_tip["updatedAt"] == "2027-01-09T12:00:00Z"


def test_patch_moves_a_tip_to_another_book(client, session, user, book):
    tip = create_tip(session, user)

    patched_tip = client.patch(f"/tips/{tip.id}", json={"bookId": str(book.id)}).json()

    assert patched_tip["bookId"] == str(book.id)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_unknown_tip_is_not_found(client, method):
    assert get_error(client.request(method, f"/tips/{uuid4()}", json={})) == (404, "tip_not_found")
