import json
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st


def test_browser_authenticates_with_its_first_frame(account, open_socket):
    socket = open_socket()
    socket.send_event("authenticate", token=account.token)

    assert socket.start_session()["type"] == "session_started"


def test_start_without_a_token_is_unauthorized(open_socket):
    assert open_socket().start_session()["code"] == "unauthorized"


def test_invalid_token_is_unauthorized(open_socket):
    socket = open_socket()
    socket.send_event("authenticate", token="not-a-token")

    assert socket.receive_event()["code"] == "unauthorized"


def test_revoked_token_is_unauthorized_at_the_next_frame(account, live_socket):
    account.delete("/auth/tokens/current")

    assert live_socket.send_heartbeat()["code"] == "unauthorized"


def test_turn_before_start_is_refused(account, open_socket):
    assert open_socket(account).take_turn()["code"] == "unexpected_event"


@pytest.mark.parametrize(
    "frame",
    [
        "not json",
        "[]",
        '{"type": "unknown"}',
        '{"type": "user_turn", "text": "no turnId"}',
        *(
            json.dumps({"type": "user_turn", "turnId": "0" * 32, "text": text})
            for text in ("  ", "a\x00b", "a\ud800b")
        ),
    ],
)
def test_malformed_frame_is_refused_and_changes_nothing(account, live_socket, frame):
    expected_session = account.get_session(live_socket.session_id)

    live_socket.websocket.send_text(frame)

    assert live_socket.receive_event()["code"] == "invalid_frame"
    assert account.get_session(live_socket.session_id) == expected_session


def test_frame_over_256_kilobytes_is_refused(live_socket):
    assert live_socket.take_turn("a" * 256 * 1024)["code"] == "frame_too_large"


texts = st.text(st.characters() | st.sampled_from("\x00\ud800\udfff ?.'{}%"), max_size=40)
scalars = st.none() | st.booleans() | st.integers() | st.floats() | texts
frame_fields = st.fixed_dictionaries(
    {
        "type": st.just("user_turn")
        | st.sampled_from(["user_silence", "audio_start", "audio_stop", "resume", "authenticate"])
        | scalars,
        "text": texts | scalars,
        "durationMs": st.integers(0, 10_000) | scalars,
        "sampleRate": st.just(16_000) | scalars,
        "endOfTurnMs": st.just(1000) | scalars,
    },
    optional={"sessionId": scalars, "token": scalars},
)


@settings(
    derandomize=True,
    deadline=None,
    max_examples=300,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(frame=frame_fields | st.binary(max_size=64))
def test_session_survives_arbitrary_frames(live_socket, frame):
    if isinstance(frame, bytes):
        live_socket.websocket.send_bytes(frame)
    else:
        live_socket.websocket.send_text(json.dumps({"turnId": str(uuid4()), **frame}))

    event = live_socket.send_heartbeat()
    while event["type"] == "error":
        event = live_socket.receive_until("heartbeat")

    assert event["type"] == "heartbeat"
