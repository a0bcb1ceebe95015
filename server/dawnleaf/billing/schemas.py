from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from dawnleaf.billing.verifier import BillingPlatform
from dawnleaf.schemas import Schema, TrimmedText

MAX_RECEIPT_LENGTH = 20_000


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class EntitlementRead(Schema):
    plan: Plan
    product_id: str | None
    billing_platform: BillingPlatform | None
    expires_at: datetime | None
    in_trial: bool
    will_renew: bool


class ReceiptSubmission(Schema):
    billing_platform: BillingPlatform
    receipt: Annotated[TrimmedText, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]
    """A signed transaction (App Store) or a purchase token (Play Store)."""
