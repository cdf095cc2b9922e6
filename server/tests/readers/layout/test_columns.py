from tests.readers.layout.pages import create_line, parse_page, read_layout


def test_prose_columns_are_read_one_after_the_other():
    lines = parse_page("""
        Picture day is coming on        Join us for math night on
        October 12 and the order        October 21 from six until
        forms went home today.          seven in the cafeteria.
    """)

    assert read_layout(lines) == [
        "Picture day is coming on October 12 and the order forms went home today.",
        "Join us for math night on October 21 from six until seven in the cafeteria.",
    ]


def test_sentence_continues_in_the_next_column():
    lines = parse_page("""
        The band has worked hard        9 at 6:30 pm in the gym
        and will give its winter        and all of our families
        concert here on November        are welcome to attend.
    """)

    [text] = read_layout(lines)

    assert "on November 9 at 6:30 pm" in text


def test_cards_side_by_side_are_not_a_table():
    lines = parse_page("""
        Kite Festival       Foam Party
        Saturday, June 5    Friday, June 18
        Prairie Park        Wilder Lawn
    """)

    assert read_layout(lines)[:3] == ["Kite Festival", "Saturday, June 5", "Prairie Park"]


def test_tables_side_by_side_are_separated():
    lines = parse_page("""
        Jan 14    Spelling bee      Mar 4     Art show
        Jan 29    Report cards      Apr 16    Field day
    """)

    assert read_layout(lines) == [
        "Jan 14 | Spelling bee",
        "Jan 29 | Report cards",
        "Mar 4 | Art show",
        "Apr 16 | Field day",
    ]


def test_two_date_columns_of_one_table_stay_together():
    lines = parse_page("""
        Camp       Start      End        Location
        Sailing    June 7     June 11    Harbor
        Drama      July 12    July 16    Studio
    """)

    assert read_layout(lines)[1] == "Sailing | June 7 | June 11 | Harbor"


def test_page_with_hundreds_of_columns_keeps_all_its_text():
    lines = [
        create_line(text, left=column_index * 400, top=top)
        for column_index in range(600)
        for text, top in (("Spring concert on May 4", 0), ("Main Hall", 28))
    ]

    assert " ".join(read_layout(lines)).count("Spring concert") == 600
