"""The production worker and scheduler: `celery -A sitwith.worker worker`, and `beat`."""

from celery.signals import setup_logging

from sitwith.core.logs import configure_logging
from sitwith.core.settings import Settings
from sitwith.services import build_services
from sitwith.tasks import create_worker

setup_logging.connect(lambda **signal_arguments: configure_logging(), weak=False)
settings = Settings.load_from_environment()
app = create_worker(settings, build_services(settings))
