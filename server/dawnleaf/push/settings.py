from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    apns_private_key_path: FilePath
    apns_key_id: str
    apns_team_id: str
    apns_topic: str = "app.dawnleaf"
    apns_production_url: str = "https://api.push.apple.com"
    apns_sandbox_url: str = "https://api.sandbox.push.apple.com"

    fcm_service_account_path: FilePath
    fcm_url: str = "https://fcm.googleapis.com"
