"""The app's side of the device calendar protocol."""

from uuid import uuid4

ICLOUD_CALENDAR = {
    "id": "local-1",
    "name": "School",
    "color": None,
    "writable": True,
    "isPrimary": False,
    "sourceName": "iCloud",
    "supportsPrivateEvents": False,
}


def build_device_event(title, span, **fields):
    defaults = {"location": None, "isBusy": True, "isPrivate": False, "idempotencyKey": None}
    return {"eventId": uuid4().hex, "title": title, **span, **defaults, **fields}


class Phone:
    """A phone with one calendar."""

    def __init__(self, parent, **calendar_fields):
        self.parent = parent
        self.path = f"/devices/{uuid4()}"
        self.upload_calendar(**calendar_fields)

    def upload_calendar(self, **fields):
        body = {"accountLabel": "iPhone", "calendars": [ICLOUD_CALENDAR | fields]}
        [self.calendar] = self.parent.run_action("PUT", f"{self.path}/calendars", json=body)[
            "calendars"
        ]

    def upload_events(self, *events):
        body = {
            "windowStart": "2027-01-09T00:00:00Z",
            "windowEnd": "2028-01-12T00:00:00Z",
            "events": events,
        }
        self.parent.run_action(
            "PUT", f"{self.path}/calendars/{self.calendar['id']}/events", json=body
        )

    def claim_work(self):
        return self.parent.fetch_json("POST", f"{self.path}/work")

    def report_write(self, write, outcome="applied"):
        body = {"version": write["version"], "outcome": outcome, "eventIds": ["event-1"]}
        self.parent.run_action("POST", f"{self.path}/writes/{write['id']}", json=body)

    def apply_writes(self):
        for write in self.claim_work()["writes"]:
            self.report_write(write)

    def answer_check(self, *spans):
        [check] = self.claim_work()["checks"]
        occurrences = [{"originalStart": None, **span} for span in spans]
        body = {"version": check["version"], "exists": bool(spans), "occurrences": occurrences}
        self.parent.run_action("POST", f"{self.path}/checks/{check['id']}", json=body)
