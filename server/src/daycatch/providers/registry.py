"""The entry point to the providers: OAuth clients and calendar adapters by provider name."""

from daycatch.providers.google.calendar import GoogleCalendarProvider
from daycatch.providers.google.oauth import GoogleOAuthClient
from daycatch.providers.http import create_transport
from daycatch.providers.microsoft.calendar import MicrosoftCalendarProvider
from daycatch.providers.microsoft.concurrency import MailboxLimits
from daycatch.providers.microsoft.oauth import MicrosoftOAuthClient
from daycatch.providers.oauth import OAuthClient
from daycatch.providers.process_local import ProcessLocal
from daycatch.providers.protocol import CalendarProvider, ProviderName, TokenSource
from daycatch.providers.settings import GoogleSettings, MicrosoftSettings


class _SharedResources:
    def __init__(self, google: GoogleSettings, microsoft: MicrosoftSettings) -> None:
        self.transport = create_transport()
        self.mailbox_limits = MailboxLimits()
        self.oauth_clients = {
            ProviderName.GOOGLE: GoogleOAuthClient(google, self.transport),
            ProviderName.MICROSOFT: MicrosoftOAuthClient(microsoft, self.transport),
        }


class ProviderRegistry:
    """Create one per process. It is thread-safe, and a forked child opens its own connections."""

    def __init__(self, google: GoogleSettings, microsoft: MicrosoftSettings) -> None:
        self._google = google
        self._microsoft = microsoft
        self._resources = ProcessLocal(lambda: _SharedResources(google, microsoft))

    def get_oauth_client(self, name: ProviderName) -> OAuthClient:
        return self._resources.get_value().oauth_clients[name]

    def create_calendar_provider(
        self, name: ProviderName, *, account_id: str, tokens: TokenSource
    ) -> CalendarProvider:
        resources = self._resources.get_value()
        match name:
            case ProviderName.GOOGLE:
                return GoogleCalendarProvider(self._google.api_url, resources.transport, tokens)
            case ProviderName.MICROSOFT:
                limit = resources.mailbox_limits.get_limit(account_id)
                return MicrosoftCalendarProvider(
                    self._microsoft.api_url, resources.transport, tokens, limit
                )
