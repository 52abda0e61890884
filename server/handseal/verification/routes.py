"""Public routes. They need no account and return no personal data."""

from typing import Annotated

from fastapi import APIRouter, Path

from handseal.dependencies import AppContext
from handseal.schemas import SHA256_PATTERN
from handseal.verification import service
from handseal.verification.schemas import SealKey, SealVerification, SealVerificationRequest

router = APIRouter(tags=["verification"])


@router.get("/seal-keys")
def list_seal_keys(context: AppContext) -> list[SealKey]:
    """Lists every key that ever signed, oldest first."""
    return service.list_seal_keys(context)


@router.post("/seals/verify")
def verify_seal(context: AppContext, body: SealVerificationRequest) -> SealVerification:
    """Checks the two parts of a verification link. This says nothing about the pages around the link."""
    return service.verify_link(context, body)


@router.get("/reports/{sha256}")
def get_report_record(context: AppContext, sha256: Annotated[str, Path(pattern=SHA256_PATTERN)]) -> SealVerification:
    """Returns the seal of the report with this hash. A 404 means that the PDF was altered or its file deleted."""
    return service.verify_report(context, sha256)
