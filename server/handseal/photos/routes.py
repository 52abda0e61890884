from typing import Annotated, Any

from fastapi import APIRouter, Depends, Path, Request, Response, status

from handseal.body_limit import disable_body_limit
from handseal.dependencies import AppContext, RequestedFile
from handseal.photos import service
from handseal.photos.receiving import receive_photo
from handseal.photos.renditions import read_rendition
from handseal.photos.schemas import PhotoUploadResult
from handseal.photos.upload_headers import UploadHeaders, parse_upload_headers
from handseal.responses import describe_binary_content
from handseal.schemas import ID_PATTERN

JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {200: describe_binary_content(JPEG_MEDIA_TYPE)}

router = APIRouter(prefix="/files/{fileId}/photos/{photoId}", tags=["photos"])

PhotoId = Annotated[str, Path(alias="photoId", pattern=ID_PATTERN)]


def create_jpeg_response(content: bytes) -> Response:
    return Response(content, media_type=JPEG_MEDIA_TYPE)


@router.put("", openapi_extra={"requestBody": {"required": True, **describe_binary_content(JPEG_MEDIA_TYPE)}})
async def upload_photo(
    context: AppContext,
    file_ref: RequestedFile,
    photo_id: PhotoId,
    headers: Annotated[UploadHeaders, Depends(parse_upload_headers)],
    request: Request,
) -> PhotoUploadResult:
    """Send the original bytes. To resume, send the rest with a Content-Range that starts at HEAD's Upload-Offset."""
    disable_body_limit(request)
    return await receive_photo(context, file_ref, photo_id, headers, request.receive)


@router.head(
    "", response_class=Response, responses={200: {"headers": {"Upload-Offset": {"schema": {"type": "integer"}}}}}
)
def get_upload_offset(context: AppContext, file_ref: RequestedFile, photo_id: PhotoId) -> Response:
    """Upload-Offset is the number of bytes held: 0 if there are none, and the full size once verified."""
    offset = service.get_upload_offset(context, file_ref, photo_id)
    return Response(headers={"Upload-Offset": str(offset)})


@router.get("", response_class=Response, responses=JPEG_RESPONSES)
def get_photo(context: AppContext, file_ref: RequestedFile, photo_id: PhotoId) -> Response:
    return create_jpeg_response(service.read_original(context, file_ref, photo_id))


@router.get("/preview", response_class=Response, responses=JPEG_RESPONSES)
def get_photo_preview(context: AppContext, file_ref: RequestedFile, photo_id: PhotoId) -> Response:
    return create_jpeg_response(read_rendition(context, file_ref, photo_id, is_thumbnail=False))


@router.get("/thumbnail", response_class=Response, responses=JPEG_RESPONSES)
def get_photo_thumbnail(context: AppContext, file_ref: RequestedFile, photo_id: PhotoId) -> Response:
    return create_jpeg_response(read_rendition(context, file_ref, photo_id, is_thumbnail=True))


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
def delete_photo(context: AppContext, file_ref: RequestedFile, photo_id: PhotoId) -> None:
    """An id that never arrived is remembered too, so that a late upload is refused."""
    service.delete_photo(context, file_ref, photo_id)
