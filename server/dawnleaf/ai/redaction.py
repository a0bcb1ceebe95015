"""Removal of contact details and a user's name from text."""

import re
import unicodedata

PLACEHOLDER = "[removed]"
MIN_PHONE_DIGIT_COUNT = 7

# Thai, Japanese, Chinese and Korean put no space between a name and the next word or particle,
# so their letters do not continue a word.
UNSPACED_SCRIPTS = r"\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af"
LETTER = rf"[^\W\d_{UNSPACED_SCRIPTS}]"
ALPHANUMERIC = rf"[^\W{UNSPACED_SCRIPTS}]"

DOMAIN_LABELS = rf"(?<!{ALPHANUMERIC})(?:(?:{ALPHANUMERIC}|-)+\.)+"
# A bare domain needs a known suffix, or "small.Then", typed without its space, would be one.
DOMAIN_SUFFIXES = (
    "com|org|net|edu|gov|info|biz|io|ai|app|dev|blog|xyz|site|online|co|me|tv|eu|uk|de|fr|es|it|"
    "nl|ch|at|be|se|no|dk|fi|pl|cz|pt|ie|ru|ua|tr|us|ca|mx|br|ar|cl|au|nz|in|jp|cn|kr|za"
)
CJK_PUNCTUATION = r"\N{FULLWIDTH COMMA}\N{IDEOGRAPHIC COMMA}\N{IDEOGRAPHIC FULL STOP}"
URL_TAIL = rf"[^\s{CJK_PUNCTUATION}]+(?<![.,;:!?)\]'\"”])"
AT_SIGN = r"[@\N{FULLWIDTH COMMERCIAL AT}]"
CONTACT_PATTERN = re.compile(
    rf"""
    # URL
      (?i:\b[a-z]+://|https?://|www\.){URL_TAIL}
    # e-mail address
    | (?:{ALPHANUMERIC}|[.+%'-])+{AT_SIGN}[\w-]+(?:\.(?:{ALPHANUMERIC}|-)+)*
    # handle
    | {AT_SIGN}\w+(?:[.@-]\w+)*
    # domain with a path
    | {DOMAIN_LABELS}[a-zA-Z]{{2,}}/{URL_TAIL}
    # bare domain
    | {DOMAIN_LABELS}(?:{DOMAIN_SUFFIXES}|{DOMAIN_SUFFIXES.upper()})(?!{ALPHANUMERIC})
    """,
    re.VERBOSE,
)

# National formats count too, and a user's region is unknown, so any long digit run is a match.
DIGIT_SEPARATOR = r"[\s()./\N{HYPHEN}-\N{EM DASH}\N{FULLWIDTH HYPHEN-MINUS}-]"
DIGIT_RUN_PATTERN = re.compile(rf"\(?\+?\d(?:{DIGIT_SEPARATOR}{{0,3}}\d)+")
NON_PHONE_NUMBER_PATTERN = re.compile(
    r"""\(?(?:
      (?:1\d|20)\d\d\s?[-\N{EN DASH}]\s?(?:1\d|20)\d\d  # year range
    | (?:19|20)\d\d-[01]\d-[0-3]\d                      # ISO date
    | [0-3]?\d[./][0-3]?\d[./](?:19|20)\d\d             # date
    | [1-9]\d{0,2}(?:[\s.]\d00)?(?:[\s.]000)+           # round amount
    | \d(?:-\d){1,8}                                    # countdown
    )""",
    re.VERBOSE,
)
NAME_SEPARATOR_PATTERN = re.compile(r"[\s.,'\N{RIGHT SINGLE QUOTATION MARK}\"()・-]+")


def redact_contact_details(text: str) -> str:
    """Replace the e-mail addresses, URLs, handles and phone numbers in `text`."""
    return DIGIT_RUN_PATTERN.sub(_redact_digit_run, CONTACT_PATTERN.sub(PLACEHOLDER, text))


def redact_full_name(text: str, name: str) -> str:
    """Replace `name` in `text`, in any letter case and with any separators between its parts."""
    part_patterns = [_build_part_pattern(part) for part in _split_name(name)]
    if not part_patterns:
        return text
    return _compile_whole_word(r"[\W_]{0,3}".join(part_patterns)).sub(PLACEHOLDER, _compose(text))


def redact_name_parts(text: str, name: str) -> str:
    """Replace each part of `name` where `text` has it as a word that is not in lower case."""
    part_patterns = [_build_part_pattern(part) for part in _split_name(name) if len(part) > 1]
    if not part_patterns:
        return text
    return _compile_whole_word("|".join(part_patterns)).sub(
        lambda match: match[0] if match[0].islower() else PLACEHOLDER, _compose(text)
    )


def _redact_digit_run(match: re.Match[str]) -> str:
    digit_count = sum(character.isdigit() for character in match[0])
    if digit_count < MIN_PHONE_DIGIT_COUNT or NON_PHONE_NUMBER_PATTERN.fullmatch(match[0]):
        return match[0]
    return PLACEHOLDER


def _split_name(name: str) -> list[str]:
    return [part for part in NAME_SEPARATOR_PATTERN.split(_compose(name)) if part]


def _build_part_pattern(part: str) -> str:
    """Return a pattern for `part` as stored, without its accents, and with ß written as ss."""
    decomposed = unicodedata.normalize("NFD", part)
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return f"(?:{'|'.join(map(re.escape, [part, unaccented, part.casefold()]))})"


def _compile_whole_word(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"(?<!{LETTER})(?:{pattern})(?!{LETTER})", re.IGNORECASE)


def _compose(text: str) -> str:
    return unicodedata.normalize("NFC", text)
