from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

import structlog
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException, VerificationStatus

from handseal.errors import ApiError, ErrorReason, ServiceUnavailableError
from handseal.purchases.catalog import PRODUCTS_BY_STORE_ID
from handseal.purchases.schemas import PurchaseStatus, Store, StoreTransaction

# App Review and TestFlight buy in Sandbox. A verifier for Xcode or LocalTesting would skip the signature check.
ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX]
HANDLED_NOTIFICATION_TYPES = {
    NotificationTypeV2.ONE_TIME_CHARGE,
    NotificationTypeV2.REFUND,
    NotificationTypeV2.REFUND_REVERSED,
}

Payload = TypeVar("Payload")

logger = structlog.get_logger()


def parse_time(time_ms: int | None) -> datetime | None:
    return None if time_ms is None else datetime.fromtimestamp(time_ms / 1000, UTC)


class AppStoreVerifier:
    def __init__(self, *, root_certificate: bytes, bundle_id: str, apple_id: int) -> None:
        self._verifiers = [
            SignedDataVerifier(
                [root_certificate],
                enable_online_checks=True,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=apple_id,
            )
            for environment in ENVIRONMENTS
        ]

    def verify_receipt(self, receipt: str) -> StoreTransaction | None:
        payload = self._decode_jws(SignedDataVerifier.verify_and_decode_signed_transaction, receipt)
        if payload is None or payload.environment is None or payload.type is not Type.CONSUMABLE:
            return None
        if payload.productId not in PRODUCTS_BY_STORE_ID or payload.appAccountToken is None:
            return None
        return StoreTransaction(
            store=Store.APP_STORE,
            # Each environment numbers its transactions separately.
            transaction_id=f"{payload.environment.value}:{payload.transactionId}",
            user_id=payload.appAccountToken.lower(),
            product=PRODUCTS_BY_STORE_ID[payload.productId],
            status=PurchaseStatus.PAID if payload.revocationDate is None else PurchaseStatus.REFUNDED,
            quantity=payload.quantity or 1,
            is_test=payload.environment is Environment.SANDBOX,
            refund_changed_at=parse_time(payload.revocationDate),
        )

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        notification = self._decode_jws(SignedDataVerifier.verify_and_decode_notification, signed_payload)
        if notification is None:
            raise ApiError(ErrorReason.UNAUTHORIZED, "The App Store did not sign signedPayload for this app")
        receipt = notification.data.signedTransactionInfo if notification.data else None
        if notification.notificationType not in HANDLED_NOTIFICATION_TYPES or receipt is None:
            return None
        transaction = self.verify_receipt(receipt)
        if transaction and notification.notificationType is NotificationTypeV2.REFUND_REVERSED:
            reversed_at = parse_time(notification.signedDate)
            return replace(transaction, status=PurchaseStatus.PAID, refund_changed_at=reversed_at)
        return transaction

    def _decode_jws(self, verify_and_decode: Callable[[SignedDataVerifier, str], Payload], jws: str) -> Payload | None:
        """Return the payload if the verifier of any environment accepts it."""
        status_names = []
        for verifier in self._verifiers:
            try:
                return verify_and_decode(verifier, jws)
            except VerificationException as error:
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise ServiceUnavailableError("The App Store's OCSP responder did not answer") from error
                status_names.append(error.status.name)
        logger.warning("app_store_jws_refused", statuses=status_names)
        return None
