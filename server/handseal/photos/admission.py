"""Decides whether a file accepts a photo: once before the body is read, and again before each commit."""

from dataclasses import asdict, dataclass

from sqlalchemy import Executable, bindparam, select
from sqlmodel import Session, and_, col, func, or_

from handseal.database import ID_TYPE
from handseal.errors import ApiError, ErrorReason
from handseal.files.access import IS_REQUESTED_FILE, FileRef, FileSealedError, refuse_write_to_missing_file
from handseal.files.enums import FileStatus
from handseal.files.models import DeletedEntryRow, FileRow, ItemRow
from handseal.photos.models import PartialUploadRow, PhotoRow
from handseal.photos.partial_uploads import find_partial_upload
from handseal.photos.schemas import PhotoUploadResult, UploadState
from handseal.photos.upload_headers import UploadHeaders
from handseal.settings import Limits

IS_UNSEALED_FILE_OF_USER = and_(FileRow.user_id == bindparam("user_id"), FileRow.status != FileStatus.SEALED)
SELECT_PHOTO_BYTES = select(func.coalesce(func.sum(FileRow.photo_bytes), 0)).where(IS_UNSEALED_FILE_OF_USER)
SELECT_PARTIAL_BYTES = (
    select(func.coalesce(func.sum(PartialUploadRow.size_bytes), 0))
    .join_from(PartialUploadRow, FileRow)
    .where(IS_UNSEALED_FILE_OF_USER)
)
UNSEALED_BYTES = (
    SELECT_PHOTO_BYTES.correlate(None).scalar_subquery() + SELECT_PARTIAL_BYTES.correlate(None).scalar_subquery()
)
PHOTO_ID = bindparam("photo_id", type_=ID_TYPE)
# One statement sees one revision of the file, also without its lock.
SELECT_UPLOAD_STATE: Executable = (
    select(
        col(FileRow.status),
        col(FileRow.photo_count),
        col(PhotoRow.sha256).label("stored_sha256"),
        col(PhotoRow.server_received_at),
        col(DeletedEntryRow.id).is_not(None).label("is_photo_deleted"),
        col(ItemRow.id).is_not(None).label("has_item"),
        or_(ItemRow.is_removed, col(ItemRow.skip_reason).is_not(None)).label("is_item_excluded"),
        UNSEALED_BYTES.label("unsealed_bytes"),
        col(PartialUploadRow.photo_id).is_not(None).label("has_partial_upload"),
    )
    .select_from(FileRow)
    .outerjoin(PhotoRow, and_(PhotoRow.file_id == FileRow.id, PhotoRow.id == PHOTO_ID))
    .outerjoin(ItemRow, and_(ItemRow.file_id == FileRow.id, ItemRow.id == bindparam("item_id")))
    .outerjoin(PartialUploadRow, and_(PartialUploadRow.file_id == FileRow.id, PartialUploadRow.photo_id == PHOTO_ID))
    .outerjoin(DeletedEntryRow, and_(DeletedEntryRow.file_id == FileRow.id, DeletedEntryRow.id == PHOTO_ID))
    .where(IS_REQUESTED_FILE)
)


@dataclass(frozen=True)
class Admission:
    # Whether the item is skipped or removed.
    is_item_excluded: bool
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
) -> Admission | PhotoUploadResult:
    """Return the earlier result if this upload repeats a stored photo. Raise the refusal, if any."""
    file_id = file_ref.file_id
    parameters = asdict(file_ref) | {"photo_id": photo_id, "item_id": headers.item_id}
    state = session.connection().execute(SELECT_UPLOAD_STATE, parameters).first()
    if state is None:
        refuse_write_to_missing_file(session, file_ref)
    if state.stored_sha256 is not None:
        if state.stored_sha256 != headers.sha256:
            raise ApiError(ErrorReason.PHOTO_ID_CONFLICT, f"Photo {photo_id} is already verified with another hash")
        return PhotoUploadResult(upload_state=UploadState.VERIFIED, server_received_at=state.server_received_at)
    if state.is_photo_deleted:
        raise ApiError(ErrorReason.DELETED, f"Photo {photo_id} was deleted")
    if state.status is FileStatus.SEALED:
        raise FileSealedError(file_id)
    if not state.has_item:
        raise ApiError(ErrorReason.ITEM_NOT_FOUND, f"File {file_id} has no item {headers.item_id}")
    if state.photo_count >= limits.photos_per_file:
        raise ApiError(ErrorReason.TOO_MANY_PHOTOS, f"The limit is {limits.photos_per_file} photos per file")

    partial_upload = find_partial_upload(session, file_id, photo_id) if state.has_partial_upload else None
    replaced_bytes = partial_upload.size_bytes if partial_upload else 0
    free_quota_bytes = limits.unsealed_bytes_per_account - int(state.unsealed_bytes) + replaced_bytes
    return Admission(state.is_item_excluded, partial_upload, limits, free_quota_bytes)
