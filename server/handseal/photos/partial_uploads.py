from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from handseal.context import Context
from handseal.files.access import FileRef, find_file
from handseal.files.models import FileRow
from handseal.photos.models import PartialUploadRow
from handseal.storage.objects import delete_scheduled_objects, schedule_object_deletion

PARTIAL_UPLOAD_LIFETIME = timedelta(hours=24)


def format_photo_key_prefix(file_ref: FileRef, photo_id: str) -> str:
    """Return the prefix of the storage keys of a photo's original, renditions and partial upload."""
    return f"{file_ref.key_prefix}photos/{photo_id}/"


def find_partial_upload(session: Session, file_id: str, photo_id: str) -> PartialUploadRow | None:
    return session.get(PartialUploadRow, {"file_id": file_id, "photo_id": photo_id})


def remove_partial_upload(session: Session, partial_upload: PartialUploadRow | None) -> None:
    """The caller holds the file's lock."""
    if partial_upload is not None:
        schedule_object_deletion(session, [partial_upload.storage_key])
        session.delete(partial_upload)
        session.flush()


def discard_partial_upload(context: Context, file_ref: FileRef, photo_id: str) -> None:
    with context.begin_transaction() as session:
        if find_file(session, file_ref, lock=True):
            remove_partial_upload(session, find_partial_upload(session, file_ref.file_id, photo_id))
    delete_scheduled_objects(context, format_photo_key_prefix(file_ref, photo_id))


def expire_partial_uploads(context: Context, now: datetime) -> None:
    with context.begin_transaction() as session:
        expired_uploads = session.exec(
            select(FileRow.user_id, PartialUploadRow.file_id, PartialUploadRow.photo_id)
            .join_from(PartialUploadRow, FileRow)
            .where(col(PartialUploadRow.expires_at) <= now)
        ).all()
    for user_id, file_id, photo_id in expired_uploads:
        discard_partial_upload(context, FileRef(user_id, file_id), photo_id)
