"""Creation and removal of the databases used by development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dawnleaf.settings import Settings
from dev.settings import DevSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def connect_to_maintenance_database(settings: Settings) -> psycopg.Connection:
    url = make_url(settings.database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def create_database_if_absent(settings: Settings) -> None:
    name = _get_database_name(settings)
    with connect_to_maintenance_database(settings) as connection:
        matches = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if matches.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(settings: Settings) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database(settings) as connection:
        connection.execute(statement.format(sql.Identifier(_get_database_name(settings))))


def create_alembic_config(settings: Settings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def migrate_database(settings: Settings) -> None:
    command.upgrade(create_alembic_config(settings), "heads")


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(match=f"{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


@contextmanager
def create_temporary_storage(purpose: str) -> Iterator[Settings]:
    """Yield settings with a new migrated database and Redis key prefix, and remove both after."""
    name = f"dawnleaf_{purpose}_{uuid4().hex[:12]}"
    url = make_url(DevSettings().database_url).set(database=name)
    settings = DevSettings(
        database_url=url.render_as_string(hide_password=False), redis_key_prefix=f"{name}:"
    )
    create_database_if_absent(settings)
    try:
        migrate_database(settings)
        yield settings
    finally:
        drop_database(settings)
        delete_redis_keys(settings)


def _get_database_name(settings: Settings) -> str:
    name = make_url(settings.database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must include a database name")
    return name
