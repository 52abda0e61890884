from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from sqlmodel import update

from handseal.clock import get_utc_now
from handseal.seals.models import SigningKeyRow
from tests.support.api import build_item, generate_id, get_refusal
from tests.support.concurrency import is_statement_running, run_concurrently, wait_until
from tests.support.servers import open_upload, read_status_code


@pytest.fixture
def home_credit(account):
    account.buy_product("home")


@pytest.fixture
def revoked_key(context):
    with context.begin_transaction() as session:
        session.exec(update(SigningKeyRow).values(revoked_at=get_utc_now()))
    yield
    with context.begin_transaction() as session:
        session.exec(update(SigningKeyRow).values(revoked_at=None))


def test_seal_marks_the_file(ready_file, home_credit):
    seal = ready_file.seal().json()

    detail = ready_file.get_detail()
    assert (detail["status"], detail["sealedAt"], detail["seal"]) == ("sealed", seal["serverTimestamp"], seal)


def test_pack_credit_takes_the_type_of_its_file(account):
    file = account.create_ready_file(type="vehicle", context="pick_up")
    account.buy_product("pack3")

    file.seal()

    consumed_credits = [credit for credit in account.list_credits() if credit["state"] == "consumed"]
    assert [(credit["kind"], credit["consumedByFileId"]) for credit in consumed_credits] == [("vehicle", file.id)]


def test_single_credit_is_used_before_a_pack(account, ready_file):
    account.buy_product("pack3")
    account.buy_product("home")

    ready_file.seal()

    assert [credit["source"] for credit in account.list_credits() if credit["state"] == "consumed"] == ["single"]


def test_credit_of_the_other_type_is_refused(account, ready_file):
    account.buy_product("vehicle")

    assert get_refusal(ready_file.seal()) == (409, "no_credit")


def test_credit_of_another_account_is_not_consumed(other_account, ready_file):
    other_account.buy_product("home")

    assert get_refusal(ready_file.seal()) == (409, "no_credit")


def test_file_without_photos_is_refused(draft_file, home_credit):
    assert get_refusal(draft_file.seal()) == (409, "no_photos")


def test_file_with_an_item_to_do_is_refused(ready_file, home_credit):
    ready_file.update(items=[build_item()])

    assert get_refusal(ready_file.seal()) == (409, "items_incomplete")


def test_photo_that_the_server_lacks_is_refused(ready_file, home_credit):
    assert get_refusal(ready_file.seal(photoIds=[*ready_file.photo_ids, generate_id()])) == (409, "photos_changed")


def test_photo_that_the_client_has_not_seen_is_refused(ready_file, home_credit):
    ready_file.build_photo().upload()

    assert get_refusal(ready_file.seal()) == (409, "photos_changed")


def test_edit_after_the_expected_revision_is_refused(ready_file, home_credit):
    revision = ready_file.get_detail()["revision"]
    ready_file.update(title="Edited elsewhere")

    assert get_refusal(ready_file.seal(expectedRevision=revision)) == (409, "revision_changed")


def test_acknowledged_file_needs_the_expected_revision(ready_file, home_credit):
    ready_file.save_acknowledgement()

    assert get_refusal(ready_file.seal()) == (409, "revision_changed")


def test_repeated_request_returns_the_same_seal(ready_file, home_credit):
    revision = ready_file.get_detail()["revision"]
    first_seal = ready_file.seal(expectedRevision=revision).json()

    assert ready_file.seal(expectedRevision=revision).json() == first_seal


def test_sealed_file_refuses_every_edit(sealed_file):
    responses = [
        sealed_file.update(title="Edited"),
        sealed_file.build_photo().upload(),
        sealed_file.send("DELETE", f"/photos/{sealed_file.photo_ids[0]}"),
        sealed_file.save_acknowledgement(),
        sealed_file.send("DELETE", f"/acknowledgements/{generate_id()}"),
    ]

    assert {get_refusal(response) for response in responses} == {(409, "file_sealed")}


def test_concurrent_seals_of_one_file_consume_one_credit(account, ready_file):
    account.buy_product("pack3")

    responses = run_concurrently([ready_file.seal] * 5)

    assert len({response.json()["id"] for response in responses}) == 1
    assert account.list_credit_states() == ["available", "available", "consumed"]


def test_concurrent_seals_of_different_files_cannot_share_a_credit(account, home_credit):
    responses = run_concurrently([account.create_ready_file().seal for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_seal_keeps_the_credit_available_when_signing_fails(account, context, ready_file, home_credit, simulate_outage):
    with simulate_outage(context.signer, "sign_message"):
        assert get_refusal(ready_file.seal()) == (503, "service_unavailable")

    assert account.list_credit_states() == ["available"]
    assert ready_file.get_detail()["status"] == "ready"


def test_revoked_key_seals_nothing(account, ready_file, home_credit, revoked_key):
    assert get_refusal(ready_file.seal()) == (503, "service_unavailable")
    assert account.list_credit_states() == ["available"]


def test_photo_that_streams_during_the_seal_is_refused(account, ready_file, home_credit, server_port):
    late_photo = ready_file.build_photo()

    with open_upload(server_port, late_photo) as connection:
        ready_file.seal().raise_for_status()
        connection.sendall(late_photo.content)

        assert read_status_code(connection) == 409
    assert account.get_usage()["objectCount"] == 1


def test_seal_that_waits_for_a_committing_photo_includes_it(context, ready_file, home_credit):
    late_photo = ready_file.build_photo()
    seal_futures = []

    def start_seal_and_wait_until_blocked(*_):
        seal_futures.append(executor.submit(ready_file.seal, photoIds=[*ready_file.photo_ids, late_photo.id]))
        wait_until(lambda: is_statement_running(context.engine, "%FROM inspection_file%FOR UPDATE"))

    with (
        ThreadPoolExecutor() as executor,
        patch("handseal.photos.upload.record_content_change", start_seal_and_wait_until_blocked),
    ):
        late_photo.upload().raise_for_status()

    assert late_photo.id in seal_futures[0].result().json()["manifest"]


@pytest.mark.parametrize("round_index", range(5))
def test_photo_racing_a_seal_is_never_verified_outside_the_manifest(ready_file, home_credit, round_index):
    upload_response, seal_response = run_concurrently([ready_file.build_photo().upload, ready_file.seal])

    assert (get_refusal(upload_response), get_refusal(seal_response)) in [
        ((200, None), (409, "photos_changed")),
        ((409, "file_sealed"), (200, None)),
    ]
