"""Alembic's entry point. `runner.create_alembic_config` supplies the connection."""

from alembic import context

import daycatch.api.app  # noqa: F401 (importing every feature registers its tables)
from daycatch.core.models import Base, DateTuple, UtcDateTime

# A migration must not import the application's types, which may change after it is written.
_RENDERED_TYPES: dict[type, str] = {UtcDateTime: "mysql.DATETIME(fsp=6)", DateTuple: "sa.JSON()"}

context.configure(
    connection=context.config.attributes["connection"],
    target_metadata=Base.metadata,
    render_item=lambda _kind, item, _context: _RENDERED_TYPES.get(type(item)) or False,
)
context.run_migrations()
