"""Requests for a reminder: "remind me 30 min before", "1 hour alert"."""

from daycatch.core.limits import MAX_REMINDER_MINUTES
from daycatch.extraction.nodes import ClockTime, DayPart, Duration, Number, Reminder, Unit
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any
from daycatch.extraction.rules.times import HOUR

REMINDER_NOUN = match_any(
    "reminder", "reminders", "alert", "alerts", "alarm", "notification", "warning"
)
REMIND = REMINDER_NOUN | match_any("remind", "ping", "notify", "nudge", "warn", "buzz", "rem")
BEFORE = match_any("before", "b4", "ahead", "prior", "earlier", "early", "beforehand", "out")
REQUEST = (REMIND, Maybe(match_any("me", "us")), Maybe(match_any(":", "for", "about", "of", "at")))
OFFSET = (Duration, Maybe(BEFORE))
AND = match_any("and", "&", "+", ",")


def build_reminder(*durations: Duration) -> Reminder:
    offsets = [duration.minutes for duration in durations]
    return Reminder(tuple(offset for offset in offsets if offset <= MAX_REMINDER_MINUTES))


def build_timed_reminder(duration: Duration, _hour: Number | ClockTime) -> Reminder | None:
    """The hour of "remind me the day before at 5" is not the time of an event."""
    return build_reminder(duration) if duration.unit >= Unit.DAY else None


def is_request(match: Match) -> bool:
    """Reject a sender's promise: "you will receive a reminder 2 days before"."""
    return match.get_previous(2).word not in ("receive", "get", "you")


def precedes_before(match: Match) -> bool:
    return match.get_next().word in ("before", "b4", "prior")


# "The day before" and "the night before" are one day.
REMINDER_OFFSET_RULES = (
    Rule((Maybe("the"), DayPart), lambda _part: Duration(1, Unit.DAY), precedes_before),
    Rule(
        (Maybe("the"), Unit),
        lambda unit: Duration(1, unit),
        precedes_before,
    ),
)

REMINDER_RULES = (
    Rule((*REQUEST, *OFFSET), build_reminder, is_request),
    Rule((*REQUEST, Duration, "in", "advance"), build_reminder, is_request),
    Rule((*REQUEST, *OFFSET, AND, Maybe("again"), *OFFSET), build_reminder, is_request),
    Rule((*REQUEST, Duration, BEFORE, "at", HOUR), build_timed_reminder, is_request),
    Rule((Duration, REMINDER_NOUN), build_reminder),
    Rule((Duration, "heads", Maybe("-"), "up"), build_reminder),
)
