from sitwith.core.settings import Settings
from sitwith.services import Services, build_services


def build_dev_services(settings: Settings) -> Services:
    return build_services(settings)
