import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from handseal.schemas import WHITESPACE
from tests.support.api import build_acknowledgement, build_file, build_item, generate_id, get_refusal

INVALID_REQUEST = (422, "invalid_request")
JSON_HEADERS = {"Content-Type": "application/json"}
ITEM = build_item(id="7d444840-9dc0-41d2-b245-5ffdce74fad2")
HOSTILE_VALUES = ["\ud800", "a\x00b", "x" * 30_000, "", 10**30, -(10**30), float("nan"), float("inf"), None, [[]], {}]

user_text = st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=60).filter(
    lambda text: text.strip(WHITESPACE)
)


def send_json(sender, method, path, body):
    """Unlike the `json` option of httpx, this can send NaN and lone surrogates."""
    return sender.send(method, path, content=json.dumps(body), headers=JSON_HEADERS)


def generate_mutations(value):
    """Yield a copy of `value` for each combination of one nested field and one hostile value."""
    yield from HOSTILE_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in generate_mutations(value[0]))


FULL_ITEM = build_item(
    skipReason="No access",
    templateKey="walls",
    condition="good",
    note="Scuff",
    reading={"value": "1", "unit": "kWh", "serialNumber": "A1"},
    baselineItemId=generate_id(),
)
FILE_FIELDS = {
    "note": "Note",
    "assetDescription": "Flat",
    "language": "de",
    "parties": [{"name": "A", "role": "agent"}],
}
PASSKEY_FIELDS = ["credentialId", "clientDataJson"]
VALID_REQUESTS = [
    ("POST", "/auth/code", {"email": "mutation@example.com", "language": "en"}),
    ("POST", "/auth/verify", {"email": "mutation@example.com", "code": "123456"}),
    ("POST", "/auth/passkey", dict.fromkeys([*PASSKEY_FIELDS, "authenticatorData", "signature", "userHandle"], "e30")),
    ("POST", "/account/passkeys", dict.fromkeys([*PASSKEY_FIELDS, "attestationObject"], "e30")),
    ("POST", "/account/email/code", {"email": "mutation@example.com", "language": "en"}),
    ("PUT", "/account/email", {"email": "mutation@example.com", "code": "123456", "language": "en"}),
    ("POST", "/account/deletion/code", {"email": "mutation@example.com", "language": "en"}),
    ("POST", "/account/deletion", {"email": "mutation@example.com", "code": "123456"}),
    ("PATCH", "/account", {"locationDefault": "on"}),
    ("POST", "/files", build_file(**FILE_FIELDS, items=[FULL_ITEM], baselineFileId=generate_id())),
    ("PATCH", "/files/{id}", {"title": "T", **FILE_FIELDS, "items": [FULL_ITEM], "removedItemIds": [generate_id()]}),
    ("PUT", f"/files/{{id}}/acknowledgements/{generate_id()}", build_acknowledgement()),
    ("POST", "/files/{id}/seal", {"photoIds": [generate_id()], "expectedRevision": 1}),
    ("POST", "/purchases", {"store": "app_store", "receipt": "receipt"}),
]


@pytest.mark.parametrize(
    ("method", "path", "body"), VALID_REQUESTS, ids=lambda value: value[:24] if isinstance(value, str) else ""
)
def test_no_hostile_value_in_any_field_causes_a_server_error(account, ready_file, method, path, body):
    for mutation in generate_mutations(body):
        # A known file id would return early, before the mutated field is stored.
        is_new_file = isinstance(mutation, dict) and "id" in body and mutation.get("id") == body["id"]
        sent_body = mutation | {"id": generate_id()} if is_new_file else mutation

        response = send_json(account, method, path.format(id=ready_file.id), sent_body)

        assert response.is_success or (response.is_client_error and response.json()["reason"]), ascii(mutation)[:900]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "\ud800"},
        {"title": "a\x00b"},
        {"title": "  "},
        {"title": "x" * 81},
        {"id": ITEM["id"].upper()},
        {"createdAt": "2027-01-10T10:12:44"},
        {"createdAt": "2027-02-30T10:12:44Z"},
        {"createdAt": "0001-01-01T00:00:00+14:00"},
        {"createdAt": "2027-01-10T10:12:44+24:00"},
        {"items": [ITEM, ITEM]},
        {"items": [build_item(order=2**31)]},
        {"items": [build_item(reading={"value": "4821,6", "unit": "kWh", "serialNumber": None})]},
        {"parties": [{"name": "A", "role": "agent"}] * 11},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_file_is_refused(account, fields):
    assert get_refusal(send_json(account, "POST", "/files", build_file(**fields))) == INVALID_REQUEST


@pytest.mark.parametrize("fields", [{"title": None}, {"language": None}, {"items": [{"id": ITEM["id"], "zone": None}]}])
def test_required_field_cannot_be_cleared(draft_file, fields):
    assert get_refusal(draft_file.update(**fields)) == INVALID_REQUEST


def test_duplicate_photo_ids_are_refused(ready_file):
    assert get_refusal(ready_file.seal(photoIds=ready_file.photo_ids * 2)) == INVALID_REQUEST


@pytest.mark.parametrize("body", [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000], ids=len)
def test_malformed_json_is_refused(account, body):
    response = account.send("POST", "/files", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json()["reason"] == "invalid_request"


def test_body_past_1_megabyte_is_refused(account):
    response = account.send("POST", "/files", json=build_file(note="x" * 1024 * 1024))

    assert get_refusal(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "query",
    ["limit=0", "limit=1e99", "cursor=", "cursor=%00", "cursor=%ed%a0%80", f"cursor=9999-99-99T0:0:0.0Z_{ITEM['id']}"],
)
def test_invalid_list_parameter_is_refused(account, query):
    assert get_refusal(account.send("GET", f"/files?{query}")) == INVALID_REQUEST


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("X-Sha256", "abc"),
        ("X-Item-Id", "' OR 1=1"),
        ("X-Captured-At", "yesterday"),
        *[("X-Location", value) for value in ("nan,0", "0,inf", "91,0", "0,181", "1", "1,2,nan", "1,2,3,4", "a,b")],
        *[
            ("Content-Range", value)
            for value in ("bytes */9", "bytes 5-4/5", "bytes 0-4/9", "bytes 0-0/" + "9" * 5_000)
        ],
        ("Content-Range", "bytes 0-8/9"),
    ],
    ids=lambda value: value[:16],
)
def test_invalid_upload_header_is_refused(draft_file, name, value):
    assert get_refusal(draft_file.build_photo().upload({name: value})) == INVALID_REQUEST


@pytest.mark.parametrize("file_id", ["1", "%00", "%F0%9F%94%91", f"{ITEM['id']}%0A", f"{ITEM['id']}%20"])
def test_malformed_path_id_is_refused(account, file_id):
    assert get_refusal(account.send("GET", f"/files/{file_id}")) == INVALID_REQUEST


def test_unknown_route_has_a_reason(client):
    assert get_refusal(client.get("/unknown")) == (404, "not_found")


@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(text=user_text)
def test_user_text_reaches_the_manifest_unchanged_but_trimmed(account, text):
    item = build_item(label=text, note=text, reading={"value": None, "unit": "", "serialNumber": text})

    file = account.create_sealed_file(title=text, parties=[{"name": text, "role": "tenant"}], items=[item])

    manifest = json.loads(file.get_detail()["seal"]["manifest"])
    [sealed_item] = manifest["items"]
    assert {
        manifest["file"]["title"],
        manifest["file"]["parties"][0]["name"],
        sealed_item["label"],
        sealed_item["note"],
        sealed_item["reading"]["serialNumber"],
    } == {text.strip(WHITESPACE)}
