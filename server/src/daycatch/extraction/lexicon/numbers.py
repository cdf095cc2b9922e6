"""Number words, and the words that show a number to be neither a date nor a time."""

from daycatch.extraction.lexicon.entries import split_words
from daycatch.extraction.nodes import Number, Ordinal

_CARDINALS = """one two three four five six seven eight nine ten eleven twelve thirteen fourteen
    fifteen sixteen seventeen eighteen nineteen twenty"""
_ORDINALS = """first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
    thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"""

NUMBER_WORDS = {
    **{word: Number(value) for value, word in enumerate(_CARDINALS.split(), start=1)},
    "thirty": Number(30),
    "forty": Number(40),
    "fourty": Number(40),
    "fifty": Number(50),
    "sixty": Number(60),
    "ninety": Number(90),
}

ORDINAL_WORDS = {
    **{word: Ordinal(value, is_word=True) for value, word in enumerate(_ORDINALS.split(), start=1)},
    "thirtieth": Ordinal(30, is_word=True),
}

# The number after one of these words identifies something: "room 12", "ages 5-7".
NUMBER_LABELS = split_words(
    """age ages aged grade grades gr year years yr yrs room rooms rm suite ste apt unit field fields
    court courts pitch rink diamond lane gate terminal platform building bldg level levels stage
    studio week wk term round rd troop pack den bus route page pages pg pp chapter chapters ch
    size sizes aisle bay row rows seat seats table site ext extension option number issue vol
    volume version bars measures verse verses section group division pod sheet lot door floor
    locker code combo pin score scored won lost drew u k turning turns turned"""
)

# "3/4" is not a date after a fraction label or before a measure.
FRACTION_LABELS = split_words(
    "grade grades gr year years yr size sizes ages combo scored got went youth rated"
)
MEASURE_NOUNS = split_words(
    """cup cups tsp tbsp teaspoon teaspoons tablespoon tablespoons oz lb lbs pound pounds kg g mg ml
    gal gallon gallons inch inches ft feet foot cm mm km mile miles mph degrees percent dollars
    bucks euro euros quid cents gb mb stick tank size price stars"""
)

# The number before one of these words is an amount: "2-3 people".
COUNTED_NOUNS = MEASURE_NOUNS | split_words(
    """people kids children students adults guests players families volunteers chaperones teams
    tickets spots spaces places seats points goals laps items books pages boxes bags slices pieces
    servings likes comments olds each things thing"""
)
