"""Local servers that answer as each store's API documents, behind one interface for tests."""

import base64
import json
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from http.server import BaseHTTPRequestHandler
from itertools import count
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from dateutil.relativedelta import relativedelta

from sitwith.billing.stores.app_store import AppStoreVerifier
from sitwith.billing.stores.play_store import PlayStoreVerifier, ServiceAccount
from tests.support.local_http_server import LocalHttpServer

APPLICATION_ID = "app.sitwith"
EC_KEY = ec.generate_private_key(ec.SECP256R1())
RSA_KEY = rsa.generate_private_key(65537, 2048)
# The fake clock is not the time that PyJWT reads.
IGNORE_TIME_CLAIMS = {"verify_exp": False, "verify_iat": False}

identifiers = count(2_000_000_000_000_000)


@dataclass
class StoreRecord:
    token: str
    plan: str
    renewal_plan: str | None
    account_token: str
    transaction_id: int
    expires_at: datetime
    application_id: str = APPLICATION_ID
    # active, grace_period, on_hold, canceled, expired, revoked or pending
    state: str = "active"


def build_product_id(plan):
    return f"app.sitwith.{plan}.monthly"


class StoreRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        token = self.headers.get("Authorization", "").removeprefix("Bearer ")
        store = self.server
        status_code, payload = (
            store.build_response(self.path, token, body) if store.is_available else (500, {})
        )
        self.send_response_only(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(payload).encode())

    def do_POST(self):
        self.do_GET()


class FakeStore(LocalHttpServer):
    def __init__(self, clock):
        super().__init__(StoreRequestHandler)
        self.clock = clock
        self.records = {}
        self.is_available = True

    def sell_plan(self, user_id, plan, **fields):
        token = str(next(identifiers))
        expires_at = self.clock.get_time() + relativedelta(months=1)
        self.records[token] = StoreRecord(
            token, plan, plan, str(user_id), int(token), expires_at, **fields
        )
        return self.records[token]

    def renew_plan(self, record):
        record.plan, record.state = record.renewal_plan, "active"
        record.transaction_id = next(identifiers)
        record.expires_at += relativedelta(months=1)

    def upgrade_plan(self, record, plan):
        record = self.change_renewal_plan(record, plan)
        record.expires_at = self.clock.get_time()
        self.renew_plan(record)
        return record

    def change_renewal_plan(self, record, plan):
        record.renewal_plan = plan
        return record


class FakeAppStore(FakeStore):
    name = "app_store"
    notification_path = "/store-notifications/app-store"

    def build_verifier(self):
        key = jwt.Key.load(EC_KEY, "ES256")
        return AppStoreVerifier(self.clock, APPLICATION_ID, "issuer", "KEY_ID", key, [self.url])

    def build_response(self, path, token, body):
        public_key = jwt.Key.load(EC_KEY.public_key(), "ES256")
        jwt.decode(token, public_key, audience="appstoreconnect-v1", options=IGNORE_TIME_CLAIMS)
        record = self.records.get(path.removeprefix("/inApps/v1/subscriptions/"))
        if record is None:
            return 404, {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
        statuses = {"active": 1, "expired": 2, "on_hold": 3, "grace_period": 4, "revoked": 5}
        last_transaction = {
            "status": statuses[record.state],
            "originalTransactionId": record.token,
            "signedTransactionInfo": self.sign_transaction(record),
            "signedRenewalInfo": self.sign_payload(
                autoRenewStatus=int(record.renewal_plan is not None),
                autoRenewProductId=build_product_id(record.renewal_plan or record.plan),
            ),
        }
        group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [last_transaction]}
        return 200, {
            "bundleId": record.application_id,
            "environment": "Production",
            "data": [group],
        }

    def build_notification(self, record):
        data = {"signedTransactionInfo": self.sign_transaction(record)}
        return {"signedPayload": self.sign_payload(notificationType="DID_RENEW", data=data)}

    def sign_transaction(self, record):
        return self.sign_payload(
            transactionId=str(record.transaction_id),
            originalTransactionId=record.token,
            bundleId=record.application_id,
            productId=build_product_id(record.plan),
            expiresDate=int(record.expires_at.timestamp() * 1000),
            appAccountToken=record.account_token,
        )

    def sign_payload(self, **payload):
        return jwt.encode(payload, jwt.Key.load(EC_KEY, "ES256"))


class FakePlayStore(FakeStore):
    name = "play_store"
    notification_path = "/store-notifications/play-store"

    def __init__(self, clock):
        super().__init__(clock)
        self.acknowledged_tokens = set()
        self.linked_tokens = {}

    def build_verifier(self):
        private_key = RSA_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        service_account = ServiceAccount(
            client_email="server@example.com",
            private_key=private_key.decode(),
            token_uri=f"{self.url}/token",
        )
        return PlayStoreVerifier(self.clock, APPLICATION_ID, service_account, self.url)

    def change_renewal_plan(self, record, plan):
        """Google Play issues a new token and order, linked to the token that they replace."""
        token = str(next(identifiers))
        self.records[token] = replace(
            record, token=token, renewal_plan=plan, transaction_id=int(token)
        )
        self.linked_tokens[token] = record.token
        return self.records[token]

    def build_response(self, path, token, body):
        if path == "/token":
            public_key = jwt.Key.load(RSA_KEY.public_key(), "RS256")
            (assertion,) = parse_qs(body)["assertion"]
            jwt.decode(assertion, public_key, audience=self.url + path, options=IGNORE_TIME_CLAIMS)
            return 200, {"access_token": "access-token", "expires_in": 3600}
        if token != "access-token":
            return 401, {"error": {"code": 401}}
        record = self.records.get(path.rpartition("/")[2].removesuffix(":acknowledge"))
        if record is None or f"/applications/{record.application_id}/" not in path:
            return 400, {"error": {"code": 400, "message": "Invalid Value"}}
        if path.endswith(":acknowledge"):
            self.acknowledged_tokens.add(record.token)
            return 200, {}
        return 200, self.build_purchase(record)

    def build_purchase(self, record):
        states = {
            "active": "ACTIVE" if record.renewal_plan else "CANCELED",
            "grace_period": "IN_GRACE_PERIOD",
            "revoked": "EXPIRED",
        }
        grace_period = timedelta(days=7 if record.state == "grace_period" else 0)
        line_items = [{"productId": build_product_id(record.plan)}]
        if record.state != "pending":
            line_items[0] |= {
                "expiryTime": (record.expires_at + grace_period).isoformat(),
                "latestSuccessfulOrderId": f"GPA.{record.transaction_id}",
                "autoRenewingPlan": {"autoRenewEnabled": record.renewal_plan == record.plan},
            }
        if record.renewal_plan not in (None, record.plan):
            line_items.append({"productId": build_product_id(record.renewal_plan)})
            line_items[0]["deferredItemReplacement"] = line_items[1]
        state = states.get(record.state, record.state.upper())
        acknowledgement = "ACKNOWLEDGED" if record.token in self.acknowledged_tokens else "PENDING"
        return {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "linkedPurchaseToken": self.linked_tokens.get(record.token),
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": record.account_token},
            "lineItems": line_items,
        }

    def build_notification(self, record):
        payload = {
            "subscriptionNotification": {"notificationType": 2, "purchaseToken": record.token}
        }
        return {"message": {"data": base64.b64encode(json.dumps(payload).encode()).decode()}}
