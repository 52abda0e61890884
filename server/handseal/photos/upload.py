"""The blocking steps of one upload request. No step holds a connection or a lock when it returns."""

import hashlib
from collections.abc import Iterable
from contextlib import closing
from typing import NoReturn

from sqlmodel import Session, update

from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.database import generate_id, insert_row
from handseal.errors import ApiError, ErrorReason
from handseal.events.schemas import FileChanged
from handseal.files.access import FileRef, lock_file
from handseal.files.content import record_content_change
from handseal.files.models import FileRow, ItemRow
from handseal.jobs.schemas import RenditionJob
from handseal.photos.admission import Admission, admit_photo
from handseal.photos.jpeg import check_jpeg
from handseal.photos.models import PartialUploadRow, PhotoRow, RenditionRow
from handseal.photos.partial_uploads import (
    PARTIAL_UPLOAD_LIFETIME,
    discard_partial_upload,
    format_photo_key_prefix,
    remove_partial_upload,
)
from handseal.photos.schemas import PhotoUploadResult, UploadState
from handseal.photos.upload_headers import UploadHeaders
from handseal.services import ObjectNotFoundError
from handseal.storage.data_keys import load_data_key
from handseal.storage.encryption import DecryptionError
from handseal.storage.objects import (
    delete_scheduled_objects,
    schedule_object_deletion,
    spool_object,
    stream_object,
    write_objects,
)
from handseal.storage.spool import EncryptedSpool


