import pytest

from tests.readers.layout.pages import parse_page, read_layout


@pytest.mark.parametrize(
    ("drawing", "expected"),
    [
        ("The trip is on\nMarch 25.", "The trip is on March 25."),
        ("We will leave school\nat 9:15 am.", "We will leave school at 9:15 am."),
        ("Slips are due March\n12.", "Slips are due March 12."),
        ("We will visit the Bayside\nAquarium.", "We will visit the Bayside Aquarium."),
        ("The show opens in Sep-\ntember.", "The show opens in September."),
        ("Doors are open 5:30-\n7:00 pm.", "Doors are open 5:30-7:00 pm."),
        ("The screening takes place on\n\nOctober 5.", "The screening takes place on October 5."),
    ],
)
def test_wrapped_sentence_becomes_one_line(drawing, expected):
    assert read_layout(parse_page(drawing)) == [expected]


@pytest.mark.parametrize(
    "drawing",
    [
        "Jan 18 - No school for all students\nJan 27 - Book fair",
        "Picture day for all grades Oct 12\nBook fair Oct 20",
        "Open to all of our families\nLocation: Main Hall",
        "Saturday, June 5\n10 am - 1 pm\nPrairie Park",
    ],
)
def test_separate_lines_stay_separate(drawing):
    assert read_layout(parse_page(drawing)) == drawing.splitlines()


def test_bullets_become_list_items():
    lines = parse_page("""
        •    Bake sale on May 3
        •    Fun run on May 9
    """)

    assert read_layout(lines) == ["- Bake sale on May 3", "- Fun run on May 9"]
