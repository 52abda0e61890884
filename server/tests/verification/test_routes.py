import base64
from io import BytesIO
from zipfile import ZipFile

import pytest
from pydantic import SecretStr

from handseal.base64url import encode_base64url
from handseal.clock import get_utc_now
from handseal.keys import generate_signing_key
from handseal.seals.models import SigningKeyRow
from handseal.seals.signing import Signer
from tests.support.api import compute_sha256, get_json, get_refusal
from tests.support.evidence import download_rendered, scan_cover

INVALID = {"result": "invalid", "seal": None}


@pytest.fixture
def seal(sealed_file):
    return sealed_file.get_detail()["seal"]


@pytest.fixture
def report(sealed_file, fake_renderer):
    return download_rendered(sealed_file, "/pdf").content


@pytest.fixture
def foreign_signer():
    return Signer([SecretStr(generate_signing_key())])


@pytest.fixture
def revoked_signer(context, foreign_signer):
    [(key_id, pem)] = foreign_signer.get_public_key_pems().items()
    now = get_utc_now()
    with context.begin_transaction() as session:
        session.add(SigningKeyRow(key_id=key_id, public_key_pem=pem, created_at=now, revoked_at=now))
    return foreign_signer


def verify_bytes(client, statement, signature):
    body = {"statement": encode_base64url(statement), "signature": encode_base64url(signature)}
    return get_json(client.post("/seals/verify", json=body))


def verify_seal(client, seal):
    return verify_bytes(client, seal["statement"].encode(), base64.b64decode(seal["signature"]))


def sign_again(seal, signer):
    statement = seal["statement"].replace(seal["keyId"], signer.current_key_id).encode()
    return statement, signer.sign_message(signer.current_key_id, statement)


def test_seal_keys_lists_the_signing_key(client, context):
    [(key_id, pem)] = context.signer.get_public_key_pems().items()

    assert {"keyId": key_id, "publicKeyPem": pem, "revokedAt": None} in get_json(client.get("/seal-keys"))


def test_seal_keys_keeps_a_revoked_key(client, revoked_signer):
    keys_by_id = {key["keyId"]: key for key in get_json(client.get("/seal-keys"))}

    assert keys_by_id[revoked_signer.current_key_id]["revokedAt"].endswith("Z")


def test_genuine_seal_is_valid_and_reveals_only_its_statement(client, seal):
    public_fields = {
        name: seal[name] for name in ("manifestHash", "serverTimestamp", "keyId", "algorithm", "signature")
    }

    expected_seal = {"sealId": seal["id"], "photoCount": 1, **public_fields}
    assert verify_seal(client, seal) == {"result": "valid", "seal": expected_seal}


def test_link_scanned_from_the_report_is_valid(client, sealed_file):
    [link] = scan_cover(download_rendered(sealed_file, "/pdf").content)
    statement, signature = link.removeprefix("https://handseal.example.com/verify#").split(".")

    response = client.post("/seals/verify", json={"statement": statement, "signature": signature})

    assert get_json(response)["result"] == "valid"


def test_seal_stays_valid_after_the_account_is_deleted(client, account, seal):
    account.send("DELETE", "/account").raise_for_status()

    assert verify_seal(client, seal)["result"] == "valid"


def test_changed_statement_is_invalid(client, seal):
    seal["statement"] = seal["statement"].replace('"photoCount":1', '"photoCount":2')

    assert verify_seal(client, seal) == INVALID


def test_seal_signed_with_an_unknown_key_is_invalid(client, seal, foreign_signer):
    assert verify_bytes(client, *sign_again(seal, foreign_signer)) == INVALID


def test_seal_signed_with_a_revoked_key_is_not_plainly_valid(client, seal, revoked_signer):
    assert verify_bytes(client, *sign_again(seal, revoked_signer))["result"] == "revoked_key"


def test_signed_report_statement_is_not_a_seal(client, sealed_file, fake_renderer):
    archive = ZipFile(BytesIO(download_rendered(sealed_file, "/archive").content))

    assert verify_bytes(client, archive.read("report.json"), archive.read("report.sig")) == INVALID


@pytest.mark.parametrize("field", ["statement", "signature"])
@pytest.mark.parametrize("text", ["", "A", "not base64", "é", "W10", "_____w"])
def test_malformed_link_part_is_invalid(client, seal, field, text):
    body = {"statement": encode_base64url(seal["statement"].encode()), "signature": seal["signature"], field: text}

    assert get_json(client.post("/seals/verify", json=body)) == INVALID


def test_report_hash_finds_its_seal(client, seal, report):
    assert get_json(client.get(f"/reports/{compute_sha256(report)}")) == verify_seal(client, seal)


def test_altered_report_has_no_record(client, report):
    assert get_refusal(client.get(f"/reports/{compute_sha256(report + b' ')}")) == (404, "not_found")


def test_report_of_a_deleted_file_has_no_record(client, sealed_file, report):
    sealed_file.send("DELETE").raise_for_status()

    assert get_refusal(client.get(f"/reports/{compute_sha256(report)}")) == (404, "not_found")
