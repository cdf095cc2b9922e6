"""The built-in routines."""

from datetime import time

from daycatch.routines.schemas import RoutineCategory, RoutineFields, RoutineResponse

SUN, MON, TUE, WED, THU, FRI, SAT = EVERY_DAY = list(range(7))
SCHOOL_DAYS = [MON, TUE, WED, THU, FRI]

# Name, category, days, start time and duration in minutes.
_TEMPLATES = [
    ("After-school pickup", RoutineCategory.SCHOOL, SCHOOL_DAYS, time(15, 15), 20),
    ("Meal planning", RoutineCategory.MEALS, [SUN], time(16), 45),
    ("Homework time", RoutineCategory.SCHOOL, [MON, TUE, WED, THU], time(16, 30), 30),
    ("Sports practice", RoutineCategory.ACTIVITIES, [TUE, THU], time(17), 60),
    ("Bedtime story", RoutineCategory.HOME, EVERY_DAY, time(19, 30), 20),
    ("Weekly shop", RoutineCategory.MEALS, [SAT], time(9), 60),
    ("School drop-off", RoutineCategory.SCHOOL, SCHOOL_DAYS, time(8, 15), 20),
    ("Bins out", RoutineCategory.HOME, [WED], time(20), 10),
    ("Music practice", RoutineCategory.ACTIVITIES, [MON, WED, FRI], time(17, 30), 20),
    ("Pack lunches", RoutineCategory.MEALS, [SUN, MON, TUE, WED, THU], time(20, 30), 15),
]

BUILT_IN_ROUTINES = [
    RoutineResponse(
        id=name.lower().replace(" ", "-"),
        owner_id=None,
        name=name,
        category=category,
        fields=[
            RoutineFields(
                title_pattern=name, days=days, start_time=start_time, duration_min=duration_minutes
            )
        ],
    )
    for name, category, days, start_time, duration_minutes in _TEMPLATES
]
