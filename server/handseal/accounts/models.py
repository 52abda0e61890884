from datetime import datetime

from sqlmodel import Field, SQLModel

from handseal.accounts.schemas import LocationDefault
from handseal.clock import get_utc_now
from handseal.database import EMAIL_TYPE, ID_TYPE, UtcTime, create_enum_type, generate_id


class UserRow(SQLModel, table=True):
    __tablename__ = "user_account"

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    email: str = Field(sa_type=EMAIL_TYPE, unique=True)
    location_default: LocationDefault = Field(default=LocationDefault.ASK, sa_type=create_enum_type(LocationDefault))
    created_at: datetime = Field(default_factory=get_utc_now, sa_type=UtcTime)
