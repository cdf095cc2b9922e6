import pytest

from daycatch.extraction.document import Block, BlockKind, Medium, SourceDocument
from daycatch.extraction.pipeline import extract_events
from daycatch.extraction.result import AUTO_ADD_MIN_CONFIDENCE
from tests.extraction.helpers import build_context, extract_event, extract_text, format_schedule


@pytest.mark.parametrize(
    "text",
    [
        "Dentist Friday 3pm",
        "Dentist 3/4 at 2",
        "Swim every Wed 4-4:45pm until Mar 31, not Mar 17",
        "No school March 15",
        "Spring soccer every Tuesday from 5pm",
    ],
)
def test_clear_text_is_safe_to_add(text):
    assert extract_event(text).confidence >= AUTO_ADD_MIN_CONFIDENCE


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Dentist Friday at 8", "meridiem_guessed"),
        ("Dentist next Tuesday 3pm", "week_guessed"),
        ("Dentist Tuesday March 10", "weekday_mismatch"),
        ("The fair has moved to March 18, same time", "time_possibly_missed"),
        ("Snack sign up:\nMarch 13 - Garcia\nMarch 20 - Ortiz", "roster_row"),
        ("Starting March 15, swim is at 6pm instead of 5:30", "recurrence_unsupported"),
        ("Room 8 volunteers\nMarch 15 9am Mrs. Lee\nMarch 22 9am Mr. Shah", "roster_row"),
        ("Karate every Tuesday 5pm until Easter", "unapplied_qualifier"),
        ("Karate every Tuesday 5pm until June", "unapplied_qualifier"),
        ("Karate every Tuesday 5pm term time only", "unapplied_qualifier"),
        ("Karate Tuesdays 5pm except the first Tuesday of the month", "unapplied_qualifier"),
        ("Karate most Tuesdays 5pm", "unapplied_qualifier"),
        ("Karate twice a month on Tuesday 5pm", "unapplied_qualifier"),
        ("Karate Tuesday after spring break 5pm", "unapplied_qualifier"),
        ("Karate this Friday and next 5pm", "unapplied_qualifier"),
        ("Dentist Friday in May 2pm", "unapplied_qualifier"),
        ("Call Friday 2pm IST", "unapplied_qualifier"),
        ("Swim Friday till 5", "time_possibly_missed"),
        ("Dentist Friday 25:00", "unparsed_date_text"),
        ("Flight Saturday 5:45", "meridiem_guessed"),
        ("Concert Saturday at 9", "meridiem_guessed"),
        ("The party is the Monday after at 5pm", "date_missing"),
        ("Dentist Feb 20", "distant_year"),
        ("Dentist 10/4", "date_order_guessed"),
        ("Dentist 3pm", "date_missing"),
        ("Dentist 3 Friday", "bare_number_as_time"),
        ("Dentist Friday 3am", "unusual_time"),
        ("Dentist Thursday or Friday", "tentative"),
        ("Dentist Thursday, no wait, Friday", "revised"),
        ("Bins every other Tuesday", "recurrence_guessed"),
        ("Rent on the 31st of every month", "recurrence_unsupported"),
        ("Fair March 5. Disco February 30.", "unparsed_date_text"),
        ("Practice starts 30 minutes later tomorrow", "unapplied_change"),
        ("Ann: is swim on Friday?\nBo: yes it is at 4pm", "pieced_from_conversation"),
        ("The fair is May 1. The play is May 8. We have art on Friday.", "passing_mention"),
        ("Reunión de padres en la escuela el 3/18", "not_english"),
    ],
)
def test_assumption_prevents_auto_add(text, expected):
    event = extract_text(text).events[0]

    assert expected in event.assumptions
    assert event.confidence < AUTO_ADD_MIN_CONFIDENCE


@pytest.mark.parametrize(
    ("text", "expected_kind", "expected_schedule"),
    [
        ("Dentist Friday at 8", "meridiem", "Mar 5 20:00-21:00"),
        ("Dentist next Tuesday", "week", "Mar 2"),
        ("Dentist Tuesday March 10", "weekday_mismatch", "Mar 9"),
        ("Dentist 10/4", "date_order", "Apr 10"),
        ("Dentist Feb 20", "year", "Feb 20"),
    ],
)
def test_question_offers_other_reading(text, expected_kind, expected_schedule):
    question = extract_event(text).question

    assert question.kind == expected_kind
    assert format_schedule(question.alternative) == expected_schedule


