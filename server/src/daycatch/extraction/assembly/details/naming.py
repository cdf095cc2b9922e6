"""Gives each candidate its title, from its own words or from the text around it."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details import title_sources
from daycatch.extraction.assembly.details.surroundings import Surroundings, is_heading
from daycatch.extraction.assembly.details.title_format import (
    capitalize_first,
    format_heading,
    format_subject,
    format_title,
)
from daycatch.extraction.assembly.wording.name_scores import EVENT_NOUN_SCORE, GENERIC_NOUN_SCORE
from daycatch.extraction.assembly.wording.titles import Title
from daycatch.extraction.assembly.wording.venues import is_venue_name
from daycatch.extraction.lexicon.events import NOTE_WORDS, START_NOUNS
from daycatch.extraction.lexicon.grammar import AUDIENCE_WORDS
from daycatch.extraction.result import FALLBACK_TITLE
from daycatch.extraction.tokens import join_words

MIN_PROSE_TITLE_SCORE = 1.2
MIN_SOURCE_SCORE = -2.0


def assign_titles(blocks: list[Surroundings], headings: list[Mention]) -> set[Mention]:
    """Set each candidate's `title`, and return the surrounding mentions that became titles."""
    own_titles = _collect_own_titles([block.candidate for block in blocks])
    is_title_below = title_sources.are_titles_below(
        [block for block in blocks if not own_titles[block.candidate]]
    )
    sources = set()
    previous = None
    for block in blocks:
        candidate, own = block.candidate, own_titles[block.candidate]
        if own:
            source = title_sources.find_expansion(block, own)
            candidate.title = format_title(own.tokens)
        else:
            source = _find_source(
                block, 1 if block.is_only_event else len(blocks), is_title_below=is_title_below
            )
        if source and source.description.title:
            sources.add(source)
            candidate.title = format_heading(source.description.title.tokens)
        candidate.title = candidate.title or _choose_fallback(block, previous, headings)
        previous = None if is_title_below else candidate
    return sources


def _collect_own_titles(candidates: list[Candidate]) -> dict[Candidate, Title | None]:
    """Where most rows name their event, a row's "Slime lab" is its title too, not its venue."""
    titles = {candidate: _get_own_title(candidate) for candidate in candidates}
    rows = [candidate for candidate in candidates if candidate.first.line.is_row]
    unnamed_rows = [row for row in rows if titles[row] is None]
    are_most_named = len(unnamed_rows) < len(rows) / 2
    if are_most_named and not any(row.first.description.location for row in rows):
        titles.update({row: row.first.description.title for row in unnamed_rows})
    return titles


def _get_best_title(candidate: Candidate) -> Title | None:
    """A mention that only adds a length or a reminder does not name the event."""
    later = [
        item
        for item in candidate.mentions[1:]
        if item.timing.dates or item.timing.repeat or item.timing.time
    ]
    titles = [title for item in [candidate.first, *later] if (title := item.description.title)]
    named = [title for title in titles if title.score >= EVENT_NOUN_SCORE]
    return named[0] if named else max(titles, key=lambda title: title.score, default=None)


def _get_own_title(candidate: Candidate) -> Title | None:
    """Return the title in the candidate's own words, unless they say too little."""
    title, mention = _get_best_title(candidate), candidate.first
    if title is None or _is_stage_name(title, candidate):
        return None
    if title.score >= GENERIC_NOUN_SCORE or _is_venue_like_name(title, mention):
        return title
    if title is not mention.description.title and not _is_agenda_row(candidate):
        return None
    is_conversational = mention.is_prose or mention.line.is_message
    is_instruction = title.tokens[0].word in NOTE_WORDS
    min_score = MIN_PROSE_TITLE_SCORE if is_conversational and not is_instruction else 0
    return title if title.score >= min_score else None


def _is_venue_like_name(title: Title, mention: Mention) -> bool:
    """In "Clay Studio - Wednesdays 3:15 - Art Room", only the second name is the venue."""
    starts_row = title.tokens[0] is mention.tokens[0] and is_venue_name(title.tokens)
    return starts_row and mention.description.location is not None


def _is_stage_name(title: Title, candidate: Candidate) -> bool:
    """Whether `title` is only the "Show" of "Doors 6, show 6:30"."""
    has_stages = candidate.timing.secondary_time or title is not candidate.first.description.title
    return bool(has_stages) and join_words(title.tokens) in START_NOUNS


def _is_agenda_row(candidate: Candidate) -> bool:
    """Whether the words on the line under a date name the event, rather than its venue."""
    date_line = candidate.first
    if date_line.is_prose or candidate.last.line_index > date_line.line_index + 1:
        return False
    above = [item for item in candidate.context if item.index == date_line.index - 1]
    return not any(item.line.is_heading and item.description.event_nouns for item in above)


def _find_source(
    block: Surroundings, candidate_count: int, *, is_title_below: bool
) -> Mention | None:
    if is_title_below and (below := title_sources.get_heading_below(block)):
        return below
    clause_title = _get_best_title(block.candidate)
    is_usable = clause_title is not None and not _is_stage_name(clause_title, block.candidate)
    min_score = max(clause_title.score, 0) if clause_title and is_usable else MIN_SOURCE_SCORE
    return title_sources.find_source(block, candidate_count=candidate_count, min_score=min_score)


def _choose_fallback(
    block: Surroundings, previous: Candidate | None, headings: list[Mention]
) -> str:
    """Use the clause's best words, the title of the preceding event or a heading."""
    candidate = block.candidate
    clause_title = None if candidate.first.line.label else _get_best_title(candidate)
    # Among notes without locations, the "church" of "sun 9 church" is the event.
    is_venue = clause_title is not None and is_venue_name(clause_title.tokens)
    is_sibling = previous and (previous.first.description.location or not is_venue)
    has_context = bool(headings or is_sibling)
    if clause_title and (clause_title.score > 0 or not has_context):
        return format_title(clause_title.tokens)
    if previous is None:
        return _find_heading_subject(block, headings) or _name_after_location(candidate)
    if previous.last.line is candidate.first.line or _get_own_title(previous) is None:
        return previous.title
    return _find_heading_subject(block, headings) or previous.title


def _find_heading_subject(block: Surroundings, headings: list[Mention]) -> str | None:
    mentions = filter(is_heading, [*reversed(block.section), *headings])
    titles = [title for mention in mentions if (title := mention.description.title)]
    titles.sort(key=lambda title: title.score < GENERIC_NOUN_SCORE)
    return next(filter(None, (format_subject(title.tokens) for title in titles)), None)


def _name_after_location(candidate: Candidate) -> str:
    """Name an event that has only a location: "Kids at Nana's"."""
    first_token = candidate.first.tokens[0]
    location = next(filter(None, (item.description.location for item in candidate.mentions)), None)
    if location and first_token.word in AUDIENCE_WORDS:
        location = f"{first_token.text} at {location}"
    return capitalize_first(location or FALLBACK_TITLE)
