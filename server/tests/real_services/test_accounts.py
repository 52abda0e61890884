import pytest

from tests.real_services.deployment import create_client, move_account
from tests.support.api import generate_email, get_json
from tests.support.authenticator import Authenticator


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_well_known_file_is_served_as_json(deployment, name):
    response = create_client(deployment.first_api.url).get(f"/.well-known/{name}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, "application/json")


def test_passkey_challenge_is_answered_on_another_process(deployment, account):
    authenticator = Authenticator()
    get_json(authenticator.register(account))
    assertion = authenticator.create_assertion(get_json(account.client.post("/auth/passkey/options")))

    response = create_client(deployment.second_api.url).post("/auth/passkey", json=assertion)

    assert get_json(response)["user"]["id"] == account.id


def test_address_change_notifies_the_old_address(deployment, account):
    new_email = generate_email()
    account.send("POST", "/account/email/code", json={"email": new_email}).raise_for_status()
    body = {"email": new_email, "code": deployment.read_code()}

    get_json(move_account(account, deployment.second_api).send("PUT", "/account/email", json=body))

    notice = deployment.mailpit.get_newest_message()
    assert (notice["To"][0]["Address"], notice["Subject"]) == (account.email, "Your Handseal address was changed")


def test_deletion_by_code_leaves_no_row(deployment, account):
    get_json(Authenticator().register(account))
    account.client.post("/account/deletion/code", json={"email": account.email}).raise_for_status()

    account.client.post("/account/deletion", json={"email": account.email, "code": deployment.read_code()})

    assert deployment.count_rows(account) == 0
