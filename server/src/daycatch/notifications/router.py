import asyncio
from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from daycatch.auth.dependencies import AuthenticatedSession
from daycatch.auth.sessions import authenticate_token
from daycatch.core.errors import UnauthenticatedError
from daycatch.core.messages import Topic
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.notifications.live_updates import LiveUpdateHub
from daycatch.notifications.schemas import LiveAuthentication, PushDeviceRequest
from daycatch.notifications.service import register_push_device
from daycatch.runtime import Runtime
from daycatch.users.service import lock_user_and_partner

router = APIRouter(tags=["notifications"])

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


@router.put("/push-device", status_code=HTTPStatus.NO_CONTENT)
def register_device(body: PushDeviceRequest, db: DbSession, session: AuthenticatedSession) -> None:
    lock_user_and_partner(db, session.user_id)
    register_push_device(db, session, body.service, body.token)
    db.commit()


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, runtime: AppRuntime) -> None:
    """The app sends `{token}`, then receives `{topic, captureId}`, starting with `ready`."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        token = LiveAuthentication.model_validate_json(message.get("text") or "").token
    except TimeoutError:
        await websocket.close()
        return
    except ValidationError:
        token = ""

    async with asyncio.TaskGroup() as task_group:
        sender = task_group.create_task(_send_updates(websocket, runtime, token))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        sender.cancel()


async def _send_updates(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    hub: LiveUpdateHub = websocket.app.state.live_update_hub
    with suppress(WebSocketDisconnect):
        try:
            user_id = await run_in_threadpool(_get_user_id, runtime, token)
            with hub.subscribe(user_id) as queue:
                await websocket.send_json({"topic": "ready", "captureId": None})
                while update := await queue.get():
                    if update.topic == Topic.SESSIONS:
                        await run_in_threadpool(_get_user_id, runtime, token)
                    else:
                        message = {"topic": update.topic, "captureId": update.capture_id}
                        await websocket.send_json(message)
        except UnauthenticatedError:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)


def _get_user_id(runtime: Runtime, token: str) -> str:
    with runtime.open_session() as db:
        return authenticate_token(db, runtime.settings, token).user_id
