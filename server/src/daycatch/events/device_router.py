from http import HTTPStatus

from fastapi import APIRouter

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.calendars.devices import get_device_account
from daycatch.calendars.targets import load_calendars
from daycatch.core.errors import NotFoundError
from daycatch.core.schedule import Span
from daycatch.dependencies import DbSession
from daycatch.events import device_schemas as schemas
from daycatch.events import device_work
from daycatch.events.refresh import list_rows_in_windows, store_occurrences
from daycatch.providers.protocol import ProviderOccurrence
from daycatch.users.service import lock_user_and_partner

router = APIRouter(prefix="/devices/{installation_id}", tags=["devices"])


@router.put("/calendars/{calendar_id}/events", status_code=HTTPStatus.NO_CONTENT)
def upload_device_events(
    installation_id: str,
    calendar_id: str,
    body: schemas.DeviceEventListRequest,
    db: DbSession,
    user: AuthenticatedUser,
) -> None:
    """Replaces the calendar's cached occurrences in the window. Send it after the write results."""
    occurrences = [
        ProviderOccurrence(
            span=item.to_span(), **item.model_dump(exclude={"start", "end", "all_day"})
        )
        for item in body.events
    ]
    window = Span.from_times(body.window_start, body.window_end)
    lock_user_and_partner(db, user.id)
    account = get_device_account(db, user.id, installation_id)
    calendar = load_calendars(db, user).get_calendar(calendar_id)
    if calendar.account_id != account.id:
        raise NotFoundError(f"calendar_id={calendar.id} is not in account_id={account.id}")
    rows = list_rows_in_windows(db, user.id, [window])
    store_occurrences(db, calendar, rows, window, occurrences, read_started_at=db.now)
    db.commit()


@router.post("/work")
def claim_device_work(
    installation_id: str, db: DbSession, user: AuthenticatedUser
) -> schemas.DeviceWorkResponse:
    """Returns each pending write and direct read, until the phone reports its result."""
    lock_user_and_partner(db, user.id)
    work = device_work.claim_device_work(db, get_device_account(db, user.id, installation_id))
    db.commit()
    return work


@router.post("/writes/{write_id}", status_code=HTTPStatus.NO_CONTENT)
def report_device_write(
    installation_id: str,
    write_id: str,
    body: schemas.DeviceWriteResult,
    db: DbSession,
    user: AuthenticatedUser,
) -> None:
    lock_user_and_partner(db, user.id)
    account = get_device_account(db, user.id, installation_id)
    device_work.store_write_result(db, device_work.get_device_row(db, account, write_id), body)
    db.commit()


@router.post("/checks/{check_id}", status_code=HTTPStatus.NO_CONTENT)
def report_device_check(
    installation_id: str,
    check_id: str,
    body: schemas.DeviceCheckResult,
    db: DbSession,
    user: AuthenticatedUser,
) -> None:
    lock_user_and_partner(db, user.id)
    account = get_device_account(db, user.id, installation_id)
    device_work.store_check_result(db, device_work.get_device_row(db, account, check_id), body)
    db.commit()
