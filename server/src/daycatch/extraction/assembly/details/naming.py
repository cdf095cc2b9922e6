"""Gives each candidate its title, from its own words or from the text around it."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import Surroundings, is_heading
from daycatch.extraction.assembly.details.title_format import (
    capitalize_first,
    format_subject,
    format_title,
)
from daycatch.extraction.assembly.wording.titles import (
    EVENT_NOUN_SCORE,
    GENERIC_NOUN_SCORE,
    SUBJECT_SCORE,
    Title,
)
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import (
    GENERIC_EVENT_NOUNS,
    NOTE_WORDS,
    SCHEDULE_NOUNS,
    START_NOUNS,
    VERSUS_WORDS,
)
from daycatch.extraction.lexicon.grammar import AUDIENCE_WORDS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.result import FALLBACK_TITLE
from daycatch.extraction.tokens import join_words

MIN_SENTENCE_TITLE_SCORE = 1.2
MIN_SOURCE_SCORE = -2.0
BELOW_PENALTY = 2.0
DISTANCE_PENALTY = 0.3
SENTENCE_PENALTY = 1.5
LABEL_SCORES = {Label.TITLE: 6.0, Label.SUBJECT: 1.5, None: 0.0}
MARKED_HEADING_SCORE = 3.5
SAME_PARAGRAPH_SCORE = 1.0
MAX_EXPANDED_TITLE_TOKEN_COUNT = 7


def assign_titles(blocks: list[Surroundings], headings: list[Mention]) -> set[Mention]:
    """Set each candidate's `title`, and return the surrounding mentions that became titles."""
    is_title_below = _are_titles_below(blocks)
    sources = set()
    previous = None
    for block in blocks:
        candidate = block.candidate
        own = _get_own_title(candidate)
        source = (
            _find_expansion(block, own) if own else _find_source(block, len(blocks), is_title_below)
        )
        if own and not source and not candidate.topic - GENERIC_EVENT_NOUNS:
            source = _find_specific_source(block)
        if source and source.description.title:
            sources.add(source)
            candidate.title = _format_heading(source.description.title)
        elif own:
            candidate.title = format_title(own.tokens)
        candidate.title = candidate.title or _choose_fallback(block, previous, headings)
        previous = None if is_title_below else candidate
    return sources


def _get_best_title(candidate: Candidate) -> Title | None:
    mentions = [
        candidate.first,
        *(item for item in candidate.mentions[1:] if item.timing.has_day or item.timing.time),
    ]
    titles = [title for mention in mentions if (title := mention.description.title)]
    named = [title for title in titles if title.score >= EVENT_NOUN_SCORE]
    return named[0] if named else max(titles, key=lambda title: title.score, default=None)


def _get_own_title(candidate: Candidate) -> Title | None:
    """Return the title in the candidate's own words, unless they say too little."""
    title, mention = _get_best_title(candidate), candidate.first
    if title and _is_stage_name(title, candidate):
        return None
    if title is None or title.score >= GENERIC_NOUN_SCORE:
        return title
    is_far_below = candidate.last.line_index > mention.line_index + 1
    is_under_heading = any(
        item.line.is_heading and item.index == mention.index - 1 and item.description.event_nouns
        for item in candidate.context
    )
    if title is not mention.description.title and (
        mention.is_prose or is_far_below or is_under_heading
    ):
        return None
    is_conversational = (mention.is_prose or mention.line.is_message) and title.tokens[
        0
    ].word not in NOTE_WORDS
    return title if title.score >= (MIN_SENTENCE_TITLE_SCORE if is_conversational else 0) else None


def _is_stage_name(title: Title, candidate: Candidate) -> bool:
    """Whether `title` is only the "Show" of "Doors 6, show 6:30"."""
    has_stages = candidate.timing.secondary_time or title is not candidate.first.description.title
    return bool(has_stages) and join_words(title.tokens) in START_NOUNS


def _find_expansion(block: Surroundings, own: Title) -> Mention | None:
    """Return a heading that names the event better than `own`, the words of its clause.

    "Outdoor Movie Night" is better than the "Movie" of "Movie starts at 7", and "Spring Pictures"
    is better than the "Lifetouch" of "Lifetouch will be here on Friday".
    """
    own_words = {token.word for token in own.tokens}
    is_vague = (
        own.score < GENERIC_NOUN_SCORE + SUBJECT_SCORE / 2
        and not block.candidate.event_nouns
        and block.candidate.first.is_prose
    )
    inner = [item for item in block.below[:1] if item.index < block.candidate.last.index]
    if inner and inner[0].description.event_nouns & VERSUS_WORDS:
        return inner[0]
    for mention in reversed(block.above):
        if mention.line.label is Label.TITLE:
            return mention
        title = mention.description.title if is_heading(mention) else None
        if title and len(title.tokens) <= MAX_EXPANDED_TITLE_TOKEN_COUNT:
            is_longer = len(own_words) == 1 and own_words < {token.word for token in title.tokens}
            is_vague = is_vague or (
                own_words <= START_NOUNS and bool(block.candidate.cues & {Cue.START, Cue.SECONDARY})
            )
            if is_longer or (
                is_vague
                and title.score >= EVENT_NOUN_SCORE
                and Cue.DEADLINE not in block.candidate.cues
            ):
                return mention
    return None


