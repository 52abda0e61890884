from dataclasses import replace
from enum import StrEnum
from typing import NoReturn

from handseal.database import generate_id
from handseal.errors import ApiError, ErrorReason
from handseal.purchases.schemas import Product, PurchaseCreate, PurchaseStatus, Store, StoreTransaction


class PaymentResult(StrEnum):
    APPROVED = "approved"
    DECLINED = "declined"
    PENDING = "pending"


STATUSES_BY_PAYMENT_RESULT = {
    PaymentResult.APPROVED: PurchaseStatus.PAID,
    PaymentResult.DECLINED: PurchaseStatus.FAILED,
    PaymentResult.PENDING: PurchaseStatus.PENDING,
}


class MemoryAppStore:
    """Stands in for both stores. A receipt is the id of a transaction that it remembers."""

    def __init__(self) -> None:
        self._transactions: dict[str, StoreTransaction] = {}

    def buy_product(self, user_id: str, product: Product, payment_result: PaymentResult) -> PurchaseCreate:
        receipt = generate_id()
        status = STATUSES_BY_PAYMENT_RESULT[payment_result]
        self._transactions[receipt] = StoreTransaction(Store.APP_STORE, receipt, user_id, product, status)
        return PurchaseCreate(store=Store.APP_STORE, receipt=receipt)

    def set_status(self, receipt: str, status: PurchaseStatus) -> StoreTransaction:
        """Return what the store's webhook would report."""
        self._transactions[receipt] = replace(self._transactions[receipt], status=status)
        return self._transactions[receipt]

    def confirm_pending_payments(self) -> list[StoreTransaction]:
        return [
            self.set_status(receipt, PurchaseStatus.PAID)
            for receipt, transaction in self._transactions.copy().items()
            if transaction.status is PurchaseStatus.PENDING
        ]

    def verify_receipt(self, receipt: str) -> StoreTransaction | None:
        return self._transactions.get(receipt)

    def verify_notification(self, *_arguments: object, **_keyword_arguments: object) -> NoReturn:
        raise ApiError(ErrorReason.UNAUTHORIZED, "The stand-in store notifies through POST /dev/store/confirmations")

    def consume_purchase(self, purchase_token: str) -> None:
        """Its transactions are the App Store's, which need no consumption."""
