"""A mention that ends a journey or a stay: "Arrives 6:55", "Check-out Sunday"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import to_end_timing
from daycatch.extraction.assembly.linking.proximity import is_near, list_new_words
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import STAY_NOUNS


def apply_arrival(mention: Mention, candidate: Candidate) -> bool:
    if candidate.timing.end_time or not _is_arrival(mention, candidate):
        return False
    candidate.timing = candidate.timing.fill_from(to_end_timing(mention.timing))
    return True


def _is_arrival(mention: Mention, candidate: Candidate) -> bool:
    timing = candidate.timing
    if Cue.CHECK_OUT in mention.cues:
        return Cue.SECONDARY in candidate.cues and not timing.last_date
    start = timing.time or timing.secondary_time
    if start is None or start.end or not is_near(mention, candidate):
        return False
    # "By 11:00" on the line under "Check-out Sunday"
    if Cue.CHECK_OUT in candidate.last.cues:
        return not mention.timing.has_day and not mention.description.topic
    if Cue.PICKUP in mention.cues and mention.timing.has_time:
        return _is_pickup(mention, candidate)
    is_arrival = Cue.ARRIVAL in mention.cues and not mention.cues & {Cue.DEPARTURE, Cue.REQUEST}
    return is_arrival and Cue.DEPARTURE in candidate.cues


def _is_pickup(mention: Mention, candidate: Candidate) -> bool:
    has_left = bool(candidate.event_nouns & STAY_NOUNS) or Cue.DEPARTURE in candidate.cues
    max_new_word_count = 0 if mention.timing.has_day else 1
    return has_left and len(list_new_words(mention, candidate)) <= max_new_word_count
