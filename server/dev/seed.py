"""The development accounts, whose profiles and libraries are in seed_accounts.toml."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy.orm import Session

from dawnleaf.ai.client import SourceTip
from dawnleaf.ai.models import GenerationStatus, Insight
from dawnleaf.auth.hashing import hash_password
from dawnleaf.daily_selections.models import DailySelection
from dawnleaf.daily_selections.queries import list_tips
from dawnleaf.daily_selections.service import get_or_create_selection, mark_selection_shown
from dawnleaf.library.models import BookStatus
from dawnleaf.library.schemas import BookUpsert, TipUpsert
from dawnleaf.library.service import upsert_book, upsert_tip
from dawnleaf.services import Services
from dawnleaf.users.age import compute_age
from dawnleaf.users.models import User
from dawnleaf.users.queries import find_user_by_email
from dawnleaf.users.schemas import UserPatch
from dawnleaf.users.service import patch_user, register_user
from dev.fake_ai_client import compose_insights
from dev.subscriptions import grant_subscription

ACCOUNTS_PATH = Path(__file__).with_name("seed_accounts.toml")
PASSWORD = "dawnleaf-dev"
FAVORITE_INTERVAL = 5


class SeedBook(BaseModel):
    title: str
    author: str
    started_days_ago: int
    finished_days_ago: int | None = None
    tips: list[str]


class SeedAccount(BaseModel):
    email: str
    is_pro: bool
    history_day_count: int
    skipped_days_ago: list[int]
    profile: UserPatch
    books: list[SeedBook]


def seed_accounts(services: Services) -> None:
    """Create each account that does not exist yet."""
    now = services.clock.get_now()
    document = tomllib.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))
    for account in map(SeedAccount.model_validate, document["accounts"]):
        with services.session_factory.begin() as session:
            if find_user_by_email(session, account.email):
                continue
            user = register_user(
                session,
                email=account.email,
                password_hash=hash_password(services.settings, PASSWORD),
                now=now - timedelta(days=max(book.started_days_ago for book in account.books)),
            )
            patch_user(session, locked_user=user, patch=account.profile, now=user.created_at)
            for book in account.books:
                _seed_book(session, user, book, now)
            _seed_history(session, user, account, now)
        if account.is_pro:
            grant_subscription(services, user.id)


def _seed_book(session: Session, user: User, seed_book: SeedBook, now: datetime) -> None:
    started_at = now - timedelta(days=seed_book.started_days_ago)
    fields = BookUpsert(
        title=seed_book.title, author=seed_book.author, started_on=started_at.date()
    )
    if seed_book.finished_days_ago is not None:
        fields.status = BookStatus.READ
        fields.finished_on = now.date() - timedelta(days=seed_book.finished_days_ago)
    book = upsert_book(session, locked_user=user, book_id=uuid4(), fields=fields, now=started_at)
    for index, text in enumerate(seed_book.tips):
        upsert_tip(
            session,
            locked_user=user,
            tip_id=uuid4(),
            fields=TipUpsert(
                book_id=book.id, text=text, is_favorite=index % FAVORITE_INTERVAL == 1
            ),
            now=started_at + timedelta(days=index),
        )


def _seed_history(session: Session, user: User, account: SeedAccount, now: datetime) -> None:
    random = Random(account.email)
    for days_ago in range(account.history_day_count, 0, -1):
        if days_ago in account.skipped_days_ago:
            continue
        opened_at = now - timedelta(days=days_ago)
        selection = get_or_create_selection(
            session, locked_user=user, local_date=opened_at.date(), now=opened_at, random=random
        )
        mark_selection_shown(session, locked_user=user, selection=selection)
        selection.completed_at = opened_at
        if account.is_pro:
            _seed_insights(session, user, selection)


def _seed_insights(session: Session, user: User, selection: DailySelection) -> None:
    tips = list_tips(session, user_id=user.id, tip_ids=selection.tip_ids)
    insights = compose_insights(
        [SourceTip(tip.id, tip.text) for tip in tips],
        compute_age(user.date_of_birth, selection.date) if user.date_of_birth else None,
        user.occupation,
        user.interests,
    )
    session.add_all(
        Insight(
            user_id=user.id,
            date=selection.date,
            position=position,
            title=insight.title,
            body=insight.body,
            source_tip_ids=insight.source_tip_ids,
            status=GenerationStatus.READY,
        )
        for position, insight in enumerate(insights, start=1)
    )
