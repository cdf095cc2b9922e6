"""Microsoft's variant of the authorization code flow, for personal and work accounts."""

from uuid import UUID

from daycatch.providers.errors import AuthorizationError
from daycatch.providers.id_tokens import IdToken
from daycatch.providers.oauth import AccountKind, Identity, OAuthClient, Purpose

PERSONAL_TENANT_ID = "9188040d-6c67-4c5b-b112-36a304b66dad"
GRAPH_SCOPE_PREFIX = "https://graph.microsoft.com/"
CALENDAR_SCOPE = "Calendars.ReadWrite"
OFFLINE_SCOPE = "offline_access"
DOMAIN_HINTS = {AccountKind.PERSONAL: "consumers", AccountKind.WORK: "organizations"}


class MicrosoftOAuthClient(OAuthClient):
    connect_scopes = (OFFLINE_SCOPE, CALENDAR_SCOPE)

    def revoke_grant(self, refresh_token: str) -> None:
        """Microsoft has no revocation endpoint; the caller deletes the stored tokens."""

    def _build_authorization_parameters(
        self, purpose: Purpose, login_hint: str | None, account_kind: AccountKind | None
    ) -> dict[str, str]:
        parameters = {"response_mode": "query"}
        # Microsoft does not accept login_hint together with prompt=select_account.
        if not login_hint:
            parameters["prompt"] = "select_account"
        if account_kind:
            parameters["domain_hint"] = DOMAIN_HINTS[account_kind]
        return parameters

    def _read_identity(self, id_token: IdToken) -> Identity:
        claims = id_token.claims
        try:
            tenant_id, object_id = str(UUID(claims["tid"])), claims["oid"]
        except (KeyError, ValueError) as error:
            raise AuthorizationError("id_token lacks an oid or a GUID tid") from error
        for issuer_template in filter(None, (self._settings.issuer, id_token.key_issuer)):
            issuer = issuer_template.replace("{tenantid}", tenant_id)
            if claims["iss"] != issuer:
                raise AuthorizationError(f"id_token iss={claims['iss']!r}, expected {issuer!r}")
        return Identity(
            subject=f"{tenant_id}:{object_id}",
            email=claims.get("email") or claims.get("preferred_username"),
            name=claims.get("name"),
            kind=AccountKind.PERSONAL if tenant_id == PERSONAL_TENANT_ID else AccountKind.WORK,
        )

    def _has_calendar_access(self, granted_scopes: list[str]) -> bool:
        names = {scope.lower().removeprefix(GRAPH_SCOPE_PREFIX) for scope in granted_scopes}
        return CALENDAR_SCOPE.lower() in names
