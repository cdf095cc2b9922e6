"""Values that must not cross a fork, such as connection pools."""

import os
from collections.abc import Callable
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT")


class ProcessLocal(Generic[ValueT]):
    """Creates its value on first use in each process.

    A child keeps the reference to its parent's value, so it never closes the parent's sockets.
    """

    def __init__(self, create_value: Callable[[], ValueT]) -> None:
        self._create_value = create_value
        self._values_by_process_id: dict[int, ValueT] = {}

    def get_value(self) -> ValueT:
        process_id = os.getpid()
        if process_id not in self._values_by_process_id:
            # setdefault is atomic, so concurrent threads all receive the first value.
            self._values_by_process_id.setdefault(process_id, self._create_value())
        return self._values_by_process_id[process_id]
