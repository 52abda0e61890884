from collections.abc import Sequence

from sqlmodel import Session, select

from handseal.errors import ApiError, ErrorReason
from handseal.files.enums import ItemState
from handseal.files.models import ItemRow
from handseal.files.requests import ItemFields
from handseal.photos.models import PhotoRow

REQUIRED_FIELD_NAMES = {"zone", "label", "order"}
# Removed items stay in the table, so they need a bound too.
MAX_ROWS_PER_LISTED_ITEM = 10


def change_items(
    session: Session, file_id: str, item_changes: Sequence[ItemFields], removed_ids: Sequence[str], max_count: int
) -> bool:
    """Add, edit and remove items of a locked file. Return whether anything changed."""
    items = {item.id: item for item in session.exec(select(ItemRow).where(ItemRow.file_id == file_id))}
    photographed_ids = set(session.exec(select(PhotoRow.item_id).where(PhotoRow.file_id == file_id).distinct()))
    new_items = [create_item(file_id, change) for change in item_changes if change.id not in items]
    items |= {item.id: item for item in new_items}

    for change in item_changes:
        if not items[change.id].is_removed:
            apply_item_change(items[change.id], change, has_photos=change.id in photographed_ids)
    for item_id in items.keys() & removed_ids:
        if item_id in photographed_ids:
            raise ApiError(ErrorReason.ITEM_HAS_PHOTOS, f"Item {item_id} has photos and cannot be removed")
        items[item_id].is_removed = True

    listed_count = sum(not item.is_removed for item in items.values())
    if new_items and (listed_count > max_count or len(items) > max_count * MAX_ROWS_PER_LISTED_ITEM):
        raise ApiError(ErrorReason.TOO_MANY_ITEMS, f"The limit is {max_count} items per file")
    session.add_all(new_items)
    has_changed = any(session.is_modified(item) for item in items.values())
    session.flush()
    return has_changed


def create_item(file_id: str, change: ItemFields) -> ItemRow:
    fields = change.get_changes(exclude={"state"})
    if not fields.keys() >= REQUIRED_FIELD_NAMES:
        raise ApiError(ErrorReason.ITEM_NOT_FOUND, f"Item {change.id} is unknown; adding it needs zone, label, order")
    return ItemRow(file_id=file_id, **fields)


def apply_item_change(item: ItemRow, change: ItemFields, *, has_photos: bool) -> None:
    item.sqlmodel_update(change.get_changes(exclude={"id", "state"}))
    if change.state is ItemState.SKIPPED and item.skip_reason is None:
        raise ApiError(ErrorReason.INVALID_REQUEST, f"Item {item.id} has state=skipped but no skipReason")
    if change.state is ItemState.TODO or has_photos:
        item.skip_reason = None
