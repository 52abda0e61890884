import os

from sqlalchemy import bindparam
from sqlmodel import Session, select

from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.storage.encryption import KEY_BYTES
from handseal.storage.models import DataKeyRow

SELECT_WRAPPED_KEY = select(DataKeyRow.wrapped_key, DataKeyRow.master_key_version).where(
    DataKeyRow.file_id == bindparam("file_id")
)


def create_data_key(context: Context, session: Session, file_id: str) -> None:
    keyring = context.master_keyring
    wrapped_key = keyring.wrap_key(file_id, os.urandom(KEY_BYTES))
    session.add(DataKeyRow(file_id=file_id, master_key_version=keyring.current_version, wrapped_key=wrapped_key))


def load_data_key(context: Context, session: Session, file_id: str) -> bytes:
    row = session.exec(SELECT_WRAPPED_KEY, params={"file_id": file_id}).first()
    if row is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"File {file_id} was deleted during the request")
    return context.master_keyring.unwrap_key(file_id, *row)
