from contextlib import contextmanager
from datetime import datetime
from itertools import islice
from zoneinfo import ZoneInfo

import pytest

from daycatch.extraction.document import ExtractionContext
from daycatch.readers.errors import ReaderError

USER_ZONE = ZoneInfo("America/Chicago")
CONTEXT = ExtractionContext(datetime(2027, 1, 11, 8, 30, tzinfo=USER_ZONE), USER_ZONE.key, "en-US")


@contextmanager
def expect_reader_error(expected_code):
    with pytest.raises(ReaderError) as error_info:
        yield
    assert error_info.value.code is expected_code


def format_span(span):
    """Format `span` as the user sees it. An all-day span has an exclusive end date."""
    if span.all_day:
        return f"{span.start:%Y-%m-%d}/{span.end:%Y-%m-%d}"
    return (
        f"{span.start.astimezone(USER_ZONE):%Y-%m-%d %H:%M}-{span.end.astimezone(USER_ZONE):%H:%M}"
    )


def format_occurrences(event, max_count=10):
    return [format_span(span) for span in islice(event.schedule.iterate_occurrences(), max_count)]


def format_first_spans(events):
    return [format_span(event.schedule.span) for event in events]
