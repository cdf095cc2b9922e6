"""Applies a time, length or zone that a schedule states once: "All games start at 10"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, MATCH_NOUNS, SHOW_NOUNS
from daycatch.extraction.nodes import Zone
from daycatch.extraction.tokens import get_token
from daycatch.extraction.words import find_event_nouns

MAX_DEFAULT_COUNT = 8
ROW_LOOKAHEAD = 8


def find_defaults(mentions: list[Mention]) -> list[Mention]:
    """Return the undated mentions that speak of several dated rows at once."""
    dated = [mention for mention in mentions if mention.timing.has_day]
    if sum(max(len(mention.timing.dates), 1) for mention in dated) < 2:
        return []
    dated_sentences = {mention.sentence_index for mention in dated}
    defaults = [
        mention
        for mention in mentions
        if not (mention.timing.has_date or mention.timing.last_date or mention.is_cancellation)
        and (mention.sentence_index not in dated_sentences or mention.timing.repeat)
        and _is_default(mention, mentions, is_before_rows=mention.index <= dated[0].index)
    ]
    return defaults[:MAX_DEFAULT_COUNT]


def apply_defaults(candidates: list[Candidate], defaults: list[Mention]) -> set[Mention]:
    """Fill each candidate from the defaults that cover it, and return those that were used."""
    used = set()
    for candidate in candidates:
        for default in list_covering_defaults(candidate, defaults):
            stated = default.timing
            time = None if Cue.NO_TIME in candidate.cues else stated.time
            shared = Timing(
                time=time, duration=stated.duration, reminder_minutes=stated.reminder_minutes
            )
            candidate.timing = candidate.timing.fill_from(shared)
            used.add(default)
    return used


def list_covering_defaults(candidate: Candidate, defaults: list[Mention]) -> list[Mention]:
    """Return the defaults about this kind of event: those above it first, nearest first."""
    if candidate.cues & {Cue.DEADLINE, Cue.CLOSURE}:
        return []
    above = [default for default in reversed(defaults) if default.index < candidate.first.index]
    below = [default for default in defaults if default.index > candidate.first.index]
    return [default for default in [*above, *below] if _covers(default, candidate)]


def find_document_zone(mentions: list[Mention]) -> str | None:
    """Return the zone of "all times Eastern" or "Time zone: PST"."""
    for mention in mentions:
        for index, token in enumerate(mention.tokens):
            if isinstance(token.node, Zone):
                nearby_words = {item.word for item in mention.tokens[max(index - 4, 0) : index]}
                is_named = get_token(mention.tokens, index + 1).word in (
                    "time",
                    "standard",
                    "daylight",
                )
                if nearby_words & {"times", "zone", "timezone"} or (
                    is_named and "(" in nearby_words
                ):
                    return token.node.name
    return None


def _is_default(mention: Mention, mentions: list[Mention], *, is_before_rows: bool) -> bool:
    timing = mention.timing
    if timing.repeat and timing.repeat.weekdays:
        return _precedes_unnamed_dates(mention, mentions)
    if mention.line.is_message or timing.excluded_dates or mention.is_past_tense:
        return False
    if timing.time and timing.time.is_bare:
        return False
    if Cue.DEFAULT in mention.cues and not mention.cues & {Cue.NO_TIME}:
        return _speaks_of_several(mention) or not mention.description.topic - {"kickoff", "ko"}
    if not (timing.time or timing.duration):
        return False
    is_introduction = is_before_rows and (not mention.is_prose or _speaks_of_several(mention))
    return is_introduction or (
        mention.description.is_sentence
        and _speaks_of_several(mention)
        and _follows_rows(mention, mentions)
    )


def _speaks_of_several(mention: Mention) -> bool:
    nouns = find_event_nouns(mention.tokens)
    words = {token.word for token in mention.tokens}
    has_plural = any(mention.tokens[index].word.endswith("s") for index in nouns)
    return has_plural or bool(nouns and words & {"each", "every"}) or "unless" in words


def _follows_rows(mention: Mention, mentions: list[Mention]) -> bool:
    earlier = mentions[max(mention.index - ROW_LOOKAHEAD, 0) : mention.index]
    rows = [item for item in earlier if item.timing.dates][-2:]
    return len(rows) == 2 and not any(
        row.description.is_sentence or row.line is mention.line for row in rows
    )


def _precedes_unnamed_dates(mention: Mention, mentions: list[Mention]) -> bool:
    """Whether "Tuesdays at 5" introduces a list of the dates themselves."""
    following = mentions[mention.index + 1 : mention.index + 1 + ROW_LOOKAHEAD]
    rows = [item for item in following if item.timing.has_day and not item.is_cancellation][:2]
    weekdays = {None, *(mention.timing.repeat.weekdays if mention.timing.repeat else ())}
    return len(rows) == 2 and all(
        row.timing.dates
        and not row.description.is_sentence
        and not row.timing.dates[0].last
        and row.timing.dates[0].first.day
        and row.timing.dates[0].first.weekday in weekdays
        and not row.description.event_nouns
        - mention.description.event_nouns
        - MATCH_NOUNS
        - GENERIC_EVENT_NOUNS
        and not (row.timing.time and mention.timing.time)
        for row in rows
    )


def _covers(default: Mention, candidate: Candidate) -> bool:
    nouns = default.description.event_nouns
    if nouns & candidate.event_nouns or (
        nouns & MATCH_NOUNS and candidate.event_nouns & MATCH_NOUNS
    ):
        return True
    if nouns & SHOW_NOUNS and candidate.event_nouns & SHOW_NOUNS:
        return True
    if candidate.first.is_prose:
        return not candidate.names_event or (not nouns and Cue.DEFAULT in default.cues)
    is_other_kind = candidate.event_nouns - MATCH_NOUNS or (
        candidate.names_event and not nouns & MATCH_NOUNS
    )
    if nouns and is_other_kind and default.index > candidate.first.index:
        return False
    return not (nouns - GENERIC_EVENT_NOUNS) or not candidate.specific_nouns - {"vs", "v"}
