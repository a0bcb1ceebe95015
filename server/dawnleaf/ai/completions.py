"""Validation of chat completions against the output that the prompts ask for."""

import re
from typing import Annotated, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, ValidationError

from dawnleaf.ai.client import (
    INSIGHT_COUNT,
    MAX_INSIGHT_BODY_LENGTH,
    MAX_INSIGHT_TITLE_LENGTH,
    GenerationError,
)

CODE_FENCE_PATTERN = re.compile(r"^```(?:json)?(.*)```", re.DOTALL | re.IGNORECASE | re.MULTILINE)

# PostgreSQL cannot store NUL.
OutputText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]+$")]


class OutputModel(BaseModel):
    # Strict JSON schemas must forbid extra keys. Validation still ignores them.
    model_config = ConfigDict(json_schema_extra={"additionalProperties": False})


class CandidatesOutput(OutputModel):
    is_known_book: bool
    tips: list[OutputText]


class InsightOutput(OutputModel):
    title: Annotated[OutputText, Field(max_length=MAX_INSIGHT_TITLE_LENGTH)]
    body: Annotated[OutputText, Field(max_length=MAX_INSIGHT_BODY_LENGTH)]
    source_tip_ids: list[int] = Field(min_length=1)


class InsightsOutput(OutputModel):
    insights: list[InsightOutput] = Field(min_length=INSIGHT_COUNT, max_length=INSIGHT_COUNT)


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    finish_reason: str | None
    message: Message


class Completion(BaseModel):
    """The fields that we read. The openai library does not validate response bodies."""

    choices: list[Choice] = Field(min_length=1)


ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_completion(response_body: str, output_type: type[ModelT]) -> ModelT:
    """Return the content of `response_body` as `output_type`, or raise `GenerationError`."""
    choice = _validate_json(response_body, Completion).choices[0]
    if choice.message.refusal:
        raise GenerationError("message.refusal is set")
    if choice.finish_reason != "stop":
        raise GenerationError(f"finish_reason must be 'stop', got {choice.finish_reason!r}")
    content = choice.message.content or ""
    code_fence = CODE_FENCE_PATTERN.search(content)
    return _validate_json(code_fence[1] if code_fence else content, output_type)


def _validate_json(json_text: str, model_type: type[ModelT]) -> ModelT:
    try:
        return model_type.model_validate_json(json_text)
    except ValidationError as error:
        violations = [(detail["loc"], detail["type"]) for detail in error.errors()]
        # The ValidationError quotes json_text, which must not reach a log.
        raise GenerationError(f"invalid {model_type.__name__}: {violations}") from None
