from datetime import date, timedelta

from daycatch.core import limits
from daycatch.core.recurrence import Frequency, Recurrence
from daycatch.core.schedule import Span, build_schedule
from daycatch.extraction.document import SourceDocument, StructuredEvent, TextRange
from daycatch.extraction.pipeline import extract_events
from daycatch.extraction.result import ChangeKind, ExtractedChange
from tests.extraction.helpers import TIME_ZONE, build_context, format_schedule

SOURCE_RANGE = TextRange(0, 4)
UPCOMING_DATE = date(2027, 3, 10)


def build_event(day=UPCOMING_DATE, recurrence=None, title="Swim", **fields):
    span = Span.from_dates(day, day + timedelta(days=1))
    return StructuredEvent(
        title, build_schedule(span, TIME_ZONE, recurrence), SOURCE_RANGE, **fields
    )


def extract_structured(*events):
    document = SourceDocument("Swim, and a party on Friday at 3pm", structured_events=events)
    return extract_events(document, build_context())


def test_event_passes_through_without_parsing_text():
    source = build_event(location="Pool", uid="swim-1")

    [event] = extract_structured(source).events

    assert (event.schedule, event.location, event.uid) == (source.schedule, "Pool", "swim-1")


def test_past_event_is_dropped():
    assert extract_structured(build_event(date(2027, 2, 28))).events == ()


def test_running_series_starts_at_next_occurrence():
    source = build_event(date(2027, 2, 17), Recurrence(Frequency.WEEKLY, count=5))

    [event] = extract_structured(source).events

    assert format_schedule(event.schedule) == "Mar 3 weekly count 3"


def test_cancelled_occurrence_becomes_change():
    source = build_event(uid="swim-1", occurrence_date=UPCOMING_DATE, is_cancelled=True)

    result = extract_structured(source)

    assert result.events == ()
    assert result.changes == (
        ExtractedChange(
            ChangeKind.CANCEL, "Swim", SOURCE_RANGE, UPCOMING_DATE, UPCOMING_DATE, uid="swim-1"
        ),
    )


def test_events_past_limit_are_counted():
    sources = [build_event(UPCOMING_DATE + timedelta(days=offset)) for offset in range(30)]

    result = extract_structured(*sources)

    assert (len(result.events), result.dropped_count) == (25, 5)


def test_long_title_is_truncated():
    [event] = extract_structured(build_event(title="a" * 1000)).events

    assert len(event.title) == limits.MAX_TITLE_LENGTH


def test_reminder_past_limit_is_dropped():
    source = build_event(reminder_minutes=(30, limits.MAX_REMINDER_MINUTES + 1))

    [event] = extract_structured(source).events

    assert event.reminder_minutes == (30,)
