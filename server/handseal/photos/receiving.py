"""Receives an upload's body on the event loop, and hands it to worker threads in batches."""

import asyncio
from contextlib import closing

from fastapi.concurrency import run_in_threadpool
from starlette.types import Message, Receive

from handseal.context import Context
from handseal.errors import ServiceUnavailableError
from handseal.files.access import FileRef
from handseal.photos.schemas import PhotoUploadResult
from handseal.photos.upload import Upload, start_upload
from handseal.photos.upload_headers import UploadHeaders
from handseal.settings import Limits

BATCH_BYTES = 512 * 1024
# Each checkpoint rewrites the whole partial upload, so a link that trickles must not cause one at every pause.
MIN_CHECKPOINT_PROGRESS_BYTES = 128 * 1024


async def receive_photo(
    context: Context, file_ref: FileRef, photo_id: str, headers: UploadHeaders, receive: Receive
) -> PhotoUploadResult:
    upload = await run_in_threadpool(start_upload, context, file_ref, photo_id, headers)
    if isinstance(upload, PhotoUploadResult):
        return upload
    with closing(upload):
        await run_in_threadpool(upload.restore_partial_upload)
        if await BodyReceiver(upload, receive, context.settings.limits).receive_body():
            return await run_in_threadpool(upload.complete)
        await run_in_threadpool(upload.save_partial_upload)
        raise ServiceUnavailableError("The upload was interrupted; resume it at the Upload-Offset of HEAD")


class BodyReceiver:
    def __init__(self, upload: Upload, receive: Receive, limits: Limits) -> None:
        self._upload = upload
        self._receive = receive
        self._limits = limits
        self._chunks: list[bytes] = []
        self._buffered_bytes = 0

    async def receive_body(self) -> bool:
        """Append the body to the upload. Return False if the client disconnected or stayed idle too long."""
        while True:
            message = await self._receive_message(self._limits.upload_checkpoint_idle_seconds)
            if message is None:
                # A phone that loses its signal never closes the connection, and its retry must find these bytes.
                await self._flush_chunks()
                await run_in_threadpool(self._upload.save_partial_upload, MIN_CHECKPOINT_PROGRESS_BYTES)
                message = await self._receive_message(self._limits.upload_timeout_idle_seconds)
            if message is None or message["type"] == "http.disconnect":
                await self._flush_chunks()
                return False
            self._chunks.append(message.get("body", b""))
            self._buffered_bytes += len(self._chunks[-1])
            if not message.get("more_body", False):
                await self._flush_chunks()
                return True
            if self._buffered_bytes >= BATCH_BYTES:
                await self._flush_chunks()

    async def _receive_message(self, timeout_seconds: float) -> Message | None:
        try:
            async with asyncio.timeout(timeout_seconds):
                return await self._receive()
        except TimeoutError:
            return None

    async def _flush_chunks(self) -> None:
        await run_in_threadpool(self._upload.append_chunks, self._chunks)
        self._chunks = []
        self._buffered_bytes = 0
