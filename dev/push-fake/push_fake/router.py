"""The routes that store push messages, trigger sample ones and make a token fail."""

from collections import deque
from datetime import UTC, datetime
from typing import Literal
from uuid import uuid4

from fastapi import APIRouter, HTTPException
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from daycatch.senders.push import PushService

MAX_MESSAGES = 20_000
ERROR_STATUS_BY_STATE = {"unregistered": 410, "unavailable": 503, "rejected": 400}
# The singular and the plural form of each title.
TRIGGER_TITLES = {
    "added": ("1 event added", "{count} events added"),
    "review": ("1 event needs a look", "{count} events need a look"),
}


class PushModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, extra="forbid")


class NewMessage(PushModel):
    """`data` is what the app reads as `content.data` when the notification is tapped."""

    service: PushService
    token: str
    title: str
    body: str
    data: dict[str, str]
    collapse_id: str = Field(max_length=64)


class Message(NewMessage):
    id: str = Field(default_factory=lambda: uuid4().hex)
    sent_at: datetime = Field(default_factory=lambda: datetime.now(UTC))


class Trigger(PushModel):
    token: str
    count: int = Field(ge=1)
    capture_id: str


class TokenState(PushModel):
    token: str
    state: Literal["active", "unregistered", "unavailable", "rejected"]


def create_push_router() -> APIRouter:
    router = APIRouter(prefix="/push")
    messages: deque[Message] = deque(maxlen=MAX_MESSAGES)
    states_by_token: dict[str, str] = {}

    @router.post("/messages", status_code=204)
    async def receive_message(message: NewMessage) -> None:
        state = states_by_token.get(message.token, "active")
        if state != "active":
            raise HTTPException(ERROR_STATUS_BY_STATE[state], f"token has state={state}")
        messages.append(Message(**message.model_dump()))

    @router.get("/messages")
    async def list_messages(token: str | None = None) -> list[Message]:
        """Return the messages, oldest first."""
        return [message for message in messages if token in (None, message.token)]

    @router.post("/triggers/{outcome}", status_code=204)
    async def trigger_message(outcome: Literal["added", "review"], trigger: Trigger) -> None:
        singular, plural = TRIGGER_TITLES[outcome]
        message = NewMessage(
            service=PushService.FCM,
            token=trigger.token,
            title=singular if trigger.count == 1 else plural.format(count=trigger.count),
            body="Tap to open.",
            data={"captureId": trigger.capture_id},
            collapse_id=trigger.capture_id,
        )
        await receive_message(message)

    @router.put("/token-state", status_code=204)
    async def set_token_state(body: TokenState) -> None:
        states_by_token[body.token] = body.state

    return router
