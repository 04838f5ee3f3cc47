"""Runs the API and the worker as subprocesses, for tests and benchmarks."""

import os
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.ports import find_free_port
from sitwith.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def socket_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/sessions/live"

    def is_healthy(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"the API exited with returncode={self.process.returncode}")
        try:
            return httpx.get(f"{self.url}/health").is_success
        except httpx.TransportError:
            return False


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was false for timeout_seconds={WAIT_TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that give a subprocess the same database, secret, mail and broker."""
    return {
        "DATABASE_URL": str(settings.database_url),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": str(settings.mail_from),
        "CELERY_BROKER_URL": settings.celery_broker_url or "",
    }


@contextmanager
def run_module(command: str, environment: Mapping[str, str]) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <command>` until the block exits."""
    with subprocess.Popen(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
    ) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_api(environment: Mapping[str, str]) -> Iterator[ApiProcess]:
    """Run the production API on a free loopback port, and wait until it is healthy."""
    port = find_free_port()
    command = f"uvicorn sitwith.main:app --port {port} --log-level warning"
    with run_module(command, environment) as process:
        api_process = ApiProcess(process, port)
        wait_until(api_process.is_healthy)
        yield api_process


@contextmanager
def run_worker(
    environment: Mapping[str, str], module_name: str = "sitwith.worker"
) -> Iterator[subprocess.Popen[bytes]]:
    with run_module(f"celery --quiet -A {module_name} worker --pool solo", environment) as process:
        yield process


@contextmanager
def run_beat(environment: Mapping[str, str]) -> Iterator[subprocess.Popen[bytes]]:
    with run_module("celery --quiet -A sitwith.worker beat", environment) as process:
        yield process
