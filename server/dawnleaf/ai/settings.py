from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class AiSettings(BaseSettings):
    """An OpenAI-compatible chat completions endpoint."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    ai_base_url: HttpUrl
    ai_api_key: SecretStr
    ai_model: str
    # Some providers answer HTTP 400 to a response_format; "none" omits the parameter.
    ai_response_format: Literal["json_object", "json_schema", "none"] = "json_object"
    # Two attempts and the delay between them must end within the insight job's lease.
    ai_timeout_seconds: float = Field(default=45, gt=0, le=60)
