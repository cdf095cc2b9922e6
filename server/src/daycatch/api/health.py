from http import HTTPStatus

from fastapi import APIRouter
from redis import Redis, RedisError

from daycatch.core.errors import ServiceUnavailableError
from daycatch.core.redis_bus import REDIS_TIMEOUT_SECONDS
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.migrations.runner import has_pending_migrations

router = APIRouter(prefix="/health", tags=["health"])


@router.head("/live", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
@router.get("/live", status_code=HTTPStatus.NO_CONTENT)
async def check_liveness() -> None:
    """The process answers. The app also uses this route to tell whether it is online."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(db: DbSession, runtime: AppRuntime) -> None:
    """MySQL answers and is migrated, and Redis answers."""
    if has_pending_migrations(db.connection()):
        raise ServiceUnavailableError("the database has pending migrations")
    redis_url = runtime.settings.redis_url.get_secret_value()
    try:
        with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        raise ServiceUnavailableError("Redis is unreachable") from error
