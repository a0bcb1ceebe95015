"""The interface through which the server reads subscriptions from a billing platform."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

MONTHLY_PRODUCT_ID = "app.dawnleaf.pro.monthly"
YEARLY_PRODUCT_ID = "app.dawnleaf.pro.yearly"
PRODUCT_IDS = frozenset({MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID})


class BillingPlatform(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    """Grants Pro until `expires_at`. Includes grace periods and cancelled, paid-up periods."""
    SUSPENDED = "suspended"
    """Awaits a payment or is paused, and can become active without the app."""
    EXPIRED = "expired"
    REVOKED = "revoked"


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    original_transaction_id: str
    """Constant across renewals. On the Play Store it is the purchase token."""
    product_id: str
    purchaser_id: UUID | None
    """The user id that the app attached to the purchase."""
    status: SubscriptionStatus
    expires_at: datetime | None
    """None until the first payment completes."""
    in_trial: bool
    will_renew: bool
    is_sandbox: bool = False
    needs_acknowledgement: bool = False
    replaced_transaction_id: str | None = None
    """The `original_transaction_id` of the subscription that this one supersedes."""


class InvalidReceiptError(Exception):
    """The receipt is malformed, forged, unknown to the billing platform, or for another app."""


class BillingPlatformError(Exception):
    """The billing platform gave no usable response. The call can be retried."""


class ReceiptVerifier(Protocol):
    """Each method raises `InvalidReceiptError` or `BillingPlatformError` on failure.

    The messages of both are logged, so they must hold no receipt or token.
    """

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        """Return the current state of the subscription that `receipt` identifies."""

    def fetch_subscription(
        self, original_transaction_id: str, *, is_sandbox: bool
    ) -> SubscriptionState:
        """Return the current state of a subscription that was verified before."""

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Confirm to the billing platform that the purchase is stored."""
