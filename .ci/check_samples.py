"""Seals sample photos through the API, and checks the originals, the report and the archive that come back.

Usage: check_samples.py SAMPLES_DIRECTORY VERIFY_ARCHIVE_PATH [--output-directory DIRECTORY]

SAMPLES_DIRECTORY holds `*.jpg` files, which must be accepted, and `*.png` and `*.heic` files, which must be refused.
VERIFY_ARCHIVE_PATH is an independent verifier that takes an archive and a trusted public key.
`DATABASE_URL` names the MySQL server, on which a database is created and dropped.
"""

import argparse
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import pypdfium2
from fastapi.testclient import TestClient
from PIL import Image, ImageChops, ImageOps, ImageStat
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE

ROOT_DIRECTORY = Path(__file__).resolve().parent.parent
sys.path[:0] = [str(ROOT_DIRECTORY / "server"), str(ROOT_DIRECTORY / "dev/server")]

from stand_in_server.app import create_stand_in_app, create_stand_in_settings  # noqa: E402
from stand_in_server.stand_ins import StandIns  # noqa: E402
from tests.support.api import File, build_item, compute_sha256, get_json, sign_in  # noqa: E402
from tests.support.database import create_temporary_database  # noqa: E402
from tests.support.evidence import download_rendered  # noqa: E402

REFUSED_FORMATS_BY_SUFFIX = {".png": "PNG", ".heic": "HEIC"}
COMPARISON_SIZE = (32, 32)
ASPECT_RATIO_TOLERANCE = 0.01


class CheckError(Exception):
    pass


@contextmanager
def start_server(data_directory: Path) -> Iterator[TestClient]:
    with create_temporary_database() as database_url:
        settings = create_stand_in_settings(database_url, "https://handseal.example.com", data_directory)
        with TestClient(create_stand_in_app(settings, StandIns(data_directory))) as client:
            yield client


def check_refusal(file: File, path: Path) -> None:
    body = file.build_photo(path.read_bytes()).upload().json()
    if body.get("reason") != "not_jpeg" or REFUSED_FORMATS_BY_SUFFIX[path.suffix] not in body["message"]:
        raise CheckError(f"{path.name} was not refused by name: {body}")


def render_printed_photos(pdf: bytes, sha256s: list[str]) -> dict[str, Image.Image]:
    """Return each photo by its hash, cut from the rendered page on which that hash is printed."""
    photos = {}
    for page in pypdfium2.PdfDocument(pdf):
        text = page.get_textpage().get_text_range()
        page_hashes = sorted((sha256 for sha256 in sha256s if sha256 in text), key=text.index)
        if not page_hashes:
            continue
        bounds = [image.get_bounds() for image in page.get_objects([FPDF_PAGEOBJ_IMAGE])]
        bounds.sort(key=lambda box: box[3], reverse=True)
        page_image, page_height = page.render(scale=2).to_pil(), page.get_height()
        for sha256, (left, bottom, right, top) in zip(page_hashes, bounds, strict=True):
            box = (left, page_height - top, right, page_height - bottom)
            photos[sha256] = page_image.crop([2 * edge for edge in box])
    return photos


def measure_difference(first: Image.Image, second: Image.Image) -> float:
    first, second = (ImageOps.autocontrast(image.convert("L").resize(COMPARISON_SIZE)) for image in (first, second))
    return ImageStat.Stat(ImageChops.difference(first, second)).mean[0]


def check_upright(path: Path, printed: Image.Image | None) -> None:
    if printed is None:
        raise CheckError(f"The hash of {path.name} is not in the report")
    expected = ImageOps.exif_transpose(Image.open(path))
    if abs(printed.width / printed.height / (expected.width / expected.height) - 1) > ASPECT_RATIO_TOLERANCE:
        raise CheckError(f"{path.name} of size={expected.size} is printed at size={printed.size}")
    upright_difference = measure_difference(printed, expected)
    for transpose in Image.Transpose:
        if measure_difference(printed, expected.transpose(transpose)) < upright_difference:
            raise CheckError(f"{path.name} is printed with {transpose.name}")


def check_samples(client: TestClient, samples_directory: Path, verifier_path: Path, output_directory: Path) -> None:
    jpeg_paths = sorted(samples_directory.rglob("*.jpg"))
    refused_paths = sorted(path for path in samples_directory.rglob("*") if path.suffix in REFUSED_FORMATS_BY_SUFFIX)
    if not jpeg_paths or not refused_paths:
        raise CheckError(f"{samples_directory} needs both JPEG samples and samples to refuse")

    account = sign_in(client)
    items = [build_item(zone="Samples", label=path.name, order=index) for index, path in enumerate(jpeg_paths)]
    file = account.create_file(title="Sample photos", items=items)
    for path in refused_paths:
        check_refusal(file, path)
    photos = [file.add_photo(path.read_bytes(), index) for index, path in enumerate(jpeg_paths)]
    account.buy_product("home")
    seal = get_json(file.seal())

    pdf = download_rendered(file, "/pdf").content
    (output_directory / "report.pdf").write_bytes(pdf)
    printed_photos = render_printed_photos(pdf, [compute_sha256(photo.content) for photo in photos])
    for path, photo in zip(jpeg_paths, photos, strict=True):
        if photo.send("GET").content != photo.content:
            raise CheckError(f"{path.name} came back with other bytes")
        check_upright(path, printed_photos.get(compute_sha256(photo.content)))

    archive_path, key_path = output_directory / "evidence.zip", output_directory / "published-key.pem"
    archive_path.write_bytes(download_rendered(file, "/archive").content)
    [key] = [key for key in get_json(client.get("/seal-keys")) if key["keyId"] == seal["keyId"]]
    key_path.write_text(key["publicKeyPem"])
    subprocess.run([verifier_path, archive_path, key_path], check=True)
    print(
        f"{len(jpeg_paths)} JPEGs were sealed unchanged and printed upright; {len(refused_paths)} others were refused"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__, formatter_class=argparse.RawDescriptionHelpFormatter)
    parser.add_argument("samples_directory", type=Path)
    parser.add_argument("verify_archive_path", type=Path)
    parser.add_argument("--output-directory", type=Path, help="an existing directory that keeps the report and archive")
    arguments = parser.parse_args()
    with TemporaryDirectory() as data_directory, start_server(Path(data_directory)) as client:
        output_directory = arguments.output_directory or Path(data_directory)
        check_samples(client, arguments.samples_directory, arguments.verify_archive_path.resolve(), output_directory)


if __name__ == "__main__":
    main()
