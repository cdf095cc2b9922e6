import asyncio
import ssl
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import ValidationError

from daycatch.senders.mail import MailError, MailMessage
from daycatch.senders.settings import SmtpSettings
from daycatch.senders.smtp import SmtpMailSender

HOST = "127.0.0.1"
SENDER = "Daycatch <hello@example.com>"
CREDENTIALS = {"username": "daycatch", "password": "secret"}
MESSAGE = MailMessage("dana@example.com", "Here’s your code", "It’s 123456.\n")


class Mailbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


def check_login(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=tuple(login) == (b"daycatch", b"secret"), handled=False)


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def send_mail(mailbox, monkeypatch, tmp_path):
    """Return a function that starts a loopback SMTP server and sends one message to it."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    async def serve_and_send(
        message=MESSAGE, server_security="starttls", certified_host=HOST, **overrides
    ):
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        authority.issue_cert(certified_host).configure_cert(context)
        uses_starttls = server_security == "starttls"
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                mailbox,
                hostname="smtp.example",
                authenticator=check_login,
                auth_required=uses_starttls,
                auth_require_tls=uses_starttls,
                tls_context=context if uses_starttls else None,
            ),
            HOST,
            port=0,
            ssl=context if server_security == "tls" else None,
        )
        async with server:
            port = server.sockets[0].getsockname()[1]
            settings = SmtpSettings(host=HOST, port=port, sender=SENDER, **CREDENTIALS | overrides)
            await SmtpMailSender(settings).send_mail(message)

    return lambda **options: asyncio.run(serve_and_send(**options))


def test_message_arrives_with_its_headers_and_text(mailbox, send_mail):
    send_mail()

    email = message_from_bytes(mailbox.envelopes[0].content, policy=policy.default)
    assert (email["From"], email["To"]) == (SENDER, MESSAGE.recipient)
    assert (email["Subject"], email.get_content().strip()) == (MESSAGE.subject, "It’s 123456.")


def test_implicit_tls_delivers(mailbox, send_mail):
    send_mail(server_security="tls", security="tls")

    assert mailbox.envelopes[0].rcpt_tos == [MESSAGE.recipient]


def test_relay_without_tls_or_login_delivers(mailbox, send_mail):
    send_mail(server_security="none", security="none", username=None, password=None)

    assert mailbox.envelopes[0].rcpt_tos == [MESSAGE.recipient]


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"server_security": "none"}, id="starttls_not_offered"),
        pytest.param({"certified_host": "other.example"}, id="wrong_certificate"),
        pytest.param({"password": "wrong"}, id="wrong_password"),
        pytest.param({"message": replace(MESSAGE, subject="a\nBcc: b")}, id="line_break_in_header"),
    ],
)
def test_unsafe_delivery_fails_and_sends_nothing(mailbox, send_mail, options):
    with pytest.raises(MailError):
        send_mail(**options)
    assert mailbox.envelopes == []


def test_refusal_is_reported_without_the_address(mailbox, send_mail):
    mailbox.reply = f"550 {MESSAGE.recipient} does not exist"

    with pytest.raises(MailError) as raised:
        send_mail()
    assert MESSAGE.recipient not in str(raised.value)


def test_password_without_encryption_is_refused():
    with pytest.raises(ValidationError, match="unencrypted"):
        SmtpSettings(host=HOST, sender=SENDER, security="none", **CREDENTIALS)
