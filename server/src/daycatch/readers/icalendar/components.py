"""Groups the content lines of an iCalendar file into components, leaving values as text.

`icalendar.Calendar` is not used because it caches VTIMEZONE definitions by name for the whole
process, so one user's "Customized Time Zone" would shift the times of every later file.
"""

import re
from dataclasses import dataclass, field

from icalendar.parser import Contentline, Parameters

_LINE_BREAK_PATTERN = re.compile(r"[\r\n]+")
_FOLD_PATTERN = re.compile(r"\n[ \t]")


@dataclass(frozen=True)
class Property:
    value: str
    parameters: Parameters

    def get_parameter(self, name: str) -> str:
        return str(self.parameters.get(name, ""))


@dataclass(frozen=True)
class Component:
    name: str
    properties: dict[str, list[Property]] = field(default_factory=dict)
    children: list["Component"] = field(default_factory=list)

    def list_children(self, name: str) -> list["Component"]:
        return [child for child in self.children if child.name == name]

    def list_properties(self, name: str) -> list[Property]:
        return self.properties.get(name, [])

    def find_property(self, name: str) -> Property | None:
        return next(iter(self.list_properties(name)), None)

    def get_value(self, name: str) -> str:
        found_property = self.find_property(name)
        return found_property.value if found_property else ""


def parse_calendars(text: str) -> list[Component]:
    """Return the VCALENDAR components. Raises `ValueError` if BEGIN and END lines do not pair."""
    root = Component("")
    stack = [root]
    for line in _FOLD_PATTERN.sub("", _LINE_BREAK_PATTERN.sub("\n", text)).split("\n"):
        try:
            name, parameters, value = Contentline(line.strip()).parts()
        except ValueError:
            # Publishers leave line breaks unescaped in descriptions.
            continue
        name, value = name.upper(), value.strip()
        if name == "BEGIN":
            stack.append(Component(value.upper()))
        elif name == "END" and len(stack) > 1 and value.upper() == stack[-1].name:
            component = stack.pop()
            stack[-1].children.append(component)
        elif value:
            stack[-1].properties.setdefault(name, []).append(Property(value, parameters))
    if len(stack) > 1:
        raise ValueError("a component has no END line")
    return root.list_children("VCALENDAR")
