"""Derives a draft's confidence from its assumptions."""

from collections.abc import Iterable
from math import prod

from daycatch.extraction.assumptions import Assumption

BASE_CONFIDENCE = 0.98
# One assumption with this factor is enough to keep a draft from being added unseen.
NEEDS_REVIEW = 0.75
LIKELY_WRONG = 0.6

CONFIDENCE_FACTORS = {
    Assumption.MERIDIEM_BY_HOUR: 0.95,
    Assumption.DATE_ORDER_BY_LOCALE: 0.95,
    Assumption.BARE_RANGE_AS_TIME: 0.88,
    Assumption.BARE_NUMBER_AS_TIME: NEEDS_REVIEW,
    Assumption.MERIDIEM_GUESSED: NEEDS_REVIEW,
    Assumption.DATE_ORDER_GUESSED: NEEDS_REVIEW,
    Assumption.WEEK_GUESSED: NEEDS_REVIEW,
    Assumption.UNUSUAL_TIME: NEEDS_REVIEW,
    Assumption.DATE_INHERITED: NEEDS_REVIEW,
    Assumption.TIME_FROM_OTHER_SENTENCE: NEEDS_REVIEW,
    Assumption.PIECED_FROM_CONVERSATION: NEEDS_REVIEW,
    Assumption.TIME_POSSIBLY_MISSED: NEEDS_REVIEW,
    Assumption.REVISED: NEEDS_REVIEW,
    Assumption.TENTATIVE: NEEDS_REVIEW,
    Assumption.POSSIBLY_PAST: NEEDS_REVIEW,
    Assumption.TITLE_UNCERTAIN: NEEDS_REVIEW,
    Assumption.RECURRENCE_GUESSED: NEEDS_REVIEW,
    Assumption.PASSING_MENTION: NEEDS_REVIEW,
    Assumption.ROSTER_ROW: NEEDS_REVIEW,
    Assumption.MENU_ROW: NEEDS_REVIEW,
    Assumption.UNAPPLIED_QUALIFIER: NEEDS_REVIEW,
    Assumption.UNAPPLIED_CHANGE: NEEDS_REVIEW,
    Assumption.UNPARSED_DATE_TEXT: NEEDS_REVIEW,
    Assumption.LOW_RECOGNITION_SCORE: NEEDS_REVIEW,
    Assumption.WEEKDAY_MISMATCH: LIKELY_WRONG,
    Assumption.DISTANT_YEAR: LIKELY_WRONG,
    Assumption.DATE_MISSING: LIKELY_WRONG,
    Assumption.RECURRENCE_UNSUPPORTED: LIKELY_WRONG,
    Assumption.NOT_ENGLISH: LIKELY_WRONG,
}


def compute_confidence(assumptions: Iterable[Assumption]) -> float:
    factors = [CONFIDENCE_FACTORS[assumption] for assumption in sorted(assumptions)]
    return round(BASE_CONFIDENCE * prod(factors), 2)
