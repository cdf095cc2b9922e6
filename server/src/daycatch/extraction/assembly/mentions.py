"""Turns each clause of the parsed lines into a mention."""

from bisect import bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

from daycatch.extraction.assembly.anchors import Anchor, find_anchors
from daycatch.extraction.assembly.clauses import find_clause_starts
from daycatch.extraction.assembly.cues import find_cues
from daycatch.extraction.assembly.description import Description, describe_clause
from daycatch.extraction.assembly.moves import mark_moves
from daycatch.extraction.assembly.timing import (
    EMPTY_TIMING,
    Timing,
    build_timing,
    is_bare_time,
    to_end_timing,
)
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.segmentation.sentences import split_sentences
from daycatch.extraction.tokens import Tokens

UNDATED_LABELS = (Label.LOCATION, Label.SENDER, Label.DETAIL)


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
    sentence_index: int
    line_index: int
    line: Line
    tokens: Tokens
    anchors: list[Anchor]
    cues: set[Cue]
    timing: Timing
    is_question: bool

    @cached_property
    def description(self) -> Description:
        """Computed on demand, since most sentences of a long text are far from any date."""
        return describe_clause(self.tokens, {anchor.token_index for anchor in self.anchors})

    @property
    def is_cancellation(self) -> bool:
        if self.cues & {Cue.MOVE, Cue.CONDITION, Cue.CLOSURE}:
            return False
        return bool(self.cues & {Cue.CANCEL, Cue.NO_EVENT})


def list_mentions(lines: list[Line]) -> list[Mention]:
    mentions: list[Mention] = []
    sentences = (
        (line_index, line, sentence)
        for line_index, line in enumerate(lines)
        for sentence in (
            [line.tokens] if line.label in UNDATED_LABELS else split_sentences(line.tokens)
        )
    )
    for sentence_index, (line_index, line, sentence) in enumerate(sentences):
        is_question = any(token.word == "?" for token in sentence[-2:])
        for clause in _split_clauses(sentence, is_undated=line.label in UNDATED_LABELS):
            timing = _read_timing(clause, line)
            mentions.append(
                Mention(
                    len(mentions),
                    sentence_index,
                    line_index,
                    line,
                    clause.tokens,
                    _remove_unused_numbers(clause.anchors, timing),
                    clause.cues,
                    timing,
                    is_question,
                )
            )
    return mentions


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
        cues = clauses[bisect_right(starts, match.start) - 1].cues
        if match.cue not in (Cue.MOVE, Cue.NOW):
            cues.add(match.cue)
        elif match.start in move_indexes:
            cues.add(Cue.MOVE)
    return (clause for clause in clauses if clause.tokens)


def _read_timing(clause: Clause, line: Line) -> Timing:
    if not clause.anchors:
        return EMPTY_TIMING
    timing = build_timing(clause.anchors)
    return to_end_timing(timing) if line.label is Label.END else timing


def _remove_unused_numbers(anchors: list[Anchor], timing: Timing) -> list[Anchor]:
    """A number that is not the event's time stays part of the title: "Under 9-10 final"."""
    return [anchor for anchor in anchors if not is_bare_time(anchor) or anchor.node in timing]
