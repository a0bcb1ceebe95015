"""A billing platform in Redis that accepts the receipts of dev/FakeBilling.ts."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel
from redis import Redis

from dawnleaf.billing.verifier import (
    BillingPlatformError,
    InvalidReceiptError,
    SubscriptionState,
    SubscriptionStatus,
)

KEY_LIFETIME = timedelta(days=400)
STATE_ADAPTER = TypeAdapter(SubscriptionState)


class FakeReceipt(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    transaction_id: UUID
    product_id: str
    user_id: UUID | None
    expires_at: AwareDatetime
    in_trial: bool


class FakeReceiptVerifier:
    """The first use of a receipt creates its subscription. Later uses return the stored state."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._key_prefix = f"{key_prefix}fake-subscription:"
        self.is_available = True

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not a FakeReceipt") from error
        state = SubscriptionState(
            original_transaction_id=str(fake_receipt.transaction_id),
            product_id=fake_receipt.product_id,
            purchaser_id=fake_receipt.user_id,
            status=SubscriptionStatus.ACTIVE,
            expires_at=fake_receipt.expires_at,
            in_trial=fake_receipt.in_trial,
            will_renew=True,
            needs_acknowledgement=True,
        )
        self._store_state(state, only_if_absent=True)
        return self.fetch_subscription(state.original_transaction_id)

    def fetch_subscription(
        self, original_transaction_id: str, *, is_sandbox: bool = False
    ) -> SubscriptionState:
        if not self.is_available:
            raise BillingPlatformError("FakeReceiptVerifier.is_available is False")
        stored_state = self._redis.get(self._key_prefix + original_transaction_id)
        if not isinstance(stored_state, bytes | str):
            raise InvalidReceiptError(f"Unknown original_transaction_id={original_transaction_id}")
        return STATE_ADAPTER.validate_json(stored_state)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        current_state = self.fetch_subscription(state.original_transaction_id)
        self.set_subscription(replace(current_state, needs_acknowledgement=False))

    def set_subscription(self, state: SubscriptionState) -> None:
        """Change a subscription as a renewal, an expiry or a refund would."""
        self._store_state(state, only_if_absent=False)

    def _store_state(self, state: SubscriptionState, *, only_if_absent: bool) -> None:
        self._redis.set(
            self._key_prefix + state.original_transaction_id,
            STATE_ADAPTER.dump_json(state),
            ex=KEY_LIFETIME,
            nx=only_if_absent,
        )
