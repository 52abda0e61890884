from sqlalchemy import ColumnElement, Table
from sqlmodel import Session, func, select

from handseal.accounts.access import format_user_key_prefix
from handseal.accounts.models import UserRow
from handseal.files.models import FileRow
from handseal.metadata import metadata


def get_ownership_condition(table: Table, user_id: str) -> ColumnElement[bool] | None:
    """Return None for a table whose rows belong to no account."""
    if table.name == UserRow.__tablename__:
        return table.c.id == user_id
    if "user_id" in table.c:
        return table.c.user_id == user_id
    if "storage_key" in table.c:
        return table.c.storage_key.startswith(format_user_key_prefix(user_id))
    if "file_id" in table.c:
        return table.c.file_id.in_(select(FileRow.id).where(FileRow.user_id == user_id))
    if "email" in table.c:
        return table.c.email.in_(select(UserRow.email).where(UserRow.id == user_id))
    return None


def count_user_rows(session: Session, user_id: str) -> int:
    return sum(
        session.exec(select(func.count()).select_from(table).where(condition)).one()
        for table in metadata.tables.values()
        if (condition := get_ownership_condition(table, user_id)) is not None
    )
