"""Derives each user's plan from their purchases."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.orm import Session

from dawnleaf.billing.models import Entitlement, Purchase
from dawnleaf.billing.schemas import EntitlementRead, Plan
from dawnleaf.billing.verifier import SubscriptionStatus

FREE_ENTITLEMENT = EntitlementRead(
    plan=Plan.FREE,
    product_id=None,
    billing_platform=None,
    expires_at=None,
    in_trial=False,
    will_renew=False,
)

# A condition for statements that are built once, and executed with `user_id` and `now`.
IS_PRO_USER = exists().where(
    Entitlement.user_id == bindparam("user_id"), Entitlement.expires_at > bindparam("now")
)


def is_pro(session: Session, user_id: UUID, now: datetime) -> bool:
    return session.execute(select(IS_PRO_USER), {"user_id": user_id, "now": now}).scalar_one()


def read_entitlement(session: Session, user_id: UUID, now: datetime) -> EntitlementRead:
    entitlement = session.get(Entitlement, user_id)
    if entitlement is None or entitlement.expires_at <= now:
        return FREE_ENTITLEMENT
    return EntitlementRead(
        plan=Plan.PRO,
        product_id=entitlement.product_id,
        billing_platform=entitlement.billing_platform,
        expires_at=entitlement.expires_at,
        in_trial=entitlement.in_trial,
        will_renew=entitlement.will_renew,
    )


def update_entitlement(session: Session, user_id: UUID, now: datetime) -> None:
    """Recompute the user's `Entitlement`. The caller must hold the user's row lock."""
    purchase = session.scalar(
        select(Purchase)
        .where(
            Purchase.user_id == user_id,
            Purchase.status == SubscriptionStatus.ACTIVE,
            Purchase.expires_at > now,
            ~Purchase.is_replaced,
        )
        .order_by(Purchase.expires_at.desc())
        .limit(1)
    )
    if purchase is None:
        session.execute(delete(Entitlement).where(Entitlement.user_id == user_id))
        return
    session.merge(
        Entitlement(
            user_id=user_id,
            billing_platform=purchase.billing_platform,
            original_transaction_id=purchase.original_transaction_id,
            product_id=purchase.product_id,
            expires_at=purchase.expires_at,
            in_trial=purchase.in_trial,
            will_renew=purchase.will_renew,
            updated_at=now,
        )
    )
