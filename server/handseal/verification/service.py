from base64 import b64encode

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from pydantic import ValidationError
from sqlmodel import col, select

from handseal.base64url import decode_base64url
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.reports.models import ReportRow
from handseal.seals.manifest import SealStatement
from handseal.seals.models import SealRow, SigningKeyRow
from handseal.verification.schemas import (
    PublicSeal,
    SealKey,
    SealVerification,
    SealVerificationRequest,
    VerificationResult,
)

INVALID_SEAL = SealVerification(result=VerificationResult.INVALID, seal=None)


def list_seal_keys(context: Context) -> list[SealKey]:
    with context.begin_transaction() as session:
        keys = session.exec(select(SigningKeyRow).order_by(col(SigningKeyRow.created_at)))
        return [SealKey.model_validate(key) for key in keys]


def verify_link(context: Context, request: SealVerificationRequest) -> SealVerification:
    try:
        statement_bytes, signature = decode_base64url(request.statement), decode_base64url(request.signature)
    except ValueError:
        return INVALID_SEAL
    return verify_seal(context, statement_bytes, signature)


def verify_report(context: Context, sha256: str) -> SealVerification:
    with context.begin_transaction() as session:
        seal = session.exec(
            select(SealRow.statement, SealRow.signature)
            .join(ReportRow, col(ReportRow.file_id) == SealRow.file_id)
            .where(ReportRow.sha256 == sha256)
        ).first()
    if seal is None:
        raise ApiError(ErrorReason.NOT_FOUND, f"No report has sha256={sha256}")
    return verify_seal(context, *seal)


def verify_seal(context: Context, statement_bytes: bytes, signature: bytes) -> SealVerification:
    """Needs only the published keys, so a seal stays verifiable after its file is deleted."""
    try:
        statement = SealStatement.model_validate_json(statement_bytes)
    except ValidationError:
        return INVALID_SEAL
    key = next((key for key in list_seal_keys(context) if key.key_id == statement.key_id), None)
    if key is None or not is_signature_valid(key.public_key_pem, statement_bytes, signature):
        return INVALID_SEAL
    return SealVerification(
        result=VerificationResult.VALID if key.revoked_at is None else VerificationResult.REVOKED_KEY,
        seal=PublicSeal(**dict(statement), signature=b64encode(signature).decode()),
    )


def is_signature_valid(public_key_pem: str, message: bytes, signature: bytes) -> bool:
    public_key = load_pem_public_key(public_key_pem.encode())
    if not isinstance(public_key, ec.EllipticCurvePublicKey):
        raise TypeError(f"A published key is a {type(public_key).__name__}, expected an elliptic curve key")
    try:
        public_key.verify(signature, message, ec.ECDSA(hashes.SHA256()))
    except InvalidSignature:
        return False
    return True
