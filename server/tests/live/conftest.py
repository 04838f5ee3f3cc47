from contextlib import ExitStack
from datetime import timedelta
from unittest.mock import Mock

import pytest

from sitwith.avatars import video
from sitwith.live import event_socket
from tests.support.audio_session import AudioSession


@pytest.fixture
def start_text_session(open_socket):
    """Start a text session and take the first turn, which starts its clock."""

    def start_session(account, **start_fields):
        socket = open_socket(account)
        socket.start_session(**start_fields)
        socket.take_turn()
        return socket

    return start_session


@pytest.fixture
def live_socket(account, start_text_session):
    """The socket of `account`'s text session at 0:00, with one minute charged."""
    return start_text_session(account)


@pytest.fixture
def start_audio_session(http_client, clock, monkeypatch):
    """Start a voice or video session."""
    # These sessions send no heartbeat while they wait for a transcript or a render.
    monkeypatch.setattr(event_socket, "FRAME_TIMEOUT", timedelta(minutes=1))
    with ExitStack() as exit_stack:

        def start_session(account, mode="voice", **start_fields):
            session = exit_stack.enter_context(AudioSession(http_client, clock, account))
            session.start_session(mode=mode, **start_fields)
            return session

        yield start_session


@pytest.fixture
def voice_session(account, start_audio_session):
    return start_audio_session(account)


@pytest.fixture
def render_reply_clip(monkeypatch):
    monkeypatch.setattr(video, "render_reply_clip", Mock(return_value=b"clip"))
    return video.render_reply_clip


@pytest.fixture
def render_listening_video(monkeypatch):
    monkeypatch.setattr(video, "render_listening_video", Mock(return_value=b"listening"))
    return video.render_listening_video
