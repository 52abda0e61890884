from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

from handseal.events.schemas import CreditsChanged

UNAUTHORIZED_CLOSE_CODE = 4401


@contextmanager
def subscribe(account):
    with account.client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": account.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def get_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize("message", ['{"token": "forged"}', '{"token": "\\ud800"}', '{"token": 1}', "[]", "", b"\xff"])
def test_first_message_without_a_valid_token_closes_the_socket(client, message):
    with client.websocket_connect("/events") as websocket:
        websocket.send({"type": "websocket.receive", "bytes" if isinstance(message, bytes) else "text": message})

        assert get_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE


def test_silent_client_is_disconnected(client, monkeypatch):
    monkeypatch.setattr("handseal.events.routes.TOKEN_TIMEOUT_SECONDS", 0.05)

    with client.websocket_connect("/events") as websocket:
        assert get_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.parametrize(
    "change_file",
    [
        lambda file: file.add_photo(),
        lambda file: file.update(title="Edited"),
        lambda file: file.save_acknowledgement(),
        lambda file: file.send("DELETE", f"/photos/{file.photo_ids[0]}"),
        lambda file: file.send("DELETE"),
    ],
    ids=["upload", "edit", "acknowledgement", "photo deletion", "file deletion"],
)
def test_change_of_a_file_is_announced(account, ready_file, change_file):
    with subscribe(account) as websocket:
        change_file(ready_file)

        assert websocket.receive_json() == {"type": "file_changed", "fileId": ready_file.id}


def test_purchase_seal_and_report_are_announced(account, ready_file, fake_renderer, run_jobs):
    with subscribe(account) as websocket:
        account.buy_product("home")
        ready_file.seal()
        run_jobs()

        event_types = [websocket.receive_json()["type"] for _ in range(4)]

    assert event_types == ["credits_changed", "file_changed", "credits_changed", "report_ready"]


def test_events_of_another_account_are_not_delivered(account, other_account):
    with subscribe(account) as websocket:
        other_account.create_file()
        own_file = account.create_file()

        assert websocket.receive_json()["fileId"] == own_file.id


def test_revoked_session_gets_no_further_event(account, context):
    with subscribe(account) as websocket:
        account.send("DELETE", "/auth/session")
        context.publish_event(account.id, CreditsChanged())

        assert get_close_code(websocket) == UNAUTHORIZED_CLOSE_CODE
