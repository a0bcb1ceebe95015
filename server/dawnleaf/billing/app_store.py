"""Reads App Store subscriptions with Apple's server library."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from requests import RequestException

from dawnleaf.billing.verifier import (
    BillingPlatformError,
    InvalidReceiptError,
    SubscriptionState,
    SubscriptionStatus,
)

SUBSCRIPTION_STATUSES = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.ACTIVE,
    Status.BILLING_RETRY: SubscriptionStatus.SUSPENDED,
    Status.EXPIRED: SubscriptionStatus.EXPIRED,
    Status.REVOKED: SubscriptionStatus.REVOKED,
}
UNKNOWN_TRANSACTION_ERRORS = {
    APIError.ACCOUNT_NOT_FOUND,
    APIError.INVALID_TRANSACTION_ID,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
}


@dataclass(frozen=True)
class AppStoreEnvironment:
    api_client: AppStoreServerAPIClient
    signed_data_verifier: SignedDataVerifier


class AppStoreVerifier:
    """Accepts Sandbox transactions too, because TestFlight and App Review purchase there."""

    def __init__(self, *, production: AppStoreEnvironment, sandbox: AppStoreEnvironment) -> None:
        self._production = production
        self._sandbox = sandbox

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        with _translate_verification_errors():
            try:
                transaction_id = _decode_original_transaction_id(self._production, receipt)
                is_sandbox = False
            except VerificationException as error:
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise
                transaction_id = _decode_original_transaction_id(self._sandbox, receipt)
                is_sandbox = True
        # A receipt signed before a refund still verifies, so it supplies only the id.
        return self.fetch_subscription(transaction_id, is_sandbox=is_sandbox)

    def fetch_subscription(
        self, original_transaction_id: str, *, is_sandbox: bool
    ) -> SubscriptionState:
        environment = self._sandbox if is_sandbox else self._production
        item = _fetch_last_transaction(environment.api_client, original_transaction_id)
        if not (item.status and item.signedTransactionInfo and item.signedRenewalInfo):
            raise BillingPlatformError(
                f"App Store returned an incomplete subscription with status={item.rawStatus}"
            )
        verifier = environment.signed_data_verifier
        with _translate_verification_errors():
            transaction = verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo)
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo)

        is_in_grace_period = item.status == Status.BILLING_GRACE_PERIOD
        expiry_ms = (
            renewal.gracePeriodExpiresDate if is_in_grace_period else transaction.expiresDate
        )
        has_trial_offer = transaction.offerDiscountType == OfferDiscountType.FREE_TRIAL
        return SubscriptionState(
            original_transaction_id=original_transaction_id,
            product_id=transaction.productId or "",
            purchaser_id=UUID(transaction.appAccountToken) if transaction.appAccountToken else None,
            status=SUBSCRIPTION_STATUSES[item.status],
            expires_at=datetime.fromtimestamp(expiry_ms / 1000, UTC) if expiry_ms else None,
            in_trial=has_trial_offer and not is_in_grace_period,
            will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON,
            is_sandbox=is_sandbox,
        )

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Do nothing: on the App Store, the app finishes the transaction."""


def _decode_original_transaction_id(environment: AppStoreEnvironment, receipt: str) -> str:
    transaction = environment.signed_data_verifier.verify_and_decode_signed_transaction(receipt)
    if transaction.originalTransactionId is None:
        raise InvalidReceiptError("App Store transaction has no originalTransactionId")
    return transaction.originalTransactionId


def _fetch_last_transaction(
    api_client: AppStoreServerAPIClient, original_transaction_id: str
) -> LastTransactionsItem:
    try:
        response = api_client.get_all_subscription_statuses(original_transaction_id)
    except APIException as error:
        message = (
            f"App Store returned HTTP {error.http_status_code}, errorCode={error.raw_api_error}"
        )
        if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
            raise InvalidReceiptError(message) from error
        raise BillingPlatformError(message) from error
    except RequestException as error:
        raise BillingPlatformError(f"App Store request raised {type(error).__name__}") from error

    for group in response.data or []:
        for item in group.lastTransactions or []:
            if item.originalTransactionId == original_transaction_id:
                return item
    raise InvalidReceiptError("App Store has no subscription for original_transaction_id")


@contextmanager
def _translate_verification_errors() -> Iterator[None]:
    try:
        yield
    except VerificationException as error:
        message = f"App Store signature verification failed with status={error.status.name}"
        if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise BillingPlatformError(message) from error
        raise InvalidReceiptError(message) from error
