"""`MailSender` over SMTP."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from daycatch.senders.mail import MailError, MailMessage
from daycatch.senders.settings import SmtpSettings

# Below the 10 s after which the app gives up on a request.
TIMEOUT_SECONDS = 8


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, message: MailMessage) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_email(message),
                recipients=[message.recipient],
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            # The server's reply is omitted, since it can quote the recipient's address.
            raise MailError(f"host={settings.host} raised {type(error).__name__}") from error

    def _build_email(self, message: MailMessage) -> EmailMessage:
        sender = Address(self._settings.sender.name, addr_spec=self._settings.sender.email)
        email = EmailMessage()
        email["From"] = sender
        email["To"] = message.recipient
        email["Subject"] = message.subject
        email["Date"] = formatdate(usegmt=True)
        email["Message-ID"] = make_msgid(domain=sender.domain)
        email["Auto-Submitted"] = "auto-generated"
        email.set_content(message.text)
        return email
