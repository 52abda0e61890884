from collections.abc import Sequence

from sqlmodel import Session, and_, col, select

from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.files.access import FileRef, find_file, get_file
from handseal.photos.images import PREVIEW_SIDE, THUMBNAIL_SIDE, UndecodableImageError, create_rendition
from handseal.photos.models import PhotoRow, RenditionRow
from handseal.photos.renditions import create_pending_renditions
from handseal.reports.rendering import ImageRequest
from handseal.storage.data_keys import load_data_key
from handseal.storage.objects import detect_concurrent_deletion, read_object


class ImageLoader:
    """Serves a report's images from those of `file_ids` that the account still has."""

    def __init__(self, context: Context, session: Session, user_id: str, file_ids: Sequence[str]) -> None:
        self._context = context
        self._user_id = user_id
        self._data_keys = {
            file_id: load_data_key(context, session, file_id)
            for file_id in file_ids
            if find_file(session, FileRef(user_id, file_id))
        }
        rows = session.exec(
            select(RenditionRow, PhotoRow.storage_key)
            .join(PhotoRow, and_(PhotoRow.file_id == RenditionRow.file_id, PhotoRow.id == RenditionRow.photo_id))
            .where(col(RenditionRow.file_id).in_(self._data_keys))
        )
        self._photos = {(row.file_id, row.photo_id): (row, original_key) for row, original_key in rows}

    def load_image(self, request: ImageRequest) -> bytes | None:
        """Return None for a photo that is deleted or undecodable. A storage failure raises, so the job is retried."""
        if (request.file_id, request.photo_id) not in self._photos:
            return None
        file_ref = FileRef(self._user_id, request.file_id)
        try:
            with detect_concurrent_deletion(self._context, lambda session: get_file(session, file_ref)):
                return self._read_image(file_ref, request)
        except UndecodableImageError:
            return None
        except ApiError as error:
            if error.reason is ErrorReason.NOT_FOUND:
                return None
            raise

    def _read_image(self, file_ref: FileRef, request: ImageRequest) -> bytes | None:
        rendition, original_key = self._photos[request.file_id, request.photo_id]
        if rendition.pending_since is not None:
            rendition, _ = create_pending_renditions(self._context, file_ref, request.photo_id)
        if rendition.preview_key is None or rendition.thumbnail_key is None:
            return None

        data_key = self._data_keys[request.file_id]
        stored_keys_by_side = {THUMBNAIL_SIDE: rendition.thumbnail_key, PREVIEW_SIDE: rendition.preview_key}
        if storage_key := stored_keys_by_side.get(request.max_side):
            return read_object(self._context, data_key, storage_key)
        return create_rendition(read_object(self._context, data_key, original_key), request.max_side)
