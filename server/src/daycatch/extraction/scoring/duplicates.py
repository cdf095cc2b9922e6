"""Merges drafts that describe the same event."""

from collections import defaultdict
from dataclasses import replace
from datetime import date

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import LIST_WORDS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.resolution.draft import Draft
from daycatch.extraction.result import MAX_EVENT_COUNT


def merge_duplicates(drafts: list[Draft]) -> list[Draft]:
    output: list[Draft] = []
    indexes_by_date: dict[date, list[int]] = defaultdict(list)
    for draft in _remove_references(drafts):
        indexes = indexes_by_date[draft.schedule.local_start.date()]
        recent_indexes = indexes[-MAX_EVENT_COUNT:]
        index = next((item for item in recent_indexes if _is_duplicate(output[item], draft)), None)
        if index is None:
            indexes.append(len(output))
            output.append(draft)
        else:
            output[index] = _merge_drafts(output[index], draft)
    return output


def _remove_references(drafts: list[Draft]) -> list[Draft]:
    """Drop a "see you at the concert on Saturday" whose Saturday the text also gives in full."""
    candidates = {draft.candidate for draft in drafts}
    references = set(filter(_is_weekday_reference, candidates))
    dated = {candidate for candidate in candidates if candidate.timing.has_calendar_date}
    targets = [draft for draft in drafts if draft.candidate in dated][:MAX_EVENT_COUNT]
    return [
        draft
        for draft in drafts
        if not (
            draft.candidate in references and any(_refers_to_draft(draft, item) for item in targets)
        )
    ]


def _is_weekday_reference(candidate: Candidate) -> bool:
    timing, mention = candidate.timing, candidate.first
    is_running_text = mention.is_prose or mention.line.label is Label.SUBJECT
    return timing.has_only_weekdays and not timing.has_time and is_running_text


def _refers_to_draft(reference: Draft, dated: Draft) -> bool:
    is_same_weekday = (
        reference.schedule.local_start.weekday() == dated.schedule.local_start.weekday()
    )
    shares_noun = not reference.candidate.event_nouns.isdisjoint(dated.candidate.specific_nouns)
    return is_same_weekday and shares_noun and not reference.candidate.is_deadline


def _is_duplicate(earlier: Draft, later: Draft) -> bool:
    spans = (earlier.schedule.span, later.schedule.span)
    is_timed = not any(span.all_day for span in spans)
    if is_timed and spans[0].start != spans[1].start:
        return False
    return _is_same_event(earlier.candidate, later.candidate, is_timed=is_timed)


def _is_same_event(earlier: Candidate, later: Candidate, *, is_timed: bool) -> bool:
    """Rows must agree on every word, so "Mia swim" and "Theo swim" stay two events."""
    if earlier.is_deadline != later.is_deadline and earlier.topic != later.topic:
        return False
    # The "and 2pm" of "games at 8am and 2pm" adds a time, and does not restate an all-day event.
    is_listed_time = later.timing.has_time and later.first.tokens[0].word in LIST_WORDS
    if is_listed_time and not (is_timed or later.topic):
        return earlier.title == later.title
    topics = [earlier.topic, later.topic]
    if not (is_timed and any(topics)):
        topics = [_get_topic_with_heading(earlier), _get_topic_with_heading(later)]
    if topics[0] <= topics[1] or topics[1] <= topics[0] or Cue.CLOSURE in earlier.cues & later.cues:
        return True
    is_prose = earlier.first.description.is_sentence or later.first.description.is_sentence
    return is_prose and _is_paraphrase(earlier, later, min_shared_word_count=1 if is_timed else 2)


def _is_paraphrase(earlier: Candidate, later: Candidate, min_shared_word_count: int) -> bool:
    if not (earlier.names_event and later.names_event):
        return True
    if earlier.first.sentence_index == later.first.sentence_index:
        return False
    shares_noun = not earlier.event_nouns.isdisjoint(later.event_nouns)
    return shares_noun or len(earlier.topic & later.topic) >= min_shared_word_count


def _get_topic_with_heading(candidate: Candidate) -> set[str]:
    """A date on a line of its own has the topic of the line above it."""
    if candidate.topic or candidate.first.is_prose or not candidate.context:
        return candidate.topic
    above = candidate.context[-1]
    is_heading = above.index == candidate.first.index - 1 and not above.is_prose
    return set(above.description.topic) if is_heading else candidate.topic


def _merge_drafts(earlier: Draft, later: Draft) -> Draft:
    """Keep the more detailed schedule, the first real title and any location."""
    detailed = max(earlier, later, key=_rank_detail)
    first, second = earlier.candidate, later.candidate
    named = first if first.names_event or not second.event_nouns else second
    candidate = replace(
        detailed.candidate,
        title=named.title,
        topic=named.topic,
        event_nouns=named.event_nouns,
        names_event=named.names_event,
        location=detailed.candidate.location or first.location or second.location,
        notes=first.notes or second.notes,
    )
    return replace(detailed, candidate=candidate)


def _rank_detail(draft: Draft) -> tuple[bool, ...]:
    schedule, timing = draft.schedule, draft.candidate.timing
    has_end = any([timing.duration, timing.has_time_range, timing.has_calendar_range])
    return not schedule.span.all_day, schedule.recurrence is not None, has_end
