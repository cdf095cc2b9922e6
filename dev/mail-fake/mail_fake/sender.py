"""The `MailSender` for development."""

import httpx2

from daycatch.senders.mail import MailError, MailMessage


class FakeMailSender:
    def __init__(self, base_url: str) -> None:
        self._url = f"{base_url}/mail/messages"
        # A client belongs to one event loop, but its slow-to-create TLS context can be shared.
        self._tls_context = httpx2.create_ssl_context()

    async def send_mail(self, message: MailMessage) -> None:
        body = {"to": message.recipient, "subject": message.subject, "text": message.text}
        try:
            async with httpx2.AsyncClient(verify=self._tls_context, trust_env=False) as client:
                response = await client.post(self._url, json=body)
            response.raise_for_status()
        except httpx2.HTTPError as error:
            raise MailError(f"the mail fake did not accept the message: {error}") from error
