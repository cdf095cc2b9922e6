"""Chooses the words of a clause that a person would write as the event's title."""

from collections.abc import Iterator
from typing import NamedTuple

from daycatch.extraction.assembly.phrases import Phrase, PhraseKind
from daycatch.extraction.assembly.venues import is_venue_name
from daycatch.extraction.lexicon import grammar
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, NON_VENUES, VERSUS_WORDS
from daycatch.extraction.nodes import DayPart, Holiday
from daycatch.extraction.tokens import Token, Tokens, get_token, join_words
from daycatch.extraction.words import find_event_nouns, is_sentence, is_topic_word

MAX_FRAGMENT_TOKEN_COUNT = 10
MAX_TITLE_TOKEN_COUNT = 8

EVENT_NOUN_SCORE = 3.0
GENERIC_NOUN_SCORE = 2.0
SUBJECT_SCORE = 1.5
PROPER_NAME_SCORE = 1.0
WORD_SCORE = 0.25
POSITION_PENALTY = 0.3
ASIDE_PENALTY = 2.5

EDGE_WORDS = (
    grammar.FUNCTION_WORDS | grammar.FILLER_WORDS | grammar.SCHEDULING_VERBS | grammar.COMMAND_WORDS
)
BREAK_WORDS = (
    grammar.NON_TOPIC_WORDS - grammar.ARTICLES - grammar.PREPOSITIONS - grammar.AUDIENCE_WORDS
) - {"and"} | {"that"}
PREDICATE_WORDS = grammar.AUXILIARIES | grammar.SCHEDULING_VERBS


class Title(NamedTuple):
    """`score` says how much `tokens` read like the name of an event."""

    tokens: Tokens
    score: float


def choose_title(clause: Tokens, phrases: list[Phrase]) -> Title | None:
    names = [
        name for phrase in phrases if phrase.kind is PhraseKind.TEXT for name in _list_names(phrase)
    ]
    if not names:
        notes = [phrase for phrase in phrases if phrase.kind is PhraseKind.NOTE]
        names = [name for phrase in notes[:1] if (name := _trim_edges(phrase, EDGE_WORDS))]
    if not names:
        return None
    scores = [
        _score_name(clause, name) - POSITION_PENALTY * min(i, 4) for i, name in enumerate(names)
    ]
    index = scores.index(max(scores))
    return Title(_extend_name(clause, names, index), scores[index])


def _list_names(phrase: Phrase) -> Iterator[Phrase]:
    """A fragment is one name. In a sentence, verbs and pronouns separate the names."""
    tokens = phrase.tokens
    has_predicate = any(token.word in grammar.SCHEDULING_VERBS for token in tokens[1:-1])
    if len(tokens) <= MAX_FRAGMENT_TOKEN_COUNT and not has_predicate and not is_sentence(tokens):
        if name := _trim_edges(phrase, EDGE_WORDS):
            yield name
        return
    nouns = find_event_nouns(tokens)
    start = 0
    for end in range(len(tokens) + 1):
        if end == len(tokens) or (end not in nouns and _is_break_word(tokens, end)):
            if name := _trim_edges(_slice_phrase(phrase, start, end), EDGE_WORDS):
                yield _narrow_to_noun_phrase(name)
            start = end + 1


def _slice_phrase(phrase: Phrase, start: int, end: int) -> Phrase:
    return Phrase(phrase.kind, phrase.start + start, phrase.tokens[start:end])


def _is_break_word(tokens: Tokens, index: int) -> bool:
    return tokens[index].word in BREAK_WORDS and not _is_part_of_name(tokens, index)


def _is_part_of_name(tokens: Tokens, index: int) -> bool:
    """Keep a common word that is hyphenated ("Jog-a-Thon") or capitalized ("Welcome Back BBQ")."""
    token = tokens[index]
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    if "-" in (previous.word, following.word) and len(tokens) - 2 > 0:
        return True
    can_be_name = token.word in grammar.SENTENCE_VERBS or token.word in grammar.NAME_MODIFIERS
    return (
        can_be_name
        and token.text.istitle()
        and (following.text.istitle() or previous.text.istitle())
    )


