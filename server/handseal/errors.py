import math
from datetime import datetime
from enum import StrEnum
from typing import Self

from starlette.exceptions import HTTPException

from handseal.clock import get_utc_now


class ErrorReason(StrEnum):
    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        reason = str.__new__(cls, value)
        reason._value_ = value
        reason.status_code = status_code
        return reason

    INVALID_CODE = "invalid_code", 400
    INVALID_PASSKEY = "invalid_passkey", 400
    UNKNOWN_PASSKEY = "unknown_passkey", 400
    INVALID_RECEIPT = "invalid_receipt", 400
    UNAUTHORIZED = "unauthorized", 401
    NOT_FOUND = "not_found", 404
    FILE_SEALED = "file_sealed", 409
    DELETED = "deleted", 409
    ITEM_HAS_PHOTOS = "item_has_photos", 409
    ITEM_NOT_FOUND = "item_not_found", 409
    PHOTO_ID_CONFLICT = "photo_id_conflict", 409
    OFFSET_MISMATCH = "offset_mismatch", 409
    NO_PHOTOS = "no_photos", 409
    ITEMS_INCOMPLETE = "items_incomplete", 409
    PHOTOS_CHANGED = "photos_changed", 409
    REVISION_CHANGED = "revision_changed", 409
    NO_CREDIT = "no_credit", 409
    NOT_SEALED = "not_sealed", 409
    PHOTO_TOO_LARGE = "photo_too_large", 413
    BODY_TOO_LARGE = "body_too_large", 413
    STORAGE_QUOTA_EXCEEDED = "storage_quota_exceeded", 413
    INVALID_REQUEST = "invalid_request", 422
    INVALID_EMAIL = "invalid_email", 422
    PHOTO_EMPTY = "photo_empty", 422
    PHOTO_TRUNCATED = "photo_truncated", 422
    NOT_JPEG = "not_jpeg", 422
    TOO_MANY_PIXELS = "too_many_pixels", 422
    TOO_MANY_PHOTOS = "too_many_photos", 422
    TOO_MANY_ITEMS = "too_many_items", 422
    TOO_MANY_PASSKEYS = "too_many_passkeys", 422
    TOO_MANY_ATTEMPTS = "too_many_attempts", 429
    TOO_MANY_CODES = "too_many_codes", 429
    TOO_MANY_CHALLENGES = "too_many_challenges", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ApiError(HTTPException):
    """A refusal that the client receives as `{reason, message}`. The message holds no user text."""

    def __init__(self, reason: ErrorReason, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(reason.status_code, message, headers)
        self.reason = reason


class RateLimitError(ApiError):
    def __init__(self, reason: ErrorReason, message: str, retry_at: datetime) -> None:
        delay_seconds = math.ceil((retry_at - get_utc_now()).total_seconds())
        super().__init__(reason, message, {"Retry-After": str(max(delay_seconds, 1))})


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorReason.INVALID_CODE, "code is wrong, expired or already used")


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "The bearer token is missing, invalid or revoked"
        super().__init__(ErrorReason.UNAUTHORIZED, message, {"WWW-Authenticate": "Bearer"})


class ServiceUnavailableError(ApiError):
    """A dependency failed, and the same request may succeed later."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorReason.SERVICE_UNAVAILABLE, message)
