from datetime import datetime, timedelta

import structlog
from sqlmodel import Session, col, select, update

from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.database import generate_id
from handseal.errors import ApiError, ErrorReason
from handseal.files.access import FileRef, get_file
from handseal.files.models import FileRow
from handseal.jobs.schemas import RenditionJob
from handseal.photos.images import PREVIEW_SIDE, THUMBNAIL_SIDE, UndecodableImageError, create_rendition
from handseal.photos.models import RenditionRow
from handseal.photos.partial_uploads import format_photo_key_prefix
from handseal.photos.service import read_original
from handseal.storage.data_keys import load_data_key
from handseal.storage.objects import (
    delete_scheduled_objects,
    detect_concurrent_deletion,
    read_object,
    schedule_object_deletion,
    spool_object,
    write_objects,
)

OVERDUE_AFTER = timedelta(minutes=5)
MAX_ENQUEUED_COUNT = 10_000

logger = structlog.get_logger()


def get_rendition(session: Session, file_ref: FileRef, photo_id: str, *, lock: bool = False) -> RenditionRow:
    file = get_file(session, file_ref, lock=lock)
    rendition = session.get(RenditionRow, {"file_id": file.id, "photo_id": photo_id})
    if rendition is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"File {file.id} has no photo {photo_id}")
    return rendition


def create_pending_renditions(context: Context, file_ref: FileRef, photo_id: str) -> tuple[RenditionRow, bytes]:
    """Make the preview and the thumbnail unless that is done. Return their row and the file's data key."""
    with context.begin_transaction() as session:
        rendition = get_rendition(session, file_ref, photo_id)
        data_key = load_data_key(context, session, file_ref.file_id)
    if rendition.pending_since is None:
        return rendition, data_key

    try:
        preview = create_rendition(read_original(context, file_ref, photo_id), PREVIEW_SIDE)
    except UndecodableImageError:
        logger.warning("photo_undecodable", file_id=file_ref.file_id, photo_id=photo_id)
        with context.begin_transaction() as session:
            rendition = get_rendition(session, file_ref, photo_id, lock=True)
            rendition.pending_since = None
        return rendition, data_key

    key_prefix = format_photo_key_prefix(file_ref, photo_id)
    preview_key, thumbnail_key = f"{key_prefix}preview-{generate_id()}", f"{key_prefix}thumbnail-{generate_id()}"
    with (
        spool_object(data_key, preview_key, [preview]) as preview_spool,
        spool_object(data_key, thumbnail_key, [create_rendition(preview, THUMBNAIL_SIDE)]) as thumbnail_spool,
        write_objects(context, [preview_spool, thumbnail_spool]) as session,
    ):
        rendition = get_rendition(session, file_ref, photo_id, lock=True)
        if rendition.pending_since is None:
            schedule_object_deletion(session, [preview_key, thumbnail_key])
        else:
            rendition.pending_since = None
            rendition.preview_key = preview_key
            rendition.thumbnail_key = thumbnail_key
    if rendition.preview_key != preview_key:
        delete_scheduled_objects(context, key_prefix)
    return rendition, data_key


def read_rendition(context: Context, file_ref: FileRef, photo_id: str, *, is_thumbnail: bool) -> bytes:
    rendition, data_key = create_pending_renditions(context, file_ref, photo_id)
    storage_key = rendition.thumbnail_key if is_thumbnail else rendition.preview_key
    if storage_key is None:
        raise ApiError(ErrorReason.NOT_JPEG, f"Photo {photo_id} is stored, but cannot be decoded")
    with detect_concurrent_deletion(context, lambda session: get_rendition(session, file_ref, photo_id)):
        return read_object(context, data_key, storage_key)


def enqueue_overdue_renditions(context: Context, now: datetime) -> None:
    is_overdue = col(RenditionRow.pending_since) <= now - OVERDUE_AFTER
    with context.begin_transaction() as session:
        overdue_photos = session.exec(
            select(FileRow.user_id, RenditionRow.file_id, RenditionRow.photo_id)
            .join_from(RenditionRow, FileRow, col(FileRow.id) == RenditionRow.file_id)
            .where(is_overdue)
            .order_by(col(RenditionRow.pending_since))
            .limit(MAX_ENQUEUED_COUNT)
        ).all()
    for user_id, file_id, photo_id in overdue_photos:
        # Restarting the delay keeps a backlog from being enqueued again by every run.
        with context.begin_transaction() as session:
            restart_delay = update(RenditionRow).filter_by(file_id=file_id, photo_id=photo_id).where(is_overdue)
            session.exec(restart_delay.values(pending_since=get_utc_now()))
        context.enqueue_job(RenditionJob(user_id=user_id, file_id=file_id, photo_id=photo_id))
