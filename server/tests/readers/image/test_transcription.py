from daycatch.readers.image.engine import RecognizedWord
from daycatch.readers.image.transcription import (
    MIN_CERTAIN_SCORE,
    choose_reading,
    compute_mean_score,
)


def create_reading(text, score):
    return [RecognizedWord(word, (0,) * len(word), (score,) * len(word)) for word in text.split()]


def test_readings_that_agree_take_the_higher_score():
    clear = create_reading("May 20", 1.0)

    assert choose_reading(create_reading("May 20", 0.7), clear) == clear


def test_reading_with_more_spaces_is_preferred():
    spaced = create_reading("on 20 May", 0.9)

    assert choose_reading(spaced, create_reading("on20May", 1.0)) == spaced


def test_readings_that_differ_in_a_digit_stay_doubtful():
    reading = choose_reading(create_reading("May 26", 0.7), create_reading("May 20", 1.0))

    assert compute_mean_score(reading) < MIN_CERTAIN_SCORE
