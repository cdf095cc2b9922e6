from io import BytesIO
from pathlib import Path

import av
import numpy as np

from daycatch.readers.audio.decoding import decode_audio
from daycatch.readers.audio.transcriber import SAMPLE_RATE

VOICE_NOTE_PATH = Path(__file__).with_name("voice-note.flac")
VOICE_NOTE_TEXT = "dentist on Friday at three p.m."

# Container format, codec and sample rate, as phones and browsers record them.
RECORDING_FORMATS = {
    "m4a": ("ipod", "aac", 44_100),
    "mp4": ("mp4", "aac", 48_000),
    "3gp": ("3gp", "aac", 16_000),
    "wav": ("wav", "pcm_s16le", 16_000),
    "webm": ("webm", "libopus", 48_000),
    "ogg": ("ogg", "libopus", 48_000),
}


def load_voice_note():
    return np.frombuffer(decode_audio(VOICE_NOTE_PATH.read_bytes()), np.int16)


def create_silence(seconds):
    return np.zeros(int(seconds * SAMPLE_RATE))


def create_noise(sample_count, level):
    return np.random.default_rng(0).normal(scale=level, size=sample_count)


def encode_recording(samples, extension="wav"):
    container_format, codec, sample_rate = RECORDING_FORMATS[extension]
    frame = av.AudioFrame.from_ndarray(samples.astype(np.int16)[None], format="s16", layout="mono")
    frame.sample_rate, frame.pts = SAMPLE_RATE, 0
    # A live WebM stream, which is what a browser records, has no duration in its header.
    options = {"live": "1"} if extension == "webm" else {}
    output = BytesIO()
    with av.open(output, "w", format=container_format, container_options=options) as container:
        stream = container.add_stream(codec, rate=sample_rate)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
