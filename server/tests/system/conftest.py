import pytest

from dev.fake_clock import FakeClock
from dev.processes import build_environment, run_api
from sitwith.core.clock import SystemClock


@pytest.fixture
def clock():
    """Start at the real time, which is what an API subprocess reads."""
    return FakeClock(SystemClock().get_time())


@pytest.fixture(scope="module")
def api_url(settings):
    with run_api(build_environment(settings)) as api_process:
        yield api_process.url


@pytest.fixture
def path_parameters(account, open_socket, run_tasks):
    """The ids of a session of `account` that has feedback and a reflection."""
    session_id = open_socket(account).complete_session(["Hello.", "What brings you here?"])
    run_tasks()
    account.put(f"/sessions/{session_id}/reflection", json={"body": "Notes"})
    turn_id = account.get_session(session_id)["turns"][0]["id"]
    return {"session_id": session_id, "turn_id": turn_id, "client_id": "priya"}
