from dataclasses import dataclass

from handseal.files.enums import FileType
from handseal.purchases.schemas import CreditSource, Product

LIST_PRICE_CURRENCY = "EUR"


@dataclass(frozen=True)
class Offer:
    list_price_cents: int
    credit_count: int
    credit_source: CreditSource
    # None fits either type of file.
    credit_kind: FileType | None


OFFERS_BY_PRODUCT = {
    Product.HOME: Offer(499, 1, CreditSource.SINGLE, FileType.HOME),
    Product.VEHICLE: Offer(299, 1, CreditSource.SINGLE, FileType.VEHICLE),
    Product.PACK3: Offer(999, 3, CreditSource.PACK3, None),
}
PRODUCTS_BY_STORE_ID = {"seal_home": Product.HOME, "seal_vehicle": Product.VEHICLE, "seal_pack3": Product.PACK3}
