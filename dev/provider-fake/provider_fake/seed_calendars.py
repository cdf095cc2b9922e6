"""The calendars and events of the test logins."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any

from dateutil.rrule import rrulestr

from provider_fake.schemas import NewCalendar, NewEvent

VIOLET, BLUE, PINK, CYAN = "#b79cff", "#6cb2ff", "#f794c6", "#55d6dc"
SERIES_HISTORY = timedelta(weeks=4)
HOLIDAY_RULES = {
    "New Year’s Day": "BYMONTH=1;BYMONTHDAY=1",
    "Martin Luther King Jr. Day": "BYMONTH=1;BYDAY=3MO",
    "Presidents’ Day": "BYMONTH=2;BYDAY=3MO",
    "Memorial Day": "BYMONTH=5;BYDAY=-1MO",
    "Independence Day": "BYMONTH=7;BYMONTHDAY=4",
    "Labor Day": "BYMONTH=9;BYDAY=1MO",
    "Halloween": "BYMONTH=10;BYMONTHDAY=31",
    "Thanksgiving": "BYMONTH=11;BYDAY=4TH",
    "Christmas Day": "BYMONTH=12;BYMONTHDAY=25",
}


@dataclass(frozen=True)
class EventFactory:
    """`hours` is a range of wall times, such as `15:00-16:00`. `fields` are `NewEvent`'s."""

    today: date

    def get_workday(self, index: int) -> date:
        """Return a day from Monday to Thursday, counted from today.

        Fridays have only recurring events, so that "Friday 3pm" has the same conflict every week.
        """
        days = (self.today + timedelta(days=offset) for offset in range(28))
        return [day for day in days if day.weekday() < 4][index]

    def get_saturday(self, index: int) -> date:
        return self.today + timedelta(days=(5 - self.today.weekday()) % 7, weeks=index)

    def build_single(self, title: str, day: date, hours: str, **fields: Any) -> NewEvent:
        start, end = (datetime.combine(day, time.fromisoformat(part)) for part in hours.split("-"))
        return NewEvent(title=title, start=start, end=end, **fields)

    def build_weekly(self, title: str, weekdays: str, hours: str, **fields: Any) -> NewEvent:
        rrule = f"FREQ=WEEKLY;BYDAY={weekdays}"
        return self.build_single(title, self._find_first_date(rrule), hours, rrule=rrule, **fields)

    def build_holiday(self, title: str, rule_parts: str) -> NewEvent:
        rrule = f"FREQ=YEARLY;{rule_parts}"
        start = self._find_first_date(rrule)
        return NewEvent(title=title, start=start, rrule=rrule, availability="free")

    def _find_first_date(self, rrule: str) -> date:
        earliest_start = datetime.combine(self.today - SERIES_HISTORY, time.min)
        first_start: datetime = rrulestr(rrule, dtstart=earliest_start)[0]
        return first_start.date()


def build_dana_google(events: EventFactory) -> list[NewCalendar]:
    family_events = [
        events.build_single("Theo’s dentist", events.today, "14:15-15:00", location="Maple Dental"),
        events.build_single(
            "Mia’s assembly", events.get_workday(1), "09:00-10:00", location="Main hall"
        ),
        events.build_single("Dinner at Nana’s", events.get_workday(1), "17:45-18:45"),
        events.build_single(
            "Parent-teacher meeting", events.get_workday(6), "08:00-08:30", location="Room 12"
        ),
        events.build_single(
            "Ava’s birthday party", events.get_saturday(1), "14:00-16:00", location="Jump Zone"
        ),
        events.build_weekly("Mia’s piano", "WE", "16:00-16:45", location="Mrs. Okafor’s"),
        events.build_weekly("Farmers’ market", "SU", "09:30-10:30", availability="free"),
    ]
    personal_events = [
        events.build_weekly("Pilates with Priya", "MO", "19:00-20:00", location="Studio Nine"),
        events.build_single("Book club", events.get_workday(7), "20:00-21:30", location="Jo’s"),
    ]
    holidays = [events.build_holiday(title, parts) for title, parts in HOLIDAY_RULES.items()]
    return [
        NewCalendar(name="Family", color=VIOLET, events=family_events),
        NewCalendar(name="Personal", color=PINK, events=personal_events),
        NewCalendar(name="Holidays", color=CYAN, access_role="reader", events=holidays),
    ]


def build_dana_work(events: EventFactory) -> list[NewCalendar]:
    work_events = [
        events.build_weekly("Team planning", "MO", "10:00-10:45"),
        events.build_weekly("Budget review", "FR", "15:00-16:00", location="Room 4B"),
        events.build_single("Supplier call", events.get_workday(1), "09:30-10:00"),
        events.build_single("Salary review", events.get_workday(3), "11:00-12:00", is_private=True),
        events.build_single("Roadmap workshop", events.get_workday(5), "13:00-15:00"),
    ]
    return [NewCalendar(name="Work", color=BLUE, events=work_events)]


def build_sam_google(events: EventFactory) -> list[NewCalendar]:
    home_events = [
        events.build_weekly("School drop-off", "TU,TH", "07:45-08:15"),
        events.build_single(
            "Car service", events.get_workday(2), "08:30-09:30", location="Elm Street Garage"
        ),
        events.build_single("Hike with Theo", events.get_saturday(1), "09:00-12:00"),
    ]
    return [NewCalendar(name="Home", color=VIOLET, events=home_events)]


def build_sam_outlook(events: EventFactory) -> list[NewCalendar]:
    personal_events = [
        events.build_weekly("Five-a-side", "WE", "19:30-20:30", location="Riverside courts"),
        events.build_single("Lunch with Omar", events.get_workday(4), "12:30-13:30"),
    ]
    return [NewCalendar(name="Personal", events=personal_events)]


def build_alex_google(events: EventFactory) -> list[NewCalendar]:
    family_events = [
        events.build_weekly("Luca’s karate", "TH", "16:30-17:30", location="Northside dojo"),
        events.build_single("Library story time", events.get_saturday(0), "10:30-11:15"),
    ]
    personal_events = [events.build_single("Haircut", events.get_workday(2), "12:15-12:45")]
    return [
        NewCalendar(name="Family", color=VIOLET, events=family_events),
        NewCalendar(name="Personal", color=PINK, events=personal_events),
    ]


def build_alex_work(events: EventFactory) -> list[NewCalendar]:
    work_events = [
        events.build_weekly("Stand-up", "MO,WE", "09:30-09:45"),
        events.build_weekly("Design review", "FR", "15:00-16:00"),
    ]
    return [NewCalendar(name="Work", color=BLUE, events=work_events)]
