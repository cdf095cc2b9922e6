"""Finds the undated text around each candidate, from which it may take missing fields."""

from dataclasses import dataclass

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.grammar import GREETINGS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.lexicon.titles import ROSTER_ENDINGS
from daycatch.extraction.tokens import join_words, trim_punctuation
from daycatch.extraction.words import is_sentence

MAX_ABOVE_COUNT = 10
MAX_BELOW_COUNT = 20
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
    is_only_event: bool

    def is_in_scope(self, mention: Mention) -> bool:
        """A text with one event is all about it. Otherwise only the event's paragraph is."""
        ends = (self.candidate.first, self.candidate.last)
        return self.is_only_event or any(map(mention.shares_paragraph_with, ends))


def list_surroundings(candidates: list[Candidate], mentions: list[Mention]) -> list[Surroundings]:
    used = {mention for candidate in candidates for mention in candidate.mentions}
    is_only_event = sum(not (item.is_deadline or item.is_cancelled) for item in candidates) == 1
    blocks = []
    section: list[Mention] = []
    for index, candidate in enumerate(candidates):
        previous = candidates[index - 1] if index else None
        position = candidate.first.index
        start = max(previous.first.index if previous else 0, position - MAX_ABOVE_COUNT)
        end = _find_end(candidates[index + 1 : index + 3], position + MAX_BELOW_COUNT)
        above = [mention for mention in mentions[start:position] if mention not in used]
        below = [mention for mention in mentions[position:end] if mention not in used]
        new_lines = [item for item in above if not previous or item.line is not previous.last.line]
        section = new_lines or section
        blocks.append(Surroundings(candidate, above, below, section, is_only_event))
    return blocks


def is_heading(mention: Mention) -> bool:
    """Whether `mention` is a short line, or a short start of a line, that is not a sentence."""
    line, tokens = mention.line, mention.tokens
    if line.label or line.is_heading:
        return line.is_heading or line.label in (Label.TITLE, Label.SUBJECT)
    if line.is_message or len(tokens) > MAX_HEADING_TOKEN_COUNT or tokens[0] is not line.tokens[0]:
        return False
    is_greeting = tokens[0].word in GREETINGS or tokens[-1].word == ","
    return not is_greeting and not is_sentence(tokens)


def list_document_headings(mentions: list[Mention], first_event_index: int) -> list[Mention]:
    """Return the subject line and the headings at the top of the document."""
    subjects = [mention for mention in mentions if mention.line.label is Label.SUBJECT]
    top = mentions[: min(first_event_index, HEADING_SEARCH_MENTION_COUNT)]
    headings = [*subjects[:1], *filter(is_heading, top)]
    return [heading for heading in headings if heading.description.title]


def _find_end(following: list[Candidate], max_index: int) -> int:
    """An event's fields may go on after one aside, such as "No class March 27"."""
    events = following[1:] if following and following[0].is_aside else following
    return min([max_index, *(candidate.first.index for candidate in events)])


def is_roster_heading(mention: Mention) -> bool:
    """Accept "Snack sign up", whose rows each concern another family."""
    text = join_words(trim_punctuation(mention.tokens))
    return text.endswith(ROSTER_ENDINGS) and is_heading(mention)
