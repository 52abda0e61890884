import subprocess
import sys
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from handseal.photos.images import LARGE_SIDE, PREVIEW_SIDE, UndecodableImageError, create_rendition
from tests.support.jpegs import declare_size, encode_image

RED, GREEN, BLUE, WHITE = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 255)

CREATE_RENDITION = """
import sys
from handseal.photos.images import LARGE_SIDE, create_rendition
create_rendition(sys.stdin.buffer.read(), LARGE_SIDE)
"""
# On Linux a process inherits the peak memory of its parent, so a small process stands between pytest and the work.
PRINT_PEAK_MEGABYTES = f"""
import resource, subprocess, sys
subprocess.run([sys.executable, "-c", {CREATE_RENDITION!r}], check=True)
print(resource.getrusage(resource.RUSAGE_CHILDREN).ru_maxrss / (2**20 if sys.platform == "darwin" else 2**10))
"""


def encode_jpeg(image, **options):
    output = BytesIO()
    image.save(output, "JPEG", **options)
    return output.getvalue()


def decode_rendition(original, max_side=PREVIEW_SIDE):
    return Image.open(BytesIO(create_rendition(original, max_side)))


def build_quadrants():
    image = Image.new("RGB", (2, 2))
    image.putdata([RED, GREEN, BLUE, WHITE])
    return image.resize((96, 64), Image.Resampling.NEAREST)


def get_quadrant_channels(image):
    return list(image.resize((2, 2), Image.Resampling.NEAREST).tobytes())


def build_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


def build_profile_with_red_and_blue_swapped():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return srgb.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")


@pytest.mark.parametrize("orientation", range(1, 9))
def test_rendition_is_upright(orientation):
    original = encode_jpeg(build_quadrants(), exif=build_exif(Orientation=orientation))
    expected = ImageOps.exif_transpose(Image.open(BytesIO(original)))

    rendition = decode_rendition(original)

    assert rendition.size == expected.size
    assert get_quadrant_channels(rendition) == pytest.approx(get_quadrant_channels(expected), abs=12)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1280, 960)), ((1500, 3000), (640, 1280)), ((300, 200), (300, 200)), ((6000, 2), (1280, 1))],
)
def test_rendition_fits_max_side_at_the_original_aspect_ratio(size, expected_size):
    assert decode_rendition(encode_image(size)).size == expected_size


@pytest.mark.parametrize(("size", "expected_size"), [((4032, 3024), (2016, 1512)), ((3600, 2700), (2048, 1536))])
def test_large_rendition_is_the_half_size_only_within_3_percent_of_max_side(size, expected_size):
    assert decode_rendition(encode_image(size), LARGE_SIDE).size == expected_size


def test_rendition_has_no_metadata():
    secret = "private-metadata"
    original = encode_jpeg(build_quadrants(), exif=build_exif(Artist=secret), comment=secret, xmp=secret.encode())

    assert secret.encode() not in create_rendition(original, PREVIEW_SIDE)


def test_rendition_converts_an_icc_profile_to_srgb():
    original = encode_jpeg(Image.new("RGB", (32, 32), RED), icc_profile=build_profile_with_red_and_blue_swapped())

    rendition = decode_rendition(original)

    assert rendition.getpixel((8, 8)) == pytest.approx(BLUE, abs=12)
    assert "icc_profile" not in rendition.info


def test_rendition_converts_cmyk_to_rgb():
    original = encode_jpeg(Image.new("CMYK", (32, 32), (0, 255, 255, 0)))

    assert decode_rendition(original).getpixel((8, 8)) == pytest.approx(RED, abs=12)


@pytest.mark.parametrize(
    "metadata",
    [{"icc_profile": b"corrupt" * 40}, {"exif": b"Exif\0\0corrupt"}, {"exif": b"Exif\0\0MM\0*"}],
    ids=["icc profile", "exif signature", "truncated exif"],
)
def test_rendition_ignores_corrupt_metadata(metadata):
    # Without a resolution, Pillow reads the EXIF data when it opens the image, and discards the error itself.
    original = encode_jpeg(Image.new("RGB", (32, 32), RED), dpi=(72, 72), **metadata)

    assert decode_rendition(original).getpixel((8, 8)) == pytest.approx(RED, abs=12)


@pytest.mark.parametrize(
    "original", [b"", encode_image(image_format="PNG"), encode_image((640, 480))[:1500]], ids=["empty", "png", "cut"]
)
def test_undecodable_bytes_raise(original):
    with pytest.raises(UndecodableImageError):
        create_rendition(original, PREVIEW_SIDE)


def test_progressive_jpeg_beyond_the_memory_limit_is_not_decoded():
    frame_header = b"\xff\xc2\x00\x11\x08"
    original = encode_image((64, 48), progressive=True).replace(
        frame_header + b"\x00\x30\x00\x40", frame_header + b"\x30\x00\x40\x00"
    )

    with pytest.raises(UndecodableImageError, match="progressive"):
        create_rendition(original, PREVIEW_SIDE)


def test_200_megapixel_photo_is_reduced_in_bounded_memory():
    # libjpeg decodes the rows for which a complete file has no data as grey, in the same memory as real ones.
    original = declare_size(encode_image(), 16_320, 12_240)

    process = subprocess.run(
        [sys.executable, "-c", PRINT_PEAK_MEGABYTES], input=original, capture_output=True, check=True
    )

    assert float(process.stdout) < 200
