"""The base class and field types of every request and response body."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticKnownError, PydanticUseDefault

WITHOUT_NUL_PATTERN = r"^[^\x00]*$"
# Control and format characters, combining marks and separators.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Mn", "Zl", "Zp", "Zs"}
# The Hangul fillers and the empty Braille pattern.
BLANK_GLYPHS = "\u115f\u1160\u3164\uffa0\u2800"

# PostgreSQL cannot store NUL or a lone surrogate. The pattern refuses the first, and Pydantic
# refuses the second in any constrained string. Lengths count code points after trimming.
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=WITHOUT_NUL_PATTERN)]

# The bounds keep a value representable as a `datetime` after conversion to any timezone.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
]


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        use_attribute_docstrings=True,
    )


def convert_empty_to_none(text: str | None) -> str | None:
    return text or None


def use_default_if_empty(value: object) -> object:
    if value == "":
        raise PydanticUseDefault
    return value


def check_text_is_visible(text: str) -> str:
    if all(
        unicodedata.category(character) in INVISIBLE_CATEGORIES or character in BLANK_GLYPHS
        for character in text
    ):
        raise PydanticKnownError("string_too_short", {"min_length": 1})
    return text


EMPTY_AS_NONE = AfterValidator(convert_empty_to_none)
EMPTY_AS_DEFAULT = BeforeValidator(use_default_if_empty)
NOT_BLANK = AfterValidator(check_text_is_visible)
