from collections.abc import Mapping
from typing import TypeVar

from fastapi import HTTPException

ValueT = TypeVar("ValueT")


def get_by_id(values: Mapping[str, ValueT], value_id: str) -> ValueT:
    if value_id not in values:
        raise HTTPException(404, f"id={value_id} does not exist")
    return values[value_id]
