"""Signal processing that brings a recording closer to the acoustic model's training audio."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from daycatch.readers.audio.transcriber import SAMPLE_RATE

Samples = NDArray[np.float64]

FRAME_LENGTH = 512
HOP_LENGTH = FRAME_LENGTH // 2
NOISE_FRAME_SHARE = 0.15
WIENER_GAIN_FLOOR = 0.25
PADDING_SECONDS = 0.3
DITHER_LEVEL = 0.01
OUTPUT_RMS = 2000

MIN_SPEECH_SECONDS = 0.2
MIN_SPEECH_RMS = 10
MIN_SPEECH_TO_NOISE_RATIO = 1.6


def contains_speech(samples: Samples) -> bool:
    """Return False for silence and steady noise, in which the decoder would invent words."""
    if len(samples) < MIN_SPEECH_SECONDS * SAMPLE_RATE:
        return False
    # The difference filter removes rumble, whose level varies as much as that of speech.
    frame_levels = _split_frames(np.diff(samples)).std(axis=1)
    noise_level = float(np.quantile(frame_levels, NOISE_FRAME_SHARE))
    threshold = max(MIN_SPEECH_RMS, MIN_SPEECH_TO_NOISE_RATIO * noise_level)
    speech_frame_count = int(np.count_nonzero(frame_levels > threshold))
    return speech_frame_count * HOP_LENGTH >= MIN_SPEECH_SECONDS * SAMPLE_RATE


def prepare_samples(samples: Samples) -> NDArray[np.int16]:
    """Reduce noise, then pad and dither, since the acoustic model misreads digital silence."""
    filtered = _apply_wiener_filter(samples)
    padded = np.pad(filtered / filtered.std(), int(PADDING_SECONDS * SAMPLE_RATE))
    dithered = padded + np.random.default_rng(0).normal(scale=DITHER_LEVEL, size=len(padded))
    limits = np.iinfo(np.int16)
    return np.asarray(np.clip(dithered * OUTPUT_RMS, limits.min, limits.max), np.int16)


def _apply_wiener_filter(samples: Samples) -> Samples:
    window = np.sqrt(np.hanning(FRAME_LENGTH + 1)[:-1])
    spectra = np.fft.rfft(_split_frames(samples) * window)
    power = np.abs(spectra) ** 2
    frame_power = power.sum(axis=1)
    noise_power = power[frame_power <= np.quantile(frame_power, NOISE_FRAME_SHARE)].mean(axis=0)
    gain = np.maximum(1 - noise_power / np.maximum(power, 1), WIENER_GAIN_FLOOR)
    frames = np.fft.irfft(spectra * gain) * window
    output = np.zeros((len(frames) + 1, HOP_LENGTH))
    output[:-1] += frames[:, :HOP_LENGTH]
    output[1:] += frames[:, HOP_LENGTH:]
    return output.ravel()


def _split_frames(samples: Samples) -> Samples:
    return sliding_window_view(samples, FRAME_LENGTH)[::HOP_LENGTH]
