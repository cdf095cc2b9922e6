"""The accounts, calendars and events of both providers. Only the event loop accesses them."""

from dataclasses import dataclass, field
from datetime import datetime
from secrets import token_hex
from uuid import NAMESPACE_DNS, uuid5

from provider_fake.events import Event, Occurrence, build_event
from provider_fake.schemas import (
    AccessRole,
    AccountSummary,
    CalendarSummary,
    Login,
    NewAccount,
    NewCalendar,
    NewEvent,
    Provider,
    RevocationError,
)

PERSONAL_TENANT_ID = "9188040d-6c67-4c5b-b112-36a304b66dad"
WRITABLE_ROLES = ("owner", "writer", "writerWithoutPrivateAccess")


@dataclass(eq=False)
class Account:
    """A token is valid while the versions that it carries equal the account's."""

    id: str
    email: str
    profile: NewAccount
    primary_calendar_id: str = ""
    roles_by_calendar_id: dict[str, AccessRole] = field(default_factory=dict)
    has_offline_grant: bool = False
    grant_version: int = 0
    access_token_version: int = 0
    revocation_error: RevocationError = "invalid_grant"

    @property
    def object_id(self) -> str:
        return str(uuid5(NAMESPACE_DNS, self.id))

    @property
    def domain(self) -> str:
        return self.email.rpartition("@")[2]

    @property
    def tenant_id(self) -> str:
        is_personal = self.profile.kind == "personal"
        return PERSONAL_TENANT_ID if is_personal else str(uuid5(NAMESPACE_DNS, self.domain))

    def can_write(self, calendar: "Calendar") -> bool:
        return self.roles_by_calendar_id[calendar.id] in WRITABLE_ROLES

    def revoke_grant(self, error: RevocationError = "invalid_grant") -> None:
        self.grant_version += 1
        self.has_offline_grant = False
        self.revocation_error = error


@dataclass(eq=False)
class Calendar:
    """`transactions` maps a Graph transactionId to its request body and its event."""

    id: str
    name: str
    color: str | None
    owner: Account
    events: dict[str, Event] = field(default_factory=dict)
    transactions: dict[str, tuple[object, str]] = field(default_factory=dict)
    event_id_prefix: str = field(default_factory=lambda: token_hex(8))

    def create_event_id(self) -> str:
        index = len(self.events)
        if self.owner.profile.provider == "google":
            return f"{self.event_id_prefix}{index:06x}"
        # Graph ids are case-sensitive, so consecutive ids differ only by case.
        return f"AAkALg{self.event_id_prefix}-{index // 2}_{'Aa'[index % 2]}=="

    def add_event(self, new_event: NewEvent) -> Event:
        event = build_event(self.create_event_id(), new_event, self.owner.profile.time_zone)
        self.events[event.id] = event
        return event

    def list_events(self) -> list[Event]:
        return [event for event in self.events.values() if not event.is_deleted]

    def list_occurrences(self, window_start: datetime, window_end: datetime) -> list[Occurrence]:
        occurrences = [
            occurrence
            for event in self.events.values()
            for occurrence in event.list_occurrences(window_start, window_end)
        ]
        return sorted(occurrences, key=lambda occurrence: occurrence.start)


@dataclass
class Store:
    accounts: dict[str, Account] = field(default_factory=dict)
    calendars: dict[str, Calendar] = field(default_factory=dict)

    def create_account(self, new_account: NewAccount) -> Account:
        account_id = new_account.id or token_hex(8)
        email = new_account.email or f"parent-{account_id}@example.com"
        account = Account(account_id, email, new_account.model_copy(update={"calendars": []}))
        self.accounts[account_id] = account
        calendars = [self.create_calendar(account, calendar) for calendar in new_account.calendars]
        account.primary_calendar_id = calendars[0].id
        return account

    def create_calendar(self, account: Account, new_calendar: NewCalendar) -> Calendar:
        calendar_id = self._create_calendar_id(account, new_calendar)
        calendar = Calendar(calendar_id, new_calendar.name, new_calendar.color, account)
        self.calendars[calendar_id] = calendar
        account.roles_by_calendar_id[calendar_id] = new_calendar.access_role
        for new_event in new_calendar.events:
            calendar.add_event(new_event)
        return calendar

    def find_calendar(self, account: Account, calendar_id: str) -> Calendar | None:
        is_visible = calendar_id in account.roles_by_calendar_id
        return self.calendars.get(calendar_id) if is_visible else None

    def list_calendars(self, account: Account) -> list[Calendar]:
        return list(filter(None, map(self.calendars.get, account.roles_by_calendar_id)))

    def find_account(self, provider: Provider, email_or_id: str) -> Account | None:
        for account in self.accounts.values():
            if account.profile.provider == provider and email_or_id in (account.email, account.id):
                return account
        return None

    def list_logins(self) -> list[Login]:
        return [
            Login(
                account_id=account.id,
                provider=account.profile.provider,
                name=account.profile.name,
                email=account.email,
                description=account.profile.description,
            )
            for account in self.accounts.values()
            if account.profile.description
        ]

    def summarize_account(self, account: Account) -> AccountSummary:
        roles = account.roles_by_calendar_id
        return AccountSummary(
            id=account.id,
            provider=account.profile.provider,
            email=account.email,
            name=account.profile.name,
            primary_calendar_id=account.primary_calendar_id,
            calendars=[
                CalendarSummary(id=calendar.id, name=calendar.name, access_role=roles[calendar.id])
                for calendar in self.list_calendars(account)
            ],
        )

    def _create_calendar_id(self, account: Account, new_calendar: NewCalendar) -> str:
        """Derive the id from the account's, so that seeded ids are the same after a restart."""
        index = len(account.roles_by_calendar_id)
        digest = uuid5(NAMESPACE_DNS, f"{account.id}/{index}").hex
        if account.profile.provider == "microsoft":
            return f"AAMkAG{digest}_AAA="
        if index == 0 and account.email not in self.calendars:
            return account.email
        if new_calendar.access_role == "reader":
            return f"{digest}#subscription@group.v.calendar.example"
        return f"{digest}@group.calendar.example"
