"""Scores how much each name in a clause reads like the name of its event."""

from daycatch.extraction.assembly.wording.phrases import Phrase, is_proper_name
from daycatch.extraction.assembly.wording.venues import is_venue_name
from daycatch.extraction.lexicon import grammar
from daycatch.extraction.lexicon.cues import CLOSED_NOUNS
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, STAGE_WORDS
from daycatch.extraction.lexicon.numbers import NUMBER_LABELS
from daycatch.extraction.lexicon.venues import VENUE_NOUNS
from daycatch.extraction.lexicon.verbs import HOSTING_VERBS, SCHEDULING_VERBS
from daycatch.extraction.nodes import Literal, Number, TimeSpan
from daycatch.extraction.tokens import (
    Tokens,
    find_word,
    get_preceding,
    get_token,
    get_word,
    has_node,
    has_word,
)
from daycatch.extraction.words import find_event_nouns, is_event_mark, is_topic_word

EVENT_NOUN_SCORE = 3.0
GENERIC_NOUN_SCORE = 2.0
SUBJECT_SCORE = 1.5
PROPER_NAME_SCORE = 1.0
BEFORE_DATE_SCORE = 1.0
WORD_SCORE = 0.25
LABEL_SCORE = 0.0
POSITION_SCORE = -0.3
VENUE_SCORE = -0.5
HEAD_COUNT_SCORE = -0.5
TRAILING_NAME_SCORE = -1.25
STAGE_SCORE = -1.75
ASIDE_SCORE = -2.25

MAX_SCORED_WORD_COUNT = 3
MAX_SCORED_POSITION = 3
LONG_CLAUSE_TOKEN_COUNT = 20

_LABEL_WORDS = NUMBER_LABELS - VENUE_NOUNS
_ASIDE_PREFIXES = grammar.GREETINGS | {"(", "during", "after"}
# "The PTA presents", "refreshments to follow"
_ASIDE_SUFFIXES = ("presents", "follow")
_PREDICATE_WORDS = (grammar.AUXILIARIES | SCHEDULING_VERBS | {"got"}) - {"being"}


def score_names(clause: Tokens, names: list[Phrase], anchor_index: int) -> list[float]:
    """`anchor_index` is the index of the clause's first date or time, or the clause's length."""
    subject = _find_subject(clause, names, anchor_index)
    scores: list[float] = []
    for position, name in enumerate(names):
        score = _score_words(clause, name) + POSITION_SCORE * min(position, MAX_SCORED_POSITION)
        follows_event = name.start > anchor_index or max(scores, default=0) >= GENERIC_NOUN_SCORE
        if position > 0 and follows_event and _is_remark(name.tokens):
            score = STAGE_SCORE
        if name is subject and not _is_label(name.tokens):
            score += SUBJECT_SCORE
        if len(clause) > LONG_CLAUSE_TOKEN_COUNT and _is_before_date(clause, name, anchor_index):
            score += BEFORE_DATE_SCORE
        follows_date = names[0].start < anchor_index < name.start and scores[0] > 0
        if position > 0 and _is_trailing_name(clause, name, follows_date=follows_date):
            score += TRAILING_NAME_SCORE
        scores.append(score)
    return scores


def _score_words(clause: Tokens, name: Phrase) -> float:
    tokens = name.tokens
    words = [token.word for token in tokens if is_topic_word(token)]
    is_head_count = [token.key for token in tokens[1:]] in (["of", Number], ["for", Number])
    if is_head_count and tokens[0].word in ("party", "table"):
        return HEAD_COUNT_SCORE
    if _is_label(tokens):
        return LABEL_SCORE
    if words and STAGE_WORDS.issuperset(words):
        return STAGE_SCORE
    is_visited = has_word(get_preceding(clause, name.start, 2), {"visiting"})
    has_predicate = is_visited or get_word(clause, name.end) in _PREDICATE_WORDS
    if is_venue_name(tokens) and not has_predicate and not find_event_nouns(tokens[-1:]):
        return VENUE_SCORE
    score = _score_nouns(tokens, len(words)) + WORD_SCORE * min(len(words), MAX_SCORED_WORD_COUNT)
    is_introduced = tokens[0].is_capitalized and get_word(clause, name.start - 1) in ("for", "our")
    if is_introduced or is_proper_name(tokens):
        score += PROPER_NAME_SCORE
    return score + ASIDE_SCORE if _is_aside(clause, name) else score