def test_weekday_after_date_range_offers_day_in_range():
    text = "Book Fair is March 22-26. Our class visits on Wednesday at 10am."

    question = extract_text(text).events[-1].question

    assert format_schedule(question.alternative) == "Mar 24 10:00-11:00"


def test_ordinary_newsletter_is_safe_to_add():
    text = """
        There is no school on Monday, March 15.

        Family Math Night is Thursday, March 25 from 6:00 to 7:30 p.m. in the cafeteria.

        Please remember that the first bell rings at 8:05.

        The spring concert will be held on April 8 at 6:30 p.m.
    """

    events = extract_text(text).events

    assert [event.confidence >= AUTO_ADD_MIN_CONFIDENCE for event in events] == [True, True, True]


def test_clear_text_has_no_question():
    assert extract_event("Dentist Friday 3pm").question is None


@pytest.mark.parametrize(
    ("title_score", "date_score", "is_safe"),
    [
        (0.99, 0.99, True),
        (0.5, 0.99, True),
        (0.99, 0.5, False),
    ],
)
def test_recognition_score_counts_only_over_date_text(title_score, date_score, is_safe):
    title = Block(BlockKind.HEADING, "Spring Fair", title_score)
    date = Block(BlockKind.PARAGRAPH, "May 8, 11am", date_score)
    document = SourceDocument.from_blocks([title, date], Medium.IMAGE)

    [event] = extract_events(document, build_context()).events

    assert (event.confidence >= AUTO_ADD_MIN_CONFIDENCE) is is_safe


def test_low_speech_score_prevents_auto_add():
    block = Block(BlockKind.PARAGRAPH, "dentist friday at three pm", recognition_score=0.6)
    document = SourceDocument.from_blocks([block], Medium.SPEECH)

    [event] = extract_events(document, build_context()).events

    assert event.confidence < AUTO_ADD_MIN_CONFIDENCE


@pytest.mark.parametrize(
    "text",
    [
        "Lunch menu\nTuesday: Goulash\nFriday: Club sandwich",
        "Tue - chicken nuggets\nThu - tacos",
        "Lunch 11:30\nTue pizza\nWed tacos",
        "School lunch\nTue: gumbo\nThu: sloppy joes",
        "Date | Entree | Side\nMar 9 | Corn dog | Peas\nMar 11 | Sloppy joe | Corn",
        "Mon: goulash\nWed: pierogi\nFri: gumbo",
        "March 9 Goulash\nMarch 10 Pierogi\nMarch 11 Gumbo",
        "Hot lunch next week: Mon pizza, Tue tacos, Wed pasta",
        "Monday | Tuesday | Wednesday | Thursday\nPizza | Tacos | Pasta | Soup",
        "This week's menu\nTue 11:30 tacos\nWed 11:30 pasta",
        "Tuesday: Breakfast for lunch\nWednesday: BBQ chicken",
    ],
)
def test_menu_is_never_safe_to_add(text):
    confidences = [event.confidence for event in extract_text(text).events]

    assert max(confidences) < AUTO_ADD_MIN_CONFIDENCE


@pytest.mark.parametrize(
    "text",
    [
        "Pizza day Friday",
        "Dinner Friday 6pm, brunch Sunday 10am",
    ],
)
def test_event_with_food_is_not_menu(text):
    assert "menu_row" not in extract_text(text).events[0].assumptions


def test_weekday_after_distant_date_offers_day_after_that_date():
    question = extract_text("Dentist April 9, soccer Wednesday").events[-1].question

    assert format_schedule(question.alternative) == "Apr 14"


def test_each_weekday_after_distant_date_has_question():
    text = "Tournament April 6. Saturday games at 8am and 2pm, Sunday final at 11am."

    _, *events = extract_text(text).events

    alternatives = [format_schedule(event.question.alternative) for event in events]
    assert alternatives == ["Apr 10 08:00-09:00", "Apr 10 14:00-15:00", "Apr 11 11:00-12:00"]
