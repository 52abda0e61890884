import os

from sqlmodel import Session

from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.storage.encryption import KEY_BYTES
from handseal.storage.models import DataKeyRow


def create_data_key(context: Context, session: Session, file_id: str) -> None:
    keyring = context.master_keyring
    wrapped_key = keyring.wrap_key(file_id, os.urandom(KEY_BYTES))
    session.add(DataKeyRow(file_id=file_id, master_key_version=keyring.current_version, wrapped_key=wrapped_key))


def load_data_key(context: Context, session: Session, file_id: str) -> bytes:
    row = session.get(DataKeyRow, file_id)
    if row is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"File {file_id} was deleted during the request")
    return context.master_keyring.unwrap_key(file_id, row.wrapped_key, row.master_key_version)
