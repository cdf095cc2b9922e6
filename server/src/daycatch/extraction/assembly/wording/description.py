"""What a clause says besides its dates and times."""

from dataclasses import dataclass, replace

from daycatch.extraction.assembly.wording.phrases import Phrase, PhraseKind, split_phrases
from daycatch.extraction.assembly.wording.titles import Title, choose_title
from daycatch.extraction.assembly.wording.venues import (
    find_destination,
    format_venue,
    is_address,
    is_venue_name,
    is_venue_noun,
)
from daycatch.extraction.lexicon.events import (
    GENERIC_EVENT_NOUNS,
    NON_VENUES,
    STAGE_WORDS,
    VERSUS_WORDS,
)
from daycatch.extraction.lexicon.grammar import FUNCTION_WORDS, HONORIFICS
from daycatch.extraction.nodes import Holiday
from daycatch.extraction.tokens import Tokens, get_token, join_text
from daycatch.extraction.words import find_event_nouns, is_sentence, is_topic_word, to_singular

MAX_UNMARKED_VENUE_TOKEN_COUNT = 5


@dataclass(frozen=True)
class Description:
    """`topic` and `event_nouns` ignore letter case, so schedules may depend on them.

    `spare_name` is a proper name after the date and time, the location if there is no other.
    `host` is a name after "at" that may be a team instead of a venue.
    """

    topic: frozenset[str]
    event_nouns: frozenset[str]
    is_sentence: bool
    title: Title | None
    location: str | None
    spare_name: str | None
    host: str | None
    notes: tuple[str, ...]

    @property
    def specific_nouns(self) -> frozenset[str]:
        return self.event_nouns - GENERIC_EVENT_NOUNS

    @property
    def names_event(self) -> bool:
        return bool(self.event_nouns or (self.topic and not self.is_sentence))


def describe_clause(tokens: Tokens, anchor_indexes: set[int]) -> Description:
    phrases = split_phrases(tokens, anchor_indexes)
    texts = [phrase for phrase in phrases if phrase.kind is PhraseKind.TEXT]
    title = choose_title(tokens, phrases, min(anchor_indexes, default=None))
    title_offsets = {token.start for token in title.tokens} if title else set()
    others = [
        item for item in texts if title_offsets.isdisjoint(token.start for token in item.tokens)
    ]
    subjects = [item for item in texts if item is phrases[0] or not is_venue_name(item.tokens)]
    last_anchor_index = max(anchor_indexes, default=len(tokens))
    is_in_sentence = is_sentence(tokens)
    return Description(
        topic=frozenset(
            word
            for phrase in subjects or _list_imperatives(phrases)
            for word in _list_topic_words(phrase.tokens)
        ),
        event_nouns=frozenset(noun for phrase in texts for noun in _list_nouns(phrase.tokens)),
        is_sentence=is_in_sentence,
        title=title,
        location=_find_location(tokens, phrases, others, is_in_sentence=is_in_sentence)
        or find_destination(tokens),
        spare_name=None
        if is_in_sentence
        else _find_spare_name(
            [
                item
                for item in others
                if item.start > last_anchor_index and tokens[item.start - 1].word != "("
            ]
        ),
        host=None if is_in_sentence else _find_host(phrases),
        notes=tuple(_list_notes(tokens, phrases, title_offsets)),
    )


def describe_date_field(tokens: Tokens, anchor_indexes: set[int]) -> Description:
    """The other words of a "When:" field may give a location, but never name the event."""
    description = describe_clause(tokens, anchor_indexes)
    return replace(description, topic=frozenset(), event_nouns=frozenset(), title=None)


def _list_imperatives(phrases: list[Phrase]) -> list[Phrase]:
    """In a clause that has no other words, "wear green" is the event."""
    notes = [phrase for phrase in phrases if phrase.kind is PhraseKind.NOTE]
    return [phrase for phrase in notes if phrase.tokens[0].word in ("wear", "bring")]


def _list_topic_words(tokens: Tokens) -> list[str]:
    words = [token.word for token in tokens if token.node is None and is_topic_word(token)]
    if STAGE_WORDS.issuperset(words):
        return []
    return [to_singular(word) for word in words if word not in ("no", "last")]


def _list_nouns(tokens: Tokens) -> list[str]:
    """List event nouns. "Day" and "night" count only after a modifier, as in "quiz night"."""
    nouns = [
        noun
        for index, noun in find_event_nouns(tokens).items()
        if tokens[index].node is None or is_topic_word(get_token(tokens, index - 1))
    ]
    marks = [token.word for token in tokens if token.key is Holiday or token.word in VERSUS_WORDS]
    return nouns + marks


def _find_location(
    tokens: Tokens, phrases: list[Phrase], others: list[Phrase], *, is_in_sentence: bool
) -> str | None:
    """Prefer "at X" to a phrase that only looks like a venue. Append the address after either."""
    unmarked = {
        item.start: item
        for item in others
        if is_venue_name(item.tokens) and get_token(tokens, item.end).word != ":"
    }
    marked = [
        (phrase, format_venue(phrase.tokens, is_in_sentence=is_in_sentence))
        for phrase in phrases
        if phrase.kind is PhraseKind.VENUE
    ]
    names = [*marked, *((item, join_text(item.tokens)) for item in unmarked.values())]
    if not is_in_sentence:
        # In the row "at Mets - Riverside Park", the name after "at" is a team.
        names.sort(key=lambda pair: _may_be_team(pair[0], tokens))
    for phrase, name in names:
        if name:
            detail = unmarked.get(phrase.end + 1)
            is_adjacent = detail and (tokens[phrase.end].word in ",(-" or is_address(detail.tokens))
            return f"{name}, {join_text(detail.tokens)}" if detail and is_adjacent else name
    return None


def _may_be_team(phrase: Phrase, tokens: Tokens) -> bool:
    is_marked = phrase.kind is PhraseKind.VENUE and phrase.tokens[0].word != ":"
    return (
        is_marked
        and get_token(tokens, phrase.end).word != ","
        and not any(map(is_venue_noun, phrase.tokens))
    )


def _find_host(phrases: list[Phrase]) -> str | None:
    venues = (phrase.tokens for phrase in phrases if phrase.kind is PhraseKind.VENUE)
    hosts = (
        item[1:] for item in venues if item[0].word != ":" and not any(map(is_venue_noun, item))
    )
    return next(map(join_text, hosts), None)


def _find_spare_name(others: list[Phrase]) -> str | None:
    for phrase in reversed(others):
        first, last = phrase.tokens[0], phrase.tokens[-1]
        is_proper_name = first.text[0].isupper() and not last.text[0].islower()
        is_short = len(phrase.tokens) <= MAX_UNMARKED_VENUE_TOKEN_COUNT
        is_person = first.word in HONORIFICS or first.word in FUNCTION_WORDS - {"the"}
        if (
            is_proper_name
            and is_short
            and len(phrase.tokens) > 1
            and not is_person
            and NON_VENUES.isdisjoint((first.word, last.word))
        ):
            return join_text(phrase.tokens)
    return None


def _list_notes(tokens: Tokens, phrases: list[Phrase], title_offsets: set[int]) -> list[str]:
    """A note runs to the next punctuation mark, so that "arrive by 9:45" keeps its time."""
    notes = []
    end = 0
    for phrase in phrases:
        is_note = phrase.kind is PhraseKind.NOTE and phrase.tokens[0].start not in title_offsets
        if is_note and phrase.start >= end:
            end = phrase.end
            while not get_token(tokens, end).is_punctuation:
                end += 1
            notes.append(join_text(tokens[phrase.start : end]))
    return notes
