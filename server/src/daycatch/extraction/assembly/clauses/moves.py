"""Separates the former time from the new one in "Friday's game moved from 5 to 6"."""

from daycatch.extraction.assembly.clauses.anchors import Anchor, Role
from daycatch.extraction.assembly.clauses.cues import CueMatch
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.nodes import DateList, DateSpan, PartialDate, Repeat, TimeSpan
from daycatch.extraction.tokens import Tokens
from daycatch.extraction.words import find_event_nouns, is_topic_word

TARGET_WORDS = frozenset({"to", "for", "until", "till", "til", "→", ":", "from"})
MAX_TARGET_DISTANCE = 8
CLAUSE_MARKS = frozenset({",", ";", "and", "but"})


def mark_moves(
    tokens: Tokens, anchors: list[Anchor], cue_matches: list[CueMatch]
) -> tuple[list[Anchor], set[int]]:
    """Return `anchors` with former times marked, and the token index of each move's cue."""
    cues = {match.start: match for match in cue_matches if match.cue in (Cue.MOVE, Cue.NOW)}
    if not cues:
        return anchors, set()
    output: list[Anchor] = []
    move_indexes = set()
    gap_start = subject_start = 0
    is_after_from = False
    for index, anchor in enumerate(anchors):
        gap = range(gap_start, anchor.token_index)
        gap_words = [tokens[position].word for position in gap]
        cue = next((cues[position] for position in gap if position in cues), None)
        if _starts_new_subject(tokens[gap_start : cue.start if cue else gap.stop]):
            subject_start = len(output)
        if cue and _introduces_new_time(cue, tokens[cue.end : gap.stop]):
            move_indexes.add(cue.start)
            output[subject_start:] = map(_to_former, output[subject_start:])
            is_after_from = (
                "from" in gap_words[cue.end - gap_start :]
                and "to" not in gap_words[cue.end - gap_start :]
            )
            subject_start = len(output)
        elif "to" in gap_words:
            is_after_from = False
        gap_start = anchor.token_index + 1
        if is_after_from and (pair := _split_range(tokens, anchors[index : index + 2])):
            output += [
                _to_former(anchor._replace(node=pair[0])),
                Anchor(anchor.token_index, pair[1]),
            ]
            is_after_from = False
        else:
            is_last = index == len(anchors) - 1
            output.append(_to_former(anchor) if is_after_from and not is_last else anchor)
            if cue and cue.start in move_indexes and anchor.role is Role.END:
                output[-1] = anchor._replace(role=Role.MAIN)
    return output, move_indexes


def _to_former(anchor: Anchor) -> Anchor:
    is_movable = isinstance(anchor.node, DateList | TimeSpan | Repeat)
    return anchor._replace(role=Role.FORMER) if is_movable else anchor


def _starts_new_subject(gap: Tokens) -> bool:
    mark_index = next((i for i, token in enumerate(gap) if token.word in CLAUSE_MARKS), len(gap))
    return bool(find_event_nouns(gap[mark_index:]))


def _introduces_new_time(cue: CueMatch, gap: Tokens) -> bool:
    if cue.cue is Cue.NOW:
        return not any(map(is_topic_word, gap))
    words = [token.word for token in gap]
    return (
        len(words) <= MAX_TARGET_DISTANCE
        and words[:1] != ["off"]
        and not TARGET_WORDS.isdisjoint(words)
    )


def _split_range(tokens: Tokens, anchors: list[Anchor]) -> tuple[object, object] | None:
    """Split the first of `anchors` if the rules read its "from X to Y" as a range."""
    node, index = anchors[0].node, anchors[0].token_index
    gap = tokens[index + 1 : anchors[-1].token_index]
    if " to " not in tokens[index].word or any(token.word == "to" for token in gap[:1]):
        return None
    if isinstance(node, TimeSpan) and node.end:
        return TimeSpan(node.start), TimeSpan(node.end)
    if isinstance(node, DateList) and (last := node.spans[0].last):
        return _to_date_list(node.spans[0].first), _to_date_list(last)
    if isinstance(node, Repeat) and node.is_implied:
        first_day, last_day = (PartialDate(weekday=node.weekdays[i]) for i in (0, -1))
        return _to_date_list(first_day), _to_date_list(last_day)
    if isinstance(node, Repeat) and node.is_range:
        former, new = (Repeat(node.frequency, weekdays=(node.weekdays[i],)) for i in (0, -1))
        return former, new
    return None


def _to_date_list(date: PartialDate) -> DateList:
    return DateList((DateSpan(date),))
