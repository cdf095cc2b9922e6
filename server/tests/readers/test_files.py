import subprocess
import sys

import pytest

from daycatch.core.limits import MAX_SOURCE_TEXT_LENGTH
from daycatch.readers.errors import ReaderErrorCode
from daycatch.readers.files import read_file
from tests.readers.audio.recordings import VOICE_NOTE_PATH, VOICE_NOTE_TEXT
from tests.readers.support import CONTEXT, expect_reader_error

NOTE = "Zoë’s fête, May 1, 3–5pm"


@pytest.mark.parametrize("template", ["{}", "<html><p>{}</p></html>"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "windows-1252"])
def test_encoding_does_not_change_text(template, encoding):
    assert read_file(template.format(NOTE).encode(encoding), CONTEXT).text == NOTE


def test_transcribes_audio_file():
    assert read_file(VOICE_NOTE_PATH.read_bytes(), CONTEXT).text == VOICE_NOTE_TEXT


@pytest.mark.parametrize("data", [b" \r\n", b"<!-- -->", b"<html><script>draw()</script></html>"])
def test_rejects_file_without_text(data):
    with expect_reader_error(ReaderErrorCode.NO_READABLE_TEXT):
        read_file(data, CONTEXT)


def test_rejects_text_over_length_limit():
    with expect_reader_error(ReaderErrorCode.TEXT_TOO_LONG):
        read_file(b"a" * (MAX_SOURCE_TEXT_LENGTH + 1), CONTEXT)


def test_importing_readers_loads_no_engine():
    script = "import sys, daycatch.readers.files, daycatch.readers.web.reader; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"av", "pocketsphinx", "onnxruntime", "numpy"}.isdisjoint(module_names)
