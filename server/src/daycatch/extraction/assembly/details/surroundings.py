"""Finds the undated text around each candidate, from which it may take missing fields."""

from collections.abc import Iterator
from dataclasses import dataclass

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.grammar import GREETINGS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.words import is_sentence

MAX_NEIGHBOR_COUNT = 10
MAX_HEADING_TOKEN_COUNT = 16
HEADING_SEARCH_MENTION_COUNT = 6


@dataclass(frozen=True)
class Surroundings:
    """`above` and `below` are the mentions up to the neighboring candidates, in reading order.

    `section` is the text above the first row of the run of rows that the candidate is in.
    """

    candidate: Candidate
    above: list[Mention]
    below: list[Mention]
    section: list[Mention]


def list_surroundings(
    candidates: list[Candidate], mentions: list[Mention]
) -> Iterator[Surroundings]:
    used = {mention for candidate in candidates for mention in candidate.mentions}
    starts = [-1, *(candidate.first.index for candidate in candidates), len(mentions)]
    section: list[Mention] = []
    for index, candidate in enumerate(candidates):
        previous_start, start, next_start = starts[index : index + 3]
        above = mentions[max(previous_start + 1, start - MAX_NEIGHBOR_COUNT) : start]
        if index + 1 < len(candidates) and candidates[index + 1].is_aside:
            next_start = starts[index + 3]
        below = mentions[start + 1 : min(next_start, start + 1 + 2 * MAX_NEIGHBOR_COUNT)]
        above, below = ([item for item in group if item not in used] for group in (above, below))
        section = [
            item for item in above if index == 0 or item.line is not candidates[index - 1].last.line
        ] or section
        yield Surroundings(candidate, above, below, section)


def is_heading(mention: Mention) -> bool:
    """Whether `mention` is a short line, or a short start of a line, that is not a sentence."""
    line, tokens = mention.line, mention.tokens
    if line.label or line.is_heading:
        return line.is_heading or line.label in (Label.TITLE, Label.SUBJECT)
    is_short = len(tokens) <= MAX_HEADING_TOKEN_COUNT and tokens[0] is line.tokens[0]
    is_greeting = tokens[0].word in GREETINGS or tokens[-1].word == ","
    return is_short and not (is_greeting or line.is_message or is_sentence(tokens))


def list_document_headings(mentions: list[Mention], first_event_index: int) -> list[Mention]:
    """Return the subject line and the headings at the top of the document."""
    subjects = [mention for mention in mentions if mention.line.label is Label.SUBJECT]
    top = mentions[: min(first_event_index, HEADING_SEARCH_MENTION_COUNT)]
    headings = [*subjects[:1], *filter(is_heading, top)]
    return [heading for heading in headings if heading.description.title]
