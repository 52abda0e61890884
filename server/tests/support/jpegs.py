import os
import struct
from io import BytesIO

from PIL import Image

COMMENT_MARKER = b"\xff\xfe"
MAX_COMMENT_BYTES = 60_000


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).convert(mode).save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(padding_bytes=16, size=(64, 48)):
    """Return a decodable JPEG that is unique, because of `padding_bytes` random bytes in comment segments."""
    chunk_sizes = [
        min(MAX_COMMENT_BYTES, padding_bytes - start) for start in range(0, padding_bytes, MAX_COMMENT_BYTES)
    ]
    comments = b"".join(COMMENT_MARKER + struct.pack(">H", count + 2) + os.urandom(count) for count in chunk_sizes)
    jpeg = encode_image(size)
    return jpeg[:2] + comments + jpeg[2:]


def declare_size(jpeg, width, height):
    """Change the size in the frame header of a JPEG from `encode_image`."""
    size_offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:size_offset] + struct.pack(">HH", height, width) + jpeg[size_offset + 4 :]


def get_image_size(jpeg):
    return Image.open(BytesIO(jpeg)).size
