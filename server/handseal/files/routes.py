from typing import Annotated

from fastapi import APIRouter, Path, Query, status

from handseal.dependencies import AppContext, CurrentUserId, RequestedFile
from handseal.files import acknowledgements, deletion, listing, service
from handseal.files.requests import AcknowledgementCreate, FileCreate, FileUpdate
from handseal.files.schemas import FileDetail, FilePage, FileSummary
from handseal.schemas import ID_PATTERN

router = APIRouter(prefix="/files", tags=["files"])

AcknowledgementId = Annotated[str, Path(alias="acknowledgementId", pattern=ID_PATTERN)]


@router.get("")
def list_files(
    context: AppContext,
    user_id: CurrentUserId,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=1_000)] = 200,
) -> FilePage:
    """Newest first."""
    return listing.list_files(context, user_id, cursor, limit)


@router.post("")
def create_file(context: AppContext, user_id: CurrentUserId, body: FileCreate) -> FileDetail:
    """A repeat returns the current file unchanged."""
    return service.create_file(context, user_id, body)


@router.get("/{fileId}")
def get_file(context: AppContext, file_ref: RequestedFile) -> FileDetail:
    return service.get_file_detail(context, file_ref)


@router.patch("/{fileId}")
def update_file(context: AppContext, file_ref: RequestedFile, body: FileUpdate) -> FileSummary:
    return service.update_file(context, file_ref, body)


@router.delete("/{fileId}", status_code=status.HTTP_204_NO_CONTENT)
def delete_file(context: AppContext, file_ref: RequestedFile) -> None:
    deletion.delete_file(context, file_ref)


@router.put("/{fileId}/acknowledgements/{acknowledgementId}", status_code=status.HTTP_204_NO_CONTENT)
def save_acknowledgement(
    context: AppContext, file_ref: RequestedFile, acknowledgement_id: AcknowledgementId, body: AcknowledgementCreate
) -> None:
    acknowledgements.save_acknowledgement(context, file_ref, acknowledgement_id, body)


@router.delete("/{fileId}/acknowledgements/{acknowledgementId}", status_code=status.HTTP_204_NO_CONTENT)
def delete_acknowledgement(context: AppContext, file_ref: RequestedFile, acknowledgement_id: AcknowledgementId) -> None:
    acknowledgements.delete_acknowledgement(context, file_ref, acknowledgement_id)
