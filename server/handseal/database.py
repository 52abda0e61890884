from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import uuid4

from pydantic import TypeAdapter
from sqlalchemy import CursorResult, Dialect, Engine, Enum, String, TypeDecorator, create_engine, insert
from sqlalchemy.dialects.mysql import DATETIME, MEDIUMTEXT
from sqlmodel import Session, SQLModel

ID_TYPE = String(36)
SHA256_TYPE = String(64)
DEVICE_TIME_TYPE = String(29)
STORAGE_KEY_TYPE = String(255)
EMAIL_TYPE = String(320)


def create_database_engine(database_url: str) -> Engine:
    # READ COMMITTED lets a transaction that waited for a row lock see what the lock's holder committed.
    return create_engine(
        database_url,
        isolation_level="READ COMMITTED",
        pool_size=20,
        max_overflow=20,
        pool_pre_ping=True,
        # Closing a connection already ends its transaction, so the pool's rollback would only add a round trip.
        pool_reset_on_return=None,
        hide_parameters=True,
    )


def insert_row(session: Session, row: SQLModel) -> CursorResult[Any]:
    """Insert at once and without tracking the row, which takes half the CPU time of `Session.add` and a flush."""
    return session.connection().execute(insert(type(row)), dict(row))


def generate_id() -> str:
    return str(uuid4())


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores the members' values; SQLAlchemy's default stores their names."""
    return Enum(enum_class, values_callable=lambda members: [member.value for member in members])


class UtcTime(TypeDecorator[datetime]):
    """An aware time, stored as UTC with its fractional seconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class JsonDocument(TypeDecorator[object]):
    """A value of a Pydantic type, stored as JSON text."""

    impl = MEDIUMTEXT
    cache_ok = True

    def __init__(self, document_type: type) -> None:
        super().__init__()
        self.document_type = document_type
        self.adapter: TypeAdapter[object] = TypeAdapter(document_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> str | None:
        return None if value is None else self.adapter.dump_json(value).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> object:
        return None if value is None else self.adapter.validate_json(value)
