"""The interface to a speech-to-text engine."""

from dataclasses import dataclass
from typing import Protocol

SAMPLE_RATE = 16_000
BYTES_PER_SECOND = 2 * SAMPLE_RATE


@dataclass(frozen=True)
class RecognizedWord:
    """`score` is the engine's probability, from 0 to 1, that `text` is the spoken word."""

    text: str
    score: float


class Transcriber(Protocol):
    def transcribe(self, pcm: bytes) -> list[RecognizedWord]:
        """Return the words in signed 16-bit mono audio at `SAMPLE_RATE`; none for silence."""
