"""Completes a title that says too little: "vs Comets", "Appointment", "Permission slips"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.negations import NEGATING_WORDS
from daycatch.extraction.assembly.details import subjects
from daycatch.extraction.assembly.details.surroundings import Surroundings
from daycatch.extraction.assembly.details.title_format import capitalize_first
from daycatch.extraction.assembly.wording.venues import is_venue_noun
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, PERIOD_NOUNS, VERSUS_WORDS
from daycatch.extraction.lexicon.titles import (
    DEADLINE_TITLE_WORDS,
    GROUP_NOUNS,
    MILESTONE_VERBS,
    TASK_VERBS,
)
from daycatch.extraction.lexicon.venues import OWN_VENUES
from daycatch.extraction.nodes import Holiday
from daycatch.extraction.tokens import Tokens, has_word, list_words

MAX_QUALIFIER_WORD_COUNT = 6


def qualify_titles(blocks: list[Surroundings], headings: list[Mention]) -> None:
    has_matches = any(block.candidate.event_nouns & VERSUS_WORDS for block in blocks)
    previous = None
    for block in blocks:
        candidate = block.candidate
        if candidate.is_cancelled:
            candidate.title = _format_cancelled(candidate.title)
        elif candidate.is_deadline:
            candidate.title = _format_deadline(candidate.title, previous)
            subjects.add_sender_to_count(candidate)
        elif Cue.CLOSURE in candidate.cues:
            candidate.title = _format_closure(candidate)
            _add_holiday(candidate)
        elif previous and previous.is_cancelled and _is_replacement(candidate):
            candidate.title = previous.title
        else:
            if has_matches:
                subjects.name_away_match(candidate)
            subjects.add_subject(block, headings, is_in_list=len(blocks) > 2)
            subjects.add_person(candidate)
            subjects.add_practice(candidate)
            subjects.add_birthday_child(block)
            _add_milestone_verb(candidate)
            _add_meeting_noun(candidate)
            subjects.add_attendee(candidate)
        previous = candidate


def _format_cancelled(title: str) -> str:
    """The event that "No piano" cancels is "Piano"."""
    first_word, _, rest = title.partition(" ")
    return capitalize_first(rest) if rest and first_word.lower() in NEGATING_WORDS else title


def _format_deadline(title: str, previous: Candidate | None) -> str:
    words = title.lower().split()
    if words[0] in ("rsvp", "reply"):
        has_event = previous and len(previous.title.split()) <= MAX_QUALIFIER_WORD_COUNT
        return f"RSVP for {previous.title}" if previous and has_event else title
    is_task = words[0] in TASK_VERBS and not title.lower().startswith("order form")
    is_complete = is_task or not DEADLINE_TITLE_WORDS.isdisjoint(words)
    return title if is_complete else f"{title} due"


def _format_closure(candidate: Candidate) -> str:
    """Write "School closed" or "No school", with the reason if the title gives one."""
    title, closure = candidate.title, _read_closure(candidate.first.tokens)
    if title.lower().startswith("closed"):
        return capitalize_first(closure + title[len("closed") :])
    if closure in title.lower() or "clos" in title.lower():
        return title
    if title.lower() in closure:
        return capitalize_first(closure)
    is_proper_name = title.istitle() and " " in title
    has_reason = is_proper_name or candidate.event_nouns - {"closed", "noschool", "class"}
    is_short = len(title.split()) <= MAX_QUALIFIER_WORD_COUNT
    return capitalize_first(f"{closure} ({title})" if has_reason and is_short else closure)


def _read_closure(tokens: Tokens) -> str:
    words = list_words(tokens)
    if "no" in words[:-1]:
        return f"no {words[words.index('no') + 1]}"
    if "closed" in words:
        venues = [token.word for token in tokens[: words.index("closed")] if is_venue_noun(token)]
        return " ".join([*venues[-1:], "closed"])
    return "closing early" if "early" in words else "no school"


def _add_holiday(candidate: Candidate) -> None:
    """Keep the reason of "Labor Day, schools closed"."""
    holiday = next((token.text for token in candidate.first.tokens if token.key is Holiday), None)
    if holiday and holiday.lower() not in candidate.title.lower() and "(" not in candidate.title:
        candidate.title = f"{candidate.title} ({holiday})"


def _is_replacement(candidate: Candidate) -> bool:
    """Whether the candidate is the "new appointment" that follows a cancelled one."""
    return bool(candidate.topic) and candidate.topic <= GENERIC_EVENT_NOUNS | {"new"}


def _add_milestone_verb(candidate: Candidate) -> None:
    """Keep the verb of "School starts" and "Term ends", which is the event."""
    timing = candidate.timing
    is_one_day = len(timing.list_dates()) == 1 and not (timing.repeat or timing.has_calendar_range)
    if not is_one_day or (timing.time and not candidate.topic & (PERIOD_NOUNS | OWN_VENUES)):
        return
    verbs = [token.word for token in candidate.first.tokens if token.word in MILESTONE_VERBS]
    if verbs and verbs[0] not in candidate.title.lower():
        candidate.title = f"{candidate.title} {verbs[0]}"


def _add_meeting_noun(candidate: Candidate) -> None:
    """The event of "The PTA will meet" is "PTA meeting"."""
    mention = candidate.first
    is_group = candidate.title.lower() in GROUP_NOUNS
    if is_group and has_word(mention.tokens, {"meet", "meets"}):
        candidate.title = f"{candidate.title} meeting"
