"""Stores subscription states and binds each one to a single user."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawnleaf.billing.entitlements import update_entitlement
from dawnleaf.billing.models import Purchase
from dawnleaf.billing.refresh_schedule import compute_next_refresh_at
from dawnleaf.billing.verifier import BillingPlatform, SubscriptionState, SubscriptionStatus
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import ConflictError
from dawnleaf.scheduler.jobs import ensure_jobs
from dawnleaf.users.models import User


def store_purchase(
    session: Session,
    *,
    billing_platform: BillingPlatform,
    state: SubscriptionState,
    requester_id: UUID | None,
    fetched_at: datetime,
) -> set[UUID]:
    """Store `state` and return the ids of the users whose entitlement was recomputed.

    `requester_id` is the user who sent the receipt, or None in a scheduled refresh. The owner is
    the first account that still exists among the purchaser, the stored owner and the requester.
    The purchaser comes first because the App Store reuses `original_transaction_id` when one
    Apple Account subscribes again for another user.
    """
    _lock_subscription(session, state.original_transaction_id)
    purchase = _find_purchase(session, billing_platform, state.original_transaction_id)
    replaced_purchase = _find_replaced_purchase(session, billing_platform, state)
    previous_owner_ids = {row.user_id for row in (purchase, replaced_purchase) if row}

    candidate_ids = [state.purchaser_id, purchase.user_id if purchase else None, requester_id]
    existing_user_ids = _lock_users(session, [*candidate_ids, *previous_owner_ids])
    owner_id = next((user_id for user_id in candidate_ids if user_id in existing_user_ids), None)
    if requester_id is not None and owner_id != requester_id:
        raise ConflictError(
            ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT, "receipt is bound to another user"
        )
    is_stale = purchase is not None and purchase.refreshed_at > fetched_at
    if owner_id is None or is_stale:
        return set()

    if purchase is None:
        purchase = Purchase(
            billing_platform=billing_platform, original_transaction_id=state.original_transaction_id
        )
        session.add(purchase)
    purchase.user_id = owner_id
    _copy_state(purchase, state, fetched_at)
    if replaced_purchase is not None:
        replaced_purchase.is_replaced = True

    affected_user_ids = {owner_id, *previous_owner_ids}
    for user_id in affected_user_ids:
        update_entitlement(session, user_id, fetched_at)
    if state.status == SubscriptionStatus.ACTIVE:
        ensure_jobs(session, user_id=owner_id, now=fetched_at)
    return affected_user_ids


def _lock_subscription(session: Session, original_transaction_id: str) -> None:
    """Take an advisory lock, since a subscription has no row to lock until it is first stored."""
    lock_key = func.hashtextextended(original_transaction_id, 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def _lock_users(session: Session, user_ids: Iterable[UUID | None]) -> set[UUID]:
    """Lock the users in id order, which avoids deadlocks, and return the ids that exist."""
    statement = (
        select(User.id)
        .where(User.id.in_([user_id for user_id in user_ids if user_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return set(session.scalars(statement))


def _find_purchase(
    session: Session, billing_platform: BillingPlatform, original_transaction_id: str
) -> Purchase | None:
    return session.scalar(
        select(Purchase).where(
            Purchase.billing_platform == billing_platform,
            Purchase.original_transaction_id == original_transaction_id,
        )
    )


def _find_replaced_purchase(
    session: Session, billing_platform: BillingPlatform, state: SubscriptionState
) -> Purchase | None:
    if state.replaced_transaction_id is None or state.status != SubscriptionStatus.ACTIVE:
        return None
    return _find_purchase(session, billing_platform, state.replaced_transaction_id)


def _copy_state(purchase: Purchase, state: SubscriptionState, fetched_at: datetime) -> None:
    purchase.product_id = state.product_id
    purchase.status = state.status
    purchase.expires_at = state.expires_at
    purchase.in_trial = state.in_trial
    purchase.will_renew = state.will_renew
    purchase.is_sandbox = state.is_sandbox
    purchase.refreshed_at = fetched_at
    purchase.next_refresh_at = compute_next_refresh_at(state, fetched_at)
