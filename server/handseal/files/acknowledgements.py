from sqlmodel import func, select

from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.events.schemas import FileChanged
from handseal.files.access import FileRef, check_file_not_sealed, is_entry_deleted, lock_file, lock_unsealed_file
from handseal.files.content import record_content_change
from handseal.files.models import AcknowledgementRow, DeletedEntryRow
from handseal.files.requests import AcknowledgementCreate


def save_acknowledgement(
    context: Context, file_ref: FileRef, acknowledgement_id: str, content: AcknowledgementCreate
) -> None:
    max_count = context.settings.limits.acknowledgements_per_file
    with context.begin_transaction() as session:
        file = lock_unsealed_file(session, file_ref)
        if is_entry_deleted(session, file.id, acknowledgement_id):
            raise ApiError(ErrorReason.DELETED, f"Acknowledgement {acknowledgement_id} was deleted")
        acknowledgement = session.merge(AcknowledgementRow(file_id=file.id, id=acknowledgement_id, **dict(content)))
        if not session.is_modified(acknowledgement):
            return
        if session.exec(select(func.count()).where(AcknowledgementRow.file_id == file.id)).one() > max_count:
            raise ApiError(ErrorReason.INVALID_REQUEST, f"The limit is {max_count} acknowledgements per file")
        record_content_change(session, file)
    context.publish_event(file_ref.user_id, FileChanged(file_id=file.id))


def delete_acknowledgement(context: Context, file_ref: FileRef, acknowledgement_id: str) -> None:
    with context.begin_transaction() as session:
        file = lock_file(session, file_ref)
        if is_entry_deleted(session, file.id, acknowledgement_id):
            return
        check_file_not_sealed(file)
        session.add(DeletedEntryRow(file_id=file.id, id=acknowledgement_id))
        acknowledgement = session.get(AcknowledgementRow, {"file_id": file.id, "id": acknowledgement_id})
        if acknowledgement is None:
            return
        session.delete(acknowledgement)
        record_content_change(session, file)
    context.publish_event(file_ref.user_id, FileChanged(file_id=file.id))
