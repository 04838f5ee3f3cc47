import pytest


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
