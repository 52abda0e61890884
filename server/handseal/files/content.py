"""Reads a file's content, and derives its items' states and its status."""

from datetime import datetime

from sqlalchemy import bindparam, case, exists
from sqlmodel import Session, col, func, select

from handseal.files.enums import FileStatus, ItemState
from handseal.files.models import AcknowledgementRow, BaselineRow, FileRow, ItemRow
from handseal.files.schemas import Acknowledgement, FileDetail, Item
from handseal.photos.models import PhotoRow
from handseal.seals.models import SealRow

ITEM_STATE = case(
    (exists().where(col(PhotoRow.file_id) == ItemRow.file_id, col(PhotoRow.item_id) == ItemRow.id), ItemState.DONE),
    (col(ItemRow.skip_reason).is_not(None), ItemState.SKIPPED),
    else_=ItemState.TODO,
)
IS_LISTED_ITEM = (col(ItemRow.file_id) == bindparam("file_id")) & ~col(ItemRow.is_removed)
SELECT_ITEMS = select(ItemRow, ITEM_STATE).where(IS_LISTED_ITEM).order_by(col(ItemRow.order), col(ItemRow.id))
SELECT_TOTALS = select(
    func.count(),
    func.coalesce(func.sum(PhotoRow.size_bytes), 0),
    exists().where(IS_LISTED_ITEM, ITEM_STATE == ItemState.TODO),
).where(PhotoRow.file_id == bindparam("file_id"))


def record_content_change(session: Session, file: FileRow) -> None:
    """Call once per transaction, after changing the fields, items, photos or acknowledgements of a locked file."""
    photo_count, photo_bytes, has_todo_item = session.exec(SELECT_TOTALS, params={"file_id": file.id}).one()
    file.photo_count = photo_count
    file.photo_bytes = int(photo_bytes)
    file.status = FileStatus.READY if photo_count and not has_todo_item else FileStatus.DRAFT
    file.revision += 1


def load_file_detail(session: Session, file: FileRow) -> FileDetail:
    items = session.exec(SELECT_ITEMS, params={"file_id": file.id}).all()
    photos = session.exec(select(PhotoRow).where(PhotoRow.file_id == file.id)).all()
    acknowledgements = session.exec(select(AcknowledgementRow).where(AcknowledgementRow.file_id == file.id)).all()
    baseline = session.get(BaselineRow, file.id)
    seal = session.get(SealRow, file.id)
    return FileDetail(
        **dict(file),
        items=[Item(**dict(item), state=state) for item, state in items],
        photos=[photo.to_schema() for photo in sorted(photos, key=lambda row: get_sort_key(row.captured_at, row.id))],
        acknowledgements=[
            Acknowledgement.model_validate(acknowledgement)
            for acknowledgement in sorted(acknowledgements, key=lambda row: get_sort_key(row.recorded_at, row.id))
        ],
        baseline=baseline.content if baseline else None,
        seal=seal.to_schema() if seal else None,
        seal_id=seal.id if seal else None,
        manifest_hash=seal.manifest_hash if seal else None,
    )


def get_sort_key(device_time: str, entry_id: str) -> tuple[datetime, str]:
    return datetime.fromisoformat(device_time), entry_id
