from dataclasses import replace

import pytest
from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import select

from daycatch.calendars.models import CachedEvent, CalendarAccount
from daycatch.calendars.tokens import decrypt_token, rotate_token_keys
from dev_server.config import TOKEN_ENCRYPTION_KEY
from tests.support.parent import Parent


def refresh_statuses(parent):
    accounts = parent.run_action("POST", "/accounts/refresh")
    return [account["status"] for account in accounts]


def read_refresh_tokens(runtime):
    with runtime.open_session() as db:
        stored_tokens = db.scalars(select(CalendarAccount.encrypted_refresh_token))
        return {decrypt_token(runtime, token) for token in stored_tokens}


def test_revoked_grant_needs_reauth(dana):
    dana.calendars["Work"].revoke_grant()

    assert refresh_statuses(dana) == ["active", "needs_reauth"]


def test_expired_access_token_is_refreshed(server, dana):
    dana.calendars["Work"].add_event("Planning", "2027-01-12T10:00")
    server.fake.expire_access_tokens(dana.calendars["Work"].provider_account_id)

    assert len(dana.list_upcoming_events()) == 1


@pytest.mark.parametrize("target", ["calendar", "token"])
def test_provider_outage_does_not_need_reauth(server, dana, target):
    server.fake.expire_access_tokens(dana.calendars["Work"].provider_account_id)
    dana.calendars["Work"].add_fault(target=target)

    assert refresh_statuses(dana) == ["active", "active"]


def test_reconnecting_keeps_the_calendar(dana):
    calendar = dana.calendars["Work"]
    calendar.revoke_grant()
    refresh_statuses(dana)

    dana.reconnect_calendar("Work")

    assert refresh_statuses(dana) == ["active", "active"]
    assert dana.calendars["Work"].id == calendar.id


def test_default_calendar_is_the_first_personal_primary(server):
    parent = Parent(server, "Alex Reed")
    parent.connect_calendars("microsoft", ["Work"], kind="work")
    parent.connect_calendars("google", ["Family", "Gym"])

    assert parent.fetch_json("GET", "/me")["defaultCalendarId"] == parent.calendars["Family"].id


def test_account_without_a_mailbox_is_refused(server, dana):
    account = server.fake.create_account("microsoft", has_mailbox=False)
    body = dana.authorize_account("microsoft", account.id, "connect")

    assert (
        dana.send_request("POST", "/accounts/connect", json=body).json()["code"]
        == "mailbox_missing"
    )


def test_removing_an_account_clears_it_as_a_target(dana, work_blocks):
    dana.run_action("DELETE", f"/accounts/{dana.calendars['Work'].account_id}")

    assert dana.fetch_json("GET", "/me")["workCalendarId"] is None


def test_removing_an_account_drops_its_cached_events(server, dana):
    dana.calendars["Work"].add_event("Planning", "2027-01-12T10:00")
    dana.refresh_upcoming()

    dana.run_action("DELETE", f"/accounts/{dana.calendars['Work'].account_id}")

    with server.runtime.open_session() as db:
        assert db.scalars(select(CachedEvent)).all() == []


def test_removing_an_account_leaves_another_users_grant(dana, sam):
    family = dana.calendars["Family"]
    sam.connect_account("google", family.provider_account_id)

    dana.run_action("DELETE", f"/accounts/{family.account_id}")

    assert refresh_statuses(sam) == ["active", "active"]


def test_rotated_tokens_open_with_the_new_key_alone(server, dana):
    expected_tokens = read_refresh_tokens(server.runtime)
    new_key = Fernet(Fernet.generate_key())
    runtime = replace(
        server.runtime, token_cipher=MultiFernet([new_key, Fernet(TOKEN_ENCRYPTION_KEY)])
    )

    with runtime.open_session() as db:
        assert rotate_token_keys(runtime, db) == 2

    assert (
        read_refresh_tokens(replace(runtime, token_cipher=MultiFernet([new_key])))
        == expected_tokens
    )
