import pytest

from tests.extraction.helpers import extract_event, extract_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("New: Family Math Night, March 18 at 6pm", "Family Math Night"),
        ("Want to take the girls skating Sunday?", "Take the girls skating"),
        ("Would Tuesday after school work for a playdate?", "Playdate"),
        ("Our spring concert will be held on March 18", "Spring concert"),
        ("Please join us for Family Math Night on March 18", "Family Math Night"),
        ("please add dentist on march fourth to my calendar", "Dentist"),
        ("Um, Emily has a piano lesson tomorrow", "Emily piano lesson"),
        ("Friday, March 12 is Pink Shirt Day", "Pink Shirt Day"),
        ("The Lions Club will offer vision screenings on March 18", "Vision screenings"),
        ("Bring a dish to share at the Harvest Potluck on March 18", "Harvest Potluck"),
    ],
)
def test_title_omits_surrounding_sentence(text, expected):
    assert extract_event(text).title == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("DL 1422 Friday 7:05am", "DL 1422"),
        ("dinner w nana fri at 7", "Dinner with nana"),
        ("weds 3p vet - biscuit shots", "Vet - biscuit shots"),
        ("put in our beach trip July tenth", "Beach trip"),
        ("Clay Studio - Wednesdays 3:15 - Art Room", "Clay Studio"),
        ("U10 blitz Saturday", "U10 blitz"),
        ("Running club Thursday at 5", "Running club"),
        ("SPRING CARNIVAL MAY 8", "Spring Carnival"),
    ],
)
def test_title_keeps_words_of_note(text, expected):
    assert extract_event(text).title == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Order forms are due March 12", "Order forms due"),
        ("The PTA will meet on March 18 at 6:30pm", "PTA meeting"),
        (
            "Oak Pediatrics: Ava has an appt on 3/18 at 10:15 AM",
            "Ava appointment at Oak Pediatrics",
        ),
        ("Permission slips are due March 12", "Permission slips due"),
        ("The office will be closed on March 12", "Office closed"),
        ("There is no school on May 31 for Memorial Day", "No school (Memorial Day)"),
        ("School starts August 18", "School starts"),
        ("Oliver is turning 5!\nJoin us for a pool party on April 18", "Oliver’s pool party"),
    ],
)
def test_title_says_kind_of_event(text, expected):
    assert extract_event(text).title == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Swim Friday 4pm at the Y", "the Y"),
        ("Swim Friday 4pm at Eastside Pool", "Eastside Pool"),
        ("The fair is on Friday in the school gym", "school gym"),
        ("Clinic Friday 9am, Wattle Reserve", "Wattle Reserve"),
        ("Party\nWhen: Friday 4pm\nWhere: Tumble Town, 22 Oak St", "Tumble Town, 22 Oak St"),
        ("Party\nMarch 13\n2-4 PM\nJump Jungle\n418 Alder Road", "Jump Jungle, 418 Alder Road"),
        ("Playdate Saturday at 1. We'll be at Fern Playground", "Fern Playground"),
        ("Our trip to the Bayside Aquarium is March 25", "Bayside Aquarium"),
    ],
)
def test_location_is_read(text, expected):
    assert extract_event(text).location == expected


@pytest.mark.parametrize(
    "text",
    [
        "Meeting Friday 4pm on Zoom",
        "Meeting Friday 4pm\nWhere: https://meet.example/abc",
        "Game vs Comets (H) Saturday 9am",
        "Alice in Wonderland\nMarch 18 at 7 PM",
    ],
)
def test_non_venue_is_not_location(text):
    assert extract_event(text).location is None


def test_venue_stated_once_covers_rows():
    text = """
        All games at Pruitt Center
        March 6 vs Heat 9am
        March 13 vs Suns 11am
    """

    assert [event.location for event in extract_text(text).events] == [
        "Pruitt Center",
        "Pruitt Center",
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Swim Friday 4pm, bring goggles", "Bring goggles"),
        ("Eye exam Friday 4pm. Please arrive 15 minutes early.", "Please arrive 15 minutes early."),
        ("Movie Friday 7:30pm, gates open 6:45pm", "Gates open 6:45pm"),
        ("Webinar Friday 4pm. Meeting ID 812 3345 9021", "Meeting ID 812 3345 9021"),
        ("Webinar Friday 4pm https://meet.example/abc", "https://meet.example/abc"),
    ],
)
def test_instruction_becomes_notes(text, expected):
    assert extract_event(text).notes == expected


def test_source_range_covers_sentence_of_event():
    text = "Welcome back! The concert is May 20 at 6pm. Thank you."

    source_range = extract_event(text).source_range

    assert text[source_range.start : source_range.end] == "The concert is May 20 at 6pm."


def test_date_ranges_cover_date_and_time():
    text = "The concert is May 20 at 6pm."

    date_ranges = extract_event(text).date_ranges

    assert [text[item.start : item.end] for item in date_ranges] == ["May 20", "6pm"]


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("Maple Weekly - February 26, 2027", "Maple Weekly"),
        ("Spring dates:", "Spring dates"),
        ("Program: Art Camp", "Art Camp"),
    ],
)
def test_result_title_omits_label_and_separator(heading, expected):
    assert extract_text(f"{heading}\n\nOpen house March 18").title == expected


def test_decomposed_accent_is_composed():
    assert extract_event("Zoe\u0308 swim Friday 4pm").title == "Zoë swim"


def test_result_title_is_subject_line():
    assert extract_text("Subject: Tech week\n\nRehearsal is Friday at 4").title == "Tech week"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("April 19-23 April vacation", "April vacation"),
        ("Conference 4/7 4:20-4:40 rm 12 (Leo)", "Conference (Leo)"),
        ("Wed - write a note", "Write a note"),
        ("Sept 6 - Labor Day, schools closed", "Schools closed (Labor Day)"),
        ("Library notice: 3 items are due 03/22/2027.", "Library notice: 3 items due"),
    ],
)
def test_title_keeps_its_distinguishing_words(text, expected):
    assert extract_event(text).title == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Hi! Quick recap: next meeting is April 7 at 7pm.", "Meeting"),
        ("Daycare will be closed April 9 for staff training", "Daycare closed"),
    ],
)
def test_title_omits_greeting_and_repetition(text, expected):
    assert extract_event(text).title == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Webinar April 7 at 5pm on Zoom", "On Zoom"),
        ("Ava has an appt on April 7 at 10:15 AM with Dr. Helen Zhou.", "With Dr. Helen Zhou"),
    ],
)
def test_arrangement_outside_title_becomes_notes(text, expected):
    assert extract_event(text).notes == expected
