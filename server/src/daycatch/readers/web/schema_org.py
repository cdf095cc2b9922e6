"""Finds schema.org Event data, written as JSON-LD or as microdata."""

import json
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from lxml.html import HtmlElement

from daycatch.core.limits import MAX_NOTES_LENGTH
from daycatch.core.schedule import Schedule, Span
from daycatch.extraction.document import ExtractionContext, StructuredEvent
from daycatch.extraction.resolution.spans import DEFAULT_DURATION
from daycatch.readers.structured_events import EMPTY_RANGE, ONE_DAY, is_upcoming
from daycatch.readers.text import strip_markup

Item = dict[str, Any]

MAX_TIMED_DURATION = timedelta(days=3)

_EVENT_TYPE_SUFFIXES = ("Event", "EventSeries", "Festival", "CourseInstance", "Hackathon")
_CANCELLED_STATUS_SUFFIXES = ("EventCancelled", "EventPostponed")
_ADDRESS_PROPERTIES = ("streetAddress", "addressLocality", "addressRegion")
_LAST_MINUTE = time(23, 59)


def find_upcoming_events(root: HtmlElement, context: ExtractionContext) -> list[StructuredEvent]:
    """Return no events if any of them is unreadable, so that the page's text is read instead."""
    try:
        items = list(_find_event_items(_parse_json_ld(root))) or list(
            _find_event_items(_parse_microdata(root))
        )
        events = [_build_event(item, context.time_zone) for item in items]
    except (ValueError, OverflowError, RecursionError):
        return []
    return [event for event in events if is_upcoming(event.schedule.span, context)]


def _parse_json_ld(root: HtmlElement) -> list[Any]:
    values = []
    for script in root.iter("script"):
        if "ld+json" in script.get("type", "").lower():
            with suppress(json.JSONDecodeError):
                values.append(json.loads(script.text or "", strict=False))
    return values


def _parse_microdata(root: HtmlElement) -> list[Item]:
    """Return the top-level items in the shape of JSON-LD."""
    items: dict[HtmlElement, Item] = {}
    top_level_items = []
    for element in root.xpath("//*[@itemscope or @itemprop]"):
        names = element.get("itemprop", "").split()
        owner = next((items[parent] for parent in element.iterancestors() if parent in items), None)
        if "itemscope" in element.attrib:
            items[element] = {"@type": element.get("itemtype", "").split()}
            if not (owner and names):
                top_level_items.append(items[element])
        if owner and names:
            value = items.get(element) or _get_microdata_value(element)
            for name in names:
                owner.setdefault(name, []).append(value)
    return top_level_items


def _get_microdata_value(element: HtmlElement) -> str:
    link_target = element.get("href") if element.tag == "link" else None
    value = element.get("content") or element.get("datetime") or link_target
    return value or element.text_content()[:MAX_NOTES_LENGTH]


def _find_event_items(value: Any) -> Iterator[Item]:
    """Yield events at any depth. An event with sub-events is only their container."""
    if isinstance(value, list):
        for member in value:
            yield from _find_event_items(member)
    elif isinstance(value, dict):
        if any(str(name).endswith(_EVENT_TYPE_SUFFIXES) for name in _list_values(value, "@type")):
            yield from list(_find_event_items(value.get("subEvent"))) or [value]
        else:
            yield from _find_event_items(list(value.values()))


def _build_event(item: Item, time_zone: str) -> StructuredEvent:
    if item.get("eventSchedule"):
        raise ValueError("startDate and endDate bound a series, not one event")
    return StructuredEvent(
        title=_get_text(item, "name"),
        schedule=Schedule(_parse_span(item, ZoneInfo(time_zone)), time_zone),
        source_range=EMPTY_RANGE,
        location=next(filter(None, map(_describe_place, _list_values(item, "location"))), None),
        notes=_get_text(item, "description"),
        is_cancelled=_get_text(item, "eventStatus").endswith(_CANCELLED_STATUS_SUFFIXES),
    )


def _parse_span(item: Item, user_zone: ZoneInfo) -> Span:
    start_value = _get_text(item, "startDate").upper()
    end_value = _get_text(item, "endDate").upper() or start_value
    start, end = datetime.fromisoformat(start_value), datetime.fromisoformat(end_value)
    has_end_time = ":" in end_value
    if start == end and start.time() == time.min and start.tzinfo:
        raise ValueError("startDate may be a date or a time converted to UTC")
    # Publishing tools write an all-day event as dates, or as 00:00 to 23:59 or to a later 00:00.
    if start.time() == time.min and not time.min < end.time() < _LAST_MINUTE:
        is_exclusive = has_end_time and end.time() == time.min
        end_date = end.date() if is_exclusive else end.date() + ONE_DAY
        return Span.from_dates(start.date(), max(end_date, start.date() + ONE_DAY))
    if ":" not in start_value or (not has_end_time and end.date() != start.date()):
        raise ValueError("only one of startDate and endDate has a time")

    start = start.replace(tzinfo=start.tzinfo or user_zone)
    end = end.replace(tzinfo=end.tzinfo or start.tzinfo)
    if end - start > MAX_TIMED_DURATION:
        raise ValueError("startDate and endDate bound a series, not one event")
    return Span.from_times(start, end if end > start else start + DEFAULT_DURATION)


def _describe_place(place: Any) -> str:
    if not isinstance(place, dict):
        return strip_markup(place) if isinstance(place, str) and "://" not in place else ""
    if _get_text(place, "@type").endswith("VirtualLocation"):
        return ""
    parts = [_get_text(place, "name"), _get_text(place, "address")]
    for address in [place, *_list_values(place, "address")]:
        if isinstance(address, dict):
            parts += [_get_text(address, name) for name in _ADDRESS_PROPERTIES]
    return ", ".join(dict.fromkeys(filter(None, parts)))


def _list_values(item: Item, name: str) -> list[Any]:
    value = item.get(name, [])
    return value if isinstance(value, list) else [value]


def _get_text(item: Item, name: str) -> str:
    text = next((value for value in _list_values(item, name) if isinstance(value, str)), "")
    # JSON can hold half of a surrogate pair, as in a truncated emoji, which cannot be stored.
    return strip_markup(text.encode(errors="ignore").decode())
