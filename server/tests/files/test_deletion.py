from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from sqlmodel import func, select

from handseal.auth.sign_in import find_or_create_user
from handseal.files.deletion import OBJECT_REFERENCE_COLUMNS
from handseal.metadata import metadata
from tests.support.api import build_file, get_refusal, request_code, sign_in
from tests.support.concurrency import is_statement_running, run_concurrently, wait_until
from tests.support.jpegs import build_jpeg
from tests.support.servers import cut_upload, open_upload, read_status_code

NO_USAGE = {"rowCount": 0, "objectCount": 0}


@pytest.fixture
def full_file(account, sealed_file, server_port, run_jobs, fake_renderer):
    """A sealed file with every kind of row and object."""
    file = account.create_ready_file(baselineFileId=sealed_file.id)
    file.save_acknowledgement()
    file.build_photo().send("DELETE")
    cut_upload(server_port, file.build_photo(build_jpeg(10_000)), 5_000)
    account.buy_product("home")
    file.seal(expectedRevision=file.get_detail()["revision"]).raise_for_status()
    sealed_file.send("DELETE")
    run_jobs()
    assert account.get_usage()["objectCount"] == 5
    return file


def list_tables_with_rows(context):
    with context.begin_transaction() as session:
        return {
            name for name, table in metadata.tables.items() if session.scalar(select(func.count()).select_from(table))
        }


def test_every_storage_key_column_is_covered_by_deletion():
    key_columns = {
        f"{table.name}.{column.name}"
        for table in metadata.tables.values()
        for column in table.columns
        if column.name.endswith("_key") and getattr(column.type, "length", None) == 255
    }

    covered_columns = {str(column.expression) for column, _ in OBJECT_REFERENCE_COLUMNS}
    assert key_columns - covered_columns == {"object_deletion.storage_key"}


def test_file_deletion_leaves_no_object(account, full_file):
    full_file.send("DELETE")

    assert account.get_usage()["objectCount"] == 0


def test_file_deletion_leaves_only_its_id(context, full_file):
    full_file.send("DELETE")

    account_tables = {"user_account", "auth_session", "purchase", "credit", "rate_limit", "signing_key"}
    assert list_tables_with_rows(context) - {"sign_in_code"} == account_tables | {"deleted_file"}


def test_file_deletion_does_not_refund_the_credit(account, sealed_file):
    sealed_file.send("DELETE")

    assert account.list_credit_states() == ["consumed"]


def test_file_deletion_can_be_repeated(draft_file):
    assert [draft_file.send("DELETE").status_code for _ in range(2)] == [204, 204]


def test_deleted_file_is_not_found(draft_file):
    draft_file.send("DELETE")

    assert get_refusal(draft_file.send("GET")) == (404, "not_found")


def test_late_writes_to_a_deleted_file_are_refused(account, draft_file):
    draft_file.send("DELETE")

    responses = [
        account.send("POST", "/files", json=build_file(id=draft_file.id)),
        draft_file.update(title="Late"),
        draft_file.build_photo().upload(),
        draft_file.save_acknowledgement(),
        draft_file.seal(),
    ]

    assert {get_refusal(response) for response in responses} == {(409, "deleted")}


def test_account_deletion_leaves_no_row_and_no_object(account, full_file):
    account.send("DELETE", "/account")

    assert account.get_usage() == NO_USAGE


def test_account_deletion_removes_an_unused_code(client, context, account):
    client.post("/auth/code", json={"email": account.email})

    account.send("DELETE", "/account")

    with context.begin_transaction() as session:
        assert account.email not in session.exec(select(metadata.tables["sign_in_code"].c.email)).all()


def test_account_deletion_revokes_every_token(client, account):
    second_session = sign_in(client, account.email)

    account.send("DELETE", "/account")

    assert second_session.send("GET", "/account").status_code == 401


def test_account_deletion_keeps_other_accounts(account, other_account, ready_file):
    expected_usage = account.get_usage()

    other_account.send("DELETE", "/account")

    assert account.get_usage() == expected_usage


def test_maintenance_finishes_a_deletion_after_a_storage_outage(
    account, full_file, stand_ins, simulate_outage, run_maintenance
):
    with simulate_outage(stand_ins.object_store, "delete_objects"):
        assert account.send("DELETE", "/account").status_code == 204

    run_maintenance()

    assert account.get_usage() == NO_USAGE


def test_upload_in_flight_leaves_nothing_after_account_deletion(account, draft_file, server_port):
    photo = draft_file.build_photo()

    with open_upload(server_port, photo) as connection:
        account.send("DELETE", "/account")
        connection.sendall(photo.content)
        assert read_status_code(connection) == 404

    assert account.get_usage() == NO_USAGE


def test_report_in_flight_leaves_nothing_after_account_deletion(account, sealed_file, fake_renderer, run_jobs):
    fake_renderer.side_effect = lambda **_: account.send("DELETE", "/account").content

    run_jobs()

    assert account.get_usage() == NO_USAGE


@pytest.mark.parametrize("writer", ["upload", "rendition job"])
def test_object_written_just_after_account_deletion_is_removed(account, ready_file, stand_ins, run_jobs, writer):
    put_object = stand_ins.object_store.put_object

    def delete_account_and_put_object(storage_key, content):
        account.send("DELETE", "/account")
        put_object(storage_key, content)

    with patch.object(stand_ins.object_store, "put_object", delete_account_and_put_object):
        {"upload": ready_file.build_photo().upload, "rendition job": run_jobs}[writer]()

    assert account.get_usage() == NO_USAGE


@pytest.mark.parametrize("round_index", range(3))
def test_account_deletion_racing_other_writes_leaves_nothing(account, ready_file, round_index):
    account.buy_product("pack3")
    second_file = account.create_file()
    uploads = [second_file.build_photo().upload for _ in range(4)]

    responses = run_concurrently(
        [*uploads, ready_file.seal, lambda: second_file.send("DELETE"), lambda: account.send("DELETE", "/account")]
    )

    assert max(response.status_code for response in responses) < 500
    assert account.get_usage() == NO_USAGE


@pytest.mark.parametrize("path_template", ["/photos/{photo_id}", "/photos/{photo_id}/preview", "/pdf", "/archive"])
def test_download_racing_the_deletion_is_not_found(sealed_file, stand_ins, fake_renderer, run_jobs, path_template):
    run_jobs()
    open_object = stand_ins.object_store.open_object

    def delete_file_and_open_object(storage_key):
        sealed_file.send("DELETE")
        return open_object(storage_key)

    with patch.object(stand_ins.object_store, "open_object", delete_file_and_open_object):
        response = sealed_file.send("GET", path_template.format(photo_id=sealed_file.photo_ids[0]))

    assert get_refusal(response) == (404, "not_found")


def test_account_deletion_waits_for_a_sign_in_without_deadlock(client, context, account):
    code = request_code(client, account.email)
    deletion_futures = []

    def start_deletion_and_find_user(*arguments):
        deletion_futures.append(executor.submit(account.send, "DELETE", "/account"))
        wait_until(lambda: is_statement_running(context.engine, "DELETE FROM sign_in_code%"))
        return find_or_create_user(*arguments)

    with (
        ThreadPoolExecutor() as executor,
        patch("handseal.auth.sign_in.find_or_create_user", start_deletion_and_find_user),
    ):
        response = client.post("/auth/verify", json={"email": account.email, "code": code})

    assert (response.status_code, deletion_futures[0].result().status_code) == (200, 204)
