"""Function words, by the role that they play around an event's name."""

from daycatch.extraction.lexicon.entries import split_words
from daycatch.extraction.lexicon.verbs import SCHEDULING_VERBS, SENTENCE_VERBS

RANGE_WORDS = split_words("- ~ → to til till until untill thru through")
LIST_WORDS = split_words(", and & + /")
TIME_PREPOSITIONS = split_words("at @ around by from until til till before after about ~")
ARTICLES = split_words("a an the our your my their his her its this that these those some any")
PREPOSITIONS = split_words(
    """at in on of for to from by with w w/ about around between until til till thru through during
    before after into over as per via within since"""
)
CONJUNCTIONS = split_words("and or but so then also plus because if when while as though unless")

PRONOUNS = split_words(
    """i i'm im i'll i've ive i'd me we we're we'll we've we'd us you u you're youre you'll you've
    you'd ya he he's he'll he'd him she she's she'll she'd it it's it'll they they're they'll
    they've them there there's theres that's thats here's let's lets who who's what what's which
    anyone someone everyone everybody"""
)
AUXILIARIES = split_words(
    """is are was were be been being will would shall should can could must might has have had
    do does did isn't aren't wasn't won't wont can't cant cannot couldn't don't dont doesn't didn't
    haven't hasn't"""
)

# A clause that has one of these words is a sentence, not a fragment such as a note or a row.
SENTENCE_WORDS = PRONOUNS | AUXILIARIES | split_words("please pls plz")

# Words that are never part of a title's first or last position, and name no topic.
FILLER_WORDS = split_words(
    """hi hey hiya hello dear ok okay oh um uh er erm hmm ah yes yeah yep yup yea sure nope well
    right just really very also too still already actually officially finally lastly again now soon
    only maybe probably definitely hopefully perhaps please pls plz thanks thank thx ty sorry oops
    lol omg btw fyi ps psa ugh yay wow haha xx xo x reminder reminders remember forget friendly
    quick heads note important update updated confirming confirmation confirm perfect great good
    fine lovely cool awesome grand brilliant sounds works suits better best instead then sharp ish
    approx approximately promptly inclusive here how where why same usual normal regular time times
    date dates next upcoming every each all both not tbd tba tbc re fw fwd wait meant mean
    correction make anyway otherwise noted unless originally previously said says like either
    repeat repeats repeating recurring except excluding skip onwards abt kindly warmly cordially
    completed am duration length everything ur k np yo gotta much itself invitation
    following hours busy future thing things chance bunch sadly unfortunately"""
)

# Who a message addresses, and where it asks to put the event.
AUDIENCE_WORDS = split_words(
    """families parents carers guardians students pupils children child child's kids everyone
    everybody folks guys friends players calendar calendars diary diaries"""
)

# A period after one of these does not end a sentence.
NAME_ABBREVIATIONS = split_words("mr mrs ms mx dr st mt ft prof rev fr sr jr vs v gr rm ste approx")
HONORIFICS = split_words("mr mrs ms mx miss dr coach principal prof")

# A word from another language that is not also an English word.
FOREIGN_WORDS = split_words(
    """el los las del una para por con que es y en de la le les des du et est pour avec une à au
    nous vous der das und ist für mit uhr wir il di che alle não às uma het een van lunes martes
    miércoles jueves viernes sábado domingo mañana lundi mardi mercredi jeudi vendredi samedi
    dimanche demain montag dienstag mittwoch donnerstag freitag samstag sonntag morgen"""
)

FUNCTION_WORDS = ARTICLES | PREPOSITIONS | CONJUNCTIONS | SENTENCE_WORDS
NON_TOPIC_WORDS = FUNCTION_WORDS | SCHEDULING_VERBS | FILLER_WORDS | SENTENCE_VERBS | AUDIENCE_WORDS

# Words that may stand between a cue and its date or time: "doors will open at 6".
LINKING_WORDS = split_words(
    """: , - ( @ on at the is are was by from for be will open opens time around about date of week
    · • ⋅ | begins starts booked scheduled planned set"""
)

# After "p.m." or "Sat.", these words show that the sentence goes on.
SENTENCE_CONTINUATIONS = split_words(
    """( ) | : @ at in on to and or from for with until till through thru sharp daily every each
    starting beginning next"""
)

UNFINISHED_LINE_ENDINGS = split_words(
    "the an our your at on from to of for with by and until through between will be is are & -"
)

# Words of a request to the app: "please add ... to my calendar".
COMMAND_WORDS = split_words(
    """add put schedule remind calendar calendars diary mark save got join coming want wanna"""
)

GREETINGS = split_words("hi hey hiya hello dear thanks cheers")

# Filler words that can also begin or end a name: "Great Pumpkin Run", "Rhyme Time".
NAME_MODIFIERS = split_words("great good fine best all time well run moving running start")

ADDITION_WORDS = split_words("and also plus then & afterwards afterward")
DENIALS = split_words("no nope nah wait")

# Near a weekday, these words show that a sentence announces something.
ANNOUNCING_WORDS = split_words("is are have has will i'm we're we'll i'll going need needs forget")

# A sentence that starts with one of these words names its event only after the first comma.
INTRODUCTORY_WORDS = split_words("as because since if for to in with due after although while when")


REASON_WORDS = split_words("due because bc as for , - (")


ARRIVAL_WORDS = split_words("arrive arrives arriving arrival arr lands")
