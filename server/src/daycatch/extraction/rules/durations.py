"""Lengths of time: "45 min", "an hour", "2h 15m", "6 sessions"."""

from functools import partial

from daycatch.extraction.lexicon.numbers import NUMBER_LABELS
from daycatch.extraction.nodes import (
    ClockTime,
    DayPart,
    Duration,
    Fraction,
    Literal,
    Month,
    Number,
    PartialDate,
    SessionCount,
    Unit,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any
from daycatch.extraction.rules.times import build_definite_time, is_suffix_attached
from daycatch.extraction.words import is_topic_word

AMOUNT = match_any(Number, Fraction)
SESSIONS = match_any("sessions", "classes", "lessons", "practices", "meetings", "visits", "times")
TIMES = match_any("x", "×")
MAX_ABBREVIATED_HOURS = 6
MAX_DURATION_MINUTES = 100 * Unit.YEAR
MINUTES_BY_FRACTION = {"1/4": 15, "1/2": 30, "3/4": 45}


def build_duration(amount: Number | Fraction, unit: Unit) -> Duration | ClockTime | None:
    """Read "1400 hrs" as a time of day."""
    if unit is Unit.HOUR and isinstance(amount, Number) and len(amount.digits) == 4:
        return build_definite_time(amount)
    return (
        Duration(amount.value, unit) if 1 <= amount.value * unit <= MAX_DURATION_MINUTES else None
    )


def build_abbreviated_hours(amount: Number | Fraction) -> Duration | ClockTime | None:
    """Read "2h" as a duration and "16h" as a time of day."""
    if isinstance(amount, Number) and amount.value > MAX_ABBREVIATED_HOURS:
        return build_definite_time(amount)
    return build_duration(amount, Unit.HOUR)


def build_fractional_hour(fraction: PartialDate, unit: Unit) -> Duration | None:
    """The tokenizer reads the "1/2" of "1/2 hour" as a date."""
    minutes = MINUTES_BY_FRACTION.get(f"{fraction.month}/{fraction.day}")
    return Duration(minutes, Unit.MINUTE) if minutes and unit is Unit.HOUR else None


def build_compound_duration(hours: Duration, minutes: Duration) -> Duration | None:
    if (hours.unit, minutes.unit) != (Unit.HOUR, Unit.MINUTE):
        return None
    return Duration(hours.minutes + minutes.minutes, Unit.MINUTE)


def build_session_count(count: Number) -> SessionCount:
    return SessionCount(count.value)


def is_length(match: Match) -> bool:
    """Reject an age ("5 years old") and a day of the month ("May 5 Day of Service")."""
    following = match.get_next(2) if match.get_next().word == "-" else match.get_next()
    is_label = following.key is Literal and match.last.word in NUMBER_LABELS
    return not (following.word in ("old", "olds") or is_label or match.get_previous().key is Month)


def is_abbreviated_minutes(match: Match) -> bool:
    """Accept "45m", but not "50m freestyle"."""
    following = match.get_next()
    ends_phrase = following.space_count > 1 or not is_topic_word(following)
    return is_suffix_attached(match) and len(match.first.word) == 2 and ends_phrase


DURATION_RULES = (
    Rule((AMOUNT, Maybe(match_any("-", "more")), Unit), build_duration, is_length),
    Rule(
        (AMOUNT, match_any("-", "to"), AMOUNT, Unit),
        lambda *_range: Literal(),
        lambda match: is_length(match) and match.last.word.endswith("s"),
    ),
    Rule(
        (Number, DayPart),
        lambda count, _part: Duration(count.value + 1, Unit.DAY),
        lambda match: match.last.word == "nights",
    ),
    Rule((match_any("a", "an"), Unit), lambda unit: Duration(1, unit)),
    Rule(
        (PartialDate, Maybe("an"), Unit),
        build_fractional_hour,
        lambda match: not match.last.word.endswith("s") and match.get_next().word != "of",
    ),
    Rule((Number, "m"), partial(build_duration, unit=Unit.MINUTE), is_abbreviated_minutes),
    Rule((AMOUNT, "h"), build_abbreviated_hours, is_suffix_attached),
    Rule((Number, SESSIONS), build_session_count, is_length),
    Rule((TIMES, Number), build_session_count, lambda match: match.get_next().key is not Unit),
    Rule((Number, TIMES), build_session_count, lambda match: match.get_next().is_punctuation),
)

COMPOUND_DURATION_RULES = (
    Rule((Duration, Duration), build_compound_duration),
    Rule(
        (Duration, Number),
        lambda hours, minutes: build_compound_duration(hours, Duration(minutes.value, Unit.MINUTE)),
        is_suffix_attached,
    ),
    Rule(
        (Duration, "and", Duration),
        build_compound_duration,
        lambda match: match.get_next().word != "before",
    ),
)