def _is_remark(tokens: Tokens) -> bool:
    """Accept the end of "blood work tomorrow, no breakfast", but not "no school"."""
    return tokens[0].word == "no" and get_word(tokens, 1) not in CLOSED_NOUNS


def _is_label(tokens: Tokens) -> bool:
    """Accept "Week 2" and "Year 3"."""
    return len(tokens) == 2 and tokens[0].word in _LABEL_WORDS and tokens[1].key is Literal


def _score_nouns(tokens: Tokens, word_count: int) -> float:
    if any(map(is_event_mark, tokens)):
        return EVENT_NOUN_SCORE
    nouns = set(find_event_nouns(tokens).values())
    if not nouns:
        return 0
    is_generic = nouns <= GENERIC_EVENT_NOUNS and word_count <= 1
    return GENERIC_NOUN_SCORE if is_generic else EVENT_NOUN_SCORE


def _is_trailing_name(clause: Tokens, name: Phrase, *, follows_date: bool) -> bool:
    """In a row, a later name is usually the venue."""
    follows_time = has_node(get_preceding(clause, name.start, 2), TimeSpan)
    return follows_time or (
        follows_date
        and is_proper_name(name.tokens)
        and get_token(clause, name.start - 1).is_punctuation
    )


def _is_before_date(clause: Tokens, name: Phrase, anchor_index: int) -> bool:
    end = name.end + 1 if get_word(clause, name.end) in ("on", "from") else name.end
    return end == anchor_index < len(clause)


def _find_subject(clause: Tokens, names: list[Phrase], anchor_index: int) -> Phrase | None:
    """Return the X of "X will be held on Friday", "we are hosting X" or "Friday is X"."""
    earlier = [name for name in names if name.start < anchor_index]
    if _is_inverted(clause, earlier, anchor_index):
        return next(iter(names[len(earlier) :]), None)
    verb_indexes = [i for i in range(anchor_index) if clause[i].word in _PREDICATE_WORDS]
    if not verb_indexes:
        return None
    verb_index = verb_indexes[-1]
    if target := next((name for name in earlier if name.start > verb_index), None):
        return target if _is_hosted(target, clause[verb_index : target.start]) else None
    return next(
        (name for name in reversed(earlier) if get_word(clause, name.start - 1) != "("), None
    )


def _is_inverted(clause: Tokens, earlier_names: list[Phrase], anchor_index: int) -> bool:
    """Tell "Friday is picture day" from "the game on Friday is at home"."""
    if get_word(clause, anchor_index + 1) not in ("is", "will"):
        return False
    follows_name = any(name.end >= anchor_index - 2 for name in earlier_names)
    return not follows_name or clause[anchor_index - 1].word == ","


def _is_hosted(name: Phrase, verb: Tokens) -> bool:
    """Accept the object of "will offer vision screenings" and "is on winter break"."""
    if name.tokens[0].key is Number:
        return False
    is_state = has_word(verb, {"on"}) and bool(find_event_nouns(name.tokens))
    return is_state or has_word(verb, HOSTING_VERBS)


def _is_aside(clause: Tokens, name: Phrase) -> bool:
    """Whether `name` is an introduction, a parenthesis or a person."""
    tokens = name.tokens
    if get_word(clause, name.start - 1) in _ASIDE_PREFIXES or tokens[-1].word in _ASIDE_SUFFIXES:
        return True

    if tokens[0].word in grammar.HONORIFICS or tokens[-1].word in grammar.AUDIENCE_WORDS:
        return not find_event_nouns(tokens)
    return _is_introduction(clause, name)


def _is_introduction(clause: Tokens, name: Phrase) -> bool:
    if clause[0].word not in grammar.INTRODUCTORY_WORDS:
        return False
    return find_word(clause[:LONG_CLAUSE_TOKEN_COUNT], {","}) == name.end
