"""The interface of the speech synthesisers, and the processing that they share."""

from typing import Protocol

import numpy as np

from sitwith.core.enums import Expression
from sitwith.speech.audio import FULL_SCALE, SAMPLE_RATE, Resampler, Samples, count_samples
from sitwith.speech.decoding import decode_audio
from sitwith.speech.voice_profile import VoiceProfile

PEAK_AMPLITUDE = 0.8 * FULL_SCALE
MAX_GAIN = 4.0
SILENCE_AMPLITUDE = 0.01 * FULL_SCALE
# The mouth in a video clip opens and closes during these.
PADDING_SAMPLES = (count_samples(120), count_samples(160))

PACE_BY_EMOTION = {
    Expression.NEUTRAL: 1.0,
    Expression.ANXIOUS: 1.1,
    Expression.IRRITATED: 1.07,
    Expression.WARM: 0.97,
    Expression.WITHDRAWN: 0.92,
    Expression.SAD: 0.88,
    Expression.TEARFUL: 0.84,
}


class SpeechSynthesizer(Protocol):
    async def synthesize_speech(self, text: str, voice_profile: VoiceProfile) -> Samples:
        """Return speech with silence at both ends, or raise `SynthesisUnavailableError`."""


def apply_emotion(voice_profile: VoiceProfile, emotion: Expression) -> VoiceProfile:
    return voice_profile.model_copy(update={"pace": voice_profile.pace * PACE_BY_EMOTION[emotion]})


def decode_speech(content: bytes, voice_profile: VoiceProfile) -> Samples:
    """Decode a synthesiser's file, and apply the pitch and a uniform volume and padding."""
    # Resampling shifts the pitch of any voice. It also moves the formants, so that clients who
    # share a voice differ in timbre.
    source_rate = round(SAMPLE_RATE * voice_profile.pitch)
    samples = Resampler().resample_samples(decode_audio(content), source_rate).astype(np.float32)
    samples *= PEAK_AMPLITUDE / np.abs(samples).max(initial=PEAK_AMPLITUDE / MAX_GAIN)

    audible_indices = np.flatnonzero(np.abs(samples) > SILENCE_AMPLITUDE)
    if audible_indices.size:
        samples = samples[audible_indices[0] : audible_indices[-1] + 1]
    return np.pad(samples.astype(np.int16), PADDING_SAMPLES)
