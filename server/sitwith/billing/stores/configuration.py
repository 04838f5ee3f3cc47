import jwt

from sitwith.billing.models import Store
from sitwith.billing.stores import app_store, play_store
from sitwith.billing.stores.verifier import StoreVerifier, StoreVerifiers
from sitwith.core.clock import Clock
from sitwith.core.settings import Settings


def build_store_verifiers(settings: Settings, clock: Clock) -> StoreVerifiers:
    """Return a verifier for each store that has credentials."""
    verifiers: dict[Store, StoreVerifier] = {}
    key_file = settings.app_store_private_key_file
    if key_file and settings.app_store_issuer_id and settings.app_store_key_id:
        sandbox_urls = [app_store.SANDBOX_URL] if settings.app_store_accept_sandbox else []
        verifiers[Store.APP_STORE] = app_store.AppStoreVerifier(
            clock,
            bundle_id=settings.store_application_id,
            issuer_id=settings.app_store_issuer_id,
            key_id=settings.app_store_key_id,
            private_key=jwt.Key.load(key_file.read_bytes(), "ES256"),
            urls=[app_store.PRODUCTION_URL, *sandbox_urls],
        )
    if account_file := settings.play_store_service_account_file:
        verifiers[Store.PLAY_STORE] = play_store.PlayStoreVerifier(
            clock,
            package_name=settings.store_application_id,
            service_account=play_store.ServiceAccount.model_validate_json(
                account_file.read_bytes()
            ),
            url=play_store.API_URL,
        )
    return verifiers
