from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from daycatch.core.models import Base


def test_migrations_give_the_schema_of_the_models(server):
    with server.runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
