from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from dawnleaf.users.models import Device, User
from dawnleaf.users.schemas import DeviceUpsert

# Each reinstall registers a new device id and never removes the previous one.
MAX_DEVICES_PER_USER = 10


def upsert_device(
    session: Session, *, locked_user: User, fields: DeviceUpsert, now: datetime
) -> None:
    if fields.push_token:
        _release_push_token(session, fields.push_token)
    columns = fields.model_dump(by_alias=False, exclude={"timezone"})
    session.merge(Device(user_id=locked_user.id, registered_at=now, **columns))
    _delete_oldest_devices(session, locked_user.id)


def delete_device(session: Session, *, user_id: UUID, device_id: str) -> None:
    session.execute(delete(Device).where(Device.user_id == user_id, Device.device_id == device_id))


def _delete_oldest_devices(session: Session, user_id: UUID) -> None:
    devices = select(Device).filter_by(user_id=user_id).order_by(Device.registered_at.desc())
    session.delete_all(session.scalars(devices.offset(MAX_DEVICES_PER_USER)))


def _release_push_token(session: Session, push_token: str) -> None:
    """Take `push_token` from whichever account holds it, so that a device has one recipient."""
    # The advisory lock serializes two accounts that register the same token concurrently.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(push_token, 0))))
    session.execute(update(Device).where(Device.push_token == push_token).values(push_token=None))
