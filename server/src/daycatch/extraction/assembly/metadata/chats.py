"""Removes what a chat adds around its messages, and records when each was sent."""

from collections import Counter
from dataclasses import replace

from daycatch.extraction.assembly.metadata import timestamps
from daycatch.extraction.assembly.metadata.timestamps import Stamp, find_first_date, split_speaker
from daycatch.extraction.lexicon.grammar import TIME_PREPOSITIONS
from daycatch.extraction.nodes import TimeSpan
from daycatch.extraction.resolution.dates import DateContext, resolve_past_date
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import Tokens, get_token, join_words
from daycatch.extraction.words import find_event_nouns, is_sentence

MIN_TRAILING_STAMP_COUNT = 3


def read_messages(lines: list[Line], context: DateContext) -> list[Line]:
    output: list[Line] = []
    sent_date, is_in_chat = None, _has_bylines(lines)
    for index, line in enumerate(lines):
        stamp = None if line.label else _read_stamp(lines, index, context, is_in_chat=is_in_chat)
        if stamp:
            is_in_chat = is_in_chat or index > 0 or bool(stamp.date or stamp.body)
            sent_date = resolve_past_date(stamp.date, context) if stamp.date else sent_date
        tokens = stamp.body if stamp else line.tokens
        if is_in_chat and tokens:
            line_date = sent_date or line.sent_date
            output.append(replace(line, tokens=tokens, is_message=True, sent_date=line_date))
        elif tokens:
            output.append(line)
    return _remove_speakers(_remove_trailing_stamps(output))


def _read_stamp(
    lines: list[Line], index: int, context: DateContext, *, is_in_chat: bool
) -> Stamp | None:
    tokens = lines[index].tokens
    if prefix := timestamps.read_message_prefix(tokens):
        return prefix
    if index > 0 and timestamps.is_receipt(tokens):
        return Stamp(None, ())
    if index + 1 == len(lines) or not (
        timestamps.is_lone_stamp(tokens) or timestamps.is_byline(tokens)
    ):
        return None
    date = find_first_date(tokens)
    if date and resolve_past_date(date, context) is None:
        return None
    return Stamp(date, ()) if _introduces_message(lines, index, is_in_chat=is_in_chat) else None


def _introduces_message(lines: list[Line], index: int, *, is_in_chat: bool) -> bool:
    """Tell the "Sunday 6:20 PM" above a message from the same words on a flyer."""
    line, date = lines[index], find_first_date(lines[index].tokens)
    follows_title = any(find_event_nouns(item.tokens) for item in lines[max(index - 2, 0) : index])
    if not timestamps.is_lone_stamp(line.tokens):
        is_message = _is_conversational(lines[index + 1].tokens)
        return (is_in_chat and _ends_with_uneven_time(line)) or (
            is_message and (is_in_chat or not follows_title)
        )
    precedes_message = any(_is_conversational(item.tokens) for item in lines[index + 1 : index + 3])
    if date is None:
        return index == 0 or is_in_chat
    if date.day_offset is not None or _ends_with_uneven_time(line):
        return is_in_chat or precedes_message or not follows_title
    return precedes_message and (is_in_chat or not follows_title)


def _has_bylines(lines: list[Line]) -> bool:
    """Whether several lines are "Dana 9:02 AM". Event times are multiples of 5 minutes."""
    bylines = [line for line in lines if timestamps.is_byline(line.tokens)]
    return len(bylines) * 2 <= len(lines) and sum(map(_ends_with_uneven_time, bylines)) > 1


def _ends_with_uneven_time(line: Line) -> bool:
    node = line.tokens[-1].node
    return isinstance(node, TimeSpan) and node.start.minute % 5 != 0


def _is_conversational(tokens: Tokens) -> bool:
    return is_sentence(tokens) or any(token.word == "?" for token in tokens)


def _has_trailing_stamp(line: Line) -> bool:
    previous = get_token(line.tokens, len(line.tokens) - 2)
    return timestamps.is_clock_reading(line.tokens[-1]) and previous.word not in TIME_PREPOSITIONS


def _remove_trailing_stamps(lines: list[Line]) -> list[Line]:
    """Remove the time at the end of each chat bubble. Event times are multiples of 5 minutes."""
    stamped = list(filter(_has_trailing_stamp, lines))
    uneven_count = sum(map(_ends_with_uneven_time, stamped))
    if len(stamped) < MIN_TRAILING_STAMP_COUNT or uneven_count * 2 < len(stamped):
        return lines
    if not any(_is_conversational(line.tokens) for line in stamped):
        return lines
    bodies = [line.tokens[:-1] if _has_trailing_stamp(line) else line.tokens for line in lines]
    return [
        replace(line, tokens=body, is_message=True)
        for line, body in zip(lines, bodies, strict=True)
        if body
    ]


def _remove_speakers(lines: list[Line]) -> list[Line]:
    """Treat "Name:" as a speaker if a name recurs or most such lines read as conversation."""
    splits = [None if line.is_row else split_speaker(line.tokens) for line in lines]
    messages = [split for split in splits if split and split[1]]
    name_counts = Counter(join_words(name) for name, _ in messages)
    conversational_count = sum(_is_conversational(body) for _, body in messages)
    is_chat = conversational_count * 2 >= len(messages) or len(name_counts) < len(messages)
    if (
        len(messages) < 2
        or len(messages) * 2 < len(lines)
        or not (is_chat and conversational_count)
    ):
        return lines
    return [
        replace(line, tokens=split[1], is_message=True) if split and split[1] else line
        for line, split in zip(lines, splits, strict=True)
    ]
