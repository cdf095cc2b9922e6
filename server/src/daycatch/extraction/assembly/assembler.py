"""Runs the passes of the assemble stage in order."""

from dataclasses import dataclass

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention, list_mentions
from daycatch.extraction.assembly.day_headings import apply_day_headings
from daycatch.extraction.assembly.details import locations
from daycatch.extraction.assembly.details.naming import assign_titles
from daycatch.extraction.assembly.details.notes import collect_notes
from daycatch.extraction.assembly.details.qualifiers import qualify_titles
from daycatch.extraction.assembly.details.surroundings import (
    Surroundings,
    list_document_headings,
    list_surroundings,
)
from daycatch.extraction.assembly.linking.defaults import (
    apply_defaults,
    find_defaults,
    find_document_zone,
    list_unused_defaults,
)
from daycatch.extraction.assembly.linking.linker import link_mentions
from daycatch.extraction.assembly.linking.non_events import find_empty_days
from daycatch.extraction.assembly.linking.opening_hours import find_opening_hours
from daycatch.extraction.assembly.linking.periods import apply_periods
from daycatch.extraction.assembly.linking.plausibility import split_by_plausibility
from daycatch.extraction.assembly.metadata.timestamps import read_prefix
from daycatch.extraction.lexicon.labels import FIELD_LABELS
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import join_text, join_words, trim_punctuation

MAX_CONTEXT_MENTION_COUNT = 3
MAX_CONTEXT_TOKEN_COUNT = 40


@dataclass(frozen=True)
class Assembly:
    """`rejected` are the candidates whose dates or times describe no plausible event."""

    mentions: list[Mention]
    candidates: list[Candidate]
    rejected: list[Candidate]
    title: str | None


def assemble_candidates(lines: list[Line]) -> Assembly:
    mentions = list_mentions(apply_day_headings(lines))
    opening_hours = find_opening_hours(mentions)
    defaults = [mention for mention in find_defaults(mentions) if mention not in opening_hours]
    skipped = opening_hours.union(defaults, find_empty_days(mentions))
    linked = apply_periods(link_mentions([item for item in mentions if item not in skipped]))
    candidates, rejected = split_by_plausibility(linked, lines)
    apply_defaults(candidates, defaults)
    rejected += map(Candidate.from_mention, list_unused_defaults(candidates, defaults))

    zone = find_document_zone(mentions)
    blocks = list_surroundings(candidates, mentions)
    for block in blocks:
        block.candidate.timing = block.candidate.timing._replace(zone=zone)
        context = block.section[-MAX_CONTEXT_MENTION_COUNT:]
        block.candidate.context += [
            item for item in context if len(item.tokens) <= MAX_CONTEXT_TOKEN_COUNT
        ]
    headings = list_document_headings(mentions, candidates[0].first.index if candidates else 0)
    _describe_candidates(blocks, headings, defaults)
    return Assembly(
        mentions, candidates, rejected, _format_document_title(headings[0]) if headings else None
    )


def _describe_candidates(
    blocks: list[Surroundings], headings: list[Mention], defaults: list[Mention]
) -> None:
    """Set titles, locations and notes. Letter case may affect these, but never a schedule."""
    title_sources = assign_titles(blocks, headings)
    for block in blocks:
        block.candidate.location = locations.find_own_location(block.candidate)
    qualify_titles(blocks, headings)
    for block in blocks:
        block.candidate.notes = collect_notes(block)
        block.candidate.location = (
            block.candidate.location
            or locations.find_nearby_location(block, title_sources)
            or locations.find_shared_location(block, defaults)
            or block.candidate.last.description.fallback_location
            or locations.find_letterhead(block, headings)
        )
    locations.share_locations([block.candidate for block in blocks])


def _format_document_title(heading: Mention) -> str | None:
    tokens = trim_punctuation(heading.tokens)
    prefix = read_prefix(tokens)
    has_label = join_words(prefix) in FIELD_LABELS
    return join_text(tokens[len(prefix) + 1 :] if has_label else tokens) or None
