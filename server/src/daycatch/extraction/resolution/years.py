"""Chooses the year of a date that states only its month and day."""

from datetime import date, timedelta

from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.nodes import PartialDate
from daycatch.extraction.resolution.date_context import DateContext, ResolvedDate
from daycatch.extraction.resolution.date_order import build_date

MAX_CONFIDENT_LEAD = timedelta(days=300)
HALF_YEAR = timedelta(days=183)
MAX_ROW_GAP = timedelta(days=120)
# The next February 29 may be four years ahead.
YEAR_OFFSETS = range(-1, 5)
SEASON_START_MONTH = 7


def resolve_year(
    stated: PartialDate, month: int, day: int, context: DateContext
) -> ResolvedDate | None:
    today = context.today
    years = [stated.year] if stated.year else [today.year + offset for offset in YEAR_OFFSETS]
    readings = [reading for year in years if (reading := build_date(year, month, day))]
    if stated.year or not readings:
        return ResolvedDate(readings[0]) if readings else None
    upcoming = next(reading for reading in readings if reading >= today)
    if supported := _find_supported_reading(stated, readings, upcoming, context):
        # The year in "2028 Kindergarten Tours" may be the intake, not the year of the dates.
        has_only_heading = stated.weekday is None and not context.is_in_sequence
        if has_only_heading and supported > upcoming and len(context.heading_years) == 1:
            return ResolvedDate(supported, Assumption.DISTANT_YEAR, upcoming)
        return ResolvedDate(supported)
    if upcoming - today > MAX_CONFIDENT_LEAD:
        alternative = build_date(upcoming.year - 1, month, day)
        return ResolvedDate(upcoming, Assumption.DISTANT_YEAR, alternative)
    return ResolvedDate(upcoming)


def _find_supported_reading(
    stated: PartialDate, readings: list[date], upcoming: date, context: DateContext
) -> date | None:
    """Return the reading that a weekday, the tense, a neighboring row or a heading supports."""
    today, previous = context.today, context.previous_date
    recent = [item for item in readings if today - HALF_YEAR < item < today]
    following = [
        item for item in readings if previous and previous <= item < previous + MAX_ROW_GAP
    ]
    in_heading = [item for item in readings if _is_in_heading_years(item, context.heading_years)]
    if stated.weekday is not None:
        likely = [upcoming, *recent, *following, *in_heading]
        return next((item for item in likely if item.weekday() == stated.weekday), None)
    is_probably_past = context.has_other_dates and upcoming - today > MAX_CONFIDENT_LEAD
    likely = [
        *(recent if context.is_past_tense else []),
        *(following if context.is_in_sequence else []),
        *(item for item in in_heading if item > today - HALF_YEAR),
        *(recent if is_probably_past else []),
    ]
    return likely[0] if likely else None


def _is_in_heading_years(reading: date, years: tuple[int, ...]) -> bool:
    """Two years, as in "2027-28", are a season that starts in July."""
    if len(years) == 2:
        start, end = (date(year, SEASON_START_MONTH, 1) for year in years)
        return start <= reading < end
    return reading.year in years