def _find_source(block: Surroundings, candidate_count: int, is_title_below: bool) -> Mention | None:
    if is_title_below and (below := _get_line_below(block)):
        return below
    mentions = block.above + (block.below if candidate_count == 1 else [])
    scores = {mention: _score_source(mention, block, candidate_count) for mention in mentions}
    best = max(reversed(scores), key=scores.__getitem__, default=None)
    own = _get_best_title(block.candidate)
    min_score = (
        MIN_SOURCE_SCORE
        if own is None or _is_stage_name(own, block.candidate)
        else max(own.score, 0)
    )
    return best if best and scores[best] > min_score else None


def _find_specific_source(block: Surroundings) -> Mention | None:
    """Return the sentence that says what "the appointment" of a later sentence is."""
    if not any(mention.is_prose for mention in block.candidate.mentions):
        return None
    named = (item for item in reversed(block.above) if item.description.specific_nouns)
    return next((item for item in named if item.line.label in LABEL_SCORES), None)


def _score_source(mention: Mention, block: Surroundings, candidate_count: int) -> float:
    first, line, title = block.candidate.first, mention.line, mention.description.title
    if (
        title is None
        or line.label not in LABEL_SCORES
        or Cue.METADATA in mention.cues
        or not _format_heading(title)
    ):
        return float("-inf")
    distance = abs(mention.index - first.index)
    score = title.score + LABEL_SCORES[line.label] - DISTANCE_PENALTY * distance
    score += MARKED_HEADING_SCORE * line.is_heading - SENTENCE_PENALTY * (not is_heading(mention))
    score += SAME_PARAGRAPH_SCORE * (line.paragraph_index == first.line.paragraph_index)
    is_entry_heading = (
        candidate_count > 2 and mention.index == first.index - 1 and is_heading(mention)
    )
    return (
        score + EVENT_NOUN_SCORE * is_entry_heading - BELOW_PENALTY * (mention.index > first.index)
    )


def _get_line_below(block: Surroundings) -> Mention | None:
    below = block.below[0] if block.below else None
    is_adjacent = below and below.line_index <= block.candidate.last.line_index + 1
    return below if below and is_adjacent and is_heading(below) else None


def _are_titles_below(blocks: list[Surroundings]) -> bool:
    """Whether the entries of a listing put the date first and the title on the next line."""
    unnamed = [block for block in blocks if _get_own_title(block.candidate) is None]
    above_score = sum(_score_neighbor(block.above[-1], block) for block in unnamed if block.above)
    below_score = sum(_score_neighbor(block.below[0], block) for block in unnamed if block.below)
    return len(unnamed) > 1 and below_score > above_score


def _score_neighbor(mention: Mention, block: Surroundings) -> float:
    title, candidate = mention.description.title, block.candidate
    if title is None or title.score < 0 or not is_heading(mention):
        return 0
    if any(token.word in SCHEDULE_NOUNS for token in title.tokens):
        return 0
    is_in_paragraph = mention.line.paragraph_index == candidate.first.line.paragraph_index
    is_before_time = candidate.first.index < mention.index < candidate.last.index
    return (
        1
        + 2 * (is_in_paragraph and mention.line.starts_paragraph)
        + 2 * is_in_paragraph
        + bool(mention.description.event_nouns)
        + is_before_time
        - (mention.index == 0) / 2
    )


def _format_heading(title: Title) -> str:
    is_schedule = any(token.word in SCHEDULE_NOUNS for token in title.tokens)
    return format_subject(title.tokens) if is_schedule else format_title(title.tokens)


def _choose_fallback(
    block: Surroundings, previous: Candidate | None, headings: list[Mention]
) -> str:
    """Use the title of the preceding event, the document's heading or the clause's best words."""
    candidate = block.candidate
    own = _get_best_title(candidate)
    is_in_same_line = previous is not None and previous.last.line is candidate.first.line
    if own and (own.score > 0 or not (previous or headings)) and not candidate.first.line.label:
        return format_title(own.tokens)
    if previous and (is_in_same_line or _get_own_title(previous) is None):
        return previous.title
    titles = [
        item.description.title for item in [*reversed(block.section), *headings] if is_heading(item)
    ]
    ranked = sorted(filter(None, titles), key=lambda title: title.score < GENERIC_NOUN_SCORE)
    subjects = [subject for title in ranked if (subject := format_subject(title.tokens))]
    return (
        subjects[0] if subjects else previous.title if previous else _name_after_location(candidate)
    )


def _name_after_location(candidate: Candidate) -> str:
    """Name an event that has only a location: "Kids at Nana's"."""
    mention = candidate.first
    location = next(filter(None, (item.description.location for item in candidate.mentions)), None)
    if location and mention.tokens[0].word in AUDIENCE_WORDS:
        location = f"{mention.tokens[0].text} at {location}"
    return capitalize_first(location or FALLBACK_TITLE)
