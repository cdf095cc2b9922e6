from http import HTTPStatus

from fastapi import APIRouter

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.calendars import accounts, devices, tasks
from daycatch.calendars.models import AccountProvider, CalendarAccount
from daycatch.calendars.schemas import (
    AccountResponse,
    CalendarChanges,
    CalendarResponse,
    DeviceCalendarListRequest,
)
from daycatch.calendars.targets import load_calendars
from daycatch.calendars.tokens import store_tokens
from daycatch.core.schemas import Identifier
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.events.service import update_pending_writes
from daycatch.oauth.schemas import OAuthResult
from daycatch.oauth.service import redeem_authorization
from daycatch.providers.oauth import Purpose
from daycatch.users.service import lock_user_and_partner

router = APIRouter(tags=["accounts"])


@router.get("/accounts")
def list_accounts(db: DbSession, user: AuthenticatedUser) -> list[AccountResponse]:
    return [_build_account_response(account) for account in accounts.list_accounts(db, user.id)]


@router.post("/accounts/refresh")
def refresh_accounts(
    db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> list[AccountResponse]:
    """Asks each provider for its calendars, which also finds a revoked grant."""
    tasks.refresh_accounts(runtime, db, user.id)
    return list_accounts(db, user)


@router.post("/accounts/connect")
def connect_account(
    body: OAuthResult, db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> AccountResponse:
    provider, grant = redeem_authorization(
        runtime, db, body, purpose=Purpose.CONNECT, user_id=user.id
    )
    listed_calendars = accounts.fetch_granted_calendars(runtime, provider, grant)
    lock_user_and_partner(db, user.id)
    account = accounts.activate_account(db, user, AccountProvider(provider), grant.identity)
    store_tokens(runtime, account, grant.tokens)
    accounts.store_calendar_list(db, user, account, listed_calendars)
    devices.mark_mirror_calendars(db, user)
    update_pending_writes(db, user)
    accounts.publish_account_change(db, user.id)
    db.commit()
    return _build_account_response(account)


@router.put("/devices/{installation_id}/calendars")
def upload_device_calendars(
    installation_id: Identifier,
    body: DeviceCalendarListRequest,
    db: DbSession,
    user: AuthenticatedUser,
) -> AccountResponse:
    """Connects a phone's calendars, or updates their list."""
    lock_user_and_partner(db, user.id)
    account = devices.store_device_calendars(db, user, installation_id, body)
    devices.mark_mirror_calendars(db, user)
    update_pending_writes(db, user)
    db.commit()
    return _build_account_response(account)


@router.delete("/accounts/{account_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_account(
    account_id: str, db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> None:
    """Events stay in the calendars. A phone also calls this when its permission is withdrawn."""
    account = accounts.get_account(db, user.id, account_id)
    accounts.revoke_grant(runtime, db, account)
    lock_user_and_partner(db, user.id)
    accounts.remove_account(db, user, account)
    devices.mark_mirror_calendars(db, user)
    update_pending_writes(db, user)
    db.commit()


@router.patch("/calendars/{calendar_id}")
def update_calendar(
    calendar_id: str, body: CalendarChanges, db: DbSession, user: AuthenticatedUser
) -> CalendarResponse:
    lock_user_and_partner(db, user.id)
    calendar = load_calendars(db, user).get_calendar(calendar_id)
    calendar.include_in_conflicts = body.include_in_conflicts
    accounts.publish_account_change(db, user.id)
    db.commit()
    return CalendarResponse.model_validate(calendar)


def _build_account_response(account: CalendarAccount) -> AccountResponse:
    return AccountResponse(
        id=account.id,
        provider=account.provider,
        kind=account.kind,
        account_label=account.account_label,
        status=account.status,
        installation_id=account.subject if account.is_device else None,
        calendars=[
            CalendarResponse.model_validate(calendar)
            for calendar in account.calendars
            if not calendar.is_removed
        ],
    )
