"""The input and the output of date resolution."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.resolution.date_order import DateOrder


class DateContext(NamedTuple):
    """The evidence around a date. `today` is the day on which its message was written.

    `previous_date` is the date that the text mentions before it. `is_in_sequence` says that
    both are rows of one list, `follows_range` and `follows_date` that a date range or a calendar
    date precedes this weekday, and `is_today_over` that the event's time has passed today.
    """

    today: date
    order: DateOrder
    previous_date: date | None = None
    heading_month: int | None = None
    heading_years: tuple[int, ...] = ()
    is_in_sequence: bool = False
    follows_range: bool = False
    follows_date: bool = False
    is_past_tense: bool = False
    is_today_over: bool = False
    has_other_dates: bool = False


@dataclass(frozen=True)
class ResolvedDate:
    value: date
    assumption: Assumption | None = None
    alternative: date | None = None
