import calendar

import pytest

from tests.readers.layout.pages import create_centered_line, create_line, parse_page, read_layout

CELL_WIDTH = 200
CELL_HEIGHT = 130


def create_month_grid(entries, *, month=3, first_weekday=calendar.SUNDAY, name_length=3):
    """`entries` maps (month, day) to the lines of a cell. Neighboring months fill the weeks."""
    weeks = calendar.Calendar(first_weekday).monthdatescalendar(2027, month)
    lines = [create_line(f"{calendar.month_name[month]} 2027", left=400, size=50)]
    for index, day in enumerate(weeks[0]):
        name = f"{day:%A}"[:name_length]
        lines.append(create_centered_line(name, (index + 0.5) * CELL_WIDTH, top=90))
    for week_index, week in enumerate(weeks, start=1):
        for index, day in enumerate(week):
            texts = [str(day.day), *entries.get((day.month, day.day), [])]
            for line_index, text in enumerate(texts):
                top = week_index * CELL_HEIGHT + line_index * 26
                lines.append(create_line(text, index * CELL_WIDTH + 8, top))
    return lines


@pytest.mark.parametrize("first_weekday", [calendar.SUNDAY, calendar.MONDAY])
@pytest.mark.parametrize("name_length", [1, 3, 9])
def test_month_entry_gets_the_date_of_its_cell(first_weekday, name_length):
    entries = {(3, 10): ["Fire station", "visit 10am"]}
    lines = create_month_grid(entries, first_weekday=first_weekday, name_length=name_length)

    assert read_layout(lines) == ["# March 2027", "Wednesday March 10 | Fire station visit 10am"]


def test_missing_day_number_is_inferred_from_its_neighbors():
    lines = [line for line in create_month_grid({(3, 17): ["Parade"]}) if line.text != "17"]

    assert read_layout(lines)[1:] == ["Wednesday March 17 | Parade"]


def test_cells_of_neighboring_months_get_those_months():
    lines = create_month_grid({(2, 28): ["Ski trip"], (4, 2): ["Egg hunt"]})

    assert read_layout(lines)[1:] == ["Sunday February 28 | Ski trip", "Friday April 2 | Egg hunt"]


def test_cell_with_two_times_gives_two_rows():
    lines = create_month_grid({(3, 4): ["Flu clinic 8am", "Chess 3:15pm"]})

    assert read_layout(lines)[1:] == [
        "Thursday March 4 | Flu clinic 8am",
        "Thursday March 4 | Chess 3:15pm",
    ]


def test_number_in_an_entry_is_not_a_day_number():
    lines = create_month_grid({(3, 2): ["Trip for grade 9"]})

    assert read_layout(lines)[1:] == ["Tuesday March 2 | Trip for grade 9"]


def test_footer_is_not_an_entry_of_the_last_week():
    footer = "Please bring a change of clothes for your child every day."
    lines = [*create_month_grid({}), create_line(footer, left=8, top=5 * CELL_HEIGHT + 90)]

    assert read_layout(lines) == ["# March 2027", footer]


def test_timetable_entry_gets_its_day_and_its_time():
    lines = parse_page("""
                    Mon 7/12    Tue 7/13    Wed 7/14
        9:30 am     Archery                 Canoes
        1:00 pm                 Pottery
    """)

    assert read_layout(lines) == [
        "Mon 7/12 | 9:30 am | Archery",
        "Tue 7/13 | 1:00 pm | Pottery",
        "Wed 7/14 | 9:30 am | Canoes",
    ]


def test_timetable_header_can_have_dates_below_its_weekdays():
    lines = parse_page("""
        Monday        Tuesday       Wednesday
        March 1       March 2       March 3

        Sock Day      Twin Day      Hat Day
    """)

    assert read_layout(lines)[1] == "Tuesday March 2 | Twin Day"


def test_list_beside_an_empty_grid_gets_its_month_as_a_heading():
    legend = [create_line("12 Early release", left=8 * CELL_WIDTH, top=CELL_HEIGHT)]

    assert read_layout(create_month_grid({}) + legend) == ["# March 2027", "12 Early release"]


def test_time_starts_an_entry_in_a_grid_that_puts_times_first():
    entries = {(3, 2): ["4pm Karate"], (3, 10): ["Library day", "6pm Meeting"]}

    assert read_layout(create_month_grid(entries))[2:] == [
        "Wednesday March 10 | Library day",
        "Wednesday March 10 | 6pm Meeting",
    ]


def test_day_numbers_that_touch_the_right_border_stay_in_their_cells():
    lines = [
        create_line(line.text, line.left + CELL_WIDTH - 4 - line.width, line.top)
        if line.text.isdecimal()
        else line
        for line in create_month_grid({(3, 17): ["Parade"]})
    ]

    assert read_layout(lines)[1:] == ["Wednesday March 17 | Parade"]
