"""Writes a migration for the difference between the models and the latest migration."""

import sys

from alembic import command

from daycatch.core.database import create_database_engine
from daycatch.migrations.runner import create_alembic_config
from dev_server.storage import migrate_database, open_temporary_storage

if __name__ == "__main__":
    with open_temporary_storage() as config:
        migrate_database(config)
        with create_database_engine(config.database_url).connect() as connection:
            command.revision(create_alembic_config(connection), sys.argv[1], autogenerate=True)
