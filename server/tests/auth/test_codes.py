import time
from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from sqlmodel import select, update

from handseal.auth.models import RateLimitRow, SignInCodeRow
from handseal.auth.rate_limits import get_client_network
from handseal.clock import get_utc_now
from handseal.errors import ServiceUnavailableError
from tests.support.api import generate_email, get_refusal, request_code, sign_in
from tests.support.concurrency import run_concurrently


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def slow_comparison(monkeypatch):
    """Widen the interval between reading a code and updating it, so that unlocked requests would overlap."""

    def compare_slowly(first, second):
        time.sleep(0.05)
        return first == second

    monkeypatch.setattr("handseal.auth.codes.hmac.compare_digest", compare_slowly)


def post_code_request(client, email, **fields):
    return client.post("/auth/code", json={"email": email, **fields})


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_second_sign_in_returns_the_same_account(client, account):
    assert sign_in(client, account.email).id == account.id


def test_address_is_trimmed_and_lowercased(client, account):
    code = request_code(client, f" {account.email.upper()} ")

    assert verify_code(client, account.email.title(), code).json()["user"]["id"] == account.id


def test_addresses_that_differ_by_an_accent_are_different_accounts(client):
    assert sign_in(client, "rene@example.com").id != sign_in(client, "rené@example.com").id


def test_pasted_code_with_spaces_is_accepted(client, email):
    code = request_code(client, email)

    assert verify_code(client, email, f" {code[:3]}\u00a0{code[3:]}\n").status_code == 200


@pytest.mark.parametrize("address", ["", "nobody", "a@b", "a@example.com\nBcc: b@example.com", "a" * 300 + "@x.com"])
def test_malformed_address_is_refused(client, address):
    assert get_refusal(post_code_request(client, address)) == (422, "invalid_email")


@pytest.mark.parametrize("address", ["=?utf-8?q?other?=@example.com", "=?utf-8?q?a=0d=0ab?=@example.com"])
def test_address_that_a_mail_header_would_decode_is_refused(client, address):
    assert get_refusal(post_code_request(client, address)) == (422, "invalid_email")


@pytest.mark.parametrize(("language", "expected_word"), [("en", "your"), ("fr", "votre"), ("de", "Ihr")])
def test_mail_is_in_the_requested_language(client, stand_ins, email, language, expected_word):
    post_code_request(client, email, language=language)

    assert expected_word in stand_ins.mailbox.list_mails(email)[0].subject


def test_code_is_not_stored_in_plain_text(client, context, email):
    code = request_code(client, email)

    with context.begin_transaction() as session:
        stored_code = session.exec(select(SignInCodeRow).filter_by(email=email)).one()
    assert code not in dict(stored_code).values()


def test_wrong_code_is_refused(client, email):
    code = request_code(client, email)

    assert get_refusal(verify_code(client, email, get_wrong_code(code))) == (400, "invalid_code")


def test_code_of_another_address_is_refused(client, email):
    code = request_code(client, email)

    assert get_refusal(verify_code(client, generate_email(), code)) == (400, "invalid_code")


def test_code_expires_after_10_minutes(client, email, monkeypatch):
    code = request_code(client, email)
    monkeypatch.setattr("handseal.auth.codes.get_utc_now", lambda: get_utc_now() + timedelta(minutes=10))

    assert get_refusal(verify_code(client, email, code)) == (400, "invalid_code")


def test_new_code_replaces_the_previous_one(client, email, monkeypatch):
    monkeypatch.setattr("handseal.auth.codes.secrets.randbelow", Mock(side_effect=[111_111, 222_222]))
    previous_code = request_code(client, email)

    request_code(client, email)

    assert get_refusal(verify_code(client, email, previous_code)) == (400, "invalid_code")


def test_maintenance_keeps_an_unexpired_code(client, email, run_maintenance):
    code = request_code(client, email)

    run_maintenance()

    assert verify_code(client, email, code).status_code == 200


def test_maintenance_deletes_an_expired_code(client, context, email, run_maintenance, monkeypatch):
    request_code(client, email)
    monkeypatch.setattr("handseal.auth.codes.get_utc_now", lambda: get_utc_now() + timedelta(minutes=10))

    run_maintenance()

    with context.begin_transaction() as session:
        assert session.get(SignInCodeRow, email) is None


def test_concurrent_verifications_use_a_code_once(client, account, slow_comparison):
    email = account.email
    code = request_code(client, email)

    responses = run_concurrently([lambda: verify_code(client, email, code)] * 6)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400, 400]


def test_correct_code_is_refused_after_5_concurrent_wrong_attempts(client, email, slow_comparison):
    code = request_code(client, email)
    run_concurrently([lambda: verify_code(client, email, get_wrong_code(code))] * 5)

    assert get_refusal(verify_code(client, email, code)) == (429, "too_many_attempts")


def test_concurrent_requests_get_5_codes_an_hour(client, email):
    responses = run_concurrently([lambda: post_code_request(client, email)] * 8)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


def test_code_limit_says_when_to_retry(client, email, set_limits):
    set_limits(hourly_codes_per_email=1)
    post_code_request(client, email)

    response = post_code_request(client, email)

    assert get_refusal(response) == (429, "too_many_codes")
    assert 3_500 < int(response.headers["Retry-After"]) <= 3_600


def test_code_limit_resets_when_its_window_ends(client, context, email, set_limits):
    set_limits(hourly_codes_per_email=1)
    post_code_request(client, email)
    with context.begin_transaction() as session:
        session.exec(update(RateLimitRow).values(window_ends_at=get_utc_now()))

    assert post_code_request(client, email).status_code == 204


def test_one_client_is_limited_across_addresses(client, set_limits):
    set_limits(hourly_codes_per_client=2)

    assert [post_code_request(client, generate_email()).status_code for _ in range(3)] == [204, 204, 429]


def test_ipv6_addresses_of_one_subscriber_count_as_one_client():
    assert get_client_network("2001:db8::1") == get_client_network("2001:db8::ffff:2")


def test_ipv4_mapped_addresses_count_as_different_clients():
    assert get_client_network("::ffff:192.0.2.1") != get_client_network("::ffff:192.0.2.2")


def test_mail_outage_does_not_count_against_the_limit(client, stand_ins, email, set_limits, simulate_outage):
    set_limits(hourly_codes_per_email=1)
    with simulate_outage(stand_ins.mailbox, "send_mail"):
        assert get_refusal(post_code_request(client, email)) == (503, "service_unavailable")

    assert post_code_request(client, email).status_code == 204


def test_code_that_was_tried_during_a_mail_outage_counts_against_the_limit(client, stand_ins, email, set_limits):
    set_limits(hourly_codes_per_email=1)

    def try_code_and_fail(_mail):
        verify_code(client, email, "wrong")
        raise ServiceUnavailableError("send_mail failed")

    with patch.object(stand_ins.mailbox, "send_mail", try_code_and_fail):
        post_code_request(client, email)

    assert get_refusal(post_code_request(client, email)) == (429, "too_many_codes")
