"""Recognizes a menu or a similar list by day, whose rows are dated but are not events."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.details.surroundings import is_heading
from daycatch.extraction.lexicon.menus import FOOD_WORDS, MEAL_NOUNS, MENU_WORDS
from daycatch.extraction.resolution.draft import Draft
from daycatch.extraction.resolution.spans import DAY
from daycatch.extraction.tokens import has_word

MIN_DISH_COUNT = 2
MIN_WEEKDAY_COUNT = 3


def is_menu(drafts: list[Draft]) -> bool:
    """`drafts` include the past ones, so that the last day of a menu is still recognized."""
    rows = [draft for draft in drafts if _can_be_dish(draft.candidate)]
    return (
        any(_has_heading_word(row.candidate, MENU_WORDS) for row in rows)
        or sum(map(_is_dish, rows)) >= MIN_DISH_COUNT
        or _is_list_by_day([row for row in rows if row.schedule.span.all_day])
    )


def _can_be_dish(candidate: Candidate) -> bool:
    is_event = bool(candidate.event_nouns - MEAL_NOUNS) or candidate.is_deadline_or_closure
    return bool(candidate.topic) and not is_event


def _has_heading_word(candidate: Candidate, words: frozenset[str]) -> bool:
    mentions = [*filter(is_heading, candidate.context), candidate.first]
    return any(has_word(mention.tokens, words) for mention in mentions)


def _is_dish(row: Draft) -> bool:
    """With a time, "dinner" is an event."""
    is_untimed_meal = row.schedule.span.all_day and _has_heading_word(row.candidate, MEAL_NOUNS)
    return is_untimed_meal or bool(row.candidate.topic & FOOD_WORDS)


def _is_list_by_day(rows: list[Draft]) -> bool:
    dates = {row.schedule.local_start.date() for row in rows}
    has_three_consecutive_days = any({day - DAY, day + DAY} <= dates for day in dates)
    weekday_count = sum(row.candidate.timing.has_only_weekdays for row in rows)
    return has_three_consecutive_days or weekday_count >= MIN_WEEKDAY_COUNT
