import datetime as dt
from uuid import UUID

from pydantic import Field

from dawnleaf.ai.schemas import InsightRead, InsightStatus
from dawnleaf.daily_selections.models import SELECTION_SIZE
from dawnleaf.library.schemas import TipRead
from dawnleaf.schemas import Schema, Timestamp


class TodayTip(TipRead):
    book_title: str
    book_author: str | None


class TodayRead(Schema):
    date: dt.date
    tips: list[TodayTip]
    completed_at: dt.datetime | None
    insights: list[InsightRead]
    insight_status: InsightStatus
    upcoming_tip_ids: list[UUID]
    """Five ids for each of the next seven days, for offline use. A small library's ids repeat."""


class DailySelectionRead(Schema):
    date: dt.date
    tip_ids: list[UUID]
    """Tips deleted after that date are still listed."""
    completed_at: dt.datetime | None


class DailySelectionUpsert(Schema):
    tip_ids: list[UUID] = Field(max_length=SELECTION_SIZE)
    completed_at: Timestamp | None = None
