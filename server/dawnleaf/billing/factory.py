from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from dawnleaf.billing.app_store import AppStoreEnvironment, AppStoreVerifier
from dawnleaf.billing.play_store import OAUTH_SCOPE, PlayStoreVerifier
from dawnleaf.billing.settings import BillingSettings
from dawnleaf.billing.verifier import BillingPlatform, ReceiptVerifier
from dawnleaf.settings import load_settings


def create_receipt_verifiers() -> dict[BillingPlatform, ReceiptVerifier]:
    """Build the production verifiers from the environment variables of `BillingSettings`."""
    settings = load_settings(BillingSettings)
    return {
        # Apple's library skips signature checks in the Xcode and LocalTesting environments.
        BillingPlatform.APP_STORE: AppStoreVerifier(
            production=_create_app_store_environment(settings, Environment.PRODUCTION),
            sandbox=_create_app_store_environment(settings, Environment.SANDBOX),
        ),
        BillingPlatform.PLAY_STORE: _create_play_store_verifier(settings),
    }


def _create_app_store_environment(
    settings: BillingSettings, environment: Environment
) -> AppStoreEnvironment:
    return AppStoreEnvironment(
        api_client=AppStoreServerAPIClient(
            signing_key=settings.app_store_private_key_file.read_bytes(),
            key_id=settings.app_store_key_id,
            issuer_id=settings.app_store_issuer_id,
            bundle_id=settings.app_store_bundle_id,
            environment=environment,
        ),
        signed_data_verifier=SignedDataVerifier(
            root_certificates=[settings.app_store_root_certificate_file.read_bytes()],
            enable_online_checks=True,
            environment=environment,
            bundle_id=settings.app_store_bundle_id,
            app_apple_id=settings.app_store_apple_id,
        ),
    )


def _create_play_store_verifier(settings: BillingSettings) -> PlayStoreVerifier:
    credentials = Credentials.from_service_account_file(
        str(settings.play_store_service_account_file), scopes=[OAUTH_SCOPE]
    )
    return PlayStoreVerifier(
        authorized_session=AuthorizedSession(credentials),
        api_url=str(settings.play_store_api_url),
        package_name=settings.play_store_package_name,
    )
