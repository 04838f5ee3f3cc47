import pytest

from sitwith.clients.case_loader import load_cases
from tests.simulation.conversation import INVITATION, Conversation


def begin_conversation(case):
    conversation = Conversation(case)
    conversation.say(INVITATION)
    return conversation


@pytest.fixture(params=load_cases())
def case(request):
    return load_cases()[request.param]


@pytest.fixture
def conversation(case):
    """A session with each client in turn, after the client's first disclosure."""
    return begin_conversation(case)


@pytest.fixture
def priya():
    return begin_conversation(load_cases()["priya"])


@pytest.fixture
def daniel():
    return begin_conversation(load_cases()["daniel"])
