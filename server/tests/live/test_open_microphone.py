from unittest.mock import AsyncMock

import pytest

from sitwith.speech.decoding import decode_audio
from tests.support.audio import (
    LONG_TURN_TEXT,
    create_room_noise,
    extract_words,
    measure_word_error_rate,
)

TEXT = "It sounds as though you felt alone."


def receive_transcript_words(session):
    return extract_words(session.receive_until("user_transcript")["text"])


@pytest.mark.parametrize("sample_rate", [16_000, 44_100, 48_000])
def test_speech_is_transcribed(voice_session, sample_rate):
    voice_session.open_microphone(sample_rate=sample_rate)

    voice_session.send_speech(TEXT, pause_seconds=2.2)

    assert voice_session.receive_until("user_speaking")["type"] == "user_speaking"
    assert receive_transcript_words(voice_session) == extract_words(TEXT)


@pytest.fixture
def transcript_event(voice_session):
    voice_session.open_microphone()
    voice_session.send_speech(TEXT, pause_seconds=2.2)
    return voice_session.receive_until("user_transcript")


def test_a_transcript_is_answered(voice_session, transcript_event):
    assert voice_session.receive_event()["replyToTurnId"] == transcript_event["turnId"]


def test_a_transcript_is_stored(voice_session, transcript_event):
    voice_session.receive_until("client_turn")

    assert voice_session.get_stored_user_texts() == [transcript_event["text"]]


def test_a_three_second_pause_is_inside_one_turn_on_the_four_second_setting(voice_session):
    voice_session.open_microphone(end_of_turn_ms=4000)

    voice_session.send_speech("It sounds as though", pause_seconds=3)
    voice_session.send_speech("you felt alone", pause_seconds=4.2)

    assert receive_transcript_words(voice_session) == extract_words(TEXT)


def test_a_three_second_pause_ends_the_turn_on_the_two_second_setting(voice_session):
    voice_session.open_microphone(end_of_turn_ms=2000)

    voice_session.send_speech("It sounds as though", pause_seconds=3)

    assert receive_transcript_words(voice_session) == ["it", "sounds", "as", "though"]


def test_speech_is_transcribed_during_a_pause(voice_session):
    voice_session.open_microphone()

    voice_session.send_speech(TEXT, pause_seconds=0.5)

    event = voice_session.receive_until("user_partial_transcript")
    assert extract_words(event["text"]) == extract_words(TEXT)


def test_a_sixty_second_turn_is_transcribed_whole(voice_session):
    voice_session.open_microphone()

    voice_session.send_speech(LONG_TURN_TEXT, pause_seconds=2.2)

    text = voice_session.receive_until("user_transcript")["text"]
    assert measure_word_error_rate(LONG_TURN_TEXT, text) < 0.05


def test_ten_seconds_of_room_noise_give_no_words(voice_session):
    voice_session.open_microphone()

    voice_session.send_audio(create_room_noise(10))
    voice_session.wait_for_queued_turns()

    assert voice_session.get_events("user_speaking") == []
    assert voice_session.get_stored_user_texts() == []


def test_the_microphone_stays_open_after_a_sound_without_words(
    voice_session, services, monkeypatch
):
    voice_session.open_microphone()
    with monkeypatch.context() as patch:
        patch.setattr(services.transcriber, "transcribe_segment", AsyncMock(return_value=""))
        voice_session.send_speech("Ah", pause_seconds=2.2)
        voice_session.receive_until("user_speech_discarded")

    voice_session.send_speech(TEXT, pause_seconds=2.2)

    assert receive_transcript_words(voice_session) == extract_words(TEXT)


def test_the_clients_own_voice_never_becomes_a_user_turn(voice_session, http_client):
    voice_session.open_microphone()
    clips = voice_session.take_turn("How are you?")["clips"]
    assert clips

    for clip in clips:
        voice_session.send_audio(decode_audio(http_client.get(clip["url"]).content))
    voice_session.open_microphone()
    voice_session.send_audio(create_room_noise(3))
    voice_session.wait_for_queued_turns()

    assert voice_session.get_stored_user_texts() == ["How are you?"]


def test_restarting_capture_keeps_the_turn_in_progress(voice_session):
    voice_session.open_microphone(sample_rate=48_000)
    voice_session.send_speech("It sounds as though", pause_seconds=0.5)

    voice_session.open_microphone(sample_rate=16_000)
    voice_session.send_speech("you felt alone", pause_seconds=2.2)

    assert receive_transcript_words(voice_session) == extract_words(TEXT)


def test_audio_stop_discards_unfinished_speech(voice_session):
    voice_session.open_microphone()
    voice_session.send_speech("Please forget this.", pause_seconds=0.5)

    voice_session.send_event("audio_stop")
    voice_session.open_microphone()
    voice_session.send_speech(TEXT, pause_seconds=2.2)

    assert receive_transcript_words(voice_session) == extract_words(TEXT)


def test_audio_stop_with_submit_ends_the_turn(voice_session):
    voice_session.open_microphone()
    voice_session.send_speech(TEXT, pause_seconds=0)

    voice_session.send_event("audio_stop", submit=True)

    assert receive_transcript_words(voice_session) == extract_words(TEXT)


def test_speech_in_progress_at_the_limit_is_kept_at_no_charge(account, start_audio_session):
    session = start_audio_session(account, plannedMinutes=1)
    session.advance_time(59)
    session.open_microphone()
    session.send_speech(TEXT, pause_seconds=0)
    session.send_heartbeat()

    session.advance_time(1)

    assert session.receive_until("client_turn")["type"] == "client_turn"
    assert session.receive_event()["reason"] == "cap"
    assert account.get_balance() == 9


def test_audio_without_heartbeats_is_charged(voice_session, clock):
    voice_session.advance_time(55)

    clock.advance_time(seconds=6)
    voice_session.websocket.send_bytes(bytes(3200))

    assert voice_session.receive_until("minute_charged")["balance"] == 8


@pytest.fixture
def partial_sample_error(voice_session):
    voice_session.open_microphone()
    voice_session.websocket.send_bytes(bytes(3))
    return voice_session.receive_until("error")


def test_a_frame_with_a_partial_sample_is_invalid(partial_sample_error):
    assert partial_sample_error["code"] == "invalid_frame"


def test_the_session_continues_after_a_partial_sample(voice_session, partial_sample_error):
    assert voice_session.send_heartbeat()["type"] == "heartbeat"


def test_a_text_session_has_no_microphone(live_socket):
    live_socket.send_event("audio_start", sampleRate=16_000, endOfTurnMs=2000)

    assert live_socket.receive_until("error")["code"] == "unexpected_event"
