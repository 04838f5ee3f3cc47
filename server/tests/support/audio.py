import re

import jiwer
import numpy as np

from sitwith.speech.audio import SAMPLE_RATE

WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
# Over 60 seconds of speech. Losing one sentence would give a word error rate of 7%.
LONG_TURN_TEXT = " ".join(
    f"On {weekday} you went to work and you felt that nobody in the office was listening."
    for weekday in WEEKDAYS * 2
)


def extract_words(text):
    return re.findall(r"[a-z']+", text.lower())


def measure_word_error_rate(expected_text, text):
    return jiwer.wer(" ".join(extract_words(expected_text)), " ".join(extract_words(text)))


def get_seconds(samples):
    return len(samples) / SAMPLE_RATE


def create_room_noise(seconds, level=300):
    """Return the noise of a fan, with mains hum and a knock every 1.3 seconds."""
    generator = np.random.default_rng(0)
    times = np.arange(round(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    fan = np.convolve(generator.normal(size=times.size), np.ones(4) / 2, mode="same")
    hum = sum(np.sin(2 * np.pi * frequency * times) for frequency in (50, 100, 200)) / 2
    knocks = generator.normal(size=times.size) * 8 * np.exp(-((times + 0.5) % 1.3) * 40)
    return ((fan + hum + knocks) * level).astype(np.int16)
