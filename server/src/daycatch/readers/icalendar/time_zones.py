"""Resolves the time zone names of one iCalendar file."""

import re
from datetime import datetime, timedelta, tzinfo
from functools import cache
from io import StringIO
from zoneinfo import ZoneInfo, available_timezones

from dateutil.tz import tzical
from icalendar.timezone.windows_to_olson import WINDOWS_TO_OLSON

from daycatch.readers.icalendar.components import Component

MAX_DEFINITION_LINE_COUNT = 500

# dateutil rejects the other properties that calendar programs add.
_OBSERVANCE_PROPERTIES = ("DTSTART", "TZOFFSETFROM", "TZOFFSETTO", "RRULE", "RDATE")
_FREQUENT_RULE_PATTERN = re.compile(r"FREQ=(?!YEARLY)|INTERVAL=0|BY(HOUR|MINUTE|SECOND)=\d+,")


class TimeZoneResolver:
    def __init__(self, definitions: list[Component]) -> None:
        self._definitions = {
            _normalize_name(definition.get_value("TZID")): definition for definition in definitions
        }
        self._defined_zones: dict[str, tzinfo | None] = {}

    def find_zone(self, name: str) -> tzinfo | None:
        """Prefer the IANA database to the file's definition, which is often out of date."""
        key = _normalize_name(name)
        # A vendor prefix, as in "/mozilla.org/20050126_1/Europe/London", precedes an IANA name.
        segments = key.split("/")
        for segment_count in (3, 2, 1):
            if iana_name := _load_iana_names().get("/".join(segments[-segment_count:])):
                return ZoneInfo(iana_name)
        if key in self._definitions and key not in self._defined_zones:
            self._defined_zones[key] = _parse_definition(self._definitions[key])
        return self._defined_zones.get(key)


def find_iana_name(start: datetime, preferred_name: str) -> str | None:
    """Name a zone that has the offsets of the zone of `start` throughout the following year."""
    if isinstance(start.tzinfo, ZoneInfo):
        return start.tzinfo.key
    local_times = [start + timedelta(weeks=week_index) for week_index in range(53)]
    for name in (preferred_name, *WINDOWS_TO_OLSON.values()):
        if all(ZoneInfo(name).utcoffset(time) == time.utcoffset() for time in local_times):
            return name
    return None


@cache
def _load_iana_names() -> dict[str, str]:
    # IANA's "EST" and "MST" have no daylight saving time, unlike the zones that files mean by them.
    names = {name: name for name in available_timezones() - {"EST", "MST"}} | WINDOWS_TO_OLSON
    return {_normalize_name(name): iana_name for name, iana_name in names.items()}


def _normalize_name(name: str) -> str:
    return name.strip(' "').lower()


def _parse_definition(component: Component) -> tzinfo | None:
    lines = ["BEGIN:VTIMEZONE", "TZID:custom"]
    for observance in component.children:
        lines.append(f"BEGIN:{observance.name}")
        for name in _OBSERVANCE_PROPERTIES:
            lines += [f"{name}:{item.value}" for item in observance.list_properties(name)]
        lines.append(f"END:{observance.name}")
    definition = "\n".join([*lines, "END:VTIMEZONE"]).upper()
    if len(lines) > MAX_DEFINITION_LINE_COUNT or _FREQUENT_RULE_PATTERN.search(definition):
        raise ValueError("VTIMEZONE has too many transitions")
    zone: tzinfo | None = tzical(StringIO(definition)).get()
    return zone
