"""Applies the migrations, which are part of the package so that a wheel can migrate."""

from functools import cache

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine


def create_alembic_config(connection: Connection | None = None) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "daycatch:migrations")
    config.set_main_option("file_template", "%%(year)d_%%(month).2d_%%(day).2d_%%(slug)s")
    return config


def upgrade_database(engine: Engine, revision: str = "head") -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), revision)


def has_pending_migrations(connection: Connection) -> bool:
    """A revision that this release does not know is a later one, as during a deployment."""
    revision = MigrationContext.configure(connection).get_current_revision()
    return revision is None or revision in _list_earlier_revisions()


@cache
def _list_earlier_revisions() -> list[str]:
    scripts = ScriptDirectory.from_config(create_alembic_config()).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]
