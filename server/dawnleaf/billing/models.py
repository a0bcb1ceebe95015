from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dawnleaf.billing.verifier import BillingPlatform, SubscriptionStatus
from dawnleaf.database import Base, UserForeignKey


class Purchase(Base):
    """A subscription as its billing platform last reported it."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("billing_platform", "original_transaction_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    billing_platform: Mapped[BillingPlatform]
    original_transaction_id: Mapped[str]
    product_id: Mapped[str]
    status: Mapped[SubscriptionStatus]
    expires_at: Mapped[datetime | None]
    in_trial: Mapped[bool]
    will_renew: Mapped[bool]
    is_sandbox: Mapped[bool]
    # Permanent, because the Play Store can go on reporting a superseded token as active.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    refreshed_at: Mapped[datetime]
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)


class Entitlement(Base):
    """A copy of the user's active purchase with the latest expiry. Without one there is no row."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    billing_platform: Mapped[BillingPlatform]
    original_transaction_id: Mapped[str]
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    in_trial: Mapped[bool]
    will_renew: Mapped[bool]
    updated_at: Mapped[datetime]
