from functools import partialmethod

from dev.users import create_user
from sitwith.accounts.tokens import issue_token
from sitwith.billing.entitlements import lock_entitlement
from sitwith.billing.models import CreditLedgerEntry, LedgerReason


class SignedInAccount:
    """A user, and an HTTP client that sends that user's token."""

    def __init__(self, http_client, user, token):
        self._http_client = http_client
        self.user = user
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"}

    def send_request(self, method, path, headers=None, **options):
        headers = {**self.headers, **(headers or {})}
        return self._http_client.request(method, path, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def get_balance(self):
        return self.get("/me/entitlement").json()["balance"]

    def get_ledger_deltas(self):
        """Return the ledger's deltas, oldest first."""
        return [entry["delta"] for entry in reversed(self.get("/me/ledger").json()["items"])]

    def get_session(self, session_id):
        return self.get(f"/sessions/{session_id}").json()


def create_signed_in_account(http_client, settings, services, balance=None, **user_options):
    now = services.clock.get_time()
    with services.database.open_session() as db_session:
        user = create_user(db_session, now, **user_options)
        if balance is not None:
            entitlement = lock_entitlement(db_session, user.id, now)
            spend_credits(db_session, entitlement, entitlement.balance - balance, now)
        token = issue_token(db_session, settings.jwt_secret, user, now)
    return SignedInAccount(http_client, user, token)


def spend_credits(db_session, entitlement, credit_count, now):
    entitlement.credits_used += credit_count
    db_session.add(
        CreditLedgerEntry(
            user_id=entitlement.user_id,
            period_id=entitlement.period_id,
            delta=-credit_count,
            reason=LedgerReason.SESSION_MINUTE,
            at=now,
        )
    )
