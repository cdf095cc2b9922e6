"""Moves a time that ends the stated day to the next date: "tonight at 12:30"."""

from dataclasses import replace

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.nodes import DateSpan, Meridiem, TimeSpan

LATE_NIGHT_HOURS = (12, 1, 2)
NIGHT_SUFFIXES = ("night", "nite")


def shift_past_midnight(timing: Timing, candidate: Candidate) -> Timing:
    """`timing` is the normalized timing of `candidate`."""
    time = timing.time
    if time is None or time.start.hour not in LATE_NIGHT_HOURS:
        return timing
    are_single_days = bool(timing.dates) and not any(span.last for span in timing.dates)
    if time.start.meridiem is Meridiem.PM or not are_single_days or not _is_at_night(candidate):
        return timing
    dates = [replace(span.first, added_days=span.first.added_days + 1) for span in timing.dates]
    start = replace(time.start, meridiem=Meridiem.AM)
    return timing._replace(dates=tuple(map(DateSpan, dates)), time=TimeSpan(start, time.end))


def _is_at_night(candidate: Candidate) -> bool:
    """Accept "tonight", "Friday night" and "midnight", but not "2 to midnight"."""
    return any(
        mention.tokens[anchor.token_index].word.endswith(NIGHT_SUFFIXES)
        for mention in candidate.mentions
        for anchor in mention.anchors
        if not (isinstance(anchor.node, TimeSpan) and anchor.node.end)
    )
