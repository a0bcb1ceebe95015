"""The local wall times of the daily jobs."""

from datetime import UTC, date, datetime, time, timedelta

from dawnleaf.timezones import get_local_date, get_timezone

INSIGHTS_TIME = time(5)
PUSH_TIME = time(7)
# The dispatch of 10:00 still sends a push, 3 hours late.
PUSH_CUTOFF_TIME = time(10, 1)


def get_local_time(now: datetime, timezone_name: str) -> time:
    return now.astimezone(get_timezone(timezone_name)).time()


def compute_next_run_at(now: datetime, timezone_name: str, local_time: time) -> datetime:
    """Return the first UTC instant after `now` at which `timezone_name` reads `local_time`."""
    local_date = get_local_date(now, timezone_name)
    run_at = _convert_to_utc(local_date, local_time, timezone_name)
    if run_at > now:
        return run_at
    return _convert_to_utc(local_date + timedelta(days=1), local_time, timezone_name)


def _convert_to_utc(local_date: date, local_time: time, timezone_name: str) -> datetime:
    return datetime.combine(local_date, local_time, get_timezone(timezone_name)).astimezone(UTC)
