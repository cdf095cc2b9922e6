"""Removes what a chat adds around its messages, and records when each was sent."""

from dataclasses import replace

from daycatch.extraction.assembly.metadata import timestamps
from daycatch.extraction.assembly.metadata.timestamps import (
    Timestamp,
    find_first_date,
    split_speaker,
)
from daycatch.extraction.lexicon.grammar import TIME_PREPOSITIONS
from daycatch.extraction.lexicon.labels import REACTION_WORDS
from daycatch.extraction.nodes import TimeSpan, is_round_minute
from daycatch.extraction.resolution.date_context import DateContext
from daycatch.extraction.resolution.dates import resolve_past_date
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import Tokens, get_token, get_word, has_word, join_words
from daycatch.extraction.words import find_event_nouns, is_sentence

MIN_TRAILING_TIMESTAMP_COUNT = 3


def read_messages(lines: list[Line], context: DateContext) -> list[Line]:
    output: list[Line] = []
    sent_date, is_in_chat = None, _has_bylines(lines)
    for index, line in enumerate(lines):
        timestamp = (
            None if line.label else _read_timestamp(lines, index, context, is_in_chat=is_in_chat)
        )
        if timestamp:
            is_in_chat = is_in_chat or index > 0 or bool(timestamp.date or timestamp.body)
            sent_date = resolve_past_date(timestamp.date, context) if timestamp.date else sent_date
        tokens = timestamp.body if timestamp else line.tokens
        if is_in_chat and tokens:
            line_date = sent_date or line.sent_date
            output.append(replace(line, tokens=tokens, is_message=True, sent_date=line_date))
        elif tokens:
            output.append(line)
    messages = _remove_speakers(_remove_trailing_timestamps(output))
    return [line for line in messages if not _is_reaction(line.tokens)]


def _is_reaction(tokens: Tokens) -> bool:
    """A reaction quotes the message that it is about."""
    _, body = split_speaker(tokens) or ((), tokens)
    return get_word(body, 0) in REACTION_WORDS and has_word(body[1:3], {'"'})


def _read_timestamp(
    lines: list[Line], index: int, context: DateContext, *, is_in_chat: bool
) -> Timestamp | None:
    tokens = lines[index].tokens
    if prefix := timestamps.read_message_prefix(tokens):
        return prefix
    if index > 0 and timestamps.is_receipt(tokens):
        return Timestamp(None, ())
    if index + 1 == len(lines) or not (
        timestamps.is_lone_timestamp(tokens) or timestamps.is_byline(tokens)
    ):
        return None
    date = find_first_date(tokens)
    if date and resolve_past_date(date, context) is None:
        return None
    return Timestamp(date, ()) if _introduces_message(lines, index, is_in_chat=is_in_chat) else None


def _introduces_message(lines: list[Line], index: int, *, is_in_chat: bool) -> bool:
    """Tell the "Sunday 6:20 PM" above a message from the same words on a flyer."""
    line, date = lines[index], find_first_date(lines[index].tokens)
    follows_title = any(find_event_nouns(item.tokens) for item in lines[max(index - 2, 0) : index])
    is_detached = is_in_chat or not follows_title
    are_messages = [_is_conversational(item.tokens) for item in lines[index + 1 : index + 3]]
    if not timestamps.is_lone_timestamp(line.tokens):
        is_certain = is_in_chat and _ends_with_irregular_minute(line)
        return is_certain or (is_detached and are_messages[0])
    if date is None:
        return index == 0 or is_in_chat
    if date.day_offset is not None or _ends_with_irregular_minute(line):
        return is_detached or any(are_messages)
    return is_detached and any(are_messages)


def _has_bylines(lines: list[Line]) -> bool:
    """Whether several lines are "Dana 9:02 AM"."""
    bylines = [line for line in lines if timestamps.is_byline(line.tokens)]
    return len(bylines) * 2 <= len(lines) and sum(map(_ends_with_irregular_minute, bylines)) > 1


def _ends_with_irregular_minute(line: Line) -> bool:
    node = line.tokens[-1].node
    return isinstance(node, TimeSpan) and not is_round_minute(node.start.minute)


def _is_conversational(tokens: Tokens) -> bool:
    return is_sentence(tokens) or has_word(tokens, {"?"})


def _has_trailing_timestamp(line: Line) -> bool:
    previous = get_token(line.tokens, len(line.tokens) - 2)
    return timestamps.is_clock_reading(line.tokens[-1]) and previous.word not in TIME_PREPOSITIONS


def _remove_trailing_timestamps(lines: list[Line]) -> list[Line]:
    """Remove the time at the end of each chat bubble."""
    timestamped = list(filter(_has_trailing_timestamp, lines))
    irregular_count = sum(map(_ends_with_irregular_minute, timestamped))
    if len(timestamped) < MIN_TRAILING_TIMESTAMP_COUNT or irregular_count * 2 < len(timestamped):
        return lines
    if not any(_is_conversational(line.tokens) for line in timestamped):
        return lines
    bodies = [line.tokens[:-1] if _has_trailing_timestamp(line) else line.tokens for line in lines]
    return [
        replace(line, tokens=body, is_message=True)
        for line, body in zip(lines, bodies, strict=True)
        if body
    ]


def _remove_speakers(lines: list[Line]) -> list[Line]:
    splits = [None if line.is_row else split_speaker(line.tokens) for line in lines]
    messages = [split for split in splits if split and split[1]]
    if len(messages) < max(2, len(lines) / 2) or not _is_chat(messages):
        return lines
    return [
        replace(line, tokens=split[1], is_message=True) if split and split[1] else line
        for line, split in zip(lines, splits, strict=True)
    ]


def _is_chat(messages: list[tuple[Tokens, Tokens]]) -> bool:
    """Tell speakers from the children of "Mia: dentist Tuesday" and "Leo: soccer Friday"."""
    has_repeated_name = len({join_words(name) for name, _ in messages}) < len(messages)
    conversational_count = sum(_is_conversational(body) for _, body in messages)
    return conversational_count >= (1 if has_repeated_name else len(messages) / 2)
