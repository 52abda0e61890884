"""Decides whether a file accepts a photo: once before the body is read, and again before each commit."""

from dataclasses import dataclass

from sqlalchemy import bindparam
from sqlmodel import Session, and_, func, select

from handseal.database import ID_TYPE
from handseal.errors import ApiError, ErrorReason
from handseal.files.access import FileRef, check_file_not_sealed, lock_file
from handseal.files.enums import FileStatus
from handseal.files.models import DeletedEntryRow, FileRow, ItemRow
from handseal.photos.models import PartialUploadRow, PhotoRow
from handseal.photos.upload_headers import UploadHeaders
from handseal.settings import Limits

PHOTO_ID = bindparam("photo_id", type_=ID_TYPE)
SELECT_RELATED_ROWS = (
    select(PhotoRow, ItemRow, PartialUploadRow, DeletedEntryRow.id)
    .select_from(FileRow)
    .outerjoin(PhotoRow, and_(PhotoRow.file_id == FileRow.id, PhotoRow.id == PHOTO_ID))
    .outerjoin(ItemRow, and_(ItemRow.file_id == FileRow.id, ItemRow.id == bindparam("item_id")))
    .outerjoin(PartialUploadRow, and_(PartialUploadRow.file_id == FileRow.id, PartialUploadRow.photo_id == PHOTO_ID))
    .outerjoin(DeletedEntryRow, and_(DeletedEntryRow.file_id == FileRow.id, DeletedEntryRow.id == PHOTO_ID))
    .where(FileRow.id == bindparam("file_id"))
)
IS_UNSEALED_FILE_OF_USER = and_(FileRow.user_id == bindparam("user_id"), FileRow.status != FileStatus.SEALED)
SELECT_UNSEALED_BYTES = select(
    select(func.coalesce(func.sum(FileRow.photo_bytes), 0)).where(IS_UNSEALED_FILE_OF_USER).scalar_subquery()
    + select(func.coalesce(func.sum(PartialUploadRow.size_bytes), 0))
    .join_from(PartialUploadRow, FileRow)
    .where(IS_UNSEALED_FILE_OF_USER)
    .scalar_subquery()
)


@dataclass(frozen=True)
class Admission:
    file: FileRow
    item: ItemRow
    partial_upload: PartialUploadRow | None
    limits: Limits
    free_quota_bytes: int

    def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.limits.photo_bytes:
            raise ApiError(ErrorReason.PHOTO_TOO_LARGE, f"The limit is {self.limits.photo_bytes} bytes per photo")
        if size_bytes > self.free_quota_bytes:
            message = f"The limit is {self.limits.unsealed_bytes_per_account} bytes of unsealed photos per account"
            raise ApiError(ErrorReason.STORAGE_QUOTA_EXCEEDED, message)


def admit_photo(
    session: Session, limits: Limits, file_ref: FileRef, photo_id: str, headers: UploadHeaders
) -> Admission | PhotoRow:
    """Lock the file, and return the stored photo if this upload repeats one. Raise the refusal, if any."""
    file = lock_file(session, file_ref)
    parameters = {"file_id": file.id, "photo_id": photo_id, "item_id": headers.item_id}
    photo, item, partial_upload, deleted_id = session.exec(SELECT_RELATED_ROWS, params=parameters).one()
    if photo is not None:
        if photo.sha256 != headers.sha256:
            raise ApiError(ErrorReason.PHOTO_ID_CONFLICT, f"Photo {photo_id} is already verified with another hash")
        return photo
    if deleted_id is not None:
        raise ApiError(ErrorReason.DELETED, f"Photo {photo_id} was deleted")
    check_file_not_sealed(file)
    if item is None:
        raise ApiError(ErrorReason.ITEM_NOT_FOUND, f"File {file.id} has no item {headers.item_id}")
    if file.photo_count >= limits.photos_per_file:
        raise ApiError(ErrorReason.TOO_MANY_PHOTOS, f"The limit is {limits.photos_per_file} photos per file")

    used_bytes = int(session.exec(SELECT_UNSEALED_BYTES, params={"user_id": file.user_id}).one())
    replaced_bytes = partial_upload.size_bytes if partial_upload else 0
    free_quota_bytes = limits.unsealed_bytes_per_account - used_bytes + replaced_bytes
    return Admission(file, item, partial_upload, limits, free_quota_bytes)
