"""The production worker and scheduler: `celery -A sitwith.worker worker`, and `beat`."""

import os

from celery.signals import setup_logging, worker_init

from sitwith.core.logs import configure_logging
from sitwith.core.settings import Settings
from sitwith.services import build_services
from sitwith.tasks import create_worker

NICENESS = 10


@worker_init.connect
def lower_cpu_priority(**signal_arguments: object) -> None:
    """Let an API process on the same cores go first. The pool's processes inherit the niceness."""
    os.nice(NICENESS)


setup_logging.connect(lambda **signal_arguments: configure_logging(), weak=False)
settings = Settings.load_from_environment()
app = create_worker(settings, build_services(settings))
