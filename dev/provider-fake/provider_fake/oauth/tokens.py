"""Access and refresh tokens. They describe themselves, so they outlive a restart of the fake."""

import time
from collections.abc import Sequence
from dataclasses import dataclass
from secrets import token_hex
from typing import Literal

import jwt

from provider_fake.schemas import Provider
from provider_fake.store import Account, Store

ACCESS_TOKEN_SECONDS = 3599
SIGNING_KEY = jwt.Key.load("provider-fake-token-signing-secret", "HS256")

GOOGLE_EVENTS_SCOPE = "https://www.googleapis.com/auth/calendar.events"
GOOGLE_CALENDAR_LIST_SCOPE = "https://www.googleapis.com/auth/calendar.calendarlist.readonly"
GRAPH_CALENDAR_SCOPE = "Calendars.ReadWrite"
IDENTITY_SCOPES = ("openid", "email", "profile")
CONNECT_SCOPES: dict[Provider, tuple[str, ...]] = {
    "google": (GOOGLE_EVENTS_SCOPE, GOOGLE_CALENDAR_LIST_SCOPE),
    "microsoft": (GRAPH_CALENDAR_SCOPE, "offline_access"),
}

TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True)
class Token:
    account: Account
    scopes: Sequence[str]
    is_valid: bool


def issue_token(account: Account, scopes: Sequence[str], kind: TokenKind) -> str:
    claims = {
        "jti": token_hex(4),
        "sub": account.id,
        "kind": kind,
        "scopes": list(scopes),
        "issued_at": int(time.time()),
        "versions": _get_versions(account, kind),
    }
    return jwt.encode(claims, SIGNING_KEY, "HS256")


def read_token(store: Store, provider: Provider, encoded: str, kind: TokenKind) -> Token | None:
    """Return `None` unless `provider` issued the token. It may still be expired or revoked."""
    try:
        claims = jwt.decode(encoded, SIGNING_KEY, ["HS256"])
    except jwt.PyJWTError:
        return None
    account = store.accounts.get(claims["sub"])
    if account is None or account.profile.provider != provider or claims["kind"] != kind:
        return None
    is_expired = kind == "access" and time.time() > claims["issued_at"] + ACCESS_TOKEN_SECONDS
    is_current = claims["versions"] == _get_versions(account, kind)
    return Token(account, claims["scopes"], is_current and not is_expired)


def _get_versions(account: Account, kind: TokenKind) -> list[int]:
    return [account.grant_version, account.access_token_version if kind == "access" else 0]
