from sqlmodel import Session

from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.events.schemas import FileChanged
from handseal.files.access import FileRef, check_file_not_sealed, get_file, is_entry_deleted, lock_file
from handseal.files.content import record_content_change
from handseal.files.models import DeletedEntryRow
from handseal.photos.models import PhotoRow, RenditionRow
from handseal.photos.partial_uploads import find_partial_upload, format_photo_key_prefix, remove_partial_upload
from handseal.storage.data_keys import load_data_key
from handseal.storage.objects import (
    delete_scheduled_objects,
    detect_concurrent_deletion,
    read_object,
    schedule_object_deletion,
)


def find_photo(session: Session, file_id: str, photo_id: str) -> PhotoRow | None:
    return session.get(PhotoRow, {"file_id": file_id, "id": photo_id})


def get_photo(session: Session, file_ref: FileRef, photo_id: str) -> PhotoRow:
    photo = find_photo(session, get_file(session, file_ref).id, photo_id)
    if photo is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"File {file_ref.file_id} has no photo {photo_id}")
    return photo


def get_upload_offset(context: Context, file_ref: FileRef, photo_id: str) -> int:
    with context.begin_transaction() as session:
        file = get_file(session, file_ref)
        stored_upload = find_partial_upload(session, file.id, photo_id) or find_photo(session, file.id, photo_id)
    return stored_upload.size_bytes if stored_upload else 0


def read_original(context: Context, file_ref: FileRef, photo_id: str) -> bytes:
    with context.begin_transaction() as session:
        photo = get_photo(session, file_ref, photo_id)
        data_key = load_data_key(context, session, photo.file_id)
    with detect_concurrent_deletion(context, lambda session: get_photo(session, file_ref, photo_id)):
        return read_object(context, data_key, photo.storage_key)


def delete_photo(context: Context, file_ref: FileRef, photo_id: str) -> None:
    with context.begin_transaction() as session:
        file = lock_file(session, file_ref)
        if is_entry_deleted(session, file.id, photo_id):
            return
        check_file_not_sealed(file)
        session.add(DeletedEntryRow(file_id=file.id, id=photo_id))
        remove_partial_upload(session, find_partial_upload(session, file.id, photo_id))
        if photo := find_photo(session, file.id, photo_id):
            rendition = session.get_one(RenditionRow, {"file_id": file.id, "photo_id": photo_id})
            schedule_object_deletion(session, [photo.storage_key, rendition.preview_key, rendition.thumbnail_key])
            session.delete(photo)
            record_content_change(session, file)
    if photo:
        context.publish_event(file_ref.user_id, FileChanged(file_id=file.id))
    delete_scheduled_objects(context, format_photo_key_prefix(file_ref, photo_id))
