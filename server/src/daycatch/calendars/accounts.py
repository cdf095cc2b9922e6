"""Connecting, updating and removing accounts. Callers that change rows hold the user lock."""

from datetime import datetime
from http import HTTPStatus

import structlog
from sqlalchemy import exists, select
from sqlalchemy.orm import selectinload

from daycatch.calendars.cache import clear_cache
from daycatch.calendars.models import (
    MAX_CALENDAR_NAME_LENGTH,
    PROVIDER_LABELS,
    AccountProvider,
    AccountStatus,
    Calendar,
    CalendarAccount,
)
from daycatch.calendars.tokens import FixedTokenSource, decrypt_token
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import DaycatchError, NotFoundError
from daycatch.core.messages import Topic
from daycatch.oauth.service import CalendarScopeError, ProviderDownError
from daycatch.providers.errors import GrantRevokedError, MailboxMissingError, ProviderError
from daycatch.providers.oauth import Grant, Identity
from daycatch.providers.protocol import ProviderCalendar, ProviderName
from daycatch.runtime import Runtime
from daycatch.users.models import User

logger = structlog.get_logger()

_TARGET_FIELD_NAMES = ("default_calendar_id", "work_calendar_id", "partner_target_calendar_id")


class NoMailboxError(DaycatchError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "mailbox_missing"
    user_message = "That Microsoft account has no Outlook calendar. Try another account."


def list_accounts(db: UnitOfWork, user_id: str) -> list[CalendarAccount]:
    statement = (
        select(CalendarAccount)
        .where(CalendarAccount.user_id == user_id, CalendarAccount.status != AccountStatus.REMOVED)
        .options(selectinload(CalendarAccount.calendars))
        .order_by(CalendarAccount.created_at, CalendarAccount.id)
    )
    return list(db.scalars(statement))


def get_account(db: UnitOfWork, user_id: str, account_id: str) -> CalendarAccount:
    account = db.get(CalendarAccount, account_id)
    if account is None or account.user_id != user_id:
        raise NotFoundError(f"account_id does not exist for user_id={user_id}")
    return account


def find_account(
    db: UnitOfWork, user_id: str, provider: AccountProvider, subject: str
) -> CalendarAccount | None:
    return db.scalar(
        select(CalendarAccount).filter_by(user_id=user_id, provider=provider, subject=subject)
    )


def fetch_granted_calendars(
    runtime: Runtime, provider_name: ProviderName, grant: Grant
) -> list[ProviderCalendar]:
    provider = runtime.providers.create_calendar_provider(
        provider_name,
        account_id=grant.identity.subject,
        tokens=FixedTokenSource(grant.tokens.access_token),
    )
    try:
        return provider.list_calendars()
    except MailboxMissingError as error:
        raise NoMailboxError(str(error)) from error
    except GrantRevokedError as error:
        raise CalendarScopeError(str(error)) from error
    except ProviderError as error:
        raise ProviderDownError(provider_name, error) from error


def activate_account(
    db: UnitOfWork, user: User, provider: AccountProvider, identity: Identity
) -> CalendarAccount:
    """Create the account, or reconnect the one with the same subject."""
    account = find_account(db, user.id, provider, identity.subject) or CalendarAccount(
        user_id=user.id, provider=provider, subject=identity.subject, created_at=db.now
    )
    account.kind = identity.kind
    account.account_label = identity.email or identity.name or PROVIDER_LABELS[provider]
    account.status = AccountStatus.ACTIVE
    account.connected_at = db.now
    db.add(account)
    return account


def mark_needs_reauth(db: UnitOfWork, account: CalendarAccount, attempted_at: datetime) -> None:
    """Ignores a failure from before the account was last connected."""
    if account.status is AccountStatus.ACTIVE and account.connected_at <= attempted_at:
        account.status = AccountStatus.NEEDS_REAUTH
        publish_account_change(db, account.user_id)


def store_calendar_list(
    db: UnitOfWork, user: User, account: CalendarAccount, listed: list[ProviderCalendar]
) -> list[Calendar]:
    """Make the account's calendars match `listed`, and return them in its order."""
    unlisted = {calendar.provider_calendar_id: calendar for calendar in account.calendars}
    calendars = []
    for position, item in enumerate(listed):
        calendar = unlisted.pop(item.id, None) or Calendar(
            provider_calendar_id=item.id, include_in_conflicts=item.is_owned or item.writable
        )
        calendar.name = item.name[:MAX_CALENDAR_NAME_LENGTH]
        calendar.color = item.color
        calendar.position = position
        calendar.writable = item.writable
        calendar.is_primary = item.is_primary
        calendar.is_removed = False
        if calendar not in db:
            account.calendars.append(calendar)
        if db.is_modified(calendar):
            publish_account_change(db, user.id)
        calendars.append(calendar)
    db.flush()
    for calendar in account.calendars:
        if calendar not in calendars:
            remove_calendar(db, user, calendar)
    return calendars


def remove_calendar(
    db: UnitOfWork, user: User, calendar: Calendar, successor_id: str | None = None
) -> None:
    """`successor_id` takes over as default, work calendar and partner target."""
    if calendar.is_removed:
        return
    calendar.is_removed = True
    clear_cache(db, calendar.id)
    for field_name in _TARGET_FIELD_NAMES:
        if getattr(user, field_name) == calendar.id:
            setattr(user, field_name, successor_id)
    publish_account_change(db, user.id)


def remove_account(db: UnitOfWork, user: User, account: CalendarAccount) -> None:
    account.status = AccountStatus.REMOVED
    account.encrypted_refresh_token = account.encrypted_access_token = None
    for calendar in account.calendars:
        remove_calendar(db, user, calendar)
    publish_account_change(db, user.id)


def revoke_grant(runtime: Runtime, db: UnitOfWork, account: CalendarAccount) -> None:
    """Best effort. Skipped if another user connected the account, whose tokens it would end."""
    other_connection = exists().where(
        CalendarAccount.provider == account.provider,
        CalendarAccount.subject == account.subject,
        CalendarAccount.status != AccountStatus.REMOVED,
        CalendarAccount.id != account.id,
    )
    if account.encrypted_refresh_token is None or db.scalar(select(other_connection)):
        return
    client = runtime.providers.get_oauth_client(ProviderName(account.provider))
    try:
        client.revoke_grant(decrypt_token(runtime, account.encrypted_refresh_token))
    except ProviderError as error:
        logger.warning("revoke_failed", account_id=account.id, reason=str(error))


def publish_account_change(db: UnitOfWork, user_id: str) -> None:
    for topic in (Topic.ACCOUNTS, Topic.EVENTS, Topic.CAPTURES):
        db.publish_update(user_id, topic)
