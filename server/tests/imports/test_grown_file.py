import pytest

from tests.imports.support import build_clipping, find_tip_url, import_file, pull_texts

CLIPPINGS = build_clipping("Start small today")
READWISE_HEADER = "Book Title,Location,Highlight\n"


def list_reasons(result):
    return [group["reason"] for group in result["skipped"]]


@pytest.mark.parametrize("resized_text", ["Start small", "Start small today, and often"])
def test_highlight_resized_after_an_import_is_reported_and_not_added(client, resized_text):
    import_file(client, CLIPPINGS)

    result = import_file(client, CLIPPINGS + build_clipping(resized_text))

    assert pull_texts(client) == ["Start small today"]
    assert "resized" in list_reasons(result)


def test_resized_highlight_of_an_edited_tip_is_not_added(client):
    import_file(client, CLIPPINGS)
    client.patch(find_tip_url(client, "Start small today"), json={"text": "Begin"})

    import_file(client, CLIPPINGS + build_clipping("Start small"))

    assert pull_texts(client) == ["Begin"]


def test_resized_highlight_is_recognised_in_a_file_without_its_earlier_version(client):
    import_file(client, READWISE_HEADER + "Walden,10,Start small today")

    import_file(client, READWISE_HEADER + "Walden,10,Start small")

    assert pull_texts(client) == ["Start small today"]


def test_resized_highlight_is_added_once_the_saved_tip_is_deleted(client):
    import_file(client, CLIPPINGS)
    client.delete(find_tip_url(client, "Start small today"))

    import_file(client, CLIPPINGS + build_clipping("Start small"))

    assert pull_texts(client) == ["Start small"]


@pytest.mark.parametrize(("text", "location"), [("Walk daily", "10-12"), ("Start small", "90")])
def test_highlight_with_another_text_or_location_is_added(client, text, location):
    import_file(client, CLIPPINGS)

    result = import_file(client, CLIPPINGS + build_clipping(text, location=location))

    assert result["addedTipCount"] == 1


def test_note_written_after_an_import_is_reported(client):
    import_file(client, CLIPPINGS)

    result = import_file(client, CLIPPINGS + build_clipping("Try it", kind="Note", location="12"))

    assert list_reasons(result) == ["note_on_saved_tip"]


def test_note_that_is_already_saved_is_not_reported(client):
    content = CLIPPINGS + build_clipping("Try it", kind="Note", location="12")
    import_file(client, content)

    assert list_reasons(import_file(client, content)) == []
