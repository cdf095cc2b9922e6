"""Phrases that change what a nearby date or time means."""

from enum import StrEnum, auto

from daycatch.extraction.lexicon.entries import split_pairs, split_words


class Cue(StrEnum):
    # These apply to the date or time that follows them.
    START = auto()
    FROM = auto()
    END = auto()
    PICKUP = auto()
    EXCEPT = auto()
    NOT = auto()
    FORMER = auto()
    SECONDARY = auto()
    METADATA = auto()
    WEEK_OF = auto()
    # These apply to their whole clause.
    MOVE = auto()
    NOW = auto()
    ONGOING = auto()
    CHANGE = auto()
    CORRECTION = auto()
    CANCEL = auto()
    NO_EVENT = auto()
    WITHDRAWAL = auto()
    DECLINE = auto()
    COMMITMENT = auto()
    CLOSURE = auto()
    DEADLINE = auto()
    PAST = auto()
    FUTURE = auto()
    OPENING_HOURS = auto()
    DEFAULT = auto()
    PROPOSAL = auto()
    TENTATIVE = auto()
    CONDITION = auto()
    CONTINGENCY = auto()
    NO_TIME = auto()
    SAME_TIME = auto()
    LENGTH = auto()
    DEPARTURE = auto()
    ARRIVAL = auto()
    CHECK_OUT = auto()
    REQUEST = auto()


