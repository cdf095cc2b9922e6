"""Marks the dates on which the posts of a social feed were published."""

import re

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.lines import Line, estimate_em_size, replace_text
from daycatch.readers.layout.wrapping import is_prose

_REACTION_PATTERN = re.compile(r"(?:\W*(?:\d+ ?)?(?:like|comment|share)s?){1,3}", re.IGNORECASE)


def label_post_dates(lines: list[Line]) -> list[Line]:
    """Return `lines`, which are in reading order, unchanged unless they have reaction controls."""
    reactions = [line for line in lines if _REACTION_PATTERN.fullmatch(line.text)]
    # "Comment" alone is as likely to be the header of a table.
    if not any("like" in line.text.lower() for line in reactions):
        return lines
    posts = [line for line in lines if line not in reactions]
    triples = zip(posts, posts[1:], posts[2:], strict=False)
    dates = {line for author, line, body in triples if _is_post_date(author, line, body)}
    return [label_sent_date(line) if line in dates else line for line in posts]


def label_sent_date(line: Line) -> Line:
    """The extractor counts "tomorrow" from a date with this label, and makes no event of it."""
    return replace_text(line, f"Sent: {line.text}")


def _is_post_date(author: Line, line: Line, body: Line) -> bool:
    # Feeds print a weekday or a month, whereas the card of an event prints both.
    is_short_date = line.cues.is_temporal and Field.WEEKDAY | Field.MONTH not in line.cues.fields
    is_small = estimate_em_size(line.words) < estimate_em_size(body.words)
    return is_short_date and is_small and is_prose(body) and not is_prose(author)
