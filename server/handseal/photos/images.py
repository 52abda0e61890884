"""Reduced copies of a photo, for the app's grids and for the report."""

import struct
from contextlib import nullcontext
from io import BytesIO
from threading import Lock

from PIL import ExifTags, Image, ImageCms
from PIL.JpegImagePlugin import JpegImageFile

THUMBNAIL_SIDE = 480
PREVIEW_SIDE = 1280
LARGE_SIDE = 2048

JPEG_QUALITY = 70

# libjpeg holds every coefficient of a progressive JPEG in memory, 2 bytes a sample, at any output scale.
MAX_PROGRESSIVE_SAMPLE_COUNT = 200_000_000
PROGRESSIVE_DECODING_LOCK = Lock()

# libjpeg decodes at 1/2, 1/4 or 1/8 scale. Half of a 12-megapixel photo is just under LARGE_SIDE, and accepting that
# size is twice as fast as decoding all of it.
MIN_SIZE_RATIO = 0.97

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB"))

TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class UndecodableImageError(Exception):
    """The bytes cannot be decoded as a JPEG within the memory limit."""


def create_rendition(original: bytes, max_side: int) -> bytes:
    """Return an upright sRGB JPEG without metadata whose long side is at most max_side pixels."""
    try:
        # Image.open would refuse a 200-megapixel photo, which draft() decodes at a fraction of its size.
        source = JpegImageFile(BytesIO(original))
        image = decode_reduced(source, max_side)
    except (OSError, SyntaxError, ValueError) as error:
        raise UndecodableImageError(f"cannot decode the JPEG of {len(original)} bytes: {error}") from error

    image = convert_to_srgb(image, source.info.get("icc_profile"))
    if (transpose := get_transpose(source)) is not None:
        image = image.transpose(transpose)

    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_reduced(source: JpegImageFile, max_side: int) -> Image.Image:
    is_progressive = source.info.get("progressive")
    sample_count = source.width * source.height * len(source.getbands())
    if is_progressive and sample_count > MAX_PROGRESSIVE_SAMPLE_COUNT:
        raise ValueError(f"progressive sample_count={sample_count} exceeds {MAX_PROGRESSIVE_SAMPLE_COUNT}")

    source.draft(None, fit_size(source.size, max_side * MIN_SIZE_RATIO))
    with PROGRESSIVE_DECODING_LOCK if is_progressive else nullcontext():
        source.load()
    return source.resize(fit_size(source.size, max_side), Image.Resampling.BICUBIC)


def fit_size(size: tuple[int, int], max_side: float) -> tuple[int, int]:
    width, height = size
    scale = min(1, max_side / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(BytesIO(icc_profile), SRGB_PROFILE, image.mode, "RGB")
    except ImageCms.PyCMSError:
        # Viewers ignore a profile that is corrupt or made for another colour space.
        return image.convert("RGB")
    return transform.apply(image)


def get_transpose(source: JpegImageFile) -> Image.Transpose | None:
    try:
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
    except (OSError, SyntaxError, ValueError, struct.error):
        # Viewers show a photo with corrupt EXIF as it is stored.
        return None
    return TRANSPOSE_BY_ORIENTATION.get(orientation)
