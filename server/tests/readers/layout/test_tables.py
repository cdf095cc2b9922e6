from daycatch.readers.layout.lines import merge_lines
from tests.readers.layout.pages import create_line, parse_page, read_layout


def test_empty_cell_keeps_its_column():
    lines = parse_page("""
        Date        Time       Opponent
        Sat 1/16    9:00 AM    Falcons
        Sat 1/23               BYE
        Sun 2/7     1:30 PM    Comets
    """)

    assert read_layout(lines) == [
        "Date | Time | Opponent",
        "Sat 1/16 | 9:00 AM | Falcons",
        "Sat 1/23 |  | BYE",
        "Sun 2/7 | 1:30 PM | Comets",
    ]


def test_wrapped_cells_stay_in_their_row():
    lines = parse_page("""
        Date            Activity          Time
        Saturday,       Creek cleanup     9:00 am -
        September 11    and picnic        12:00 pm
        Tuesday,        First aid         6:30 pm
        September 28
    """)

    assert read_layout(lines)[1:] == [
        "Saturday, September 11 | Creek cleanup and picnic | 9:00 am - 12:00 pm",
        "Tuesday, September 28 | First aid | 6:30 pm",
    ]


def test_vertically_centered_cells_stay_in_their_row():
    lines = parse_page("""
        Date      Event

                  Trip to the
        May 4     science museum and
                  planetarium

        May 11    Book fair
    """)

    assert read_layout(lines)[1:] == [
        "May 4 | Trip to the science museum and planetarium",
        "May 11 | Book fair",
    ]


def test_row_without_a_date_takes_the_date_above():
    lines = parse_page("""
        Mon 14 June    09:00    English
                       13:30    Biology
        Tue 15 June    09:00    Maths
    """)

    assert read_layout(lines)[1] == "Mon 14 June | 13:30 | Biology"


def test_centered_date_also_covers_the_row_above_it():
    lines = parse_page("""
        Tue 15 June    09:00    Maths
                       09:00    French
        Wed 16 June    11:15    Chemistry
                       13:30    History
    """)

    assert read_layout(lines)[1] == "Wed 16 June | 09:00 | French"


def test_placeholder_date_starts_its_own_row():
    lines = parse_page("""
        May 1     Semifinal
        TBD       Team party
        May 15    Final
    """)

    assert read_layout(lines) == ["May 1 | Semifinal", "TBD | Team party", "May 15 | Final"]


def test_spanning_cell_does_not_merge_the_columns_of_other_rows():
    lines = parse_page("""
        Date      Opponent    Field    Time
        May 1     Cubs        North    5:00 PM
        May 8     No game during the spring break week
        May 15    Mets        South    6:00 PM
    """)

    assert read_layout(lines)[3] == "May 15 | Mets | South | 6:00 PM"


def test_cells_that_ocr_joined_are_separated():
    lines = parse_page("""
        May 1     5:00 PM  Cubs
        May 8     5:30 PM  Astros
        May 15
    """)
    joined = merge_lines([create_line("6:00 PM", 100, 56), create_line("Mets", 190, 56)])

    assert read_layout([*lines, joined])[2] == "May 15 | 6:00 PM | Mets"


def test_caption_and_footer_are_not_cells():
    lines = parse_page("""
        Spring
        Date      Event       Place
        May 1     Practice    Gym
        May 8     Photos      Hall
        Bring a water bottle.
    """)

    assert read_layout(lines) == [
        "Spring",
        "Date | Event | Place",
        "May 1 | Practice | Gym",
        "May 8 | Photos | Hall",
        "Bring a water bottle.",
    ]


def test_labels_beside_values_become_fields():
    lines = parse_page("""
        WHEN     Thursday 11 February
        WHERE    Main Hall
    """)

    assert read_layout(lines) == ["WHEN: Thursday 11 February", "WHERE: Main Hall"]


def test_labels_above_values_become_fields():
    lines = parse_page("""
        When               Time        Where
        Sunday, July 25    1:30-4pm    Swim Club
    """)

    assert read_layout(lines) == ["When: Sunday, July 25", "Time: 1:30-4pm", "Where: Swim Club"]


def test_bottom_aligned_cells_stay_in_their_row():
    lines = parse_page("""
        Event                Date
        Solo and ensemble
        festival             2/20/2027
        Pep band night       3/5/2027
    """)

    assert read_layout(lines)[1] == "Solo and ensemble festival | 2/20/2027"


def test_dot_leaders_are_removed():
    lines = parse_page("""
        Costume pickup ....    ... May 6
        Recital ...........    ... June 5
    """)

    assert read_layout(lines) == ["Costume pickup | May 6", "Recital | June 5"]


def test_single_row_is_read_as_paragraphs():
    lines = parse_page("""
        SATURDAY    4:30 PM       Zap Arena
        JUNE 26     TO 6:30 PM    19 Mill Road
    """)

    assert read_layout(lines)[:3] == ["SATURDAY", "JUNE 26", "4:30 PM TO 6:30 PM"]


def test_start_time_over_end_time_is_one_range():
    lines = parse_page("""
        Stroke clinic    4:30 PM
                         5:45 PM

        Team dinner      6:30 PM
                         8:00 PM
    """)

    assert read_layout(lines)[0] == "Stroke clinic | 4:30 PM - 5:45 PM"


def test_date_that_wraps_beside_two_rows_covers_both():
    lines = parse_page("""
        Tuesday      8:00 AM     Algebra
        May 25       10:00 AM    Spanish
        Wednesday    8:00 AM     History
        May 26       12:15 PM    Biology
    """)

    assert read_layout(lines)[:2] == [
        "Tuesday May 25 | 8:00 AM | Algebra",
        "Tuesday May 25 | 10:00 AM | Spanish",
    ]


def test_two_close_times_among_single_times_are_two_rows():
    lines = parse_page("""
        March 13    9:00 AM
                    10:30 AM

        April 3     12:00 PM
    """)

    assert read_layout(lines)[:2] == ["March 13 | 9:00 AM", "March 13 | 10:30 AM"]
