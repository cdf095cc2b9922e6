"""Chooses the words of a clause that a person would write as the event's title."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

from daycatch.extraction.assembly.wording.phrases import Phrase, PhraseKind
from daycatch.extraction.assembly.wording.venues import is_venue_name
from daycatch.extraction.lexicon import grammar
from daycatch.extraction.lexicon.events import (
    BOOKING_NOUNS,
    GENERIC_EVENT_NOUNS,
    NON_VENUES,
    STAGE_WORDS,
    VERSUS_WORDS,
)
from daycatch.extraction.nodes import DayPart, Holiday, Literal, Number, TimeSpan, Unit
from daycatch.extraction.tokens import Tokens, get_token, join_words
from daycatch.extraction.words import find_event_nouns, is_sentence, is_topic_word, to_singular

MAX_FRAGMENT_TOKEN_COUNT = 10
MAX_TITLE_TOKEN_COUNT = 8

EVENT_NOUN_SCORE = 3.0
GENERIC_NOUN_SCORE = 2.0
SUBJECT_SCORE = 1.5
PROPER_NAME_SCORE = 1.0
ADJACENCY_SCORE = 1.0
VENUE_SCORE = -0.5
WORD_SCORE = 0.25
POSITION_PENALTY = 0.3
ASIDE_PENALTY = 2.25

EDGE_WORDS = (
    grammar.FUNCTION_WORDS | grammar.FILLER_WORDS | grammar.SCHEDULING_VERBS | grammar.COMMAND_WORDS
) - {"run", "falls"}
BREAK_WORDS = (
    grammar.NON_TOPIC_WORDS - grammar.ARTICLES - grammar.PREPOSITIONS - grammar.AUDIENCE_WORDS
) - {"and"} | {"that"}
NAME_WORDS = grammar.SENTENCE_VERBS | grammar.NAME_MODIFIERS
ASIDE_PREFIXES = grammar.GREETINGS | {"(", "during"}
PREDICATE_WORDS = grammar.AUXILIARIES | grammar.SCHEDULING_VERBS
STAGE_SCORE = -SUBJECT_SCORE - WORD_SCORE


class Title(NamedTuple):
    """`score` says how much `tokens` read like the name of an event."""

    tokens: Tokens
    score: float


def choose_title(clause: Tokens, phrases: list[Phrase], anchor_index: int | None) -> Title | None:
    """`anchor_index` is the index of the clause's first date or time."""
    names = [
        name for phrase in phrases if phrase.kind is PhraseKind.TEXT for name in _list_names(phrase)
    ]
    if not names:
        notes = [phrase for phrase in phrases if phrase.kind is PhraseKind.NOTE]
        names = [name for phrase in notes[:1] if (name := _trim_edges(phrase, EDGE_WORDS))]
    if not names:
        return None
    subject = _find_subject(clause, names, anchor_index)
    scores = [
        _score_name(clause, name)
        + SUBJECT_SCORE * (name is subject)
        + ADJACENCY_SCORE * _precedes_anchor(clause, name, anchor_index)
        - POSITION_PENALTY * min(index, 3)
        - PROPER_NAME_SCORE * (index > 0 and get_token(clause, name.start - 2).key is TimeSpan)
        for index, name in enumerate(names)
    ]
    index = scores.index(max(scores))
    return Title(_extend_name(clause, names, index), scores[index])


def _precedes_anchor(clause: Tokens, name: Phrase, anchor_index: int | None) -> bool:
    is_joined = get_token(clause, name.end).word in ("on", "from")
    return name.end + is_joined == anchor_index and len(clause) > 2 * MAX_FRAGMENT_TOKEN_COUNT


def _find_subject(clause: Tokens, names: list[Phrase], anchor_index: int | None) -> Phrase | None:
    """Return the X of "X will be held on Friday" or of "Friday is X"."""
    end = len(clause) if anchor_index is None else anchor_index
    follows_name = any(end - 2 <= name.end <= end for name in names) and clause[end - 1].word != ","
    if get_token(clause, end + 1).word in ("is", "will") and not follows_name:
        return next((name for name in names if name.start > end), None)
    verb_index = max((i for i in range(end) if clause[i].word in PREDICATE_WORDS), default=0)
    subjects = [
        name
        for name in names
        if name.end <= verb_index and get_token(clause, name.start - 1).word != "("
    ]
    objects = [name for name in names if verb_index < name.start < end]
    if not objects:
        return subjects[-1] if subjects else None
    # "The Lions Club will offer vision screenings on Friday"
    verbs = {token.word for token in clause[verb_index : objects[0].start]}
    is_count = objects[0].tokens[0].key is Number
    is_hosted = verbs & grammar.HOSTING_VERBS or (
        "on" in verbs and find_event_nouns(objects[0].tokens)
    )
    return objects[0] if is_hosted and not is_count else None


def _list_names(phrase: Phrase) -> Iterator[Phrase]:
    """A fragment is one name. In a sentence, verbs and pronouns separate the names."""
    tokens = phrase.tokens
    has_predicate = (
        any(token.word in grammar.SCHEDULING_VERBS | {"got", "wants"} for token in tokens[1:-1])
        or tokens[0].word == "signed"
    )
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
    """Keep a common word inside another ("U10", "Jog-a-Thon") or in a name ("Welcome Back BBQ")."""
    token = tokens[index]
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    if (previous.word and not token.space_count) or not following.space_count:
        return token.word != "w/"
    is_capitalized = token.text.istitle() and (following.text.istitle() or previous.text.istitle())
    return is_capitalized and token.word in NAME_WORDS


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
    name = _slice_phrase(name, 0, len(name.tokens) - _count_final_verb_tokens(name.tokens))
    has_topic = any(
        token.key is Holiday
        or (
            is_topic_word(token)
            and token.key is not Number
            and (token.key not in (DayPart, Unit) or len(name.tokens) > 1)
        )
        for token in name.tokens
    )
    is_mark = join_words(name.tokens) in NON_VENUES and not nouns
    return name if (has_topic or len(nouns) > 1) and not is_mark else None


