import pytest

from handseal.purchases.schemas import PurchaseStatus
from handseal.purchases.service import record_store_transaction
from tests.support.api import get_refusal
from tests.support.concurrency import run_concurrently


@pytest.fixture
def refund_order(context, stand_ins):
    """Deliver the store's refund notification."""
    return lambda order: record_store_transaction(
        context, stand_ins.app_store.set_status(order["receipt"], PurchaseStatus.REFUNDED)
    )


def redeem_order(account, order):
    return account.send("POST", "/purchases", json=order)


@pytest.mark.parametrize(
    ("product", "expected_cents", "expected_kinds"),
    [("home", 499, ["home"]), ("vehicle", 299, ["vehicle"]), ("pack3", 999, [None] * 3)],
)
def test_paid_purchase_grants_its_credits(account, product, expected_cents, expected_kinds):
    purchase = account.buy_product(product)

    assert (purchase["status"], purchase["amountCents"]) == ("paid", expected_cents)
    assert [credit["kind"] for credit in account.list_credits()] == expected_kinds


def test_concurrent_submissions_of_a_receipt_grant_once(account):
    order = account.order_product("pack3")

    responses = run_concurrently([lambda: redeem_order(account, order)] * 5)

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(account.list_credits()) == 3


@pytest.mark.parametrize(("payment_result", "expected_status"), [("declined", "failed"), ("pending", "pending")])
def test_unpaid_purchase_grants_nothing(client, account, payment_result, expected_status):
    client.put("/dev/faults", json={"paymentResult": payment_result})

    assert account.buy_product("home")["status"] == expected_status
    assert account.list_credits() == []


def test_webhook_and_receipt_of_a_pending_purchase_grant_once(client, account):
    client.put("/dev/faults", json={"paymentResult": "pending"})
    order = account.order_product("home")
    redeem_order(account, order)

    client.post("/dev/store/confirmations")

    assert account.list_credit_states() == ["available"]
    assert redeem_order(account, order).json()["status"] == "paid"
    assert account.list_credit_states() == ["available"]


def test_forged_receipt_is_refused(account):
    assert get_refusal(redeem_order(account, {"store": "app_store", "receipt": "forged"})) == (400, "invalid_receipt")


def test_receipt_of_another_account_is_refused(account, other_account):
    assert get_refusal(redeem_order(other_account, account.order_product("home"))) == (400, "invalid_receipt")


def test_refund_revokes_only_unused_credits(account, ready_file, refund_order):
    order = account.order_product("pack3")
    redeem_order(account, order)
    ready_file.seal()

    refund_order(order)

    assert account.list_credit_states() == ["consumed", "refunded", "refunded"]
    assert ready_file.get_detail()["status"] == "sealed"


def test_refunded_credit_cannot_seal(account, ready_file, refund_order):
    order = account.order_product("home")
    redeem_order(account, order)

    refund_order(order)

    assert get_refusal(ready_file.seal()) == (409, "no_credit")


def test_paid_receipt_grants_nothing_after_its_refund(account, stand_ins, refund_order):
    order = account.order_product("home")
    refund_order(order)
    # An App Store receipt that was signed before the refund still verifies as paid.
    stand_ins.app_store.set_status(order["receipt"], PurchaseStatus.PAID)

    assert redeem_order(account, order).json()["status"] == "refunded"
    assert account.list_credits() == []


def test_store_outage_can_be_retried(account, stand_ins, simulate_outage):
    order = account.order_product("home")
    with simulate_outage(stand_ins.app_store, "verify_receipt"):
        assert get_refusal(redeem_order(account, order)) == (503, "service_unavailable")

    assert redeem_order(account, order).json()["status"] == "paid"
