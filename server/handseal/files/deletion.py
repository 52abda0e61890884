from collections.abc import Sequence

from sqlmodel import Session, col, select

from handseal.accounts.access import lock_user
from handseal.context import Context
from handseal.events.schemas import FileChanged
from handseal.files.access import FileRef, get_file, is_file_deleted
from handseal.files.models import DeletedFileRow
from handseal.photos.models import PartialUploadRow, PhotoRow, RenditionRow
from handseal.reports.models import ReportRow
from handseal.storage.objects import delete_scheduled_objects, schedule_object_deletion

# Every column that references an object, with the file id column of its table.
OBJECT_REFERENCE_COLUMNS = [
    (col(PhotoRow.storage_key), col(PhotoRow.file_id)),
    (col(RenditionRow.preview_key), col(RenditionRow.file_id)),
    (col(RenditionRow.thumbnail_key), col(RenditionRow.file_id)),
    (col(PartialUploadRow.storage_key), col(PartialUploadRow.file_id)),
    (col(ReportRow.storage_key), col(ReportRow.file_id)),
]


def schedule_file_objects(session: Session, locked_file_ids: Sequence[str]) -> None:
    for key_column, file_id_column in OBJECT_REFERENCE_COLUMNS:
        schedule_object_deletion(session, session.exec(select(key_column).where(file_id_column.in_(locked_file_ids))))


def delete_file(context: Context, file_ref: FileRef) -> None:
    with context.begin_transaction() as session:
        lock_user(session, file_ref.user_id)
        if not is_file_deleted(session, file_ref):
            file = get_file(session, file_ref, lock=True)
            schedule_file_objects(session, [file.id])
            session.add(DeletedFileRow(user_id=file.user_id, id=file.id))
            # Cascades to the file's rows and its data key, without firing the triggers that protect sealed rows.
            session.delete(file)
    context.publish_event(file_ref.user_id, FileChanged(file_id=file_ref.file_id))
    delete_scheduled_objects(context, file_ref.key_prefix)
