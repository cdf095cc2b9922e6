"""Splits lists into consecutive runs."""

from collections.abc import Callable, Iterable, Sequence
from itertools import pairwise
from typing import TypeVar

Item = TypeVar("Item")


def split_at(items: Sequence[Item], indexes: Iterable[int]) -> list[list[Item]]:
    """Start a new run at each of `indexes`. No run is empty."""
    return [list(items[start:end]) for start, end in pairwise(sorted({0, *indexes, len(items)}))]


def group_adjacent(
    items: Sequence[Item], is_same_group: Callable[[Item, Item], bool]
) -> list[list[Item]]:
    pairs = enumerate(pairwise(items), start=1)
    return split_at(items, (index for index, pair in pairs if not is_same_group(*pair)))
