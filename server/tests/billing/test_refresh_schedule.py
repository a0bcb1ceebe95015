from datetime import timedelta

import pytest

from dawnleaf.billing.refresh_schedule import compute_next_refresh_at
from dawnleaf.billing.verifier import MONTHLY_PRODUCT_ID, SubscriptionState, SubscriptionStatus
from tests.support.fakes import NOW


def build_state(status, time_to_expiry):
    return SubscriptionState(
        original_transaction_id="1",
        product_id=MONTHLY_PRODUCT_ID,
        purchaser_id=None,
        status=status,
        expires_at=NOW + time_to_expiry,
        in_trial=False,
        will_renew=True,
    )


@pytest.mark.parametrize(
    ("status", "time_to_expiry", "expected_delay"),
    [
        (SubscriptionStatus.ACTIVE, timedelta(days=30), timedelta(days=1)),
        (SubscriptionStatus.ACTIVE, timedelta(hours=2), timedelta(minutes=90)),
        (SubscriptionStatus.ACTIVE, timedelta(minutes=30), timedelta(minutes=30)),
        (SubscriptionStatus.ACTIVE, timedelta(0), timedelta(minutes=5)),
        (SubscriptionStatus.SUSPENDED, timedelta(days=-90), timedelta(days=1)),
        (SubscriptionStatus.EXPIRED, timedelta(days=-59), timedelta(days=1)),
    ],
)
def test_next_refresh_depends_on_status_and_expiry(status, time_to_expiry, expected_delay):
    assert compute_next_refresh_at(build_state(status, time_to_expiry), NOW) == NOW + expected_delay


def test_polling_stops_sixty_days_after_expiry():
    state = build_state(SubscriptionStatus.EXPIRED, timedelta(days=-60))

    assert compute_next_refresh_at(state, NOW) is None
