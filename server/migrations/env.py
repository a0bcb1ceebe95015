"""Alembic's entry point. The address comes from the caller's attributes or from DATABASE_URL."""

import logging

from alembic import context

from dawnleaf.database import create_database_engine
from dawnleaf.metadata import metadata
from dawnleaf.settings import DatabaseSettings, load_settings

is_command_line = context.config.cmd_opts is not None
if is_command_line:
    logging.basicConfig(level=logging.INFO, format="%(message)s")

settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
engine = create_database_engine(settings)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
