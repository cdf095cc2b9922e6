"""Creates and deletes a stack's database, Redis keys and files."""

import secrets
import shutil
import socket
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from daycatch.core.database import create_database_engine
from daycatch.core.redis_bus import REDIS_TIMEOUT_SECONDS
from daycatch.migrations.runner import upgrade_database
from dev_server.config import DATABASE_URL, LOOPBACK_HOST, REDIS_URL, StackConfig


def exit_if_unreachable() -> None:
    try:
        _execute_on_server(DATABASE_URL, "SELECT 1")
    except OperationalError as error:
        sys.exit(f"MySQL is unreachable at DATABASE_URL={make_url(DATABASE_URL)}: {error.orig}")
    try:
        with Redis.from_url(REDIS_URL, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Redis is unreachable at REDIS_URL={make_url(REDIS_URL)}: {error}")


def create_storage(config: StackConfig) -> None:
    config.data_directory.mkdir(parents=True, exist_ok=True)
    _execute_on_server(config.database_url, "CREATE DATABASE IF NOT EXISTS {database}")


def migrate_database(config: StackConfig) -> None:
    engine = create_database_engine(config.database_url)
    upgrade_database(engine)
    engine.dispose()


def delete_storage(config: StackConfig) -> None:
    _execute_on_server(config.database_url, "DROP DATABASE IF EXISTS {database}")
    with Redis.from_url(config.redis_url) as redis:
        for key in redis.scan_iter(f"{config.redis_key_prefix}*"):
            redis.delete(key)
    shutil.rmtree(config.data_directory, ignore_errors=True)


@contextmanager
def open_temporary_storage(redis_url: str = REDIS_URL) -> Iterator[StackConfig]:
    """Yield free ports and an empty database, key prefix and directory, and delete them after."""
    name = f"daycatch_test_{secrets.token_hex(4)}"
    database_url = make_url(DATABASE_URL).set(database=name)
    config = StackConfig(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=redis_url,
        redis_key_prefix=f"{name}:",
        data_directory=Path(tempfile.mkdtemp(prefix=name)),
        api_port=find_free_port(),
        fakes_port=find_free_port(),
    )
    create_storage(config)
    try:
        yield config
    finally:
        delete_storage(config)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="").render_as_string(hide_password=False))
    database = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.connect() as connection:
        connection.exec_driver_sql(statement_template.format(database=database))
    engine.dispose()
