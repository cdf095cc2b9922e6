"""Reads voice notes. PyAV and the speech engine load on first use, not on import."""

from functools import cache

from daycatch.extraction.document import Medium, ScoredRange, SourceDocument, TextRange
from daycatch.readers.audio.transcriber import BYTES_PER_SECOND, RecognizedWord, Transcriber
from daycatch.readers.errors import ReaderError, ReaderErrorCode


def read_audio(data: bytes, transcriber: Transcriber | None = None) -> SourceDocument:
    """Transcribe a recording, by default with the server's engine, or raise `ReaderError`."""
    from daycatch.readers.audio.decoding import decode_audio

    pcm = decode_audio(data)
    words = (transcriber or load_transcriber()).transcribe(pcm)
    if not words:
        raise ReaderError(ReaderErrorCode.NO_SPEECH, "transcript has no words")
    return _build_document(words)


def measure_duration_seconds(data: bytes) -> float:
    """Count decoded samples, since a browser's WebM recording states no duration."""
    from daycatch.readers.audio.decoding import decode_audio

    return len(decode_audio(data)) / BYTES_PER_SECOND


@cache
def load_transcriber() -> Transcriber:
    """Return this process's engine, building its language model if the cache lacks it."""
    from daycatch.readers.audio.sphinx import SphinxTranscriber

    return SphinxTranscriber()


def _build_document(words: list[RecognizedWord]) -> SourceDocument:
    scored_ranges = []
    offset = 0
    for word in words:
        scored_ranges.append(ScoredRange(TextRange(offset, offset + len(word.text)), word.score))
        offset += len(word.text) + 1
    text = " ".join(word.text for word in words)
    return SourceDocument(text, Medium.SPEECH, tuple(scored_ranges))
