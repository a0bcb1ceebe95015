from pydantic import FilePath, HttpUrl
from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    """Credentials of the billing platforms. Each field is an upper-case environment variable."""

    app_store_bundle_id: str = "app.dawnleaf"
    app_store_apple_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_file: FilePath
    app_store_root_certificate_file: FilePath

    play_store_package_name: str = "app.dawnleaf"
    play_store_service_account_file: FilePath
    play_store_api_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")
