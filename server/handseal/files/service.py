from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session

from handseal.accounts.access import lock_user
from handseal.context import Context
from handseal.events.schemas import FileChanged
from handseal.files.access import (
    FileNotFoundApiError,
    FileRef,
    check_file_not_deleted,
    find_file,
    get_file,
    lock_unsealed_file,
)
from handseal.files.baseline import find_baseline
from handseal.files.content import load_file_detail, record_content_change
from handseal.files.items import change_items
from handseal.files.models import BaselineRow, FileRow
from handseal.files.requests import FileCreate, FileUpdate
from handseal.files.schemas import FileDetail, FileSummary
from handseal.storage.data_keys import create_data_key


def get_file_detail(context: Context, file_ref: FileRef) -> FileDetail:
    with context.begin_transaction() as session:
        return load_file_detail(session, get_file(session, file_ref, lock=True))


def create_file(context: Context, user_id: str, file_create: FileCreate) -> FileDetail:
    file_ref = FileRef(user_id, file_create.id)
    with context.begin_transaction() as session:
        lock_user(session, user_id)
        if existing_file := find_file(session, file_ref, lock=True):
            return load_file_detail(session, existing_file)
        check_file_not_deleted(session, file_ref)
        file = insert_file(session, file_ref, file_create)
        create_data_key(context, session, file.id)
        change_items(session, file.id, file_create.items, [], context.settings.limits.items_per_file)
        baseline_id = file_create.baseline_file_id
        if baseline_id and (baseline := find_baseline(session, FileRef(user_id, baseline_id))):
            session.add(BaselineRow(file_id=file.id, content=baseline))
        file_detail = load_file_detail(session, file)
    context.publish_event(user_id, FileChanged(file_id=file.id))
    return file_detail


def insert_file(session: Session, file_ref: FileRef, file_create: FileCreate) -> FileRow:
    # The id belongs to another account if its row exists, or if a concurrent insert wins.
    if session.get(FileRow, file_ref.file_id) is not None:
        raise FileNotFoundApiError(file_ref)
    created_at_utc = datetime.fromisoformat(file_create.created_at)
    file = FileRow.model_validate(file_create, update={"user_id": file_ref.user_id, "created_at_utc": created_at_utc})
    session.add(file)
    try:
        session.flush()
    except IntegrityError as error:
        raise FileNotFoundApiError(file_ref) from error
    return file


def update_file(context: Context, file_ref: FileRef, file_update: FileUpdate) -> FileSummary:
    with context.begin_transaction() as session:
        file = lock_unsealed_file(session, file_ref)
        have_items_changed = change_items(
            session, file.id, file_update.items, file_update.removed_item_ids, context.settings.limits.items_per_file
        )
        file.sqlmodel_update(file_update.get_changes(exclude={"items", "removed_item_ids"}))
        has_changed = have_items_changed or session.is_modified(file)
        if has_changed:
            record_content_change(session, file)
    if has_changed:
        context.publish_event(file_ref.user_id, FileChanged(file_id=file.id))
    return FileSummary.model_validate(file)
