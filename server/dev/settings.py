from pydantic import SecretStr

from dawnleaf.settings import DatabaseUrl, RedisUrl, Settings


class DevSettings(Settings):
    """Settings that default to the local servers. Environment variables still override them."""

    database_url: DatabaseUrl = "postgresql://postgres:postgres@127.0.0.1:5432/dawnleaf_dev"
    redis_url: RedisUrl = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "dawnleaf-dev:"
    secret_key: SecretStr = SecretStr("dawnleaf-development-only-secret-key")
    bcrypt_rounds: int = 4
