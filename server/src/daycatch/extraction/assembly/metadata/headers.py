"""Removes email headers and issue dates, and records the date that they give."""

from dataclasses import replace
from datetime import date, timedelta

from daycatch.extraction.assembly.clauses.cues import find_cues
from daycatch.extraction.assembly.metadata.timestamps import find_first_date
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS
from daycatch.extraction.lexicon.labels import MASTHEAD_WORDS, Label
from daycatch.extraction.nodes import DateList, Repeat, TimeSpan
from daycatch.extraction.resolution.date_context import DateContext
from daycatch.extraction.resolution.dates import resolve_past_date
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import has_node, has_word, list_words
from daycatch.extraction.words import find_event_nouns, is_sentence

MASTHEAD_LINE_COUNT = 6
MAX_ISSUE_AGE = timedelta(days=45)
HEADER_LABELS = (Label.SENDER, Label.RECIPIENT, Label.SUBJECT)


def read_headers(lines: list[Line], context: DateContext) -> list[Line]:
    last_dated_index = max((i for i, line in enumerate(lines) if _has_day(line)), default=-1)
    output = []
    sent_date, is_quoted, has_dated_line = None, False, False
    for index, line in enumerate(lines):
        is_quoted = is_quoted or _starts_quotation(line)
        if _is_sent_header(lines, index, context) or _starts_quotation(line):
            sent_date = _read_past_date(line, context)
            continue
        is_in_masthead = index < min(MASTHEAD_LINE_COUNT, last_dated_index) and not has_dated_line
        if is_in_masthead and (issue_date := _read_issue_date(line, context)):
            sent_date = issue_date
            line = replace(line, tokens=[item for item in line.tokens if item.key is not DateList])
        has_dated_line = has_dated_line or (_has_day(line) and not _is_masthead(line))
        if sent_date or is_quoted:
            line = replace(line, sent_date=sent_date, is_quoted=line.is_quoted or is_quoted)
        if line.tokens and line.label is not Label.RECIPIENT:
            output.append(line)
    return _order_quoted_lines(output)


def _has_day(line: Line) -> bool:
    return has_node(line.tokens, DateList, Repeat)


def _is_masthead(line: Line) -> bool:
    return has_word(line.tokens, MASTHEAD_WORDS)


def _read_past_date(line: Line, context: DateContext) -> date | None:
    stated_date = find_first_date(line.tokens)
    return resolve_past_date(stated_date, context) if stated_date else None


def _starts_quotation(line: Line) -> bool:
    words = list_words(line.tokens[-3:])
    return words[-2:] == ["wrote", ":"] or words == ["original", "message", "-"]


def _is_sent_header(lines: list[Line], index: int, context: DateContext) -> bool:
    line = lines[index]
    if line.label is not Label.WHEN:
        return line.label is Label.SENT or list_words(line.tokens[-2:]) == ["ago", ")"]
    neighbors = lines[max(index - 1, 0) : index + 2]
    is_among_headers = any(neighbor.label in HEADER_LABELS for neighbor in neighbors)
    return is_among_headers and _read_past_date(line, context) is not None


def _read_issue_date(line: Line, context: DateContext) -> date | None:
    stated_date = find_first_date(line.tokens[::-1])
    if stated_date is None or stated_date.month is None or _is_week_heading(line):
        return None
    if has_node(line.tokens, TimeSpan):
        return None
    names_event = set(find_event_nouns(line.tokens).values()) - GENERIC_EVENT_NOUNS
    if (names_event or is_sentence(line.tokens)) and not _is_masthead(line):
        return None
    issue_date = resolve_past_date(stated_date, context)
    return issue_date if issue_date and context.today - issue_date <= MAX_ISSUE_AGE else None


def _order_quoted_lines(lines: list[Line]) -> list[Line]:
    """Drop the quoted thread if the reply names a day; else read it as the earlier messages."""
    quoted = [line for line in lines if line.is_quoted]
    reply = [line for line in lines if not line.is_quoted]
    if not quoted or not reply:
        return lines
    reply_dates = [
        find_first_date(line.tokens) for line in reply if line.label is not Label.SUBJECT
    ]
    has_time = any(token.key is TimeSpan for line in reply for token in line.tokens)
    if any(item and (item.day or has_time) for item in reply_dates):
        return [*reply, *(line for line in quoted if not _has_day(line))]
    return [*quoted, *(replace(line, is_message=True) for line in reply)]


def _is_week_heading(line: Line) -> bool:
    return any(match.cue is Cue.WEEK_OF for match in find_cues(line.tokens))
