import numpy as np
import pytest

from dev.audio_files import create_silence, synthesize_text
from sitwith.speech.segmentation import split_recording
from tests.support.audio import get_seconds

SENTENCE = "You went to work and you felt that nobody was listening."


def test_split_recording_drops_leading_and_trailing_silence():
    speech = synthesize_text(SENTENCE)

    [segment] = split_recording(np.concatenate([create_silence(2), speech, create_silence(2)]))

    assert get_seconds(segment) == pytest.approx(get_seconds(speech), abs=0.6)


def test_split_recording_cuts_at_a_pause():
    speech = synthesize_text(SENTENCE)

    assert len(split_recording(np.concatenate([speech, create_silence(1), speech]))) == 2


@pytest.mark.parametrize("texts", [("So", SENTENCE), (SENTENCE, "at all")])
def test_split_recording_merges_a_fragment_with_its_neighbour(texts):
    first_speech, second_speech = map(synthesize_text, texts)

    segments = split_recording(np.concatenate([first_speech, create_silence(3), second_speech]))

    assert len(segments) == 1


def test_split_recording_bounds_the_segments_of_speech_without_pauses():
    speech = synthesize_text("and you were alone all morning " * 20)

    durations = [get_seconds(segment) for segment in split_recording(speech)]

    assert max(durations) <= 12.3
    assert sum(durations) == pytest.approx(get_seconds(speech), abs=0.3)
