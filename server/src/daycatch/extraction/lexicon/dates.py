"""Names of months, weekdays, relative days and holidays."""

from dataclasses import replace

from daycatch.extraction.lexicon.entries import index_phrases, split_words
from daycatch.extraction.nodes import DateSpan, DayName, Holiday, Meridiem, Month, PartialDate, Week

MONTHS = index_phrases(
    {
        Month(1): "january, jan",
        Month(2): "february, feb, febr",
        Month(3): "march, mar",
        Month(4): "april, apr, apirl",
        Month(5): "may",
        Month(6): "june, jun",
        Month(7): "july, jul",
        Month(8): "august, aug",
        Month(9): "september, sep, sept",
        Month(10): "october, oct",
        Month(11): "november, nov",
        Month(12): "december, dec",
    }
)

DAY_NAMES = index_phrases(
    {
        DayName(0): "monday, monday's, mon",
        DayName(1): "tuesday, tuesday's, tue, tues, teus",
        DayName(2): "wednesday, wednesday's, wed, weds, wedn, wensday",
        DayName(3): "thursday, thursday's, thu, thur, thurs, thrs, thr",
        DayName(4): "friday, friday's, fri",
        DayName(5): "saturday, saturday's, sat, sat's",
        DayName(6): "sunday, sunday's, sun",
        DayName(0, is_plural=True): "mondays, mons",
        DayName(1, is_plural=True): "tuesdays",
        DayName(2, is_plural=True): "wednesdays",
        DayName(3, is_plural=True): "thursdays",
        DayName(4, is_plural=True): "fridays, fris",
        DayName(5, is_plural=True): "saturdays",
        DayName(6, is_plural=True): "sundays",
    }
)

_SAME_DAY = PartialDate(day_offset=0, is_relative_to_previous=True)
_NEXT_DAY = PartialDate(day_offset=1, is_relative_to_previous=True)
RELATIVE_DAYS = index_phrases(
    {
        PartialDate(day_offset=-1): "yesterday, yesterday's, last night, last night's",
        PartialDate(day_offset=0): "today, today's, todays, 2day, tdy",
        PartialDate(day_offset=0, meridiem=Meridiem.AM): "this morning, this morning's, this am",
        PartialDate(day_offset=0, meridiem=Meridiem.PM): """tonight, tonight's, tonights, tonite,
            2nite, 2night, this afternoon, this afternoon's, this evening, this evening's,
            this arvo, this eve, this pm, this aft""",
        PartialDate(day_offset=1): """tomorrow, tomorrow's, tomorrows, tmrw, tmrw's, tmr, tmw, tmro,
            tmrow, tomo, tomoz, tomoro, tomorro, tomm, tomrw, 2moro, 2morro, 2morrow, 2mrw, 2moz""",
        _SAME_DAY: "same day, that day",
        replace(_SAME_DAY, meridiem=Meridiem.AM): "that morning",
        replace(_SAME_DAY, meridiem=Meridiem.PM): """that night, that evening, that afternoon,
            same night, same evening""",
        _NEXT_DAY: "next day, following day",
        replace(_NEXT_DAY, meridiem=Meridiem.AM): "next morning, following morning",
    }
)

WEEKS = index_phrases(
    {
        Week(-1): "last week, last week's, last wk, last weekend",
        Week(0): "this week, this week's, this wk",
        Week(1): "next week, next week's, next wk, nxt wk, nxt week",
        Week(2): "week after next",
    }
)

_THIS_WEEKEND = DateSpan(PartialDate(weekday=5, week_offset=0), PartialDate(weekday=6))
_NEXT_WEEKEND = replace(_THIS_WEEKEND, first=PartialDate(weekday=5, week_offset=1, is_next=True))
WEEKENDS = index_phrases(
    {
        _THIS_WEEKEND: "this weekend, this weekend's, this wknd, this coming weekend",
        _NEXT_WEEKEND: "next weekend, next weekend's, next wknd",
    }
)

HOLIDAYS = index_phrases(
    {
        Holiday(PartialDate(month=1, day=1)): "new year's day, new years day",
        Holiday(PartialDate(month=2, day=14)): "valentine's day, valentines day",
        Holiday(PartialDate(month=3, day=17)): "st patrick's day, st patricks day",
        Holiday(PartialDate(month=10, day=31)): "halloween",
        Holiday(PartialDate(month=12, day=24)): "christmas eve, xmas eve",
        Holiday(PartialDate(month=12, day=25)): "christmas day, xmas day",
        Holiday(PartialDate(month=12, day=26)): "boxing day",
        Holiday(PartialDate(month=12, day=31)): "new year's eve, new years eve, nye",
        Holiday(PartialDate(month=1, weekday=0, week_ordinal=3)): "mlk day",
        Holiday(PartialDate(month=2, weekday=0, week_ordinal=3)): """presidents day,
            presidents' day, president's day""",
        Holiday(PartialDate(month=5, weekday=0, week_ordinal=-1)): "memorial day",
        Holiday(PartialDate(month=9, weekday=0, week_ordinal=1)): "labor day",
        Holiday(): """good friday, black friday, easter sunday, easter monday, easter saturday,
            palm sunday, ash wednesday, shrove tuesday, pancake tuesday, fat tuesday,
            maundy thursday, holy thursday, holy saturday, mothering sunday, remembrance sunday,
            cyber monday, giving tuesday, sunday school, super bowl sunday""",
    }
)

SPELL_CHECKED_WORDS = (
    *("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"),
    *("january", "february", "august", "september", "october", "november", "december"),
    *("tomorrow", "tonight"),
)
SPELLING_EXCEPTIONS = split_words("sundae sundry sunray frida augusta auguste augusto mondo monay")

# "Sat" and "sun" are ordinary words beside these neighbors: "he sat", "sun hat".
AMBIGUOUS_DAY_NAMES = split_words("sat sun")
NON_DATE_PREFIXES = split_words("i he she we they you who just the of some full a an her his my")
NON_DATE_SUFFIXES = split_words(
    """down there still cream hat hats screen block safe safety protection butter glasses prep test
    exam scores valley devils porch room deck"""
)

DATE_ABBREVIATIONS = split_words(
    """jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed weds thu thur thurs fri
    sat sun"""
)

# These name a time whose dates depend on the school or the year: "until Easter".
UNDATED_PERIODS = split_words(
    """break holiday holidays hols vacation term semester season easter christmas xmas thanksgiving
    passover ramadan eid diwali hanukkah spring summer fall autumn winter month year"""
)
# Before such a period, these limit a series.
LIMITING_WORDS = split_words(
    "until til till through thru except excluding starting from after before during this rest"
)
# Before a weekday, these say that some weeks are left out: "most Tuesdays".
PARTIAL_QUANTIFIERS = split_words("most some select selected certain occasional")
