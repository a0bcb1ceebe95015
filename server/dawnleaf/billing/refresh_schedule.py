"""Decides when a subscription is next read from its billing platform."""

from datetime import datetime, timedelta

from dawnleaf.billing.verifier import SubscriptionState, SubscriptionStatus

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=5)
# The App Store renews in the day before expiry. Reading the renewal early leaves no gap in Pro.
RENEWAL_LEAD_TIME = timedelta(minutes=30)
# The Play Store serves a purchase token for this long after its expiry.
INACTIVE_POLLING_PERIOD = timedelta(days=60)


def compute_next_refresh_at(state: SubscriptionState, now: datetime) -> datetime | None:
    """Return the time of the next read, or None to stop polling."""
    if state.needs_acknowledgement:
        return now + RETRY_INTERVAL
    if state.status == SubscriptionStatus.SUSPENDED:
        return now + REFRESH_INTERVAL
    if state.status != SubscriptionStatus.ACTIVE or state.expires_at is None:
        return compute_inactive_refresh_at(state.expires_at, now)
    if state.expires_at <= now:
        # The billing platform has not yet reported whether the renewal succeeded.
        return now + RETRY_INTERVAL
    if state.expires_at - RENEWAL_LEAD_TIME <= now:
        return state.expires_at
    return min(now + REFRESH_INTERVAL, state.expires_at - RENEWAL_LEAD_TIME)


def compute_inactive_refresh_at(expires_at: datetime | None, now: datetime) -> datetime | None:
    """Poll an ended subscription for a while, since it can be restarted outside the app."""
    if expires_at is None or expires_at + INACTIVE_POLLING_PERIOD <= now:
        return None
    return now + REFRESH_INTERVAL
