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
