"""The one statement that reads everything in `GET /today`.

A round trip costs more than the rest of that request, so related rows are nested as JSON, and
the statement is built once.
"""

from typing import Any

from sqlalchemy import Integer, ScalarSelect, bindparam, func, literal_column, select, true
from sqlalchemy.orm import aliased

from dawnleaf.ai.models import GenerationStatus, Insight
from dawnleaf.billing.entitlements import IS_PRO_USER
from dawnleaf.daily_selections.models import DailySelection
from dawnleaf.library.models import Book, Tip
from dawnleaf.users.models import User

# With a bound parameter as its LIMIT, PostgreSQL would plan the statement on every execution.
ONE_ROW = literal_column("1", Integer)

# The local date is unknown until the user's timezone has been read, so the statement takes the
# latest selection and the caller checks its date.
LatestSelection = aliased(
    DailySelection,
    select(DailySelection)
    .where(DailySelection.user_id == User.id, DailySelection.date <= bindparam("max_date"))
    .order_by(DailySelection.date.desc())
    .limit(ONE_ROW)
    .lateral(),
)


def _select_tips_as_json() -> ScalarSelect[Any]:
    selected = (
        func.unnest(LatestSelection.tip_ids)
        .table_valued("tip_id", with_ordinality="position")
        .render_derived()
    )
    # The LIMIT keeps this a primary key lookup per id, instead of a scan of the user's tips.
    tip = (
        select(Tip, Book.title.label("book_title"), Book.author.label("book_author"))
        .join(Book)
        .where(Tip.id == selected.c.tip_id, Tip.user_id == bindparam("user_id"))
        .limit(ONE_ROW)
        .lateral()
    )
    tips = func.json_agg(tip.table_valued()).aggregate_order_by(selected.c.position)
    return select(tips).join_from(selected, tip, true()).scalar_subquery()


def _select_ready_insights_as_json() -> ScalarSelect[Any]:
    insight = Insight.__table__.alias()
    return (
        select(func.json_agg(insight.table_valued()).aggregate_order_by(insight.c.position))
        .where(insight.c.user_id == User.id, insight.c.date == LatestSelection.date)
        .where(insight.c.status == GenerationStatus.READY)
        .scalar_subquery()
    )


TODAY_QUERY = (
    select(
        User.timezone,
        IS_PRO_USER.label("is_pro"),
        LatestSelection.date,
        LatestSelection.completed_at,
        LatestSelection.upcoming_tip_ids,
        (LatestSelection.checked_sync_version == User.sync_version).label("is_checked"),
        _select_tips_as_json().label("tips"),
        _select_ready_insights_as_json().label("ready_insights"),
    )
    .outerjoin_from(User, LatestSelection, true())
    .where(User.id == bindparam("user_id"))
)
