"""Kills a server process with SIGKILL. The in-process server shares its database and objects, and takes over."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import httpx
import pytest
from sqlalchemy import text

from tests.support.concurrency import is_statement_running, wait_until
from tests.support.jpegs import build_jpeg
from tests.support.servers import cut_upload, open_upload

PHOTO_BYTES = 4_000_000
OBJECTS_PER_PHOTO = 3


def route_through(server_process, file):
    return replace(file, account=replace(file.account, client=server_process.client))


def test_cut_upload_resumes_through_a_restarted_server(server_process, draft_file):
    photo = route_through(server_process, draft_file).build_photo(build_jpeg(PHOTO_BYTES))
    cut_upload(server_process.port, photo, PHOTO_BYTES * 9 // 10)

    server_process.kill()
    server_process.start()

    offset = photo.get_offset()
    assert offset > 0.8 * len(photo.content)
    assert photo.resume_upload(offset).json()["uploadState"] == "verified"
    assert photo.send("GET").content == photo.content


def test_kill_during_the_body_loses_nothing_and_leaves_no_orphan(server_process, account, draft_file, run_maintenance):
    verified_photo = route_through(server_process, draft_file).add_photo()
    interrupted_photo = draft_file.build_photo(build_jpeg(PHOTO_BYTES))

    with open_upload(server_process.port, interrupted_photo) as connection:
        connection.sendall(interrupted_photo.content[: PHOTO_BYTES // 2])
        server_process.kill()
    interrupted_photo.resume_upload(interrupted_photo.get_offset())
    run_maintenance()

    for photo in (verified_photo, interrupted_photo):
        assert draft_file.send("GET", f"/photos/{photo.id}").content == photo.content
    assert account.get_usage()["objectCount"] == 2 * OBJECTS_PER_PHOTO


def test_kill_between_the_object_write_and_the_commit_leaves_no_orphan(
    server_process, context, account, draft_file, run_maintenance
):
    photo = draft_file.build_photo()

    with open_upload(server_process.port, photo) as connection, context.engine.begin() as blocking_transaction:
        blocking_transaction.execute(text("SELECT id FROM inspection_file FOR UPDATE")).all()
        connection.sendall(photo.content)
        wait_until(lambda: account.get_usage()["objectCount"] == 1)
        server_process.kill()
    run_maintenance()

    assert account.get_usage()["objectCount"] == 0
    assert photo.upload().json()["uploadState"] == "verified"


def test_kill_during_the_seal_keeps_the_credit_and_the_photos(
    server_process, context, account, ready_file, fake_renderer, run_maintenance
):
    account.buy_product("home")

    with ThreadPoolExecutor() as executor, context.engine.begin() as blocking_transaction:
        # The seal's foreign key waits for this lock, after the credit has been updated.
        blocking_transaction.execute(text("SELECT key_id FROM signing_key FOR UPDATE")).all()
        seal_future = executor.submit(route_through(server_process, ready_file).seal)
        wait_until(lambda: is_statement_running(context.engine, "INSERT INTO seal%"))
        server_process.kill()
    with pytest.raises(httpx.TransportError):
        seal_future.result()

    assert account.list_credit_states() == ["available"]
    assert ready_file.seal().status_code == 200
    run_maintenance()
    assert account.get_usage()["objectCount"] == OBJECTS_PER_PHOTO + 1
