"""Turns a capture's text, link or files into the extractor's input, without the database."""

from dataclasses import dataclass
from pathlib import Path

from daycatch.captures.models import Capture
from daycatch.captures.payloads import THUMBNAIL_FILE_NAME, get_file_path, replace_file
from daycatch.extraction.document import ExtractionContext, SourceDocument
from daycatch.readers.audio.reader import measure_duration_seconds
from daycatch.readers.files import read_file
from daycatch.readers.image.reader import read_images
from daycatch.readers.image.storage import create_thumbnail, remove_metadata
from daycatch.readers.media_types import detect_media_type
from daycatch.readers.web.reader import read_url
from daycatch.settings import Settings


class PayloadExpiredError(Exception):
    pass


@dataclass(frozen=True)
class PayloadProperties:
    payload_media_types: list[str]
    has_thumbnail: bool
    duration_seconds: float | None


def prepare_payload(settings: Settings, capture: Capture) -> PayloadProperties:
    """Once for each capture, remove its images' metadata or measure its recording."""
    media_types = capture.payload_media_types
    has_thumbnail, duration_seconds = capture.has_thumbnail, capture.duration_seconds
    if _has_media_type(capture, "image/") and not has_thumbnail and not capture.is_text_given:
        paths = _list_file_paths(settings, capture)
        for path in paths:
            replace_file(path, remove_metadata(path.read_bytes()))
        replace_file(
            paths[0].with_name(THUMBNAIL_FILE_NAME), create_thumbnail(paths[0].read_bytes())
        )
        media_types = [detect_media_type(path.read_bytes()) for path in paths]
        has_thumbnail = True
    if _has_media_type(capture, "audio/") and capture.processed_at is None:
        [path] = _list_file_paths(settings, capture)
        duration_seconds = measure_duration_seconds(path.read_bytes())
    return PayloadProperties(media_types, has_thumbnail, duration_seconds)


def read_document(
    settings: Settings, capture: Capture, context: ExtractionContext
) -> SourceDocument:
    if capture.is_text_given:
        return SourceDocument.from_text(capture.text or "", capture.medium)
    if capture.link_url:
        return read_url(capture.link_url, context)
    contents = [path.read_bytes() for path in _list_file_paths(settings, capture)]
    return read_images(contents) if len(contents) > 1 else read_file(contents[0], context)


def _has_media_type(capture: Capture, prefix: str) -> bool:
    return any(media_type.startswith(prefix) for media_type in capture.payload_media_types)


def _list_file_paths(settings: Settings, capture: Capture) -> list[Path]:
    if capture.payload_ref is None:
        raise PayloadExpiredError(f"capture_id={capture.id} has no payload")
    file_count = len(capture.payload_media_types)
    return [get_file_path(settings, capture.payload_ref, index) for index in range(file_count)]
