"""Numbers that only their neighbors make a time: "at 7", "sat 10", "1030 tomorrow"."""

from daycatch.extraction.lexicon.events import ACTIVITY_NOUNS, EVENT_NOUNS, NUMBERED_EVENT_NOUNS
from daycatch.extraction.lexicon.grammar import TIME_PREPOSITIONS
from daycatch.extraction.lexicon.times import CORRECTION_ENDINGS, REPLY_PREFIXES, START_WORDS
from daycatch.extraction.lexicon.venues import STREET_NOUNS, VENUE_NOUNS
from daycatch.extraction.nodes import DateList, Number, Repeat, TimeSpan, Unit, is_round_minute
from daycatch.extraction.rules.engine import Match, Rule
from daycatch.extraction.rules.times import build_definite_time, to_clock_time
from daycatch.extraction.tokens import Token, get_word
from daycatch.extraction.words import ends_phrase, is_topic_word

DAY_KEYS = (DateList, Repeat)
MAX_STREET_NAME_LENGTH = 3
MAX_CORRECTION_LENGTH = 9
MAX_NOTE_LENGTH = 12


_COUNTING_WORDS = (NUMBERED_EVENT_NOUNS - ACTIVITY_NOUNS) | {"for", "of"}
_NUMBERED_NOUNS = NUMBERED_EVENT_NOUNS | VENUE_NOUNS
_TIME_PREFIXES = TIME_PREPOSITIONS | START_WORDS
_ITEM_ENDINGS = ("", ",", ".", ";", "then", "and")


def build_time(number: Number) -> TimeSpan | None:
    time = build_definite_time(number)
    return TimeSpan(time) if time and is_round_minute(time.minute) else None


def build_possible_time(number: Number) -> TimeSpan | None:
    """Return a bare time, which counts only if its event has no other."""
    time = to_clock_time(number)
    is_plausible = time and is_round_minute(time.minute) and time.meridiem is None
    return TimeSpan(time) if time and is_plausible and number != Number(1) else None


def build_definite_span(span: TimeSpan) -> TimeSpan | None:
    start = build_definite_time(span.start)
    return TimeSpan(start, span.end) if start and span.is_bare else None


def can_follow_time(token: Token) -> bool:
    return ends_phrase(token) and token.word not in ("of", "+")


def is_standalone(match: Match) -> bool:
    """Reject a number that is part of a word ("5k") or of a street address."""
    following = match.get_next()
    if not following.space_count and (following.word.isalnum() or following.word == "-"):
        return False
    for distance in range(1, MAX_STREET_NAME_LENGTH + 1):
        if can_follow_time(match.get_next(distance)):
            break
        if match.get_next(distance + 1).word in STREET_NOUNS:
            return match.first.key is not Number
    return True


def follows_time_preposition(match: Match) -> bool:
    preposition = match.get_previous().word
    if preposition not in _TIME_PREFIXES or not is_standalone(match):
        return False
    return can_follow_time(match.get_next()) or (
        preposition in ("at", "@") and match.get_next().word not in ("of", "point")
    )


def is_beside_day(match: Match) -> bool:
    previous, following = match.get_previous(), match.get_next()
    if not is_standalone(match):
        return False
    if previous.key in DAY_KEYS:
        is_count = following.word in ("games", "matches", "shows") or following.key is Unit
        return (
            following.key is not TimeSpan
            and following.word not in ("of", ":", "x")
            and not is_count
        )
    if previous.word in (",", "-", ":", "|") and match.get_previous(2).key in DAY_KEYS:
        return match.first.key is TimeSpan or following.is_punctuation
    return False


def is_before_day(match: Match) -> bool:
    """Accept "dentist 3 friday", but not "Game 3 Friday" or "table for 3 on Friday"."""
    previous, following = match.get_previous(), match.get_next()
    day = match.get_next(2) if following.word == "on" else following
    return (
        day.key in DAY_KEYS and match.first.space_count > 0 and previous.word not in _COUNTING_WORDS
    )


