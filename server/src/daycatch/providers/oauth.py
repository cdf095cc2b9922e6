"""The authorization code flow with PKCE, as far as it is the same for every provider."""

from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from enum import StrEnum
from typing import ClassVar

import httpx2
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import OAuth2Client
from pydantic import BaseModel, ConfigDict

from daycatch.providers.errors import (
    AuthorizationError,
    GrantRevokedError,
    ProviderError,
    ProviderUnavailableError,
    ScopeMissingError,
)
from daycatch.providers.http import REQUEST_TIMEOUT_SECONDS
from daycatch.providers.id_tokens import IdToken, IdTokenVerifier
from daycatch.providers.settings import ProviderSettings

IDENTITY_SCOPES = ("openid", "email", "profile")
INVALID_GRANT_ERRORS = {"invalid_grant", "interaction_required", "consent_required"}
INVALID_CLIENT_ERRORS = {"invalid_client", "unauthorized_client"}
# Only an operator can correct the client registration, so an early retry is useless.
INVALID_CLIENT_RETRY_SECONDS = 300


class Purpose(StrEnum):
    SIGN_IN = "sign_in"
    CONNECT = "connect"


class AccountKind(StrEnum):
    PERSONAL = "personal"
    WORK = "work"


@dataclass(frozen=True)
class Identity:
    """Only `subject` identifies the account. `email` and `name` are unverified labels."""

    subject: str
    email: str | None
    name: str | None
    kind: AccountKind


@dataclass(frozen=True)
class Tokens:
    """After a refresh, `refresh_token` is `None` if the stored one is to be kept."""

    access_token: str = field(repr=False)
    refresh_token: str | None = field(repr=False)
    expires_in_seconds: int


@dataclass(frozen=True)
class Grant:
    identity: Identity
    tokens: Tokens


class TokenResponse(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    access_token: str
    expires_in: int
    refresh_token: str | None = None
    id_token: str = ""
    scope: str | None = None

    def to_tokens(self) -> Tokens:
        return Tokens(self.access_token, self.refresh_token, self.expires_in)


class OAuthClient(ABC):
    """Every method is thread-safe, and reports failure only with `ProviderError` subclasses."""

    connect_scopes: ClassVar[tuple[str, ...]]

    def __init__(self, settings: ProviderSettings, transport: httpx2.BaseTransport) -> None:
        self._settings = settings
        self._transport = transport
        self._id_token_verifier = IdTokenVerifier(settings, transport)

    def build_authorization_url(
        self,
        *,
        purpose: Purpose,
        redirect_uri: str,
        state: str,
        nonce: str,
        code_challenge: str,
        login_hint: str | None,
        account_kind: AccountKind | None,
    ) -> str:
        scopes = IDENTITY_SCOPES + (self.connect_scopes if purpose == Purpose.CONNECT else ())
        url, _state = self._create_session().create_authorization_url(
            self._settings.authorize_url,
            state=state,
            redirect_uri=redirect_uri,
            scope=scopes,
            nonce=nonce,
            code_challenge=code_challenge,
            code_challenge_method="S256",
            login_hint=login_hint,
            **self._build_authorization_parameters(purpose, login_hint, account_kind),
        )
        return url

    def redeem_code(
        self, *, purpose: Purpose, code: str, code_verifier: str, redirect_uri: str, nonce: str
    ) -> Grant:
        """For `Purpose.CONNECT`, the grant has calendar access and a `refresh_token`."""
        response = self._request_tokens(
            AuthorizationError,
            grant_type="authorization_code",
            code=code,
            code_verifier=code_verifier,
            redirect_uri=redirect_uri,
        )
        id_token = self._id_token_verifier.verify_token(response.id_token, nonce=nonce)
        identity = self._read_identity(id_token)
        if purpose == Purpose.CONNECT:
            # RFC 6749 omits `scope` when it equals the requested scope.
            if response.scope is not None and not self._has_calendar_access(response.scope.split()):
                raise ScopeMissingError(f"scope={response.scope!r} lacks calendar access")
            if not response.refresh_token:
                raise ScopeMissingError("token response has no refresh_token")
        return Grant(identity, response.to_tokens())

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        response = self._request_tokens(
            GrantRevokedError, grant_type="refresh_token", refresh_token=refresh_token
        )
        return response.to_tokens()

    @abstractmethod
    def revoke_grant(self, refresh_token: str) -> None:
        """End the grant at the provider. A grant that has already ended is not an error."""

    @abstractmethod
    def _build_authorization_parameters(
        self, purpose: Purpose, login_hint: str | None, account_kind: AccountKind | None
    ) -> dict[str, str]: ...

    @abstractmethod
    def _read_identity(self, id_token: IdToken) -> Identity:
        """Raise `AuthorizationError` if the `iss` claim is not the provider's."""

    @abstractmethod
    def _has_calendar_access(self, granted_scopes: list[str]) -> bool: ...

    def _create_session(self) -> OAuth2Client:
        # An Authlib client stores its last token, so two users must never share one.
        return OAuth2Client(
            self._settings.client_id,
            self._settings.client_secret.get_secret_value(),
            token_endpoint_auth_method="client_secret_post",
            transport=self._transport,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def _request_tokens(
        self, invalid_grant_error: type[ProviderError], *, grant_type: str, **parameters: str
    ) -> TokenResponse:
        try:
            token = self._create_session().fetch_token(
                self._settings.token_url, headers=None, grant_type=grant_type, **parameters
            )
            return TokenResponse.model_validate(token)
        except OAuthError as error:
            message = f"token_url answered error={error.error} to grant_type={grant_type}"
            if error.error in INVALID_GRANT_ERRORS:
                raise invalid_grant_error(message) from error
            if error.error in INVALID_CLIENT_ERRORS:
                raise ProviderUnavailableError(message, INVALID_CLIENT_RETRY_SECONDS) from error
            raise ProviderUnavailableError(message) from error
        except (httpx2.HTTPError, ValueError) as error:
            raise ProviderUnavailableError(f"token_url raised {type(error).__name__}") from error
