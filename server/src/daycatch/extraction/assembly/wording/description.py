"""What a clause says besides its dates and times."""

from functools import cached_property

from daycatch.extraction.assembly.wording.clause_locations import (
    find_fallback_location,
    find_host,
    find_location,
)
from daycatch.extraction.assembly.wording.phrases import (
    Phrase,
    PhraseKind,
    select_phrases,
    split_phrases,
)
from daycatch.extraction.assembly.wording.titles import Title, choose_title
from daycatch.extraction.assembly.wording.venues import is_venue_name
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, STAGE_WORDS
from daycatch.extraction.lexicon.grammar import AUDIENCE_WORDS
from daycatch.extraction.nodes import TimeSpan
from daycatch.extraction.tokens import Tokens, get_token, join_text, list_words
from daycatch.extraction.words import (
    find_event_nouns,
    is_event_mark,
    is_sentence,
    is_topic_word,
    to_singular,
)


class Description:
    """`topic` and `event_nouns` ignore letter case, so schedules may depend on them.

    The title and the location use letter case, and are computed on demand. The words of a
    date field, such as "When:", may give a location but never name the event.
    """

    def __init__(self, tokens: Tokens, anchor_indexes: set[int], *, is_date_field: bool) -> None:
        self._tokens = tokens
        self._anchor_indexes = anchor_indexes or {len(tokens)}
        self._is_date_field = is_date_field
        self._phrases = split_phrases(tokens, anchor_indexes)
        naming_phrases = [] if is_date_field else self._phrases
        self.is_sentence = is_sentence(tokens)
        self.topic = _read_topic(naming_phrases)
        self.event_nouns = _read_event_nouns(naming_phrases)
        self.specific_nouns = self.event_nouns - GENERIC_EVENT_NOUNS
        self.names_event = bool(self.event_nouns or (self.topic and not self.is_sentence))

    @cached_property
    def title(self) -> Title | None:
        if self._is_date_field:
            return None
        return choose_title(self._tokens, self._phrases, min(self._anchor_indexes))

    @cached_property
    def location(self) -> str | None:
        venues = select_phrases(self._phrases, PhraseKind.VENUE)
        return find_location(self._tokens, venues, self._list_outside_title(PhraseKind.TEXT))

    @property
    def fallback_location(self) -> str | None:
        """A proper name after the date and time, which is the location if there is no other."""
        others, last_index = self._list_outside_title(PhraseKind.TEXT), max(self._anchor_indexes)
        later = [phrase for phrase in others if phrase.start > last_index]
        return None if self.is_sentence else find_fallback_location(self._tokens, later)

    @property
    def host(self) -> str | None:
        """A name after "at" that may be a team instead of a venue."""
        return (
            None if self.is_sentence else find_host(select_phrases(self._phrases, PhraseKind.VENUE))
        )

    def list_notes(self) -> list[str]:
        """A note runs to the next punctuation mark, so that "arrive by 9:45" keeps its time."""
        notes = []
        end = 0
        for phrase in self._list_outside_title(PhraseKind.NOTE):
            if phrase.start >= end:
                end = _find_note_end(self._tokens, phrase.end)
                notes.append(join_text(self._tokens[phrase.start : end]))
        return notes

    def _list_outside_title(self, kind: PhraseKind) -> list[Phrase]:
        title_offsets = {token.start for token in self.title.tokens} if self.title else set()
        return [
            phrase
            for phrase in select_phrases(self._phrases, kind)
            if title_offsets.isdisjoint(token.start for token in phrase.tokens)
        ]


def _read_topic(phrases: list[Phrase]) -> frozenset[str]:
    """A venue is the topic only at the start, and "wear green" only if there is nothing else."""
    texts = select_phrases(phrases, PhraseKind.TEXT)
    subjects = [item for item in texts if item is phrases[0] or not is_venue_name(item.tokens)]
    subjects = subjects or [item for item in phrases if item.tokens[0].word in ("wear", "bring")]
    return frozenset(word for phrase in subjects for word in _list_topic_words(phrase.tokens))


def _list_topic_words(tokens: Tokens) -> list[str]:
    words = [token.word for token in tokens if token.node is None and is_topic_word(token)]
    if STAGE_WORDS.issuperset(words):
        return []
    return [to_singular(word) for word in words if word not in ("no", "last")]


def _read_event_nouns(phrases: list[Phrase]) -> frozenset[str]:
    """A noun that is also a unit of time counts only after a modifier: "quiz night"."""
    nouns: list[str] = []
    for _, _, tokens in select_phrases(phrases, PhraseKind.TEXT):
        nouns += list_words(list(filter(is_event_mark, tokens)))
        for index, noun in find_event_nouns(tokens).items():
            modifier = get_token(tokens, index - 1)
            if (
                tokens[index].node is None
                or is_topic_word(modifier)
                or modifier.word in AUDIENCE_WORDS
            ):
                nouns.append(noun)
    return frozenset(nouns)


def _find_note_end(tokens: Tokens, index: int) -> int:
    """The note "doors 6" of "doors 6 show 6:30" ends with its own time."""
    while not get_token(tokens, index).is_punctuation and tokens[index - 1].key is not TimeSpan:
        index += 1
    return index