def _trim_edges(phrase: Phrase, edge_words: frozenset[str]) -> Phrase | None:
    tokens = phrase.tokens
    nouns = find_event_nouns(tokens)
    kept_indexes = [
        index
        for index, token in enumerate(tokens)
        if not token.is_punctuation
        and (token.word not in edge_words or index in nouns or _is_part_of_name(tokens, index))
    ]
    if not kept_indexes:
        return None
    name = _slice_phrase(phrase, kept_indexes[0], kept_indexes[-1] + 1)
    has_topic = any(is_topic_word(token) and token.key is not DayPart for token in name.tokens)
    is_mark = join_words(name.tokens) in NON_VENUES and not nouns
    return name if (has_topic or len(nouns) > 1) and not is_mark else None


def _narrow_to_noun_phrase(name: Phrase) -> Phrase:
    """Reduce "march in the Homecoming Parade" to its event noun and that noun's modifiers."""
    tokens = name.tokens
    noun_index = min(find_event_nouns(tokens), default=0)
    start = max((i + 1 for i in range(noun_index) if _starts_noun_phrase(tokens, i)), default=0)
    end = len(tokens)
    if end - start > MAX_TITLE_TOKEN_COUNT:
        cuts = [i for i in range(noun_index + 2, end) if tokens[i].word in grammar.FUNCTION_WORDS]
        end = min([*cuts, max(start + MAX_TITLE_TOKEN_COUNT, noun_index + 1)])
        start = max(start, end - MAX_FRAGMENT_TOKEN_COUNT)
    return _trim_edges(_slice_phrase(name, start, end), EDGE_WORDS) or name


def _starts_noun_phrase(tokens: Tokens, index: int) -> bool:
    word = tokens[index].word
    is_inside_name = (
        get_token(tokens, index - 1).word in ("of", "-")
        or get_token(tokens, index - 1).text.istitle()
    )
    return word == "for" or (word in grammar.ARTICLES and not is_inside_name)


def _score_name(clause: Tokens, name: Phrase) -> float:
    tokens = name.tokens
    nouns = set(find_event_nouns(tokens).values())
    previous, following = get_token(clause, name.start - 1), get_token(clause, name.end)
    word_count = sum(map(is_topic_word, tokens))
    score = WORD_SCORE * min(word_count, 3)
    if nouns - GENERIC_EVENT_NOUNS or (nouns and word_count > 1) or _has_event_mark(tokens):
        score += EVENT_NOUN_SCORE
    elif nouns:
        score += GENERIC_NOUN_SCORE
    if (
        following.word in PREDICATE_WORDS - {"has", "have"}
        or get_token(clause, name.end + 1).word == "been"
    ):
        score += SUBJECT_SCORE
    if sum(token.text.istitle() for token in tokens) > 1:
        score += PROPER_NAME_SCORE
    is_aside = previous.word == "(" or previous.word in grammar.GREETINGS
    is_person = tokens[0].word in grammar.HONORIFICS or tokens[-1].word in grammar.AUDIENCE_WORDS
    if (
        is_aside
        or (is_person and not nouns)
        or (
            is_venue_name(tokens)
            and tokens[-1].word not in nouns
            and len(find_event_nouns(tokens[-2:])) < 2
        )
    ):
        score -= ASIDE_PENALTY
    return score


def _has_event_mark(tokens: Tokens) -> bool:
    return any(token.key is Holiday or token.word in VERSUS_WORDS for token in tokens)


def _extend_name(clause: Tokens, names: list[Phrase], index: int) -> Tokens:
    """Join "Vet - Biscuit shots" across its dash, and put the owner before "has a lesson"."""
    for first, second in zip(
        names[max(index - 1, 0) : index + 1], names[max(index, 1) : index + 2], strict=False
    ):
        between = [token.word for token in clause[first.end : second.start]]
        if len(first.tokens) + len(second.tokens) >= MAX_TITLE_TOKEN_COUNT:
            continue
        other = first if second is names[index] else second
        if is_venue_name(other.tokens) and not find_event_nouns(other.tokens[-2:]):
            continue
        if between in (["-"], [":"]) and not is_sentence(clause):
            return clause[first.start : second.end]
        is_owner = between[:1] == ["has"] and len(between) <= 2 and len(first.tokens) <= 2
        if (is_owner and other is first) or second.tokens[0].word in VERSUS_WORDS:
            return [*first.tokens, _add_space(second.tokens[0]), *second.tokens[1:]]
    return names[index].tokens


def _add_space(token: Token) -> Token:
    return token._replace(space_count=1)
