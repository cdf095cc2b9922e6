"""Turns each clause of the parsed lines into a mention."""

from bisect import bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from daycatch.extraction.assembly.clauses.anchors import find_anchors
from daycatch.extraction.assembly.clauses.boundaries import find_clause_starts
from daycatch.extraction.assembly.clauses.cues import find_cues
from daycatch.extraction.assembly.clauses.moves import mark_moves
from daycatch.extraction.assembly.clauses.roles import Anchor
from daycatch.extraction.assembly.clauses.timing import EMPTY_TIMING, Timing, to_end_timing
from daycatch.extraction.assembly.clauses.timing_builder import build_timing, is_bare_time
from daycatch.extraction.assembly.wording.description import Description
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import FUNCTION_WORDS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.nodes import Repeat, TimeSpan
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.segmentation.sentences import split_sentences
from daycatch.extraction.tokens import Tokens, has_word
from daycatch.extraction.words import has_past_verb, is_sentence

UNDATED_LABELS = (Label.LOCATION, Label.SENDER, Label.DETAIL)


@dataclass(frozen=True)
class Sentence:
    index: int
    line_index: int
    line: Line
    tokens: Tokens

    @cached_property
    def is_complete(self) -> bool:
        """Whether it has the articles and the period that a note or a row omits."""
        if self.line.is_row or self.tokens[-1].word != ".":
            return False
        return sum(token.word in FUNCTION_WORDS for token in self.tokens) > 1


@dataclass(frozen=True)
class Clause:
    """Each anchor's `token_index` is an index into `tokens`."""

    tokens: Tokens
    anchors: list[Anchor]
    cues: set[Cue]


@dataclass(frozen=True, eq=False)
class Mention:
    """One clause with its position in the document. Each index counts from the document's start."""

    index: int
    sentence: Sentence
    tokens: Tokens
    anchors: list[Anchor]
    cues: set[Cue]
    timing: Timing

    @property
    def line(self) -> Line:
        return self.sentence.line

    @property
    def line_index(self) -> int:
        return self.sentence.line_index

    @property
    def sentence_index(self) -> int:
        return self.sentence.index

    @property
    def is_question(self) -> bool:
        return has_word(self.sentence.tokens[-2:], {"?"})

    @cached_property
    def description(self) -> Description:
        """Computed on demand, since most sentences of a long text are far from any date."""
        is_date_field = self.line.label in (Label.WHEN, Label.END)
        return Description(self.tokens, self.anchor_indexes, is_date_field=is_date_field)

    @cached_property
    def anchor_indexes(self) -> set[int]:
        return {anchor.token_index for anchor in self.anchors}

    @cached_property
    def is_prose(self) -> bool:
        """Whether the clause is a sentence, or a part of a long paragraph."""
        return self.line.is_paragraph or self.sentence.is_complete or is_sentence(self.tokens)

    @cached_property
    def is_past_tense(self) -> bool:
        is_changed = self.timing.former_dates or self.timing.former_time
        if is_changed or self.cues & {Cue.FUTURE, Cue.MOVE, Cue.CANCEL, Cue.CORRECTION}:
            return False
        if self.timing.has_time and self.timing.has_only_weekdays and not self.is_prose:
            return False
        is_narrative = self.line.is_paragraph or (self.is_prose and self.timing.has_calendar_date)
        return Cue.PAST in self.cues or (is_narrative and has_past_verb(self.tokens))

    @cached_property
    def is_cancellation(self) -> bool:
        if self.cues & {Cue.MOVE, Cue.CONDITION, Cue.CONTINGENCY, Cue.DEADLINE}:
            return False
        if Cue.CLOSURE in self.cues:
            return Cue.NO_EVENT in self.cues and "school" not in self.description.topic
        is_withdrawal = Cue.WITHDRAWAL in self.cues and not self.anchors
        return is_withdrawal or bool(self.cues & {Cue.CANCEL, Cue.NO_EVENT})

    def shares_paragraph_with(self, other: "Mention") -> bool:
        return self.line.paragraph_index == other.line.paragraph_index


def list_mentions(lines: list[Line]) -> list[Mention]:
    mentions: list[Mention] = []
    for sentence in _list_sentences(lines):
        is_undated = sentence.line.label in UNDATED_LABELS
        for clause in _split_clauses(sentence.tokens, is_undated=is_undated):
            timing = _read_timing(clause, sentence.line)
            anchors = _remove_unused_numbers(clause.anchors, timing)
            mentions.append(
                Mention(len(mentions), sentence, clause.tokens, anchors, clause.cues, timing)
            )
    return mentions


def _list_sentences(lines: list[Line]) -> list[Sentence]:
    sentences: list[Sentence] = []
    for line_index, line in enumerate(lines):
        is_one_value = line.label in UNDATED_LABELS
        for tokens in [line.tokens] if is_one_value else split_sentences(line.tokens):
            sentences.append(Sentence(len(sentences), line_index, line, tokens))
    return sentences


def _split_clauses(tokens: Tokens, *, is_undated: bool) -> Iterator[Clause]:
    cue_matches = find_cues(tokens)
    anchors = [] if is_undated else find_anchors(tokens, cue_matches)
    anchors, move_indexes = mark_moves(tokens, anchors, cue_matches)
    starts = find_clause_starts(tokens, anchors, cue_matches)
    ends = [*starts[1:], len(tokens)]
    clauses = [
        Clause(tokens[start:end], [], set()) for start, end in zip(starts, ends, strict=True)
    ]
    for anchor in anchors:
        index = bisect_right(starts, anchor.token_index) - 1
        clauses[index].anchors.append(
            anchor._replace(token_index=anchor.token_index - starts[index])
        )
    for match in cue_matches:
        index = bisect_right(starts, match.start) - 1
        if match.start in move_indexes:
            clauses[index].cues.add(Cue.MOVE)
        elif _applies_to_clause(match.cue, match.start - starts[index], clauses[index]):
            clauses[index].cues.add(match.cue)
    return (clause for clause in clauses if clause.tokens)


def _applies_to_clause(cue: Cue, token_index: int, clause: Clause) -> bool:
    """The "no class" of "Mondays at 4, no class on holidays" does not cancel its clause."""
    if cue is not Cue.NO_EVENT:
        return cue not in (Cue.MOVE, Cue.NOW)
    timed = (item for item in clause.anchors if isinstance(item.node, TimeSpan | Repeat))
    return not any(anchor.token_index < token_index for anchor in islice(timed, 1))


def _read_timing(clause: Clause, line: Line) -> Timing:
    if not clause.anchors:
        return EMPTY_TIMING
    timing = build_timing(clause.anchors)
    is_journey = clause.cues >= {Cue.DEPARTURE, Cue.ARRIVAL} and Cue.REQUEST not in clause.cues
    if is_journey and timing.time and timing.secondary_time:
        return timing._replace(end_time=timing.secondary_time, secondary_time=None)
    return to_end_timing(timing) if line.label is Label.END else timing


def _remove_unused_numbers(anchors: list[Anchor], timing: Timing) -> list[Anchor]:
    """A number that is not the event's time stays part of the title: "Under 9-10 final"."""
    return [anchor for anchor in anchors if not is_bare_time(anchor) or anchor.node in timing]
