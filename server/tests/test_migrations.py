from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect

from dawnleaf.database import create_database_engine
from dawnleaf.metadata import metadata
from dev.databases import create_alembic_config, create_temporary_storage


def test_migrations_produce_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_migrations_have_one_head(settings):
    assert len(ScriptDirectory.from_config(create_alembic_config(settings)).get_heads()) == 1


def test_full_downgrade_removes_every_table():
    with create_temporary_storage("test") as settings:
        command.downgrade(create_alembic_config(settings), "base")

        engine = create_database_engine(settings)
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert table_names == ["alembic_version"]
