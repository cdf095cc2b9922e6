"""Words that mark a list by day as a menu."""

from daycatch.extraction.lexicon.entries import split_words

MENU_WORDS = split_words("menu menus entree entrees entrée meals lunches dinners")

# Event nouns that also describe a dish: "BBQ chicken", "breakfast for lunch".
MEAL_NOUNS = split_words("breakfast brunch lunch dinner supper picnic bbq barbecue")

FOOD_WORDS = split_words(
    """pizza taco tacos burrito burritos quesadilla nachos pasta spaghetti lasagna lasagne macaroni
    noodles rice curry chili soup stew salad sandwich sandwiches burger burgers cheeseburger
    hamburger chicken nuggets beef pork turkey ham sausage sausages meatballs roast fish cheese
    eggs pancakes waffles potato potatoes fries chips beans veggie vegetables fruit yogurt corn
    peas carrots broccoli"""
)
