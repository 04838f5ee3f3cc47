from statistics import mode

import numpy as np
import pytest
from scipy.signal import resample_poly

from sitwith.avatars.animation import FRAME_RATE
from sitwith.avatars.lip_sync import Viseme, detect_visemes
from tests.avatars.footage import SAMPLE_RATE, synthesize_speech

SENTENCE = "My father said we should all move soon, but I keep thinking about the garden."
VOICES = ["slt", "rms", "awb"]


def detect_spoken_visemes(samples, sample_rate=SAMPLE_RATE):
    visemes = detect_visemes(samples, sample_rate, FRAME_RATE)
    return [viseme for viseme in visemes if viseme is not Viseme.SILENCE]


def measure_agreement(samples, sample_rate):
    expected = detect_visemes(synthesize_speech(SENTENCE), SAMPLE_RATE, FRAME_RATE)
    return np.mean(np.equal(detect_visemes(samples, sample_rate, FRAME_RATE), expected))


@pytest.mark.parametrize("voice", VOICES)
def test_a_sentence_uses_at_least_six_mouth_shapes(voice):
    assert len(set(detect_spoken_visemes(synthesize_speech(SENTENCE, voice)))) >= 6


@pytest.mark.parametrize("voice", VOICES)
@pytest.mark.parametrize(
    ("word", "expected"), [("hard", Viseme.OPEN_VOWEL), ("he", Viseme.SPREAD_VOWEL)]
)
def test_the_vowel_of_a_word_selects_its_main_mouth_shape(voice, word, expected):
    assert mode(detect_spoken_visemes(synthesize_speech(word, voice))) is expected


@pytest.mark.parametrize("voice", VOICES)
def test_a_sibilant_is_a_fricative(voice):
    assert Viseme.FRICATIVE in detect_spoken_visemes(synthesize_speech("I see", voice))


def test_background_noise_is_silence():
    noise = np.random.default_rng(0).normal(0, 20, SAMPLE_RATE).astype(np.int16)

    assert detect_spoken_visemes(noise) == []


def test_volume_does_not_change_the_mouth_shapes():
    assert measure_agreement(synthesize_speech(SENTENCE) // 3, SAMPLE_RATE) > 0.95


def test_sample_rate_does_not_change_the_mouth_shapes():
    samples = resample_poly(synthesize_speech(SENTENCE).astype(float), 3, 2).astype(np.int16)

    assert measure_agreement(samples, 24_000) > 0.95
