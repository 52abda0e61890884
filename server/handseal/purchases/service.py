"""Purchases and credits. Every change to them holds the account's lock."""

from sqlmodel import Session, col, or_, select, update

from handseal.accounts.access import lock_user
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.events.schemas import CreditsChanged
from handseal.files.models import FileRow
from handseal.jobs.schemas import ConsumptionJob
from handseal.purchases.catalog import LIST_PRICE_CURRENCY, OFFERS_BY_PRODUCT
from handseal.purchases.models import CreditRow, PurchaseRow
from handseal.purchases.schemas import (
    Credit,
    CreditState,
    Purchase,
    PurchaseCreate,
    PurchaseStatus,
    Store,
    StoreTransaction,
)

# Unless a refund is reversed, a purchase only moves forward in this order.
STATUS_ORDER = [PurchaseStatus.PENDING, PurchaseStatus.FAILED, PurchaseStatus.PAID, PurchaseStatus.REFUNDED]


class UnlistedTesterError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.INVALID_RECEIPT, "This is a test purchase, and TESTER_EMAILS omits the account")


def list_credits(context: Context, user_id: str) -> list[Credit]:
    statement = select(CreditRow).where(CreditRow.user_id == user_id).order_by(col(CreditRow.created_at), CreditRow.id)
    with context.begin_transaction() as session:
        return [Credit.model_validate(credit) for credit in session.exec(statement)]


def redeem_receipt(context: Context, user_id: str, purchase_create: PurchaseCreate) -> Purchase:
    services = context.services
    store_verifier = services.app_store if purchase_create.store is Store.APP_STORE else services.google_play
    transaction = store_verifier.verify_receipt(purchase_create.receipt)
    if transaction is None or transaction.user_id != user_id:
        raise ApiError(ErrorReason.INVALID_RECEIPT, "The store did not issue this receipt to this account")
    return record_store_transaction(context, transaction)


def record_store_transaction(context: Context, transaction: StoreTransaction) -> Purchase:
    """Apply a verified receipt or webhook. Raises `UnauthorizedError` if the account has been deleted."""
    with context.begin_transaction() as session:
        user = lock_user(session, transaction.user_id)
        if transaction.is_test and user.email not in context.settings.tester_emails:
            raise UnlistedTesterError
        purchase = find_or_create_purchase(session, transaction)
        previous_status = purchase.status
        if supersedes_purchase(transaction, purchase):
            purchase.status = transaction.status
            purchase.refund_changed_at = transaction.refund_changed_at
        has_changed = purchase.status is not previous_status
        if has_changed and purchase.status is PurchaseStatus.PAID:
            grant_credits(session, purchase, transaction.quantity)
            purchase.is_consumption_pending = purchase.store is Store.GOOGLE_PLAY
        elif has_changed and purchase.status is PurchaseStatus.REFUNDED:
            change_credit_states(session, purchase, CreditState.AVAILABLE, CreditState.REFUNDED)
    if purchase.is_consumption_pending:
        context.enqueue_job(ConsumptionJob(purchase_id=purchase.id))
    if has_changed:
        context.publish_event(transaction.user_id, CreditsChanged())
    return Purchase.model_validate(purchase)


def supersedes_purchase(transaction: StoreTransaction, purchase: PurchaseRow) -> bool:
    """Reports arrive in any order and any number of times. Of refunds and their reversals, the latest counts."""
    if transaction.refund_changed_at is not None:
        return purchase.refund_changed_at is None or transaction.refund_changed_at > purchase.refund_changed_at
    return STATUS_ORDER.index(transaction.status) > STATUS_ORDER.index(purchase.status)


def find_purchase(session: Session, store: Store, transaction_id: str) -> PurchaseRow | None:
    return session.exec(select(PurchaseRow).filter_by(store=store, transaction_id=transaction_id)).first()


def find_or_create_purchase(session: Session, transaction: StoreTransaction) -> PurchaseRow:
    purchase = find_purchase(session, transaction.store, transaction.transaction_id)
    if purchase is None:
        purchase = PurchaseRow(
            user_id=transaction.user_id,
            store=transaction.store,
            transaction_id=transaction.transaction_id,
            product=transaction.product,
            amount_cents=OFFERS_BY_PRODUCT[transaction.product].list_price_cents * transaction.quantity,
            currency=LIST_PRICE_CURRENCY,
            status=PurchaseStatus.PENDING,
        )
        session.add(purchase)
        session.flush()
    return purchase


def grant_credits(session: Session, purchase: PurchaseRow, quantity: int) -> None:
    """Create the purchase's credits, or reinstate them if they exist, which means that a refund is reversed."""
    if session.exec(select(CreditRow.id).filter_by(purchase_id=purchase.id)).first():
        change_credit_states(session, purchase, CreditState.REFUNDED, CreditState.AVAILABLE)
        return
    offer = OFFERS_BY_PRODUCT[purchase.product]
    session.add_all(
        CreditRow(user_id=purchase.user_id, purchase_id=purchase.id, kind=offer.credit_kind, source=offer.credit_source)
        for _ in range(offer.credit_count * quantity)
    )


def change_credit_states(
    session: Session, purchase: PurchaseRow, old_state: CreditState, new_state: CreditState
) -> None:
    session.exec(update(CreditRow).filter_by(purchase_id=purchase.id, state=old_state).values(state=new_state))


def consume_credit(session: Session, file: FileRow) -> None:
    """Consume the oldest credit of the file's type, or else the oldest credit of a pack."""
    fits_any_type = col(CreditRow.kind).is_(None)
    credit = session.exec(
        select(CreditRow)
        .filter_by(user_id=file.user_id, state=CreditState.AVAILABLE)
        .where(or_(CreditRow.kind == file.type, fits_any_type))
        .order_by(fits_any_type, col(CreditRow.created_at), CreditRow.id)
        .limit(1)
    ).first()
    if credit is None:
        raise ApiError(ErrorReason.NO_CREDIT, f"No credit is available for type={file.type}")
    credit.state = CreditState.CONSUMED
    credit.kind = file.type
    credit.consumed_by_file_id = file.id
