"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

import anyio
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection

from daycatch.core.database import UnitOfWork
from daycatch.runtime import Runtime

# Fewer than the 40 request threads and the pool's connections. Otherwise requests that hold a
# connection could wait for a thread while every thread waits for a connection.
MAX_OPEN_SESSIONS = 32


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def open_session(
    connection: HTTPConnection, runtime: AppRuntime
) -> AsyncIterator[UnitOfWork]:
    async with connection.app.state.session_semaphore:
        db = runtime.open_session()
        try:
            yield db
        finally:
            with anyio.CancelScope(shield=True):
                await run_in_threadpool(db.close)


DbSession = Annotated[UnitOfWork, Depends(open_session, scope="function")]
