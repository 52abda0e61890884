"""The stores' notifications. A store repeats one until it gets a 2xx response."""

from contextlib import suppress
from dataclasses import replace

from handseal.context import Context
from handseal.errors import UnauthorizedError
from handseal.purchases.schemas import PurchaseStatus, Store, StoreTransaction
from handseal.purchases.service import UnlistedTesterError, find_purchase, record_store_transaction


def handle_app_store_notification(context: Context, signed_payload: str) -> None:
    if transaction := context.services.app_store.verify_notification(signed_payload):
        record_notified_transaction(context, transaction)


def handle_google_play_notification(context: Context, push_token: str, data: bytes) -> None:
    google_play = context.services.google_play
    notification = google_play.verify_notification(push_token, data)
    if notification is None:
        return
    purchase_token = notification.purchase_token
    if notification.is_voided:
        # Google may no longer know an old token, and may still report a voided one as purchased.
        transaction = find_recorded_transaction(context, purchase_token) or google_play.verify_receipt(purchase_token)
        if transaction:
            record_notified_transaction(context, replace(transaction, status=PurchaseStatus.REFUNDED))
    elif transaction := google_play.verify_receipt(purchase_token):
        record_notified_transaction(context, transaction)


def find_recorded_transaction(context: Context, purchase_token: str) -> StoreTransaction | None:
    with context.begin_transaction() as session:
        purchase = find_purchase(session, Store.GOOGLE_PLAY, purchase_token)
    if purchase is None:
        return None
    return StoreTransaction(purchase.store, purchase_token, purchase.user_id, purchase.product, purchase.status)


def record_notified_transaction(context: Context, transaction: StoreTransaction) -> None:
    # Repeating the notification would not help a deleted account or an unlisted tester.
    with suppress(UnauthorizedError, UnlistedTesterError):
        record_store_transaction(context, transaction)
