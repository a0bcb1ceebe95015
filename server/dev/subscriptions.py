"""Starts and ends subscriptions on the fake billing platform."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dawnleaf.billing.models import Purchase
from dawnleaf.billing.schemas import EntitlementRead, ReceiptSubmission
from dawnleaf.billing.service import refresh_purchase, verify_purchase
from dawnleaf.billing.verifier import (
    YEARLY_PRODUCT_ID,
    BillingPlatform,
    SubscriptionState,
    SubscriptionStatus,
)
from dawnleaf.services import Services
from dev.fake_receipt_verifier import FakeReceipt, FakeReceiptVerifier

TRIAL_PERIOD = timedelta(days=7)
YEARLY_PERIOD = timedelta(days=365)


def build_receipt_submission(user_id: UUID, *, now: datetime, in_trial: bool) -> ReceiptSubmission:
    receipt = FakeReceipt(
        transaction_id=uuid4(),
        product_id=YEARLY_PRODUCT_ID,
        user_id=user_id,
        expires_at=now + (TRIAL_PERIOD if in_trial else YEARLY_PERIOD),
        in_trial=in_trial,
    )
    return ReceiptSubmission(
        billing_platform=BillingPlatform.APP_STORE, receipt=receipt.model_dump_json()
    )


def grant_subscription(
    services: Services, user_id: UUID, *, in_trial: bool = False
) -> EntitlementRead:
    submission = build_receipt_submission(user_id, now=services.clock.get_now(), in_trial=in_trial)
    return verify_purchase(services, user_id, submission)


def expire_subscriptions(services: Services, user_id: UUID) -> None:
    with services.session_factory.begin() as session:
        purchases = session.scalars(select(Purchase).where(Purchase.user_id == user_id)).all()
    for purchase in purchases:
        verifier = services.receipt_verifiers[purchase.billing_platform]
        assert isinstance(verifier, FakeReceiptVerifier)
        verifier.set_subscription(
            SubscriptionState(
                original_transaction_id=purchase.original_transaction_id,
                product_id=purchase.product_id,
                purchaser_id=user_id,
                status=SubscriptionStatus.EXPIRED,
                expires_at=services.clock.get_now(),
                in_trial=False,
                will_renew=False,
            )
        )
        refresh_purchase(services, purchase.id)
