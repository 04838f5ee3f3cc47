"""Classifies the frames of one audio stream as speech or not."""

from collections import deque

import numpy as np
import webrtcvad
from numpy.typing import NDArray

from sitwith.speech.audio import SAMPLE_RATE, Samples, count_samples

FRAME_MS = 30
FRAME_SAMPLES = count_samples(FRAME_MS)

WEBRTC_AGGRESSIVENESS = 1
NOISE_FLOOR_FRAMES = 3000 // FRAME_MS
MIN_POWER_OVER_NOISE_FLOOR = 5.0
MIN_PERIODICITY = 0.5
ONSET_VOICED_FRAMES = 3
MAX_UNVOICED_FRAMES = 600 // FRAME_MS

# The window spans two frames, because one holds too few periods of a deep voice.
WINDOW = np.sqrt(np.hanning(2 * FRAME_SAMPLES))
FFT_SIZE = 1280
FREQUENCIES = np.fft.rfftfreq(FFT_SIZE, 1 / SAMPLE_RATE)
SPEECH_BAND = np.logical_and(FREQUENCIES >= 150, FREQUENCIES <= 6000)
PITCH_LAGS = slice(SAMPLE_RATE // 400, SAMPLE_RATE // 60)


class VoiceActivityDetector:
    """WebRTC's detector accepts any loud sound, so a frame must pass two more tests.

    It must be above the noise floor, which rejects fans and mains hum. It must also follow
    periodic (voiced) sound, which rejects knocks, typing and rustling.
    """

    def __init__(self) -> None:
        self._webrtc_detector = webrtcvad.Vad(WEBRTC_AGGRESSIVENESS)
        self._recent_powers = deque[float](maxlen=NOISE_FLOOR_FRAMES)
        self._previous_frame: Samples | None = None
        self._voiced_run_length = 0
        self._frames_since_voicing = MAX_UNVOICED_FRAMES

    def is_speech(self, frame: Samples) -> bool:
        """Classify the next `FRAME_SAMPLES` samples of the stream."""
        power_spectrum = self._compute_power_spectrum(frame)
        power = float(power_spectrum.sum())
        self._recent_powers.append(power)
        is_active = (
            bool(self._webrtc_detector.is_speech(frame.tobytes(), SAMPLE_RATE))
            and power > min(self._recent_powers) * MIN_POWER_OVER_NOISE_FLOOR
        )

        is_voiced = is_active and measure_periodicity(power_spectrum) >= MIN_PERIODICITY
        self._voiced_run_length = self._voiced_run_length + 1 if is_voiced else 0
        is_continuation = is_voiced and self._frames_since_voicing < MAX_UNVOICED_FRAMES
        if is_continuation or self._voiced_run_length >= ONSET_VOICED_FRAMES:
            self._frames_since_voicing = 0
        else:
            self._frames_since_voicing += 1
        return is_active and self._frames_since_voicing < MAX_UNVOICED_FRAMES

    def _compute_power_spectrum(self, frame: Samples) -> NDArray[np.float64]:
        previous_frame = frame if self._previous_frame is None else self._previous_frame
        self._previous_frame = frame
        spectrum = np.fft.rfft(np.concatenate([previous_frame, frame]) * WINDOW, FFT_SIZE)
        return np.where(SPEECH_BAND, np.abs(spectrum) ** 2, 0.0)


def measure_periodicity(power_spectrum: NDArray[np.float64]) -> float:
    """Return the peak of the normalised autocorrelation in the pitch range, from 0 to 1."""
    autocorrelation = np.fft.irfft(power_spectrum)
    return float(autocorrelation[PITCH_LAGS].max() / autocorrelation[0])
