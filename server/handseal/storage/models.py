from datetime import datetime

from sqlalchemy import VARBINARY, BigInteger
from sqlmodel import Field, SQLModel

from handseal.database import ID_TYPE, STORAGE_KEY_TYPE, UtcTime


class DataKeyRow(SQLModel, table=True):
    """The key of a file's objects. It has its own table so that a sealed file's key can be wrapped anew."""

    __tablename__ = "data_key"

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="inspection_file.id", ondelete="CASCADE")
    master_key_version: int
    wrapped_key: bytes = Field(sa_type=VARBINARY(60))


class ObjectDeletionRow(SQLModel, table=True):
    """An object that no other row references.

    `reserved_until` is set while the object is being written. Once it is null, the object may be deleted.
    """

    __tablename__ = "object_deletion"

    id: int | None = Field(default=None, sa_type=BigInteger, primary_key=True)
    storage_key: str = Field(sa_type=STORAGE_KEY_TYPE, index=True)
    reserved_until: datetime | None = Field(default=None, sa_type=UtcTime)
