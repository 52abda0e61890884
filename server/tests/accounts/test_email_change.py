import json

import pytest
from sqlmodel import select

from handseal.auth.models import SignInCodeRow
from tests.support.api import generate_email, get_json, get_refusal, read_code, request_code, sign_in

INVALID_CODE = (400, "invalid_code")


@pytest.fixture
def new_email():
    return generate_email()


@pytest.fixture
def code(client, account, new_email):
    request_change_code(account, new_email).raise_for_status()
    return read_code(client, new_email)


def request_change_code(account, email):
    return account.send("POST", "/account/email/code", json={"email": email})


def change_email(account, email, code, **fields):
    return account.send("PUT", "/account/email", json={"email": email, "code": code, **fields})


def test_new_address_signs_in_to_the_account(client, account, new_email, code):
    change_email(account, f" {new_email.upper()} ", code)

    assert sign_in(client, new_email).id == account.id


def test_old_address_no_longer_signs_in_to_the_account(client, account, new_email, code):
    change_email(account, new_email, code)

    assert sign_in(client, account.email).id != account.id


@pytest.mark.parametrize(("language", "expected_text"), [("en", "signs in"), ("fr", "désormais"), ("de", "jetzt")])
def test_old_address_gets_a_notice(account, stand_ins, new_email, code, language, expected_text):
    change_email(account, new_email, code, language=language)

    notice = stand_ins.mailbox.list_mails(account.email)[0]
    assert expected_text in notice.text
    assert new_email in notice.text


def test_failed_notice_does_not_fail_the_change(account, stand_ins, new_email, code, simulate_outage):
    with simulate_outage(stand_ins.mailbox, "send_mail"):
        assert get_json(change_email(account, new_email, code))["email"] == new_email


def test_change_can_be_repeated(account, new_email, code):
    assert [change_email(account, new_email, code).status_code for _ in range(2)] == [200, 200]


def test_sealed_manifest_keeps_the_old_address(account, sealed_file, new_email, code):
    get_json(change_email(account, new_email, code))

    assert json.loads(sealed_file.get_detail()["seal"]["manifest"])["file"]["accountEmail"] == account.email


def test_correct_code_is_refused_after_5_wrong_attempts(account, new_email, code):
    for _ in range(5):
        change_email(account, new_email, "wrong")

    assert get_refusal(change_email(account, new_email, code)) == (429, "too_many_attempts")


def test_code_of_another_account_is_refused(other_account, new_email, code):
    assert get_refusal(change_email(other_account, new_email, code)) == INVALID_CODE


def test_sign_in_code_does_not_change_the_address(client, account, new_email):
    assert get_refusal(change_email(account, new_email, request_code(client, new_email))) == INVALID_CODE


def test_change_code_does_not_sign_in(client, new_email, code):
    assert get_refusal(client.post("/auth/verify", json={"email": new_email, "code": code})) == INVALID_CODE


def test_reply_does_not_reveal_a_registered_address(account, other_account, new_email):
    responses = [request_change_code(account, email) for email in (other_account.email, new_email)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_registered_address_gets_a_notice_instead_of_the_code(account, other_account, stand_ins):
    request_change_code(account, other_account.email)

    assert stand_ins.mailbox.list_mails(other_account.email)[0].subject == "This address already has a Handseal account"


def test_guessed_code_does_not_take_a_registered_address(account, other_account, monkeypatch):
    monkeypatch.setattr("handseal.auth.codes.secrets.randbelow", lambda _: 123456)
    request_change_code(account, other_account.email)

    assert get_refusal(change_email(account, other_account.email, "123456")) == INVALID_CODE


def test_account_deletion_removes_the_pending_address(context, account, new_email, code):
    account.send("DELETE", "/account")

    with context.begin_transaction() as session:
        assert new_email not in session.exec(select(SignInCodeRow.email)).all()
