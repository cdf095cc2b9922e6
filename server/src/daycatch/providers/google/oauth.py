"""Google's variant of the authorization code flow."""

import httpx2

from daycatch.providers.errors import AuthorizationError, ProviderUnavailableError
from daycatch.providers.http import REQUEST_TIMEOUT_SECONDS, is_transient_status
from daycatch.providers.id_tokens import IdToken
from daycatch.providers.oauth import AccountKind, Identity, OAuthClient, Purpose
from daycatch.providers.settings import GoogleSettings


class GoogleOAuthClient(OAuthClient):
    connect_scopes = (
        "https://www.googleapis.com/auth/calendar.events",
        "https://www.googleapis.com/auth/calendar.calendarlist.readonly",
    )

    def __init__(self, settings: GoogleSettings, transport: httpx2.BaseTransport) -> None:
        super().__init__(settings, transport)
        self._revoke_url = settings.revoke_url

    def revoke_grant(self, refresh_token: str) -> None:
        """End every token of the Google account, also those that other Daycatch users hold."""
        client = httpx2.Client(transport=self._transport, timeout=REQUEST_TIMEOUT_SECONDS)
        try:
            response = client.post(self._revoke_url, data={"token": refresh_token})
        except httpx2.HTTPError as error:
            raise ProviderUnavailableError(f"revoke_url raised {type(error).__name__}") from error
        if is_transient_status(response.status_code):
            raise ProviderUnavailableError(f"revoke_url answered status={response.status_code}")

    def _build_authorization_parameters(
        self, purpose: Purpose, login_hint: str | None, account_kind: AccountKind | None
    ) -> dict[str, str]:
        if purpose == Purpose.SIGN_IN:
            return {"prompt": "select_account"}
        # Google returns a refresh_token only if it has shown the consent screen.
        prompt = "consent" if login_hint else "select_account consent"
        return {"access_type": "offline", "prompt": prompt}

    def _read_identity(self, id_token: IdToken) -> Identity:
        claims = id_token.claims
        issuer = self._settings.issuer
        if claims["iss"] not in (issuer, issuer.removeprefix("https://")):
            raise AuthorizationError(f"id_token iss={claims['iss']!r}, expected {issuer!r}")
        # Only Google Workspace accounts have a hosted domain.
        kind = AccountKind.WORK if claims.get("hd") else AccountKind.PERSONAL
        return Identity(claims["sub"], claims.get("email"), claims.get("name"), kind)

    def _has_calendar_access(self, granted_scopes: list[str]) -> bool:
        return set(self.connect_scopes).issubset(granted_scopes)
