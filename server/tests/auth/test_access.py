"""Calls every route of the OpenAPI document, so that a new route is covered without a new test."""

import pytest

from handseal.app import create_api
from tests.support.api import build_acknowledgement, build_file, generate_id, get_json, get_refusal, sign_in
from tests.support.authenticator import Authenticator

PUBLIC_OPERATION_IDS = {
    "requestCode",
    "verifyCode",
    "startPasskeySignIn",
    "signInWithPasskey",
    "requestDeletionCode",
    "deleteAccountWithCode",
    "getHealth",
}
PUBLIC_TAG = "verification"
PRIVATE_ROUTES = [
    pytest.param(method.upper(), path, id=operation["operationId"])
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATION_IDS and PUBLIC_TAG not in operation["tags"]
]
FILE_ROUTES = [route for route in PRIVATE_ROUTES if "{fileId}" in route.values[1]]
PASSKEY_ROUTES = [route for route in PRIVATE_ROUTES if "{passkeyId}" in route.values[1]]


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_route_refuses_a_request_without_a_token(client, method, path):
    url = path.format(
        fileId=generate_id(), photoId=generate_id(), acknowledgementId=generate_id(), passkeyId=generate_id()
    )

    assert client.request(method, url).status_code == 401


@pytest.mark.parametrize("is_sealed", [False, True], ids=["draft", "sealed"])
@pytest.mark.parametrize(("method", "path"), FILE_ROUTES)
def test_route_hides_a_file_from_another_account(account, other_account, draft_file, method, path, is_sealed):
    photo, acknowledgement_id = draft_file.add_photo(), generate_id()
    draft_file.save_acknowledgement(acknowledgement_id)
    if is_sealed:
        account.buy_product("home")
        draft_file.seal(expectedRevision=draft_file.get_detail()["revision"]).raise_for_status()
    expected_detail = draft_file.get_detail()
    url = path.format(fileId=draft_file.id, photoId=photo.id, acknowledgementId=acknowledgement_id)
    # One body that is valid for every route.
    body = build_acknowledgement() | {"title": "Changed", "photoIds": [photo.id]}

    response = other_account.send(method, url, headers=photo.upload_headers, json=body)

    assert response.status_code == 404
    assert draft_file.get_detail() == expected_detail


@pytest.mark.parametrize(("method", "path"), PASSKEY_ROUTES)
def test_route_hides_a_passkey_from_another_account(account, other_account, method, path):
    passkey = get_json(Authenticator().register(account))

    response = other_account.send(method, path.format(passkeyId=passkey["id"]))

    assert response.status_code == 404
    assert account.send("GET", "/account/passkeys").json() == [passkey]


def test_every_route_with_an_id_is_called_by_another_account():
    assert [
        route.id for route in PRIVATE_ROUTES if "{" in route.values[1] and route not in FILE_ROUTES + PASSKEY_ROUTES
    ] == []


def test_passkey_list_omits_other_accounts(account, other_account):
    get_json(Authenticator().register(account))

    assert other_account.send("GET", "/account/passkeys").json() == []


def test_file_id_of_another_account_cannot_be_created(other_account, draft_file):
    assert get_refusal(other_account.send("POST", "/files", json=build_file(id=draft_file.id))) == (404, "not_found")


def test_file_list_omits_other_accounts(other_account, draft_file):
    assert other_account.send("GET", "/files").json()["files"] == []


def test_credit_list_omits_other_accounts(account, other_account):
    account.buy_product("home")

    assert other_account.list_credits() == []


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer .", b"Basic YTpi", b"Bearer \xff\xfe.\xe9", b"Bearer a.b.c"])
def test_malformed_authorization_is_refused(client, header):
    assert get_refusal(client.get("/account", headers={b"Authorization": header})) == (401, "unauthorized")


def test_signature_of_another_session_is_refused(account, other_account):
    account.token = f"{account.token.split('.')[0]}.{other_account.token.split('.')[1]}"

    assert account.send("GET", "/account").status_code == 401


def test_sign_out_revokes_only_its_own_token(client, account):
    second_session = sign_in(client, account.email)

    account.send("DELETE", "/auth/session")

    assert [session.send("GET", "/account").status_code for session in (account, second_session)] == [401, 200]
