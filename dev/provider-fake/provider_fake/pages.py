"""The page that shows the stored calendars, and the list of test logins."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import groupby
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader

from provider_fake.events import Event, localize_time
from provider_fake.schemas import Login
from provider_fake.store import Account, Calendar, Store

PAGE_PERIOD = timedelta(days=28)
TEMPLATES = Jinja2Templates(env=Environment(loader=PackageLoader("provider_fake"), autoescape=True))


@dataclass(frozen=True)
class AgendaRow:
    start: datetime
    end: datetime
    event: Event
    calendar: Calendar


def create_pages_router(store: Store) -> APIRouter:
    router = APIRouter()

    @router.get("/logins")
    async def list_logins() -> list[Login]:
        return store.list_logins()

    @router.get("/calendars")
    async def show_calendars(
        request: Request, account: str = "", start: date | None = None
    ) -> Response:
        selected = store.accounts.get(account) or next(iter(store.accounts.values()), None)
        context: dict[str, object] = {"logins": store.list_logins(), "account": selected}
        if selected:
            start = start or datetime.now(ZoneInfo(selected.profile.time_zone)).date()
            rows = _list_agenda_rows(store, selected, start)
            context |= {
                "days": groupby(rows, key=lambda row: row.start.date()),
                "previous_start": start - PAGE_PERIOD,
                "next_start": start + PAGE_PERIOD,
            }
        return TEMPLATES.TemplateResponse(request, "calendars.html.jinja", context)

    return router


def _list_agenda_rows(store: Store, account: Account, start_date: date) -> list[AgendaRow]:
    zone = ZoneInfo(account.profile.time_zone)
    window_start = localize_time(start_date, zone)
    rows = [
        AgendaRow(
            localize_time(occurrence.event.to_event_time(occurrence.start), zone),
            localize_time(occurrence.event.to_event_time(occurrence.end), zone),
            occurrence.event,
            calendar,
        )
        for calendar in store.list_calendars(account)
        for occurrence in calendar.list_occurrences(window_start, window_start + PAGE_PERIOD)
        if not occurrence.event.details.is_cancelled
    ]
    return sorted(rows, key=lambda row: row.start)
