import math
import re
from dataclasses import dataclass
from typing import Annotated

from fastapi import Header

from handseal.errors import ApiError, ErrorReason
from handseal.photos.schemas import Location
from handseal.schemas import ID_PATTERN, DeviceTime

CONTENT_RANGE_PATTERN = re.compile(r"bytes (\d{1,18})-(\d{1,18})/(\d{1,18})", re.ASCII)


@dataclass(frozen=True)
class UploadHeaders:
    sha256: str
    item_id: str
    captured_at: str
    location: Location | None
    # None unless the request resumes an upload.
    start_offset: int | None
    # The size of the whole photo, or None for a chunked body without Content-Range.
    total_bytes: int | None


async def parse_upload_headers(
    sha256: Annotated[str, Header(alias="X-Sha256", pattern=r"^[0-9a-fA-F]{64}$")],
    item_id: Annotated[str, Header(alias="X-Item-Id", pattern=ID_PATTERN)],
    captured_at: Annotated[DeviceTime, Header(alias="X-Captured-At")],
    location: Annotated[str | None, Header(alias="X-Location", description="lat,lng[,accuracyM]")] = None,
    content_range: Annotated[str | None, Header(alias="Content-Range", description="bytes START-END/TOTAL")] = None,
    content_length: Annotated[int | None, Header(include_in_schema=False)] = None,
) -> UploadHeaders:
    start_offset, total_bytes = parse_content_range(content_range) if content_range else (None, content_length)
    if start_offset is not None and content_length is not None and start_offset + content_length != total_bytes:
        raise ApiError(ErrorReason.INVALID_REQUEST, f"Content-Length={content_length} contradicts Content-Range")
    return UploadHeaders(
        sha256=sha256.lower(),
        item_id=item_id,
        captured_at=captured_at,
        location=parse_location(location) if location else None,
        start_offset=start_offset,
        total_bytes=total_bytes,
    )


def parse_content_range(header: str) -> tuple[int, int]:
    """Return the start offset and the total size."""
    if match := CONTENT_RANGE_PATTERN.fullmatch(header):
        start, end, total = map(int, match.groups())
        if start <= end == total - 1:
            return start, total
    raise ApiError(ErrorReason.INVALID_REQUEST, "Content-Range must be `bytes START-END/TOTAL` with END = TOTAL - 1")


def parse_location(header: str) -> Location:
    try:
        lat, lng, *accuracies = map(float, header.split(",", 2))
        if not (abs(lat) <= 90 and abs(lng) <= 180 and all(map(math.isfinite, accuracies))):
            raise ValueError("out of range")
    except ValueError as error:
        raise ApiError(ErrorReason.INVALID_REQUEST, "X-Location must be `lat,lng[,accuracyM]` in degrees") from error
    # iOS reports an unknown accuracy as a negative number.
    return Location(lat=lat, lng=lng, accuracy_m=accuracies[0] if accuracies and accuracies[0] >= 0 else None)
