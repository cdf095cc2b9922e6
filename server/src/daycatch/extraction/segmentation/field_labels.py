"""Reads the label of a line such as "Where: Main Hall"."""

from dataclasses import replace

from daycatch.extraction.lexicon.labels import FIELD_LABELS, Label
from daycatch.extraction.nodes import Number, Ordinal
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import CELL_BREAK, Tokens, join_words
from daycatch.extraction.words import is_date_word

MAX_LABEL_TOKEN_COUNT = 3
LOCATION_SYMBOLS = frozenset("📍🏠")
STANDALONE_LABELS = (Label.TITLE, Label.WHEN, Label.LOCATION, Label.DETAIL)


def read_field_labels(lines: list[Line]) -> list[Line]:
    """A label on a line of its own applies to the next line."""
    output = []
    pending_label = None
    for line in lines:
        label, value = _split_label(line.tokens)
        if value and (label or pending_label):
            output.append(replace(line, tokens=value, label=label or pending_label))
        elif value or label not in STANDALONE_LABELS:
            output.append(line)
        pending_label = label if label in STANDALONE_LABELS and not value else None
    return output


def _split_label(tokens: Tokens) -> tuple[Label | None, Tokens]:
    if tokens[0].word in LOCATION_SYMBOLS and all(token.word != ":" for token in tokens):
        return Label.LOCATION, tokens[1:]
    words = _strip_leading_marks(tokens)
    for length in range(1, min(MAX_LABEL_TOKEN_COUNT, len(words)) + 1):
        if length == len(words) or words[length].word in (":", "*", "?", CELL_BREAK):
            label = FIELD_LABELS.get(join_words(words[:length]))
            value = _strip_leading_marks(words[length:])
            if label and not _is_part_of_value(label, value):
                return label, value
    return None, tokens


def _strip_leading_marks(tokens: Tokens) -> Tokens:
    start = next((index for index, token in enumerate(tokens) if not token.is_punctuation), None)
    return () if start is None else tokens[start:]


def _is_part_of_value(label: Label, value: Tokens) -> bool:
    """In "From: June 7" and "Class: Tuesday 4pm", the first word is not a label."""
    starts_with_date = bool(value) and (is_date_word(value[0]) or value[0].word[0].isdigit())
    if label is Label.TITLE:
        return starts_with_date and value[0].key not in (Number, Ordinal)
    return starts_with_date and label in (Label.SENDER, Label.RECIPIENT)
