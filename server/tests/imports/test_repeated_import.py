import pytest

from dawnleaf.imports.comparison import compute_fingerprint
from tests.factories import create_book, create_tip
from tests.imports.support import (
    find_book_url,
    find_tip_url,
    import_file,
    preview_file,
    pull_library,
    pull_texts,
)

CONTENT = "Title,Tip\nWalden,Simplify\nWalden,Live deep\n"


def test_grown_file_adds_only_the_new_tip(client):
    import_file(client, CONTENT)

    result = import_file(client, CONTENT + "Walden,Walk daily")

    assert (result["addedBookCount"], result["addedTipCount"]) == (0, 1)


def test_edited_tip_is_not_imported_again(client):
    import_file(client, CONTENT)
    client.patch(find_tip_url(client, "Simplify"), json={"text": "Own less"})

    import_file(client, CONTENT)

    assert pull_texts(client) == ["Live deep", "Own less"]


def test_typed_tip_that_matched_the_file_is_not_imported_after_an_edit(client, session, user):
    create_tip(session, user, text="simplify")
    import_file(client, CONTENT)
    client.patch(find_tip_url(client, "simplify"), json={"text": "Own less"})

    import_file(client, CONTENT)

    assert pull_texts(client) == ["Live deep", "Own less"]


def test_renamed_book_is_not_imported_again(client):
    import_file(client, CONTENT)
    client.patch(find_book_url(client, "Walden"), json={"title": "Life in the Woods"})

    import_file(client, CONTENT)

    assert [book["title"] for book in pull_library(client)["books"]] == ["Life in the Woods"]


def test_tip_moved_to_another_book_counts_as_saved(client, session, user):
    import_file(client, CONTENT)
    other_book = create_book(session, user, title="Emma")
    client.patch(find_tip_url(client, "Simplify"), json={"bookId": str(other_book.id)})

    [book] = preview_file(client, CONTENT)["books"]

    assert book["savedTipCount"] == 2


def test_deleted_tip_is_skipped_with_its_reason(client):
    import_file(client, CONTENT)
    client.delete(find_tip_url(client, "Simplify"))

    result = import_file(client, CONTENT)

    assert pull_texts(client) == ["Live deep"]
    assert result["skipped"] == [{"reason": "deleted", "count": 1, "examples": ["Walden"]}]


def test_deleted_tip_is_restored_from_a_backup(client):
    import_file(client, CONTENT)
    backup = client.get("/export").content
    client.delete(find_tip_url(client, "Simplify"))

    import_file(client, backup)

    assert pull_texts(client) == ["Live deep", "Simplify"]


def test_row_copied_in_an_exported_csv_and_retitled_becomes_a_new_book(client):
    import_file(client, CONTENT)
    backup = client.get("/export", params={"format": "csv"}).text
    copied_row = backup.splitlines()[-1].replace("Walden", "Emma")

    assert import_file(client, backup + copied_row)["addedBookCount"] == 1


def test_deleted_book_can_be_imported_again(client):
    import_file(client, CONTENT)
    client.delete(find_book_url(client, "Walden"))

    assert import_file(client, CONTENT)["addedTipCount"] == 2


def test_import_does_not_change_saved_books_and_tips(client, session, user):
    create_tip(session, user, text="Simplify")
    library = pull_library(client)

    import_file(client, "Title,Tip,Note,Tags,Status\nWALDEN,SIMPLIFY,Try it,favorite,reading")

    assert pull_library(client) == library


@pytest.mark.parametrize(
    ("saved_author", "expected_book_count"),
    [("Thoreau, Henry David", 0), ("Thoreau", 0), (None, 0), ("B. F. Skinner", 1)],
)
def test_book_is_added_only_if_its_author_differs(
    client, session, user, saved_author, expected_book_count
):
    create_book(session, user, title="Walden", author=saved_author)

    result = import_file(client, "Title,Author,Tip\nwalden,Henry  David Thoreau,Simplify")

    assert result["addedBookCount"] == expected_book_count


def test_fingerprint_matches_the_digests_that_are_already_stored():
    fingerprint = compute_fingerprint("It\u2019s  CAFE\u0301 time.")

    assert fingerprint.hex() == "ae002fbfee12236e3808ab582252a890"