def _count_final_verb_tokens(tokens: Tokens) -> int:
    """Count the verb's tokens in "classes meet" and "meetings take place"."""
    previous_word, word = get_token(tokens, len(tokens) - 2).word, tokens[-1].word
    if (previous_word, word) == ("take", "place"):
        return 2
    is_plural = previous_word == "groups" or to_singular(previous_word) != previous_word
    return int(word in ("meet", "run") and is_plural)


def _narrow_to_noun_phrase(name: Phrase) -> Phrase:
    """Reduce "march in the Homecoming Parade" to its event noun and that noun's modifiers."""
    tokens = name.tokens
    nouns = find_event_nouns(tokens)
    noun_index = min(nouns, key=lambda i: (nouns[i] in BOOKING_NOUNS, i), default=0)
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
    return (word == "for" and len(tokens) > MAX_TITLE_TOKEN_COUNT / 2) or (
        word in grammar.ARTICLES and not is_inside_name
    )


def _score_name(clause: Tokens, name: Phrase) -> float:
    tokens = name.tokens
    nouns = set(find_event_nouns(tokens).values())
    words = [token.word for token in tokens if is_topic_word(token)]
    if words and STAGE_WORDS.issuperset(words):
        return STAGE_SCORE
    is_subject = get_token(clause, name.end).word in PREDICATE_WORDS
    if is_venue_name(tokens) and not is_subject and not find_event_nouns(tokens[-1:]):
        return VENUE_SCORE
    score = WORD_SCORE * min(len(words), 3)
    if nouns - GENERIC_EVENT_NOUNS or (nouns and len(words) > 1) or _has_event_mark(tokens):
        score += EVENT_NOUN_SCORE
    elif nouns:
        score += GENERIC_NOUN_SCORE
    if sum(token.text.istitle() for token in tokens) > 1:
        score += PROPER_NAME_SCORE
    return score - ASIDE_PENALTY * _is_aside(clause, name)


def _is_aside(clause: Tokens, name: Phrase) -> bool:
    """Whether `name` is an introduction, a parenthesis, a person or a count ("party of 6")."""
    tokens, previous = name.tokens, get_token(clause, name.start - 1)
    if previous.word in ASIDE_PREFIXES or tokens[-1].word in ("presents", "follow"):
        return True
    if [token.key for token in tokens[1:]] in (["of", Number], ["for", Number], [Literal]):
        return True
    if tokens[0].word in grammar.HONORIFICS or tokens[-1].word in grammar.AUDIENCE_WORDS:
        return not find_event_nouns(tokens)
    return _is_introduction(clause, name)


def _is_introduction(clause: Tokens, name: Phrase) -> bool:
    if clause[0].word not in grammar.INTRODUCTORY_WORDS or name.end > 2 * MAX_FRAGMENT_TOKEN_COUNT:
        return False
    words = [token.word for token in clause[: name.end + 1]]
    return words[-1] == "," and words.count(",") == 1


def _has_event_mark(tokens: Tokens) -> bool:
    return any(token.key is Holiday or token.word in VERSUS_WORDS for token in tokens)


def _extend_name(clause: Tokens, names: list[Phrase], index: int) -> Tokens:
    """Join "Vet - Biscuit shots" across its dash, and put the owner before "has a lesson"."""
    for first, second in pairwise(names[max(index - 1, 0) : index + 2]):
        other = first if second is names[index] else second
        is_short = len(first.tokens) + len(second.tokens) < MAX_TITLE_TOKEN_COUNT
        if (
            not is_short
            or is_venue_name(other.tokens)
            or (other.tokens[-1].key is Literal and other is first)
        ):
            continue
        between = [token.word for token in clause[first.end : second.start]]
        if (
            between == ["("]
            and first.tokens[-1].word in ("closed", "school")
            and get_token(clause, second.end).word == ")"
        ):
            return clause[first.start : second.end + 1]
        if (
            between in (["-"], [":"])
            and not is_sentence(clause)
            and not _may_be_venue(second, other)
        ):
            return clause[first.start : second.end]
        is_owner = other is first and between[:1] == ["has"] and len(first.tokens) <= 2
        is_attendee = other is second and len(second.tokens) == 1 and between[-1:] == [":"]
        if (is_owner and len(between) <= 2) or is_attendee or second.tokens[0].word in VERSUS_WORDS:
            return [*first.tokens, second.tokens[0]._replace(space_count=1), *second.tokens[1:]]
    return names[index].tokens


def _may_be_venue(last: Phrase, other: Phrase) -> bool:
    """Whether the last phrase of "Team dinner - Barley & Vine" is a proper name of its own."""
    is_proper_name = sum(token.text.istitle() for token in last.tokens) > 1
    return (
        other is last
        and is_proper_name
        and not find_event_nouns(last.tokens)
        and last.tokens[0].word not in VERSUS_WORDS | grammar.HONORIFICS
    )
