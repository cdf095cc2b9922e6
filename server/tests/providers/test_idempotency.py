from contextlib import suppress

import pytest

from daycatch.providers.errors import EventDeletedError, ProviderUnavailableError
from tests.providers.support import KEY, build_content


def test_lost_response_leaves_one_event(connection):
    connection.add_fault(kind="lost_response", count=1)

    event_id = connection.create_event(build_content())

    assert [event.id for event in connection.list_stored_events()] == [event_id]


def test_event_is_found_after_a_call_with_unknown_outcome(connection):
    connection.add_fault(kind="lost_response", retry_after_seconds=30)
    with pytest.raises(ProviderUnavailableError):
        connection.create_event(build_content())

    [event] = connection.list_stored_events()

    assert connection.adapter.find_event_id(connection.calendar_id, KEY) == event.id


def test_key_of_an_unwritten_event_finds_nothing(connection):
    connection.create_event(build_content())

    assert connection.adapter.find_event_id(connection.calendar_id, "f" * 64) is None


def test_repeated_create_returns_the_same_event(connection):
    event_ids = {connection.create_event(build_content()) for _ in range(2)}

    assert [event.id for event in connection.list_stored_events()] == list(event_ids)


def test_repeated_create_with_other_content_updates_the_event(connection):
    connection.create_event(build_content(title="Swim practice"))

    connection.create_event(build_content(title="Swim gala"))

    assert [event.title for event in connection.list_stored_events()] == ["Swim gala"]


def test_repeated_create_does_not_restore_a_deleted_event(connection, control):
    control.delete_event(connection.calendar_id, connection.create_event(build_content()))

    with suppress(EventDeletedError):
        connection.create_event(build_content())

    assert connection.list_stored_events() == []


@pytest.mark.parametrize(
    ("fault_kind", "expected_methods"),
    [("lost_response", ["POST", "GET"]), ("error", ["POST", "GET", "POST"])],
)
def test_graph_post_is_repeated_only_after_a_search(outlook, fault_kind, expected_methods):
    outlook.add_fault(kind=fault_kind, count=1)

    outlook.create_event(build_content())

    assert [request.method for request in outlook.list_requests()] == expected_methods


def test_graph_post_is_not_repeated_when_the_search_fails(outlook):
    outlook.add_fault(kind="lost_response", count=1)
    outlook.add_fault(method="GET", retry_after_seconds=30)

    with pytest.raises(ProviderUnavailableError):
        outlook.create_event(build_content())

    assert [request.method for request in outlook.list_requests()] == ["POST", "GET"]
