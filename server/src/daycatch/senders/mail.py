"""The interface through which the server sends mail."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str


class MailError(Exception):
    """The mail server did not accept the message."""


class MailSender(Protocol):
    async def send_mail(self, message: MailMessage) -> None: ...
