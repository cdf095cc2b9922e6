"""Applies a time, length or zone that a schedule states once: "All games start at 10"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import CUE_PHRASES, Cue
from daycatch.extraction.lexicon.entries import split_entries
from daycatch.extraction.lexicon.events import (
    ACTIVITY_NOUNS,
    MATCH_NOUNS,
    SHOW_NOUNS,
    VERSUS_WORDS,
)
from daycatch.extraction.nodes import Zone
from daycatch.extraction.tokens import Tokens, get_preceding, get_word, has_word
from daycatch.extraction.words import find_event_nouns

MAX_DEFAULT_COUNT = 8
ROW_LOOKAHEAD = 8
MAX_ZONE_LABEL_DISTANCE = 4
_GENERALIZING_WORDS = split_entries(CUE_PHRASES[Cue.DEFAULT])


def find_defaults(mentions: list[Mention]) -> list[Mention]:
    """Return the undated mentions that speak of several dated rows at once."""
    dated = [mention for mention in mentions if mention.timing.has_day]
    if sum(len(mention.timing.dates) or 1 for mention in dated) < 2:
        return []
    dated_sentences = {mention.sentence_index for mention in dated}
    defaults = [
        mention
        for mention in mentions
        if not (mention.timing.has_date or mention.timing.last_date or mention.is_cancellation)
        if mention.sentence_index not in dated_sentences or mention.timing.repeat
        if _is_default(mention, mentions, is_before_rows=mention.index <= dated[0].index)
    ]
    return defaults[:MAX_DEFAULT_COUNT]


def apply_defaults(candidates: list[Candidate], defaults: list[Mention]) -> None:
    has_default_time = any(default.timing.time for default in defaults)
    for candidate in candidates:
        is_untimed = Cue.NO_TIME in candidate.cues or candidate.is_deadline_or_closure
        for default in list_covering_defaults(candidate, defaults):
            stated = default.timing
            shared = Timing(duration=stated.duration, reminder_minutes=stated.reminder_minutes)
            candidate.fill_timing(shared if is_untimed else shared._replace(time=stated.time))
        if has_default_time and not (is_untimed or candidate.timing.has_time):
            candidate.assumptions.add(Assumption.TIME_POSSIBLY_MISSED)


def list_unused_defaults(candidates: list[Candidate], defaults: list[Mention]) -> list[Mention]:
    used = {
        item for candidate in candidates for item in list_covering_defaults(candidate, defaults)
    }
    return [default for default in defaults if default.anchors and default not in used]


def list_covering_defaults(candidate: Candidate, defaults: list[Mention]) -> list[Mention]:
    """Return the defaults about this kind of event: those above it first, nearest first."""
    if candidate.is_deadline_or_closure:
        return []
    above = [default for default in reversed(defaults) if default.index < candidate.first.index]
    below = [default for default in defaults if default.index > candidate.first.index]
    return [default for default in [*above, *below] if _applies_to_candidate(default, candidate)]


def find_document_zone(mentions: list[Mention]) -> str | None:
    for mention in mentions:
        for index, token in enumerate(mention.tokens):
            if isinstance(token.node, Zone) and _is_document_zone(mention.tokens, index):
                return token.node.name
    return None


def _is_document_zone(tokens: Tokens, index: int) -> bool:
    """Accept "all times Eastern", "Time zone: PST" and "(Central Time)"."""
    preceding = get_preceding(tokens, index, MAX_ZONE_LABEL_DISTANCE)
    has_suffix = get_word(tokens, index + 1) in ("time", "standard", "daylight")
    is_parenthesized = has_suffix and has_word(preceding, {"("})
    return is_parenthesized or has_word(preceding, {"times", "zone", "timezone"})


def _is_default(mention: Mention, mentions: list[Mention], *, is_before_rows: bool) -> bool:
    timing = mention.timing
    if timing.repeat and timing.repeat.weekdays:
        return _precedes_own_dates(mention, mentions)
    is_daily_amount = timing.repeat and not timing.time
    if any([mention.line.is_message, timing.excluded_dates, timing.has_bare_time, is_daily_amount]):
        return False
    if _is_generalization(mention):
        return not mention.is_past_tense and (
            _names_several_events(mention) or not mention.description.topic
        )
    if not (timing.time or timing.duration) or mention.is_past_tense:
        return False
    if is_before_rows:
        return _names_several_events(mention) or not mention.is_prose
    is_footnote = mention.is_prose or bool(mention.cues & {Cue.LENGTH, Cue.START})
    return is_footnote and _names_several_events(mention) and _follows_rows(mention, mentions)


def _is_generalization(mention: Mention) -> bool:
    """Accept "each lesson is 2 hours", but not "it lasts 2 hours and each child needs a hat"."""
    if Cue.DEFAULT not in mention.cues or Cue.NO_TIME in mention.cues:
        return False
    end = max(mention.anchor_indexes, default=len(mention.tokens)) + 2
    has_quantifier = has_word(mention.tokens[:end], _GENERALIZING_WORDS)
    return has_quantifier or has_word(mention.tokens, {"unless"})


def _names_several_events(mention: Mention) -> bool:
    nouns = find_event_nouns(mention.tokens)
    words = {token.word for token in mention.tokens}
    has_plural = any(mention.tokens[index].word.endswith("s") for index in nouns)
    return has_plural or bool(nouns and words & {"each", "every"}) or "unless" in words


def _follows_rows(mention: Mention, mentions: list[Mention]) -> bool:
    earlier = mentions[max(mention.index - ROW_LOOKAHEAD, 0) : mention.index]
    rows = [item for item in earlier if item.timing.dates][-2:]
    return (
        sum(not row.description.is_sentence and row.line is not mention.line for row in rows) == 2
    )


def _precedes_own_dates(mention: Mention, mentions: list[Mention]) -> bool:
    """Whether "Tuesdays at 5" introduces a list of the dates themselves."""
    following = mentions[mention.index + 1 : mention.index + 1 + ROW_LOOKAHEAD]
    rows = [item for item in following if item.timing.has_day and not item.is_cancellation][:2]
    return len(rows) == 2 and all(_is_occurrence(row, mention) for row in rows)


def _is_occurrence(row: Mention, series: Mention) -> bool:
    if not row.timing.dates or series.timing.repeat is None or row.description.is_sentence:
        return False
    other_nouns = row.description.specific_nouns - series.description.event_nouns - MATCH_NOUNS
    if other_nouns or (row.timing.time and series.timing.time):
        return False
    span = row.timing.dates[0]
    is_on_weekday = span.first.weekday in (None, *series.timing.repeat.weekdays)
    return span.first.day is not None and span.last is None and is_on_weekday


def _applies_to_candidate(default: Mention, candidate: Candidate) -> bool:
    nouns = default.description.event_nouns
    if any(
        nouns & kind and candidate.event_nouns & kind for kind in (nouns, MATCH_NOUNS, SHOW_NOUNS)
    ):
        return True
    if candidate.first.is_prose:
        return not candidate.names_event or (not nouns and Cue.DEFAULT in default.cues)
    # A footnote covers only rows that name nothing, or only an opponent.
    if nouns and default.index > candidate.first.index:
        return not candidate.event_nouns and (
            bool(nouns & MATCH_NOUNS) or not candidate.names_event
        )
    # The activity in "Beavers programme (all 5.45)" covers whatever the rows are called.
    return (
        default.description.specific_nouns <= ACTIVITY_NOUNS | {"club"}
        or candidate.specific_nouns <= VERSUS_WORDS
    )
