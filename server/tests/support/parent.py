"""A signed-in user, with the actions that the app takes for them."""

from dataclasses import dataclass
from uuid import uuid4

from dev_server.api_client import ApiClient
from provider_fake.client import ProviderFakeClient

TIME_ZONE = "America/New_York"


def build_span(start, end):
    """`start` and `end` are winter wall times in New York, such as "2027-01-15T15:00"."""
    return {"start": f"{start}:00-05:00", "end": f"{end}:00-05:00", "allDay": False}


@dataclass(frozen=True)
class ConnectedCalendar:
    """A calendar as its provider and its calendar app see it."""

    fake: ProviderFakeClient
    id: str
    account_id: str
    provider: str
    provider_account_id: str
    provider_calendar_id: str

    def add_event(self, title, start, **fields):
        return self.fake.add_event(self.provider_calendar_id, title=title, start=start, **fields)

    def list_events(self):
        return self.fake.list_events(self.provider_calendar_id)

    def list_titles(self):
        return sorted(event.title for event in self.list_events())

    def list_starts(self, start="2027-01-01", end="2028-01-01"):
        occurrences = self.fake.list_occurrences(self.provider_calendar_id, start, end)
        return sorted(occurrence.start.isoformat()[:16] for occurrence in occurrences)

    def move_only_event(self, start, **fields):
        [event] = self.list_events()
        self.fake.move_event(self.provider_calendar_id, event.id, start, **fields)

    def change_only_event(self, **fields):
        [event] = self.list_events()
        self.fake.change_event(self.provider_calendar_id, event.id, **fields)

    def delete_only_event(self, occurrence_date=None):
        [event] = self.list_events()
        self.fake.delete_event(self.provider_calendar_id, event.id, occurrence_date)

    def add_fault(self, **fields):
        """The long `Retry-After` makes the adapter report the fault instead of retrying."""
        self.fake.add_fault(account_id=self.provider_account_id, retry_after_seconds=30, **fields)

    def clear_faults(self):
        self.fake.clear_faults(self.provider_account_id)

    def revoke_grant(self):
        self.fake.revoke_grant(self.provider_account_id)


class Parent(ApiClient):
    def __init__(self, server, name, time_zone=TIME_ZONE):
        super().__init__(server.client, server.fake)
        self.server = server
        self.calendars = {}
        self.push_token = uuid4().hex
        login = server.fake.create_account("google", name=name)
        self.id = self.sign_in("google", login.id, time_zone)["id"]
        self.fetch_json("PUT", "/push-device", json={"service": "apns", "token": self.push_token})

    def connect_calendars(self, provider, names, **account_fields):
        provider_account = self.server.fake.create_account(provider, names, **account_fields)
        return self.connect_account(provider, provider_account.id)

    def connect_account(self, provider, account_id):
        account = super().connect_account(provider, account_id)
        for calendar in account["calendars"]:
            self.calendars[calendar["name"]] = ConnectedCalendar(
                fake=self.server.fake,
                id=calendar["id"],
                account_id=account["id"],
                provider=provider,
                provider_account_id=account_id,
                provider_calendar_id=calendar["providerCalendarId"],
            )
        return account

    def reconnect_calendar(self, name):
        calendar = self.calendars[name]
        self.connect_account(calendar.provider, calendar.provider_account_id)
        self.server.run_due_tasks()

    def run_action(self, method, path, **options):
        """Send a request that must succeed, then run the tasks that it causes."""
        body = self.fetch_json(method, path, **options)
        self.server.run_due_tasks()
        return body

    def update_settings(self, **changes):
        return self.run_action("PATCH", "/me", json=changes)

    def upload_capture(self, text=None, *, files=(), **fields):
        """Return the response, without running the worker."""
        defaults = {
            "id": str(uuid4()),
            "source": "text",
            "capturedAt": self.server.runtime.clock().isoformat(),
            "locale": "en-US",
            "text": text,
        }
        parts = [(name, (None, value)) for name, value in (defaults | fields).items() if value]
        parts += [("files", ("upload", content)) for content in files]
        return self.send_request("POST", "/captures", files=parts)

    def submit_capture(self, text=None, **fields):
        """Return the processed capture."""
        response = self.upload_capture(text, **fields)
        assert response.status_code == 202, response.text
        self.server.run_due_tasks()
        return self.reload_capture(response.json())

    def share_text(self, text):
        return self.submit_capture(text, source="share_text")

    def reload_capture(self, capture):
        return self.fetch_json("GET", f"/captures/{capture['id']}")

    def update_draft(self, draft, **changes):
        return self.fetch_json("PATCH", f"/drafts/{draft['id']}", json=changes)

    def request_add(self, capture):
        """Tap "Add N events" on `capture` as it is shown, without running the worker."""
        drafts = [draft for draft in capture["drafts"] if draft["selected"]]
        body = {
            "draftIds": [draft["id"] for draft in drafts],
            "seenConflictIds": [item for draft in drafts for item in draft["conflictIds"]],
        }
        return self.send_request("POST", f"/captures/{capture['id']}/add", json=body)

    def add_capture(self, capture):
        response = self.request_add(capture)
        assert response.status_code == 200, response.text
        self.server.run_due_tasks()
        return self.reload_capture(capture)

    def add_text(self, text, **draft_changes):
        capture = self.submit_capture(text)
        for draft in capture["drafts"] if draft_changes else []:
            capture = self.update_draft(draft, **draft_changes)
        return self.add_capture(capture)

    def add_event(self, text, **draft_changes):
        """Return the path of the one managed event that `text` gives."""
        [draft] = self.add_text(text, **draft_changes)["drafts"]
        return f"/events/{draft['managedEventId']}"

    def undo_add(self, capture):
        body = {"batchId": capture["undoBatchId"]}
        return self.run_action("POST", f"/captures/{capture['id']}/undo", json=body)

    def answer_only_proposal(self, capture, *, accept):
        [proposal] = capture["proposals"]
        return self.run_action(
            "POST", f"/proposals/{proposal['id']}/answer", json={"accept": accept}
        )

    def refresh_upcoming(self, start="2027-01-11", end="2027-01-25"):
        self.run_action("POST", "/events/refresh", params={"from": start, "to": end})
        return self.fetch_json("GET", "/events", params={"from": start, "to": end})

    def list_upcoming_events(self, **date_range):
        return self.refresh_upcoming(**date_range)["events"]

    def list_pushes(self):
        params = {"token": self.push_token}
        return self.server.fakes_client.get("/push/messages", params=params).json()

    def list_push_titles(self):
        return [push["title"] for push in self.list_pushes()]
