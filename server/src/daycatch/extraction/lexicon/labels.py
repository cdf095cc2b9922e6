"""Labels of form fields, email headers and table columns."""

from enum import StrEnum, auto

from daycatch.extraction.lexicon.entries import index_phrases, split_entries, split_words


class Label(StrEnum):
    TITLE = auto()
    SUBJECT = auto()
    WHEN = auto()
    END = auto()
    ARRIVAL = auto()
    LOCATION = auto()
    OPPONENT = auto()
    TEAM = auto()
    NOTES = auto()
    SENDER = auto()
    RECIPIENT = auto()
    SENT = auto()
    DETAIL = auto()


FIELD_LABELS = index_phrases(
    {
        Label.TITLE: """what, event, event name, title, service, activity, class, course, program,
            programme, appointment type, visit type, type, reason, reason for visit, topic,
            treatment, procedure, occasion, movie, film""",
        Label.SUBJECT: "subject, re",
        Label.WHEN: """when, date, dates, day, days, time, times, date and time, date & time,
            date / time, day / time, day & time, start time, appointment date, appointment time,
            event date, duration, length, day and time, days & times,
            dates & times""",
        Label.END: "end time, end date, finish time",
        Label.LOCATION: "where, location, venue, place, address, room, site, facility",
        Label.NOTES: "notes, details, instructions, what to bring, comments",
        Label.SENDER: "from",
        Label.RECIPIENT: "to, cc, bcc, reply - to",
        Label.SENT: "sent",
        Label.DETAIL: """phone, tel, fax, email, price, total, paid, ref, reference, organizer,
            organiser, host, guests, attendees, passenger, passengers, patient, provider, name,
            instructor, teacher, stylist, with, who, meeting id, passcode, seat, seats, status,
            ages, age, confirmation number, order number, student, participant, our ref, your ref,
            booking ref, order, receipt, account, guest, party size, cost, fee, balance, subtotal,
            tax, hospital number, patient number, nhs number, booking number, booking reference,
            date of letter, date of birth""",
    }
)

COLUMN_LABELS = FIELD_LABELS | index_phrases(
    {
        Label.TITLE: """exam, subject, paper, meet, game, match, matchup, fixture, session, call,
            description, item, club, lesson, rehearsal, camp, theme, show, assignment, sport""",
        Label.WHEN: """start, starts, from, begin, kick off, kick - off, kickoff, ko, k / o, due,
            due date, game time, tip - off, hours, first pitch""",
        Label.END: "end, ends, finish, to, until",
        Label.ARRIVAL: """arrive, arrival, arrive by, warm - up, warm up, warmup, warm - ups,
            call time, check - in, doors, bus, bus leaves, depart, dismissal, meet time, report""",
        Label.LOCATION: "field, court, rink, arena, gym, pitch, pool, ground, diamond, park",
        Label.OPPONENT: "opponent, opponents, opposition, opp, vs, v, versus, against",
        Label.TEAM: "home, away, home team, away team, visitor, visitors, team, group",
        Label.NOTES: "note, comment, snack, snacks, bring, uniform, jersey, kit, duty, volunteer",
        Label.DETAIL: """#, no, rd, rnd, round, wk, week, h / a, home / away, result, score, mark,
            cost, fee, game #, coach, grade, grades, level""",
    }
)

# Words that a messaging app prints beside a time.
RECEIPT_WORDS = split_words("read delivered seen sent edited received imessage sms")

# Words that mark a line as a publication's masthead.
MASTHEAD_WORDS = split_words(
    """newsletter news enews bulletin issue vol volume edition weekly update digest dispatch notes
    flyer memo folder gazette messenger"""
)

# A cell that starts with one of these words gives the row's status, whatever its column.
STATUS_WORDS = split_words("bye cancelled canceled postponed no")

# On a line of its own, each of these applies to the date or time on the next line.
STAGE_LABELS = split_entries(
    """check - in, check in, checkin, check - out, check out, checkout, depart, departs, departure,
    arrive, arrives, arrival, starts, ends, doors, previous, previously, was, now, new"""
)

FREE_DAY_WORDS = split_words("off none nothing free rest")


REACTION_WORDS = split_words("liked loved disliked laughed emphasized emphasised questioned")
