"""Verification of OpenID Connect id_tokens against a provider's published keys."""

import time
from dataclasses import dataclass
from typing import Any

import httpx2
import jwt
from pydantic import BaseModel

from daycatch.providers.errors import AuthorizationError, ProviderUnavailableError
from daycatch.providers.http import REQUEST_TIMEOUT_SECONDS, create_retry_policy, parse_response
from daycatch.providers.settings import ProviderSettings

KEY_CACHE_SECONDS = 3600
CLOCK_SKEW_SECONDS = 120


class KeySet(BaseModel):
    keys: list[dict[str, Any]]


@dataclass(frozen=True)
class IdToken:
    """`key_issuer` is the issuer to which the key set restricts the signing key, if any."""

    claims: dict[str, Any]
    key_issuer: str | None


class IdTokenVerifier:
    def __init__(self, settings: ProviderSettings, transport: httpx2.BaseTransport) -> None:
        self._settings = settings
        self._client = httpx2.Client(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS)
        self._keys_by_id: dict[str | None, dict[str, Any]] = {}
        self._keys_expire_at = 0.0

    def verify_token(self, encoded_token: str, *, nonce: str) -> IdToken:
        """Check the signature, `aud`, `exp` and `nonce`. The caller checks `iss`."""
        try:
            key = self._get_key(jwt.get_unverified_header(encoded_token).get("kid"))
            claims = jwt.decode(
                encoded_token,
                jwt.PyJWK(key),
                algorithms=["RS256"],
                audience=self._settings.client_id,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iss", "sub"]},
            )
        except jwt.PyJWTError as error:
            raise AuthorizationError(f"id_token is invalid: {type(error).__name__}") from error
        if claims.get("nonce") != nonce:
            raise AuthorizationError("id_token nonce differs from the authorization request's")
        return IdToken(claims, key.get("issuer"))

    def _get_key(self, key_id: str | None) -> dict[str, Any]:
        if key_id not in self._keys_by_id or time.monotonic() >= self._keys_expire_at:
            key_set = create_retry_policy()(self._fetch_key_set)
            self._keys_by_id = {key.get("kid"): key for key in key_set.keys}
            self._keys_expire_at = time.monotonic() + KEY_CACHE_SECONDS
        if key_id not in self._keys_by_id:
            raise AuthorizationError(f"id_token kid={key_id!r} is not in the key set")
        return self._keys_by_id[key_id]

    def _fetch_key_set(self) -> KeySet:
        try:
            response = self._client.get(self._settings.jwks_url).raise_for_status()
        except httpx2.HTTPError as error:
            raise ProviderUnavailableError(f"jwks_url raised {type(error).__name__}") from error
        return parse_response(response, KeySet)
