import pytest

from tests.support.api import get_json, get_refusal, sign_in
from tests.support.concurrency import run_concurrently

INVALID_RECEIPT = (400, "invalid_receipt")


@pytest.mark.parametrize(
    ("product_id", "expected_kinds"),
    [("seal_home", ["home"]), ("seal_vehicle", ["vehicle"]), ("seal_pack3", [None] * 3)],
)
def test_receipt_grants_the_credits_of_its_product(store, account, product_id, expected_kinds):
    order = store.buy_product(account.id, product_id)

    assert get_json(account.submit_receipt(store, order.receipt))["status"] == "paid"
    assert [credit["kind"] for credit in account.list_credits()] == expected_kinds


def test_quantity_multiplies_the_credits(store, account):
    account.submit_receipt(store, store.buy_product(account.id, "seal_pack3", quantity=2).receipt)

    assert len(account.list_credits()) == 6


def test_forged_receipt_creates_no_credit(store, account):
    assert get_refusal(account.submit_receipt(store, store.forge_receipt(account.id))) == INVALID_RECEIPT
    assert account.list_credits() == []


def test_malformed_receipts_are_refused(store, account):
    receipts = ["a.b.c", "e30.e30.", "..", "../../voidedpurchases?x=", "é%", "a" * 30_000]

    assert {get_refusal(account.submit_receipt(store, receipt)) for receipt in receipts} == {INVALID_RECEIPT}


def test_replayed_receipt_creates_no_second_credit(store, account, ready_file):
    order = store.buy_product(account.id)
    account.submit_receipt(store, order.receipt)
    get_json(ready_file.seal())

    assert get_json(account.submit_receipt(store, order.receipt))["status"] == "paid"
    assert account.list_credit_states() == ["consumed"]


def test_receipt_replayed_after_account_deletion_creates_no_credit(client, store, account):
    order = store.buy_product(account.id)
    account.submit_receipt(store, order.receipt)
    account.send("DELETE", "/account")
    new_account = sign_in(client, account.email)

    assert get_refusal(new_account.submit_receipt(store, order.receipt)) == INVALID_RECEIPT
    assert new_account.list_credits() == []


def test_refunded_receipt_creates_no_credit(store, account):
    order = store.buy_product(account.id)
    store.refund_order(order)

    assert get_json(account.submit_receipt(store, order.receipt))["status"] == "refunded"
    assert account.list_credits() == []


@pytest.mark.parametrize(
    "order_fields",
    [{"app_id": "com.example.other"}, {"product_id": "coins"}, {"account_id": None}, {"is_test": True}],
    ids=["other app", "unknown product", "no account", "unlisted tester"],
)
def test_ineligible_receipt_creates_no_credit(store, account, order_fields):
    order = store.buy_product(**{"account_id": account.id} | order_fields)

    assert get_refusal(account.submit_receipt(store, order.receipt)) == INVALID_RECEIPT
    assert account.list_credits() == []


def test_receipt_of_another_account_creates_no_credit(store, account, other_account):
    order = store.buy_product(other_account.id)

    assert get_refusal(account.submit_receipt(store, order.receipt)) == INVALID_RECEIPT
    assert account.list_credits() == other_account.list_credits() == []


def test_test_purchase_grants_credits_to_a_listed_tester(store, account, context, monkeypatch):
    monkeypatch.setattr(context.settings, "tester_emails", {account.email})

    account.submit_receipt(store, store.buy_product(account.id, is_test=True).receipt)

    assert account.list_credit_states() == ["available"]


def test_webhook_of_an_unlisted_tester_is_acknowledged_without_credit(client, store, account):
    assert store.notify_purchase(client, store.buy_product(account.id, is_test=True)).status_code == 200
    assert account.list_credits() == []


def test_webhook_alone_grants_the_credit(client, store, account):
    assert store.notify_purchase(client, store.buy_product(account.id)).status_code == 200
    assert account.list_credit_states() == ["available"]


def test_concurrent_receipts_and_webhooks_grant_once(client, store, account):
    order = store.buy_product(account.id)
    deliveries = [lambda: account.submit_receipt(store, order.receipt), lambda: store.notify_purchase(client, order)]

    responses = run_concurrently(deliveries * 3)

    assert {response.status_code for response in responses} == {200}
    assert account.list_credit_states() == ["available"]


def test_refund_webhook_revokes_the_unused_credits(client, store, account, ready_file):
    order = store.buy_product(account.id, "seal_pack3")
    account.submit_receipt(store, order.receipt)
    get_json(ready_file.seal())

    store.notify_refund(client, order)

    assert account.list_credit_states() == ["consumed", "refunded", "refunded"]


def test_refund_that_arrives_first_blocks_the_receipt_and_the_webhook(client, store, account):
    order = store.buy_product(account.id)
    store.notify_refund(client, order)

    store.notify_purchase(client, order)

    assert get_json(account.submit_receipt(store, order.receipt))["status"] == "refunded"
    assert account.list_credits() == []


def test_webhook_for_a_deleted_account_is_acknowledged_and_stores_nothing(client, store, account):
    order = store.buy_product(account.id)
    account.send("DELETE", "/account")

    assert store.notify_purchase(client, order).status_code == 200
    assert account.get_usage()["rowCount"] == 0


def test_receipt_can_be_repeated_after_a_store_outage(store, account):
    order = store.buy_product(account.id)
    store.is_available = False
    assert get_refusal(account.submit_receipt(store, order.receipt)) == (503, "service_unavailable")
    store.is_available = True

    assert get_json(account.submit_receipt(store, order.receipt))["status"] == "paid"


def test_webhook_asks_for_redelivery_during_a_store_outage(client, store, account):
    store.is_available = False

    assert store.notify_purchase(client, store.buy_product(account.id)).status_code == 503
