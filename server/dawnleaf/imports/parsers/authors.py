import re

from dawnleaf.imports.parsers.text import clean_line

PLACEHOLDER_NAMES = {"", "unknown", "unknown author", "n/a"}
# With more than one word before the comma, "Terry Pratchett, Neil Gaiman" would also match.
INVERTED_NAME_PATTERN = re.compile(r"([^\s,]+), (?!(?:Jr|Sr|Inc|Ph\.?D|M\.?D)\b)([^,]+)")


def format_authors(authors: str) -> str:
    """Turn "Richards, Mark; Ford, Neal" into "Mark Richards, Neal Ford"."""
    names = (clean_line(name) for name in authors.split(";"))
    return ", ".join(
        restore_name_order(name) for name in names if name.casefold() not in PLACEHOLDER_NAMES
    )


def restore_name_order(name: str) -> str:
    match = INVERTED_NAME_PATTERN.fullmatch(name)
    return f"{match[2]} {match[1]}" if match else name
