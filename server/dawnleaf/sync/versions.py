"""Sync versions and tombstones. Every function takes a user returned by `lock_user`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert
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
    rows = [
        {
            "id": entity_id,
            "user_id": locked_user.id,
            "entity_type": entity_type,
            "sync_version": version,
        }
        for entity_id, version in zip(entity_ids, versions, strict=True)
    ]
    if rows:
        session.execute(insert(Tombstone), rows)
