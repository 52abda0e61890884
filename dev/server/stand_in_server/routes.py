from contextlib import suppress
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request

from handseal.accounts.access import format_user_key_prefix
from handseal.clock import get_utc_now
from handseal.dependencies import AppContext
from handseal.errors import UnauthorizedError
from handseal.jobs.maintenance import run_maintenance
from handseal.purchases.schemas import Product, PurchaseCreate
from handseal.purchases.service import record_store_transaction
from handseal.schemas import ID_PATTERN, ApiModel, Id, RequestModel
from handseal.services import Mail
from stand_in_server.app_store import PaymentResult
from stand_in_server.faults import Faults
from stand_in_server.stand_ins import StandIns
from stand_in_server.usage import count_user_rows

LONGER_THAN_ANY_DELAY = timedelta(days=365)

router = APIRouter(prefix="/dev", include_in_schema=False)


async def get_stand_ins(request: Request) -> StandIns:
    stand_ins: StandIns = request.app.state.stand_ins
    return stand_ins


AppStandIns = Annotated[StandIns, Depends(get_stand_ins)]


class StoreOrder(RequestModel):
    user_id: Id
    product: Product


class Usage(ApiModel):
    row_count: int
    object_count: int


@router.get("/mail")
def list_mails(stand_ins: AppStandIns, to: str | None = None) -> list[Mail]:
    return stand_ins.mailbox.list_mails(to)


@router.put("/faults")
def replace_faults(request: Request, faults: Faults) -> Faults:
    request.app.state.faults = faults
    return faults


@router.post("/store/purchases")
def buy_product(request: Request, stand_ins: AppStandIns, order: StoreOrder) -> PurchaseCreate:
    payment_result = request.app.state.faults.payment_result or PaymentResult.APPROVED
    return stand_ins.app_store.buy_product(order.user_id, order.product, payment_result)


@router.post("/store/confirmations", status_code=204)
def confirm_pending_payments(context: AppContext, stand_ins: AppStandIns) -> None:
    for transaction in stand_ins.app_store.confirm_pending_payments():
        with suppress(UnauthorizedError):  # The account has been deleted.
            record_store_transaction(context, transaction)


@router.get("/users/{userId}/usage")
def get_usage(
    context: AppContext, stand_ins: AppStandIns, user_id: Annotated[str, Path(alias="userId", pattern=ID_PATTERN)]
) -> Usage:
    with context.begin_transaction() as session:
        row_count = count_user_rows(session, user_id)
    object_count = len(stand_ins.object_store.list_keys(format_user_key_prefix(user_id)))
    return Usage(row_count=row_count, object_count=object_count)


@router.post("/jobs/maintenance", status_code=204)
def run_all_jobs(context: AppContext, stand_ins: AppStandIns) -> None:
    # Running jobs finish first, because maintenance would expire their reservations.
    stand_ins.job_queue.run_queued_jobs(context)
    run_maintenance(context, get_utc_now() + LONGER_THAN_ANY_DELAY)
    stand_ins.job_queue.run_queued_jobs(context)
