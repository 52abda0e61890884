from itertools import permutations

import pytest
from cryptography.x509.ocsp import OCSPCertStatus

from tests.support.api import get_refusal
from tests.support.fake_app_store import CertificateChain

INVALID_RECEIPT = (400, "invalid_receipt")


@pytest.fixture
def order(app_store, account):
    return app_store.buy_product(account.id)


@pytest.fixture
def deliver_events(client, app_store, account):
    """Deliver the named events of one order's history, which is: receipt, refund, reversal, second refund."""

    def deliver_events(order, event_names):
        def send_notification(notification_type, transaction_fields, **fields):
            return app_store.send_notification(
                client, notification_type, order.transaction | transaction_fields, **fields
            )

        deliveries = {
            "receipt": lambda: account.submit_receipt(app_store, order.receipt),
            "refund": lambda: send_notification("REFUND", {"revocationDate": 1_000}),
            "reversal": lambda: send_notification("REFUND_REVERSED", {}, signedDate=2_000),
            "second refund": lambda: send_notification("REFUND", {"revocationDate": 3_000}),
        }
        for event_name in event_names:
            deliveries[event_name]().raise_for_status()

    return deliver_events


def test_receipt_with_a_replaced_payload_is_refused(app_store, account, order):
    header, _, signature = order.receipt.split(".")
    _, payload, _ = app_store.buy_product(account.id, "seal_pack3").receipt.split(".")

    assert get_refusal(account.submit_receipt(app_store, f"{header}.{payload}.{signature}")) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "fields", [{"environment": "Xcode"}, {"environment": "LocalTesting"}, {"type": "Non-Consumable"}]
)
def test_receipt_of_another_environment_or_type_is_refused(app_store, account, fields):
    order = app_store.buy_product(account.id, **fields)

    assert get_refusal(account.submit_receipt(app_store, order.receipt)) == INVALID_RECEIPT


def test_receipt_under_a_revoked_certificate_is_refused(app_store, account, order):
    app_store.certificate_status = OCSPCertStatus.REVOKED

    assert get_refusal(account.submit_receipt(app_store, order.receipt)) == INVALID_RECEIPT


def test_account_token_may_be_uppercase(app_store, account):
    account.submit_receipt(app_store, app_store.buy_product(account.id.upper()).receipt)

    assert account.list_credit_states() == ["available"]


def test_forged_notification_is_refused(client, app_store, account, order):
    forged_chain = CertificateChain(app_store.ocsp_url)

    response = app_store.send_notification(client, "ONE_TIME_CHARGE", order.transaction, chain=forged_chain)

    assert response.status_code == 401
    assert account.list_credits() == []


def test_notification_of_another_app_is_refused(client, app_store, account):
    order = app_store.buy_product(account.id, app_id="com.example.other")

    assert app_store.notify_purchase(client, order).status_code == 401


@pytest.mark.parametrize("notification_type", ["TEST", "CONSUMPTION_REQUEST", "REFUND_DECLINED", "FUTURE_TYPE"])
def test_other_notification_is_acknowledged_without_credit(client, app_store, account, order, notification_type):
    assert app_store.send_notification(client, notification_type, order.transaction).status_code == 200
    assert account.list_credits() == []


@pytest.mark.parametrize("event_names", list(permutations(["receipt", "refund", "reversal"])), ids=", ".join)
def test_reversed_refund_leaves_one_credit_in_any_order(account, order, deliver_events, event_names):
    deliver_events(order, event_names * 2)

    assert account.list_credit_states() == ["available"]


@pytest.mark.parametrize("event_names", list(permutations(["refund", "reversal", "second refund"])), ids=", ".join)
def test_second_refund_supersedes_the_reversal_in_any_order(account, order, deliver_events, event_names):
    deliver_events(order, ["receipt", *event_names, "receipt"])

    assert account.list_credit_states() == ["refunded"]


def test_reversal_does_not_return_a_consumed_credit(account, order, ready_file, deliver_events):
    deliver_events(order, ["receipt"])
    ready_file.seal()

    deliver_events(order, ["refund", "reversal"])

    assert account.list_credit_states() == ["consumed"]
