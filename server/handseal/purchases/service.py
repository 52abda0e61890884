"""Purchases and credits. Every change to them holds the account's lock."""

from sqlmodel import Session, col, or_, select, update

from handseal.accounts.access import lock_user
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.events.schemas import CreditsChanged
from handseal.files.models import FileRow
from handseal.purchases.catalog import LIST_PRICE_CURRENCY, OFFERS_BY_PRODUCT
from handseal.purchases.models import CreditRow, PurchaseRow
from handseal.purchases.schemas import Credit, CreditState, Purchase, PurchaseCreate, PurchaseStatus, StoreTransaction

# A purchase only moves forward in this order, so reports may arrive in any order and any number of times.
STATUS_ORDER = [PurchaseStatus.PENDING, PurchaseStatus.FAILED, PurchaseStatus.PAID, PurchaseStatus.REFUNDED]


def list_credits(context: Context, user_id: str) -> list[Credit]:
    statement = select(CreditRow).where(CreditRow.user_id == user_id).order_by(col(CreditRow.created_at), CreditRow.id)
    with context.begin_transaction() as session:
        return [Credit.model_validate(credit) for credit in session.exec(statement)]


def redeem_receipt(context: Context, user_id: str, purchase_create: PurchaseCreate) -> Purchase:
    transaction = context.services.store_verifier.verify_receipt(purchase_create.store, purchase_create.receipt)
    if transaction is None or transaction.user_id != user_id:
        raise ApiError(ErrorReason.INVALID_RECEIPT, "The store did not issue this receipt to this account")
    return record_store_transaction(context, transaction)


def record_store_transaction(context: Context, transaction: StoreTransaction) -> Purchase:
    """Apply a verified receipt or webhook. Raises `UnauthorizedError` if the account has been deleted."""
    with context.begin_transaction() as session:
        lock_user(session, transaction.user_id)
        purchase = find_or_create_purchase(session, transaction)
        has_advanced = STATUS_ORDER.index(transaction.status) > STATUS_ORDER.index(purchase.status)
        if has_advanced:
            purchase.status = transaction.status
            if purchase.status is PurchaseStatus.PAID:
                grant_credits(session, purchase, transaction.quantity)
            elif purchase.status is PurchaseStatus.REFUNDED:
                refund_available_credits(session, purchase)
    if has_advanced:
        context.publish_event(transaction.user_id, CreditsChanged())
    return Purchase.model_validate(purchase)


def find_or_create_purchase(session: Session, transaction: StoreTransaction) -> PurchaseRow:
    statement = select(PurchaseRow).filter_by(store=transaction.store, transaction_id=transaction.transaction_id)
    purchase = session.exec(statement).first()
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
    offer = OFFERS_BY_PRODUCT[purchase.product]
    session.add_all(
        CreditRow(user_id=purchase.user_id, purchase_id=purchase.id, kind=offer.credit_kind, source=offer.credit_source)
        for _ in range(offer.credit_count * quantity)
    )


def refund_available_credits(session: Session, purchase: PurchaseRow) -> None:
    session.exec(
        update(CreditRow)
        .filter_by(purchase_id=purchase.id, state=CreditState.AVAILABLE)
        .values(state=CreditState.REFUNDED)
    )


def consume_credit(session: Session, file: FileRow) -> None:
    """Spend the oldest credit of the file's type, or else the oldest credit of a pack."""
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
