import pytest

from handseal.purchases.models import PurchaseRow
from tests.support.api import get_json
from tests.support.fake_app_store import APP_ID
from tests.support.fake_google_play import SERVICE_ACCOUNT


@pytest.fixture
def order(google_play, account):
    return google_play.buy_product(account.id)


@pytest.mark.parametrize(("state", "expected_status"), [("PENDING", "pending"), ("CANCELLED", "failed")])
def test_unpaid_purchase_grants_nothing(google_play, account, state, expected_status):
    order = google_play.buy_product(account.id, state=state)

    assert get_json(account.submit_receipt(google_play, order.receipt))["status"] == expected_status
    assert account.list_credits() == []


def test_webhook_grants_a_pending_purchase_once_it_is_paid(client, google_play, account):
    order = google_play.buy_product(account.id, state="PENDING")
    account.submit_receipt(google_play, order.receipt)
    order.state = "PURCHASED"

    google_play.notify_purchase(client, order)

    assert account.list_credit_states() == ["available"]


def test_webhook_is_checked_against_the_api(client, google_play, account):
    google_play.notify_purchase(client, google_play.buy_product(account.id, state="PENDING"))

    assert account.list_credits() == []


def test_refund_applies_to_a_token_that_google_no_longer_knows(client, google_play, account, order):
    account.submit_receipt(google_play, order.receipt)
    google_play.orders_by_token.clear()

    google_play.notify_refund(client, order)

    assert account.list_credit_states() == ["refunded"]


@pytest.mark.parametrize(
    "token_fields",
    [
        {"private_key": SERVICE_ACCOUNT.private_key},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"aud": "https://other.example.com"},
        {"iss": "https://other.example.com"},
        {"exp": 1},
    ],
    ids=lambda token_fields: next(iter(token_fields)),
)
def test_webhook_with_a_wrong_push_token_is_refused(client, google_play, account, order, token_fields):
    assert google_play.notify_purchase(client, order, google_play.sign_push_token(**token_fields)).status_code == 401
    assert account.list_credits() == []


@pytest.mark.parametrize(
    "push_token",
    ["a", "a.b.c", "e30.e30.", "W10.W10.", "eyJhbGciOiJub25lIn0.e30.", "eyJhbGciOltdfQ.e30."],
    ids=["one segment", "not base64", "empty objects", "arrays", "alg none", "alg array"],
)
def test_webhook_with_a_malformed_push_token_is_refused(client, google_play, order, push_token):
    assert google_play.notify_purchase(client, order, push_token).status_code == 401


def test_webhook_without_a_push_token_is_refused(client, google_play):
    assert client.post("/webhooks/google-play", json={"message": {"data": ""}}).status_code == 401


def test_test_notification_is_acknowledged(client, google_play):
    notification = {"packageName": APP_ID, "testNotification": {"version": "1.0"}}

    assert google_play.send_notification(client, notification).status_code == 200


def test_malformed_notification_is_acknowledged(client, google_play):
    assert google_play.send_notification(client, {"packageName": None}).status_code == 200


def test_job_consumes_a_granted_purchase(google_play, account, order, run_jobs):
    account.submit_receipt(google_play, order.receipt)

    run_jobs()

    assert order.consumption_count == 1


def test_refused_purchase_is_not_consumed(google_play, other_account, order, run_maintenance):
    other_account.submit_receipt(google_play, order.receipt)

    run_maintenance()

    assert order.consumption_count == 0


def test_maintenance_consumes_after_a_lost_job(
    google_play, account, order, stand_ins, simulate_outage, run_maintenance
):
    with simulate_outage(stand_ins.job_queue, "enqueue_job"):
        account.submit_receipt(google_play, order.receipt)

    run_maintenance()

    assert order.consumption_count == 1


def test_maintenance_consumes_after_a_store_outage(google_play, account, order, run_jobs, run_maintenance):
    account.submit_receipt(google_play, order.receipt)
    google_play.is_available = False
    run_jobs()
    google_play.is_available = True

    run_maintenance()

    assert order.consumption_count == 1


def test_purchase_consumed_before_a_crash_is_no_longer_pending(google_play, account, order, context, run_jobs):
    purchase_id = get_json(account.submit_receipt(google_play, order.receipt))["id"]
    order.consumption_count = 1

    run_jobs()

    with context.begin_transaction() as session:
        assert not session.get_one(PurchaseRow, purchase_id).is_consumption_pending
