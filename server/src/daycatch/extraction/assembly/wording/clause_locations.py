"""Chooses the location among the phrases of a clause."""

from daycatch.extraction.assembly.wording.phrases import Phrase, PhraseKind
from daycatch.extraction.assembly.wording.venues import (
    find_destination,
    format_venue,
    is_address,
    is_venue_name,
    is_venue_noun,
)
from daycatch.extraction.lexicon.grammar import FUNCTION_WORDS, HONORIFICS
from daycatch.extraction.lexicon.venues import NON_VENUES
from daycatch.extraction.tokens import Tokens, get_word, join_text
from daycatch.extraction.words import is_sentence

FALLBACK_LOCATION_TOKEN_COUNTS = range(2, 6)
_NON_NAME_STARTS = (HONORIFICS | FUNCTION_WORDS | NON_VENUES) - {"the"}


def find_location(clause: Tokens, venues: list[Phrase], others: list[Phrase]) -> str | None:
    """Prefer "at X" to a phrase that only looks like a venue. Append the address after either.

    `venues` are the phrases with a preposition, and `others` the text outside the title.
    """
    unmarked = {
        phrase.start: phrase
        for phrase in others
        if is_venue_name(phrase.tokens) and get_word(clause, phrase.end) != ":"
    }
    is_in_sentence = is_sentence(clause)
    names = [(item, format_venue(item.tokens, is_in_sentence=is_in_sentence)) for item in venues]
    names += [(phrase, join_text(phrase.tokens)) for phrase in unmarked.values()]
    if not is_in_sentence:
        # In the row "at Mets - Riverside Park", the name after "at" is a team.
        names.sort(key=lambda pair: _may_be_team(pair[0]) and get_word(clause, pair[0].end) != ",")
    for phrase, name in names:
        if name:
            return _append_detail(name, get_word(clause, phrase.end), unmarked.get(phrase.end + 1))
    return find_destination(clause)


def find_host(venues: list[Phrase]) -> str | None:
    return next((join_text(phrase.tokens[1:]) for phrase in venues if _may_be_team(phrase)), None)


def find_fallback_location(clause: Tokens, phrases: list[Phrase]) -> str | None:
    names = (phrase for phrase in reversed(phrases) if clause[phrase.start - 1].word != "(")
    return next(
        (join_text(name.tokens) for name in names if _is_capitalized_name(name.tokens)), None
    )


def _append_detail(name: str, separator: str, detail: Phrase | None) -> str:
    if detail and (separator in (",", "(", "-") or is_address(detail.tokens)):
        return f"{name}, {join_text(detail.tokens)}"
    return name


def _may_be_team(phrase: Phrase) -> bool:
    has_preposition = phrase.kind is PhraseKind.VENUE and phrase.tokens[0].word != ":"
    return has_preposition and not any(map(is_venue_noun, phrase.tokens))


def _is_capitalized_name(tokens: Tokens) -> bool:
    first, last = tokens[0], tokens[-1]
    if first.word in _NON_NAME_STARTS or last.word in NON_VENUES:
        return False
    is_capitalized = first.text[0].isupper() and not last.text[0].islower()
    return is_capitalized and len(tokens) in FALLBACK_LOCATION_TOKEN_COUNTS
