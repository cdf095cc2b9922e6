"""Joins physical lines that belong to one logical line."""

from dataclasses import replace

from daycatch.extraction.lexicon.dates import DAY_NAMES, MONTHS
from daycatch.extraction.lexicon.grammar import FUNCTION_WORDS, UNFINISHED_LINE_ENDINGS
from daycatch.extraction.lexicon.labels import STAGE_LABELS
from daycatch.extraction.lexicon.times import MERIDIEMS
from daycatch.extraction.nodes import Number, Ordinal
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import (
    Token,
    Tokens,
    add_leading_space,
    has_word,
    join_text,
    join_words,
)
from daycatch.extraction.words import is_date_word, is_sentence

MIN_WRAPPED_LENGTH = 55
MAX_WRAPPED_LENGTH = 82
MAX_SPEAKER_TOKEN_COUNT = 9
MIN_FUNCTION_WORD_SHARE = 0.25


def join_wrapped_lines(lines: list[Line]) -> list[Line]:
    output = []
    start = 0
    while start < len(lines):
        end = start + _count_stacked_date_lines(lines[start : start + 3])
        while end < len(lines) and _is_wrapped(lines[end - 1], lines[end]):
            end += 1
        output.append(_join_lines(lines[start:end]))
        start = end
    return output


def _join_lines(lines: list[Line]) -> Line:
    if len(lines) == 1:
        return lines[0]
    tokens: list[Token] = []
    for line in lines:
        tokens += add_leading_space(line.tokens)
    return replace(lines[0], tokens=tokens)


def _count_stacked_date_lines(lines: list[Line]) -> int:
    """Count the lines of a date badge such as "APR", "6", "Tue". Return 1 for any other line."""
    parts: list[str] = []
    for line in lines:
        part = _get_date_part(line)
        if part is None or part in parts:
            break
        parts.append(part)
    return len(parts) if "day" in parts else 1


def _get_date_part(line: Line) -> str | None:
    token = line.tokens[0]
    if len(line.tokens) > 1:
        return None
    if token.key in (Number, Ordinal):
        return "day"
    if token.word in MONTHS:
        return "month"
    return "weekday" if token.word in DAY_NAMES else None


def _is_wrapped(line: Line, following: Line) -> bool:
    if line.is_heading or line.is_quoted != following.is_quoted or _starts_new_entry(following):
        return False
    return _is_unfinished(line.tokens, following.tokens[0]) or _is_wrapped_prose(line, following)


def _starts_new_entry(line: Line) -> bool:
    has_speaker = has_word(line.tokens[:MAX_SPEAKER_TOKEN_COUNT], {":", "["})
    return any([line.starts_paragraph, line.label, line.is_row, line.is_heading, has_speaker])


def _is_unfinished(tokens: Tokens, next_token: Token) -> bool:
    """Whether the line breaks off after "on" or "Check-in", or inside "4:30 pm" or "May 20"."""
    last = tokens[-1]
    if last.word in UNFINISHED_LINE_ENDINGS or (last.node and next_token.word in MERIDIEMS):
        return True
    if last.word in MONTHS and next_token.key in (Number, Ordinal) and is_sentence(tokens):
        return tokens[-2].node is None and tokens[-2].word != "of"
    return join_words(tokens).removesuffix(" :") in STAGE_LABELS


def _is_wrapped_prose(line: Line, following: Line) -> bool:
    last, first = line.tokens[-1], following.tokens[0]
    if line.label or (last.is_punctuation and last.word != ","):
        return False
    if not MIN_WRAPPED_LENGTH <= len(join_text(line.tokens)) <= MAX_WRAPPED_LENGTH:
        return False
    if is_date_word(last) or last.word == ",":
        return True
    starts_row = (is_date_word(first) or first.node) and not has_word(following.tokens, {"."})
    return not starts_row and _is_running_text(line) and _has_sentence_end(following)


def _has_sentence_end(line: Line) -> bool:
    """Wrapped prose goes on to a period or fills another line, and separate notes do neither."""
    length = len(join_text(line.tokens))
    return length >= MIN_WRAPPED_LENGTH or has_word(line.tokens, {"."})


def _is_running_text(line: Line) -> bool:
    function_word_count = sum(token.word in FUNCTION_WORDS for token in line.tokens)
    min_count = MIN_FUNCTION_WORD_SHARE * len(line.tokens)
    return is_sentence(line.tokens) or function_word_count >= min_count
