"""Whether two titles name the same event.

Words must match exactly: a missed duplicate still shows as a conflict, while a false one
("Daniel swim", "Daniela swim") would drop an event.
"""

import re
import unicodedata

MAX_EXTRA_WORD_COUNT = 2

_WORD_PATTERN = re.compile(r"[^\W_]+")
_POSSESSIVE_PATTERN = re.compile(r"['’]s?\b")
_OPPONENT_PATTERN = re.compile(r"\b(?:vs?|versus|against)\b(.+)", re.IGNORECASE)
_IGNORED_WORDS = frozenset(
    {"an", "and", "annual", "appointment", "appt", "at", "for", "in", "my", "of", "on"}
    | {"our", "the", "to", "v", "vs", "with"}
)
# With one of these words, a title names another event than it does without.
_DISTINGUISHING_WORDS = frozenset(
    {"no", "deadline", "due", "rsvp", "signup", "registration", "rehearsal", "setup", "volunteer"}
    | {"pickup", "dropoff"}
)
_PARTICLES = frozenset({"up", "off"})


def are_titles_similar(first: str, second: str) -> bool:
    shorter, longer = sorted([_list_keywords(first), _list_keywords(second)], key=len)
    if not shorter:
        return first.casefold() == second.casefold()
    extra_words = longer - shorter
    return (
        shorter <= longer
        and len(extra_words) <= MAX_EXTRA_WORD_COUNT
        and extra_words.isdisjoint(_DISTINGUISHING_WORDS)
    )


def have_same_opponent(first: str, second: str) -> bool:
    first_match, second_match = _OPPONENT_PATTERN.search(first), _OPPONENT_PATTERN.search(second)
    if first_match is None or second_match is None:
        return False
    return are_titles_similar(first_match[1], second_match[1])


def _list_keywords(title: str) -> set[str]:
    decomposed = unicodedata.normalize("NFKD", title.casefold())
    plain_text = "".join(char for char in decomposed if not unicodedata.combining(char))
    words: list[str] = []
    for word in _WORD_PATTERN.findall(_POSSESSIVE_PATTERN.sub("", plain_text)):
        if word in _PARTICLES and words:
            words[-1] += word
        elif word not in _IGNORED_WORDS:
            words.append(word.removesuffix("s") or word)
    return set(words)
