"""What a date or time means for its event."""

from enum import StrEnum, auto
from typing import NamedTuple


class Role(StrEnum):
    """`SECONDARY` is an arrival or doors time. `METADATA` dates the text, not an event."""

    MAIN = auto()
    START = auto()
    END = auto()
    EXCLUDED = auto()
    FORMER = auto()
    SECONDARY = auto()
    METADATA = auto()


class Anchor(NamedTuple):
    """A date, time or recurrence node at `token_index` of its sentence."""

    token_index: int
    node: object
    role: Role = Role.MAIN
    is_whole_week: bool = False
