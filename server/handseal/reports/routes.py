from typing import Any

from fastapi import APIRouter, Response, status
from fastapi.responses import StreamingResponse

from handseal.dependencies import AppContext, RequestedFile
from handseal.reports import service
from handseal.responses import describe_binary_content

PDF_MEDIA_TYPE = "application/pdf"
RETRY_AFTER_SECONDS = 1
RENDERING_RESPONSES: dict[int | str, dict[str, Any]] = {
    202: {"description": "The report is being rendered", "headers": {"Retry-After": {"schema": {"type": "integer"}}}}
}

router = APIRouter(tags=["reports"])


def create_rendering_response() -> Response:
    return Response(status_code=status.HTTP_202_ACCEPTED, headers={"Retry-After": str(RETRY_AFTER_SECONDS)})


@router.get(
    "/files/{fileId}/pdf",
    response_class=Response,
    responses={200: describe_binary_content(PDF_MEDIA_TYPE), **RENDERING_RESPONSES},
)
def get_report(context: AppContext, file_ref: RequestedFile) -> Response:
    stored_report = service.request_report(context, file_ref)
    if stored_report is None:
        return create_rendering_response()
    content = service.open_report(context, file_ref, stored_report)
    headers = {"Content-Length": str(stored_report.report.size_bytes)}
    return StreamingResponse(content, media_type=PDF_MEDIA_TYPE, headers=headers)
