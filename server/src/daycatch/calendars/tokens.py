"""Encrypted storage and refresh of an account's OAuth tokens."""

from dataclasses import dataclass
from datetime import timedelta
from threading import Lock

from sqlalchemy import select

from daycatch.calendars.models import CalendarAccount
from daycatch.core.database import UnitOfWork
from daycatch.providers.errors import GrantRevokedError
from daycatch.providers.oauth import Tokens
from daycatch.providers.protocol import ProviderName
from daycatch.runtime import Runtime

EXPIRY_MARGIN = timedelta(minutes=1)


@dataclass(frozen=True)
class FixedTokenSource:
    """The token of a grant that is not stored yet."""

    access_token: str

    def get_access_token(self) -> str:
        return self.access_token

    def refresh_access_token(self, rejected_token: str) -> str:
        raise GrantRevokedError("the provider rejected a new access_token")


class StoredTokenSource:
    def __init__(self, runtime: Runtime, account: CalendarAccount) -> None:
        self._runtime = runtime
        self._account_id = account.id
        self._access_token = _read_valid_access_token(runtime, account)
        self._lock = Lock()

    def get_access_token(self) -> str:
        return self._access_token or self.refresh_access_token(rejected_token="")

    def refresh_access_token(self, rejected_token: str) -> str:
        # The row lock makes other processes wait for this refresh and then reuse its result.
        with self._lock, self._runtime.open_session() as db:
            account = db.get(CalendarAccount, self._account_id, with_for_update=True)
            if account is None or account.encrypted_refresh_token is None:
                raise GrantRevokedError(f"account_id={self._account_id} has no refresh_token")
            access_token = _read_valid_access_token(self._runtime, account)
            if access_token is None or access_token == rejected_token:
                client = self._runtime.providers.get_oauth_client(ProviderName(account.provider))
                refresh_token = decrypt_token(self._runtime, account.encrypted_refresh_token)
                tokens = client.refresh_tokens(refresh_token)
                store_tokens(self._runtime, account, tokens)
                access_token = tokens.access_token
            db.commit()
            self._access_token = access_token
            return access_token


def store_tokens(runtime: Runtime, account: CalendarAccount, tokens: Tokens) -> None:
    account.encrypted_access_token = _encrypt_token(runtime, tokens.access_token)
    account.access_token_expires_at = runtime.clock() + timedelta(seconds=tokens.expires_in_seconds)
    if tokens.refresh_token:
        account.encrypted_refresh_token = _encrypt_token(runtime, tokens.refresh_token)


def decrypt_token(runtime: Runtime, encrypted_token: str) -> str:
    return runtime.token_cipher.decrypt(encrypted_token).decode()


def rotate_token_keys(runtime: Runtime, db: UnitOfWork) -> int:
    """Encrypt every stored token with the first key, and return the number of accounts."""
    has_tokens = CalendarAccount.encrypted_refresh_token.is_not(None)
    account_ids = list(db.scalars(select(CalendarAccount.id).where(has_tokens)))
    rotate_token = runtime.token_cipher.rotate
    for account_id in account_ids:
        account = db.get(CalendarAccount, account_id, with_for_update=True)
        if account and account.encrypted_refresh_token and account.encrypted_access_token:
            account.encrypted_refresh_token = rotate_token(account.encrypted_refresh_token).decode()
            account.encrypted_access_token = rotate_token(account.encrypted_access_token).decode()
        db.commit()
    return len(account_ids)


def _encrypt_token(runtime: Runtime, token: str) -> str:
    return runtime.token_cipher.encrypt(token.encode()).decode()


def _read_valid_access_token(runtime: Runtime, account: CalendarAccount) -> str | None:
    if account.encrypted_access_token is None or account.access_token_expires_at is None:
        return None
    if account.access_token_expires_at - EXPIRY_MARGIN <= runtime.clock():
        return None
    return decrypt_token(runtime, account.encrypted_access_token)
