"""The order in which the rule layers run."""

from collections.abc import Callable

from daycatch.extraction.rules import dates, durations, numbers, relative_dates, reminders, times
from daycatch.extraction.rules.bare_times import BARE_TIME_RULES
from daycatch.extraction.rules.date_lists import merge_date_lists
from daycatch.extraction.rules.days_of_month import DAY_OF_MONTH_RULES, MONTH_ROW_RULES
from daycatch.extraction.rules.engine import Layer
from daycatch.extraction.rules.month_ranges import MONTH_RANGE_RULES
from daycatch.extraction.rules.offsets import OFFSET_RULES
from daycatch.extraction.rules.ranges import RANGE_RULES
from daycatch.extraction.rules.recurrences import RECURRENCE_RULES
from daycatch.extraction.rules.vocabulary import VOCABULARY_RULES
from daycatch.extraction.tokens import Tokens

Layers = tuple[Callable[[Tokens], Tokens], ...]

_VOCABULARY_LAYER = Layer(VOCABULARY_RULES)
_VALUE_LAYERS: Layers = (
    Layer(numbers.COMPOUND_NUMBER_RULES, times.UTC_OFFSET_RULES),
    Layer(numbers.SPELLED_YEAR_RULES, numbers.LITERAL_RULES, times.SPOKEN_TIME_RULES),
    Layer(times.MERIDIEM_RULES, durations.DURATION_RULES, reminders.REMINDER_OFFSET_RULES),
    Layer(
        dates.DATE_RULES,
        DAY_OF_MONTH_RULES,
        MONTH_RANGE_RULES,
        times.ZONE_RULES,
        durations.COMPOUND_DURATION_RULES,
    ),
)
_MONTH_ROW_LAYERS: Layers = (Layer(MONTH_ROW_RULES),)
_PHRASE_LAYERS: Layers = (
    Layer(dates.YEAR_RULES, relative_dates.WEEKDAY_RULES, reminders.REMINDER_RULES),
    Layer(OFFSET_RULES, relative_dates.QUALIFIED_DATE_RULES, dates.COMBINED_DATE_RULES),
    # The second pass joins a third description of the day: "tomorrow, Friday, March 5".
    Layer(dates.COMBINED_DATE_RULES),
    Layer(RANGE_RULES),
    merge_date_lists,
    Layer(RECURRENCE_RULES),
    Layer(BARE_TIME_RULES),
)


def parse_tokens(tokens: Tokens, *, is_under_month_heading: bool = False) -> Tokens:
    """Return `tokens` with each date, time and recurrence phrase merged into one token."""
    tokens = _VOCABULARY_LAYER(tokens)
    if all(token.node is None for token in tokens):
        return tokens
    month_row_layers = _MONTH_ROW_LAYERS if is_under_month_heading else ()
    for apply_layer in (*_VALUE_LAYERS, *month_row_layers, *_PHRASE_LAYERS):
        tokens = apply_layer(tokens)
    return tokens
