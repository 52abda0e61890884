"""Encodes the signed documents."""

import hashlib
import re
import unicodedata
from datetime import datetime
from decimal import Decimal

from handseal.files.schemas import FileDetail, Item
from handseal.photos.schemas import Location, Photo
from handseal.seals.canonical_json import encode_canonical_json
from handseal.seals.manifest import Manifest, ManifestFile, ManifestPhoto, SealStatement
from handseal.seals.signing import SEAL_ALGORITHM, SIGNATURE_ALGORITHM

FORMAT_VERSION = 1

MIN_PHOTO_NUMBER_WIDTH = 3
MAX_SLUG_LENGTH = 60
# Letters that Unicode does not decompose into ASCII.
LETTER_REPLACEMENTS = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "ł": "l"})


def encode_manifest(file: FileDetail, account_email: str) -> bytes:
    archive_paths = assign_archive_paths(file.items, file.photos)
    manifest = Manifest(
        version=FORMAT_VERSION,
        file=ManifestFile(**dict(file), account_email=account_email),
        items=file.items,
        photos=[
            create_manifest_photo(photo, archive_paths[photo.id])
            for photo in sorted(file.photos, key=lambda photo: photo.id)
        ],
        acknowledgements=file.acknowledgements,
        baseline=file.baseline,
    )
    return encode_canonical_json(manifest.model_dump(mode="json"))


def encode_seal_statement(
    *, seal_id: str, manifest_hash: str, photo_count: int, server_timestamp: datetime, key_id: str
) -> bytes:
    statement = SealStatement(
        version=FORMAT_VERSION,
        seal_id=seal_id,
        manifest_hash=manifest_hash,
        photo_count=photo_count,
        server_timestamp=server_timestamp,
        key_id=key_id,
        algorithm=SEAL_ALGORITHM,
        signature_algorithm=SIGNATURE_ALGORITHM,
    )
    return encode_canonical_json(statement.model_dump(mode="json"))


def encode_report_statement(seal_statement: bytes, report_sha256: str) -> bytes:
    seal_sha256 = hashlib.sha256(seal_statement).hexdigest()
    return encode_canonical_json({"version": FORMAT_VERSION, "sealSha256": seal_sha256, "reportSha256": report_sha256})


def create_manifest_photo(photo: Photo, archive_path: str) -> ManifestPhoto:
    location = dump_location(photo.location) if photo.location else None
    return ManifestPhoto.model_validate(dict(photo, archive_path=archive_path, location=location))


def dump_location(location: Location) -> dict[str, str | None]:
    return {name: None if value is None else format_decimal(value) for name, value in location.model_dump().items()}


def format_decimal(number: float) -> str:
    """Return the shortest decimal that reads back as `number`, without an exponent."""
    return f"{Decimal(repr(number)):f}".removesuffix(".0")


def assign_archive_paths(items: list[Item], photos: list[Photo]) -> dict[str, str]:
    """Return each photo's path by its id, numbered in checklist order and then in the order of `photos`."""
    item_indexes = {item.id: index for index, item in enumerate(items)}
    number_width = max(MIN_PHOTO_NUMBER_WIDTH, len(str(len(photos))))
    archive_paths = {}
    for number, photo in enumerate(sorted(photos, key=lambda photo: item_indexes[photo.item_id]), start=1):
        item = items[item_indexes[photo.item_id]]
        archive_paths[photo.id] = f"photos/{number:0{number_width}}-{create_slug(f'{item.zone} {item.label}')}.jpg"
    return archive_paths


def create_slug(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_REPLACEMENTS)
    unaccented_text = "".join(character for character in decomposed_text if not unicodedata.combining(character))
    return "-".join(re.findall("[a-z0-9]+", unaccented_text))[:MAX_SLUG_LENGTH].rstrip("-") or "photo"
