import pytest

from daycatch.readers.layout.lines import merge_lines
from daycatch.readers.layout.screenshots import remove_screenshot_controls
from tests.readers.layout.pages import create_line

STATUS_BAR = [create_line("9:41", 30, 10), create_line("5G", 400, 10)]
COMPOSER = create_line("Message", 30, 900)


def create_bubble(text, timestamp, top):
    message = create_line(text, 30, top)
    return merge_lines([message, create_line(timestamp, message.right + 10, top + 6, size=14)])


def list_remaining_texts(lines):
    return [line.text for line in remove_screenshot_controls(lines)]


def test_status_bar_is_removed():
    lines = [*STATUS_BAR, create_line("Swim at 4:30", 30, 200)]

    assert list_remaining_texts(lines) == ["Swim at 4:30"]


@pytest.mark.parametrize("text", ["Swim at 4:30", "Sat 10:30 AM"])
def test_first_line_of_a_cropped_screenshot_is_kept(text):
    lines = [create_line(text, 30, 10), create_line("Eastside Pool", 30, 40)]

    assert list_remaining_texts(lines) == [text, "Eastside Pool"]


def test_timestamps_inside_bubbles_are_removed():
    lines = [create_bubble("Party starts 14:30", "11:48", 200), create_bubble("OK", "12:30", 300)]

    assert list_remaining_texts(lines) == ["Party starts 14:30", "OK"]


def test_time_in_the_size_of_the_message_is_kept():
    lines = [create_line("Kickoff on Sunday 10:17", 30, 200), COMPOSER]

    assert list_remaining_texts(lines) == ["Kickoff on Sunday 10:17"]


def test_small_times_of_a_schedule_are_kept():
    lines = [
        *STATUS_BAR,
        create_bubble("Soccer practice", "4:00 PM", 200),
        create_bubble("Piano lesson", "5:30 PM", 300),
    ]

    assert list_remaining_texts(lines) == ["Soccer practice 4:00 PM", "Piano lesson 5:30 PM"]


def test_read_receipt_is_removed():
    lines = [create_line("See you there", 200, 200), create_line("Read 9:38 AM", 250, 240, 14)]

    assert list_remaining_texts(lines) == ["See you there"]


def test_day_separator_becomes_a_sent_date():
    lines = [
        create_line("Yesterday", 180, 150, size=14),
        create_line("Practice is tomorrow at 4pm", 30, 200),
        COMPOSER,
    ]

    assert list_remaining_texts(lines)[0] == "Sent: Yesterday"


def test_reply_that_is_only_a_date_is_not_a_day_separator():
    lines = [
        create_line("When is the party?", 30, 200),
        create_line("Saturday", 300, 280),
        COMPOSER,
    ]

    assert list_remaining_texts(lines)[1] == "Saturday"


def test_date_of_a_post_becomes_a_sent_date():
    lines = [
        create_line("Monica Hall", 30, 200),
        create_line("Tuesday at 3:05 PM", 30, 230, size=14),
        create_line("The garage sale is on Saturday", 30, 270),
        create_line("Like", 30, 320),
    ]

    assert list_remaining_texts(lines)[1] == "Sent: Tuesday at 3:05 PM"


def test_time_that_completes_the_previous_line_is_kept():
    lines = [create_line("Pictures are at", 30, 200), create_line("1:15 PM", 30, 228, 17), COMPOSER]

    assert list_remaining_texts(lines) == ["Pictures are at", "1:15 PM"]


def test_comment_header_of_a_table_is_kept():
    lines = [create_line("Date", 30, 200), create_line("Comment", 200, 200)]

    assert list_remaining_texts(lines) == ["Date", "Comment"]
