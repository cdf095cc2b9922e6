"""Groups mentions into candidates: a mention revises, completes or follows the previous one."""

from daycatch.extraction.assembly import relations
from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.mentions import Mention
from daycatch.extraction.assembly.timing import EMPTY_TIMING, Timing, to_end_timing
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue


def link_mentions(mentions: list[Mention]) -> list[Candidate]:
    candidates: list[Candidate] = []
    for mention in mentions:
        if mention.timing == EMPTY_TIMING and not mention.is_cancellation:
            continue
        if candidates and _absorb_mention(candidates[-1], mention):
            continue
        if Cue.DECLINE not in mention.cues or mention.timing.has_calendar_date:
            candidate = Candidate.from_mention(mention)
            if candidates:
                _inherit_from_previous(candidate, candidates[-1])
            candidates.append(candidate)
    return candidates


def _absorb_mention(candidate: Candidate, mention: Mention) -> bool:
    """Merge `mention` into `candidate` if both describe one event, and report whether it did."""
    if mention.is_cancellation:
        if not relations.is_cancellation_of(mention, candidate):
            return False
        candidate.is_cancelled = True
    elif Cue.DECLINE in mention.cues:
        candidate.assumptions.add(Assumption.TENTATIVE)
        return False
    elif relations.is_alternative_to(mention, candidate):
        candidate.assumptions.add(Assumption.TENTATIVE)
    elif relations.is_arrival_of(mention, candidate):
        candidate.timing = candidate.timing.fill_from(to_end_timing(mention.timing))
    elif relations.is_revision_of(mention, candidate):
        _apply_revision(candidate, mention)
    elif relations.is_continuation_of(mention, candidate):
        _apply_continuation(candidate, mention)
    else:
        return False
    candidate.add_mention(mention)
    return True


def _apply_revision(candidate: Candidate, mention: Mention) -> None:
    old, new = candidate.timing, mention.timing
    if relations.is_same_day(new, old):
        new = new._replace(dates=old.dates)
    if new.time and old.time and relations.is_same_start(new.time, old.time) and not new.time.end:
        new = new._replace(time=old.time)
    if Cue.MOVE in mention.cues or candidate.is_cancelled:
        former = Timing(former_dates=old.dates, former_time=old.time)
        candidate.timing = new.fill_from(former).fill_from(old._replace(dates=(), time=None))
        candidate.is_cancelled = False
        return
    candidate.timing = new.fill_from(old._replace(first_date=None) if new.dates else old)
    if candidate.timing != old:
        candidate.assumptions.add(Assumption.REVISED)


def _apply_continuation(candidate: Candidate, mention: Mention) -> None:
    old, new = candidate.timing, mention.timing
    if relations.is_weak_link(mention, candidate):
        candidate.assumptions.add(Assumption.TIME_FROM_OTHER_SENTENCE)
    if new.has_calendar_date and new.dates and not old.has_calendar_date and not old.repeat:
        old = old._replace(dates=())
    if old.time and new.time and old.time.is_bare:
        old = old._replace(time=None)
    candidate.timing = old.fill_from(new)


def _inherit_from_previous(candidate: Candidate, previous: Candidate) -> None:
    """Give "then dinner at 6" the day of the event before it, and "same time" its time."""
    timing, source = candidate.timing, previous.timing
    if Cue.SAME_TIME in candidate.cues:
        candidate.timing = timing.fill_from(Timing(time=source.time, duration=source.duration))
    elif not timing.has_day and relations.is_on_same_day_as(candidate.first, previous):
        day = Timing(
            source.dates, repeat=source.repeat, first_date=source.first_date, week=source.week
        )
        candidate.timing = timing.fill_from(day)
        if candidate.first.description.is_sentence or not candidate.names_event:
            candidate.assumptions.add(Assumption.DATE_INHERITED)
