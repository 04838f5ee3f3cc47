"""Chooses a mouth shape (viseme) for each video frame from the audio samples alone."""

import math
from enum import StrEnum, auto

import numpy as np
from numpy.typing import NDArray

from sitwith.avatars.easing import FloatArray
from sitwith.avatars.poses import MouthPose


class Viseme(StrEnum):
    SILENCE = auto()
    OPEN_VOWEL = auto()  # "car"
    MID_VOWEL = auto()  # "said"
    SPREAD_VOWEL = auto()  # "keep"
    ROUNDED_VOWEL = auto()  # "law"
    CLOSE_ROUNDED_VOWEL = auto()  # "food"
    NASAL = auto()  # "m", "n"
    FRICATIVE = auto()  # "s", "f"
    PLOSIVE = auto()  # "t", "p"


VISEME_POSES = {
    Viseme.OPEN_VOWEL: MouthPose(opening=0.85, stretch=-0.05, teeth_exposure=0.5),
    Viseme.MID_VOWEL: MouthPose(opening=0.58, stretch=0.15, teeth_exposure=0.6),
    Viseme.SPREAD_VOWEL: MouthPose(opening=0.42, stretch=0.3, teeth_exposure=0.65),
    Viseme.ROUNDED_VOWEL: MouthPose(opening=0.72, stretch=-0.6, teeth_exposure=0.3),
    Viseme.CLOSE_ROUNDED_VOWEL: MouthPose(opening=0.36, stretch=-0.9),
    Viseme.NASAL: MouthPose(opening=0.06, lip_pressure=0.4),
    Viseme.FRICATIVE: MouthPose(opening=0.28, stretch=0.05, teeth_exposure=0.9),
    Viseme.PLOSIVE: MouthPose(opening=0.2, teeth_exposure=0.2),
}

BAND_EDGES_HZ = (80, 450, 700, 1150, 1800, 3600, 8000)
# The typical share of a frame's energy in each band, in decibels. The bands separate the first
# formant (how far the jaw opens) from the second (whether the lips are spread or rounded).
VISEME_SPECTRA_DB = {
    Viseme.OPEN_VOWEL: (-1, -11, -12, -16, -22, -31),
    Viseme.MID_VOWEL: (-1, -9, -26, -26, -20, -32),
    Viseme.SPREAD_VOWEL: (0, -21, -46, -48, -23, -35),
    Viseme.ROUNDED_VOWEL: (-2, -7, -17, -31, -32, -38),
    Viseme.CLOSE_ROUNDED_VOWEL: (0, -17, -35, -39, -36, -43),
    Viseme.NASAL: (0, -29, -42, -46, -42, -46),
    Viseme.FRICATIVE: (-20, -30, -35, -28, -13, -3),
    Viseme.PLOSIVE: (-3, -20, -25, -22, -13, -14),
}
# A frame is silent below the absolute level, or this far below the loudest frame of the clip.
SILENCE_LEVEL_DBFS = -55
SILENCE_RELATIVE_LEVEL_DB = -30


def detect_visemes(samples: NDArray[np.int16], sample_rate: int, frame_rate: int) -> list[Viseme]:
    """Return one viseme for each video frame that the mono `samples` span."""
    windows = _split_into_frames(samples, sample_rate, frame_rate)
    levels = _convert_to_decibels(windows.var(axis=1))
    silence_level = max(SILENCE_LEVEL_DBFS, levels.max() + SILENCE_RELATIVE_LEVEL_DB)
    spectra = _measure_band_spectra(windows, sample_rate)
    distances = np.linalg.norm(spectra[:, None] - np.array([*VISEME_SPECTRA_DB.values()]), axis=2)
    candidates = list(VISEME_SPECTRA_DB)
    return [
        Viseme.SILENCE if level < silence_level else candidates[index]
        for level, index in zip(levels, distances.argmin(axis=1), strict=True)
    ]


def _split_into_frames(samples: NDArray[np.int16], sample_rate: int, frame_rate: int) -> FloatArray:
    frame_count = math.ceil(len(samples) * frame_rate / sample_rate)
    window_length = sample_rate // frame_rate
    start_indices = np.arange(frame_count) * sample_rate // frame_rate
    padded_samples = np.pad(samples.astype(np.float64) / 32768, (0, window_length))
    return np.array([padded_samples[start : start + window_length] for start in start_indices])


def _measure_band_spectra(windows: FloatArray, sample_rate: int) -> FloatArray:
    window_length = windows.shape[1]
    power = abs(np.fft.rfft(windows * np.hanning(window_length))) ** 2
    band_numbers = np.digitize(np.fft.rfftfreq(window_length, 1 / sample_rate), BAND_EDGES_HZ)
    band_power = np.column_stack(
        [power[:, band_numbers == number].sum(axis=1) for number in range(1, len(BAND_EDGES_HZ))]
    )
    total_power = band_power.sum(axis=1, keepdims=True)
    return _convert_to_decibels(band_power) - _convert_to_decibels(total_power)


def _convert_to_decibels(power: FloatArray) -> FloatArray:
    return 10 * np.log10(power + 1e-12)