class Upload:
    def __init__(
        self,
        context: Context,
        file_ref: FileRef,
        photo_id: str,
        headers: UploadHeaders,
        admission: Admission,
        data_key: bytes,
    ) -> None:
        self._context = context
        self._file_ref = file_ref
        self._photo_id = photo_id
        self._headers = headers
        self._admission = admission
        self._data_key = data_key
        self._key_prefix = format_photo_key_prefix(file_ref, photo_id)
        self._spool = EncryptedSpool(data_key, f"{self._key_prefix}original-{generate_id()}")
        self._hash = hashlib.sha256()
        # The size of the partial upload that this request resumed or saved.
        self._saved_bytes = 0

    def restore_partial_upload(self) -> None:
        """Continue after the stored bytes if the request has a Content-Range, and discard them otherwise."""
        partial_upload, start_offset = self._admission.partial_upload, self._headers.start_offset
        expected_offset = partial_upload.size_bytes if partial_upload else 0
        if start_offset not in (None, expected_offset):
            message = f"Content-Range starts at {start_offset}, expected {expected_offset}"
            raise ApiError(ErrorReason.OFFSET_MISMATCH, message)
        if partial_upload is None:
            return
        if start_offset is None:
            discard_partial_upload(self._context, self._file_ref, self._photo_id)
            return
        if partial_upload.sha256 != self._headers.sha256:
            self._refuse_resumption("was declared with another hash")
        try:
            with closing(stream_object(self._context, self._data_key, partial_upload.storage_key)) as segments:
                self.append_chunks(segments)
        except (ObjectNotFoundError, DecryptionError):
            self._refuse_resumption("cannot be read")
        self._saved_bytes = self._spool.size_bytes

    def append_chunks(self, chunks: Iterable[bytes]) -> None:
        for chunk in chunks:
            self._admission.check_size(self._spool.size_bytes + len(chunk))
            self._hash.update(chunk)
            self._spool.write(chunk)

    def save_partial_upload(self, min_progress_bytes: int = 1) -> None:
        """Store the bytes so far, so that any process can resume after them."""
        size_bytes = self._spool.size_bytes
        # A full `Upload-Offset` means verified, so a complete body is never stored as a partial upload.
        is_complete = self._matches_hash() or size_bytes == self._headers.total_bytes
        if is_complete or size_bytes - self._saved_bytes < min_progress_bytes:
            return
        storage_key = f"{self._key_prefix}partial-{generate_id()}"
        with (
            spool_object(self._data_key, storage_key, self._spool.read_segments()) as spool,
            write_objects(self._context, [spool]) as session,
        ):
            self._insert_partial_upload(session, storage_key)
        self._saved_bytes = size_bytes
        delete_scheduled_objects(self._context, self._key_prefix)

    def complete(self) -> PhotoUploadResult:
        """Verify and store the photo. `verified` is returned only after both the object and its row are durable."""
        size_bytes, total_bytes = self._spool.size_bytes, self._headers.total_bytes
        if total_bytes is not None and size_bytes != total_bytes:
            raise ApiError(ErrorReason.INVALID_REQUEST, f"Received {size_bytes} bytes, expected {total_bytes}")
        if not self._matches_hash():
            discard_partial_upload(self._context, self._file_ref, self._photo_id)
            return PhotoUploadResult(upload_state=UploadState.MISMATCH, server_received_at=None)
        try:
            check_jpeg(self._spool.read_range, size_bytes, self._admission.limits.photo_pixels)
        except ApiError:
            discard_partial_upload(self._context, self._file_ref, self._photo_id)
            raise

        with write_objects(self._context, [self._spool]) as session:
            file = lock_file(session, self._file_ref)
            admission = self._admit_again(session)
            if isinstance(admission, Admission):
                result = self._insert_photo(session, file, admission)
                has_unused_object = admission.partial_upload is not None
            else:
                # A concurrent request has stored the same photo.
                result = admission
                schedule_object_deletion(session, [self._spool.storage_key])
                has_unused_object = True
        if has_unused_object:
            delete_scheduled_objects(self._context, self._key_prefix)
        self._context.enqueue_job(RenditionJob(user_id=file.user_id, file_id=file.id, photo_id=self._photo_id))
        self._context.publish_event(file.user_id, FileChanged(file_id=file.id))
        return result

    def close(self) -> None:
        self._spool.close()

    def _refuse_resumption(self, cause: str) -> NoReturn:
        discard_partial_upload(self._context, self._file_ref, self._photo_id)
        raise ApiError(ErrorReason.OFFSET_MISMATCH, f"The partial upload {cause}; Upload-Offset is now 0")

    def _matches_hash(self) -> bool:
        return self._hash.hexdigest() == self._headers.sha256

    def _admit_again(self, session: Session) -> Admission | PhotoUploadResult:
        """The caller holds the file's lock."""
        admission = admit_photo(session, self._admission.limits, self._file_ref, self._photo_id, self._headers)
        if isinstance(admission, Admission):
            admission.check_size(self._spool.size_bytes)
        return admission

    def _insert_partial_upload(self, session: Session, storage_key: str) -> None:
        file = lock_file(session, self._file_ref)
        admission = self._admit_again(session)
        if isinstance(admission, PhotoUploadResult) or self._is_overtaken_by(admission.partial_upload):
            schedule_object_deletion(session, [storage_key])
            return
        remove_partial_upload(session, admission.partial_upload)
        session.add(
            PartialUploadRow(
                file_id=file.id,
                photo_id=self._photo_id,
                sha256=self._headers.sha256,
                size_bytes=self._spool.size_bytes,
                storage_key=storage_key,
                expires_at=get_utc_now() + PARTIAL_UPLOAD_LIFETIME,
            )
        )

    def _is_overtaken_by(self, partial_upload: PartialUploadRow | None) -> bool:
        return (
            partial_upload is not None
            and partial_upload.sha256 == self._headers.sha256
            and partial_upload.size_bytes >= self._spool.size_bytes
        )

    def _insert_photo(self, session: Session, file: FileRow, admission: Admission) -> PhotoUploadResult:
        remove_partial_upload(session, admission.partial_upload)
        if admission.is_item_excluded:
            # A photo wins over a skip or a removal from another phone.
            update_item = update(ItemRow).filter_by(file_id=file.id, id=self._headers.item_id)
            session.exec(update_item.values(is_removed=False, skip_reason=None))
        photo = PhotoRow(
            file_id=file.id,
            id=self._photo_id,
            item_id=self._headers.item_id,
            sha256=self._headers.sha256,
            size_bytes=self._spool.size_bytes,
            captured_at=self._headers.captured_at,
            location=self._headers.location if file.location_enabled else None,
            server_received_at=get_utc_now(),
            storage_key=self._spool.storage_key,
        )
        insert_row(session, photo)
        insert_row(session, RenditionRow(file_id=file.id, photo_id=photo.id, pending_since=photo.server_received_at))
        record_content_change(session, file)
        return PhotoUploadResult(upload_state=UploadState.VERIFIED, server_received_at=photo.server_received_at)


def start_upload(
    context: Context, file_ref: FileRef, photo_id: str, headers: UploadHeaders
) -> Upload | PhotoUploadResult:
    """Return the result at once if the photo is already verified."""
    with context.begin_transaction() as session:
        admission = admit_photo(session, context.settings.limits, file_ref, photo_id, headers)
        if isinstance(admission, PhotoUploadResult):
            return admission
        data_key = load_data_key(context, session, file_ref.file_id)
    admission.check_size(headers.total_bytes or 0)
    return Upload(context, file_ref, photo_id, headers, admission, data_key)
