import zoneinfo
from datetime import date, datetime

# An empty search path makes zoneinfo read the locked tzdata package, not the system's files.
zoneinfo.reset_tzpath(to=[])

TIMEZONE_NAMES = frozenset(zoneinfo.available_timezones())


def get_timezone(timezone_name: str) -> zoneinfo.ZoneInfo:
    return zoneinfo.ZoneInfo(timezone_name)


def get_local_date(now: datetime, timezone_name: str) -> date:
    return now.astimezone(get_timezone(timezone_name)).date()
