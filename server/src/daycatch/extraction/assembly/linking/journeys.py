"""A mention that ends a journey or a stay: "Arrives 6:55", "Check-out Sunday"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import to_end_timing
from daycatch.extraction.assembly.linking.proximity import is_near, list_new_words
from daycatch.extraction.lexicon.cues import Cue


def apply_arrival(mention: Mention, candidate: Candidate) -> bool:
    if candidate.timing.end_time or not _is_arrival(mention, candidate):
        return False
    candidate.timing = candidate.timing.fill_from(to_end_timing(mention.timing))
    return True


def _is_arrival(mention: Mention, candidate: Candidate) -> bool:
    timing = candidate.timing
    if Cue.CHECK_OUT in mention.cues:
        return Cue.SECONDARY in candidate.cues and not timing.last_date
    if not timing.has_time or (timing.time and timing.time.end) or not is_near(mention, candidate):
        return False
    if Cue.CHECK_OUT in candidate.last.cues:
        return not mention.timing.has_day and not mention.description.topic
    if timing.secondary_time and timing.secondary_time.end:
        return False
    if Cue.PICKUP in mention.cues and mention.timing.has_time:
        has_left = "dropoff" in candidate.event_nouns or Cue.DEPARTURE in candidate.cues
        return has_left and len(list_new_words(mention, candidate)) <= (not mention.timing.has_day)
    is_arrival = Cue.ARRIVAL in mention.cues and not mention.cues & {Cue.DEPARTURE, Cue.REQUEST}
    return is_arrival and Cue.DEPARTURE in candidate.cues
