"""The one audio format inside the server: mono 16-bit samples at 16 kHz."""

import wave
from collections.abc import Iterable
from io import BytesIO

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
SAMPLE_BYTES = 2
FULL_SCALE = 32_768

Samples = NDArray[np.int16]


def count_samples(duration_ms: int) -> int:
    return duration_ms * SAMPLE_RATE // 1000


def concatenate_samples(parts: Iterable[Samples]) -> Samples:
    return np.concatenate([np.empty(0, np.int16), *parts])


def build_frame(samples: Samples, sample_rate: int) -> av.AudioFrame:
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="s16", layout="mono")
    frame.sample_rate = sample_rate
    return frame


class Resampler:
    """Converts one continuous stream to the server's format."""

    def __init__(self) -> None:
        self._resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)

    def resample_frame(self, frame: av.AudioFrame | None) -> Samples:
        """Convert `frame`. None ends the stream and returns the buffered samples."""
        return concatenate_samples(
            output_frame.to_ndarray()[0] for output_frame in self._resampler.resample(frame)
        )

    def resample_samples(self, samples: Samples, sample_rate: int) -> Samples:
        if samples.size == 0:
            return samples
        return self.resample_frame(build_frame(samples, sample_rate))


def encode_wav(samples: Samples) -> bytes:
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_BYTES)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples.tobytes())
    return buffer.getvalue()
