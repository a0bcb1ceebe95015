"""`AiClient` for any OpenAI-compatible chat completions endpoint."""

import json
from collections.abc import Mapping, Sequence
from pathlib import Path

from openai import APIError, APIStatusError, Omit, OpenAI, omit
from openai.types.chat.completion_create_params import ResponseFormat
from pydantic import BaseModel

from dawnleaf.ai.client import (
    MAX_CANDIDATE_COUNT,
    GeneratedInsight,
    GenerationError,
    SourceTip,
    UnknownBookError,
)
from dawnleaf.ai.completions import (
    CandidatesOutput,
    InsightOutput,
    InsightsOutput,
    ModelT,
    parse_completion,
)
from dawnleaf.ai.retry import ProviderStatusError, retry_once
from dawnleaf.ai.settings import AiSettings
from dawnleaf.library.schemas import MAX_TIP_LENGTH

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
CANDIDATES_PROMPT = (PROMPT_DIRECTORY / "candidates.md").read_text(encoding="utf-8")
INSIGHTS_PROMPT = (PROMPT_DIRECTORY / "insights.md").read_text(encoding="utf-8")


class ChatCompletionsClient:
    def __init__(self, settings: AiSettings) -> None:
        self._settings = settings
        self._openai = OpenAI(
            base_url=str(settings.ai_base_url),
            api_key=settings.ai_api_key.get_secret_value(),
            timeout=settings.ai_timeout_seconds,
            # retry_once also covers invalid output; the library's retries would multiply it.
            max_retries=0,
        )

    @retry_once
    def generate_candidates(self, title: str, author: str | None) -> list[str]:
        prompt_data = {"title": title, "author": author}
        output = self._request_output(CANDIDATES_PROMPT, prompt_data, CandidatesOutput)
        if not output.is_known_book:
            raise UnknownBookError("is_known_book is false")
        candidates = [text for text in output.tips if len(text) <= MAX_TIP_LENGTH]
        if not candidates:
            raise GenerationError(f"tips has no text of at most {MAX_TIP_LENGTH} characters")
        return candidates[:MAX_CANDIDATE_COUNT]

    @retry_once
    def generate_insights(
        self,
        tips: Sequence[SourceTip],
        age: int | None,
        occupation: str | None,
        interests: Sequence[str],
    ) -> list[GeneratedInsight]:
        # Models copy small integers more reliably than UUIDs, and no stored id leaves the server.
        tips_by_number = dict(enumerate(tips, start=1))
        prompt_data = {
            "tips": [{"id": number, "text": tip.text} for number, tip in tips_by_number.items()],
            "age": age,
            "occupation": occupation,
            "interests": interests,
        }
        output = self._request_output(INSIGHTS_PROMPT, prompt_data, InsightsOutput)
        return [_resolve_sources(insight, tips_by_number) for insight in output.insights]

    def _request_output(
        self, system_prompt: str, prompt_data: Mapping[str, object], output_type: type[ModelT]
    ) -> ModelT:
        # The library's errors are not chained, because a provider's message can quote the prompt.
        try:
            response = self._openai.chat.completions.with_raw_response.create(
                model=self._settings.ai_model,
                messages=[
                    {"role": "system", "content": system_prompt},
                    {"role": "user", "content": json.dumps(prompt_data, ensure_ascii=False)},
                ],
                response_format=self._build_response_format(output_type),
            )
        except APIStatusError as error:
            raise ProviderStatusError(error) from None
        except APIError as error:
            raise GenerationError(f"provider request raised {type(error).__name__}") from None
        return parse_completion(response.text, output_type)

    def _build_response_format(self, output_type: type[BaseModel]) -> ResponseFormat | Omit:
        match self._settings.ai_response_format:
            case "json_object":
                return {"type": "json_object"}
            case "json_schema":
                return {
                    "type": "json_schema",
                    "json_schema": {
                        "name": output_type.__name__,
                        "schema": output_type.model_json_schema(),
                        "strict": True,
                    },
                }
            case "none":
                return omit


def _resolve_sources(
    insight: InsightOutput, tips_by_number: Mapping[int, SourceTip]
) -> GeneratedInsight:
    numbers = dict.fromkeys(insight.source_tip_ids)
    if unknown_numbers := numbers.keys() - tips_by_number.keys():
        raise GenerationError(f"source_tip_ids has ids that were not sent: {unknown_numbers}")
    source_tip_ids = [tips_by_number[number].id for number in numbers]
    return GeneratedInsight(title=insight.title, body=insight.body, source_tip_ids=source_tip_ids)
