import pytest

from handseal.clock import get_utc_now
from handseal.jobs.maintenance import run_maintenance as run_due_maintenance
from tests.support.api import get_refusal
from tests.support.concurrency import wait_until
from tests.support.jpegs import build_jpeg
from tests.support.servers import cut_upload, open_upload, read_status_code

PHOTO_BYTES = 4_000_000


@pytest.fixture
def photo(draft_file):
    return draft_file.build_photo(build_jpeg(PHOTO_BYTES))


@pytest.fixture
def offset(photo, server_port):
    """The stored size of `photo` after its upload was cut at 90%."""
    return cut_upload(server_port, photo, PHOTO_BYTES * 9 // 10)


def test_offset_is_0_before_any_upload(photo):
    assert photo.get_offset() == 0


def test_offset_is_the_full_size_once_verified(photo):
    photo.upload()

    assert photo.get_offset() == len(photo.content)


def test_upload_cut_at_90_percent_resends_under_20_percent(photo, offset):
    result = photo.resume_upload(offset).json()

    assert len(photo.content) - offset < 0.2 * len(photo.content)
    assert result["uploadState"] == "verified"
    assert photo.send("GET").content == photo.content


def test_upload_survives_repeated_cuts(photo, server_port):
    offset = 0
    for end_offset in (1_000_000, 2_000_000, 3_000_000):
        offset = cut_upload(server_port, photo, end_offset, start_offset=offset)

    assert photo.resume_upload(offset).json()["uploadState"] == "verified"


def test_completed_upload_leaves_no_partial_object(account, photo, offset):
    photo.resume_upload(offset)

    assert account.get_usage()["objectCount"] == 1


def test_completed_upload_deletes_the_partial_object_of_a_concurrent_request(account, photo, server_port):
    with open_upload(server_port, photo) as connection:
        cut_upload(server_port, photo, 1_000_000)
        connection.sendall(photo.content)

        assert read_status_code(connection) == 200
    assert account.get_usage()["objectCount"] == 1


def test_stalled_connection_can_be_resumed_on_another(photo, server_port, set_limits):
    set_limits(upload_checkpoint_idle_seconds=0.1)

    with open_upload(server_port, photo) as stalled_connection:
        stalled_connection.sendall(photo.content[:1_000_000])
        wait_until(lambda: photo.get_offset() > 800_000)

        assert photo.resume_upload(photo.get_offset()).json()["uploadState"] == "verified"


def test_stalled_connection_can_continue_after_its_checkpoint(photo, server_port, set_limits):
    set_limits(upload_checkpoint_idle_seconds=0.1)

    with open_upload(server_port, photo) as connection:
        connection.sendall(photo.content[:1_000_000])
        wait_until(photo.get_offset)
        connection.sendall(photo.content[1_000_000:])

        assert read_status_code(connection) == 200
    assert photo.send("GET").content == photo.content


def test_idle_connection_times_out_and_keeps_its_bytes(photo, server_port, set_limits):
    set_limits(upload_checkpoint_idle_seconds=0.1, upload_timeout_idle_seconds=0.5)

    with open_upload(server_port, photo) as connection:
        connection.sendall(photo.content[:1_000])

        assert read_status_code(connection) == 503
    assert photo.get_offset() == 1_000


@pytest.mark.parametrize("error_bytes", [-1, 1])
def test_wrong_start_offset_is_refused_and_keeps_the_partial_upload(photo, offset, error_bytes):
    assert get_refusal(photo.resume_upload(offset + error_bytes)) == (409, "offset_mismatch")
    assert photo.get_offset() == offset


def test_upload_without_a_range_starts_anew(account, photo, offset):
    assert photo.upload().json()["uploadState"] == "verified"
    assert account.get_usage()["objectCount"] == 1


def test_resumption_with_another_hash_restarts_from_0(photo, offset):
    photo.content = build_jpeg(PHOTO_BYTES)

    assert get_refusal(photo.resume_upload(offset)) == (409, "offset_mismatch")
    assert photo.get_offset() == 0


def test_unreadable_partial_upload_restarts_from_0(account, photo, offset, stand_ins):
    [storage_key] = stand_ins.object_store.list_keys(f"users/{account.id}/")
    stand_ins.object_store.get_path(storage_key).write_bytes(b"corrupt")

    assert get_refusal(photo.resume_upload(offset)) == (409, "offset_mismatch")
    assert photo.get_offset() == 0


def test_mismatch_after_resumption_drops_the_partial_upload(client, photo, offset):
    client.put("/dev/faults", json={"alterBytes": True})

    assert photo.resume_upload(offset).json()["uploadState"] == "mismatch"
    assert photo.get_offset() == 0


def test_partial_uploads_count_against_the_quota(draft_file, offset, set_limits):
    set_limits(unsealed_bytes_per_account=offset)

    assert get_refusal(draft_file.build_photo().upload()) == (413, "storage_quota_exceeded")


def test_recent_partial_upload_survives_maintenance(context, photo, offset):
    run_due_maintenance(context, get_utc_now())

    assert photo.get_offset() == offset


def test_abandoned_partial_upload_expires(account, photo, offset, run_maintenance):
    run_maintenance()

    assert (photo.get_offset(), account.get_usage()["objectCount"]) == (0, 0)
