from enum import StrEnum
from typing import Literal

from handseal.schemas import ApiModel, ServerTime


class UploadState(StrEnum):
    VERIFIED = "verified"
    MISMATCH = "mismatch"


class Location(ApiModel):
    lat: float
    lng: float
    accuracy_m: float | None


class Photo(ApiModel):
    id: str
    item_id: str
    sha256: str
    size_bytes: int
    captured_at: str
    location: Location | None
    server_received_at: ServerTime
    upload_state: Literal["verified"]


class PhotoUploadResult(ApiModel):
    upload_state: UploadState
    server_received_at: ServerTime | None
