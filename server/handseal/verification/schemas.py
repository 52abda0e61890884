from enum import StrEnum

from pydantic import Field

from handseal.schemas import ApiModel, RequestModel, ServerTime


class SealKey(ApiModel):
    key_id: str
    public_key_pem: str
    revoked_at: ServerTime | None


class SealVerificationRequest(RequestModel):
    statement: str = Field(description="Base64url of seal.json, as in the verification link")
    signature: str = Field(description="Base64url of its DER signature")


class PublicSeal(ApiModel):
    """A seal statement and its signature. It holds no personal data."""

    seal_id: str
    manifest_hash: str
    photo_count: int
    server_timestamp: ServerTime
    key_id: str
    algorithm: str
    signature: str = Field(description="Base64 of the DER signature")


class VerificationResult(StrEnum):
    VALID = "valid"
    INVALID = "invalid"
    REVOKED_KEY = "revoked_key"


class SealVerification(ApiModel):
    result: VerificationResult
    seal: PublicSeal | None = Field(description="Null if the result is `invalid`")
