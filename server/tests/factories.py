"""Functions that insert and commit rows. Keyword arguments override any column."""

from datetime import date, timedelta
from uuid import uuid4

from dawnleaf.auth.models import RefreshTokenFamily
from dawnleaf.auth.tokens import REFRESH_TOKEN_LIFETIME
from dawnleaf.library.models import Book, BookStatus, Tip, TipSource
from dawnleaf.sync.versions import reserve_sync_version, reserve_sync_versions
from dawnleaf.users.models import Device, DevicePlatform, User
from dawnleaf.users.queries import lock_user
from tests.support.fakes import NOW

CREATED_AT = NOW - timedelta(days=60)


def create_user(session, **columns):
    defaults = {
        "email": f"user-{uuid4().hex}@example.com",
        "password_hash": "unusable",
        "name": "Test User",
        "date_of_birth": date(1990, 5, 17),
        "created_at": CREATED_AT,
    }
    return save_row(session, User(**defaults | columns))


def create_device(session, user, **columns):
    defaults = {
        "user_id": user.id,
        "device_id": str(uuid4()),
        "platform": DevicePlatform.IOS,
        "push_token": uuid4().hex,
        "registered_at": CREATED_AT,
    }
    return save_row(session, Device(**defaults | columns))


def create_token_family(session, user):
    family = RefreshTokenFamily(user_id=user.id, expires_at=NOW + REFRESH_TOKEN_LIFETIME)
    return save_row(session, family)


def create_book(session, user, **columns):
    defaults = {
        "id": uuid4(),
        "user_id": user.id,
        "title": "Walden",
        "author": "Henry David Thoreau",
        "status": BookStatus.READ,
        "created_at": CREATED_AT,
        "updated_at": CREATED_AT,
        "sync_version": reserve_sync_version(lock_user(session, user.id)),
    }
    return save_row(session, Book(**defaults | columns))


def create_tips(session, user, *, tip_count, book=None, **columns):
    book = book or create_book(session, user)
    tips = []
    for sync_version in reserve_sync_versions(lock_user(session, user.id), tip_count):
        defaults = {
            "id": uuid4(),
            "user_id": user.id,
            "book_id": book.id,
            "text": f"Tip {sync_version}",
            "source": TipSource.USER,
            "created_at": CREATED_AT,
            "updated_at": CREATED_AT,
            "sync_version": sync_version,
        }
        tips.append(Tip(**defaults | columns))
    session.add_all(tips)
    session.commit()
    return tips


def create_tip(session, user, *, book=None, **columns):
    return create_tips(session, user, tip_count=1, book=book, **columns)[0]


def save_row(session, row):
    session.add(row)
    session.commit()
    return row
