"""Finds the nearby line or sentence that names an event whose own clause does not."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import Surroundings, is_heading
from daycatch.extraction.assembly.details.title_format import format_heading
from daycatch.extraction.assembly.wording.name_scores import EVENT_NOUN_SCORE
from daycatch.extraction.assembly.wording.phrases import is_proper_name
from daycatch.extraction.assembly.wording.titles import Title
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, START_NOUNS, VERSUS_WORDS
from daycatch.extraction.lexicon.labels import MASTHEAD_WORDS, Label
from daycatch.extraction.lexicon.titles import (
    LETTERHEAD_NOUNS,
    SCHEDULE_NOUNS,
    STATUS_HEADING_WORDS,
)
from daycatch.extraction.lexicon.venues import VENUE_NOUNS
from daycatch.extraction.lexicon.verbs import INVITATION_VERBS
from daycatch.extraction.tokens import has_word, list_words

LABEL_SCORES = {Label.TITLE: 6.0, Label.SUBJECT: 1.5, None: 0.0}
MARKED_HEADING_SCORE = 3.5
ENTRY_HEADING_SCORE = 3.0
SAME_PARAGRAPH_SCORE = 1.0
DISTANCE_SCORE = -0.3
SENTENCE_SCORE = -1.5
BELOW_SCORE = -2.0
STATUS_SCORE = -3.0
LETTERHEAD_SCORE = -5.5

# These decide whether the entries of a listing have their titles above or below their dates.
ENTRY_PARAGRAPH_SCORE = 2.0
ENTRY_PARAGRAPH_START_SCORE = 2.0
ENTRY_EVENT_NOUN_SCORE = 1.0
ENTRY_BETWEEN_FIELDS_SCORE = 1.0
ENTRY_FIRST_LINE_SCORE = -0.5

MAX_VAGUE_TITLE_SCORE = 2.7
MAX_EXPANSION_TOKEN_COUNT = 7


_PUBLICATION_WORDS = MASTHEAD_WORDS | SCHEDULE_NOUNS | LETTERHEAD_NOUNS | VENUE_NOUNS


def find_source(block: Surroundings, *, candidate_count: int, min_score: float) -> Mention | None:
    below = [item for item in block.below if not item.anchors] if candidate_count == 1 else []
    mentions = block.above + [
        item
        for item in below
        if not block.above or item.description.specific_nouns or item.line.label
    ]
    scores = {
        mention: title.score + _score_position(mention, block.candidate.first, candidate_count)
        for mention in reversed(mentions)
        if _can_be_source(mention)
        and (title := mention.description.title)
        and format_heading(title.tokens)
    }
    best = max(scores, key=lambda mention: scores[mention], default=None)
    return best if best and scores[best] > min_score else None


def find_expansion(block: Surroundings, own: Title) -> Mention | None:
    """Return a mention that names the event better than `own`, the words of its clause."""
    candidate = block.candidate
    # "Tigers v Lions" between the lines "Round 1, March 6" and "9am"
    for mention in block.below[:1]:
        if mention.index < candidate.last.index and mention.description.event_nouns & VERSUS_WORDS:
            return mention
    for mention in reversed(block.above):
        if mention.line.label is Label.TITLE or _is_better_heading(mention, own, candidate):
            return mention
    # "A hearing test has been arranged" before "The appointment is on Friday"
    is_generic = candidate.topic <= GENERIC_EVENT_NOUNS and candidate.last.is_prose
    is_main_event = block.is_only_event and not candidate.is_deadline_or_closure
    if is_generic or (is_main_event and _is_vague(own, candidate)):
        named = (mention for mention in reversed(block.above) if mention.description.specific_nouns)
        return next(filter(_can_be_source, named), None)
    return None


def get_heading_below(block: Surroundings) -> Mention | None:
    adjacent = [
        item for item in block.below[:1] if item.line_index <= block.candidate.last.line_index + 1
    ]
    return next(filter(is_heading, adjacent), None)


def are_titles_below(unnamed_blocks: list[Surroundings]) -> bool:
    """Whether the entries of a listing put the date first and the title on the next line."""
    above_score = below_score = 0.0
    for block in unnamed_blocks:
        above_score += sum(
            _score_as_entry_title(item, block.candidate) for item in block.above[-1:]
        )
        below_score += sum(_score_as_entry_title(item, block.candidate) for item in block.below[:1])
    return len(unnamed_blocks) > 1 and below_score > above_score


def _can_be_source(mention: Mention) -> bool:
    is_ticket_detail = Cue.METADATA in mention.cues or has_word(mention.tokens, {"seat", "seats"})
    return mention.line.label in LABEL_SCORES and not is_ticket_detail


def _score_position(mention: Mention, date_mention: Mention, candidate_count: int) -> float:
    distance = date_mention.index - mention.index
    is_masthead = mention.index == 0 and distance > 1 and candidate_count > 1
    is_generic = mention.description.topic <= GENERIC_EVENT_NOUNS
    is_in_list = candidate_count > (1 if mention.description.specific_nouns else 2)
    features = (
        (MARKED_HEADING_SCORE, mention.line.is_heading and not is_masthead and not is_generic),
        (ENTRY_HEADING_SCORE, is_in_list and distance == 1 and is_heading(mention)),
        (SAME_PARAGRAPH_SCORE, mention.shares_paragraph_with(date_mention)),
        (SENTENCE_SCORE, not is_heading(mention)),
        (BELOW_SCORE, distance < 0),
        (STATUS_SCORE, mention.description.topic <= STATUS_HEADING_WORDS),
        (LETTERHEAD_SCORE, mention.line.is_heading and mention.tokens[-1].word in LETTERHEAD_NOUNS),
    )
    base_score = LABEL_SCORES[mention.line.label] + DISTANCE_SCORE * abs(distance)
    return base_score + sum(score for score, applies in features if applies)


def _is_better_heading(mention: Mention, own: Title, candidate: Candidate) -> bool:
    title = mention.description.title if is_heading(mention) else None
    if title is None or len(title.tokens) > MAX_EXPANSION_TOKEN_COUNT:
        return False
    own_words = set(list_words(own.tokens))
    is_after_date = all(own.tokens[0].start > item.start for item in candidate.date_ranges[:1])
    is_section = mention.line.is_heading or (is_after_date and mention.description.event_nouns)
    if is_section and _is_invitation_under(mention, own, candidate.first):
        return True
    # "Outdoor Movie Night" above "Movie starts at 7"
    if len(own_words) == 1 and own_words < set(list_words(title.tokens)):
        return True
    return (
        title.score >= EVENT_NOUN_SCORE and not candidate.is_deadline and _is_vague(own, candidate)
    )


def _is_invitation_under(heading: Mention, own: Title, sentence: Mention) -> bool:
    """Accept "Come and cheer on our singers on Friday" under "Talent Show"."""
    if has_word(heading.tokens, _PUBLICATION_WORDS):
        return False
    is_invitation = has_word(sentence.tokens, INVITATION_VERBS) and not is_proper_name(own.tokens)
    return is_invitation and heading.line_index == sentence.line_index - 1


def _is_vague(own: Title, candidate: Candidate) -> bool:
    """Accept the "Lifetouch" of "Lifetouch will be here Friday", and "Show starts at 2"."""
    if START_NOUNS.issuperset(list_words(own.tokens)):
        return bool(candidate.cues & {Cue.START, Cue.SECONDARY})
    return (
        candidate.first.is_prose
        and not candidate.event_nouns
        and own.score <= MAX_VAGUE_TITLE_SCORE
    )


def _score_as_entry_title(mention: Mention, candidate: Candidate) -> float:
    is_amount = mention.tokens[-1].word[0] in "$£€"
    title = mention.description.title if is_heading(mention) and not is_amount else None
    if title is None or title.score < 0 or has_word(title.tokens, SCHEDULE_NOUNS):
        return 0
    is_in_paragraph = mention.shares_paragraph_with(candidate.first)
    features = (
        (ENTRY_PARAGRAPH_SCORE, is_in_paragraph),
        (ENTRY_PARAGRAPH_START_SCORE, is_in_paragraph and mention.line.starts_paragraph),
        (ENTRY_EVENT_NOUN_SCORE, bool(mention.description.event_nouns)),
        (ENTRY_BETWEEN_FIELDS_SCORE, candidate.first.index < mention.index < candidate.last.index),
        (ENTRY_FIRST_LINE_SCORE, mention.index == 0),
    )
    return 1 + sum(score for score, applies in features if applies)
