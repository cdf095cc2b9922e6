"""The months in which a series runs: "in April", "September through May"."""

from daycatch.extraction.lexicon.grammar import RANGE_WORDS
from daycatch.extraction.nodes import Month, MonthRange, Number, Ordinal
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any


def has_no_day(match: Match) -> bool:
    following = match.get_next()
    return following.key not in (Number, Ordinal) and following.word not in RANGE_WORDS | {"the"}


MONTH_RANGE_RULES = (
    Rule(
        (Month, RANGE_WORDS | {"and", "&"}, Month),
        lambda first, last: MonthRange(first.value, last.value),
        has_no_day,
    ),
    Rule(
        (match_any("in", "during", "throughout"), Month),
        lambda month: MonthRange(month.value, month.value),
        lambda match: has_no_day(match) and match.get_next(2).key is not Month,
    ),
    Rule(
        (match_any("starts", "starting", "begins", "beginning", "from"), Maybe("in"), Month),
        lambda month: MonthRange(month.value, None),
        has_no_day,
    ),
)