def is_reply(match: Match) -> bool:
    """Accept a number that is a message, or the end of one: "10?", "can we say 9"."""
    previous, following = match.get_previous(), match.get_next()
    if (
        not is_standalone(match)
        or not can_follow_time(following)
        or following.word in (")", "x", "&", "/")
    ):
        return False
    # "2 year old", "1:1", "7 on 7"
    if following.key is Unit or (following.word in (":", "on") and match.get_next(2).key is Number):
        return False
    if previous.word in ("for", "of"):
        return match.get_previous(2).word in ("booked", "instead")
    if previous.word == ",":
        return following.word == "?"
    return not previous.word or (previous.word in REPLY_PREFIXES and not is_ratio(match))


def is_ratio(match: Match) -> bool:
    return match.get_previous().word == ":" and not match.first.space_count


def is_corrected_time(match: Match) -> bool:
    """Accept the "five" of "at four, no wait, five"."""
    earlier = [match.get_previous(distance) for distance in range(1, MAX_CORRECTION_LENGTH)]
    words = [token for token in earlier if not token.is_punctuation]
    if (
        not words
        or words[0].word not in CORRECTION_ENDINGS
        or not can_follow_time(match.get_next())
    ):
        return False
    if words[0].word in ("it", "that") and get_word(words, 1) != "make":
        return False
    return any(token.key is TimeSpan or token.word in ("at", "@") for token in earlier)


def follows_event_noun(match: Match) -> bool:
    """Accept the 9 of "tomorrow: dentist 9, lunch 12", but not of "Game 9"."""
    noun = match.get_previous().word
    is_next_item = match.get_previous(2).word == "," and match.get_previous(3).key is TimeSpan
    if not (noun in EVENT_NOUNS or is_next_item) or noun in _NUMBERED_NOUNS:
        return False
    earlier_keys = {match.get_previous(distance).key for distance in range(2, MAX_NOTE_LENGTH)}
    return bool(earlier_keys & {DateList, TimeSpan}) and match.get_next().word in _ITEM_ENDINGS


def ends_untimed_note(match: Match) -> bool:
    """Accept the 7 of "fri dinner with the Parks 7"."""
    previous = match.get_previous()
    if (
        match.get_next().word not in ("", ",")
        or not is_topic_word(previous)
        or previous.word in NUMBERED_EVENT_NOUNS
    ):
        return False
    earlier = (match.get_previous(distance).node for distance in range(2, MAX_NOTE_LENGTH))
    node = next((item for item in earlier if isinstance(item, DateList | TimeSpan)), None)
    return (
        isinstance(node, DateList)
        and node.spans[0].first.day is None
        and bool(match.first.space_count)
    )


def is_dotted_time_among_times(match: Match) -> bool:
    """Accept "gates 6pm, display 7.15" and "1.30 start"."""
    earlier = (match.get_previous(distance).node for distance in range(2, MAX_CORRECTION_LENGTH))
    has_context = match.get_next().word in START_WORDS or any(
        isinstance(node, TimeSpan | DateList) for node in earlier
    )
    return has_context and "." in match.first.word and match.first.word[-1] in "05"


BARE_TIME_RULES = (
    Rule((Number,), build_time, is_corrected_time),
    Rule((Number,), build_time, follows_event_noun),
    Rule((Number,), build_time, follows_time_preposition),
    Rule((Number,), build_time, is_beside_day),
    Rule((Number,), build_possible_time, is_before_day),
    Rule((Number,), build_possible_time, is_reply),
    Rule((Number,), build_possible_time, ends_untimed_note),
    Rule((TimeSpan,), build_definite_span, follows_time_preposition),
    Rule((TimeSpan,), build_definite_span, is_beside_day),
    Rule((TimeSpan,), build_definite_span, is_dotted_time_among_times),
)
