from fastapi import APIRouter

from handseal.dependencies import AppContext, CurrentUserId
from handseal.purchases import service
from handseal.purchases.schemas import Credit, Purchase, PurchaseCreate

router = APIRouter(tags=["purchases"])


@router.get("/credits")
def list_credits(context: AppContext, user_id: CurrentUserId) -> list[Credit]:
    return service.list_credits(context, user_id)


@router.post("/purchases")
def create_purchase(context: AppContext, user_id: CurrentUserId, body: PurchaseCreate) -> Purchase:
    """Grants the credits once the store confirms the payment, exactly once however often it is repeated."""
    return service.redeem_receipt(context, user_id, body)
