import re
import unicodedata

ELLIPSIS = "…"
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff\ufeff]")
LINE_BREAK_PATTERN = re.compile(r"\r\r?\n|[\r\x0b\x0c]")
# Three word characters before the stop exclude initials and most abbreviations ("Dr.", "e.g.").
SENTENCE_END_PATTERN = re.compile(
    r"(?<=\w{3})[.!?][\"'\u2019\u201d\u00bb)]?(?=\s)|[\u3002\uff01\uff1f][\u300d\u300f\u201d]?"
)
WORD_END_PATTERN = re.compile(r"\w(?=[,;:]?\s)")


def clean_text(text: str) -> str:
    """Return `text` trimmed, in NFC, with LF line breaks and without control characters."""
    printable_text = UNPRINTABLE_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text))
    return unicodedata.normalize("NFC", printable_text).replace("\xa0", " ").strip()


def clean_line(text: str) -> str:
    return " ".join(clean_text(text).split())


def shorten_text(text: str, max_length: int) -> str:
    """Return the opening of `text`, cut at a sentence or else a word, within `max_length`."""
    if len(text) <= max_length:
        return text
    sentence_end = find_last_match_end(SENTENCE_END_PATTERN, text, max_length)
    if sentence_end is not None:
        return text[:sentence_end]
    max_index = max_length - len(ELLIPSIS)
    return text[: find_last_match_end(WORD_END_PATTERN, text, max_index) or max_index] + ELLIPSIS


def find_last_match_end(pattern: re.Pattern[str], text: str, max_index: int) -> int | None:
    # A match in the first quarter would leave an opening that is too short to be useful.
    matches = pattern.finditer(text, max_index // 4, max_index + 1)
    return max((match.end() for match in matches if match.end() <= max_index), default=None)
