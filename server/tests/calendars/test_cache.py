from datetime import date

from daycatch.calendars.cache import list_cached_occurrences, replace_window
from daycatch.core.schedule import Span

WINDOW = Span.from_dates(date(2027, 1, 11), date(2027, 1, 25))


def store_empty_read(server, calendar, read_started_at):
    with server.runtime.open_session() as db:
        replace_window(db, calendar.id, WINDOW, [], read_started_at=read_started_at)
        return [item.title for item in list_cached_occurrences(db, [calendar.id], [WINDOW])]


def test_read_that_began_before_a_write_keeps_the_written_event(server, dana):
    read_started_at = server.runtime.clock()
    dana.add_text("Dentist Friday 3pm")

    assert store_empty_read(server, dana.calendars["Family"], read_started_at) == ["Dentist"]


def test_read_that_began_after_a_write_replaces_the_window(server, dana):
    dana.add_text("Dentist Friday 3pm")

    assert store_empty_read(server, dana.calendars["Family"], server.runtime.clock()) == []
