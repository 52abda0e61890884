"""Signs transactions and notifications as the App Store does, under a test root, and answers OCSP on loopback."""

import base64
import secrets
import time
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp
from fastapi import FastAPI, Request, Response

from tests.support.api import generate_id
from tests.support.certificates import issue_certificate
from tests.support.servers import HOST, serve_in_thread

APP_ID = "app.handseal"
APPLE_ID = 1234567890
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
DER_NULL = b"\x05\x00"


def get_time_ms():
    return time.time_ns() // 1_000_000


class CertificateChain:
    def __init__(self, ocsp_url):
        location = x509.UniformResourceIdentifier(ocsp_url)
        ocsp_extension = x509.AuthorityInformationAccess([x509.AccessDescription(x509.OID_OCSP, location)])

        def list_extensions(oid):
            return [ocsp_extension, x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)]

        self.root = issue_certificate("Test root", is_authority=True)
        self.intermediate = issue_certificate(
            "Test intermediate", issuer=self.root, is_authority=True, extensions=list_extensions(INTERMEDIATE_OID)
        )
        self.leaf = issue_certificate("Test leaf", issuer=self.intermediate, extensions=list_extensions(LEAF_OID))

    def sign_payload(self, payload):
        identities = [self.leaf, self.intermediate, self.root]
        x5c = [base64.b64encode(identity.certificate_der).decode() for identity in identities]
        key = jwt.Key.load(self.leaf.private_key, "ES256")
        return jwt.encode({"signedDate": get_time_ms()} | payload, key, "ES256", {"x5c": x5c})


@dataclass
class AppStoreOrder:
    transaction: dict
    receipt: str


class FakeAppStore:
    name = "app_store"

    def __init__(self, ocsp_url):
        self.ocsp_url = ocsp_url
        self.chain = CertificateChain(ocsp_url)
        self.is_available = True
        self.certificate_status = ocsp.OCSPCertStatus.GOOD

    def buy_product(self, account_id, product_id="seal_home", *, app_id=APP_ID, is_test=False, quantity=1, **fields):
        transaction = {
            "transactionId": str(secrets.randbelow(10**16)),
            "bundleId": app_id,
            "environment": "Sandbox" if is_test else "Production",
            "productId": product_id,
            "type": "Consumable",
            "quantity": quantity,
            **({"appAccountToken": account_id} if account_id else {}),
            **fields,
        }
        return AppStoreOrder(transaction, self.chain.sign_payload(transaction))

    def forge_receipt(self, account_id):
        """Return a receipt that is valid in every respect, but under another root."""
        return CertificateChain(self.ocsp_url).sign_payload(self.buy_product(account_id).transaction)

    def refund_order(self, order):
        order.transaction = order.transaction | {"revocationDate": get_time_ms()}
        order.receipt = self.chain.sign_payload(order.transaction)

    def notify_purchase(self, client, order):
        return self.send_notification(client, "ONE_TIME_CHARGE", order.transaction)

    def notify_refund(self, client, order):
        return self.send_notification(client, "REFUND", order.transaction | {"revocationDate": get_time_ms()})

    def send_notification(self, client, notification_type, transaction, *, chain=None, **fields):
        notification = {
            "notificationType": notification_type,
            "notificationUUID": generate_id(),
            "version": "2.0",
            "data": {
                "appAppleId": APPLE_ID,
                "bundleId": transaction["bundleId"],
                "environment": transaction["environment"],
                "signedTransactionInfo": self.chain.sign_payload(transaction),
            },
        }
        signed_payload = (chain or self.chain).sign_payload(notification | fields)
        return client.post("/webhooks/app-store", json={"signedPayload": signed_payload})

    def answer_ocsp_request(self, request_der):
        request, chain, now = ocsp.load_der_ocsp_request(request_der), self.chain, datetime.now(UTC)
        is_leaf = request.serial_number == chain.leaf.certificate.serial_number
        subject, issuer = (chain.leaf, chain.intermediate) if is_leaf else (chain.intermediate, chain.root)
        builder = ocsp.OCSPResponseBuilder().add_response(
            cert=subject.certificate,
            issuer=issuer.certificate,
            algorithm=request.hash_algorithm,
            cert_status=self.certificate_status,
            this_update=now,
            next_update=now + timedelta(hours=1),
            revocation_time=now if self.certificate_status is ocsp.OCSPCertStatus.REVOKED else None,
            revocation_reason=None,
        )
        builder = builder.responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
        return builder.sign(issuer.private_key, SHA256()).public_bytes(Encoding.DER)


@contextmanager
def serve_fake_app_store():
    app = FastAPI()

    @app.post("/ocsp")
    async def answer_ocsp_request(request: Request):
        if not store.is_available:
            return Response(status_code=503)
        return Response(store.answer_ocsp_request(await request.body()), media_type="application/ocsp-response")

    with serve_in_thread(app) as port:
        store = FakeAppStore(f"http://{HOST}:{port}/ocsp")
        yield store
