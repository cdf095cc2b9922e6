"""RS256 id_tokens and the key set that verifies them."""

import time
from functools import cached_property
from secrets import token_hex
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from provider_fake.schemas import Provider
from provider_fake.settings import CLIENT_IDS
from provider_fake.store import Account

ID_TOKEN_SECONDS = 3600


class SigningKey:
    def __init__(self) -> None:
        self.id = token_hex(8)

    @cached_property
    def private_key(self) -> rsa.RSAPrivateKey:
        return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class IdTokenIssuer:
    def __init__(self, base_url: str) -> None:
        self._base_url = base_url
        self._key = SigningKey()

    def rotate_key(self) -> None:
        self._key = SigningKey()

    def build_key_set(self, provider: Provider) -> dict[str, object]:
        key: dict[str, Any] = RSAAlgorithm.to_jwk(self._key.private_key.public_key(), as_dict=True)
        key |= {"kid": self._key.id, "use": "sig"}
        if provider == "google":
            key["alg"] = "RS256"
        else:
            key["issuer"] = self._format_microsoft_issuer("{tenantid}")
        return {"keys": [key]}

    def issue_token(self, account: Account, scopes: list[str], extra_claims: dict[str, Any]) -> str:
        now = int(time.time())
        profile = account.profile
        claims = {"aud": CLIENT_IDS[profile.provider], "iat": now, "exp": now + ID_TOKEN_SECONDS}
        if "profile" in scopes:
            claims["name"] = profile.name
        if "email" in scopes and profile.has_email_claim:
            claims["email"] = account.email
        if profile.provider == "google":
            claims |= {"iss": f"{self._base_url}/google", "sub": account.id}
            if profile.kind == "work":
                claims["hd"] = account.domain
        else:
            issuer = self._format_microsoft_issuer(account.tenant_id)
            claims |= {"iss": issuer, "sub": f"pairwise-{account.id}", "tid": account.tenant_id}
            if "profile" in scopes:
                claims["oid"] = account.object_id
        key = jwt.Key.load(self._key.private_key, "RS256")
        return jwt.encode(claims | extra_claims, key, "RS256", headers={"kid": self._key.id})

    def _format_microsoft_issuer(self, tenant_id: str) -> str:
        return f"{self._base_url}/microsoft/{tenant_id}/v2.0"
