from functools import cache
from importlib.resources import files

_NAME_COLUMN_INDEX = 2


@cache
def list_current_time_zones() -> list[str]:
    """Return the IANA names without legacy aliases such as `Australia/NSW`."""
    table = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    return sorted(row[_NAME_COLUMN_INDEX] for row in rows)
