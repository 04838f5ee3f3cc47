import asyncio

import numpy as np
import pytest

from sitwith.core.enums import Expression
from sitwith.speech.audio import SAMPLE_RATE, count_samples
from sitwith.speech.errors import SynthesisUnavailableError
from sitwith.speech.flite import FliteSynthesizer
from sitwith.speech.synthesis import apply_emotion
from sitwith.speech.voice_profile import VoiceProfile
from tests.support.audio import get_seconds

TEXT = "I lie awake all night and I go over everything."
VOICE_NAMES = ["slt", "rms", "awb"]


def synthesize(text=TEXT, emotion=Expression.NEUTRAL, **profile_fields):
    voice_profile = apply_emotion(VoiceProfile(**{"voice": "slt"} | profile_fields), emotion)
    return asyncio.run(FliteSynthesizer().synthesize_speech(text, voice_profile))


def measure_pitch(samples):
    """Return the median fundamental frequency of the louder half of the frames."""
    frames = samples[: len(samples) // 800 * 800].reshape(-1, 800).astype(float)
    loud_frames = frames[frames.std(axis=1) > np.median(frames.std(axis=1))]
    autocorrelations = np.fft.irfft(np.abs(np.fft.rfft(loud_frames, 2048)) ** 2)
    return np.median(SAMPLE_RATE / (55 + autocorrelations[:, 55:240].argmax(axis=1)))


def test_the_voice_selects_the_speaker():
    assert measure_pitch(synthesize(voice="slt")) > 1.4 * measure_pitch(synthesize(voice="rms"))


@pytest.mark.parametrize("voice", VOICE_NAMES)
def test_pitch_scales_the_fundamental_frequency(voice):
    expected_pitch = 1.15 * measure_pitch(synthesize(voice=voice))

    assert measure_pitch(synthesize(voice=voice, pitch=1.15)) == pytest.approx(expected_pitch, 0.06)


@pytest.mark.parametrize("voice", VOICE_NAMES)
def test_pitch_keeps_the_duration(voice):
    expected_length = len(synthesize(voice=voice))

    assert len(synthesize(voice=voice, pitch=1.15)) == pytest.approx(expected_length, rel=0.04)


def test_pace_scales_the_duration():
    assert len(synthesize(pace=0.8)) == pytest.approx(len(synthesize()) / 0.8, rel=0.05)


def test_the_pace_follows_the_emotion():
    emotions = [Expression.ANXIOUS, Expression.NEUTRAL, Expression.SAD]

    anxious_length, neutral_length, sad_length = (len(synthesize(TEXT, item)) for item in emotions)

    assert anxious_length < neutral_length < sad_length


@pytest.mark.parametrize("emotion", Expression)
def test_speech_starts_and_ends_with_silence(emotion):
    samples = synthesize("I see.", emotion)

    assert not samples[: count_samples(100)].any()
    assert not samples[-count_samples(100) :].any()


@pytest.mark.parametrize(
    ("text", "plain_text"),
    [
        ("I’ll go", "I'll go"),
        ("the café", "the cafe"),
        ("I was — tired", "I was, tired"),
        ("It cost £20.", "It cost 20 pounds."),
        ("Mm.", "hum."),
    ],
)
def test_typographic_text_is_spoken_like_plain_text(text, plain_text):
    assert np.array_equal(synthesize(text), synthesize(plain_text))


def test_text_is_not_read_as_an_option():
    assert len(synthesize("--version")) == pytest.approx(len(synthesize("version")), rel=0.3)


def test_text_is_not_read_as_a_path(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "notes").write_text(TEXT * 3)

    assert get_seconds(synthesize("notes")) < 1.5


def test_text_is_not_read_as_markup():
    samples = synthesize('<prosody rate="1">yes</prosody>')

    assert len(samples) > 2 * len(synthesize("yes"))


@pytest.mark.parametrize("executable", ["sitwith-missing-program", "false"])
def test_a_missing_or_failing_program_makes_synthesis_unavailable(executable):
    synthesizer = FliteSynthesizer(executable)

    with pytest.raises(SynthesisUnavailableError):
        asyncio.run(synthesizer.synthesize_speech(TEXT, VoiceProfile(voice="slt")))
