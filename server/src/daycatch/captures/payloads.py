"""Uploaded files, in one directory per upload under the user's directory."""

import shutil
from dataclasses import dataclass
from pathlib import Path

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool

from daycatch.captures.errors import UploadRefusedError
from daycatch.core.errors import InvalidFieldError
from daycatch.core.models import generate_id
from daycatch.readers.errors import ReaderError
from daycatch.readers.image.storage import validate_image_size
from daycatch.readers.media_types import detect_media_type
from daycatch.settings import Settings

THUMBNAIL_FILE_NAME = "thumbnail"


@dataclass(frozen=True)
class StoredPayload:
    ref: str
    media_types: list[str]


def get_file_path(settings: Settings, payload_ref: str, file_name: int | str) -> Path:
    """An uploaded file is named after its index in the upload."""
    return settings.payload_directory / payload_ref / str(file_name)


async def store_uploads(settings: Settings, user_id: str, files: list[UploadFile]) -> StoredPayload:
    contents = [await file.read() for file in files]
    media_types = await run_in_threadpool(_validate_files, contents)
    payload_ref = f"{user_id}/{generate_id()}"
    await aiofiles.os.makedirs(settings.payload_directory / payload_ref, mode=0o700)
    for index, content in enumerate(contents):
        async with aiofiles.open(get_file_path(settings, payload_ref, index), "wb") as file:
            await file.write(content)
    return StoredPayload(payload_ref, media_types)


def replace_file(path: Path, content: bytes) -> None:
    """A worker that dies midway leaves the previous content."""
    temporary_path = path.with_suffix(f".{generate_id()}")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


def delete_payloads(settings: Settings, payload_ref: str | None) -> None:
    """`payload_ref` may also be a user id, for all of that user's uploads."""
    if payload_ref and (directory := settings.payload_directory / payload_ref).exists():
        shutil.rmtree(directory)


def _validate_files(contents: list[bytes]) -> list[str]:
    try:
        media_types = [detect_media_type(content) for content in contents]
        for content, media_type in zip(contents, media_types, strict=True):
            if media_type.startswith("image/"):
                validate_image_size(content)
            elif len(contents) > 1:
                raise InvalidFieldError(
                    "files", "Send several photos, or one file of another kind."
                )
    except ReaderError as error:
        raise UploadRefusedError(error) from error
    return media_types
