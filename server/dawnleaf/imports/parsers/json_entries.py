import json

from dawnleaf.imports.errors import MalformedFileError, UnsupportedFormatError
from dawnleaf.imports.limits import check_entry_count

# An entry is one object, and its text may hold a few brackets.
MAX_BRACKETS_PER_ENTRY = 5


def load_json_object(text: str) -> dict[str, object]:
    # Millions of empty containers fit in the size limit, and would take 25 times that in memory.
    check_entry_count((text.count("{") + text.count("[")) // MAX_BRACKETS_PER_ENTRY)
    try:
        root: dict[str, object] = json.loads(text, strict=False)
    except json.JSONDecodeError as error:
        raise MalformedFileError(error.lineno, error.msg) from error
    except (RecursionError, ValueError) as error:
        raise UnsupportedFormatError from error
    return root


def count_entries(books: list[object], entries_key: str) -> int:
    """Count the items under `entries_key` in each of `books`. A book without any counts once."""
    entry_lists = (book.get(entries_key) if isinstance(book, dict) else None for book in books)
    return sum(max(1, len(entries)) if isinstance(entries, list) else 1 for entries in entry_lists)
