"""Version 1 of the signed documents. Their keys are listed here, so that a new API field cannot change the format."""

import hashlib
import re
import unicodedata
from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from typing import Any

from handseal.clock import format_server_time
from handseal.files.schemas import FileDetail, Item
from handseal.photos.schemas import Location, Photo
from handseal.schemas import ApiModel
from handseal.seals.canonical_json import encode_canonical_json
from handseal.seals.signing import SEAL_ALGORITHM, SIGNATURE_ALGORITHM

FORMAT_VERSION = 1
FILE_FIELDS = (
    "id",
    "type",
    "context",
    "title",
    "note",
    "asset_description",
    "parties",
    "language",
    "location_enabled",
    "created_at",
)
ITEM_FIELDS = (
    "id",
    "order",
    "zone",
    "label",
    "state",
    "skip_reason",
    "is_extra",
    "condition",
    "note",
    "reading",
    "baseline_item_id",
)
PHOTO_FIELDS = ("id", "item_id", "sha256", "size_bytes", "captured_at", "server_received_at")
ACKNOWLEDGEMENT_FIELDS = ("name", "role", "outcome", "remarks", "signature_svg_path", "photo_count", "recorded_at")

MIN_PHOTO_NUMBER_WIDTH = 3
MAX_SLUG_LENGTH = 60
# Letters that Unicode does not decompose into ASCII.
LETTER_REPLACEMENTS = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "ł": "l"})


def encode_manifest(file: FileDetail, account_email: str) -> bytes:
    archive_paths = assign_archive_paths(file.items, file.photos)
    return encode_canonical_json(
        {
            "version": FORMAT_VERSION,
            "file": {**dump_fields(file, FILE_FIELDS), "accountEmail": account_email},
            "items": [dump_fields(item, ITEM_FIELDS) for item in file.items],
            "photos": [
                {
                    **dump_fields(photo, PHOTO_FIELDS),
                    "archivePath": archive_paths[photo.id],
                    "location": dump_location(photo.location) if photo.location else None,
                }
                for photo in sorted(file.photos, key=lambda photo: photo.id)
            ],
            "acknowledgements": [dump_fields(entry, ACKNOWLEDGEMENT_FIELDS) for entry in file.acknowledgements],
            "baseline": file.baseline.model_dump(mode="json") if file.baseline else None,
        }
    )


def encode_seal_statement(
    *, seal_id: str, manifest_hash: str, photo_count: int, server_timestamp: datetime, key_id: str
) -> bytes:
    return encode_canonical_json(
        {
            "version": FORMAT_VERSION,
            "sealId": seal_id,
            "manifestHash": manifest_hash,
            "photoCount": photo_count,
            "serverTimestamp": format_server_time(server_timestamp),
            "keyId": key_id,
            "algorithm": SEAL_ALGORITHM,
            "signatureAlgorithm": SIGNATURE_ALGORITHM,
        }
    )


def encode_report_statement(seal_statement: bytes, report_sha256: str) -> bytes:
    seal_sha256 = hashlib.sha256(seal_statement).hexdigest()
    return encode_canonical_json({"version": FORMAT_VERSION, "sealSha256": seal_sha256, "reportSha256": report_sha256})


def dump_fields(model: ApiModel, field_names: Iterable[str]) -> dict[str, Any]:
    return model.model_dump(mode="json", include=set(field_names))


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
