from daycatch.readers.icalendar.reader import read_icalendar
from tests.readers.support import CONTEXT


def build_component(name, *lines):
    return "\r\n".join([f"BEGIN:{name}", *lines, f"END:{name}"])


def build_event(*lines):
    return build_component("VEVENT", *lines)


def build_calendar(*lines):
    return build_component("VCALENDAR", "VERSION:2.0", *lines)


def build_zone(name, standard_offset, daylight_offset):
    """Define a zone with the United States' transition dates, as Outlook writes one."""
    standard = build_component(
        "STANDARD",
        "DTSTART:16010101T020000",
        f"TZOFFSETFROM:{daylight_offset}",
        f"TZOFFSETTO:{standard_offset}",
        "RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=1SU;BYMONTH=11",
    )
    daylight = build_component(
        "DAYLIGHT",
        "DTSTART:16010101T020000",
        f"TZOFFSETFROM:{standard_offset}",
        f"TZOFFSETTO:{daylight_offset}",
        "RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=2SU;BYMONTH=3",
    )
    return build_component("VTIMEZONE", f"TZID:{name}", "X-LIC-LOCATION:x", standard, daylight)


def read_events(*lines):
    return read_icalendar(build_calendar(*lines).encode(), CONTEXT).structured_events
