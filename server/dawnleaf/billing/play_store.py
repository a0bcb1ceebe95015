"""Reads Play Store subscriptions with the Play Developer API."""

import re
from http import HTTPStatus

from google.auth.exceptions import GoogleAuthError
from pydantic import ValidationError
from requests import RequestException, Response, Session

from dawnleaf.billing.play_store_schemas import PlayLineItem, PlaySubscription
from dawnleaf.billing.verifier import (
    BillingPlatformError,
    InvalidReceiptError,
    SubscriptionState,
    SubscriptionStatus,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10
# The token becomes a URL path segment, so it must hold no separator and not be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
UNKNOWN_TOKEN_STATUS_CODES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
SUBSCRIPTION_STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": SubscriptionStatus.EXPIRED,
}


class PlayStoreVerifier:
    def __init__(self, *, authorized_session: Session, api_url: str, package_name: str) -> None:
        self._authorized_session = authorized_session
        # Google refuses a token of another package under this path, which is the app check.
        self._purchases_url = (
            f"{api_url.rstrip('/')}/androidpublisher/v3/applications/{package_name}/purchases"
        )

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt does not match PURCHASE_TOKEN_PATTERN")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{receipt}")
        try:
            subscription = PlaySubscription.model_validate_json(response.content)
        except ValidationError as error:
            locations = [detail["loc"] for detail in error.errors()]
            raise BillingPlatformError(f"Play Store response is invalid at {locations}") from None
        return _build_state(receipt, subscription)

    def fetch_subscription(
        self, original_transaction_id: str, *, is_sandbox: bool
    ) -> SubscriptionState:
        # The receipt is the purchase token, and one endpoint serves test and real purchases.
        return self.verify_receipt(original_transaction_id)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        self._send_request(
            "POST",
            f"subscriptions/{state.product_id}/tokens/{state.original_transaction_id}:acknowledge",
            body={},
        )

    def _send_request(self, method: str, path: str, body: dict[str, str] | None = None) -> Response:
        try:
            response = self._authorized_session.request(
                method, f"{self._purchases_url}/{path}", json=body, timeout=REQUEST_TIMEOUT_SECONDS
            )
        except (RequestException, GoogleAuthError) as error:
            # The cause is dropped because its message holds the URL, with the purchase token.
            raise BillingPlatformError(
                f"Play Store request raised {type(error).__name__}"
            ) from None
        if response.ok:
            return response
        message = f"Play Store returned HTTP {response.status_code}"
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidReceiptError(message)
        raise BillingPlatformError(message)


def _build_state(purchase_token: str, subscription: PlaySubscription) -> SubscriptionState:
    status = SUBSCRIPTION_STATUSES.get(subscription.subscription_state)
    if status is None:
        raise BillingPlatformError(f"Unknown subscriptionState={subscription.subscription_state}")
    # A deferred plan change lists both the current and the next product.
    line_item = max(subscription.line_items, key=_get_expiry_timestamp)
    is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return SubscriptionState(
        original_transaction_id=purchase_token,
        product_id=line_item.product_id,
        purchaser_id=subscription.account_id,
        status=status,
        expires_at=line_item.expiry_time,
        in_trial="freeTrial" in line_item.offer_phase,
        will_renew=line_item.auto_renew_enabled,
        is_sandbox=subscription.test_purchase is not None,
        needs_acknowledgement=is_unacknowledged and status == SubscriptionStatus.ACTIVE,
        replaced_transaction_id=subscription.linked_purchase_token,
    )


def _get_expiry_timestamp(line_item: PlayLineItem) -> float:
    return line_item.expiry_time.timestamp() if line_item.expiry_time else 0
