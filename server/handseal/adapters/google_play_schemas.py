"""The fields that the server reads from the Google Play Developer API and from its notifications."""

from datetime import datetime

from handseal.schemas import ApiModel


class ProductOfferDetails(ApiModel):
    quantity: int = 1
    consumption_state: str | None = None


class ProductLineItem(ApiModel):
    product_id: str
    product_offer_details: ProductOfferDetails = ProductOfferDetails()


class PurchaseStateContext(ApiModel):
    purchase_state: str


class ProductPurchase(ApiModel):
    product_line_item: list[ProductLineItem]
    purchase_state_context: PurchaseStateContext
    purchase_completion_time: datetime | None = None
    obfuscated_external_account_id: str | None = None
    test_purchase_context: dict[str, object] | None = None


class PurchaseNotification(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    package_name: str
    one_time_product_notification: PurchaseNotification | None = None
    voided_purchase_notification: PurchaseNotification | None = None
