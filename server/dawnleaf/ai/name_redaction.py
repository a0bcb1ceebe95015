"""Removal of a user's name from text. Both are folded first, so that "José" matches "JOSE"."""

import re
import unicodedata
from collections.abc import Sequence

from anyascii import anyascii

from dawnleaf.ai.client import REDACTION_PLACEHOLDER
from dawnleaf.ai.word_patterns import HAN_AND_HANGUL, LETTER

# Shorter parts are particles, and a pair of them ("de la") is ordinary text.
MIN_PAIRED_PART_LENGTH = 3
# A shorter part with an "s" is too often another word, as "Does" is for Doe.
MIN_INFLECTED_PART_LENGTH = 4
PART_SEPARATOR = r"(?:[\W_]{1,3})"
# "Don't" is one word, not the name Don.
WORD_END = rf"(?!{LETTER}|['\N{{RIGHT SINGLE QUOTATION MARK}}]t\b)"
ALTERNATIVE_SPELLINGS = str.maketrans(
    {"ä": "ae", "ö": "oe", "ü": "ue", "'": "", "\N{RIGHT SINGLE QUOTATION MARK}": ""}
)
UNSPACED_NAME_PATTERN = re.compile(rf"[{HAN_AND_HANGUL}]{{3,}}")


def is_single_name(name: str) -> bool:
    """Return whether `name` is a given or a family name alone."""
    return len(_split_name(name)) == 1 and not UNSPACED_NAME_PATTERN.search(name)


def redact_full_name(text: str, name: str) -> str:
    """Replace `name`, and two or more of its parts in any order, in any letter case."""
    patterns = []
    for parts in _list_spellings(name):
        if len("".join(parts)) > 1:
            patterns.append(f"{PART_SEPARATOR}?".join(parts))
        long_parts = [part for part in parts if len(part) >= MIN_PAIRED_PART_LENGTH]
        if len(long_parts) > 1:
            any_part = f"(?:{'|'.join(map(_build_part_pattern, long_parts))})"
            patterns.append(f"{any_part}(?:{PART_SEPARATOR}{any_part})+")
    return _redact_words(text, patterns, is_capital_required=False)


def redact_name_parts(text: str, name: str) -> str:
    """Replace each part of `name` that `text` has as a capitalised word, except initials."""
    parts = [part for parts in _list_spellings(name) for part in parts if len(part) > 1]
    # A Chinese, Japanese or Korean name is usually stored without a space between its parts.
    for unspaced_name in UNSPACED_NAME_PATTERN.findall(name):
        parts += [unspaced_name[:2], unspaced_name[-2:]]
    return _redact_words(text, list(map(_build_part_pattern, parts)), is_capital_required=True)


def _split_name(name: str) -> list[str]:
    """Return the runs of letters in `name`, folded. Combining marks count as letters."""
    return "".join(
        character if unicodedata.category(character).startswith(("L", "M")) else " "
        for character in _fold_text(name)
    ).split()


def _list_spellings(name: str) -> list[list[str]]:
    """Return the parts of `name` as stored, and as in "Mueller" or "OBrien"."""
    return [_split_name(name), _split_name(name.lower().translate(ALTERNATIVE_SPELLINGS))]


def _build_part_pattern(part: str) -> str:
    """Return a pattern for `part` that includes a plural or genitive "s"."""
    return f"{part}s?" if len(part) >= MIN_INFLECTED_PART_LENGTH else part


def _redact_words(text: str, patterns: Sequence[str], *, is_capital_required: bool) -> str:
    """Replace the whole words of `text` whose folded form matches one of `patterns`."""
    if not patterns:
        return text
    # The index in `text` of each folded character, and of the end.
    text_indexes = [index for index, character in enumerate(text) for _ in _fold_text(character)]
    text_indexes.append(len(text))
    matches = re.finditer(rf"(?<!{LETTER})(?:{'|'.join(patterns)}){WORD_END}", _fold_text(text))
    for match in reversed(list(matches)):
        start, end = text_indexes[match.start()], text_indexes[match.end()]
        # This is also true in scripts that have no capitals.
        is_capitalised = text[start] == text[start].title()
        if is_capitalised or not is_capital_required:
            text = text[:start] + REDACTION_PLACEHOLDER + text[end:]
    return text


def _fold_text(text: str) -> str:
    """Transliterate the cased letters of `text` to lower-case ASCII letters."""
    return "".join(
        anyascii(character).lower().strip("'")
        if character.lower() != character.upper()
        else character
        for character in text
    )
