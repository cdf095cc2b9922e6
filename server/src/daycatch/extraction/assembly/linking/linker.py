"""Decides for each mention whether it belongs to the previous candidate or starts a new one."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import EMPTY_TIMING
from daycatch.extraction.assembly.linking import continuations, journeys, objections, revisions
from daycatch.extraction.assembly.linking.inheritance import inherit_fields
from daycatch.extraction.lexicon.cues import Cue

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
        if candidates and objections.apply_excuse(mention, candidates[-1]):
            continue
        rules = (objections.apply_cancellation,) if mention.is_cancellation else LINK_RULES
        if candidates and any(apply_rule(mention, candidates[-1]) for apply_rule in rules):
            candidates[-1].add_mention(mention)
            continue
        candidate = Candidate.from_mention(mention)
        if candidates:
            inherit_fields(candidate, candidates[-1])
        candidates.append(candidate)
    return [candidate for candidate in candidates if not candidate.is_declined]


def _affects_schedule(mention: Mention) -> bool:
    if mention.is_cancellation or Cue.DECLINE in mention.cues:
        return True
    timing = mention.timing
    has_only_bare_number = timing.time and timing.time.is_bare and len(mention.anchors) == 1
    if has_only_bare_number and mention.is_prose and len(mention.description.topic) > 1:
        return False
    return timing != EMPTY_TIMING
