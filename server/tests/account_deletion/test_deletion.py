import pytest

from daycatch.core.models import Base
from daycatch.providers.errors import GrantRevokedError
from daycatch.providers.protocol import ProviderName
from tests.support.files import CALENDAR_FILE, list_payload_files
from tests.support.phone import Phone


def list_tables_with_rows(server):
    with server.runtime.engine.connect() as connection:
        tables = Base.metadata.sorted_tables
        return [table.name for table in tables if connection.execute(table.select()).first()]


def test_no_row_or_file_remains(server, dana, work_blocks):
    Phone(dana).upload_events()
    capture = dana.add_text("Swim practice every Tuesday at 5pm")
    dana.run_action("POST", "/routines", json={"name": "Swim", "captureId": capture["id"]})
    dana.run_action("DELETE", f"/captures/{capture['id']}")
    dana.submit_capture("Tuesday's practice is moved to Wednesday at 7")
    dana.submit_capture(source="file", files=[CALENDAR_FILE])
    dana.run_action("POST", "/partner/invite")

    dana.run_action("DELETE", "/me")

    assert list_tables_with_rows(server) == []
    assert list_payload_files(dana) == []


def test_events_stay_on_both_partners_calendars(dana, sam, partner_link):
    dana.add_text("Dentist Friday 3pm")

    dana.run_action("DELETE", "/me")

    assert dana.calendars["Family"].list_titles() == ["Dentist"]
    assert [event["title"] for event in sam.list_upcoming_events()] == ["Dentist"]


def test_partner_is_unlinked(dana, sam, partner_link):
    dana.run_action("DELETE", "/me")

    assert sam.fetch_json("GET", "/partner")["link"] is None


def test_google_grant_is_revoked(server, dana):
    tokens = server.fake.issue_tokens(dana.calendars["Family"].provider_account_id)

    dana.run_action("DELETE", "/me")

    with pytest.raises(GrantRevokedError):
        server.runtime.providers.get_oauth_client(ProviderName.GOOGLE).refresh_tokens(
            tokens.refresh_token
        )
