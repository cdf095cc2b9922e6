"""A stand-in for SMTP: a `MailSender`, and the routes that keep and show its messages."""

from mail_fake.router import create_mail_router
from mail_fake.sender import FakeMailSender

__all__ = ["FakeMailSender", "create_mail_router"]
