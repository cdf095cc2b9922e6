"""Words for times of day, units, time zones and repetition."""

from daycatch.core.recurrence import Frequency
from daycatch.extraction.lexicon.entries import (
    index_phrases,
    split_entries,
    split_pairs,
    split_words,
)
from daycatch.extraction.nodes import ClockTime, DayPart, Duration, Meridiem, Repeat, Unit, Zone

MERIDIEMS = index_phrases({Meridiem.AM: "am, a.m, a. m", Meridiem.PM: "pm, p.m, p. m"})

NAMED_TIMES = index_phrases(
    {
        ClockTime(12, meridiem=Meridiem.PM): "noon, midday, noonish",
        ClockTime(12, meridiem=Meridiem.AM): "midnight",
    }
)

DAY_PARTS = index_phrases(
    {
        DayPart(Meridiem.AM): "morning, mornings, morn",
        DayPart(
            Meridiem.PM
        ): "afternoon, afternoons, arvo, evening, evenings, eve, night, nights, nite",
    }
)

UNITS = index_phrases(
    {
        Unit.MINUTE: "minute, minutes, min, mins",
        Unit.HOUR: "hour, hours, hr, hrs",
        Unit.DAY: "day, days",
        Unit.WEEK: "week, weeks, weeks', wk, wks",
        Unit.MONTH: "month, months, mth, mths",
        Unit.YEAR: "year, years, yr, yrs",
    }
)

NAMED_DURATIONS = index_phrases(
    {
        Duration(15, Unit.MINUTE): "quarter of an hour, a quarter of an hour",
        Duration(30, Unit.MINUTE): """half an hour, half hour, a half hour, half-hour, half hr,
            ½ hour, ½ an hour, ½ hr""",
        Duration(45, Unit.MINUTE): "three quarters of an hour, ¾ hour, ¾ hr",
        Duration(90, Unit.MINUTE): "an hour and a half, hour and a half",
        Duration(2, Unit.HOUR): "a couple of hours, a couple hours",
        Duration(2, Unit.WEEK): "a fortnight, fortnight",
    }
)

_WORKING_DAYS = (0, 1, 2, 3, 4)

NAMED_REPEATS = index_phrases(
    {
        Repeat(Frequency.DAILY): "daily, everyday, nightly",
        Repeat(Frequency.WEEKLY): "weekly, wkly, once a week",
        Repeat(Frequency.WEEKLY, interval=2): "fortnightly, biweekly, bi-weekly, alternate weeks",
        Repeat(Frequency.MONTHLY): "monthly, once a month",
        Repeat(Frequency.MONTHLY, interval=3): "quarterly, every quarter",
        Repeat(Frequency.YEARLY): "yearly, annually, once a year",
        Repeat(Frequency.WEEKLY, weekdays=_WORKING_DAYS, is_range=True): """weekdays, every weekday,
            each weekday, weeknights, every weeknight, every school day, weekday mornings,
            weekday afternoons, weekday evenings""",
        Repeat(Frequency.WEEKLY, weekdays=_WORKING_DAYS, is_range=True, is_implied=True): "m-f",
        Repeat(Frequency.WEEKLY, weekdays=(0, 1, 2, 3), is_range=True, is_implied=True): "m-th",
        Repeat(Frequency.WEEKLY, weekdays=(5, 6), is_range=True): "every weekend",
        Repeat(Frequency.WEEKLY, 2, weekdays=(5, 6), is_range=True): "every other weekend",
        Repeat(Frequency.WEEKLY, weekdays=(0, 2, 4)): "mwf, m/w/f",
        Repeat(Frequency.WEEKLY, weekdays=(0, 2)): "m/w, m&w",
        Repeat(Frequency.WEEKLY, weekdays=(1, 3)): "tth, t/th, tu/th, t&th",
    }
)

