from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from daycatch.core.recurrence import (
    Frequency,
    Recurrence,
    UnsupportedRecurrenceError,
    format_rrule,
    parse_rrule,
)
from daycatch.core.schedule import Span, build_schedule

TIME_ZONE = "America/New_York"
SECOND_TUESDAY = datetime(2027, 1, 12, 17, tzinfo=ZoneInfo(TIME_ZONE))
SPAN = Span.from_times(SECOND_TUESDAY, SECOND_TUESDAY + timedelta(hours=1))


@pytest.mark.parametrize(
    "rrule",
    [
        "FREQ=DAILY;COUNT=5",
        "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;UNTIL=20270602T035959Z",
        "FREQ=MONTHLY;BYMONTHDAY=12",
        "FREQ=MONTHLY;BYDAY=2TU",
        "FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=12",
    ],
)
def test_supported_rule_survives_a_round_trip(rrule):
    recurrence = parse_rrule(rrule, local_start=SECOND_TUESDAY)

    assert format_rrule(recurrence, local_start=SECOND_TUESDAY, all_day=False) == rrule


@pytest.mark.parametrize(
    "rrule",
    [
        "FREQ=HOURLY",
        "FREQ=MONTHLY;BYDAY=2TU,4TU",
        "FREQ=MONTHLY;BYMONTHDAY=12,26",
        "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU",
        "FREQ=DAILY;COUNT=2;UNTIL=20270601",
        "nonsense",
    ],
)
def test_rule_that_a_provider_cannot_store_is_refused(rrule):
    with pytest.raises(UnsupportedRecurrenceError):
        parse_rrule(rrule, local_start=SECOND_TUESDAY)


def test_until_before_the_time_of_day_excludes_that_day():
    recurrence = parse_rrule("FREQ=DAILY;UNTIL=20270119T120000Z", local_start=SECOND_TUESDAY)

    assert recurrence.until == date(2027, 1, 18)


def test_monthly_series_after_the_28th_is_refused():
    with pytest.raises(UnsupportedRecurrenceError):
        build_schedule(SPAN.shift(timedelta(days=18)), TIME_ZONE, Recurrence(Frequency.MONTHLY))


def test_excluding_the_first_date_does_not_lengthen_a_counted_series():
    recurrence = Recurrence(Frequency.WEEKLY, count=3)

    schedule = build_schedule(SPAN, TIME_ZONE, recurrence, [date(2027, 1, 12)])

    assert [span.start.day for span in schedule.iterate_occurrences()] == [19, 26]
