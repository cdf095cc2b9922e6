from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from daycatch.core.recurrence import Frequency, Recurrence
from daycatch.core.schedule import Span, build_schedule
from daycatch.providers.protocol import CalendarProvider, EventContent
from provider_fake.client import ProviderFakeClient

NEW_YORK = "America/New_York"
KEY = "0123456789abcdef" * 4
MARCH = Span.from_dates(date(2027, 3, 1), date(2027, 4, 1))
FOUR_WEEKS = Recurrence(Frequency.WEEKLY, count=4)


def build_span(start, time_zone=NEW_YORK):
    """Return one hour from an ISO wall time, or one day from an ISO date."""
    if "T" not in start:
        day = date.fromisoformat(start)
        return Span.from_dates(day, day + timedelta(days=1))
    instant = datetime.fromisoformat(start).replace(tzinfo=ZoneInfo(time_zone))
    return Span.from_times(instant, instant + timedelta(hours=1))


def build_content(
    start="2027-03-02T17:00",
    recurrence=None,
    *,
    excluded_dates=(),
    time_zone=NEW_YORK,
    title="Swim practice",
    **fields,
):
    dates = map(date.fromisoformat, excluded_dates)
    schedule = build_schedule(build_span(start, time_zone), time_zone, recurrence, dates)
    return EventContent(title, schedule, **fields)


class RefreshingTokenSource:
    def __init__(self, oauth_client, tokens):
        self._oauth_client = oauth_client
        self._access_token = tokens.access_token
        self._refresh_token = tokens.refresh_token

    def get_access_token(self):
        return self._access_token

    def refresh_access_token(self, rejected_token):
        self._access_token = self._oauth_client.refresh_tokens(self._refresh_token).access_token
        return self._access_token


@dataclass
class Connection:
    """An adapter for a new account of the fake, with shortcuts to the primary calendar."""

    adapter: CalendarProvider
    control: ProviderFakeClient
    account_id: str
    calendar_id: str

    def create_event(self, content):
        return self.adapter.create_event(self.calendar_id, KEY, content)

    def update_event(self, event_id, content, **options):
        self.adapter.update_event(self.calendar_id, event_id, content, **options)

    def read_event(self, event_id, window=MARCH, time_zone=NEW_YORK):
        return self.adapter.read_event(
            self.calendar_id, event_id, window=window, time_zone=time_zone
        )

    def list_occurrences(self, window=MARCH):
        return self.adapter.list_occurrences(self.calendar_id, window)

    def add_stored_event(self, start="2027-03-02T17:00", title="Budget review", **fields):
        return self.control.add_event(self.calendar_id, start=start, title=title, **fields)

    def list_stored_events(self):
        return self.control.list_events(self.calendar_id)

    def list_stored_starts(self):
        """Return each occurrence's ISO wall time, or its ISO date if it is all-day."""
        occurrences = self.control.list_occurrences(self.calendar_id, "2027-01-01", "2031-01-01")
        return [item.start.isoformat()[: len("YYYY-MM-DDTHH:MM")] for item in occurrences]

    def add_fault(self, **fields):
        self.control.add_fault(account_id=self.account_id, **fields)

    def list_requests(self, target="calendar"):
        requests = self.control.list_requests(self.account_id)
        return [request for request in requests if request.target == target]


def create_connection(control, registry, provider_name, **account_fields):
    account = control.create_account(provider_name, **account_fields)
    oauth_client = registry.get_oauth_client(provider_name)
    tokens = RefreshingTokenSource(oauth_client, control.issue_tokens(account.id))
    adapter = registry.create_calendar_provider(provider_name, account_id=account.id, tokens=tokens)
    return Connection(adapter, control, account.id, account.primary_calendar_id)
