"""Words that shape a title, or that a heading has besides its subject."""

from daycatch.extraction.lexicon.entries import split_entries, split_words
from daycatch.extraction.lexicon.venues import PRACTICE_NOUNS

TITLE_ABBREVIATIONS = {
    "w": "with",
    "w/": "with",
    "appt": "appointment",
    "bday": "birthday",
    "mtg": "meeting",
    "anniv": "anniversary",
    "conf": "conference",
    "nite": "night",
}

SCHEDULE_NOUNS = split_words(
    """schedule schedules fixtures results calendar timetable planner draw dates times events rota
    agenda itinerary newsletter glance"""
)

# Words of a heading that are not part of its subject: "Fall 2027 soccer schedule".
HEADING_WORDS = SCHEDULE_NOUNS | split_words(
    "season upcoming important key revised updated fall autumn winter spring summer"
)

UPPER_CASE_WORDS = split_words(
    """pta pto agm iep bbq gp mot mri ent vbs nye ymca rsvp jv pe ot stem inset fafsa naplan
    steam"""
)

# A deadline's title needs no "due" if it has one of these words or starts with a task verb.
DEADLINE_TITLE_WORDS = split_words("due deadline rsvp closes close expires last")

TASK_VERBS = split_words("register pay order sign return submit apply send renew cancel buy bring")

MILESTONE_VERBS = split_words("starts start begins begin ends end finishes resumes resume return")

# The event is what follows one of these nouns: "Booking for the pottery workshop".
BOOKING_NOUNS = split_words("booking order")

# A heading that ends with one of these names the sender or the paper, not the event.
LETTERHEAD_NOUNS = PRACTICE_NOUNS | split_words("form slip letter notice")

# A heading of only these words reports on a booking without naming its event.
STATUS_HEADING_WORDS = split_words(
    "registration enrollment enrolment order complete successful receipt"
)


ROSTER_ENDINGS = tuple(
    split_entries(
        """sign up, sign - up, signup, sign ups, sign - ups, signups, roster, duty, volunteers,
        helpers"""
    )
)

# Before a colon, these flag an item without naming it: "New: Math Night".
TAG_WORDS = split_words("new update updated important correction change")


GROUP_NOUNS = split_words("pta pto ptsa board committee council boosters troop")
