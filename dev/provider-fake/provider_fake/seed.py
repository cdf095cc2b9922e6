"""The test logins, with calendars around today's date."""

from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from provider_fake import seed_calendars
from provider_fake.client import ProviderFakeClient
from provider_fake.schemas import AccountSummary, Login, NewAccount, NewCalendar

DANA_GOOGLE = Login(
    account_id="dana-google",
    provider="google",
    name="Dana Whitlock",
    email="dana@example.com",
    description="Family, Personal and Holidays calendars",
)
DANA_WORK = Login(
    account_id="dana-work",
    provider="microsoft",
    name="Dana Whitlock",
    email="dana@harbor.example",
    description="Work account, with a meeting on Fridays at 3 PM",
)
SAM_GOOGLE = Login(
    account_id="sam-google",
    provider="google",
    name="Sam Whitlock",
    email="sam@example.com",
    description="Dana’s partner",
)
SAM_OUTLOOK = Login(
    account_id="sam-outlook",
    provider="microsoft",
    name="Sam Whitlock",
    email="sam@outlook.example",
    description="Personal account",
)
ALEX_GOOGLE = Login(
    account_id="alex-google",
    provider="google",
    name="Alex Moreno",
    email="alex@example.com",
    description="New to Daycatch",
)
ALEX_WORK = Login(
    account_id="alex-work",
    provider="microsoft",
    name="Alex Moreno",
    email="alex@larkspur.example",
    description="Work account, with a meeting on Fridays at 3 PM",
)
ALEX_RESTRICTED = Login(
    account_id="alex-restricted",
    provider="microsoft",
    name="Alex Moreno",
    email="alex@county.example",
    description="Work account that needs an admin’s approval",
)
LOGINS = (DANA_GOOGLE, DANA_WORK, SAM_GOOGLE, SAM_OUTLOOK, ALEX_GOOGLE, ALEX_WORK, ALEX_RESTRICTED)


def build_seed_accounts(time_zone: str, today: date | None = None) -> list[NewAccount]:
    events = seed_calendars.EventFactory(today or datetime.now(ZoneInfo(time_zone)).date())

    def build_account(login: Login, calendars: list[NewCalendar], **fields: Any) -> NewAccount:
        fields |= login.model_dump(exclude={"account_id"})
        return NewAccount(id=login.account_id, time_zone=time_zone, calendars=calendars, **fields)

    return [
        build_account(DANA_GOOGLE, seed_calendars.build_dana_google(events)),
        build_account(DANA_WORK, seed_calendars.build_dana_work(events), kind="work"),
        build_account(SAM_GOOGLE, seed_calendars.build_sam_google(events)),
        build_account(SAM_OUTLOOK, seed_calendars.build_sam_outlook(events)),
        build_account(ALEX_GOOGLE, seed_calendars.build_alex_google(events)),
        build_account(ALEX_WORK, seed_calendars.build_alex_work(events), kind="work"),
        build_account(
            ALEX_RESTRICTED, [NewCalendar(name="County")], kind="work", requires_admin_consent=True
        ),
    ]


def seed_accounts(client: ProviderFakeClient, time_zone: str) -> dict[str, AccountSummary]:
    """Create the test logins that do not exist yet, and return all of them by account id."""
    accounts = map(client.add_account, build_seed_accounts(time_zone))
    return {account.id: account for account in accounts}
