"""Times of day, written or spoken: "330pm", "half past four", "nine oh five"."""

from dataclasses import replace
from functools import partial

from daycatch.extraction.nodes import (
    ClockTime,
    DayPart,
    Meridiem,
    Month,
    Number,
    Unit,
    Zone,
    build_clock_time,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any

HOUR = match_any(Number, ClockTime)
PAST = match_any("past", "after")
TO = match_any("to", "til", "till", "of")
SPOKEN_MINUTES = (5, 10, 20, 25)
MAX_UTC_OFFSET_HOURS = 12


def to_clock_time(node: Number | ClockTime) -> ClockTime | None:
    """Read 4 as 4:00 and 1030 as 10:30."""
    if isinstance(node, ClockTime):
        return node
    if len(node.digits) in (3, 4):
        return build_clock_time(node.digits[:-2], int(node.digits[-2:]), is_bare=True)
    if node.value == 0:
        return None
    return build_clock_time(node.digits or str(node.value), 0, is_bare=True)


def build_definite_time(node: Number | ClockTime) -> ClockTime | None:
    time = to_clock_time(node)
    return time and ClockTime(time.hour, time.minute, time.meridiem, time.zone)


def build_meridiem_time(node: Number | ClockTime, meridiem: Meridiem) -> ClockTime | None:
    time = to_clock_time(node)
    if time is None or (time.meridiem is Meridiem.PM and isinstance(node, Number)):
        return None
    return ClockTime(
        time.hour, time.minute, Meridiem.PM if time.meridiem is Meridiem.PM else meridiem
    )


def build_named_twelve(node: Number | ClockTime, named_time: ClockTime) -> ClockTime | None:
    time = to_clock_time(node)
    return named_time if time and (time.hour, time.minute) == (12, 0) else None


def build_spoken_time(hour: Number, minute: Number) -> ClockTime | None:
    if hour.digits or minute.digits or hour.value > 12 or not 10 <= minute.value <= 59:
        return None
    return ClockTime(hour.value, minute.value)


def build_spaced_time(hour: Number, minute: Number) -> ClockTime | None:
    is_valid = 1 <= hour.value <= 12 and minute.digits in ("00", "15", "20", "30", "40", "45", "50")
    return ClockTime(hour.value, minute.value) if is_valid else None


def build_time_with_offset(hour: Number, offset_minutes: int) -> ClockTime | None:
    if not 1 <= hour.value <= 12 or abs(offset_minutes) > 30:
        return None
    if offset_minutes < 0:
        return ClockTime(hour.value - 1 or 12, 60 + offset_minutes)
    return ClockTime(hour.value, offset_minutes)


def build_minutes_from_hour(
    minutes: Number, unit: Unit | None, hour: Number, *, sign: int
) -> ClockTime | None:
    if minutes.value not in SPOKEN_MINUTES or unit not in (None, Unit.MINUTE):
        return None
    return build_time_with_offset(hour, sign * minutes.value)


def build_zoned_time(node: Number | ClockTime, zone: Zone) -> ClockTime | None:
    time = build_definite_time(node)
    return time and replace(time, zone=zone.name)


def build_offset_zone(zone: Zone, hours: Number, *, sign: int) -> Zone | None:
    if zone.name != "UTC" or not 1 <= hours.value <= MAX_UTC_OFFSET_HOURS:
        return None
    # IANA's names invert the sign: "Etc/GMT+5" is five hours behind UTC.
    return Zone(f"Etc/GMT{-sign * hours.value:+d}")


def is_suffix_attached(match: Match) -> bool:
    return not match.last.space_count


def is_not_day_of_month(match: Match) -> bool:
    """Reject the "four ten" of "feb four ten am", unless the day precedes the month."""
    return match.get_previous().key is not Month or match.get_previous(2).word == "of"


def is_spaced_time(match: Match) -> bool:
    has_context = match.get_next().key is Meridiem or match.get_previous().word == "at"
    return has_context and is_not_day_of_month(match) and match.get_next().key is not Unit


def is_mistyped_time(match: Match) -> bool:
    """Accept "3 : 30 pm" and "3,30pm"."""
    return match.get_next().key is Meridiem and is_not_day_of_month(match)


def is_utc_offset(match: Match) -> bool:
    """Tell "UTC-5" from the range "2pm GMT - 5pm GMT"."""
    return is_suffix_attached(match) and match.get_next().key is not Meridiem


def is_minutes_to_hour(match: Match) -> bool:
    """Tell "at ten to four" (3:50) from "ten to four" (a range)."""
    previous = match.get_previous()
    is_hour = match.first.word in ("five", "ten", "5", "10")
    if is_hour:
        return previous.word == "at" and match.first.word.isalpha()
    return previous.key is not Month and match.get_next().key not in (Month, Unit)


SPOKEN_TIME_RULES = (
    Rule((Number, Maybe("-"), Number), build_spoken_time, is_not_day_of_month),
    Rule((Number, Number), build_spaced_time, is_spaced_time),
    Rule((Number, match_any(":", ",", "."), Number), build_spaced_time, is_mistyped_time),
    Rule(
        (Number, match_any("oh", "o"), Number),
        lambda hour, minute: build_time_with_offset(hour, minute.value),
    ),
    Rule(
        ("half", Maybe("-"), Maybe(PAST), Number),
        partial(build_time_with_offset, offset_minutes=30),
    ),
    Rule((Maybe("a"), "quarter", PAST, Number), partial(build_time_with_offset, offset_minutes=15)),
    Rule((Maybe("a"), "quarter", TO, Number), partial(build_time_with_offset, offset_minutes=-15)),
    Rule((Number, Maybe(Unit), PAST, Number), partial(build_minutes_from_hour, sign=1)),
    Rule(
        (Number, Maybe(Unit), "to", Number),
        partial(build_minutes_from_hour, sign=-1),
        is_minutes_to_hour,
    ),
    Rule((HOUR, match_any("o'clock", "oclock")), build_definite_time),
    Rule((HOUR, "o", Maybe("'"), "clock"), build_definite_time),
    Rule((HOUR, Maybe("-"), "ish"), build_definite_time),
)

MERIDIEM_RULES = (
    Rule((HOUR, Meridiem), build_meridiem_time),
    Rule((HOUR, "a"), partial(build_meridiem_time, meridiem=Meridiem.AM), is_suffix_attached),
    Rule((HOUR, "p"), partial(build_meridiem_time, meridiem=Meridiem.PM), is_suffix_attached),
    Rule(
        (HOUR, match_any("in", "at"), Maybe("the"), DayPart),
        lambda hour, part: build_meridiem_time(hour, part.meridiem),
        is_not_day_of_month,
    ),
    Rule((HOUR, ClockTime), build_named_twelve, lambda match: match.last.word.isalpha()),
)

UTC_OFFSET_RULES = (
    Rule((Zone, "+", Number), partial(build_offset_zone, sign=1), is_utc_offset),
    Rule((Zone, "-", Number), partial(build_offset_zone, sign=-1), is_utc_offset),
)

ZONE_RULES = (
    Rule((ClockTime, "z"), partial(build_zoned_time, zone=Zone("UTC")), is_suffix_attached),
    Rule(
        (HOUR, Zone, Maybe(match_any("standard", "daylight")), Maybe("time")),
        build_zoned_time,
        is_not_day_of_month,
    ),
    Rule(
        (ClockTime, Zone, Maybe(match_any("standard", "daylight")), Maybe("time")), build_zoned_time
    ),
    Rule((ClockTime, "(", Zone, Maybe("time"), ")"), build_zoned_time),
)
