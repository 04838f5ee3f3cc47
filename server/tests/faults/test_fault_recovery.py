"""Faults injected into two production API processes and a worker, with Redis as the broker."""

import json
import subprocess
import time
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import httpx
import psycopg
import pytest
from sqlalchemy import make_url
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.databases import connect_to_maintenance_database
from dev.ports import find_free_port
from dev.processes import build_environment, run_api, run_beat, run_worker, wait_until
from dev.users import create_user
from sitwith.accounts.tokens import issue_token
from sitwith.core.clock import SystemClock
from tests.support.accounts import SignedInAccount
from tests.support.live_socket import LiveSocket

DATABASE_OUTAGE_SECONDS = 10
TEXTS = ["Hello, where would you like to start?", "That sounds exhausting."]


class NetworkSocketClient:
    """The part of Starlette's test client that `LiveSocket` uses, over a real connection."""

    def __init__(self, api_process):
        self._port = api_process.port

    @contextmanager
    def websocket_connect(self, path, headers):
        with connect(f"ws://127.0.0.1:{self._port}{path}", additional_headers=headers) as websocket:
            self._websocket = websocket
            yield self

    def send_json(self, event):
        self._websocket.send(json.dumps(event))

    def receive_json(self):
        return json.loads(self._websocket.recv(timeout=30))


@pytest.fixture
def environment(settings, tmp_path):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--dir", tmp_path]
    with subprocess.Popen(command, stdout=subprocess.DEVNULL) as redis_process:
        yield build_environment(settings) | {"CELERY_BROKER_URL": f"redis://127.0.0.1:{port}"}
        redis_process.kill()


@pytest.fixture
def first_api(environment):
    with run_api(environment) as api_process:
        yield api_process


@pytest.fixture
def second_api(environment):
    with run_api(environment) as api_process:
        yield api_process


@pytest.fixture
def account(second_api, db_session, settings):
    now = SystemClock().get_time()
    user = create_user(db_session, now)
    with httpx.Client(base_url=second_api.url) as http_client:
        token = issue_token(db_session, settings.jwt_secret, user, now)
        yield SignedInAccount(http_client, user, token)


@pytest.fixture
def connect_socket(account):
    with ExitStack() as exit_stack:
        yield lambda api_process: exit_stack.enter_context(
            LiveSocket(NetworkSocketClient(api_process), SystemClock(), account.headers)
        )


@pytest.fixture
def first_socket(first_api, connect_socket):
    """A session on the first process, with one accepted turn."""
    socket = connect_socket(first_api)
    socket.start_session()
    socket.take_turn(TEXTS[0])
    return socket


@pytest.fixture
def finish_on_second_api(first_socket, second_api, connect_socket, account):
    """Resume, send the second turn, end, and return the user's turns and the ledger's deltas."""

    def finish_session(turn_id=None):
        socket = connect_socket(second_api)
        socket.resume_session(first_socket.session_id)
        socket.take_turn(TEXTS[1], turn_id)
        socket.end_session()
        turns = account.get_session(socket.session_id)["turns"]
        user_texts = [turn["text"] for turn in turns if turn["speaker"] == "user"]
        return user_texts, account.get_ledger_deltas()

    return finish_session


@contextmanager
def refuse_database_connections(database_url):
    name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [name],
        )
        try:
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.mark.parametrize("stop_method", ["kill", "terminate"])
def test_session_survives_a_stopped_api_process(
    first_api, first_socket, finish_on_second_api, stop_method
):
    turn_id = str(uuid4())
    first_socket.send_event("user_turn", turnId=turn_id, text=TEXTS[1])

    getattr(first_api.process, stop_method)()
    first_api.process.wait(timeout=20)

    assert finish_on_second_api(turn_id) == (TEXTS, [10, -1])


def test_session_survives_a_database_outage(first_socket, finish_on_second_api, settings):
    turn_id = str(uuid4())

    with refuse_database_connections(str(settings.database_url)):
        with pytest.raises(ConnectionClosed):
            first_socket.take_turn(TEXTS[1], turn_id)
        time.sleep(DATABASE_OUTAGE_SECONDS)

    assert finish_on_second_api(turn_id) == (TEXTS, [10, -1])


def test_feedback_survives_a_killed_worker(
    first_socket, finish_on_second_api, account, environment, settings
):
    with psycopg.connect(str(settings.database_url)) as connection, run_worker(environment):
        # The lock stops the worker in the middle of its task, where leaving this block kills it.
        connection.execute("LOCK TABLE feedback_item IN SHARE MODE")
        finish_on_second_api()
        blocked_query = (
            "SELECT 1 FROM pg_locks WHERE relation = 'feedback_item'::regclass AND NOT granted"
        )
        wait_until(lambda: connection.execute(blocked_query).rowcount)

    with run_worker(environment), run_beat(environment):
        wait_until(
            lambda: account.get_session(first_socket.session_id)["state"] != "feedback_pending"
        )

    feedback = account.post(f"/sessions/{first_socket.session_id}/feedback", json={}).json()
    assert (feedback["status"], len(feedback["items"])) == ("ready", len(TEXTS))
