"""The calendars of a phone, which only that phone can read and write."""

from daycatch.calendars.accounts import (
    activate_account,
    find_account,
    list_accounts,
    remove_calendar,
    store_calendar_list,
)
from daycatch.calendars.freshness import MAX_VERIFIED_DEVICE_AGE
from daycatch.calendars.models import AccountProvider, AccountStatus, CalendarAccount
from daycatch.calendars.schemas import DeviceCalendarListRequest, DeviceCalendarRequest
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import NotFoundError
from daycatch.providers.oauth import AccountKind, Identity
from daycatch.providers.protocol import ProviderCalendar
from daycatch.users.models import User

DEFAULT_DEVICE_COLOR = "#55d6dc"

# iOS names an account after its service unless the user renames it.
_DEFAULT_SOURCE_NAMES = {
    AccountProvider.GOOGLE: {"gmail", "google"},
    AccountProvider.MICROSOFT: {"exchange", "outlook", "hotmail"},
}


def get_device_account(db: UnitOfWork, user_id: str, installation_id: str) -> CalendarAccount:
    account = find_account(db, user_id, AccountProvider.DEVICE, installation_id)
    if account is None or account.status is AccountStatus.REMOVED:
        raise NotFoundError(f"installation_id is not connected for user_id={user_id}")
    return account


def store_device_calendars(
    db: UnitOfWork, user: User, installation_id: str, request: DeviceCalendarListRequest
) -> CalendarAccount:
    identity = Identity(installation_id, None, request.account_label, AccountKind.PERSONAL)
    account = activate_account(db, user, AccountProvider.DEVICE, identity)
    items = list({item.id: item for item in request.calendars}.values())
    _update_changed_ids(account, items)
    listed = [
        ProviderCalendar(
            id=item.id,
            name=item.name,
            color=item.color or DEFAULT_DEVICE_COLOR,
            writable=item.writable,
            is_primary=item.is_primary,
            is_owned=item.writable,
        )
        for item in items
    ]
    for calendar, item in zip(store_calendar_list(db, user, account, listed), items, strict=True):
        calendar.source_name = item.source_name
        calendar.supports_private_events = item.supports_private_events
    _replace_inactive_calendars(db, user, account)
    return account


def mark_mirror_calendars(db: UnitOfWork, user: User) -> None:
    """Exclude a device calendar that becomes a mirror, and include one that stops being one."""
    accounts = list_accounts(db, user.id)
    provider_accounts = [account for account in accounts if not account.is_device]
    for device in (account for account in accounts if account.is_device):
        for calendar in device.calendars:
            source_name = calendar.source_name or ""
            is_mirror = any(_is_mirror(device, source_name, item) for item in provider_accounts)
            if is_mirror != calendar.is_mirror:
                calendar.is_mirror = is_mirror
                calendar.include_in_conflicts = calendar.writable and not is_mirror


def _is_mirror(device: CalendarAccount, source_name: str, account: CalendarAccount) -> bool:
    """Return whether the phone's source `source_name` is probably `account`."""
    device_names = {
        calendar.name.casefold()
        for calendar in device.calendars
        if calendar.source_name == source_name and calendar.writable
    }
    if account.account_label.casefold() in {source_name.casefold(), *device_names}:
        return True
    account_names = {calendar.name.casefold() for calendar in account.calendars}
    has_default_name = source_name.casefold() in _DEFAULT_SOURCE_NAMES[account.provider]
    # Every Microsoft account has a calendar named "Calendar", so the kind must match as well.
    is_same_kind = account.provider is AccountProvider.GOOGLE or (
        (source_name.casefold() == "exchange") == (account.kind is AccountKind.WORK)
    )
    return has_default_name and is_same_kind and device_names <= account_names


def _update_changed_ids(account: CalendarAccount, items: list[DeviceCalendarRequest]) -> None:
    """A full sync on the phone gives calendars new ids, so they are matched by source and name."""
    stored_ids = {calendar.provider_calendar_id for calendar in account.calendars}
    listed_ids = {item.id for item in items}
    new_ids = {
        (item.source_name, item.name): item.id for item in items if item.id not in stored_ids
    }
    for calendar in account.calendars:
        if calendar.provider_calendar_id not in listed_ids:
            key = (calendar.source_name or "", calendar.name)
            calendar.provider_calendar_id = new_ids.pop(key, calendar.provider_calendar_id)


def _replace_inactive_calendars(db: UnitOfWork, user: User, account: CalendarAccount) -> None:
    """Take over the calendars that `account` shares with an installation that has stopped syncing.

    Event ids are local to a phone, so the other installation's outbox rows are not carried over.
    """
    successor_ids = {
        (calendar.source_name, calendar.name): calendar.id
        for calendar in account.calendars
        if not calendar.is_removed
    }
    for other in list_accounts(db, user.id):
        if other.is_device and other.connected_at < db.now - MAX_VERIFIED_DEVICE_AGE:
            for calendar in other.calendars:
                if successor_id := successor_ids.get((calendar.source_name, calendar.name)):
                    remove_calendar(db, user, calendar, successor_id)
