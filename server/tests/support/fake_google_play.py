"""Google's token endpoint, signing certificates, Play Developer API and Pub/Sub push, on loopback."""

import base64
import json
import secrets
import time
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import Depends, FastAPI, Header, HTTPException, Request

from tests.support.certificates import issue_certificate
from tests.support.fake_app_store import APP_ID, get_time_ms
from tests.support.servers import HOST, serve_in_thread

PUSH_ACCOUNT_EMAIL = "push@example.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TOKEN_AUDIENCE = "https://oauth2.googleapis.com/token"
PURCHASES_PATH = "/androidpublisher/v3/applications/{package_name}/purchases"
KEY_ID = "test-key"
ACCESS_TOKEN = secrets.token_hex()
SIGNER, SERVICE_ACCOUNT = (
    issue_certificate(name, private_key=rsa.generate_private_key(65537, 2048)) for name in ("Signer", "Account")
)


@dataclass
class GooglePlayOrder:
    receipt: str
    package_name: str
    account_id: str | None
    product_id: str
    quantity: int
    is_test: bool
    state: str
    is_completed: bool
    consumption_count: int = 0

    def to_resource(self):
        consumption_state = "CONSUMED" if self.consumption_count else "YET_TO_BE_CONSUMED"
        details = {"quantity": self.quantity, "consumptionState": f"CONSUMPTION_STATE_{consumption_state}"}
        resource = {
            "kind": "androidpublisher#productPurchaseV2",
            "productLineItem": [{"productId": self.product_id, "productOfferDetails": details}],
            "purchaseStateContext": {"purchaseState": self.state},
            "purchaseCompletionTime": "2027-01-10T10:12:44.123Z" if self.is_completed else None,
            "obfuscatedExternalAccountId": self.account_id,
            "testPurchaseContext": {"fopType": "TEST"} if self.is_test else None,
        }
        return {name: value for name, value in resource.items() if value is not None}


class FakeGooglePlay:
    name = "google_play"

    def __init__(self, url, public_url):
        self.url = url
        self.certificates_url = f"{url}/oauth2/v1/certs"
        self.push_audience = f"{public_url}/webhooks/google-play"
        self.orders_by_token = {}
        self.is_available = True

    def write_service_account(self, path):
        key = {
            "type": "service_account",
            "client_email": "server@example.com",
            "private_key": SERVICE_ACCOUNT.private_key_pem,
            "token_uri": f"{self.url}/token",
        }
        path.write_text(json.dumps(key))
        return path

    def buy_product(
        self, account_id, product_id="seal_home", *, app_id=APP_ID, is_test=False, quantity=1, state="PURCHASED"
    ):
        token = f"{secrets.token_hex(12)}.AO-J1O{secrets.token_urlsafe(90)}"
        is_completed = state == "PURCHASED"
        order = GooglePlayOrder(token, app_id, account_id, product_id, quantity, is_test, state, is_completed)
        self.orders_by_token[token] = order
        return order

    def forge_receipt(self, account_id):
        return self.buy_product(account_id).receipt[::-1]

    def refund_order(self, order):
        order.state = "CANCELLED"

    def notify_purchase(self, client, order, push_token=None):
        subject = {"version": "1.0", "notificationType": 1, "purchaseToken": order.receipt, "sku": order.product_id}
        notification = {"packageName": order.package_name, "oneTimeProductNotification": subject}
        return self.send_notification(client, notification, push_token)

    def notify_refund(self, client, order):
        subject = {"purchaseToken": order.receipt, "orderId": "GPA.1", "productType": 2, "refundType": 1}
        notification = {"packageName": order.package_name, "voidedPurchaseNotification": subject}
        return self.send_notification(client, notification)

    def send_notification(self, client, notification, push_token=None):
        data = json.dumps({"version": "1.0", "eventTimeMillis": str(get_time_ms())} | notification)
        message = {"data": base64.b64encode(data.encode()).decode(), "messageId": "1"}
        return client.post(
            "/webhooks/google-play",
            json={"message": message, "subscription": "projects/handseal/subscriptions/play"},
            headers={"Authorization": f"Bearer {push_token or self.sign_push_token()}"},
        )

    def sign_push_token(self, private_key=SIGNER.private_key, **changed_claims):
        claims = {
            "iss": "https://accounts.google.com",
            "aud": self.push_audience,
            "email": PUSH_ACCOUNT_EMAIL,
            "email_verified": True,
            "iat": int(time.time()),
            "exp": int(time.time()) + 3600,
        }
        return jwt.encode(claims | changed_claims, jwt.Key.load(private_key, "RS256"), "RS256", {"kid": KEY_ID})


@contextmanager
def serve_fake_google_play(public_url):
    app = FastAPI()

    def get_order(package_name: str, token: str, authorization: Annotated[str, Header()]):
        if not store.is_available:
            raise HTTPException(503)
        if authorization != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(401)
        order = store.orders_by_token.get(token)
        if order is None or order.package_name != package_name:
            raise HTTPException(400)
        return order

    @app.post("/token")
    async def issue_access_token(request: Request):
        [assertion] = parse_qs((await request.body()).decode())["assertion"]
        public_key = jwt.Key.load(SERVICE_ACCOUNT.private_key.public_key(), "RS256")
        claims = jwt.decode(assertion, public_key, ["RS256"], audience=TOKEN_AUDIENCE)
        assert claims["scope"] == API_SCOPE
        return {"access_token": ACCESS_TOKEN, "expires_in": 3600, "token_type": "Bearer"}

    @app.get("/oauth2/v1/certs")
    def list_certificates():
        if not store.is_available:
            raise HTTPException(503)
        return {KEY_ID: SIGNER.certificate_pem}

    @app.get(PURCHASES_PATH + "/productsv2/tokens/{token}")
    def get_purchase(order: Annotated[GooglePlayOrder, Depends(get_order)]):
        return order.to_resource()

    @app.post(PURCHASES_PATH + "/products/{product_id}/tokens/{token}:consume", status_code=204)
    def consume_purchase(product_id: str, order: Annotated[GooglePlayOrder, Depends(get_order)]):
        if product_id != order.product_id or order.state != "PURCHASED" or order.consumption_count:
            raise HTTPException(400)
        order.consumption_count += 1

    with serve_in_thread(app) as port:
        store = FakeGooglePlay(f"http://{HOST}:{port}", public_url)
        yield store
