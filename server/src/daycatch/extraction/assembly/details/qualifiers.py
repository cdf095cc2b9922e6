"""Completes a title that says too little: "vs Comets", "Appointment", "Permission slips"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import Surroundings, is_heading
from daycatch.extraction.assembly.details.title_format import capitalize_first, format_subject
from daycatch.extraction.assembly.metadata.timestamps import read_prefix
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import (
    DEADLINE_TITLE_WORDS,
    GENERIC_EVENT_NOUNS,
    MATCH_NOUNS,
    MILESTONE_VERBS,
    SCHEDULE_NOUNS,
    VERSUS_WORDS,
)
from daycatch.extraction.lexicon.grammar import HONORIFICS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.tokens import join_text
from daycatch.extraction.words import is_topic_word, to_singular

MAX_QUALIFIED_WORD_COUNT = 8


def qualify_titles(blocks: list[Surroundings], headings: list[Mention]) -> None:
    has_matches = any(block.candidate.event_nouns & VERSUS_WORDS for block in blocks)
    main_title = cancelled_title = None
    for block in blocks:
        candidate = block.candidate
        if candidate.is_cancelled:
            cancelled_title = candidate.title = _format_cancelled(candidate.title)
            continue
        if cancelled_title and candidate.topic <= GENERIC_EVENT_NOUNS | {"new"} and candidate.topic:
            candidate.title = cancelled_title
        if has_matches:
            _name_away_match(candidate)
        if Cue.DEADLINE in candidate.cues:
            candidate.title = _format_deadline(candidate.title, main_title)
            continue
        if _needs_subject(candidate, is_in_list=len(blocks) > 2):
            candidate.title = _add_subject(candidate, _find_subject(block, headings))
        candidate.title = _add_person(candidate)
        candidate.title = _add_birthday_child(block)
        main_title = candidate.title = _add_milestone_verb(candidate)


def _name_away_match(candidate: Candidate) -> None:
    """Among rows such as "vs Comets", the "@ Hot Rods" of another row is an opponent."""
    host = candidate.first.description.host
    if (
        host
        and candidate.topic <= MATCH_NOUNS | {"away"}
        and not candidate.event_nouns & VERSUS_WORDS
    ):
        candidate.title = f"{candidate.title} at {host}" if candidate.event_nouns else f"at {host}"
        candidate.location = None if candidate.location == host else candidate.location


def _add_person(candidate: Candidate) -> str:
    """Keep the name of a row such as "Mr. Diaz - Tuesday 4:10" whose title is its heading."""
    tokens = candidate.first.tokens
    name = join_text(tokens[:2])
    is_person_row = tokens[0].word in HONORIFICS and not candidate.first.is_prose
    return (
        f"{candidate.title} with {name}"
        if is_person_row
        and name.lower() not in candidate.title.lower()
        and not candidate.event_nouns
        else candidate.title
    )


def _add_birthday_child(block: Surroundings) -> str:
    """Under "Oliver is turning 5!", the "birthday party" is Oliver's."""
    title = block.candidate.title
    for mention in [*block.above, block.candidate.first]:
        words = [token.word for token in mention.tokens]
        if "turning" in words[2:] and words[words.index("turning") - 1] == "is":
            name = mention.tokens[words.index("turning") - 2]
            if not is_topic_word(name) or f"{name.word}'s" in title.lower().replace("’", "'"):
                return title
            is_party = any(word in title.lower() for word in ("party", "birthday"))
            return (
                f"{name.text}’s {title.lower() if is_party and len(title.split()) <= 3 else 'birthday party'}"
                if is_party or not block.candidate.event_nouns
                else title
            )
    return title


def _format_cancelled(title: str) -> str:
    """The event that "No piano" cancels is "Piano"."""
    first_word, _, rest = title.partition(" ")
    return capitalize_first(rest) if rest and first_word.lower() in ("no", "cancel") else title


def _format_deadline(title: str, main_title: str | None) -> str:
    words = title.lower().split()
    if words[0] == "rsvp":
        return f"RSVP for {main_title}" if main_title and len(main_title.split()) <= 5 else title
    return title if DEADLINE_TITLE_WORDS.intersection(words) else f"{title} due"


def _needs_subject(candidate: Candidate, *, is_in_list: bool) -> bool:
    words = candidate.title.lower().replace(".", "").split()
    if words[0] in VERSUS_WORDS | {"at", "@"}:
        return True
    if all(word in GENERIC_EVENT_NOUNS or not word.isalpha() for word in words):
        return True
    is_row = is_in_list and not candidate.first.description.is_sentence
    is_bare_match = all(word in MATCH_NOUNS | {"practice"} or not word.isalpha() for word in words)
    return is_row and (is_bare_match or (candidate.names_event and not candidate.event_nouns))


def _find_subject(block: Surroundings, headings: list[Mention]) -> str:
    """Return the team, activity or business that the text around the candidate names."""
    candidate = block.candidate
    mentions = [*headings, *filter(is_heading, reversed(block.section))]
    named = [
        mention
        for mention in mentions
        if mention.description.event_nouns - GENERIC_EVENT_NOUNS - VERSUS_WORDS
    ]
    if not candidate.event_nouns and candidate.names_event:
        mentions, named = [], [item for item in named if _is_list_heading(item)]
    senders = [item for item in block.above if item.line.label is Label.SENDER]
    titles = [mention.description.title for mention in [*named, *mentions, *senders]]
    names = [title.tokens for title in titles if title]
    if prefix := read_prefix(candidate.first.line.tokens):
        names.insert(0, prefix)
    subjects = map(format_subject, names)
    return next(
        (item for item in subjects if item and item.lower() not in candidate.title.lower()), ""
    )


def _add_subject(candidate: Candidate, subject: str) -> str:
    title = candidate.title
    if not subject:
        return (
            f"{title} at {candidate.location}" if candidate.location and " " not in title else title
        )
    if title.lower() in subject.lower():
        return subject
    if len(f"{subject} {title}".split()) > MAX_QUALIFIED_WORD_COUNT:
        return title
    if candidate.names_event and not candidate.event_nouns:
        return f"{subject}: {title}"
    return f"{subject} {title[0].lower()}{title[1:]}"


def _add_milestone_verb(candidate: Candidate) -> str:
    """Keep the verb of "School starts" and "Term ends", which is the event."""
    words = [token.word for token in candidate.first.tokens]
    verb = next((word for word in words if word in MILESTONE_VERBS), None)
    timing = candidate.timing
    if verb is None or timing.time or timing.repeat or verb in candidate.title.lower():
        return candidate.title
    is_one_day = not (timing.first_date and timing.last_date) and not any(
        span.last for span in timing.dates
    )
    return f"{candidate.title} {verb}" if is_one_day else candidate.title


def _is_list_heading(mention: Mention) -> bool:
    """Whether `mention` says what every row is: "Snack schedule", "Games:"."""
    words = [token.word for token in mention.tokens]
    return any(word in SCHEDULE_NOUNS or to_singular(word) != word for word in words)
