"""The base class and field types of every request and response body."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

WITHOUT_NUL_PATTERN = r"^[^\x00]*$"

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
