import pytest

from daycatch.extraction.tokenizer import tokenize_text
from tests.extraction.helpers import list_schedules


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wendsday", "wednesday"),
        ("thrusday", "thursday"),
        ("tomorow", "tomorrow"),
        ("Febuary", "february"),
    ],
)
def test_misspelled_date_word_is_corrected(text, expected):
    [token] = tokenize_text(text)

    assert token.word == expected


@pytest.mark.parametrize(
    "word",
    [
        "sundae",
        "monkey",
        "mondays",
        "remember",
    ],
)
def test_similar_word_is_not_corrected(word):
    [token] = tokenize_text(word)

    assert token.word == word


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("March 13 1O:3OAM", "Mar 13 10:30-11:30"),
        ("March l3 l2PM", "Mar 13 12:00-13:00"),
        ("SaturdayMarch13 2PM", "Mar 13 14:00-15:00"),
    ],
)
def test_recognition_error_is_read(phrase, expected):
    assert list_schedules(f"Dentist {phrase}") == [expected]


def test_token_offsets_index_source_text():
    text = "\ufeffZoë’s 🎉\r\n4–5pm"

    slices = [text[token.start : token.end] for token in tokenize_text(text)]

    assert slices == ["Zoë’s", "🎉", "\r\n", "4", "–", "5", "pm"]
