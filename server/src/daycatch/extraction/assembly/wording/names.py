"""Cuts a phrase into the runs of words that could name an event."""

from collections.abc import Iterator
from itertools import pairwise

from daycatch.extraction.assembly.wording.phrases import Phrase
from daycatch.extraction.lexicon import grammar
from daycatch.extraction.lexicon.titles import BOOKING_NOUNS
from daycatch.extraction.lexicon.venues import NON_VENUES
from daycatch.extraction.lexicon.verbs import SCHEDULING_VERBS, SENTENCE_VERBS
from daycatch.extraction.nodes import DayPart, Holiday, Number, Unit
from daycatch.extraction.tokens import Tokens, get_token, get_word, has_word, join_words
from daycatch.extraction.words import find_event_nouns, is_plural_noun, is_sentence, is_topic_word

MAX_FRAGMENT_TOKEN_COUNT = 10
MAX_NAME_TOKEN_COUNT = 8
MAX_SHORT_NAME_TOKEN_COUNT = 4

_EDGE_WORDS = (
    grammar.FUNCTION_WORDS | grammar.FILLER_WORDS | SCHEDULING_VERBS | grammar.COMMAND_WORDS
) - {"run"}
_DETERMINERS = grammar.ARTICLES - {"that"}
_INNER_WORDS = _DETERMINERS | grammar.PREPOSITIONS | grammar.AUDIENCE_WORDS | {"and"}
_BREAK_WORDS = grammar.NON_TOPIC_WORDS - _INNER_WORDS
_VERBS = SCHEDULING_VERBS | {"got", "wants", "hosts", "present", "work"}
_NAME_WORDS = SENTENCE_VERBS | grammar.NAME_MODIFIERS


def list_names(phrase: Phrase) -> Iterator[Phrase]:
    """A fragment is one name. In a sentence, verbs and pronouns separate the names."""
    tokens = phrase.tokens
    if _is_fragment(tokens):
        yield from filter(None, [trim_name(phrase)])
        return
    nouns = find_event_nouns(tokens)
    break_indexes = [
        index
        for index, token in enumerate(tokens)
        if token.word in _BREAK_WORDS and index not in nouns and not _is_part_of_name(tokens, index)
    ]
    for start, end in pairwise([-1, *break_indexes, len(tokens)]):
        if end > start + 1 and (name := trim_name(phrase.get_slice(start + 1, end))):
            yield _narrow_to_noun_phrase(name)


def trim_name(phrase: Phrase) -> Phrase | None:
    """Remove the function words at both ends. Return None if no name remains."""
    tokens = phrase.tokens
    nouns = find_event_nouns(tokens)
    kept_indexes = [
        index
        for index, token in enumerate(tokens)
        if not token.is_punctuation
        if token.word not in _EDGE_WORDS or index in nouns or _is_part_of_name(tokens, index)
    ]
    if not kept_indexes:
        return None
    end = kept_indexes[-1] + 1
    # After an article, a filler word is a noun: "write a note".
    if end == len(tokens) - 2 and tokens[end].word in ("a", "an"):
        end = len(tokens)
    name = phrase.get_slice(kept_indexes[0], end - _count_final_verb_tokens(tokens[:end]))
    if not nouns and join_words(name.tokens) in NON_VENUES:
        return None
    return name if len(nouns) > 1 or _has_topic(name.tokens) else None


def _is_fragment(tokens: Tokens) -> bool:
    has_verb = has_word(tokens[1:-1], _VERBS) or tokens[0].word in ("signed", "come", "fancy")
    return len(tokens) <= MAX_FRAGMENT_TOKEN_COUNT and not has_verb and not is_sentence(tokens)


def _is_part_of_name(tokens: Tokens, index: int) -> bool:
    """Keep a common word inside another ("U10", "Jog-a-Thon") or in a name ("Welcome Back BBQ")."""
    token = tokens[index]
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    if (index > 0 and not token.space_count) or not following.space_count:
        return token.word != "w/"
    is_capitalized = token.is_capitalized and (following.is_capitalized or previous.is_capitalized)
    return is_capitalized and token.word in _NAME_WORDS


def _has_topic(tokens: Tokens) -> bool:
    """A number, or "day" or "night" alone, names nothing."""
    if len(tokens) == 1 and tokens[0].key in (DayPart, Unit, "no"):
        return False
    words = (token for token in tokens if token.key is not Number)
    return any(token.key is Holiday or is_topic_word(token) for token in words)


def _count_final_verb_tokens(tokens: Tokens) -> int:
    """Count the verb's tokens in "classes meet" and "meetings take place"."""
    previous_word, word = get_word(tokens, len(tokens) - 2), tokens[-1].word
    if (previous_word, word) == ("take", "place"):
        return 2
    has_plural_subject = previous_word == "groups" or is_plural_noun(previous_word)
    return 1 if word in ("meet", "run") and has_plural_subject else 0


def _narrow_to_noun_phrase(name: Phrase) -> Phrase:
    """Reduce "march in the Homecoming Parade" to its event noun and that noun's modifiers."""
    tokens = name.tokens
    nouns = find_event_nouns(tokens)
    noun_index = min(nouns, key=lambda i: (nouns[i] in BOOKING_NOUNS, i), default=0)
    start = max((i + 1 for i in range(noun_index) if _starts_noun_phrase(tokens, i)), default=0)
    end = len(tokens)
    if end - start > MAX_NAME_TOKEN_COUNT:
        cuts = [i for i in range(noun_index + 2, end) if tokens[i].word in grammar.FUNCTION_WORDS]
        end = min([*cuts, max(start + MAX_NAME_TOKEN_COUNT, noun_index + 1)])
        start = max(start, end - MAX_FRAGMENT_TOKEN_COUNT)
    if end - start == len(tokens):
        return name
    return trim_name(name.get_slice(start, end)) or name


def _starts_noun_phrase(tokens: Tokens, index: int) -> bool:
    """The articles of "End of the Year Party" and "Meet the Teacher Night" do not."""
    word, previous = tokens[index].word, get_token(tokens, index - 1)
    if word == "for":
        return len(tokens) > MAX_SHORT_NAME_TOKEN_COUNT
    is_inside_name = previous.word in ("of", "-") or previous.is_capitalized
    return word in grammar.ARTICLES and not is_inside_name
