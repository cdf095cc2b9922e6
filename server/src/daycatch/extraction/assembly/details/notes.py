"""Collects what to bring, when to arrive and links."""

from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import Surroundings
from daycatch.extraction.assembly.details.title_format import capitalize_first
from daycatch.extraction.lexicon.events import NOTE_WORDS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.nodes import Link
from daycatch.extraction.tokens import join_text


def collect_notes(block: Surroundings, *, is_only_event: bool) -> list[str]:
    candidate = block.candidate
    notes = [note for mention in candidate.mentions for note in _list_own_notes(mention)]
    for mention in block.below:
        is_in_paragraph = mention.line.paragraph_index == candidate.last.line.paragraph_index
        if (is_only_event or is_in_paragraph) and _is_instruction(mention):
            notes.append(join_text(mention.tokens))
    return list(dict.fromkeys(notes))


def _list_own_notes(mention: Mention) -> list[str]:
    notes = [capitalize_first(note) for note in mention.description.notes]
    return [*notes, *_list_links(mention), *filter(None, [mention.line.notes])]


def _list_links(mention: Mention) -> list[str]:
    return [token.text for token in mention.tokens if token.key is Link and "@" not in token.text]


def _is_instruction(mention: Mention) -> bool:
    has_note_word = any(token.word in NOTE_WORDS for token in mention.tokens)
    return has_note_word or mention.line.label is Label.NOTES or bool(_list_links(mention))
