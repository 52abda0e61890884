"""Builds manifests without a database, and renders them."""

from datetime import UTC, datetime
from io import BytesIO

from handseal.reports.rendering import render_report
from handseal.seals.canonical_json import encode_canonical_json
from handseal.seals.documents import encode_seal_statement
from tests.support.api import compute_sha256, generate_id
from tests.support.jpegs import encode_image

PUBLIC_URL = "https://handseal.example.com"
SEAL_ID = "7K2M-94QD-X1B8"
SIGNATURE = bytes(range(72))


def build_reading(value, unit="kWh", serial_number=None):
    return {"value": value, "unit": unit, "serialNumber": serial_number}


def build_item(**fields):
    return {
        "id": generate_id(),
        "order": 0,
        "zone": "Living room",
        "label": "Walls",
        "state": "done",
        "skipReason": None,
        "isExtra": False,
        "condition": None,
        "note": None,
        "reading": None,
        "baselineItemId": None,
    } | fields


def build_photo(item, number=1, **fields):
    photo_id = generate_id()
    return {
        "id": photo_id,
        "itemId": item["id"],
        "archivePath": f"photos/{number:03}-living-room-walls.jpg",
        "sha256": compute_sha256(photo_id.encode()),
        "sizeBytes": 1,
        "capturedAt": "2027-01-08T16:52:10.000+01:00",
        "location": None,
        "serverReceivedAt": "2027-01-08T15:52:16.000Z",
    } | fields


def build_manifest(items=None, *, photos=None, acknowledgements=(), baseline=None, **file_fields):
    """Unless `photos` is given, each done item gets one photo."""
    items = items or [build_item()]
    done_items = [item for item in items if item["state"] == "done"]
    file = {
        "id": generate_id(),
        "type": "home",
        "context": "move_out",
        "title": "Flat 3B move-out",
        "note": None,
        "assetDescription": None,
        "parties": [],
        "language": "en",
        "locationEnabled": False,
        "createdAt": "2027-01-08T16:40:00.000+01:00",
        "accountEmail": "tenant@example.com",
    }
    return {
        "version": 1,
        "file": file | file_fields,
        "items": items,
        "photos": photos or [build_photo(item, number) for number, item in enumerate(done_items, start=1)],
        "acknowledgements": list(acknowledgements),
        "baseline": baseline,
    }


def build_linked_manifest(before_fields, after_fields, **file_fields):
    """Return a manifest whose one item is linked to the one item of a baseline."""
    before = build_item(**before_fields)
    baseline = {
        "fileId": generate_id(),
        "title": "Flat 3B move-in",
        "context": "move_in",
        "sealId": "2D4F-6H8K-0M1N",
        "manifestHash": "b" * 64,
        "serverTimestamp": "2026-01-12T09:41:07.000Z",
        "items": [before | {"photos": [build_photo(before)]}],
    }
    return build_manifest([build_item(baselineItemId=before["id"], **after_fields)], baseline=baseline, **file_fields)


def get_manifest_hash(manifest):
    return compute_sha256(encode_canonical_json(manifest))


def build_statement(manifest):
    return encode_seal_statement(
        seal_id=SEAL_ID,
        manifest_hash=get_manifest_hash(manifest),
        photo_count=len(manifest["photos"]),
        server_timestamp=datetime(2027, 1, 8, 16, 20, 33, tzinfo=UTC),
        key_id="c" * 32,
    )


def render_manifest(manifest, load_image=lambda request: encode_image((48, 64))):
    output = BytesIO()
    render_report(
        manifest_bytes=encode_canonical_json(manifest),
        statement_bytes=build_statement(manifest),
        signature=SIGNATURE,
        public_url=PUBLIC_URL,
        load_image=load_image,
        output=output,
    )
    return output.getvalue()
