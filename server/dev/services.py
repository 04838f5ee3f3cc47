from dataclasses import replace

from dev.fake_store import FakeStoreVerifier
from sitwith.billing.models import Store
from sitwith.core.settings import Settings
from sitwith.services import Services, build_services


def build_dev_services(settings: Settings) -> Services:
    services = build_services(settings)
    store_verifiers = {store: FakeStoreVerifier(services.clock, store) for store in Store}
    return replace(services, store_verifiers=store_verifiers)
