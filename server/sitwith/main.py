"""The production API: `uvicorn sitwith.main:app`."""

from threading import Thread

from sitwith.application import create_app
from sitwith.avatars.portraits import prerender_stills
from sitwith.core.logs import configure_logging
from sitwith.core.settings import Settings
from sitwith.services import build_services

configure_logging()
settings = Settings.load_from_environment()
app = create_app(settings, build_services(settings))
Thread(target=prerender_stills, daemon=True).start()
