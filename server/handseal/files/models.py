from datetime import datetime

from sqlalchemy import BigInteger, Index, Text
from sqlmodel import Field, SQLModel

from handseal.database import DEVICE_TIME_TYPE, ID_TYPE, SHA256_TYPE, JsonDocument, UtcTime, create_enum_type
from handseal.files.enums import AcknowledgementOutcome, Condition, FileContext, FileStatus, FileType, PartyRole
from handseal.files.requests import Party, Reading
from handseal.files.schemas import Baseline
from handseal.schemas import Language


class FileRow(SQLModel, table=True):
    __tablename__ = "inspection_file"
    __table_args__ = (Index("ix_inspection_file_user_id_created_at_utc", "user_id", "created_at_utc"),)

    id: str = Field(sa_type=ID_TYPE, primary_key=True)
    user_id: str = Field(sa_type=ID_TYPE, foreign_key="user_account.id", ondelete="CASCADE")
    type: FileType = Field(sa_type=create_enum_type(FileType))
    context: FileContext = Field(sa_type=create_enum_type(FileContext))
    title: str
    note: str | None
    asset_description: str | None
    parties: list[Party] = Field(sa_type=JsonDocument(list[Party]))
    language: Language = Field(sa_type=create_enum_type(Language))
    location_enabled: bool
    created_at: str = Field(sa_type=DEVICE_TIME_TYPE)
    created_at_utc: datetime = Field(sa_type=UtcTime)
    sealed_at: datetime | None = Field(default=None, sa_type=UtcTime)
    # Maintained by `record_content_change`.
    revision: int = 1
    status: FileStatus = Field(default=FileStatus.DRAFT, sa_type=create_enum_type(FileStatus))
    photo_count: int = 0
    photo_bytes: int = Field(default=0, sa_type=BigInteger)


class FileEntry(SQLModel):
    """The key of a row that belongs to a file. Its id is unique only within that file."""

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="inspection_file.id", ondelete="CASCADE")
    id: str = Field(sa_type=ID_TYPE, primary_key=True)


class ItemRow(FileEntry, table=True):
    __tablename__ = "checklist_item"

    zone: str
    label: str
    order: int
    is_extra: bool = False
    skip_reason: str | None = Field(default=None, sa_type=Text)
    template_key: str | None = None
    condition: Condition | None = Field(default=None, sa_type=create_enum_type(Condition))
    note: str | None = Field(default=None, sa_type=Text)
    reading: Reading | None = Field(default=None, sa_type=JsonDocument(Reading))
    baseline_item_id: str | None = Field(default=None, sa_type=ID_TYPE)
    # A removed item is kept, so that a photo from another phone can restore it.
    is_removed: bool = False


class AcknowledgementRow(FileEntry, table=True):
    __tablename__ = "acknowledgement"

    name: str
    role: PartyRole = Field(sa_type=create_enum_type(PartyRole))
    outcome: AcknowledgementOutcome = Field(sa_type=create_enum_type(AcknowledgementOutcome))
    remarks: str | None = Field(sa_type=Text)
    signature_svg_path: str | None = Field(sa_type=Text)
    photo_count: int
    recorded_at: str = Field(sa_type=DEVICE_TIME_TYPE)
    content_hash: str = Field(sa_type=SHA256_TYPE)


class BaselineRow(SQLModel, table=True):
    """A copy of the earlier file's sealed values, which outlives that file."""

    __tablename__ = "baseline"

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="inspection_file.id", ondelete="CASCADE")
    content: Baseline = Field(sa_type=JsonDocument(Baseline))


class DeletedEntryRow(FileEntry, table=True):
    """The id of a deleted photo or acknowledgement, which a late request must not create again."""

    __tablename__ = "deleted_entry"


class DeletedFileRow(SQLModel, table=True):
    """The id of a deleted file, which a late request must not create again."""

    __tablename__ = "deleted_file"

    user_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    id: str = Field(sa_type=ID_TYPE, primary_key=True)
