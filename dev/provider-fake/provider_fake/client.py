"""A client for the control API. Keyword `fields` are those of the model that a method names."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from urllib.parse import quote

import httpx2
from pydantic_core import to_jsonable_python

from provider_fake import schemas
from provider_fake.schemas import AccountSummary, NewAccount, NewCalendar, NewEvent


class ControlError(Exception):
    """The fake refused a control request."""


class ProviderFakeClient:
    def __init__(self, base_url: str) -> None:
        self.base_url = base_url
        self._client = httpx2.Client(base_url=f"{base_url}/control", timeout=60, trust_env=False)

    def close(self) -> None:
        self._client.close()

    def create_account(
        self, provider: str, calendars: Sequence[str | NewCalendar] = ("Calendar",), **fields: Any
    ) -> AccountSummary:
        """Create a `NewAccount`. A string in `calendars` is the name of an empty calendar."""
        new_calendars = [{"name": item} if isinstance(item, str) else item for item in calendars]
        fields |= {"provider": str(provider), "calendars": new_calendars}
        return self.add_account(NewAccount.model_validate(fields))

    def add_account(self, new_account: NewAccount) -> AccountSummary:
        return AccountSummary.model_validate(self._send_request("POST", "/accounts", new_account))

    def get_account(self, account_id: str) -> AccountSummary:
        return AccountSummary.model_validate(self._send_request("GET", f"/accounts/{account_id}"))

    def complete_consent(self, authorization_url: str, account_id: str, **fields: Any) -> str:
        """Submit a `Consent`, and return the URL to which the provider redirects."""
        body = schemas.Consent(authorization_url=authorization_url, account_id=account_id, **fields)
        result = schemas.ConsentResult.model_validate(self._send_request("POST", "/consent", body))
        return result.redirect_url

    def issue_tokens(self, account_id: str) -> schemas.IssuedTokens:
        """Return tokens with calendar access, without the authorization flow."""
        body = self._send_request("POST", f"/accounts/{account_id}/tokens")
        return schemas.IssuedTokens.model_validate(body)

    def revoke_grant(
        self, account_id: str, error: schemas.RevocationError = "invalid_grant"
    ) -> None:
        self._send_request(
            "POST", f"/accounts/{account_id}/revoke", schemas.Revocation(error=error)
        )

    def expire_access_tokens(self, account_id: str) -> None:
        self._send_request("POST", f"/accounts/{account_id}/expire-access-tokens")

    def rotate_signing_key(self) -> None:
        self._send_request("POST", "/rotate-signing-key")

    def add_calendar(self, account_id: str, name: str, **fields: Any) -> str:
        """Create a `NewCalendar`, and return its id."""
        new_calendar = NewCalendar(name=name, **fields)
        body = self._send_request("POST", f"/accounts/{account_id}/calendars", new_calendar)
        return schemas.CalendarSummary.model_validate(body).id

    def share_calendar(
        self, calendar_id: str, account_id: str, access_role: schemas.AccessRole = "writer"
    ) -> None:
        """Set the role of any account, the owner included, on the calendar."""
        share = schemas.CalendarShare(account_id=account_id, access_role=access_role)
        self._send_request("POST", f"/calendars/{calendar_id}/shares", share)

    def delete_calendar(self, calendar_id: str) -> None:
        self._send_request("DELETE", f"/calendars/{calendar_id}")

    def add_event(self, calendar_id: str, **fields: Any) -> str:
        """Create a `NewEvent`, and return its id."""
        return self.add_events(calendar_id, [NewEvent(**fields)])[0]

    def add_events(self, calendar_id: str, new_events: Sequence[NewEvent]) -> list[str]:
        return list(self._send_request("POST", f"/calendars/{calendar_id}/events", new_events))

    def list_events(self, calendar_id: str) -> list[schemas.StoredEvent]:
        items = self._send_request("GET", f"/calendars/{calendar_id}/events")
        return [schemas.StoredEvent.model_validate(item) for item in items]

    def list_occurrences(
        self, calendar_id: str, start: date | str, end: date | str
    ) -> list[schemas.StoredOccurrence]:
        """`start` and the exclusive `end` are dates in the calendar's time zone."""
        items = self._send_request(
            "GET", f"/calendars/{calendar_id}/occurrences", start=start, end=end
        )
        return [schemas.StoredOccurrence.model_validate(item) for item in items]

    def change_event(self, calendar_id: str, event_id: str, **fields: Any) -> None:
        """Apply an `EventChange`."""
        change = schemas.EventChange(**fields)
        self._send_request("PATCH", f"/calendars/{calendar_id}/events/{event_id}", change)

    def move_event(
        self, calendar_id: str, event_id: str, start: datetime | date | str, **fields: Any
    ) -> None:
        self.change_event(calendar_id, event_id, start=start, **fields)

    def delete_event(
        self, calendar_id: str, event_id: str, occurrence_date: date | str | None = None
    ) -> None:
        path = f"/calendars/{calendar_id}/events/{event_id}"
        self._send_request("DELETE", path, occurrenceDate=occurrence_date)

    def list_requests(self, account_id: str | None = None) -> list[schemas.RecordedRequest]:
        items = self._send_request("GET", "/requests", accountId=account_id)
        return [schemas.RecordedRequest.model_validate(item) for item in items]

    def clear_requests(self, account_id: str | None = None) -> None:
        self._send_request("DELETE", "/requests", accountId=account_id)

    def set_latency(self, seconds: float, account_id: str | None = None) -> None:
        self._send_request(
            "PUT", "/latency", schemas.Latency(seconds=seconds, account_id=account_id)
        )

    def add_fault(self, **fields: Any) -> None:
        """Add a `Fault`."""
        self._send_request("POST", "/faults", schemas.Fault(**fields))

    def clear_faults(self, account_id: str | None = None) -> None:
        self._send_request("DELETE", "/faults", accountId=account_id)

    def _send_request(self, method: str, path: str, body: object = None, **query: object) -> Any:
        response = self._client.request(
            method,
            quote(path),
            json=to_jsonable_python(body),
            params={name: str(value) for name, value in query.items() if value is not None},
        )
        if response.is_error:
            raise ControlError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.json() if response.content else None
