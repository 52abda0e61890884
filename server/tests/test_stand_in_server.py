import time

import pytest
from fastapi.testclient import TestClient

from handseal.app import create_app
from tests.support.api import get_refusal


@pytest.mark.parametrize(("status_code", "reason"), [(401, "unauthorized"), (502, "service_unavailable")])
def test_injected_error_has_a_reason(client, status_code, reason):
    client.put("/dev/faults", json={"errorStatusCode": status_code})

    assert get_refusal(client.get("/health")) == (status_code, reason)


def test_empty_faults_clear_an_injected_error(client):
    client.put("/dev/faults", json={"errorStatusCode": 503})

    client.put("/dev/faults", json={})

    assert client.get("/health").status_code == 200


def test_reply_is_delayed(client):
    client.put("/dev/faults", json={"delayMs": 100})
    start_time = time.monotonic()

    client.get("/health")

    assert time.monotonic() - start_time >= 0.09


def test_production_app_has_no_dev_route(context):
    production_client = TestClient(create_app(context.settings, context.services))

    assert production_client.get("/dev/mail").status_code == 404
