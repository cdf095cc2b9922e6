import pytest

from daycatch.readers.image.corrections import correct_word, remove_duplicate_words
from tests.readers.layout.pages import create_line


@pytest.mark.parametrize(
    ("text", "expected"), [("Ipm", "1pm"), ("C8:45", "08:45"), ("９：３０", "9:30")]
)
def test_misread_time_is_corrected(text, expected):
    assert correct_word(text) == expected


@pytest.mark.parametrize("text", ["lamb", "Liam", "C8", "D12"])
def test_other_words_are_unchanged(text):
    assert correct_word(text) == text


def test_letter_that_two_quads_share_is_kept_once():
    lines = [create_line("Date"), create_line("e July 20", left=32)]

    assert [line.text for line in remove_duplicate_words(lines)] == ["Date", "July 20"]
