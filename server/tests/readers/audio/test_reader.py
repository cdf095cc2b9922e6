import numpy as np
import pytest

from daycatch.extraction.document import Medium, ScoredRange, TextRange
from daycatch.readers.audio.decoding import MAX_AUDIO_SECONDS
from daycatch.readers.audio.reader import measure_duration_seconds, read_audio
from daycatch.readers.audio.transcriber import SAMPLE_RATE, RecognizedWord
from daycatch.readers.errors import ReaderErrorCode
from tests.readers.audio.recordings import (
    RECORDING_FORMATS,
    VOICE_NOTE_PATH,
    VOICE_NOTE_TEXT,
    create_noise,
    create_silence,
    encode_recording,
    load_voice_note,
)
from tests.readers.support import expect_reader_error


class FixedTranscriber:
    def transcribe(self, _pcm):
        return [RecognizedWord("swim", 0.4), RecognizedWord("Friday", 0.9)]


def test_document_has_score_of_each_word():
    document = read_audio(encode_recording(create_silence(1)), FixedTranscriber())

    assert (document.text, document.medium) == ("swim Friday", Medium.SPEECH)
    assert document.scored_ranges == (
        ScoredRange(TextRange(0, 4), 0.4),
        ScoredRange(TextRange(5, 11), 0.9),
    )


@pytest.mark.parametrize("extension", RECORDING_FORMATS)
def test_transcribes_recording_format(extension):
    assert read_audio(encode_recording(load_voice_note(), extension)).text == VOICE_NOTE_TEXT


def test_transcribes_quiet_recording():
    assert read_audio(encode_recording(load_voice_note() / 30)).text == VOICE_NOTE_TEXT


def test_transcribes_speech_between_long_pauses_in_noise():
    samples = np.pad(load_voice_note(), 20 * SAMPLE_RATE)

    document = read_audio(encode_recording(samples + create_noise(len(samples), level=100)))

    assert document.text == VOICE_NOTE_TEXT


def test_clear_speech_has_high_scores():
    document = read_audio(VOICE_NOTE_PATH.read_bytes())

    assert min(scored.recognition_score for scored in document.scored_ranges) > 0.8


def test_result_does_not_depend_on_previous_recording():
    samples = load_voice_note()
    expected_document = read_audio(encode_recording(samples))
    read_audio(encode_recording(samples + create_noise(len(samples), level=300)))

    assert read_audio(encode_recording(samples)) == expected_document


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(create_silence(3), id="silence"),
        pytest.param(create_silence(0.01), id="shorter than a frame"),
        pytest.param(create_noise(3 * SAMPLE_RATE, level=3000), id="steady noise"),
        pytest.param(np.pad(create_noise(300, level=8000), SAMPLE_RATE), id="click"),
    ],
)
def test_recording_without_speech_fails(samples):
    with expect_reader_error(ReaderErrorCode.NO_SPEECH):
        read_audio(encode_recording(samples))


@pytest.mark.parametrize("extension", RECORDING_FORMATS)
def test_measures_duration(extension):
    data = encode_recording(create_silence(2), extension)

    assert measure_duration_seconds(data) == pytest.approx(2, abs=0.1)


def test_accepts_recording_at_duration_limit():
    data = encode_recording(create_silence(MAX_AUDIO_SECONDS))

    assert measure_duration_seconds(data) == MAX_AUDIO_SECONDS


@pytest.mark.parametrize("read", [measure_duration_seconds, read_audio])
def test_rejects_recording_over_duration_limit(read):
    with expect_reader_error(ReaderErrorCode.AUDIO_TOO_LONG):
        read(encode_recording(create_silence(MAX_AUDIO_SECONDS + 1)))


def test_rejects_empty_recording():
    with expect_reader_error(ReaderErrorCode.EMPTY_FILE):
        read_audio(b"")


def test_rejects_m4a_without_index():
    with expect_reader_error(ReaderErrorCode.CORRUPT_FILE):
        read_audio(encode_recording(load_voice_note(), "m4a")[:2000])


@pytest.mark.parametrize("extension", ["wav", "webm"])
def test_reads_interrupted_recording(extension):
    samples = np.concatenate([load_voice_note(), create_noise(2 * SAMPLE_RATE, level=20)])

    assert read_audio(encode_recording(samples, extension)[:-1001]).text == VOICE_NOTE_TEXT


def test_does_not_open_files_that_playlist_names(monkeypatch):
    monkeypatch.chdir(VOICE_NOTE_PATH.parent)

    with expect_reader_error(ReaderErrorCode.CORRUPT_FILE):
        read_audio(f"ffconcat version 1.0\nfile {VOICE_NOTE_PATH.name}\n".encode())