ZONES = index_phrases(
    {
        Zone("America/New_York"): "et, est, edt, eastern, new york time, east coast time, ny time",
        Zone("America/Chicago"): "ct, cst, cdt, central, chicago time",
        Zone("America/Denver"): "mt, mst, mdt, mountain, denver time",
        Zone("America/Phoenix"): "arizona time",
        Zone(
            "America/Los_Angeles"
        ): "pt, pst, pdt, pacific, california time, west coast time, la time",
        Zone("America/Anchorage"): "akst, akdt, alaska time",
        Zone("America/Halifax"): "ast, adt, atlantic",
        Zone("America/Toronto"): "toronto time",
        Zone("America/Vancouver"): "vancouver time",
        Zone("Pacific/Honolulu"): "hst, hawaii time",
        Zone("UTC"): "utc, gmt",
        Zone("Europe/London"): "bst, uk time, london time",
        Zone("Europe/Dublin"): "irish time, dublin time",
        Zone("Europe/Paris"): "cet, cest, central european, paris time, berlin time",
        Zone("Europe/Athens"): "eet, eest",
        Zone("Africa/Johannesburg"): "sast",
        Zone("Asia/Kolkata"): "india time",
        Zone("Asia/Hong_Kong"): "hkt, hong kong time",
        Zone("Asia/Singapore"): "sgt, singapore time",
        Zone("Asia/Tokyo"): "jst, japan time, tokyo time",
        Zone("Australia/Brisbane"): "aest, brisbane time",
        Zone("Australia/Sydney"): "aedt, aet, sydney time, melbourne time, australian eastern",
        Zone("Australia/Adelaide"): "acst, acdt, adelaide time",
        Zone("Australia/Perth"): "awst, perth time",
        Zone("Pacific/Auckland"): "nzst, nzdt, nzt, nz time, auckland time",
    }
)

# These zone names also begin the names of venues: "3pm Central Park".
AMBIGUOUS_ZONES = split_words("eastern central mountain pacific atlantic mt pt ct")
# Each of these abbreviates several zones: "IST" is used in India, Ireland and Israel.
UNRESOLVED_ZONES = split_words("ist gst")

# Words that settle am or pm for an hour that states neither.
MERIDIEM_CONTEXT = index_phrases(
    {
        Meridiem.AM: "morning, mornings, breakfast, brekkie, sunrise, wake, dawn",
        Meridiem.PM: """afternoon, afternoons, evening, evenings, night, nights, nite, tonight,
            dinner, supper, bedtime, sleepover, fireworks, sunset, drinks, cocktails, stargazing""",
    }
)
MORNING_WORD_PAIRS = split_pairs("before school, before work")

# Events that make 7, 8 or 9 o'clock more likely in the evening, without settling it.
EVENING_EVENTS = split_words(
    """concert movie movies film show party disco dance prom recital musical performance play
    theater theatre trivia quiz bingo poker pub bar sitter babysitter babysit babysitting banquet
    auction campfire bonfire pta pto agm curtain carols pizza bbq potluck date book"""
)
# Events that are as likely at 6 in the morning as at 6 in the evening.
TRAVEL_EVENTS = split_words("flight flights ferry taxi uber airport")

# A lone number after one of these may answer or correct a time: "make it 5", "how about 10?".
CORRECTION_ENDINGS = split_words("""it that not mean meant actually or no sorry wait oops whoops""")
REPLY_PREFIXES = CORRECTION_ENDINGS | split_words(". ? ! : * say like maybe to now do of for")

# A duration beside one of these words is not the length of an event.
NON_LENGTH_PREFIXES = split_entries(
    """within, least, than, under, over, first, the last, the past, every, after, arrive, once,
    twice, times"""
)
NON_LENGTH_SUFFIXES = split_entries(
    """early, earlier, before, beforehand, prior, ahead, in advance, late, later, after, ago,
    notice, delay, delayed, away, drive, per, cancellation, grace, left, of, a day, a week,
    a month, a night, and older, to complete, to walk, to park"""
)

START_WORDS = split_words("starts start begins kickoff ko doors gates")
