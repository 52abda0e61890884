from datetime import datetime

from sqlalchemy import LargeBinary
from sqlmodel import Field, SQLModel

from handseal.database import ID_TYPE, SHA256_TYPE, STORAGE_KEY_TYPE, UtcTime
from handseal.seals.models import SIGNATURE_TYPE


class ReportRow(SQLModel, table=True):
    """A rendered PDF. `statement` is the exact report.json, and `signature` is made with the seal's key."""

    __tablename__ = "report"

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="inspection_file.id", ondelete="CASCADE")
    sha256: str = Field(sa_type=SHA256_TYPE, index=True)
    size_bytes: int
    storage_key: str = Field(sa_type=STORAGE_KEY_TYPE)
    statement: bytes = Field(sa_type=LargeBinary)
    signature: bytes = Field(sa_type=SIGNATURE_TYPE)
    created_at: datetime = Field(sa_type=UtcTime)


class PendingReportRow(SQLModel, table=True):
    """A sealed file without a report. No attempt starts before `deferred_until`: one is running, or has failed."""

    __tablename__ = "pending_report"

    file_id: str = Field(sa_type=ID_TYPE, primary_key=True, foreign_key="inspection_file.id", ondelete="CASCADE")
    attempt_count: int = 0
    deferred_until: datetime | None = Field(default=None, sa_type=UtcTime)

    def is_due(self, now: datetime) -> bool:
        return self.deferred_until is None or self.deferred_until <= now
