import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from dawnleaf.ai.models import GenerationKind, GenerationStatus
from dawnleaf.library.schemas import BookAuthor, BookTitle
from dawnleaf.schemas import Schema


class InsightStatus(StrEnum):
    """Why a date has no insights, or how far their generation is."""

    LOCKED = auto()
    CONSENT_REQUIRED = auto()
    TOO_FEW_TIPS = auto()
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class InsightRead(Schema):
    id: UUID
    date: dt.date
    position: int
    title: str
    body: str
    source_tip_ids: list[UUID]
    """May include tips that have since been deleted."""
    status: GenerationStatus


class CandidatesCreate(Schema):
    title: BookTitle
    author: BookAuthor | None = None


class CandidatesRead(Schema):
    candidates: list[str]


class GenerationLogEntry(Schema):
    kind: GenerationKind
    date: dt.date
    count: int


class GenerationLogRead(Schema):
    date: dt.date
    candidate_limit: int
    """The number of candidate generations allowed per local date."""
    remaining_candidate_count: int
    entries: list[GenerationLogEntry]
