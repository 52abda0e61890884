from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Base64Bytes, Field

from handseal.files.enums import FileType
from handseal.schemas import ApiModel, RequestModel, ServerTime


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Product(StrEnum):
    HOME = "home"
    VEHICLE = "vehicle"
    PACK3 = "pack3"


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class CreditSource(StrEnum):
    SINGLE = "single"
    PACK3 = "pack3"


class CreditState(StrEnum):
    AVAILABLE = "available"
    CONSUMED = "consumed"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class StoreTransaction:
    """What a store has confirmed about a purchase, through a receipt or a webhook."""

    store: Store
    transaction_id: str
    user_id: str
    product: Product
    status: PurchaseStatus
    quantity: int = 1
    is_test: bool = False
    # When the App Store refunded the purchase or, with the status `paid`, reversed the refund.
    refund_changed_at: datetime | None = None


@dataclass(frozen=True)
class GooglePlayNotification:
    purchase_token: str
    is_voided: bool


class AppStoreWebhook(RequestModel):
    signed_payload: str


class PubSubMessage(RequestModel):
    data: Base64Bytes


class GooglePlayWebhook(RequestModel):
    message: PubSubMessage


class PurchaseCreate(RequestModel):
    store: Store
    receipt: Annotated[str, Field(min_length=1, max_length=32_768)]


class Purchase(ApiModel):
    id: str
    product: Product
    amount_cents: int
    currency: str
    status: PurchaseStatus
    created_at: ServerTime


class Credit(ApiModel):
    id: str
    kind: FileType | None
    source: CreditSource
    state: CreditState
    purchase_id: str
    consumed_by_file_id: str | None
    created_at: ServerTime
