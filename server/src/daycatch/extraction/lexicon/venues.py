"""Nouns that name streets, venues and businesses."""

from daycatch.extraction.lexicon.entries import split_words

STREET_NOUNS = split_words(
    """street st road rd avenue ave boulevard blvd lane ln drive dr way court ct place pl terrace
    tce crescent cres close circle parkway pkwy pike highway hwy parade pde square trail row
    loop"""
)

VENUE_NOUNS = split_words(
    """park field pitch oval court rink arena stadium diamond ground grounds complex pool gym
    gymnasium fieldhouse dojo studio center centre ctr hall auditorium theater theatre amphitheater
    cinema cafeteria canteen library room rm classroom lab lobby foyer office commons mpr lounge
    playground blacktop courtyard quad lawn garden terrace patio pavilion clubhouse boathouse barn
    ballroom school elementary primary academy college university campus hs preschool church chapel
    cathedral temple synagogue mosque hospital surgery clinic pediatrics dentistry orthodontics
    museum zoo aquarium gallery farm orchard ranch beach lake reserve preserve meadow woods
    trailhead campground fairgrounds restaurant cafe café diner pizzeria bakery grill bistro pub
    hotel inn lodge resort house mall plaza store shop salon airport station terminal ymca y
    building annex lot alley entrance suite shelter turf natatorium sportsplex rec high middle dome
    bay hub dojang cottage cabin pier marina wharf square gardens estate manor castle vineyard
    winery brewery tavern kitchen bar arms stables range lanes institute conservatory outpatients
    ward nursery daycare quadrangle atrium clubrooms"""
)

VIDEO_SERVICES = split_words("zoom teams skype webex facetime")

# After "at" or "Where:", these name no physical location.
NON_VENUES = VIDEO_SERVICES | split_words(
    """home away h a online virtual phone tbd tba tbc least latest earliest once all lunch recess
    pickup dismissal noon night risk work end start cost ours mine yours theirs"""
)

# Nouns that end the name of a practice or business, which is where its appointments are.
PRACTICE_NOUNS = split_words(
    """clinic dental dentistry orthodontics pediatrics surgery hospital salon veterinary
    optometry"""
)

BUSINESS_NOUNS = PRACTICE_NOUNS | split_words(
    """club dentist orthodontist vet therapy physio market coffee bbq camp church reception play"""
)

# Alone, these name the venue that a family goes to every day, which needs no location.
OWN_VENUES = split_words("school daycare nursery preschool")
