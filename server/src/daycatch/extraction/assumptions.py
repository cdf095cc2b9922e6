"""The named reasons for which a draft may be wrong."""

from enum import StrEnum, auto


class Assumption(StrEnum):
    MERIDIEM_BY_HOUR = auto()
    MERIDIEM_GUESSED = auto()
    DATE_ORDER_BY_LOCALE = auto()
    DATE_ORDER_GUESSED = auto()
    WEEK_GUESSED = auto()
    WEEKDAY_MISMATCH = auto()
    DISTANT_YEAR = auto()
    BARE_NUMBER_AS_TIME = auto()
    BARE_RANGE_AS_TIME = auto()
    UNUSUAL_TIME = auto()
    DATE_MISSING = auto()
    DATE_INHERITED = auto()
    TIME_FROM_OTHER_SENTENCE = auto()
    TIME_POSSIBLY_MISSED = auto()
    REVISED = auto()
    PIECED_FROM_CONVERSATION = auto()
    TENTATIVE = auto()
    POSSIBLY_PAST = auto()
    TITLE_UNCERTAIN = auto()
    RECURRENCE_GUESSED = auto()
    RECURRENCE_UNSUPPORTED = auto()
    PASSING_MENTION = auto()
    ROSTER_ROW = auto()
    UNAPPLIED_CHANGE = auto()
    UNPARSED_DATE_TEXT = auto()
    NOT_ENGLISH = auto()
    LOW_RECOGNITION_SCORE = auto()
