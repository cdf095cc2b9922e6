"""Nouns that name events and their parts. Plurals are derived."""

from daycatch.extraction.lexicon.entries import split_pairs, split_words

# These name an event but need a qualifier to make a title: "Dental appointment".
GENERIC_EVENT_NOUNS = split_words(
    """appointment appt apt booking reservation visit session event class lesson meeting day night
    evening morning afternoon week weekend slot table rsvp deadline register registration
    program programme course activity stay eve"""
)

ACTIVITY_NOUNS = split_words(
    """soccer football footy basketball bball baseball softball tball volleyball netball hockey
    lacrosse rugby cricket tennis golf swim swimming diving gymnastics tumbling cheer wrestling
    track athletics karate judo taekwondo jitsu boxing fencing skating skate skiing ski climbing
    riding rowing sailing bowling camogie hurling gaa yoga pilates zumba spin ballet dance tap jazz
    piano violin cello guitar drums flute clarinet trumpet choir chorus band orchestra drama art
    pottery chess coding robotics lego debate scouts cubs beavers brownies guides rainbows tutor
    tutoring kumon daycare playgroup storytime pickleball badminton nippers auskick music ceramics
    cooking baking sewing painting archery surfing parkour capoeira futsal polo squash spanish
    french mandarin"""
)

EVENT_NOUNS = (
    GENERIC_EVENT_NOUNS
    | ACTIVITY_NOUNS
    | split_words(
        """practice practise prac training game match fixture scrimmage tournament tourney tryout
        trial playoff final semifinal championship invitational classic cup race relay marathon
        regatta gala jamboree derby clinic camp campout camping workshop seminar webinar conference
        interview orientation induction tour assembly ceremony graduation commencement promotion
        concert recital rehearsal audition performance show showcase play musical production
        matinee nativity pantomime panto pageant parade festival fest fair fayre fete carnival
        bazaar market sale auction raffle fundraiser drive thon exhibition expo presentation
        competition contest bee olympiad quiz trivia bingo party birthday bday anniversary wedding
        shower reception reunion funeral memorial baptism christening communion mitzvah mass
        service celebration social mixer gathering meetup playdate sleepover disco prom homecoming
        breakfast brunch lunch luncheon dinner supper tea coffee drinks picnic potluck bbq barbecue
        cookout feast banquet sizzle trip excursion incursion outing residential retreat hike walk
        vacation holiday break recess flight train ferry cruise movie film screening fireworks
        campfire bonfire hunt dentist dental doctor gp pediatrician paediatrician ortho
        orthodontist optometrist optician dermatologist vet physio therapy therapist counseling
        checkup physical exam test assessment evaluation eval consult consultation review cleaning
        filling scan ultrasound mri bloodwork vaccine vaccination immunisation immunization shot
        jab haircut grooming groomer massage fitting photo picture pics portrait retake pickup
        dropoff carpool dismissal release closure closed inset delivery installation install
        inspection repair plumber electrician cleaner sitter babysitter babysit babysitting nanny
        call facetime club council committee pta pto agm volunteering duty shift cleanup kickoff
        launch opening rally roundup swap wash booth payment fee deposit balance tuition dues subs
        rent bill form slip application order enrollment enrolment signup homework project essay
        report assignment renewal entry replacement maintenance groom trot lighting removal
        estimate pay consent challenge blitz testing hearing forum summit conf mtg spectacular
        extravaganza bash blast fiesta jubilee mingle soiree sendoff farewell dedication blessing
        vigil procession carol caroling trick tailgate outreach readathon walkathon qualifier
        regional sectional doubleheader opener shootout adjustment extraction injection referral
        intake photoshoot tasting sledding viewing talk lecture demo awards sing singalong mot
        iep delay"""
    )
)

# Two-word names whose words do not name an event alone.
EVENT_WORD_PAIRS = split_pairs(
    """open house, open gym, no school, half term, oil change, pick up, drop off, check up,
    follow up, sign up, clean up, dress up, catch up, make up, meet up, lock in, fun run,
    color run, colour run, get together, swim meet, track meet, home meet, dual meet, country meet,
    the meet, meet the, back to, night out, day off, play date, date night, story time, rhyme time,
    run through, time trial, trunk or, trick or, working bee, students return, pupils return,
    moving up, well check, well visit, well child, moving day, all star, set up, move in,
    office hour, kwon do, relay meet, walk in, running club, run club, t ball, tee ball, x ray,
    tune up, schedule pickup, sing along, holiday shop, santa shop, gingerbread house,
    haunted house, escape room, petting zoo"""
)

# Words that begin an instruction, which belongs in the notes.
NOTE_WORDS = split_words("bring byo wear pack arrive doors gates cost tickets admission")

VERSUS_WORDS = split_words("vs v versus against")

# Event nouns that can also be part of a contact's name.
PERSON_NOUNS = split_words("sitter babysitter nanny")

# Nouns for a stage of an event, whose time belongs to that event: "kickoff 10am".
START_NOUNS = split_words("kickoff pickup dropoff registration show ceremony performance")

# Nouns for the period that a series covers.
PERIOD_NOUNS = split_words("season term session semester block series")
VACATION_NOUNS = split_words("break halfterm holiday")

# Nouns that a sports schedule uses for one kind of event.
MATCH_NOUNS = VERSUS_WORDS | split_words(
    """game match fixture race round final semifinal playoff championship scrimmage cup kickoff
    doubleheader"""
)

# Plural nouns for the meetings of a series: "classes run March 9 - May 13".
SERIES_NOUNS = split_words("classes lessons clubs practices sessions rehearsals activities")

# Words for a stage or season. A phrase that has no other words is not the event's name.
STAGE_WORDS = split_words(
    """doors gates open opens arrives arriving arrival depart departs departing departure leaves
    boarding check warm warmup warmups ups kick kickoff ko curtain previous new old original spring
    summer fall autumn winter"""
)

# A number after one of these nouns counts it or gives its level: "Game 4", "Ballet 2".
NUMBERED_EVENT_NOUNS = (
    GENERIC_EVENT_NOUNS
    | ACTIVITY_NOUNS
    | split_words("game match race test exam quiz payment flight train rehearsal show camp project")
)

SHOW_NOUNS = split_words("show performance play musical concert recital matinee production")

LOGISTICS_WORDS = STAGE_WORDS | split_words("drop dropoff pick pickup collect collection")

COURSE_NOUNS = PERIOD_NOUNS | split_words(
    "course class lesson program programme camp clinic league workshop club"
)


# An event with one of these nouns lasts until its pickup.
STAY_NOUNS = split_words("dropoff sleepover campout")


# A sentence with one of these says how to join a call.
ACCESS_WORDS = split_words("id passcode")


# In a column of opponents, a cell that ends with one of these names the event instead.
COMPETITION_NOUNS = split_words("championship tournament invitational playoff final jamboree")
