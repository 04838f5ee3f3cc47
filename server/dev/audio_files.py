"""Makes speech and audio files, for tests, evaluation and benchmarks."""

from functools import cache
from io import BytesIO

import av
import numpy as np

from sitwith.speech.audio import SAMPLE_RATE, Samples, build_frame, concatenate_samples
from sitwith.speech.flite import FliteSynthesizer
from sitwith.speech.voice_profile import VoiceProfile

# The container and codec of each file extension. Phones record m4a, and browsers record WebM.
AUDIO_FORMATS = {"m4a": ("ipod", "aac"), "webm": ("webm", "libopus"), "wav": ("wav", "pcm_s16le")}
OPUS_SAMPLE_RATES = (8_000, 12_000, 16_000, 24_000, 48_000)


@cache
def synthesize_text(text: str) -> Samples:
    return FliteSynthesizer().run_flite(text, VoiceProfile(voice="rms"))


def create_silence(seconds: float) -> Samples:
    return np.zeros(round(seconds * SAMPLE_RATE), np.int16)


def convert_sample_rate(samples: Samples, sample_rate: int) -> Samples:
    resampler = av.AudioResampler(rate=sample_rate)
    frames = [*resampler.resample(build_frame(samples, SAMPLE_RATE)), *resampler.resample(None)]
    return concatenate_samples(frame.to_ndarray()[0] for frame in frames if frame)


def encode_audio_file(samples: Samples, extension: str, sample_rate: int = SAMPLE_RATE) -> bytes:
    """Encode as a recorder at `sample_rate` would. Opus stores an unsupported rate as 48 kHz."""
    container_format, codec_name = AUDIO_FORMATS[extension]
    is_supported_rate = codec_name != "libopus" or sample_rate in OPUS_SAMPLE_RATES
    frame = build_frame(convert_sample_rate(samples, sample_rate), sample_rate)
    frame.pts = 0
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(
            codec_name, sample_rate if is_supported_rate else 48_000, layout="mono"
        )
        assert isinstance(stream, av.AudioStream)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return buffer.getvalue()
