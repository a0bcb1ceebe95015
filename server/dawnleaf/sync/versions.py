"""Sync versions and tombstones. Every function takes a user returned by `lock_user`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Uuid, func, insert, literal, select
from sqlalchemy.orm import Session

from dawnleaf.sync.models import EntityType, Tombstone
from dawnleaf.users.models import User


def reserve_sync_versions(locked_user: User, version_count: int) -> range:
    """Return one new version for each changed row.

    The user's row lock makes versions commit in ascending order, so a pull cursor skips none.
    """
    first_version = locked_user.sync_version + 1
    locked_user.sync_version += version_count
    return range(first_version, first_version + version_count)


def reserve_sync_version(locked_user: User) -> int:
    return reserve_sync_versions(locked_user, 1).start


def create_tombstones(
    session: Session, *, locked_user: User, entity_type: EntityType, entity_ids: Sequence[UUID]
) -> None:
    versions = reserve_sync_versions(locked_user, len(entity_ids))
    # Two array parameters make this one short statement for any number of rows.
    session.execute(
        insert(Tombstone).from_select(
            ["id", "sync_version", "user_id", "entity_type"],
            select(
                func.unnest(literal(list(entity_ids), ARRAY(Uuid))),
                func.unnest(literal(list(versions), ARRAY(BigInteger))),
                literal(locked_user.id),
                literal(entity_type.value),
            ),
        )
    )
