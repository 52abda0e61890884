from fastapi import APIRouter

from handseal.dependencies import AppContext, RequestedFile
from handseal.seals import service
from handseal.seals.schemas import Seal, SealRequest

router = APIRouter(tags=["seals"])


@router.post("/files/{fileId}/seal")
def seal_file(context: AppContext, file_ref: RequestedFile, body: SealRequest) -> Seal:
    """Consumes a credit and freezes the file, in one transaction. A repeat returns the same seal."""
    return service.seal_file(context, file_ref, body)
