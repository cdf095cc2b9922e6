"""An event as far as the text states it."""

from dataclasses import dataclass, field

from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.document import TextRange
from daycatch.extraction.lexicon.cues import EFFECTIVE_WORDS, Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS
from daycatch.extraction.lexicon.grammar import CONJUNCTIONS
from daycatch.extraction.nodes import DateList, Week
from daycatch.extraction.tokens import get_preceding, has_word


@dataclass(eq=False)
class Candidate:
    """The assemble stage fills a candidate in several passes; later stages only read it.

    `topic`, `event_nouns` and `cues` are the unions over `mentions`. `context` holds the undated
    mentions that introduce the event, nearest last.
    """

    timing: Timing
    mentions: list[Mention] = field(default_factory=list)
    topic: set[str] = field(default_factory=set)
    event_nouns: set[str] = field(default_factory=set)
    cues: set[Cue] = field(default_factory=set)
    assumptions: set[Assumption] = field(default_factory=set)
    context: list[Mention] = field(default_factory=list)
    names_event: bool = False
    is_cancelled: bool = False
    is_declined: bool = False
    title: str = ""
    location: str | None = None
    notes: list[str] = field(default_factory=list)

    @classmethod
    def from_mention(cls, mention: Mention) -> "Candidate":
        is_cancelled = mention.is_cancellation or Cue.DECLINE in mention.cues
        candidate = cls(mention.timing, is_cancelled=is_cancelled)
        candidate.add_mention(mention)
        return candidate

    @property
    def first(self) -> Mention:
        return self.mentions[0]

    @property
    def last(self) -> Mention:
        return self.mentions[-1]

    @property
    def is_deadline(self) -> bool:
        return Cue.DEADLINE in self.cues

    @property
    def is_deadline_or_closure(self) -> bool:
        """Neither takes a time or a venue from the text around it."""
        return self.is_deadline or Cue.CLOSURE in self.cues

    @property
    def is_ongoing_move(self) -> bool:
        """Whether a series gets a new time: "starting Feb 8, swim is at 6 instead of 5:30"."""
        timing = self.timing
        if timing.time is None or any([timing.dates, timing.former_dates, timing.repeat]):
            return False
        if Cue.ONGOING in self.cues:
            return True
        is_move = Cue.MOVE in self.cues or timing.former_time is not None
        return is_move and any(map(_has_effective_date, self.mentions))

    @property
    def is_aside(self) -> bool:
        """Whether this is a "no class Feb 15" or "RSVP by Friday" among another event's fields."""
        return (self.is_cancelled or self.is_deadline) and not self.first.line.is_paragraph

    @property
    def specific_nouns(self) -> set[str]:
        return self.event_nouns - GENERIC_EVENT_NOUNS

    @property
    def source_range(self) -> TextRange:
        """The text from the first word of the candidate's mentions to the last."""
        tokens = [token for mention in self.mentions for token in mention.tokens]
        words = [
            token for token in tokens if not token.is_punctuation and token.word not in CONJUNCTIONS
        ]
        start = min(token.start for token in words or tokens)
        return TextRange(start, max(token.end for token in tokens))

    @property
    def date_ranges(self) -> tuple[TextRange, ...]:
        tokens = [
            item.tokens[anchor.token_index] for item in self.mentions for anchor in item.anchors
        ]
        ranges = [TextRange(token.start, token.end) for token in tokens if token.end > token.start]
        return tuple(dict.fromkeys(ranges))

    def fill_timing(self, timing: Timing) -> None:
        self.timing = self.timing.fill_from(timing)

    def add_mention(self, mention: Mention) -> None:
        description = mention.description
        self.mentions.append(mention)
        self.topic |= description.topic
        self.event_nouns |= description.event_nouns
        self.cues |= mention.cues
        self.is_declined = False
        self.names_event = self.names_event or description.names_event


def _has_effective_date(mention: Mention) -> bool:
    return any(
        has_word(get_preceding(mention.tokens, anchor.token_index, 2), EFFECTIVE_WORDS)
        for anchor in mention.anchors
        if isinstance(anchor.node, DateList | Week)
    )
