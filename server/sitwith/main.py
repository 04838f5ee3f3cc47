"""The production API: `uvicorn sitwith.main:app`."""

from sitwith.application import create_app, warm_up_process
from sitwith.core.logs import configure_logging
from sitwith.core.settings import Settings
from sitwith.services import build_services

configure_logging()
settings = Settings.load_from_environment()
app = create_app(settings, build_services(settings))
warm_up_process()
