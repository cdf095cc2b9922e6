"""Signal processing that brings a recording closer to the acoustic model's training audio."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import ArrayLike, NDArray

from daycatch.readers.audio.transcriber import SAMPLE_RATE

Samples = NDArray[np.float64]

FRAME_LENGTH = 512
HOP_LENGTH = FRAME_LENGTH // 2
NOISE_FRAME_SHARE = 0.15
WIENER_GAIN_FLOOR = 0.15
WIENER_SMOOTHING = 0.9
PADDING_SECONDS = 0.3
DITHER_LEVEL = 0.01
OUTPUT_RMS = 2000

MIN_SPEECH_SECONDS = 0.2
MIN_SPEECH_RMS = 10
MIN_SPEECH_TO_NOISE_RATIO = 1.6

PAUSE_TO_SPEECH_POWER_RATIO = 0.03
PAUSE_TO_NOISE_POWER_RANGE = (4, 300)
PAUSE_MARGIN_FRAME_COUNT = 12
SPEECH_POWER_QUANTILE = 0.9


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
    filtered = _shorten_pauses(_apply_wiener_filter(samples))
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
    frames = np.fft.irfft(spectra * _estimate_gains(power / (noise_power + 1))) * window
    output = np.zeros((len(frames) + 1, HOP_LENGTH))
    output[:-1] += frames[:, :HOP_LENGTH]
    output[1:] += frames[:, HOP_LENGTH:]
    return output.ravel()


def _estimate_gains(posterior_snr: Samples) -> Samples:
    """Apply Ephraim and Malah's decision-directed estimate of the signal-to-noise ratio."""
    gains = np.empty_like(posterior_snr)
    previous_snr = np.zeros(posterior_snr.shape[1])
    for index, frame_snr in enumerate(posterior_snr):
        measured_snr = np.maximum(frame_snr - 1, 0)
        prior_snr = WIENER_SMOOTHING * previous_snr + (1 - WIENER_SMOOTHING) * measured_snr
        gains[index] = np.maximum(prior_snr / (1 + prior_snr), WIENER_GAIN_FLOOR)
        previous_snr = gains[index] ** 2 * frame_snr
    return gains


def _shorten_pauses(samples: Samples) -> Samples:
    """Cut the middle of each pause, where the decoder would transcribe background voices."""
    frames = samples.reshape(-1, HOP_LENGTH)
    power = _compute_moving_average(frames.var(axis=1), radius=2)
    # The upper bound keeps soft speech in a quiet room, however loud the rest of the note is.
    min_threshold, max_threshold = np.quantile(power, NOISE_FRAME_SHARE) * np.array(
        PAUSE_TO_NOISE_POWER_RANGE
    )
    if power.max() <= min_threshold:
        return samples
    speech_power = np.quantile(power[power > min_threshold], SPEECH_POWER_QUANTILE)
    threshold = np.clip(PAUSE_TO_SPEECH_POWER_RATIO * speech_power, min_threshold, max_threshold)
    is_near_speech = _compute_moving_average(power > threshold, PAUSE_MARGIN_FRAME_COUNT) > 0
    return frames[is_near_speech].ravel()


def _compute_moving_average(values: ArrayLike, radius: int) -> Samples:
    windows = sliding_window_view(np.pad(values, radius), 2 * radius + 1)
    return np.asarray(windows.mean(axis=1))


def _split_frames(samples: Samples) -> Samples:
    return sliding_window_view(samples, FRAME_LENGTH)[::HOP_LENGTH]
