"""The two RapidOCR models: one finds text lines, the other transcribes one line."""

from dataclasses import dataclass
from functools import cache
from itertools import chain, islice
from typing import TYPE_CHECKING, cast

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from daycatch.readers.image.decoding import reduce_image

if TYPE_CHECKING:
    from rapidocr import RapidOCR
    from rapidocr.ch_ppocr_det.utils import TextDetOutput
    from rapidocr.ch_ppocr_rec.typings import TextRecOutput, WordInfo

FloatArray = NDArray[np.float64]

THREAD_COUNT = 2
MIN_DETECTION_SIDE_LENGTH = 32


@dataclass(frozen=True)
class RecognizedWord:
    """`centers` (x in pixels) and `scores` have one entry per character of `text`."""

    text: str
    centers: tuple[float, ...]
    scores: tuple[float, ...]


@cache
def load_engine() -> "RapidOCR":
    # Imported on first use, so that only a process that reads an image loads ONNX Runtime.
    from rapidocr import RapidOCR

    return RapidOCR(
        params={
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            # These two settings turn off the engine's resizing; callers choose the resolution.
            "Global.use_preprocess_img": False,
            "Det.limit_side_len": MIN_DETECTION_SIDE_LENGTH,
            # Padding grows with the square of the width, so a wide strip would exhaust memory.
            "Global.use_vertical_padding": False,
        }
    )


def detect_quads(image: Image.Image, max_pixel_count: int) -> FloatArray:
    """Return each text line's corners in `image`, clockwise from top left, with shape (n, 4, 2).

    The model runs on at most `max_pixel_count` pixels; its time and memory are linear in that.
    """
    reduced = reduce_image(image, max_pixel_count)
    if min(reduced.size) < MIN_DETECTION_SIDE_LENGTH:
        return np.empty((0, 4, 2))
    output = load_engine()(reduced, use_det=True, use_cls=False, use_rec=False)
    quads = cast("TextDetOutput", output).boxes
    if quads is None:
        return np.empty((0, 4, 2))
    return np.asarray(quads * np.divide(image.size, reduced.size), dtype=np.float64)


def recognize_words(line_image: Image.Image) -> list[RecognizedWord]:
    """Transcribe an image of one horizontal text line."""
    output = cast(
        "TextRecOutput",
        load_engine()(line_image, use_det=False, use_cls=False, use_rec=True, return_word_box=True),
    )
    if not output.txts or not output.txts[0].strip():
        return []
    # The engine also ends a "word" at wide letter spacing, so regroup its characters by spaces.
    info = cast("WordInfo", output.word_results[0])
    column_width = line_image.width / info.line_txt_len
    centers = ((column + 0.5) * column_width for column in chain(*info.word_cols))
    scores = chain(*info.char_confs)
    return [
        RecognizedWord(text, tuple(islice(centers, len(text))), tuple(islice(scores, len(text))))
        for text in output.txts[0].split()
    ]


def crop_quad(image: Image.Image, quad: FloatArray) -> Image.Image:
    """Return the pixels inside `quad` as a rectangle whose top left corner is `quad[0]`."""
    top_left, top_right, bottom_right, bottom_left = quad
    width = max(1, round(float(np.linalg.norm(top_right - top_left))))
    height = max(1, round(float(np.linalg.norm(bottom_left - top_left))))
    corners = [*top_left, *bottom_left, *bottom_right, *top_right]
    return image.transform((width, height), Image.Transform.QUAD, corners, Image.Resampling.BICUBIC)
