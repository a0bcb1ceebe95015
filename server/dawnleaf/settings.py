"""Settings from environment variables, each named as its field in upper case."""

from typing import Annotated, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://", repr=False)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: DatabaseUrl
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: RedisUrl
    redis_key_prefix: str = "dawnleaf:"
    secret_key: SecretStr = Field(min_length=32)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = []
        for detail in error.errors():
            variable_name = (prefix + "_".join(map(str, detail["loc"]))).upper()
            problems.append(f"{variable_name}: {detail['msg']}")
        # The ValidationError is not chained because its text contains the other settings' values.
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
