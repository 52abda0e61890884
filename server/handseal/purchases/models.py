from datetime import datetime

from sqlalchemy import String, UniqueConstraint
from sqlmodel import Field, SQLModel

from handseal.clock import get_utc_now
from handseal.database import ID_TYPE, UtcTime, create_enum_type, generate_id
from handseal.files.enums import FileType
from handseal.purchases.schemas import CreditSource, CreditState, Product, PurchaseStatus, Store

MAX_TRANSACTION_ID_LENGTH = 700


class PurchaseRow(SQLModel, table=True):
    __tablename__ = "purchase"
    __table_args__ = (UniqueConstraint("store", "transaction_id", name="uq_purchase_store_transaction_id"),)

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    user_id: str = Field(sa_type=ID_TYPE, foreign_key="user_account.id", ondelete="CASCADE", index=True)
    store: Store = Field(sa_type=create_enum_type(Store))
    transaction_id: str = Field(sa_type=String(MAX_TRANSACTION_ID_LENGTH))
    product: Product = Field(sa_type=create_enum_type(Product))
    amount_cents: int
    currency: str = Field(sa_type=String(3))
    status: PurchaseStatus = Field(sa_type=create_enum_type(PurchaseStatus))
    refund_changed_at: datetime | None = Field(default=None, sa_type=UtcTime)
    is_consumption_pending: bool = Field(default=False, index=True)
    created_at: datetime = Field(default_factory=get_utc_now, sa_type=UtcTime)


class CreditRow(SQLModel, table=True):
    __tablename__ = "credit"

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    user_id: str = Field(sa_type=ID_TYPE, foreign_key="user_account.id", ondelete="CASCADE", index=True)
    purchase_id: str = Field(sa_type=ID_TYPE, foreign_key="purchase.id", ondelete="CASCADE", index=True)
    kind: FileType | None = Field(sa_type=create_enum_type(FileType))
    source: CreditSource = Field(sa_type=create_enum_type(CreditSource))
    state: CreditState = Field(default=CreditState.AVAILABLE, sa_type=create_enum_type(CreditState))
    consumed_by_file_id: str | None = Field(
        default=None, sa_type=ID_TYPE, foreign_key="inspection_file.id", ondelete="SET NULL", unique=True
    )
    created_at: datetime = Field(default_factory=get_utc_now, sa_type=UtcTime)
