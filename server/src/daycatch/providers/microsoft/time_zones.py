"""Conversion between IANA time zones and the Windows names that Graph accepts everywhere."""

from tzlocal.windows_tz import tz_win, win_tz

# IANA links that phones still report, but that the CLDR mapping omits.
CANONICAL_ZONES = {
    "GMT": "Etc/GMT",
    "EST5EDT": "America/New_York",
    "CST6CDT": "America/Chicago",
    "MST7MDT": "America/Denver",
    "PST8PDT": "America/Los_Angeles",
    "US/East-Indiana": "America/Indiana/Indianapolis",
    "Europe/Uzhgorod": "Europe/Kyiv",
    "Europe/Zaporozhye": "Europe/Kyiv",
}


def find_windows_zone(time_zone: str) -> str | None:
    return tz_win.get(CANONICAL_ZONES.get(time_zone, time_zone))


def resolve_time_zone(graph_zone: str | None, *, preferred_zone: str) -> str:
    """Return `preferred_zone`, unless `graph_zone` is known to follow other rules.

    `graph_zone` is a Windows or an IANA name. One Windows name covers many IANA zones.
    """
    windows_zone = find_windows_zone(graph_zone or "") or graph_zone or ""
    if windows_zone == find_windows_zone(preferred_zone):
        return preferred_zone
    return win_tz.get(windows_zone, preferred_zone)
