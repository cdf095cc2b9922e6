"""Validation of an authorization request, the user's decision and the resulting code."""

import time
from collections.abc import Mapping
from dataclasses import dataclass
from secrets import token_urlsafe
from typing import Any, Literal, Self
from urllib.parse import urlencode

from pydantic import BaseModel, Field, model_validator

from provider_fake.oauth import tokens
from provider_fake.schemas import Decision, Provider
from provider_fake.settings import CLIENT_IDS
from provider_fake.store import Account

CODE_SECONDS = 600
CALENDAR_WRITE_SCOPES = {tokens.GOOGLE_EVENTS_SCOPE, tokens.GRAPH_CALENDAR_SCOPE}
DECLINED_DESCRIPTION = "AADSTS65004: The user declined consent."
ADMIN_CONSENT_DESCRIPTION = "AADSTS90094: An administrator must grant this permission."


class AuthorizationRequest(BaseModel):
    provider: Provider
    client_id: str
    response_type: Literal["code"]
    response_mode: Literal["query"] = "query"
    # A web client can register no custom scheme, query or fragment.
    redirect_uri: str = Field(pattern=r"^https?://[^?#]+$")
    scope: str
    state: str
    nonce: str
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]
    access_type: Literal["online", "offline"] = "online"
    prompt: str = ""
    login_hint: str = ""
    domain_hint: str = ""

    @classmethod
    def from_query(cls, provider: Provider, query: Mapping[str, str]) -> Self:
        return cls.model_validate({**query, "provider": provider})

    @property
    def requests_calendar(self) -> bool:
        return not CALENDAR_WRITE_SCOPES.isdisjoint(self.scope.split())

    @model_validator(mode="after")
    def check_registration(self) -> Self:
        if self.client_id != CLIENT_IDS[self.provider]:
            raise ValueError(f"client_id={self.client_id} is not registered")
        known_scopes = tokens.IDENTITY_SCOPES + tokens.CONNECT_SCOPES[self.provider]
        if unknown_scopes := set(self.scope.split()).difference(known_scopes):
            raise ValueError(f"scopes {sorted(unknown_scopes)} are not registered")
        if self.provider == "microsoft" and self.login_hint and self.prompt == "select_account":
            raise ValueError("login_hint cannot be combined with prompt=select_account")
        return self


@dataclass(frozen=True)
class Authorization:
    request: AuthorizationRequest
    account: Account
    scopes: list[str]
    claim_overrides: dict[str, Any]
    expires_at: float


class Authorizations:
    def __init__(self) -> None:
        self._authorizations_by_code: dict[str, Authorization] = {}

    def apply_decision(
        self,
        request: AuthorizationRequest,
        account: Account,
        decision: Decision,
        claim_overrides: dict[str, Any] | None = None,
    ) -> str:
        """Return the URL to which the provider redirects the browser."""
        if decision == "deny":
            return build_denial_url(request, DECLINED_DESCRIPTION)
        if account.profile.requires_admin_consent and request.requests_calendar:
            return build_denial_url(request, ADMIN_CONSENT_DESCRIPTION)
        denied_scopes = CALENDAR_WRITE_SCOPES if decision == "deny_calendar_scope" else set()
        scopes = [scope for scope in request.scope.split() if scope not in denied_scopes]
        code = f"4/{token_urlsafe(24)}"
        self._authorizations_by_code[code] = Authorization(
            request, account, scopes, claim_overrides or {}, time.time() + CODE_SECONDS
        )
        return _build_redirect_url(request, code=code)

    def consume_code(self, code: str) -> Authorization | None:
        authorization = self.find_authorization(code)
        self._authorizations_by_code.pop(code, None)
        return authorization

    def find_authorization(self, code: str) -> Authorization | None:
        authorization = self._authorizations_by_code.get(code)
        return authorization if authorization and authorization.expires_at > time.time() else None


def build_denial_url(request: AuthorizationRequest, microsoft_description: str) -> str:
    if request.provider == "google":
        return _build_redirect_url(request, error="access_denied")
    return _build_redirect_url(
        request, error="access_denied", error_description=microsoft_description
    )


def _build_redirect_url(request: AuthorizationRequest, **parameters: str) -> str:
    return f"{request.redirect_uri}?{urlencode({**parameters, 'state': request.state})}"