CUE_PHRASES = {
    Cue.START: """start, starts, starting, begin, begins, beginning, commencing, commences,
        first one, first class, first session, first lesson, first practice, first meeting,
        resumes, resuming, restarts, kicks off, effective, starts back""",
    Cue.FROM: "from",
    Cue.END: """until, untill, til, till, thru, through, end, ends, ending, finish, finishes,
        finishing, last one, last class, last session, last lesson, last practice,
        final session, final class, wraps up, wrap up, concludes, done by, over by""",
    Cue.PICKUP: """back, back at school, back to school by, home by, return to school,
        returning to school, pick up, pick-up, pickup, collect, collection, collected, return,
        returning, returns, leaving, home""",
    Cue.EXCEPT: """except, excluding, excl, skip, skipping, skips, apart from, other than,
        minus, break for, off for, break on""",
    Cue.NOT: "not, none, nothing",
    Cue.FORMER: """instead of, rather than, originally, previously, formerly, was going to be,
        was supposed to be, was scheduled, was planned, originally planned, originally scheduled,
        originally set, old time, old date, original date, original time, previous time, usual,
        usually, normally, (was, previous, old, original, was:""",
    Cue.SECONDARY: """doors, door, gates, gate opens, house opens, arrive, arrives, arrival,
        arriving, be there, get there, be here, check in, check-in, checkin, sign in, sign-in,
        warm up, warm-up, warm-ups, warm ups, warmup, warmups, call time, line up, report,
        boarding, boards, set up, setup, set-up, seating, registration, drop off, drop-off,
        dropoff, meet, there by, here by, there for, call, meeting at, gather, assemble""",
    Cue.METADATA: """updated on, last updated, as of, issued, printed, posted, published, revised,
        generated, sent, booked on, ordered, placed, purchased, order date, purchase date,
        booking date, invoice date, statement date, issue date, paid on, received on, dob, born,
        date of birth, since, dated, rain date, no calls, rev, exp, transaction date,
        valid through, valid until, registered on, submitted, approved, updated""",
    Cue.WEEK_OF: "week of, wk of, week beginning, week commencing, week starting, w/c",
    Cue.MOVE: """moved, move, moves, moving, rescheduled, reschedule, rescheduling, pushed, push,
        pushing, bumped, changed, changing, changes, switched, switching, shifted, postponed,
        rearranged, rebooked, brought forward, delayed, swapped, put back""",
    Cue.NOW: "now, new date, new time, new day, new start time, new:",
    Cue.ONGOING: "from now on, going forward, until further notice",
    Cue.CHANGE: """rescheduled, moved, postponed, rearranged, brought forward, pushed back, typo,
        later, earlier""",
    Cue.CORRECTION: """actually, make that, make it, no wait, wait no, i mean, i meant, meant,
        correction, scratch that, sorry, oops, whoops, typo, my bad, my mistake, instead, rather,
        change that, change of plan, change of plans""",
    Cue.CANCEL: """cancelled, canceled, cancelling, canceling, called off, is off, are off,
        it's off, postponed, rained out, rained off, rainout, washed out, snowed out, scrapped,
        bye, not happening, not going ahead, no longer, will not meet, won't meet, not meeting,
        will not run, won't run, not running, will not be held, will not take place,
        isn't happening, won't be going ahead, will not go ahead, does not meet, not having,
        not be having, won't be having, isn't on, is not on, won't be any, will not be any,
        won't be a, isn't running, won't happen, on hold""",
    Cue.WITHDRAWAL: """never mind, nevermind, nvm, scratch that, another time, rain check,
        forget it, let's skip, have to cancel, need to cancel, let's cancel, call it off""",
    Cue.COMMITMENT: "have, has, got",
    Cue.CHECK_OUT: "check out, check-out, checkout",
    Cue.REQUEST: "please, arrive by, early, should arrive, to arrive",
    Cue.DECLINE: """can't do, cant do, can't make, cant make, cannot make, can't come, cant come,
        won't work, wont work, doesn't work, doesnt work, does not work, no good, is out, is bad,
        not free, i'm busy, we're busy, are busy, is busy, is full, fully booked, is tricky,
        is tough, won't make, won't be able, doesn't suit, unavailable, can't, cant, i'm working,
        im working, not great, not good, no can do""",
    Cue.CLOSURE: """no school, no classes, closed, closure, no preschool, no daycare, no nursery,
        no kindergarten, no kinder, no childcare, no aftercare, no students, close early,
        closes early, closing early, off school""",
    Cue.DEADLINE: """due, deadline, rsvp, no later than, closes, expires, last day to, cutoff,
        entries close, orders close, applications close, bookings close, sign-ups close,
        signups close, registrations close, nominations close""",
    Cue.PAST: """was, were, had, did, went, came, won, lost, beat, drew, scored, raised, took, saw,
        enjoyed, loved, visited, attended, joined, played, helped, travelled, traveled, celebrated,
        collected, performed, competed, hosted, started, began, ended, opened, arrived, turned,
        finished, completed, delivered, shipped, happened, missed, earned, spent, learned, ran,
        thank you to, thanks to, thank you for, thanks for, congratulations, congrats, well done,
        ago, last year, past visits, charged, gave, amount paid, he got, she got""",
    Cue.FUTURE: """will, we'll, i'll, is, are, it's, going to, upcoming, coming, next, booked,
        scheduled, confirmed, see you, due, wondering, thinking, hoping, booking, registering,
        signing up, tomorrow, we're, you're, i'm, we've, has, have, please, join""",
    Cue.OPENING_HOURS: """hours, opening times, is open, are open, we're open, now open, lines open,
        open daily, open from, office open, shop open, staffed, in the office, call us,
        reach us, contact us, customer service, helpline, front desk, office:, walk-ins, phones""",
    Cue.DEFAULT: "all, each, every, both, unless, always, everything",
    Cue.PROPOSAL: """how about, what about, how's, hows, could do, can do, can we do, could we do,
        works, suits, let's do, lets do, let's say, it is, see you, deal""",
    Cue.TENTATIVE: """maybe, might, possibly, probably, tentative, tentatively, perhaps,
        sometime""",
    Cue.CONTINGENCY: """if it rains, in case of, in the event of, if cancelled, if canceled,
        backup date, back-up date, snow date, if wet, if the weather""",
    Cue.CONDITION: """to cancel, free cancellation, cancellation policy, cancellation fee,
        cancellations, cancel by, cancel before, if you need to, if you can't, if you cannot,
        if unable, must be cancelled, must be canceled""",
    Cue.NO_TIME: "all day, all-day, whole day, tbd, tba, tbc",
    Cue.SAME_TIME: "same time, same times",
    Cue.LENGTH: """lasts, last, takes, take, runs, run, duration, length, long, allow, be about,
        running time, run time, runtime, reserved for, booked for, plan for, plan on, expect""",
    Cue.DEPARTURE: "depart, departs, departing, departure, dep, leaves, leave, leaving, flight",
    Cue.ARRIVAL: "arrive, arrives, arriving, arrival, arr, lands, landing, gets in",
}

# "No" before an event noun cancels nothing when one of these is near: "no booking required".
NON_CANCELLING_WORDS = split_words(
    """required needed necessary experience day fee fees payment deposit call calls photos uniform
    uniforms bus buses lunch homework parking problem worries rush later"""
)

# "No" before one of these nouns is a closure, which is an event.
CLOSED_NOUNS = split_words(
    "school classes daycare preschool nursery kindergarten kinder childcare aftercare students"
)

# In these pairs, neither word starts a cue.
FALSE_CUE_PAIRS = split_pairs(
    """due to, ok bye, okay bye, thanks bye, you bye, good bye, bye bye, bye for, can't wait,
    cant wait, can't forget, cant forget, can't believe, can't miss, cant miss, end of,
    start of, skip the, lost and, lost property"""
)

# Before its first date, these make a change permanent: "starting Feb 8".
EFFECTIVE_WORDS = split_words("starting beginning commencing effective from")
