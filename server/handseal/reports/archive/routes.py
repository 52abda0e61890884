from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from handseal.dependencies import AppContext, RequestedFile
from handseal.reports.archive.batching import batch_chunks
from handseal.reports.archive.service import create_archive
from handseal.reports.routes import RENDERING_RESPONSES, create_rendering_response
from handseal.reports.service import request_report
from handseal.responses import describe_binary_content

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["reports"])


@router.get(
    "/files/{fileId}/archive",
    response_class=Response,
    responses={200: describe_binary_content(ZIP_MEDIA_TYPE), **RENDERING_RESPONSES},
)
def get_archive(context: AppContext, file_ref: RequestedFile) -> Response:
    """Streams the evidence archive. A failure after the first byte ends the response short of its Content-Length."""
    stored_report = request_report(context, file_ref)
    if stored_report is None:
        return create_rendering_response()
    archive = create_archive(context, file_ref, stored_report)
    headers = {
        "Content-Length": str(archive.size_bytes),
        "Content-Disposition": f'attachment; filename="{archive.file_name}"',
    }
    return StreamingResponse(batch_chunks(archive.content), media_type=ZIP_MEDIA_TYPE, headers=headers)
