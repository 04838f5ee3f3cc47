"""The development worker and scheduler: `celery -A dev.worker worker`, and `beat`."""

from dev.services import build_dev_services
from dev.settings import DevSettings
from sitwith.tasks import create_worker

settings = DevSettings.load_from_environment()
app = create_worker(settings, build_dev_services(settings))
