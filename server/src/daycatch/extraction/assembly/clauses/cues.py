"""Finds cue phrases in a sentence."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from daycatch.core.recurrence import Frequency
from daycatch.extraction.assembly.clauses.false_cues import is_false_cue
from daycatch.extraction.assembly.clauses.negations import NEGATING_WORDS, find_negated_name_end
from daycatch.extraction.lexicon.cues import CUE_PHRASES, Cue
from daycatch.extraction.lexicon.entries import split_entries
from daycatch.extraction.nodes import DateList, Repeat, TimeSpan
from daycatch.extraction.tokenizer import tokenize_text
from daycatch.extraction.tokens import Tokens, get_token, get_word, list_words


class CueMatch(NamedTuple):
    """`start` and `end` are half-open token indexes."""

    cue: Cue
    start: int
    end: int


def _index_by_first_word() -> dict[str, list[tuple[list[str], Cue]]]:
    index = defaultdict(list)
    for cue, phrases in CUE_PHRASES.items():
        for phrase in sorted(split_entries(phrases)):
            words = list_words(tokenize_text(phrase))
            index[words[0]].append((words, cue))
    return dict(index)


_PHRASES_BY_FIRST_WORD = _index_by_first_word()


def find_cues(tokens: Tokens) -> list[CueMatch]:
    return [match for match in _match_cues(tokens) if not is_false_cue(tokens, *match)]


def introduces_exception(tokens: Tokens, index: int) -> bool:
    """Accept the "but" of "every day but Sunday"."""
    repeat, following = get_token(tokens, index - 1).node, get_token(tokens, index + 1)
    if tokens[index].word != "but" or not isinstance(repeat, Repeat):
        return False
    is_daily = repeat.is_range or repeat.frequency is Frequency.DAILY
    return is_daily and following.key in (DateList, Repeat)


def _match_cues(tokens: Tokens) -> Iterator[CueMatch]:
    words = list_words(tokens)
    for start, word in enumerate(words):
        for phrase, cue in _PHRASES_BY_FIRST_WORD.get(word, ()):
            if words[start : start + len(phrase)] == phrase:
                yield CueMatch(cue, start, start + len(phrase))
        if word in NEGATING_WORDS and (end := find_negated_name_end(tokens, start)):
            yield CueMatch(Cue.NO_EVENT, start, end)
        if word == "but" and introduces_exception(tokens, start):
            yield CueMatch(Cue.EXCEPT, start, start + 1)
        if word == "by" and _introduces_deadline(tokens, start):
            yield CueMatch(Cue.DEADLINE, start, start + 1)


def _introduces_deadline(tokens: Tokens, index: int) -> bool:
    """Accept "by Friday" and "by 5pm on Friday", but not "stop by Friday"."""
    keys = [token.key for token in tokens[index + 1 : index + 4] if token.word != "on"]
    is_arrival = get_word(tokens, index - 1) in ("arrive", "there", "stop", "come", "drop")
    return not is_arrival and (keys[:1] == [DateList] or keys[:2] == [TimeSpan, DateList])
