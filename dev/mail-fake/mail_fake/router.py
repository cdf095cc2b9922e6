"""The routes that store mail and show the sign-in codes in it."""

import re
from collections import deque
from datetime import UTC, datetime
from uuid import uuid4

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from pydantic import BaseModel, Field

MAX_MESSAGES = 20_000
MAX_PAGE_MESSAGES = 30

_CODE_PATTERN = re.compile(r"\b\d{6}\b")
_TEMPLATES = Environment(loader=PackageLoader("mail_fake"), autoescape=True)


class NewMessage(BaseModel):
    to: str
    subject: str
    text: str


class Message(NewMessage):
    """`code` is the first six-digit number of the message."""

    id: str
    code: str | None
    sent_at: datetime = Field(serialization_alias="sentAt")


def create_mail_router() -> APIRouter:
    router = APIRouter(prefix="/mail")
    messages: deque[Message] = deque(maxlen=MAX_MESSAGES)

    @router.post("/messages", status_code=204)
    async def receive_message(message: NewMessage) -> None:
        match = _CODE_PATTERN.search(f"{message.subject}\n{message.text}")
        code = match[0] if match else None
        messages.append(
            Message(id=uuid4().hex, code=code, sent_at=datetime.now(UTC), **message.model_dump())
        )

    @router.get("/messages")
    async def list_messages(to: str | None = None) -> list[Message]:
        """Return the messages, oldest first."""
        return [message for message in messages if not to or message.to.lower() == to.lower()]

    @router.get("", response_class=HTMLResponse)
    async def show_inbox() -> str:
        newest_messages = list(reversed(messages))[:MAX_PAGE_MESSAGES]
        return _TEMPLATES.get_template("inbox.html.jinja").render(messages=newest_messages)

    return router
