from datetime import date

import pytest

from dawnleaf.library.models import BookStatus, TipSource
from tests.factories import create_book, create_tip, create_tips
from tests.imports.support import find_tip_url, import_file, pull_library
from tests.support.fakes import NOW


@pytest.fixture
def library(session, user):
    """A library that uses every field, with a repeated tip and a repeated book without tips."""
    book = create_book(
        session,
        user,
        title="=Walden",
        author="Thoreau, Henry David",
        status=BookStatus.READING,
        started_on=date(2026, 1, 2),
        finished_on=date(2026, 3, 4),
        is_paused=True,
        updated_at=NOW,
    )
    create_tip(
        session,
        user,
        book=book,
        text='=1+1, "quoted"\r\n日本語 😀',
        source=TipSource.GENERATED,
        highlight_text="Long passage." * 50,
        note="'-note",
        source_location="@ page 3",
        is_favorite=True,
        is_hidden=True,
        last_shown_on=date(2026, 5, 6),
        shown_count=4,
        updated_at=NOW.replace(microsecond=123456),
    )
    create_tips(session, user, book=book, tip_count=2, text="Simplify")
    create_book(session, user, title="Emma", author=None)
    create_book(session, user, title="Emma", author=None)


def pull_rows_without_ids(client):
    library = pull_library(client)
    titles = {book["id"]: book["title"] for book in library["books"]}
    rows = [
        row | {"id": None, "syncVersion": None, "bookId": titles.get(row.get("bookId"))}
        for row in library["books"] + library["tips"]
    ]
    return sorted(rows, key=str)


@pytest.mark.usefixtures("library")
@pytest.mark.parametrize("export_format", ["json", "csv"])
def test_export_restores_every_field_in_another_account(client, other_client, export_format):
    content = client.get("/export", params={"format": export_format}).content

    import_file(other_client, content)

    assert pull_rows_without_ids(other_client) == pull_rows_without_ids(client)


def test_restored_rows_have_new_ids(client, other_client, session, user):
    tip = create_tip(session, user)

    import_file(other_client, client.get("/export").content)

    [restored_tip] = pull_library(other_client)["tips"]
    assert restored_tip["id"] != str(tip.id)
    assert restored_tip["bookId"] != str(tip.book_id)


@pytest.mark.usefixtures("library")
@pytest.mark.parametrize("export_format", ["json", "csv"])
def test_export_adds_nothing_to_its_own_account(client, export_format):
    content = client.get("/export", params={"format": export_format}).content

    result = import_file(client, content)

    assert (result["addedBookCount"], result["addedTipCount"]) == (0, 0)


def test_backup_does_not_duplicate_a_tip_edited_since(client, session, user):
    create_tip(session, user, text="Simplify")
    backup = client.get("/export").content
    client.patch(find_tip_url(client, "Simplify"), json={"text": "Own less"}).raise_for_status()

    assert import_file(client, backup)["addedTipCount"] == 0


@pytest.mark.usefixtures("library")
@pytest.mark.parametrize("export_format", ["json", "csv", "markdown"])
def test_export_holds_only_the_users_own_library(client, other_client, export_format):
    params = {"format": export_format}

    assert "Simplify" in client.get("/export", params=params).text
    assert "Simplify" not in other_client.get("/export", params=params).raise_for_status().text


def test_export_is_a_dated_attachment(client):
    response = client.get("/export", params={"format": "markdown"})

    assert (
        response.headers["Content-Disposition"] == 'attachment; filename="dawnleaf-2027-01-09.md"'
    )


def test_export_requires_a_token(anonymous_client):
    assert anonymous_client.get("/export").status_code == 401
