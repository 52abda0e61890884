import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode

from tests.real_services.deployment import move_account, receive_event, subscribe_to_events
from tests.real_services.processes import (
    STOP_TIMEOUT_SECONDS,
    is_port_open,
    run_api,
    run_worker,
    wait_for_api,
    wait_for_worker,
)
from tests.support.concurrency import wait_until
from tests.support.servers import open_upload, read_status_code


def test_production_has_no_dev_route(account):
    assert account.client.get("/dev/mail").status_code == 404


def test_worker_consumes_a_google_play_purchase_from_its_webhook(account, google_play):
    order = google_play.buy_product(account.id)

    google_play.notify_purchase(account.client, order).raise_for_status()

    assert wait_until(lambda: order.consumption_count) == 1
    assert account.list_credit_states() == ["available"]


def test_scheduled_maintenance_finishes_a_deletion_that_the_object_store_refused(deployment, account):
    account.create_ready_file()
    wait_until(lambda: len(deployment.list_object_versions(account)) == 3)
    bucket, original = deployment.environment["S3_BUCKET"], deployment.list_object_versions(account)[0]

    def set_legal_hold(status):
        deployment.s3_client.put_object_legal_hold(Bucket=bucket, Key=original["Key"], LegalHold={"Status": status})

    set_legal_hold("ON")
    account.send("DELETE", "/account").raise_for_status()
    assert len(deployment.list_object_versions(account)) == 1
    set_legal_hold("OFF")

    wait_until(lambda: deployment.count_rows(account) == 0)
    assert deployment.list_object_versions(account) == []


def test_lost_redis_connection_closes_the_event_socket(deployment, account, redis_url):
    with subscribe_to_events(account, deployment.first_api) as websocket:
        with Redis.from_url(redis_url) as redis:
            redis.client_kill_filter(_type="pubsub")

        with pytest.raises(ConnectionClosed) as closure:
            receive_event(websocket)

    assert closure.value.rcvd.code == CloseCode.TRY_AGAIN_LATER


def test_api_finishes_an_upload_before_it_exits(environment, account, tmp_path):
    with run_api(environment, tmp_path / "api.log") as api:
        wait_for_api(api)
        photo = move_account(account, api).create_file().build_photo()
        with subscribe_to_events(account, api), open_upload(api.port, photo) as connection:
            api.popen.terminate()
            wait_until(lambda: not is_port_open(api.port))
            connection.sendall(photo.content)

            assert read_status_code(connection) == 200
            api.popen.wait(STOP_TIMEOUT_SECONDS)


def test_worker_exits_cleanly_on_sigterm(environment, tmp_path):
    with run_worker(environment, tmp_path / "worker.log") as worker:
        wait_for_worker(worker)

        worker.popen.terminate()

        assert worker.popen.wait(STOP_TIMEOUT_SECONDS) == 0
