from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import httpx2
import pytest

from daycatch.providers import http
from daycatch.providers.errors import (
    CalendarAccessError,
    GrantRevokedError,
    MailboxMissingError,
    ProviderUnavailableError,
    RequestRejectedError,
)
from daycatch.providers.microsoft.calendar import MicrosoftCalendarProvider
from daycatch.providers.microsoft.concurrency import MailboxLimit
from daycatch.providers.protocol import ProviderName
from tests.providers.support import build_content

GOOGLE, MICROSOFT = ProviderName.GOOGLE, ProviderName.MICROSOFT


@pytest.mark.parametrize(
    ("provider_name", "status", "code", "expected_error"),
    [
        (GOOGLE, 400, "timeRangeEmpty", RequestRejectedError),
        (GOOGLE, 403, "insufficientPermissions", GrantRevokedError),
        (GOOGLE, 403, "ACCESS_TOKEN_SCOPE_INSUFFICIENT", GrantRevokedError),
        (GOOGLE, 403, "requiredAccessLevel", CalendarAccessError),
        (GOOGLE, 404, "notFound", CalendarAccessError),
        (MICROSOFT, 400, "ErrorInvalidRequest", RequestRejectedError),
        (MICROSOFT, 403, "ErrorAccessDenied", CalendarAccessError),
        (MICROSOFT, 404, "ErrorItemNotFound", CalendarAccessError),
        (MICROSOFT, 404, "MailboxNotEnabledForRESTAPI", MailboxMissingError),
    ],
)
def test_permanent_error_is_not_retried(connection, status, code, expected_error):
    connection.add_fault(status=status, code=code)

    with pytest.raises(expected_error):
        connection.create_event(build_content())
    assert len(connection.list_requests()) == 1


@pytest.mark.parametrize(
    ("provider_name", "fault"),
    [
        (GOOGLE, {"status": 403, "code": "rateLimitExceeded"}),
        (GOOGLE, {"status": 403, "code": "userRateLimitExceeded"}),
        (GOOGLE, {"status": 429}),
        (GOOGLE, {"status": 500}),
        (GOOGLE, {"status": 502, "kind": "non_json"}),
        (MICROSOFT, {"status": 429, "code": "TooManyRequests", "retry_after_seconds": 0}),
        (MICROSOFT, {"status": 429, "code": "ApplicationThrottled"}),
        (MICROSOFT, {"status": 503}),
        (MICROSOFT, {"status": 502, "kind": "non_json"}),
    ],
)
def test_transient_error_is_retried(connection, fault):
    connection.add_fault(count=1, **fault)

    connection.adapter.list_calendars()

    assert [request.status for request in connection.list_requests()] == [fault["status"], 200]


def test_retries_are_bounded(connection):
    connection.add_fault(status=503, retry_after_seconds=0)

    with pytest.raises(ProviderUnavailableError):
        connection.list_occurrences()
    assert len(connection.list_requests()) == http.MAX_ATTEMPTS


@pytest.mark.parametrize("status", [429, 503])
def test_long_retry_after_is_left_to_the_caller(connection, status):
    connection.add_fault(status=status, retry_after_seconds=120)

    with pytest.raises(ProviderUnavailableError) as raised:
        connection.list_occurrences()
    assert (raised.value.retry_after_seconds, len(connection.list_requests())) == (120, 1)


@pytest.mark.parametrize("reason", ["quotaExceeded", "dailyLimitExceeded"])
def test_exhausted_google_quota_is_retried_much_later(google, reason):
    google.add_fault(status=403, code=reason)

    with pytest.raises(ProviderUnavailableError) as raised:
        google.list_occurrences()
    assert raised.value.retry_after_seconds == 3600


def test_success_page_that_is_not_json_is_not_an_empty_calendar(connection):
    connection.add_fault(kind="non_json", status=200)

    with pytest.raises(ProviderUnavailableError):
        connection.list_occurrences()


def test_timeout_is_transient(connect_account, provider_name, monkeypatch):
    monkeypatch.setattr(http, "REQUEST_TIMEOUT_SECONDS", 0.05)
    monkeypatch.setattr(http, "MAX_ATTEMPTS", 1)
    connection = connect_account(provider_name)
    connection.add_fault(kind="delay", delay_seconds=1)

    with pytest.raises(ProviderUnavailableError, match="Timeout"):
        connection.list_occurrences()


def test_expired_access_token_is_refreshed(connection, control):
    control.expire_access_tokens(connection.account_id)

    connection.list_occurrences()

    assert [request.status for request in connection.list_requests()] == [401, 200]


def test_repeated_401_refreshes_once_and_is_not_a_revoked_grant(connection):
    connection.add_fault(status=401)

    with pytest.raises(ProviderUnavailableError):
        connection.list_occurrences()
    assert len(connection.list_requests("token")) == 1


def test_revoked_grant_is_reported(connection, control):
    control.revoke_grant(connection.account_id)

    with pytest.raises(GrantRevokedError):
        connection.list_occurrences()


def test_forbidden_outlook_calendar_list_is_a_revoked_grant(outlook):
    outlook.add_fault(status=403, code="ErrorAccessDenied")

    with pytest.raises(GrantRevokedError):
        outlook.adapter.list_calendars()


def test_account_without_mailbox_is_reported(connect_account):
    connection = connect_account(MICROSOFT, has_mailbox=False)

    with pytest.raises(MailboxMissingError):
        connection.adapter.list_calendars()


def test_adapters_of_one_mailbox_share_its_concurrency_limit(control, registry):
    account = control.create_account(MICROSOFT)
    access_token = control.issue_tokens(account.id).access_token
    tokens = SimpleNamespace(get_access_token=lambda: access_token)
    adapters = [
        registry.create_calendar_provider(MICROSOFT, account_id=account.id, tokens=tokens)
        for _ in range(8)
    ]
    control.set_latency(0.1, account.id)

    with ThreadPoolExecutor(len(adapters)) as executor:
        list(executor.map(MicrosoftCalendarProvider.list_calendars, adapters))

    assert [request.status for request in control.list_requests(account.id)] == [200] * 8


def test_access_token_is_not_sent_to_a_next_link_of_another_origin():
    requested_hosts = []

    def handle_request(request):
        requested_hosts.append(request.url.host)
        page = {"value": [], "@odata.nextLink": "https://graph.example.other.example/v1.0/next"}
        return httpx2.Response(200, json=page)

    adapter = MicrosoftCalendarProvider(
        "https://graph.example/v1.0",
        httpx2.MockTransport(handle_request),
        SimpleNamespace(get_access_token=lambda: "token"),
        MailboxLimit(),
    )

    with pytest.raises(ProviderUnavailableError):
        adapter.list_calendars()
    assert requested_hosts == ["graph.example"]
