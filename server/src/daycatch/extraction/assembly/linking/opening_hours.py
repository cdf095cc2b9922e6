"""Finds mentions whose days and times describe no event."""

from itertools import groupby

from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS
from daycatch.extraction.tokens import get_token


def find_opening_hours(mentions: list[Mention]) -> set[Mention]:
    """Return the mentions that give opening hours, including the rows under such a heading."""
    has_single_date = any(
        item.timing.has_calendar_date and item.timing.dates and not item.timing.has_calendar_range
        for item in mentions
    )
    found: set[Mention] = set()
    is_under_heading = False
    for _, group in groupby(mentions, lambda mention: mention.sentence_index):
        sentence = list(group)
        is_camp_field = sentence[0].tokens[0].word in ("hours", "camp") and _is_beside_period(
            sentence[0], mentions
        )
        has_cue = any(map(_has_hours_cue, sentence)) and not is_camp_field
        is_signature = (
            has_single_date
            and _is_bare_weekday_range(sentence[0])
            and not _is_beside_period(sentence[0], mentions)
        )
        is_row = is_under_heading and all(map(_is_hours_row, sentence))
        is_under_heading = has_cue or is_signature or is_row
        if is_under_heading:
            found.update(item for item in sentence if item.anchors and _can_be_hours(item))
    return found


def _has_hours_cue(mention: Mention) -> bool:
    previous_words = [
        get_token(mention.tokens, item.token_index - 1).word for item in mention.anchors
    ]
    is_open = Cue.SECONDARY not in mention.cues and "open" in previous_words
    return is_open or (Cue.OPENING_HOURS in mention.cues and not mention.is_question)


def _is_bare_weekday_range(mention: Mention) -> bool:
    repeat = mention.timing.repeat
    return bool(
        repeat and repeat.is_range and mention.timing.time
    ) and not mention.description.event_nouns - {"call"}


def _is_beside_period(mention: Mention, mentions: list[Mention]) -> bool:
    """Next to "June 7-18", "Mon-Fri 9-3" gives the hours of a camp."""
    neighbors = mentions[max(mention.index - 2, 0) : mention.index + 2]
    return any(
        item.timing.has_calendar_range or item.timing.first_date or item.timing.last_date
        for item in neighbors
    )


def _is_hours_row(mention: Mention) -> bool:
    return bool(mention.anchors) and mention.description.topic <= {"closed", "open", "appointment"}


def _can_be_hours(mention: Mention) -> bool:
    nouns = mention.description.event_nouns - GENERIC_EVENT_NOUNS - {"closed", "call", "service"}
    has_date = any(date.month for date in mention.timing.list_dates()) or bool(
        mention.line.heading_month and nouns
    )
    is_appointment = mention.timing.dates and mention.timing.time and not mention.timing.time.end
    return not has_date and not is_appointment and not (nouns and mention.timing.dates)
