import base64
import json
import re

import pytest
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from hypothesis import given
from hypothesis import strategies as st

from handseal.seals.canonical_json import encode_canonical_json
from handseal.seals.documents import create_slug, format_decimal
from handseal.seals.models import SigningKeyRow
from tests.support.api import DEVICE_TIME, build_acknowledgement, build_item, compute_sha256

SHORT_ESCAPES = {'"': '\\"', "\\": "\\\\", "\b": "\\b", "\f": "\\f", "\n": "\\n", "\r": "\\r", "\t": "\\t"}

json_documents = st.recursive(
    st.none() | st.booleans() | st.integers(-(2**53), 2**53) | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(st.characters(codec="ascii")), children),
    max_leaves=15,
)


def serialize_by_rfc_8785(value):
    """An implementation that shares no code with the product's."""
    match value:
        case None | bool():
            return {None: "null", True: "true", False: "false"}[value]
        case int():
            return str(value)
        case str():
            escapes = (SHORT_ESCAPES.get(char, f"\\u{ord(char):04x}" if char < " " else char) for char in value)
            return f'"{"".join(escapes)}"'
        case list():
            return f"[{','.join(map(serialize_by_rfc_8785, value))}]"
    keys = sorted(value, key=lambda key: key.encode("utf-16-be"))
    return "{" + ",".join(f"{serialize_by_rfc_8785(key)}:{serialize_by_rfc_8785(value[key])}" for key in keys) + "}"


def get_manifest(file):
    return json.loads(file.get_detail()["seal"]["manifest"])


@given(json_documents)
def test_canonical_json_follows_rfc_8785(document):
    assert encode_canonical_json(document) == serialize_by_rfc_8785(document).encode()


@given(st.floats(-180, 180))
def test_coordinate_is_an_exact_decimal_without_an_exponent(coordinate):
    decimal = format_decimal(coordinate)

    assert re.fullmatch(r"-?\d+(\.\d+)?", decimal)
    assert float(decimal) == coordinate


@given(st.text())
def test_slug_is_a_short_ascii_name(text):
    slug = create_slug(text)

    assert re.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", slug)
    assert len(slug) <= 60


@pytest.mark.parametrize(
    ("text", "expected_slug"),
    [("Küche Fußboden", "kuche-fussboden"), ("Entrée Œil-de-bœuf", "entree-oeil-de-boeuf"), ("../浴室", "photo")],
)
def test_slug_transliterates_latin_letters(text, expected_slug):
    assert create_slug(text) == expected_slug


def test_manifest_has_exactly_the_fields_of_version_1(account):
    reading = {"value": "4821.6", "unit": "kWh", "serialNumber": "A1"}
    item = build_item(templateKey="walls", condition="worn", note="Scuff", reading=reading)
    parties = [{"name": "Zoë", "role": "tenant"}]
    file = account.create_file(items=[item], parties=parties, locationEnabled=True, assetDescription="3 rue Haute")
    photo = file.add_photo(headers={"X-Location": "48.85837,-0.0000001,5"})
    file.save_acknowledgement()
    account.buy_product("home")
    detail = file.get_detail()

    manifest = file.seal(expectedRevision=detail["revision"]).json()["manifest"]

    assert manifest == serialize_by_rfc_8785(
        {
            "version": 1,
            "file": {
                "id": file.id,
                "type": "home",
                "context": "move_in",
                "title": "Flat 3B move-in",
                "note": None,
                "assetDescription": "3 rue Haute",
                "parties": parties,
                "language": "en",
                "locationEnabled": True,
                "createdAt": DEVICE_TIME,
                "accountEmail": account.email,
            },
            "items": [
                {
                    "id": item["id"],
                    "order": 0,
                    "zone": "Living room",
                    "label": "Walls",
                    "state": "done",
                    "skipReason": None,
                    "isExtra": False,
                    "condition": "worn",
                    "note": "Scuff",
                    "reading": reading,
                    "baselineItemId": None,
                }
            ],
            "photos": [
                {
                    "id": photo.id,
                    "itemId": item["id"],
                    "archivePath": "photos/001-living-room-walls.jpg",
                    "sha256": compute_sha256(photo.content),
                    "sizeBytes": len(photo.content),
                    "capturedAt": DEVICE_TIME,
                    "location": {"lat": "48.85837", "lng": "-0.0000001", "accuracyM": "5"},
                    "serverReceivedAt": detail["photos"][0]["serverReceivedAt"],
                }
            ],
            "acknowledgements": [
                {key: value for key, value in build_acknowledgement().items() if key != "contentHash"}
            ],
            "baseline": None,
        }
    )


