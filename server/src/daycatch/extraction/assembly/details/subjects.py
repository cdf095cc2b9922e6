"""Adds to a title the team, activity or person that the text names elsewhere."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import (
    Surroundings,
    is_heading,
    is_roster_heading,
)
from daycatch.extraction.assembly.details.title_format import (
    capitalize_first,
    format_subject,
    format_title,
)
from daycatch.extraction.assembly.metadata.timestamps import read_prefix
from daycatch.extraction.assembly.wording.venues import is_venue_name, is_venue_noun
from daycatch.extraction.lexicon.events import (
    ACTIVITY_NOUNS,
    GENERIC_EVENT_NOUNS,
    MATCH_NOUNS,
    VERSUS_WORDS,
)
from daycatch.extraction.lexicon.grammar import GREETINGS, HONORIFICS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.lexicon.menus import MENU_WORDS
from daycatch.extraction.lexicon.titles import SCHEDULE_NOUNS
from daycatch.extraction.lexicon.venues import NON_VENUES, PRACTICE_NOUNS
from daycatch.extraction.tokens import Tokens, get_token, has_word, join_text, list_words
from daycatch.extraction.words import is_topic_word, to_singular

MAX_QUALIFIED_WORD_COUNT = 8
MAX_PARTY_TITLE_WORD_COUNT = 3
TEAM_EVENT_NOUNS = MATCH_NOUNS | {"practice", "training", "tournament", "rehearsal"}


def name_away_match(candidate: Candidate) -> None:
    """Among rows such as "vs Comets", the "@ Hot Rods" of another row is an opponent."""
    host = candidate.first.description.host
    if host and candidate.event_nouns <= MATCH_NOUNS - VERSUS_WORDS and len(candidate.topic) <= 1:
        candidate.title = f"{candidate.title} at {host}" if candidate.event_nouns else f"at {host}"
        if candidate.location == host:
            own = candidate.first.description.title
            candidate.location = (
                join_text(own.tokens) if own and is_venue_name(own.tokens) else None
            )


def add_subject(block: Surroundings, headings: list[Mention], *, is_in_list: bool) -> None:
    candidate = block.candidate
    words = [to_singular(word) for word in candidate.title.lower().replace(".", "").split()]
    nouns = {word for word in words if not word.isdigit()}
    nearby = [*headings, *filter(is_heading, reversed(block.section))]
    is_row = is_in_list and not candidate.first.is_prose
    is_team_event = nouns - {"first", "last"} <= TEAM_EVENT_NOUNS
    has_team = is_row or any(map(_is_team_heading, headings))
    if words[0] in VERSUS_WORDS | {"at", "@"} or (is_team_event and has_team):
        _prefix_title(candidate, _list_names(nearby))
        candidate.title = capitalize_first(candidate.title)
    elif nouns <= GENERIC_EVENT_NOUNS:
        senders = [item for item in block.above if item.line.label is Label.SENDER]
        names = [_read_sender(candidate), *_list_names(nearby + senders)]
        if not _prefix_title(candidate, names) and candidate.location:
            candidate.title = f"{candidate.title} at {candidate.location}"
    elif is_row and candidate.names_event and not candidate.event_nouns:
        subject = _choose_subject(candidate, _list_names(list(filter(_is_list_heading, nearby))))
        candidate.title = f"{subject}: {candidate.title}" if subject else candidate.title


def add_person(candidate: Candidate) -> None:
    """Keep the name of a row such as "Mr. Diaz - Tuesday 4:10", whose title is its heading."""
    own = candidate.last.description.title
    if (
        own
        and own.tokens[0].word in HONORIFICS
        and not (candidate.event_nouns or candidate.last.is_prose)
    ):
        name = join_text(own.tokens)
        if own.tokens[-1].word not in candidate.title.lower():
            candidate.title = f"{candidate.title} with {name}"


def add_attendee(candidate: Candidate) -> None:
    """Keep the child of "Conference 4:20 room 12 (Leo)"."""
    tokens = candidate.last.tokens
    opening, name, closing = (get_token(tokens, len(tokens) - offset) for offset in (3, 2, 1))
    if (opening.word, closing.word) != ("(", ")") or name.node or not is_topic_word(name):
        return
    is_venue = name.word in NON_VENUES or is_venue_noun(name)
    if name.is_capitalized and not is_venue and name.word not in candidate.title.lower():
        candidate.title = f"{candidate.title} ({name.text})"


def add_practice(candidate: Candidate) -> None:
    """Keep the sender of "Riverside Pediatrics: Ava has an appointment"."""
    sender = _read_sender(candidate)
    is_practice = len(sender) > 1 and sender[-1].word in PRACTICE_NOUNS
    title = candidate.title.lower()
    if is_practice and title.endswith("appointment") and sender[-1].word not in title:
        candidate.title = f"{candidate.title} at {format_title(sender)}"


def add_sender_to_count(candidate: Candidate) -> None:
    """Keep the sender of "Library: 3 items are due"."""
    if candidate.title.split()[0].isdigit() and (sender := _read_sender(candidate)):
        candidate.title = f"{format_title(sender)}: {candidate.title}"


def add_birthday_child(block: Surroundings) -> None:
    """Under "Oliver is turning 5!", the "pool party" is Oliver's."""
    candidate, title = block.candidate, block.candidate.title.lower()
    names = (_find_birthday_child(mention.tokens) for mention in [*block.above, candidate.first])
    name = next(filter(None, names), None)
    if name is None:
        return
    if "party" not in title and "birthday" not in title:
        candidate.title = candidate.title if candidate.event_nouns else f"{name}’s birthday party"
    elif name.lower() not in title and len(title.split()) <= MAX_PARTY_TITLE_WORD_COUNT:
        candidate.title = f"{name}’s {title}"


