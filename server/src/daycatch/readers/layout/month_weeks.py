"""Finds the week rows of a month grid from its day numbers, some of which OCR misses."""

from collections import Counter
from dataclasses import dataclass
from statistics import mode

from daycatch.extraction.nodes import DAYS_PER_WEEK, MAX_DAY_NUMBER
from daycatch.readers.layout.grid_cells import get_column_index
from daycatch.readers.layout.lines import Band, Line, Word, compute_top, group_bands

MIN_MONTH_LENGTH = 28


@dataclass(frozen=True)
class DayNumber:
    line: Line
    word: Word
    column_index: int

    @property
    def value(self) -> int:
        return int(self.word.text)

    @property
    def first_day(self) -> int:
        """The day that this number implies for the first column; below 1 in a partial week."""
        return self.value - self.column_index


@dataclass(frozen=True)
class Week:
    top: float
    first_day: int
    numbers: list[DayNumber]


def find_weeks(lines: list[Line], borders: list[float]) -> list[Week]:
    candidates = [_find_day_numbers(band, borders) for band in group_bands(lines)]
    residues = [number.first_day % DAYS_PER_WEEK for band in candidates for number in band]
    if not residues:
        return []
    residue = mode(residues)
    weeks: list[Week] = []
    for numbers in candidates:
        first_day = _choose_first_day(numbers, residue, weeks[-1].first_day if weeks else None)
        if first_day is not None:
            top = compute_top(number.line for number in numbers if number.first_day == first_day)
            weeks.append(Week(top, first_day, numbers))
    return weeks


def _find_day_numbers(band: Band, borders: list[float]) -> list[DayNumber]:
    """Return at most one number per cell: a line's first word, or else its last."""
    numbers: dict[int, DayNumber] = {}
    for line in sorted(band, key=lambda line: len(line.words)):
        index = get_column_index(line, borders)
        for word in (line.words[0], line.words[-1]):
            if word.text.isdecimal() and len(word.text) <= 2 and int(word.text) <= MAX_DAY_NUMBER:
                numbers.setdefault(index, DayNumber(line, word, index))
    return list(numbers.values())


def _choose_first_day(numbers: list[DayNumber], residue: int, previous: int | None) -> int | None:
    """Return the earliest day after `previous` on which enough of `numbers` agree."""
    vote_counts = Counter(number.first_day for number in numbers)
    first_days = [
        number.first_day
        for number in numbers
        if number.first_day % DAYS_PER_WEEK == residue
        and (previous is None or number.first_day > previous)
        and (vote_counts[number.first_day] > 1 or _is_one_day_week(number, previous))
    ]
    return min(first_days, default=None)


def _is_one_day_week(number: DayNumber, previous: int | None) -> bool:
    if previous is None:
        return number.value == 1
    return number.value >= MIN_MONTH_LENGTH and number.first_day == previous + DAYS_PER_WEEK