def test_manifest_photos_are_sorted_by_id(account):
    file = account.create_sealed_file(photo_count=5)

    assert [photo["id"] for photo in get_manifest(file)["photos"]] == sorted(file.photo_ids)


def test_archive_paths_follow_the_checklist_and_then_the_capture_time(account):
    file = account.create_file(items=[build_item(order=2, label="Floor"), build_item(order=1)])
    floor_photo = file.add_photo(item_index=1)
    later_photo = file.add_photo(headers={"X-Captured-At": "2027-01-10T10:00:00.000Z"})
    earlier_photo = file.add_photo(headers={"X-Captured-At": "2027-01-10T11:00:00.000+02:00"})
    account.buy_product("home")

    file.seal()

    assert {photo["id"]: photo["archivePath"] for photo in get_manifest(file)["photos"]} == {
        earlier_photo.id: "photos/001-living-room-walls.jpg",
        later_photo.id: "photos/002-living-room-walls.jpg",
        floor_photo.id: "photos/003-living-room-floor.jpg",
    }


def test_manifest_omits_removed_items(account):
    file = account.create_ready_file(items=[build_item(order=0), build_item(order=1)])
    file.update(removedItemIds=[file.item_ids[1]])
    account.buy_product("home")

    file.seal()

    assert [item["id"] for item in get_manifest(file)["items"]] == [file.item_ids[0]]


def test_manifest_holds_the_baseline(account, sealed_file):
    later_file = account.create_sealed_file(baselineFileId=sealed_file.id)

    baseline = get_manifest(later_file)["baseline"]
    assert baseline["fileId"] == sealed_file.id
    assert baseline == later_file.get_detail()["baseline"]


def test_statement_binds_the_manifest_and_the_time(sealed_file):
    seal = sealed_file.get_detail()["seal"]

    assert seal["statement"] == serialize_by_rfc_8785(
        {
            "version": 1,
            "sealId": seal["id"],
            "manifestHash": compute_sha256(seal["manifest"].encode()),
            "photoCount": 1,
            "serverTimestamp": seal["serverTimestamp"],
            "keyId": seal["keyId"],
            "algorithm": "SHA-256 + server signature",
            "signatureAlgorithm": "ECDSA-P256-SHA256",
        }
    )


def test_signature_verifies_with_the_published_key_of_its_id(context, sealed_file):
    seal = sealed_file.get_detail()["seal"]
    with context.begin_transaction() as session:
        public_key_pem = session.get_one(SigningKeyRow, seal["keyId"]).public_key_pem

    public_key = load_pem_public_key(public_key_pem.encode())
    public_key.verify(base64.b64decode(seal["signature"]), seal["statement"].encode(), ec.ECDSA(hashes.SHA256()))
    assert compute_sha256(base64.b64decode("".join(public_key_pem.splitlines()[1:-1])))[:32] == seal["keyId"]


def test_seal_id_is_three_groups_of_crockford_base32(sealed_file):
    assert re.fullmatch(r"([0-9A-HJKMNP-TV-Z]{4}-){2}[0-9A-HJKMNP-TV-Z]{4}", sealed_file.get_detail()["sealId"])
