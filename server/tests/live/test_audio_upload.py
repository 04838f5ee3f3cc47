import numpy as np
import pytest

from dev.audio_files import create_silence, encode_audio_file, synthesize_text
from sitwith.speech.audio import encode_wav
from tests.support.audio import (
    LONG_TURN_TEXT,
    create_room_noise,
    extract_words,
    get_seconds,
    measure_word_error_rate,
)

TEXT = "It sounds as though you felt alone."
INVALID_FILES = {
    "audio_empty": b"",
    "audio_unreadable": b"not audio" * 100,
    "audio_too_long": encode_wav(create_silence(121)),
    "body_too_large": bytes(12 * 2**20 + 1),
    "no_speech_detected": encode_wav(create_room_noise(10)),
}


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
@pytest.mark.parametrize("sample_rate", [16_000, 44_100, 48_000])
def test_a_recording_is_transcribed(voice_session, extension, sample_rate):
    content = encode_audio_file(synthesize_text(TEXT), extension, sample_rate)

    response = voice_session.upload_file(content)

    assert extract_words(response.json()["text"]) == extract_words(TEXT)


def test_leading_silence_loses_no_words(voice_session):
    samples = np.concatenate([create_silence(2), synthesize_text(TEXT)])

    response = voice_session.upload_file(encode_wav(samples))

    assert extract_words(response.json()["text"]) == extract_words(TEXT)


def test_a_sixty_second_recording_is_transcribed_whole(voice_session):
    samples = synthesize_text(LONG_TURN_TEXT)
    assert get_seconds(samples) >= 60

    text = voice_session.upload_file(encode_wav(samples)).json()["text"]

    assert measure_word_error_rate(LONG_TURN_TEXT, text) < 0.05


@pytest.mark.parametrize("code", INVALID_FILES)
def test_invalid_audio_gets_its_error(voice_session, code):
    assert voice_session.upload_file(INVALID_FILES[code]).json()["code"] == code


@pytest.mark.parametrize("code", INVALID_FILES)
def test_the_session_continues_after_invalid_audio(voice_session, code):
    voice_session.upload_file(INVALID_FILES[code])

    assert voice_session.take_turn()["type"] == "client_turn"


def test_an_upload_requires_a_token(voice_session, http_client):
    response = http_client.post(f"/sessions/{voice_session.session_id}/audio", files={"file": b""})

    assert response.status_code == 401


def test_another_users_session_is_not_found(voice_session, create_account):
    path = f"/sessions/{voice_session.session_id}/audio"

    assert create_account().post(path, files={"file": b""}).status_code == 404


def test_a_text_session_takes_no_upload(live_socket, account):
    response = account.post(f"/sessions/{live_socket.session_id}/audio", files={"file": b""})

    assert (response.status_code, response.json()["code"]) == (409, "audio_not_accepted")


def test_an_ended_session_takes_no_upload(voice_session):
    voice_session.end_session()

    assert voice_session.upload_speech(TEXT).json()["code"] == "audio_not_accepted"


def test_a_turn_uploaded_at_the_limit_is_kept_at_no_charge(account, start_audio_session):
    session = start_audio_session(account, plannedMinutes=1)
    session.advance_time(59)
    text = session.upload_speech(TEXT).json()["text"]
    session.advance_time(2)

    assert session.take_turn(text)["type"] == "client_turn"
    assert session.receive_event()["reason"] == "cap"
    assert account.get_balance() == 9


def test_a_failed_upload_does_not_delay_the_limit(account, start_audio_session):
    session = start_audio_session(account, plannedMinutes=1)
    session.advance_time(59)
    session.upload_file(b"")

    assert session.advance_time(1)["type"] == "ended"
