import asyncio

import pytest

from dev.audio_files import synthesize_text
from sitwith.speech.errors import SynthesisUnavailableError
from sitwith.speech.speech_server import SpeechServerSynthesizer
from sitwith.speech.voice_profile import VoiceProfile
from tests.support.fake_speech_server import SERVER_SPEECH_TEXT, FakeSpeechServer


@pytest.fixture
def server():
    with FakeSpeechServer() as server:
        yield server


def synthesize(url, **options):
    synthesizer = SpeechServerSynthesizer(url, **options)
    voice_profile = VoiceProfile(voice="slt", pace=0.9)
    return asyncio.run(synthesizer.synthesize_speech("I’m “fine”.", voice_profile))


def test_the_request_carries_the_text_voice_and_pace(server):
    synthesize(server.url)

    assert server.requests[0]["body"] == {
        "model": "tts-1",
        "input": "I’m “fine”.",
        "voice": "nova",
        "speed": 0.9,
        "response_format": "wav",
    }


@pytest.mark.parametrize("suffix", ["", "/", "/v1", "/v1/audio/speech"])
def test_the_url_can_include_part_of_the_path(server, suffix):
    synthesize(server.url + suffix)

    assert server.requests[0]["path"] == "/v1/audio/speech"


def test_the_response_is_resampled(server):
    expected_length = len(synthesize_text(SERVER_SPEECH_TEXT))

    assert len(synthesize(server.url)) == pytest.approx(expected_length, rel=0.02)


def test_an_error_status_makes_synthesis_unavailable(server):
    server.status_code = 503

    with pytest.raises(SynthesisUnavailableError):
        synthesize(server.url)


def test_a_response_that_is_not_audio_makes_synthesis_unavailable(server):
    server.content = b'{"error": "busy"}'

    with pytest.raises(SynthesisUnavailableError):
        synthesize(server.url)


def test_a_timeout_makes_synthesis_unavailable(server):
    server.is_responsive = False

    with pytest.raises(SynthesisUnavailableError, match="TimeoutError"):
        synthesize(server.url, timeout_seconds=0.01)
