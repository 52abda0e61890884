from datetime import datetime

from sqlalchemy import ForeignKeyConstraint, Index
from sqlmodel import Field, SQLModel

from handseal.database import DEVICE_TIME_TYPE, ID_TYPE, SHA256_TYPE, STORAGE_KEY_TYPE, JsonDocument, UtcTime
from handseal.photos.schemas import Location, Photo


class PhotoRow(SQLModel, table=True):
    """A verified photo."""

    __tablename__ = "photo"
    __table_args__ = (
        # With the file id in the key, deleting a draft's item cannot cascade into another file.
        ForeignKeyConstraint(
            ["file_id", "item_id"], ["checklist_item.file_id", "checklist_item.id"], ondelete="CASCADE"
        ),
        Index("ix_photo_file_id_item_id", "file_id", "item_id"),
    )

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True)
    id: str = Field(sa_type=ID_TYPE, primary_key=True)
    item_id: str = Field(sa_type=ID_TYPE)
    sha256: str = Field(sa_type=SHA256_TYPE)
    size_bytes: int
    captured_at: str = Field(sa_type=DEVICE_TIME_TYPE)
    location: Location | None = Field(sa_type=JsonDocument(Location))
    server_received_at: datetime = Field(sa_type=UtcTime)
    storage_key: str = Field(sa_type=STORAGE_KEY_TYPE)

    def to_schema(self) -> Photo:
        return Photo(**dict(self), upload_state="verified")


class RenditionRow(SQLModel, table=True):
    """A photo's preview and thumbnail, which may be written after the seal.

    `pending_since` is null once the job has run. The keys then stay null only if the photo cannot be decoded.
    """

    __tablename__ = "photo_rendition"
    __table_args__ = (ForeignKeyConstraint(["file_id", "photo_id"], ["photo.file_id", "photo.id"], ondelete="CASCADE"),)

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True)
    photo_id: str = Field(sa_type=ID_TYPE, primary_key=True)
    pending_since: datetime | None = Field(sa_type=UtcTime, index=True)
    preview_key: str | None = Field(default=None, sa_type=STORAGE_KEY_TYPE)
    thumbnail_key: str | None = Field(default=None, sa_type=STORAGE_KEY_TYPE)


class PartialUploadRow(SQLModel, table=True):
    """The first `size_bytes` bytes of an upload that broke off. `sha256` is the declared hash of the whole photo."""

    __tablename__ = "partial_upload"

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="inspection_file.id", ondelete="CASCADE")
    photo_id: str = Field(sa_type=ID_TYPE, primary_key=True)
    sha256: str = Field(sa_type=SHA256_TYPE)
    size_bytes: int
    storage_key: str = Field(sa_type=STORAGE_KEY_TYPE)
    expires_at: datetime = Field(sa_type=UtcTime, index=True)
