import pytest

from handseal.accounts.service import is_email_registered
from tests.support.api import generate_email, get_refusal, read_code, request_code

INVALID_CODE = (400, "invalid_code")


@pytest.fixture
def code(client, account):
    request_deletion_code(client, account.email).raise_for_status()
    return read_code(client, account.email)


def request_deletion_code(client, email):
    return client.post("/account/deletion/code", json={"email": email})


def delete_account(client, email, code):
    return client.post("/account/deletion", json={"email": email, "code": code})


def test_code_deletes_every_row_and_object(client, account, sealed_file, code):
    delete_account(client, account.email, code)

    assert account.get_usage() == {"rowCount": 0, "objectCount": 0}


def test_wrong_code_keeps_the_account(client, account, code):
    delete_account(client, account.email, "wrong")

    assert account.send("GET", "/account").status_code == 200


def test_correct_code_is_refused_after_5_wrong_attempts(client, account, code):
    for _ in range(5):
        delete_account(client, account.email, "wrong")

    assert get_refusal(delete_account(client, account.email, code)) == (429, "too_many_attempts")


def test_code_does_not_delete_another_account(client, other_account, code):
    assert get_refusal(delete_account(client, other_account.email, code)) == INVALID_CODE


def test_sign_in_code_does_not_delete_the_account(client, account):
    assert get_refusal(delete_account(client, account.email, request_code(client, account.email))) == INVALID_CODE


def test_deletion_code_does_not_sign_in(client, account, code):
    assert get_refusal(client.post("/auth/verify", json={"email": account.email, "code": code})) == INVALID_CODE


def test_replies_do_not_reveal_a_registered_address(client, account):
    def collect_replies(email):
        responses = [request_deletion_code(client, email), *(delete_account(client, email, "wrong") for _ in range(6))]
        return [(response.status_code, response.text) for response in responses]

    assert collect_replies(account.email) == collect_replies(generate_email())


def test_unregistered_address_gets_a_notice_instead_of_the_code(client, stand_ins):
    email = generate_email()

    request_deletion_code(client, email)

    assert stand_ins.mailbox.list_mails(email)[0].subject == "This address has no Handseal account"


def test_request_creates_no_account(client, context):
    email = generate_email()

    request_deletion_code(client, email)
    delete_account(client, email, "123456")

    assert not is_email_registered(context, email)
