from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from dawnleaf.schemas import EMPTY_AS_NONE, NOT_BLANK, Schema, Timestamp, TrimmedText
from dawnleaf.timezones import TIMEZONE_NAMES
from dawnleaf.users.models import DevicePlatform, PushEnvironment


def check_timezone_name(timezone_name: str) -> str:
    if timezone_name not in TIMEZONE_NAMES:
        raise ValueError(f"timezone must be an IANA name, got {timezone_name!r}")
    return timezone_name


UserName = Annotated[TrimmedText, Field(min_length=1, max_length=100), NOT_BLANK]
Occupation = Annotated[TrimmedText, Field(max_length=100), EMPTY_AS_NONE]
Interest = Annotated[TrimmedText, Field(min_length=1, max_length=40), NOT_BLANK]
Interests = Annotated[list[Interest], Field(max_length=10)]
ReminderTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimezoneName = Annotated[
    TrimmedText,
    Field(max_length=64, examples=["Europe/Berlin"]),
    AfterValidator(check_timezone_name),
]
DeviceId = Annotated[TrimmedText, Field(min_length=1, max_length=128)]
PushTokenText = Annotated[str, Field(max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")]


class UserRead(Schema):
    id: UUID
    email: str
    name: str | None
    date_of_birth: date | None
    occupation: str | None
    interests: list[str]
    timezone: str
    reminder_time: str
    has_ai_consent: bool
    ai_consent_at: datetime | None
    is_profile_complete: bool
    created_at: datetime


class UserPatch(Schema):
    name: UserName | MISSING = MISSING
    date_of_birth: date | MISSING = MISSING
    occupation: Occupation | MISSING | None = MISSING
    interests: Interests | MISSING = MISSING
    timezone: TimezoneName | MISSING = MISSING
    reminder_time: ReminderTime | MISSING = MISSING
    ai_consent_at: Timestamp | MISSING | None = MISSING
    has_ai_consent: bool | MISSING = MISSING
    """Sets an empty `aiConsentAt` to the server's time if true, and clears it if false."""


class DeviceUpsert(Schema):
    device_id: DeviceId
    platform: DevicePlatform
    timezone: TimezoneName
    push_token: PushTokenText | None = None
    """Without a token, the device's stored token is removed."""
    push_environment: PushEnvironment = PushEnvironment.PRODUCTION
