"""The transaction around each write from a device's queue."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Header
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawnleaf.services import Services
from dawnleaf.sync.models import AppliedMutation
from dawnleaf.users.models import User
from dawnleaf.users.queries import lock_user

IdempotencyKey = Annotated[
    UUID | None,
    Header(
        alias="Idempotency-Key",
        description="A request that repeats a committed key changes nothing and succeeds.",
    ),
]


class MutationContext(NamedTuple):
    session: Session
    locked_user: User
    is_replay: bool


@contextmanager
def begin_mutation(
    services: Services, user_id: UUID, idempotency_key: UUID | None
) -> Iterator[MutationContext]:
    """Lock the user, commit `idempotency_key` with the block's writes, then publish the change."""
    with services.session_factory.begin() as session:
        user = lock_user(session, user_id)
        is_new = idempotency_key is None or _insert_key(session, user_id, idempotency_key)
        yield MutationContext(session, user, is_replay=not is_new)
    if is_new:
        services.event_publisher.publish_change(user_id)


def _insert_key(session: Session, user_id: UUID, idempotency_key: UUID) -> bool:
    """Return False if the key is already stored."""
    inserted_key = session.scalar(
        insert(AppliedMutation)
        .values(user_id=user_id, idempotency_key=idempotency_key)
        .on_conflict_do_nothing()
        .returning(AppliedMutation.idempotency_key)
    )
    return inserted_key is not None
