"""Runs the development API and worker on a temporary database, for the end-to-end tests."""

import signal
from contextlib import suppress

from dev.databases import create_temporary_database
from dev.logins import create_test_logins
from dev.processes import run_module, run_worker
from dev.settings import DevSettings


def main() -> None:
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), create_temporary_database() as database_url:
        create_test_logins(DevSettings(database_url=database_url))
        environment = {"DATABASE_URL": database_url}
        with run_worker(environment, "dev.worker"), run_module("dev.api", environment) as api:
            api.wait()


if __name__ == "__main__":
    main()
