from functools import partial
from http import HTTPStatus
from pathlib import Path
from urllib.parse import quote

import structlog
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import AuthorizedSession, Request
from google.oauth2 import id_token
from google.oauth2.service_account import Credentials
from pydantic import ValidationError
from requests import RequestException, Response

from handseal.adapters.failures import translate_failures
from handseal.adapters.google_play_schemas import DeveloperNotification, ProductPurchase
from handseal.errors import ApiError, ErrorReason, ServiceUnavailableError
from handseal.purchases.catalog import PRODUCTS_BY_STORE_ID
from handseal.purchases.models import MAX_TRANSACTION_ID_LENGTH
from handseal.purchases.schemas import GooglePlayNotification, PurchaseStatus, Store, StoreTransaction

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
PUSH_TOKEN_ISSUER = "https://accounts.google.com"
TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 60
UNKNOWN_TOKEN_STATUS_CODES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

logger = structlog.get_logger()


def load_credentials(service_account_path: Path) -> Credentials:
    credentials: Credentials = Credentials.from_service_account_file(service_account_path, scopes=[API_SCOPE])
    return credentials


def get_purchase_status(purchase: ProductPurchase) -> PurchaseStatus:
    match purchase.purchase_state_context.purchase_state:
        case "PURCHASED":
            return PurchaseStatus.PAID
        case "CANCELLED":
            return PurchaseStatus.REFUNDED if purchase.purchase_completion_time else PurchaseStatus.FAILED
        case _:
            return PurchaseStatus.PENDING


def check_response(response: Response) -> None:
    if not response.ok:
        raise ServiceUnavailableError(f"Google Play answered with status={response.status_code}")


class GooglePlayClient:
    def __init__(
        self,
        *,
        package_name: str,
        service_account_path: Path,
        push_account_email: str,
        push_audience: str,
        api_url: str,
        certificates_url: str,
    ) -> None:
        self._package_name = package_name
        self._push_account_email = push_account_email
        self._push_audience = push_audience
        self._certificates_url = certificates_url
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._session = AuthorizedSession(load_credentials(service_account_path))
        self._fetch_certificates = partial(Request(), timeout=TIMEOUT_SECONDS)

    def verify_receipt(self, receipt: str) -> StoreTransaction | None:
        purchase = self._fetch_purchase(receipt)
        if purchase is None or len(purchase.product_line_item) != 1:
            return None
        [line_item] = purchase.product_line_item
        if line_item.product_id not in PRODUCTS_BY_STORE_ID or purchase.obfuscated_external_account_id is None:
            return None
        return StoreTransaction(
            store=Store.GOOGLE_PLAY,
            transaction_id=receipt,
            user_id=purchase.obfuscated_external_account_id,
            product=PRODUCTS_BY_STORE_ID[line_item.product_id],
            status=get_purchase_status(purchase),
            quantity=line_item.product_offer_details.quantity,
            is_test=purchase.test_purchase_context is not None,
        )

    def verify_notification(self, push_token: str, data: bytes) -> GooglePlayNotification | None:
        if not self._is_push_token_valid(push_token):
            raise ApiError(ErrorReason.UNAUTHORIZED, "The bearer token is not from the configured push subscription")
        try:
            notification = DeveloperNotification.model_validate_json(data)
        except ValidationError:
            # Pub/Sub would repeat the message for days after an error status.
            logger.warning("google_play_notification_malformed")
            return None
        subject = notification.voided_purchase_notification or notification.one_time_product_notification
        if subject is None or notification.package_name != self._package_name:
            return None
        is_voided = notification.voided_purchase_notification is not None
        return GooglePlayNotification(subject.purchase_token, is_voided)

    def consume_purchase(self, purchase_token: str) -> None:
        purchase = self._fetch_purchase(purchase_token)
        if purchase is None or get_purchase_status(purchase) is not PurchaseStatus.PAID:
            return
        [line_item] = purchase.product_line_item
        if line_item.product_offer_details.consumption_state != "CONSUMPTION_STATE_CONSUMED":
            path = f"products/{line_item.product_id}/tokens/{quote(purchase_token, safe='')}:consume"
            check_response(self._send_request("POST", path))

    def _fetch_purchase(self, purchase_token: str) -> ProductPurchase | None:
        if len(purchase_token) > MAX_TRANSACTION_ID_LENGTH:
            return None
        response = self._send_request("GET", f"productsv2/tokens/{quote(purchase_token, safe='')}")
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            return None
        check_response(response)
        return ProductPurchase.model_validate_json(response.content)

    def _send_request(self, method: str, path: str) -> Response:
        with translate_failures("Google Play", RequestException, GoogleAuthError):
            response: Response = self._session.request(method, f"{self._purchases_url}/{path}", timeout=TIMEOUT_SECONDS)
        return response

    def _is_push_token_valid(self, push_token: str) -> bool:
        with translate_failures("Google's certificate server", TransportError):
            try:
                claims = id_token.verify_token(
                    push_token,
                    self._fetch_certificates,  # type: ignore[arg-type]
                    audience=self._push_audience,
                    certs_url=self._certificates_url,
                    clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
                )
            except ValueError:
                return False
        # Google signs a token with any audience for any of its customers, so the account is what authenticates.
        return (
            claims.get("iss") == PUSH_TOKEN_ISSUER
            and claims.get("email") == self._push_account_email
            and claims.get("email_verified") is True
        )
