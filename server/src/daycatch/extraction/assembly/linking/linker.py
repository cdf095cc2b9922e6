"""Decides for each mention whether it belongs to the previous candidate or starts a new one."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import EMPTY_TIMING
from daycatch.extraction.assembly.linking import continuations, journeys, objections, revisions
from daycatch.extraction.assembly.linking.inheritance import inherit_fields
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import EVENT_NOUNS
from daycatch.extraction.tokens import get_word

# Each rule merges a mention into a candidate and returns True, or changes nothing.
LINK_RULES = (
    objections.apply_alternative,
    journeys.apply_arrival,
    revisions.apply_move,
    revisions.apply_correction,
    continuations.apply_continuation,
)


def link_mentions(mentions: list[Mention]) -> list[Candidate]:
    candidates: list[Candidate] = []
    for mention in filter(_affects_schedule, mentions):
        if not any(_merge_mention(mention, item) for item in _list_targets(mention, candidates)):
            candidate = Candidate.from_mention(mention)
            if candidates:
                inherit_fields(candidate, candidates[-1])
            candidates.append(candidate)
    return [candidate for candidate in candidates if not candidate.is_declined]


def _list_targets(mention: Mention, candidates: list[Candidate]) -> list[Candidate]:
    """A detail after "no class Feb 15" or "RSVP by Friday" belongs to the event before that."""
    if len(candidates) < 2 or mention.is_cancellation or mention.timing.dates:
        return candidates[-1:]
    event, last = candidates[-2:]
    if not (last.is_cancelled or last.is_deadline):
        return [last]
    is_reminder = last.is_cancelled and mention.timing.reminder_minutes
    is_series_detail = event.timing.repeat and not mention.description.specific_nouns
    return [event, last] if is_reminder or is_series_detail or mention.line.label else [last]


def _merge_mention(mention: Mention, candidate: Candidate) -> bool:
    if objections.apply_decline(mention, candidate):
        return True
    rules = (objections.apply_cancellation,) if mention.is_cancellation else LINK_RULES
    is_merged = any(apply_rule(mention, candidate) for apply_rule in rules)
    if is_merged:
        candidate.add_mention(mention)
    return is_merged


def _affects_schedule(mention: Mention) -> bool:
    if mention.is_cancellation or Cue.DECLINE in mention.cues:
        return True
    if mention.timing == EMPTY_TIMING or Cue.CONTINGENCY in mention.cues:
        return False
    # "I thought it was Friday?"
    if mention.line.is_message and mention.is_past_tense and not mention.description.event_nouns:
        return False
    # "We are learning the numbers 7-10."
    if mention.timing.has_bare_time and len(mention.anchors) == 1 and mention.is_prose:
        is_suggestion = bool(mention.cues & {Cue.CORRECTION, Cue.PROPOSAL})
        follows_event = get_word(mention.tokens, mention.anchors[0].token_index - 1) in EVENT_NOUNS
        return is_suggestion or follows_event or len(mention.description.topic) <= 1
    return True
