"""Google Play refunds a purchase that is not consumed within three days, and blocks its product until then."""

from sqlmodel import select, update

from handseal.context import Context
from handseal.jobs.schemas import ConsumptionJob
from handseal.purchases.models import PurchaseRow


def consume_pending_purchase(context: Context, purchase_id: str) -> None:
    with context.begin_transaction() as session:
        purchase = session.get(PurchaseRow, purchase_id)
    if purchase is None or not purchase.is_consumption_pending:
        return
    context.services.google_play.consume_purchase(purchase.transaction_id)
    with context.begin_transaction() as session:
        session.exec(update(PurchaseRow).filter_by(id=purchase_id).values(is_consumption_pending=False))


def enqueue_pending_consumptions(context: Context) -> None:
    with context.begin_transaction() as session:
        purchase_ids = session.exec(select(PurchaseRow.id).filter_by(is_consumption_pending=True)).all()
    for purchase_id in purchase_ids:
        context.enqueue_job(ConsumptionJob(purchase_id=purchase_id))
