"""Decodes recordings to the PCM format that a `Transcriber` takes."""

from collections.abc import Iterator
from io import BytesIO
from itertools import chain

import av

from daycatch.readers.audio.transcriber import BYTES_PER_SECOND, SAMPLE_RATE
from daycatch.readers.errors import ReaderError, ReaderErrorCode

MAX_AUDIO_SECONDS = 125

# FFmpeg's playlist formats open the files and URLs that they list, so only these may be probed.
_CONTAINER_OPTIONS = {"format_whitelist": "aac,amr,flac,matroska,mov,mp3,ogg,wav"}


def decode_audio(data: bytes) -> bytes:
    """Decode `data`, stopping as soon as it exceeds `MAX_AUDIO_SECONDS`."""
    if not data:
        raise ReaderError(ReaderErrorCode.EMPTY_FILE, "data has 0 bytes")
    pcm = bytearray()
    try:
        for chunk in _iterate_pcm_chunks(data):
            pcm += chunk
            if len(pcm) > MAX_AUDIO_SECONDS * BYTES_PER_SECOND:
                raise ReaderError(
                    ReaderErrorCode.AUDIO_TOO_LONG, f"duration exceeds {MAX_AUDIO_SECONDS} s"
                )
    except (av.FFmpegError, ValueError) as error:
        raise ReaderError(ReaderErrorCode.CORRUPT_FILE, f"decoding failed: {error}") from error
    return bytes(pcm)


def _iterate_pcm_chunks(data: bytes) -> Iterator[bytes]:
    with av.open(BytesIO(data), "r", container_options=_CONTAINER_OPTIONS) as container:
        if not container.streams.audio:
            raise ReaderError(ReaderErrorCode.UNSUPPORTED_FILE, "container has no audio stream")
        resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
        # None flushes the resampler.
        for frame in chain(container.decode(audio=0), [None]):
            for resampled_frame in resampler.resample(frame):
                yield resampled_frame.to_ndarray().tobytes()
