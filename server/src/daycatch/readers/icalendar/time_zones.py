"""Resolves the time zone names of one iCalendar file.

The icalendar library caches VTIMEZONE definitions by name for the whole process, so one file's
"Customized Time Zone" would shift the times of every later file. It never sees a definition.
"""

import re
from datetime import datetime, timedelta, tzinfo
from functools import cache
from io import StringIO
from zoneinfo import ZoneInfo, available_timezones

from dateutil.tz import tzical
from icalendar.timezone.windows_to_olson import WINDOWS_TO_OLSON

MAX_DEFINITION_LINE_COUNT = 500

# dateutil rejects every other property, and the extensions that calendar programs add.
_OBSERVANCE_LINE_PATTERN = re.compile(r"(BEGIN|END|DTSTART|TZOFFSET(FROM|TO)|RRULE|RDATE):")
_FREQUENT_RULE_PATTERN = re.compile(r"FREQ=(?!YEARLY)|BY(HOUR|MINUTE|SECOND)=\d+,")


class TimeZoneResolver:
    def __init__(self, definitions: list[list[str]]) -> None:
        """Each item of `definitions` holds the content lines of one VTIMEZONE."""
        self._definitions = {
            _normalize_name(line.partition(":")[2]): lines
            for lines in definitions
            for line in lines
            if line.upper().startswith("TZID")
        }
        self._defined_zones: dict[str, tzinfo | None] = {}

    def find_zone(self, name: str) -> tzinfo | None:
        """Prefer the IANA database to the file's definition, which is often out of date."""
        key = _normalize_name(name)
        # A vendor prefix, as in "/mozilla.org/20050126_1/Europe/London", precedes an IANA name.
        unprefixed_key = "/".join(key.split("/")[-2:])
        if iana_name := _load_iana_names().get(key) or _load_iana_names().get(unprefixed_key):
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
    return name.replace("\\", "").strip(' "').lower()


def _parse_definition(lines: list[str]) -> tzinfo | None:
    begin_line, *other_lines = filter(_OBSERVANCE_LINE_PATTERN.match, map(str.upper, lines))
    definition = "\n".join([begin_line, "TZID:custom", *other_lines])
    if len(lines) > MAX_DEFINITION_LINE_COUNT or _FREQUENT_RULE_PATTERN.search(definition):
        raise ValueError("VTIMEZONE has too many transitions")
    zone: tzinfo | None = tzical(StringIO(definition)).get()
    return zone
