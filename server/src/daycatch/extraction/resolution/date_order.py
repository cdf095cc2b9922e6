"""Decides whether "3/4" is March 4 or 3 April."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from daycatch.extraction.nodes import MONTHS_PER_YEAR, DateList, DateSpan, PartialDate
from daycatch.extraction.segmentation.line import Line

MONTH_FIRST_REGIONS = frozenset({"US", "CA", "PH", "PR", "GU", "AS", "VI", "UM", "MP", ""})
# Both orders are in use in Canada, and a locale without a region says nothing.
UNCERTAIN_REGIONS = frozenset({"CA", ""})
# A weekday is evidence only for a date this many days from today.
LIKELY_DAY_OFFSETS = range(-119, 300)


@dataclass(frozen=True)
class DateOrder:
    """`is_stated` is set when the text itself settles the order."""

    is_day_first: bool
    is_stated: bool = False
    is_uncertain: bool = False


def detect_date_order(lines: list[Line], locale: str, today: date) -> DateOrder:
    evidence = {_read_order(item, today) for item in _list_numeric_dates(lines)} - {None}
    if len(evidence) == 1:
        return DateOrder(is_day_first=bool(evidence.pop()), is_stated=True)
    subtags = locale.replace("_", "-").split("-")[1:]
    region = next((subtag.upper() for subtag in subtags if len(subtag) in (2, 3)), "")
    return DateOrder(region not in MONTH_FIRST_REGIONS, is_uncertain=region in UNCERTAIN_REGIONS)


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None


def _list_numeric_dates(lines: list[Line]) -> Iterator[PartialDate]:
    nodes = (token.node for line in lines for token in line.tokens)
    spans: list[DateSpan] = [
        span for node in nodes if isinstance(node, DateList) for span in node.spans
    ]
    return (item for span in spans for item in (span.first, span.last) if item and item.is_numeric)


def _read_order(stated: PartialDate, today: date) -> bool | None:
    """Return whether `stated` must be day-first, or None if both orders or neither fit."""
    first, second = stated.month or 0, stated.day or 0
    fits_month_first = _is_possible_date(stated, first, second, today)
    fits_day_first = _is_possible_date(stated, second, first, today)
    return None if fits_month_first == fits_day_first else fits_day_first


def _is_possible_date(stated: PartialDate, month: int, day: int, today: date) -> bool:
    if stated.weekday is None or max(month, day) > MONTHS_PER_YEAR:
        return month <= MONTHS_PER_YEAR
    years = [stated.year] if stated.year else range(today.year - 1, today.year + 2)
    readings = filter(None, (build_date(year, month, day) for year in years))
    return any(
        reading.weekday() == stated.weekday
        for reading in readings
        if stated.year or (reading - today).days in LIKELY_DAY_OFFSETS
    )
