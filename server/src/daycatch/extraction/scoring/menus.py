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
    untimed_rows = [row for row in rows if row.schedule.span.all_day]
    return (
        any(_has_menu_heading(row.candidate) for row in rows)
        or sum(_names_food(row.candidate) for row in untimed_rows) >= MIN_DISH_COUNT
        or sum(row.candidate.timing.has_only_weekdays for row in untimed_rows) >= MIN_WEEKDAY_COUNT
        or _has_three_consecutive_days(untimed_rows)
    )


def _can_be_dish(candidate: Candidate) -> bool:
    is_event = bool(candidate.event_nouns - MEAL_NOUNS) or candidate.is_deadline_or_closure
    return bool(candidate.topic) and not is_event


def _has_menu_heading(candidate: Candidate) -> bool:
    mentions = [*filter(is_heading, candidate.context), candidate.first]
    return any(has_word(mention.tokens, MENU_WORDS) for mention in mentions)


def _names_food(candidate: Candidate) -> bool:
    return bool(candidate.topic & FOOD_WORDS or candidate.topic & MEAL_NOUNS)


def _has_three_consecutive_days(rows: list[Draft]) -> bool:
    dates = {row.schedule.local_start.date() for row in rows}
    return any({day - DAY, day + DAY} <= dates for day in dates)
