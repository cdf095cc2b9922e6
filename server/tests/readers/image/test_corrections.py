import pytest

from daycatch.readers.image.corrections import (
    correct_word,
    remove_calendar_emoji,
    remove_duplicate_words,
)
from tests.readers.layout.pages import create_line


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ipm", "1pm"),
        ("llam", "11am"),
        ("Spm", "5pm"),
        ("Januaryand", "January and"),
        ("OwI", "Owl"),
        ("C8:45", "08:45"),
        ("９：３０", "9:30"),
    ],
)
def test_misread_word_is_corrected(text, expected):
    assert correct_word(text) == expected


@pytest.mark.parametrize("text", ["lamb", "Sam", "llama", "Liam", "C8", "D12", "McIntyre"])
def test_other_words_are_unchanged(text):
    assert correct_word(text) == text


def test_letter_that_two_quads_share_is_kept_once():
    lines = [create_line("Date"), create_line("e July 20", left=32)]

    assert [line.text for line in remove_duplicate_words(lines)] == ["Date", "July 20"]


@pytest.mark.parametrize("date_text", ["Sat., Feb. 27th", "March 3, 2027"])
def test_calendar_emoji_is_not_a_day(date_text):
    assert remove_calendar_emoji(create_line(f"17 {date_text}")).text == date_text


@pytest.mark.parametrize("text", ["17 March 2027", "17 Feb - 20 Feb", "17 May 10:30", "17 Sat"])
def test_seventeenth_of_a_month_is_kept(text):
    assert remove_calendar_emoji(create_line(text)).text == text
