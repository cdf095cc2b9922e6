"""Compound number words, and numbers that label or count something."""

from daycatch.extraction.lexicon.grammar import RANGE_WORDS
from daycatch.extraction.lexicon.numbers import (
    COUNTED_NOUNS,
    FRACTION_LABELS,
    MEASURE_NOUNS,
    NUMBER_LABELS,
)
from daycatch.extraction.nodes import (
    ClockTime,
    Fraction,
    Literal,
    Meridiem,
    Month,
    Number,
    Ordinal,
    PartialDate,
    Unit,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any

TENS = (20, 30, 40, 50)
PAIR_WORDS = match_any("-", "to", "and", "&", "through")


def build_compound_number(tens: Number, ones: Number | Ordinal) -> Number | Ordinal | None:
    if tens.digits or tens.value not in TENS or ones.value > 9:
        return None
    if isinstance(ones, Ordinal):
        return Ordinal(tens.value + ones.value, is_word=True) if ones.is_word else None
    return None if ones.digits else Number(tens.value + ones.value)


def build_spoken_year(century: Number, tens: Number, ones: Number) -> Number | None:
    year = build_compound_number(tens, ones)
    if century != Number(20) or year is None:
        return None
    return Number(2000 + year.value, str(2000 + year.value))


def build_mixed_fraction(whole: Number, half: PartialDate) -> Fraction | None:
    return Fraction(whole.value + 0.5) if (half.month, half.day) == (1, 2) else None


def build_literal(*_nodes: object) -> Literal:
    return Literal()


def build_fraction_literal(date: PartialDate) -> Literal | None:
    return Literal() if date.is_numeric else None


def is_labelled(match: Match) -> bool:
    """Accept "room 4", but not "field 4pm", "field 4-5pm" or "field 4 March"."""
    if match.get_previous().word not in NUMBER_LABELS:
        return False
    following = match.get_next()
    if following.key is Month:
        is_verb = following.word == "may" and match.get_previous().word in FRACTION_LABELS
        return is_verb or match.get_next(2).key in (Number, Ordinal)
    starts_time_range = (
        following.word in RANGE_WORDS
        and (following.word != "-" or not following.space_count)
        and match.get_next(2).key in (Number, ClockTime)
    )
    return following.key is not Meridiem and not starts_time_range


def is_amount(match: Match) -> bool:
    """Accept "3 kids", but not "May 3 kids eat free" or "at 3 each day"."""
    previous, noun = match.get_previous(), match.get_next()
    if noun.word not in COUNTED_NOUNS or previous.key is Month or previous.word in ("at", "-"):
        return False
    return noun.word != "each" or match.get_next(2).node is None


def is_fraction(match: Match) -> bool:
    if match.first.word == "24/7":
        return (
            match.get_previous().word not in ("on", "by", "due")
            and match.get_previous().node is None
            and match.get_next().node is None
            and match.get_next().word != "at"
        )
    is_measure = match.get_next().word in MEASURE_NOUNS
    return is_measure or match.get_previous().word in FRACTION_LABELS


COMPOUND_NUMBER_RULES = (
    Rule((Number, Maybe("-"), match_any(Number, Ordinal)), build_compound_number),
    Rule((Number, Number, Maybe("-"), Number), build_spoken_year),
    Rule((Number, "and", "a", "half"), lambda whole: Fraction(whole.value + 0.5)),
    Rule((Number, "½"), lambda whole: Fraction(whole.value + 0.5)),
    Rule((Number, PartialDate), build_mixed_fraction, lambda match: match.get_next().key is Unit),
)

SPELLED_YEAR_RULES = (
    Rule(
        (Number, "thousand", Maybe("and"), Number),
        lambda thousands, rest: Number(thousands.value * 1000 + rest.value),
    ),
)

LITERAL_RULES = (
    Rule((Number,), build_literal, is_labelled),
    Rule((Number, PAIR_WORDS, Number), build_literal, is_labelled),
    Rule((Number,), build_literal, is_amount),
    Rule((Number, match_any("-", "to", "or"), Number), build_literal, is_amount),
    Rule((Ordinal,), build_literal, lambda match: match.get_next().word.startswith("grade")),
    Rule((PartialDate,), build_fraction_literal, is_fraction),
)
