from dawnleaf.imports.parsers.detection import parse_file

WALDEN = "Walden (Thoreau, Henry David)"
TIMESTAMP = "Added on Monday, 4 January 2027 07:15:00"


def build_clipping(text, *, kind="Highlight", location="10-12", title=WALDEN, metadata=None):
    metadata = metadata or f"- Your {kind} on Location {location} | {TIMESTAMP}"
    return f"{title}\n{metadata}\n\n{text}\n==========\n"


def parse_text(*parts, date_order=None):
    return parse_file("".join(parts).encode(), date_order)


def list_tips(parsed_file):
    return [tip for book in parsed_file.books for tip in book.tips]


def list_texts(parsed_file):
    return [tip.text for tip in list_tips(parsed_file)]


def count_skipped(parsed_file):
    return {group.reason: group.count for group in parsed_file.skipped.list_groups()}


def upload_file(client, content, *, path="/imports", headers=None, **fields):
    return client.post(path, files={"file": ("upload", content)}, data=fields, headers=headers)


def import_file(client, content, **options):
    return upload_file(client, content, **options).raise_for_status().json()


def preview_file(client, content, **options):
    return import_file(client, content, path="/imports/preview", **options)


def pull_library(client):
    return client.get("/sync").raise_for_status().json()


def pull_texts(client):
    return sorted(tip["text"] for tip in pull_library(client)["tips"])


def find_tip_url(client, text):
    return next(f"/tips/{tip['id']}" for tip in pull_library(client)["tips"] if tip["text"] == text)


def find_book_url(client, title):
    books = pull_library(client)["books"]
    return next(f"/books/{book['id']}" for book in books if book["title"] == title)
