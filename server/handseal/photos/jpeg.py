"""Checks a JPEG's structure without decoding it."""

import re
import struct
from collections.abc import Callable

from handseal.errors import ApiError, ErrorReason

ReadRange = Callable[[int, int], bytes]

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
PNG_SIGNATURE = b"\x89PNG"
HEIF_BOX_TYPE = b"ftyp"

START_OF_SCAN_MARKER = 0xDA
END_OF_IMAGE_MARKER = 0xD9
START_OF_FRAME_MARKERS = set(range(0xC0, 0xD0)) - {0xC4, 0xC8, 0xCC}
# Fill bytes, stray bytes and the markers that have no length are skipped, as decoders skip them.
MARKER_PATTERN = re.compile(rb"\xff[^\x00\x01\xd0-\xd8\xff]")
# The marker, the segment's length and, in a frame header, its precision, height and width.
SEGMENT_HEADER = struct.Struct(">xBHxHH")

HEADER_WINDOW_BYTES = 1024
SCAN_WINDOW_BYTES = 64 * 1024
MAX_HEADER_STEP_COUNT = 5_000


def check_jpeg(read_range: ReadRange, size_bytes: int, max_pixel_count: int) -> None:
    """Raise an `ApiError` that names the defect. Data after the end of the image is accepted."""
    if size_bytes == 0:
        raise ApiError(ErrorReason.PHOTO_EMPTY, "The photo has no bytes")
    signature = read_range(0, 8)
    if not signature.startswith(START_OF_IMAGE):
        raise ApiError(ErrorReason.NOT_JPEG, f"The photo is {describe_format(signature)}, expected JPEG")
    scan_offset = find_first_scan(read_range, max_pixel_count)
    if not has_end_of_image(read_range, scan_offset, size_bytes):
        raise ApiError(ErrorReason.PHOTO_TRUNCATED, "The JPEG ends before its end-of-image marker")


def describe_format(signature: bytes) -> str:
    if signature.startswith(PNG_SIGNATURE):
        return "PNG"
    return "HEIC or another HEIF format" if signature.endswith(HEIF_BOX_TYPE) else "in an unknown format"


def find_first_scan(read_range: ReadRange, max_pixel_count: int) -> int:
    """Return the offset of the main image's data. Following the segments' lengths skips embedded thumbnails."""
    offset = len(START_OF_IMAGE)
    has_frame = False
    for _ in range(MAX_HEADER_STEP_COUNT):
        window = read_range(offset, HEADER_WINDOW_BYTES)
        if len(window) < SEGMENT_HEADER.size:
            raise ApiError(ErrorReason.PHOTO_TRUNCATED, "The JPEG ends within its header")
        match = MARKER_PATTERN.search(window)
        if match is None or match.start() > 0:
            offset += match.start() if match else len(window) - 1
            continue
        marker, length, height, width = SEGMENT_HEADER.unpack_from(window)
        offset += len(match[0]) + int(length)
        if marker in START_OF_FRAME_MARKERS:
            check_dimensions(width, height, max_pixel_count)
            has_frame = True
        elif marker == START_OF_SCAN_MARKER and has_frame:
            return offset
        elif marker in (START_OF_SCAN_MARKER, END_OF_IMAGE_MARKER):
            break
    raise ApiError(ErrorReason.NOT_JPEG, "The photo has a JPEG signature but no image")


def check_dimensions(width: int, height: int, max_pixel_count: int) -> None:
    if width * height == 0:
        raise ApiError(ErrorReason.NOT_JPEG, f"The JPEG declares {width}x{height} pixels")
    if width * height > max_pixel_count:
        message = f"The JPEG declares {width}x{height} pixels; the limit is {max_pixel_count}"
        raise ApiError(ErrorReason.TOO_MANY_PIXELS, message)


def has_end_of_image(read_range: ReadRange, scan_offset: int, size_bytes: int) -> bool:
    # Scan data cannot contain the marker, and it is usually in the last window. Windows overlap by one byte.
    window_starts = range(scan_offset, size_bytes, SCAN_WINDOW_BYTES)
    return any(END_OF_IMAGE in read_range(start, SCAN_WINDOW_BYTES + 1) for start in reversed(window_starts))
