import struct

import pytest
from hypothesis import given
from hypothesis import strategies as st

from handseal.errors import ApiError, ErrorReason
from handseal.photos.jpeg import SCAN_WINDOW_BYTES, check_jpeg
from tests.support.jpegs import declare_size, encode_image

MAX_PIXEL_COUNT = 220_000_000
JPEG = encode_image()
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def get_defect(content):
    try:
        check_jpeg(lambda start, size: content[start : start + size], len(content), MAX_PIXEL_COUNT)
    except ApiError as error:
        return error
    return None


def embed_thumbnail(jpeg):
    return jpeg[:2] + b"\xff\xe1" + struct.pack(">H", len(JPEG) + 2) + JPEG + jpeg[2:]


ACCEPTED_JPEGS = {
    "baseline": JPEG,
    "progressive": encode_image(progressive=True),
    "grayscale": encode_image(mode="L"),
    "cmyk": encode_image(mode="CMYK"),
    "restart markers": encode_image(restart_marker_blocks=1),
    "embedded thumbnail": embed_thumbnail(JPEG),
    "long trailing data": JPEG + bytes(3 * SCAN_WINDOW_BYTES),
    "fill bytes": JPEG[:2] + b"\xff\xff\xff" + JPEG[2:],
    "stray bytes": JPEG.replace(b"\xff\xc0", b"\x00\x00\xff\xc0", 1),
    "200 megapixels": declare_size(JPEG, 16_320, 12_240),
}


@pytest.mark.parametrize("name", ACCEPTED_JPEGS)
def test_jpeg_is_accepted(name):
    assert get_defect(ACCEPTED_JPEGS[name]) is None


def test_end_marker_is_found_across_a_window_boundary():
    scan_bytes = len(JPEG) - JPEG.index(b"\xff\xda") - 14

    assert get_defect(JPEG[:-2] + bytes(SCAN_WINDOW_BYTES - scan_bytes + 1) + JPEG[-2:]) is None


def test_every_truncation_is_refused_despite_a_complete_thumbnail():
    jpeg = embed_thumbnail(encode_image(progressive=True))

    assert {get_defect(jpeg[:size]).reason for size in range(2, len(jpeg))} == {ErrorReason.PHOTO_TRUNCATED}


@pytest.mark.parametrize(("content", "name"), [(encode_image(image_format="PNG"), "PNG"), (HEIC_HEADER, "HEIC")])
def test_other_format_is_refused_by_name(content, name):
    defect = get_defect(content)

    assert defect.reason is ErrorReason.NOT_JPEG
    assert name in defect.detail


def test_pixel_limit_is_read_from_the_header():
    assert get_defect(declare_size(JPEG, 20_000, 11_001)).reason is ErrorReason.TOO_MANY_PIXELS


@pytest.mark.parametrize(
    "content",
    [declare_size(JPEG, 0, 48), b"\xff\xd8\xff\xd9" + bytes(20), b"\xff\xd8" + b"\xff\xfe\x00\x02" * 10_000],
    ids=["zero width", "no frame", "endless segments"],
)
def test_signature_without_an_image_is_refused(content):
    assert get_defect(content).reason is ErrorReason.NOT_JPEG


@given(st.lists(st.sampled_from([b"\xff\xc0", b"\xff\xda", b"\xff", b"\x00\x02"]) | st.binary(max_size=8)))
def test_arbitrary_header_without_an_end_marker_is_refused(parts):
    content = b"\xff\xd8" + b"".join(parts).replace(b"\xd9", b"\xd8")

    assert get_defect(content).status_code == 422
