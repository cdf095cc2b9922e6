"""Signs in and connects accounts through the real API, with the fake's consent in between."""

import secrets
from typing import Any
from urllib.parse import parse_qs, urlsplit

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from provider_fake.client import ProviderFakeClient


class ApiError(Exception):
    """The API refused a request that was expected to succeed."""


class ApiClient:
    def __init__(self, http_client: httpx2.Client, fake: ProviderFakeClient) -> None:
        self.token = ""
        self._http_client = http_client
        self._fake = fake

    def send_request(self, method: str, path: str, **options: Any) -> httpx2.Response:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self._http_client.request(method, path, headers=headers, **options)

    def fetch_json(self, method: str, path: str, **options: Any) -> Any:
        response = self.send_request(method, path, **options)
        if response.is_error:
            raise ApiError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.json() if response.content else None

    def sign_in(self, provider: str, account_id: str, time_zone: str) -> Any:
        """Return the user."""
        body = self.authorize_account(provider, account_id, "sign_in") | {"timeZone": time_zone}
        session = self.fetch_json("POST", "/auth/session", json=body)
        self.token = session["token"]
        return session["user"]

    def connect_account(self, provider: str, account_id: str) -> Any:
        """Return the account with its calendars."""
        body = self.authorize_account(provider, account_id, "connect")
        return self.fetch_json("POST", "/accounts/connect", json=body)

    def authorize_account(self, provider: str, account_id: str, purpose: str) -> dict[str, str]:
        """Return what the app posts after the provider's redirect."""
        code_verifier = secrets.token_urlsafe(48)
        code_challenge = create_s256_code_challenge(code_verifier)
        body = {"provider": provider, "purpose": purpose, "codeChallenge": code_challenge}
        attempt = self.fetch_json("POST", "/oauth/start", json=body)
        redirect_url = self._fake.complete_consent(attempt["authorizationUrl"], account_id)
        [code] = parse_qs(urlsplit(redirect_url).query)["code"]
        return {"code": code, "state": attempt["state"], "codeVerifier": code_verifier}

    def link_partner(self, partner: "ApiClient") -> None:
        invite = self.fetch_json("POST", "/partner/invite")
        partner.fetch_json("POST", "/partner/join", json={"inviteCode": invite["inviteCode"]})
