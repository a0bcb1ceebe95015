"""Reads a subscription from its billing platform, commits it, then acknowledges it.

No database connection is held during a call to a billing platform.
"""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from dawnleaf.billing.entitlements import read_entitlement
from dawnleaf.billing.models import Purchase
from dawnleaf.billing.purchases import store_purchase
from dawnleaf.billing.refresh_schedule import compute_inactive_refresh_at
from dawnleaf.billing.schemas import EntitlementRead, ReceiptSubmission
from dawnleaf.billing.verifier import (
    PRODUCT_IDS,
    BillingPlatform,
    BillingPlatformError,
    InvalidReceiptError,
    SubscriptionState,
)
from dawnleaf.error_codes import ErrorCode
from dawnleaf.errors import ServiceUnavailableError, UnprocessableError
from dawnleaf.services import Services
from dawnleaf.users.queries import get_user

logger = logging.getLogger(__name__)


def load_entitlement(services: Services, user_id: UUID) -> EntitlementRead:
    with services.session_factory.begin() as session:
        get_user(session, user_id)
        return read_entitlement(session, user_id, services.clock.get_now())


def verify_purchase(
    services: Services, user_id: UUID, submission: ReceiptSubmission
) -> EntitlementRead:
    with services.session_factory.begin() as session:
        get_user(session, user_id)
    billing_platform = submission.billing_platform
    fetched_at = services.clock.get_now()
    try:
        state = services.receipt_verifiers[billing_platform].verify_receipt(submission.receipt)
    except InvalidReceiptError as error:
        raise UnprocessableError(ErrorCode.INVALID_RECEIPT, str(error)) from error
    except BillingPlatformError as error:
        logger.warning("Receipt of user %s was not verified: %s", user_id, error)
        raise ServiceUnavailableError(
            ErrorCode.BILLING_PLATFORM_UNAVAILABLE, f"{billing_platform} is unavailable"
        ) from error
    if state.product_id not in PRODUCT_IDS:
        raise UnprocessableError(
            ErrorCode.INVALID_RECEIPT, f"product_id {state.product_id} is not a Pro product"
        )
    _apply_state(services, billing_platform, state, requester_id=user_id, fetched_at=fetched_at)
    return load_entitlement(services, user_id)


def refresh_purchase(services: Services, purchase_id: UUID) -> None:
    with services.session_factory.begin() as session:
        purchase = session.get(Purchase, purchase_id)
    if purchase is None:
        return
    billing_platform = purchase.billing_platform
    fetched_at = services.clock.get_now()
    try:
        state = services.receipt_verifiers[billing_platform].fetch_subscription(
            purchase.original_transaction_id, is_sandbox=purchase.is_sandbox
        )
    except BillingPlatformError as error:
        # The dispatcher set next_refresh_at to the retry time when it claimed the purchase.
        logger.warning("Purchase %s was not refreshed: %s", purchase_id, error)
        return
    except InvalidReceiptError as error:
        # A wrong bundle id or certificate in the settings also leads here, so Pro is not revoked.
        logger.warning("Purchase %s was refused by %s: %s", purchase_id, billing_platform, error)
        _postpone_refresh(services, purchase)
        return
    _apply_state(services, billing_platform, state, requester_id=None, fetched_at=fetched_at)


def _apply_state(
    services: Services,
    billing_platform: BillingPlatform,
    state: SubscriptionState,
    *,
    requester_id: UUID | None,
    fetched_at: datetime,
) -> None:
    with services.session_factory.begin() as session:
        affected_user_ids = store_purchase(
            session,
            billing_platform=billing_platform,
            state=state,
            requester_id=requester_id,
            fetched_at=fetched_at,
        )
    for user_id in affected_user_ids:
        services.event_publisher.publish_change(user_id)
    if state.needs_acknowledgement:
        try:
            services.receipt_verifiers[billing_platform].acknowledge_purchase(state)
        except (BillingPlatformError, InvalidReceiptError) as error:
            logger.warning("Acknowledgement failed and is left to the next refresh: %s", error)


def _postpone_refresh(services: Services, purchase: Purchase) -> None:
    next_refresh_at = compute_inactive_refresh_at(purchase.expires_at, services.clock.get_now())
    with services.session_factory.begin() as session:
        session.execute(
            update(Purchase)
            .where(Purchase.id == purchase.id)
            .values(next_refresh_at=next_refresh_at)
        )
