from tests.readers.layout.pages import create_centered_line, read_layout


def stack_lines(*texts_and_sizes):
    lines = []
    top = 0
    for text, size in texts_and_sizes:
        lines.append(create_centered_line(text, top=top, size=size))
        top = lines[-1].bottom + 6
    return lines


def list_headings(lines):
    return [text for text in read_layout(lines) if text.startswith("#")]


def test_largest_text_is_the_title():
    lines = stack_lines(("Birchwood PTA proudly presents", 20), ("CARNIVAL", 90), ("May 8", 30))

    assert list_headings(lines) == ["# CARNIVAL"]


def test_title_includes_its_smaller_minor_words():
    lines = stack_lines(("Donuts", 90), ("with", 40), ("Dad", 90), ("Friday, May 7 at 8 am", 20))

    assert list_headings(lines) == ["# Donuts with Dad"]


def test_title_precedes_a_larger_date_that_is_printed_above_it():
    lines = stack_lines(("SEPT 18", 120), ("Fun Run", 50), ("All proceeds support our band", 20))

    assert read_layout(lines)[:2] == ["# Fun Run", "SEPT 18"]


def test_signature_is_not_a_title():
    prose = [("and the letter goes on for another line", 20)] * 5

    assert list_headings(stack_lines(*prose, ("Joanna Whitlock", 40))) == []


def test_each_dated_section_gets_a_heading():
    lines = stack_lines(
        ("Summer Fun", 60),
        ("Kite Festival", 26),
        ("Saturday, June 5 at 10 am", 20),
        ("Foam Party", 26),
        ("Friday, June 18 at 2 pm", 20),
    )

    assert list_headings(lines) == ["# Summer Fun", "# Kite Festival", "# Foam Party"]


def test_venue_of_a_single_event_is_not_a_heading():
    lines = stack_lines(
        ("Pool Party", 80), ("Sunday, July 25 at 2 pm", 20), ("Swim Club", 30), ("4 Lake Road", 20)
    )

    assert list_headings(lines) == ["# Pool Party"]


def test_stacked_date_is_read_as_one_phrase():
    assert read_layout(stack_lines(("OCT", 20), ("16", 50), ("SAT", 20))) == ["SAT OCT 16"]


def test_date_beside_a_title_is_not_part_of_it():
    lines = stack_lines(("CAR", 90), ("WASH", 90), ("Support the eighth grade trip", 20))

    assert list_headings([*lines, create_centered_line("May 15", 900, 30, 40)]) == ["# CAR WASH"]
