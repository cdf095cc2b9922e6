"""The HTTP API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from daycatch.account_deletion.router import router as account_deletion_router
from daycatch.api.error_handlers import register_error_handlers
from daycatch.api.health import router as health_router
from daycatch.api.middleware import BodyLimitMiddleware, RequestLogMiddleware
from daycatch.auth.router import router as auth_router
from daycatch.calendars.router import router as calendars_router
from daycatch.captures.draft_router import router as drafts_router
from daycatch.captures.router import router as captures_router
from daycatch.conflicts.router import router as conflicts_router
from daycatch.core.redis_bus import get_live_channel
from daycatch.core.schemas import ErrorResponse
from daycatch.dependencies import MAX_OPEN_SESSIONS
from daycatch.events.device_router import router as devices_router
from daycatch.events.router import router as events_router
from daycatch.notifications.live_updates import LiveUpdateHub
from daycatch.notifications.router import router as notifications_router
from daycatch.oauth.router import router as oauth_router
from daycatch.partners.router import router as partners_router
from daycatch.routines.router import router as routines_router
from daycatch.runtime import Runtime
from daycatch.users.router import router as users_router

_ROUTERS = (
    health_router,
    oauth_router,
    auth_router,
    users_router,
    account_deletion_router,
    notifications_router,
    calendars_router,
    devices_router,
    partners_router,
    events_router,
    conflicts_router,
    captures_router,
    drafts_router,
    routines_router,
)


def create_app(runtime: Runtime) -> FastAPI:
    app = declare_api()
    app.state.runtime = runtime
    return app


def declare_api() -> FastAPI:
    """Return the routes without a runtime, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Daycatch",
        version=version("daycatch"),
        lifespan=_run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in _ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings = app.state.runtime.settings
    channel = get_live_channel(settings.redis_key_prefix)
    app.state.live_update_hub = LiveUpdateHub(settings.redis_url.get_secret_value(), channel)
    app.state.session_semaphore = asyncio.Semaphore(MAX_OPEN_SESSIONS)
    async with asyncio.TaskGroup() as task_group:
        relay = task_group.create_task(app.state.live_update_hub.relay_updates())
        yield
        relay.cancel()
