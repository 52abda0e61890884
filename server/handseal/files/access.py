"""The ownership check. Every read and write of a file's content starts with this module."""

from dataclasses import asdict, dataclass
from typing import NoReturn

from sqlalchemy import bindparam
from sqlmodel import Session, and_, select

from handseal.accounts.access import format_user_key_prefix
from handseal.errors import ApiError, ErrorReason
from handseal.files.enums import FileStatus
from handseal.files.models import DeletedEntryRow, DeletedFileRow, FileRow

# Its parameters are the fields of a `FileRef`.
IS_REQUESTED_FILE = and_(FileRow.id == bindparam("file_id"), FileRow.user_id == bindparam("user_id"))
SELECT_FILE = select(FileRow).where(IS_REQUESTED_FILE)
SELECT_FILE_FOR_UPDATE = SELECT_FILE.with_for_update()


@dataclass(frozen=True)
class FileRef:
    """A file id and the account that asks for it."""

    user_id: str
    file_id: str

    @property
    def key_prefix(self) -> str:
        """The prefix of the storage keys of all the file's objects."""
        return f"{format_user_key_prefix(self.user_id)}files/{self.file_id}/"


class FileNotFoundApiError(ApiError):
    def __init__(self, file_ref: FileRef) -> None:
        super().__init__(ErrorReason.NOT_FOUND, f"File {file_ref.file_id} does not exist in this account")


class FileSealedError(ApiError):
    def __init__(self, file_id: str) -> None:
        super().__init__(ErrorReason.FILE_SEALED, f"File {file_id} is sealed")


def find_file(session: Session, file_ref: FileRef, *, lock: bool = False) -> FileRow | None:
    return session.exec(SELECT_FILE_FOR_UPDATE if lock else SELECT_FILE, params=asdict(file_ref)).first()


def get_file(session: Session, file_ref: FileRef, *, lock: bool = False) -> FileRow:
    """Return the file for a read. With `lock`, the transaction's later queries see one revision of it."""
    file = find_file(session, file_ref, lock=lock)
    if file is None:
        raise FileNotFoundApiError(file_ref)
    return file


def lock_file(session: Session, file_ref: FileRef) -> FileRow:
    """Return the file for a write, locked until the transaction ends."""
    file = find_file(session, file_ref, lock=True)
    if file is None:
        refuse_write_to_missing_file(session, file_ref)
    return file


def refuse_write_to_missing_file(session: Session, file_ref: FileRef) -> NoReturn:
    check_file_not_deleted(session, file_ref)
    raise FileNotFoundApiError(file_ref)


def lock_unsealed_file(session: Session, file_ref: FileRef) -> FileRow:
    file = lock_file(session, file_ref)
    check_file_not_sealed(file)
    return file


def check_file_not_sealed(file: FileRow) -> None:
    if file.status is FileStatus.SEALED:
        raise FileSealedError(file.id)


def is_file_deleted(session: Session, file_ref: FileRef) -> bool:
    return session.get(DeletedFileRow, {"user_id": file_ref.user_id, "id": file_ref.file_id}) is not None


def check_file_not_deleted(session: Session, file_ref: FileRef) -> None:
    if is_file_deleted(session, file_ref):
        raise ApiError(ErrorReason.DELETED, f"File {file_ref.file_id} was deleted")


def is_entry_deleted(session: Session, file_id: str, entry_id: str) -> bool:
    return session.get(DeletedEntryRow, {"file_id": file_id, "id": entry_id}) is not None
