from unittest.mock import patch

from sqlalchemy.exc import TimeoutError as PoolTimeoutError


def get_probe_status_codes(client):
    return [client.get(path).status_code for path in ("/health", "/health/ready")]


def test_healthy_server_is_live_and_ready(client):
    assert get_probe_status_codes(client) == [200, 200]


def test_server_without_its_database_is_live_but_not_ready(client, context):
    with patch.object(context, "begin_transaction", side_effect=PoolTimeoutError):
        assert get_probe_status_codes(client) == [200, 503]


def test_server_without_its_object_store_is_live_but_not_ready(client, stand_ins, simulate_outage):
    with simulate_outage(stand_ins.object_store, "check_access"):
        assert get_probe_status_codes(client) == [200, 503]
