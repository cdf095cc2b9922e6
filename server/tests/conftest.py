"""Feature tests call the real API, database and adapters. Tasks run in the test's own process."""

from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from daycatch.api.app import create_app
from daycatch.core.models import Base
from dev_server.entry import create_development_runtime
from dev_server.fakes import create_fakes_app
from dev_server.storage import migrate_database, open_temporary_storage
from provider_fake.client import ProviderFakeClient
from provider_fake.serving import serve_app
from tests.support.parent import Parent
from tests.support.server import FakeClock, InProcessServer, TaskRecorder


@pytest.fixture(scope="session")
def running_server():
    with serve_app(create_fakes_app) as fakes_url, open_temporary_storage() as config:
        config.fakes_port = int(fakes_url.rpartition(":")[2])
        migrate_database(config)
        runtime = create_development_runtime(config)
        clock = FakeClock()
        runtime = replace(
            runtime, clock=clock, message_bus=TaskRecorder(runtime.message_bus, clock)
        )
        with TestClient(create_app(runtime), follow_redirects=False) as client:
            yield InProcessServer(runtime, client, ProviderFakeClient(fakes_url))
        runtime.engine.dispose()


@pytest.fixture
def server(running_server):
    """It is Monday 11 January 2027, 09:00 in New York, and the database is empty."""
    running_server.reset_clock_and_tasks()
    with running_server.runtime.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return running_server


@pytest.fixture
def dana(server):
    """Has the Google calendar "Family" and the Outlook calendar "Work", with no work blocks."""
    parent = Parent(server, "Dana Whitlock")
    parent.connect_calendars("google", ["Family"])
    parent.connect_calendars("microsoft", ["Work"], kind="work")
    return parent


@pytest.fixture
def sam(server):
    """Has the Google calendar "Home"."""
    parent = Parent(server, "Sam Whitlock")
    parent.connect_calendars("google", ["Home"])
    return parent


@pytest.fixture
def work_blocks(dana):
    dana.update_settings(workCalendarId=dana.calendars["Work"].id)


@pytest.fixture
def partner_link(dana, sam):
    dana.link_partner(sam)
