import numpy as np
import pytest

from dev.audio_files import convert_sample_rate, create_silence, synthesize_text
from sitwith.speech.audio import SAMPLE_RATE
from sitwith.speech.flite import FliteSynthesizer
from sitwith.speech.segmentation import SpeechSegment
from sitwith.speech.turn_detection import TurnBoundary, TurnDetector
from sitwith.speech.voice_profile import VoiceProfile
from tests.support.audio import create_room_noise, get_seconds

ONE_TURN = [TurnBoundary.START, TurnBoundary.END]


@pytest.fixture
def speech():
    return synthesize_text("It sounds as though you felt alone.")


def detect(*parts, end_of_turn_ms=2000):
    return TurnDetector(SAMPLE_RATE, end_of_turn_ms).add_samples(np.concatenate(parts))


def get_boundaries(detections):
    return [detection for detection in detections if isinstance(detection, TurnBoundary)]


@pytest.mark.parametrize("seconds", [1, 2, 4])
def test_the_chosen_pause_ends_the_turn(speech, seconds):
    detections = detect(speech, create_silence(seconds), end_of_turn_ms=seconds * 1000)

    assert get_boundaries(detections) == ONE_TURN


@pytest.mark.parametrize("seconds", [1, 2, 4])
def test_a_shorter_pause_does_not_end_the_turn(speech, seconds):
    detections = detect(speech, create_silence(seconds - 0.4), end_of_turn_ms=seconds * 1000)

    assert get_boundaries(detections) == [TurnBoundary.START]


def test_a_segment_is_emitted_before_the_turn_ends(speech):
    detections = detect(speech, create_silence(0.4))

    assert isinstance(detections[-1], SpeechSegment)


@pytest.mark.parametrize("level", [30, 300, 1000])
def test_room_noise_starts_no_turn(level):
    assert detect(create_room_noise(10, level)) == []


def test_room_noise_does_not_keep_a_turn_open(speech):
    samples = np.concatenate([create_silence(1), speech, create_silence(3)])

    detections = detect(samples + create_room_noise(get_seconds(samples), level=150))

    assert get_boundaries(detections) == ONE_TURN


def test_quiet_speech_is_a_turn(speech):
    assert get_boundaries(detect(speech // 30, create_silence(2))) == ONE_TURN


@pytest.mark.parametrize(("voice", "pitch"), [("rms", 0.8), ("slt", 1.3)])
def test_one_word_in_a_deep_or_high_voice_is_a_turn(voice, pitch):
    speech = FliteSynthesizer().run_flite("Yes.", VoiceProfile(voice=voice, pitch=pitch))

    assert get_boundaries(detect(speech, create_silence(2.2))) == ONE_TURN


@pytest.mark.parametrize("sample_rate", [8_000, 44_100, 48_000])
@pytest.mark.parametrize(("pause_seconds", "has_ended"), [(1.6, False), (2.1, True)])
def test_the_pause_is_measured_at_any_rate_and_buffer_size(
    speech, sample_rate, pause_seconds, has_ended
):
    detector = TurnDetector(sample_rate, 2000)
    samples = np.concatenate([speech, create_silence(pause_seconds)])
    buffers = np.array_split(convert_sample_rate(samples, sample_rate), 173)

    detections = [detection for buffer in buffers for detection in detector.add_samples(buffer)]

    assert (TurnBoundary.END in get_boundaries(detections)) is has_ended


def test_speech_without_an_end_is_cut_into_turns(speech):
    assert get_boundaries(detect(*[speech] * 60)) == [*ONE_TURN, TurnBoundary.START]
