from fastapi import APIRouter

from handseal.dependencies import AppContext, BearerToken, CurrentUserId
from handseal.purchases import service, webhooks
from handseal.purchases.schemas import AppStoreWebhook, Credit, GooglePlayWebhook, Purchase, PurchaseCreate

GOOGLE_PLAY_WEBHOOK_PATH = "/webhooks/google-play"

router = APIRouter(tags=["purchases"])


@router.get("/credits")
def list_credits(context: AppContext, user_id: CurrentUserId) -> list[Credit]:
    return service.list_credits(context, user_id)


@router.post("/purchases")
def create_purchase(context: AppContext, user_id: CurrentUserId, body: PurchaseCreate) -> Purchase:
    """Grants the credits once the store confirms the payment, exactly once however often it is repeated."""
    return service.redeem_receipt(context, user_id, body)


# The stores define the webhooks' bodies and the app never calls them, so its generated client omits them.
@router.post("/webhooks/app-store", include_in_schema=False)
def receive_app_store_notification(context: AppContext, body: AppStoreWebhook) -> None:
    webhooks.handle_app_store_notification(context, body.signed_payload)


@router.post(GOOGLE_PLAY_WEBHOOK_PATH, include_in_schema=False)
def receive_google_play_notification(context: AppContext, push_token: BearerToken, body: GooglePlayWebhook) -> None:
    webhooks.handle_google_play_notification(context, push_token, body.message.data)
