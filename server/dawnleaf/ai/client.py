"""The interface between the server and an AI provider."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

MAX_CANDIDATE_COUNT = 20
INSIGHT_COUNT = 4
MAX_INSIGHT_TITLE_LENGTH = 80
MAX_INSIGHT_BODY_LENGTH = 600
# Replaces personal data in the arguments. The prompts explain it to the model.
REDACTION_PLACEHOLDER = "[removed]"


@dataclass(frozen=True)
class SourceTip:
    id: UUID
    text: str


@dataclass(frozen=True)
class GeneratedInsight:
    title: str
    body: str
    source_tip_ids: list[UUID]


class GenerationError(Exception):
    """The provider gave no valid output. The message holds no prompt or completion text."""


class UnknownBookError(GenerationError):
    """The provider does not know the book well enough to state its lessons."""


class AiClient(Protocol):
    """Callers take every argument from `build_provider_input`, which redacts it."""

    def generate_candidates(self, title: str, author: str | None) -> list[str]:
        """Return 1 to `MAX_CANDIDATE_COUNT` valid tip texts, or raise `GenerationError`."""

    def generate_insights(
        self,
        tips: Sequence[SourceTip],
        age: int | None,
        occupation: str | None,
        interests: Sequence[str],
    ) -> list[GeneratedInsight]:
        """Return `INSIGHT_COUNT` insights that cite only `tips`, or raise `GenerationError`."""
