from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from sitwith.core.enums import Expression
from sitwith.services import build_services
from sitwith.speech.errors import SynthesisUnavailableError
from tests.support.audio import extract_words
from tests.support.audio_session import REPLY_TEXT
from tests.support.fake_speech_server import FakeSpeechServer


@pytest.fixture
def synthesize_speech(services, monkeypatch):
    spy = AsyncMock(wraps=services.speech_synthesizer.synthesize_speech)
    monkeypatch.setattr(services.speech_synthesizer, "synthesize_speech", spy)
    return spy


def test_the_clips_caption_the_whole_reply(voice_session):
    clips = voice_session.take_turn()["clips"]

    assert len(clips) > 1
    assert " ".join(clip["text"] for clip in clips) == REPLY_TEXT


def test_a_clip_speaks_the_words_and_never_the_cue(voice_session, reply_fields, http_client):
    reply_fields.update(text="I have not been sleeping at all.", nonverbal_cue="Looks down")

    [clip] = voice_session.take_turn()["clips"]

    spoken_text = voice_session.upload_file(http_client.get(clip["url"]).content).json()["text"]
    assert extract_words(spoken_text) == extract_words(reply_fields["text"])


def test_a_sad_reply_is_slower(voice_session, reply_fields, http_client):
    neutral_url = voice_session.take_turn()["clips"][0]["url"]
    reply_fields["emotion"] = Expression.SAD

    sad_url = voice_session.take_turn()["clips"][0]["url"]

    assert len(http_client.get(sad_url).content) > len(http_client.get(neutral_url).content)


def test_each_clip_is_synthesised_once(voice_session, synthesize_speech, http_client):
    clips = voice_session.take_turn()["clips"]

    for clip in clips * 2:
        http_client.get(clip["url"])

    assert synthesize_speech.await_count == len(clips)


def test_a_text_session_has_no_media(live_socket):
    reply = live_socket.take_turn()

    assert (reply["speechStatus"], reply["clips"], reply["listeningVideoUrl"]) == (None, [], None)


def test_a_reply_without_words_is_not_a_synthesis_failure(voice_session, reply_fields):
    reply_fields.update(text="", nonverbal_cue="Looks down")

    reply = voice_session.take_turn()

    assert (reply["speechStatus"], reply["clips"]) == ("available", [])


def test_turning_spoken_replies_off_applies_to_the_next_reply(voice_session, account):
    account.patch("/me", json={"spokenRepliesEnabled": False})

    reply = voice_session.take_turn()

    assert (reply["speechStatus"], reply["clips"], reply["text"]) == ("disabled", [], REPLY_TEXT)


def test_a_reply_has_captions_only_when_synthesis_fails(voice_session, synthesize_speech):
    synthesize_speech.side_effect = SynthesisUnavailableError

    reply = voice_session.take_turn()

    assert (reply["speechStatus"], reply["clips"], reply["text"]) == ("unavailable", [], REPLY_TEXT)


def test_speech_returns_when_synthesis_recovers(voice_session, synthesize_speech):
    synthesize_speech.side_effect = SynthesisUnavailableError
    voice_session.take_turn()

    synthesize_speech.side_effect = None

    assert voice_session.take_turn()["speechStatus"] == "available"


def test_a_resent_turn_gets_the_same_clips(voice_session):
    reply = voice_session.take_turn()

    assert voice_session.take_turn(turn_id=reply["replyToTurnId"]) == reply


class TestWithSpeechSynthesisUrl:
    @pytest.fixture
    def server(self):
        with FakeSpeechServer() as server:
            yield server

    @pytest.fixture
    def services(self, services, settings, server):
        settings = settings.model_copy(update={"speech_synthesis_url": server.url})
        return replace(services, speech_synthesizer=build_services(settings).speech_synthesizer)

    def test_the_speech_server_speaks_the_reply(self, voice_session, server):
        reply = voice_session.take_turn()

        assert server.requests[0]["body"]["input"] == reply["clips"][0]["text"]