def _read_sender(candidate: Candidate) -> Tokens:
    """Return the words before the line's colon, unless they are a greeting: "Hi! Quick recap:"."""
    prefix = read_prefix(candidate.first.line.tokens)
    return () if has_word(prefix, GREETINGS) else prefix


def _find_birthday_child(tokens: Tokens) -> str | None:
    for name, verb, participle in zip(tokens, tokens[1:], tokens[2:], strict=False):
        if (verb.word, participle.word) == ("is", "turning") and is_topic_word(name):
            return name.text.capitalize()
    return None


def _is_team_heading(mention: Mention) -> bool:
    """Accept "Spring Soccer U8" and "Hawks Winter Schedule"."""
    names_activity = bool(mention.description.event_nouns & ACTIVITY_NOUNS)
    return names_activity or has_word(mention.tokens, {"schedule", "fixtures"})


def _is_list_heading(mention: Mention) -> bool:
    """Whether `mention` says what every row is: "Snack schedule", "Games:"."""
    words = list_words(mention.tokens)
    has_plural = any(word in SCHEDULE_NOUNS or to_singular(word) != word for word in words)
    is_list = is_roster_heading(mention) or has_word(mention.tokens, MENU_WORDS)
    return is_list or (has_plural and bool(mention.description.specific_nouns))


def _list_names(headings: list[Mention]) -> list[Tokens]:
    """Return the titles of `headings`: first those that name an activity, then any event."""

    def rank_heading(mention: Mention) -> tuple[bool, bool]:
        nouns = mention.description.specific_nouns
        return not nouns & ACTIVITY_NOUNS, not nouns

    others = [item for item in headings if not item.description.event_nouns & VERSUS_WORDS]
    titles = [mention.description.title for mention in sorted(others, key=rank_heading)]
    return [title.tokens for title in titles if title]


def _choose_subject(candidate: Candidate, names: list[Tokens]) -> str | None:
    for subject in map(format_subject, names):
        is_short = len(f"{subject} {candidate.title}".split()) <= MAX_QUALIFIED_WORD_COUNT
        if is_short and subject.lower() not in candidate.title.lower():
            return subject
    return None


def _prefix_title(candidate: Candidate, names: list[Tokens]) -> bool:
    """Turn "Practices" into "Soccer practice", and return whether one of `names` fitted."""
    subject = _choose_subject(candidate, names)
    if subject:
        first_word, *other_words = candidate.title.split()
        noun = to_singular(first_word.lower())
        nouns = [] if subject.lower().endswith(f" {noun}") else [noun]
        candidate.title = " ".join([subject, *nouns, *other_words])
    return subject is not None
