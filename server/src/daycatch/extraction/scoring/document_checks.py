"""Finds signs that the text says more than the drafts do. Each lowers every draft's confidence."""

from daycatch.core.recurrence import Frequency
from daycatch.extraction.assembly.assembler import Assembly
from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import FOREIGN_WORDS, FUNCTION_WORDS
from daycatch.extraction.nodes import Number, Ordinal, TimeSpan
from daycatch.extraction.resolution.draft import Draft
from daycatch.extraction.resolution.resolver import Resolution
from daycatch.extraction.scoring.menus import is_menu
from daycatch.extraction.tokens import has_node

MIN_FOREIGN_WORD_COUNT = 2
MIN_FOREIGN_WORD_SHARE = 0.1
LAST_LATIN_LETTER = "\u024f"
MIN_NEWSLETTER_EVENT_COUNT = 3
USUAL_EVENT_MINUTES = range(30, 241)


def find_document_assumptions(
    assembly: Assembly, resolutions: list[Resolution], drafts: list[Draft]
) -> set[Assumption]:
    used = {mention for candidate in assembly.candidates for mention in candidate.mentions}
    unused = [mention for mention in assembly.mentions if mention not in used]
    has_invalid_date = any(len(item.ranges) < len(item.timing.dates) for item in resolutions)
    paragraph_indexes = {
        mention.line.paragraph_index for draft in drafts for mention in draft.candidate.mentions
    }
    has_missed_text = any(_may_affect_events(item, paragraph_indexes) for item in assembly.rejected)
    changes = [*filter(_announces_change, assembly.mentions), *filter(_corrects_number, unused)]
    checks = {
        Assumption.NOT_ENGLISH: _is_foreign(assembly.mentions),
        Assumption.UNPARSED_DATE_TEXT: has_invalid_date or has_missed_text,
        Assumption.TIME_POSSIBLY_MISSED: _has_number_after_all_day_event(unused, drafts),
        Assumption.MENU_ROW: is_menu([draft for item in resolutions for draft in item.drafts]),
        Assumption.UNAPPLIED_CHANGE: bool(changes),
        Assumption.PIECED_FROM_CONVERSATION: _count_dated_messages(used, unused) > 1,
        Assumption.PASSING_MENTION: len(drafts) >= MIN_NEWSLETTER_EVENT_COUNT
        and any(_is_passing_mention(draft.candidate) for draft in drafts),
    }
    return {assumption for assumption, applies in checks.items() if applies}


def _is_foreign(mentions: list[Mention]) -> bool:
    words = [token.word for mention in mentions for token in mention.tokens if token.word.isalpha()]
    foreign_count = sum(word in FOREIGN_WORDS or word[0] > LAST_LATIN_LETTER for word in words)
    if foreign_count < max(MIN_FOREIGN_WORD_COUNT, MIN_FOREIGN_WORD_SHARE * len(words)):
        return False
    return foreign_count > sum(word in FUNCTION_WORDS and len(word) > 1 for word in words)


def _may_affect_events(rejected: Candidate, event_paragraph_indexes: set[int]) -> bool:
    """Whether a rejected candidate may be an event, or a field of one, after all."""
    timing, mention = rejected.timing, rejected.first
    if mention.is_past_tense:
        return False
    if any([timing.has_day, timing.last_date, timing.former_dates, timing.excluded_dates]):
        return bool(rejected.topic) or timing.has_definite_time
    # A newsletter's paragraph about the bell or the car line concerns none of its events.
    is_apart = mention.line.paragraph_index not in event_paragraph_indexes
    if is_apart and mention.is_prose and len(event_paragraph_indexes) > 1:
        return False
    if timing.duration:
        return Cue.LENGTH in rejected.cues or timing.duration.minutes in USUAL_EVENT_MINUTES
    return timing.has_definite_time or (timing.has_time and bool(rejected.event_nouns))


def _is_passing_mention(candidate: Candidate) -> bool:
    """A newsletter gives the dates of its events, so "on Friday" or "each day" may be none."""
    timing, mention = candidate.timing, candidate.first
    if any(date.month for date in timing.list_dates()):
        return False
    is_routine = timing.repeat is not None and timing.repeat.frequency is Frequency.DAILY
    is_sentence = mention.is_prose or mention.tokens[-1].word == "."
    return is_sentence and (is_routine or not timing.has_time)


def _announces_change(mention: Mention) -> bool:
    """Whether `mention` speaks of a change whose new time no rule found."""
    return Cue.CHANGE in mention.cues and not (Cue.MOVE in mention.cues or mention.is_cancellation)


def _corrects_number(mention: Mention) -> bool:
    return Cue.CORRECTION in mention.cues and has_node(mention.tokens, Number, Ordinal, TimeSpan)


def _count_dated_messages(used: set[Mention], unused: list[Mention]) -> int:
    """Count the lines of a conversation that have, or may have, a date or a time."""
    if not any(mention.line.is_message or mention.is_question for mention in used):
        return 0
    numeric = [
        mention
        for mention in unused
        if mention.anchors or has_node(mention.tokens, Number, Ordinal, TimeSpan)
    ]
    return len({mention.line_index for mention in [*used, *numeric]})


def _has_number_after_all_day_event(unused: list[Mention], drafts: list[Draft]) -> bool:
    """Whether the sentence after an event without a time has a number that may be its time."""
    indexes = {
        draft.candidate.last.sentence_index + 1 for draft in drafts if draft.schedule.span.all_day
    }
    return any(item.sentence_index in indexes and item.timing.has_bare_time for item in unused)
