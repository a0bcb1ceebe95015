"""Create, migrate and seed the development database: `python -m dev.prepare_database`."""

import argparse

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dawnleaf.settings import Settings, load_settings
from dev import databases
from dev.seed import seed_accounts
from dev.services import create_dev_services
from dev.settings import DevSettings


def check_servers(settings: Settings) -> None:
    try:
        databases.connect_to_maintenance_database(settings).close()
    except psycopg.OperationalError as error:
        raise SystemExit(_format_failure("DATABASE_URL", settings.database_url, error)) from None
    try:
        with Redis.from_url(settings.redis_url, socket_connect_timeout=5) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(_format_failure("REDIS_URL", settings.redis_url, error)) from None


def prepare_database(settings: Settings, *, reset: bool) -> None:
    check_servers(settings)
    if reset:
        databases.drop_database(settings)
        databases.delete_redis_keys(settings)
    databases.create_database_if_absent(settings)
    databases.migrate_database(settings)
    seed_accounts(create_dev_services(settings))


def _format_failure(variable_name: str, url: str, error: Exception) -> str:
    address = make_url(url).render_as_string(hide_password=True)
    return f"Cannot connect to {variable_name}={address}: {str(error).splitlines()[0]}"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--reset", action="store_true", help="first drop the database and delete its Redis keys"
    )
    prepare_database(load_settings(DevSettings), reset=parser.parse_args().reset)
