"""Verbs, by what they say about the event beside them."""

from daycatch.extraction.lexicon.entries import split_words

# Verbs that join an event's name to its date: "the fair runs from".
SCHEDULING_VERBS = split_words(
    """starts start starting begins begin beginning commences commencing runs run running takes
    held happening happens scheduled rescheduled booked confirmed set planned meets rehearses
    resumes continues carries returns kicks ends finishes lasts moved moves moving changed
    pushed bumped switched shifted postponed cancelled canceled locked slated due goes move
    reschedule locking follows"""
)

# Words that end a name inside a sentence, although a fragment may use them: "get haircut".
SENTENCE_VERBS = split_words(
    """join invite invited invites inviting come coming comes attend attending host hosting hosts
    hold holding having go going gonna get got gets getting take taking need needs want wants wanna
    love hope hoping know knows think thinking see look looking looks forward mark save plan
    planning announce pleased delighted excited thrilled happy glad proud remind let tell told
    found heard called put add offer offering celebrate celebrating welcome encouraged asked ask
    expect expected required supposed able free available ready send sent return returned submit
    submitted bring give giving making made use keep stay miss help try like meet leave arrive
    receive received paid may place down out up back off presents compete present provided reserved
    wondering fancy visiting thought missed swing stop pop grab lead organizing organising
    throwing head arranged enrolled registered change remain remains along signed"""
)

# The event is the object of these verbs, not their subject.
HOSTING_VERBS = split_words(
    """has have having got host hosts hosting hold holding offer offering lead present organizing
    organising throwing"""
)

# Words that end in "ed" without putting their sentence in the past.
TENSELESS_WORDS = split_words("invited excited wanted signed closed dismissed need needed red bed")

MODAL_VERBS = split_words("may might could can cannot not")

TRANSACTION_VERBS = split_words("paid received charged billed invoiced refunded ordered purchased")

IRREGULAR_PAST_VERBS = split_words("brought made sold sang swam met built wore led flew found")

INVITATION_VERBS = split_words("come join invited invite drop enjoy cheer")

# After one of these verbs, "in" introduces no venue.
PARTICLE_VERBS = split_words("drop walk check sign put book pencil turn hand send")
