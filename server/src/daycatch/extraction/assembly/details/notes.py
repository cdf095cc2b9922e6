"""Collects what to bring, when to arrive and links."""

from itertools import pairwise

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import Surroundings
from daycatch.extraction.assembly.details.title_format import capitalize_first
from daycatch.extraction.lexicon.events import ACCESS_WORDS, NOTE_WORDS
from daycatch.extraction.lexicon.grammar import HONORIFICS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.lexicon.venues import VIDEO_SERVICES
from daycatch.extraction.nodes import Link
from daycatch.extraction.tokens import get_token, has_word, join_text


def collect_notes(block: Surroundings) -> list[str]:
    candidate = block.candidate
    notes = [note for mention in candidate.mentions for note in _list_own_notes(mention)]
    notes += _list_arrangements(candidate)
    instructions = [
        item for item in block.below if block.is_in_scope(item) and _is_instruction(item)
    ]
    return list(dict.fromkeys([*notes, *(join_text(item.tokens) for item in instructions)]))


def _list_own_notes(mention: Mention) -> list[str]:
    notes = [capitalize_first(note) for note in mention.description.list_notes()]
    return [*notes, *_list_links(mention), *filter(None, [mention.line.notes])]


def _list_arrangements(candidate: Candidate) -> list[str]:
    """Return the "on Zoom" and "with Dr. Patel" that the title omits."""
    tokens = candidate.first.tokens
    phrases = []
    for index, (token, following) in enumerate(pairwise(tokens)):
        if token.word in ("on", "via", "over") and following.word in VIDEO_SERVICES:
            phrases.append(tokens[index : index + 2])
        elif token.word == "with" and following.word in HONORIFICS:
            surname = get_token(tokens, index + 3)
            has_surname = surname.is_capitalized and surname.node is None
            phrases.append(tokens[index : index + (4 if has_surname else 3)])
    title = candidate.title.lower()
    return [capitalize_first(join_text(item)) for item in phrases if item[-1].word not in title]


def _list_links(mention: Mention) -> list[str]:
    return [token.text for token in mention.tokens if token.key is Link and "@" not in token.text]


def _is_instruction(mention: Mention) -> bool:
    has_note_word = has_word(mention.tokens, NOTE_WORDS | ACCESS_WORDS)
    return has_note_word or mention.line.label is Label.NOTES or bool(_list_links(mention))
