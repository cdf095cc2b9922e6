"""Repetition: "every other Tuesday", "Mon-Fri", "first Friday of the month"."""

from dataclasses import replace
from functools import partial

from daycatch.core.recurrence import LAST_WEEK_ORDINAL, Frequency
from daycatch.extraction.nodes import (
    DAYS_PER_WEEK,
    MAX_WEEK_ORDINAL,
    DateList,
    DayPart,
    Duration,
    Number,
    Ordinal,
    Repeat,
    Unit,
    is_day_number,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any

EVERY = match_any("every", "each", "evry", "ev")
OTHER = match_any("other", "alternate", "alternating", "alt")
OF_THE_MONTH = (Maybe(match_any("of", "in")), match_any("the", "every", "each", "of"), Unit)
ORDINAL_PAIR = (Ordinal, match_any("and", "&", "/", "+"), Ordinal)
FREQUENCIES = {
    Unit.DAY: Frequency.DAILY,
    Unit.WEEK: Frequency.WEEKLY,
    Unit.MONTH: Frequency.MONTHLY,
    Unit.YEAR: Frequency.YEARLY,
}


def build_weekly(days: DateList, interval: int = 1) -> Repeat | None:
    weekdays: list[int] = []
    for span in days.spans:
        first, last = span.first, span.last or span.first
        if first.weekday is None or last.weekday is None or first.day or last.day:
            return None
        length = (last.weekday - first.weekday) % DAYS_PER_WEEK + 1
        weekdays += [(first.weekday + offset) % DAYS_PER_WEEK for offset in range(length)]
    is_range = any(span.last for span in days.spans)
    return Repeat(Frequency.WEEKLY, interval, tuple(dict.fromkeys(weekdays)), is_range=is_range)


def build_unmarked_weekly(days: DateList) -> Repeat | None:
    """Read "Mondays" and "Mon-Fri", which repeat without an "every"."""
    repeat = build_weekly(days)
    dates = [date for span in days.spans for date in (span.first, span.last) if date]
    if repeat is None or any(date.week_offset is not None for date in dates):
        return None
    if any(date.is_plural for date in dates):
        return repeat
    return replace(repeat, is_implied=True) if repeat.is_range else None


def build_counted_weekly(count: Number, days: DateList) -> Repeat | None:
    repeat = build_weekly(days) if days.spans[0].first.is_plural else None
    return repeat and replace(repeat, count=count.value)


def build_periodic(unit: Unit, interval: int = 1) -> Repeat | None:
    return Repeat(FREQUENCIES[unit], interval) if unit in FREQUENCIES else None


def build_nth_weekdays(
    week_ordinals: tuple[int, ...], days: DateList, unit: Unit = Unit.MONTH
) -> Repeat | None:
    weekly = build_weekly(days)
    are_ordinals_valid = max(week_ordinals) <= MAX_WEEK_ORDINAL and 0 not in week_ordinals
    if weekly is None or unit is not Unit.MONTH or not are_ordinals_valid:
        return None
    return Repeat(Frequency.MONTHLY, weekdays=weekly.weekdays, week_ordinals=week_ordinals)


def build_nth_weekday(ordinal: Ordinal, days: DateList, unit: Unit = Unit.MONTH) -> Repeat | None:
    return build_nth_weekdays((ordinal.value,), days, unit)


def build_two_nth_weekdays(
    first: Ordinal, second: Ordinal, days: DateList, unit: Unit = Unit.MONTH
) -> Repeat | None:
    return build_nth_weekdays((first.value, second.value), days, unit)


def build_every_nth_weekday(ordinal: Ordinal, days: DateList) -> Repeat | None:
    """Without "of the month", "every second Friday" means every other Friday."""
    if ordinal == Ordinal(2, is_word=True):
        return build_weekly(days, interval=2)
    return build_nth_weekday(ordinal, days)


def build_monthly_by_day(days: DateList, unit: Unit) -> Repeat | None:
    month_days = [span.first.day for span in days.spans if span.first.day and not span.first.month]
    if unit is not Unit.MONTH or len(month_days) < len(days.spans):
        return None
    return Repeat(Frequency.MONTHLY, month_days=tuple(month_days))


def build_monthly_by_ordinal(day: Ordinal, unit: Unit) -> Repeat | None:
    if unit is not Unit.MONTH or not is_day_number(day.value):
        return None
    return Repeat(Frequency.MONTHLY, month_days=(day.value,))


def is_monthly(match: Match) -> bool:
    """Accept "first Mondays", "every last Friday" and "monthly on the first Monday"."""
    neighbors = [match.get_next(), match.get_next(2), *map(match.get_previous, (1, 2, 3))]
    is_marked = match.last.word.endswith("days") or match.first.word in EVERY
    return is_marked or any(token.word in ("monthly", "month") for token in neighbors)


RECURRENCE_RULES = (
    Rule((DateList,), build_unmarked_weekly),
    Rule((EVERY, Maybe("single"), DateList), build_weekly),
    Rule((Maybe(EVERY), OTHER, DateList), partial(build_weekly, interval=2)),
    Rule(
        (Maybe("next"), Number, Maybe("consecutive"), DateList),
        build_counted_weekly,
        lambda match: match.get_previous().word not in ("at", "@"),
    ),
    Rule((EVERY, Unit), build_periodic),
    Rule((EVERY, DayPart), lambda _part: Repeat(Frequency.DAILY)),
    Rule((EVERY, OTHER, Unit), partial(build_periodic, interval=2)),
    Rule((EVERY, Ordinal, Unit), lambda ordinal, unit: build_periodic(unit, ordinal.value)),
    Rule((EVERY, Duration), lambda period: build_periodic(period.unit, round(period.amount))),
    Rule((EVERY, Ordinal, DateList), build_every_nth_weekday),
    Rule((Ordinal, DateList), build_nth_weekday, is_monthly),
    Rule((Maybe(EVERY), Ordinal, DateList, *OF_THE_MONTH), build_nth_weekday),
    Rule((Maybe(EVERY), *ORDINAL_PAIR, DateList), build_two_nth_weekdays),
    Rule((Maybe(EVERY), *ORDINAL_PAIR, DateList, *OF_THE_MONTH), build_two_nth_weekdays),
    Rule(
        (Maybe(EVERY), "last", DateList),
        partial(build_nth_weekdays, (LAST_WEEK_ORDINAL,)),
        is_monthly,
    ),
    Rule(
        (Maybe(EVERY), "last", DateList, *OF_THE_MONTH),
        partial(build_nth_weekdays, (LAST_WEEK_ORDINAL,)),
    ),
    Rule((Maybe(EVERY), DateList, *OF_THE_MONTH), build_monthly_by_day),
    Rule((Maybe(EVERY), Ordinal, *OF_THE_MONTH), build_monthly_by_ordinal),
)
