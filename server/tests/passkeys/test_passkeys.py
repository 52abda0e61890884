from datetime import timedelta

import pytest
from sqlmodel import select

from handseal.base64url import encode_base64url
from handseal.clock import get_utc_now
from handseal.passkeys.models import PasskeyChallengeRow
from tests.support.api import get_json, get_refusal
from tests.support.authenticator import Authenticator
from tests.support.concurrency import run_concurrently

INVALID_PASSKEY = (400, "invalid_passkey")
UNKNOWN_PASSKEY = (400, "unknown_passkey")
ANDROID_FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"
INVALID_ANSWERS = [
    pytest.param("origin", "https://other.example.com", id="wrong origin"),
    pytest.param("origin", ANDROID_ORIGIN, id="unlisted certificate"),
    pytest.param("is_user_verified", False, id="no user verification"),
]


@pytest.fixture
def authenticator():
    return Authenticator()


@pytest.fixture
def passkey(account, authenticator):
    return get_json(authenticator.register(account))


def start_sign_in(client):
    return get_json(client.post("/auth/passkey/options"))


def start_registration(account):
    return get_json(account.send("POST", "/account/passkeys/options"))


def list_passkeys(account):
    return get_json(account.send("GET", "/account/passkeys"))


def test_passkey_signs_in_without_an_address(client, account, authenticator, passkey):
    account.token = get_json(authenticator.sign_in(client))["token"]

    assert get_json(account.send("GET", "/account"))["id"] == account.id


def test_synced_passkey_signs_in_repeatedly_with_count_0(client, authenticator, passkey):
    assert [authenticator.sign_in(client).status_code for _ in range(2)] == [200, 200]


def test_android_origin_follows_from_the_fingerprint(client, context, authenticator, passkey, monkeypatch):
    monkeypatch.setattr(context.settings, "android_certificate_fingerprints", [ANDROID_FINGERPRINT])
    authenticator.origin = ANDROID_ORIGIN

    assert authenticator.sign_in(client).status_code == 200


def test_creation_options_require_a_discoverable_verified_credential(account):
    assert start_registration(account)["authenticatorSelection"] == {
        "residentKey": "required",
        "requireResidentKey": True,
        "userVerification": "required",
    }


def test_creation_options_exclude_registered_credentials(account, authenticator, passkey):
    excluded_ids = [credential["id"] for credential in start_registration(account)["excludeCredentials"]]

    assert excluded_ids == [encode_base64url(authenticator.credential_id)]


def test_list_names_the_provider(account, passkey):
    assert [entry["providerName"] for entry in list_passkeys(account)] == ["Apple Passwords"]


def test_sign_in_records_the_last_use(client, account, authenticator, passkey):
    authenticator.sign_in(client)

    assert list_passkeys(account)[0]["lastUsedAt"] >= passkey["createdAt"]


@pytest.mark.parametrize(("attribute", "value"), INVALID_ANSWERS)
def test_invalid_registration_is_refused(account, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_refusal(authenticator.register(account)) == INVALID_PASSKEY


@pytest.mark.parametrize(("attribute", "value"), INVALID_ANSWERS)
def test_invalid_assertion_is_refused(client, authenticator, passkey, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_refusal(authenticator.sign_in(client)) == INVALID_PASSKEY


def test_signature_of_another_key_is_refused(client, authenticator, passkey):
    authenticator.private_key = Authenticator().private_key

    assert get_refusal(authenticator.sign_in(client)) == INVALID_PASSKEY


def test_assertion_for_another_relying_party_is_refused(client, authenticator, passkey):
    assertion = authenticator.create_assertion(start_sign_in(client) | {"rpId": "other.example.com"})

    assert get_refusal(client.post("/auth/passkey", json=assertion)) == INVALID_PASSKEY


def test_sign_count_must_increase_once_it_is_nonzero(client, authenticator, passkey):
    authenticator.sign_count = 7

    assert [authenticator.sign_in(client).status_code for _ in range(2)] == [200, 400]


def test_user_handle_of_another_account_is_refused(client, other_account, authenticator, passkey):
    authenticator.user_handle = start_registration(other_account)["user"]["id"]

    assert get_refusal(authenticator.sign_in(client)) == UNKNOWN_PASSKEY


def test_concurrent_assertions_use_a_challenge_once(client, authenticator, passkey):
    assertion = authenticator.create_assertion(start_sign_in(client))

    responses = run_concurrently([lambda: client.post("/auth/passkey", json=assertion)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_registration_challenge_works_once(account):
    options = start_registration(account)
    attestations = [Authenticator().create_attestation(options) for _ in range(2)]

    assert [account.send("POST", "/account/passkeys", json=body).status_code for body in attestations] == [201, 400]


def test_challenge_of_another_account_is_refused(account, other_account, authenticator):
    attestation = authenticator.create_attestation(start_registration(account))

    assert get_refusal(other_account.send("POST", "/account/passkeys", json=attestation)) == INVALID_PASSKEY


def test_challenge_expires_after_5_minutes(client, authenticator, passkey, monkeypatch):
    assertion = authenticator.create_assertion(start_sign_in(client))
    monkeypatch.setattr("handseal.passkeys.challenges.get_utc_now", lambda: get_utc_now() + timedelta(minutes=5))

    assert get_refusal(client.post("/auth/passkey", json=assertion)) == INVALID_PASSKEY


def test_maintenance_deletes_expired_challenges(client, context, run_maintenance):
    start_sign_in(client)

    run_maintenance()

    with context.begin_transaction() as session:
        assert session.exec(select(PasskeyChallengeRow)).all() == []


def test_challenges_are_limited_per_client(client, set_limits):
    set_limits(hourly_passkey_challenges_per_client=1)
    start_sign_in(client)

    assert get_refusal(client.post("/auth/passkey/options")) == (429, "too_many_challenges")


def test_passkeys_are_limited_per_account(account, passkey, set_limits):
    set_limits(passkeys_per_account=1)

    assert get_refusal(account.send("POST", "/account/passkeys/options")) == (422, "too_many_passkeys")


def test_credential_of_another_account_cannot_be_registered(other_account, authenticator, passkey):
    assert get_refusal(authenticator.register(other_account)) == INVALID_PASSKEY


def test_oversized_credential_id_is_refused(account, authenticator):
    authenticator.credential_id = bytes(1024)

    assert get_refusal(authenticator.register(account)) == INVALID_PASSKEY


@pytest.mark.parametrize("content", [b"\xff", b"[" * 10_000, b"{}"], ids=len)
@pytest.mark.parametrize("field", ["credentialId", "clientDataJson", "authenticatorData", "signature", "userHandle"])
def test_malformed_assertion_field_is_refused(client, authenticator, passkey, field, content):
    assertion = authenticator.create_assertion(start_sign_in(client)) | {field: encode_base64url(content)}

    assert client.post("/auth/passkey", json=assertion).status_code == 400


def test_removed_passkey_no_longer_signs_in(client, account, authenticator, passkey):
    account.send("DELETE", f"/account/passkeys/{passkey['id']}")

    assert get_refusal(authenticator.sign_in(client)) == UNKNOWN_PASSKEY


def test_account_deletion_removes_passkeys_and_challenges(account, passkey):
    start_registration(account)

    account.send("DELETE", "/account")

    assert account.get_usage()["rowCount"] == 0
