"""Partial responses: the `fields` parameter, such as `nextPageToken,items(id,start/date)`."""

import re
from collections.abc import Iterator
from typing import Any

# An empty selection keeps the whole value.
Selection = dict[str, "Selection"]


def select_fields(resource: dict[str, Any], fields: str) -> Any:
    return _apply_selection(resource, _parse_selection(iter(re.findall(r"[\w/]+|[()]", fields))))


def _parse_selection(tokens: Iterator[str]) -> Selection:
    selection: Selection = {}
    node = selection
    for token in tokens:
        if token == ")":
            break
        if token == "(":
            node.update(_parse_selection(tokens))
            continue
        node = selection
        for name in token.split("/"):
            node = node.setdefault(name, {})
    return selection


def _apply_selection(value: Any, selection: Selection) -> Any:
    if not selection:
        return value
    if isinstance(value, list):
        return [_apply_selection(item, selection) for item in value]
    return {
        name: _apply_selection(value[name], child)
        for name, child in selection.items()
        if name in value
    }
