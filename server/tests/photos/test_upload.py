from unittest.mock import patch

import pytest
from sqlalchemy import event

from handseal.clock import get_utc_now
from handseal.storage.objects import RESERVATION_DURATION, delete_scheduled_objects, expire_reservations
from tests.support.api import DEVICE_TIME, compute_sha256, generate_id, get_refusal
from tests.support.concurrency import run_concurrently
from tests.support.jpegs import build_jpeg, declare_size, encode_image
from tests.support.servers import open_upload


@pytest.fixture
def photo(draft_file):
    return draft_file.build_photo()


def stream_chunks(content):
    """httpx sends an iterator with chunked encoding, so that the size is not declared."""
    yield content


def test_upload_records_the_photo(photo):
    result = photo.upload().json()

    assert photo.file.get_detail()["photos"] == [
        {
            "id": photo.id,
            "itemId": photo.item_id,
            "sha256": compute_sha256(photo.content),
            "sizeBytes": len(photo.content),
            "capturedAt": DEVICE_TIME,
            "location": None,
            "serverReceivedAt": result["serverReceivedAt"],
            "uploadState": "verified",
        }
    ]


def test_download_returns_the_original_bytes(draft_file):
    photo = draft_file.add_photo(build_jpeg(2_000_000) + b"trailing data")

    assert photo.send("GET").content == photo.content


def test_upload_of_undeclared_size_is_verified(photo):
    assert photo.upload(content=stream_chunks(photo.content)).json()["uploadState"] == "verified"


def test_altered_bytes_are_a_mismatch_and_are_not_kept(client, account, photo):
    client.put("/dev/faults", json={"alterBytes": True})

    assert photo.upload().json() == {"uploadState": "mismatch", "serverReceivedAt": None}
    assert account.get_usage()["objectCount"] == 0


def test_original_can_be_sent_again_after_a_mismatch(photo):
    photo.upload(content=b"altered")

    assert photo.upload().json()["uploadState"] == "verified"


def test_repeated_upload_returns_the_first_result(photo):
    first_result = photo.upload().json()

    assert photo.upload().json() == first_result


def test_repeated_upload_is_verified_after_the_seal(account, draft_file):
    photo = draft_file.add_photo()
    account.buy_product("home")
    draft_file.seal().raise_for_status()

    assert photo.upload().json()["uploadState"] == "verified"


def test_concurrent_uploads_of_one_photo_store_it_once(account, photo):
    responses = run_concurrently([photo.upload] * 5)

    assert {response.json()["uploadState"] for response in responses} == {"verified"}
    assert account.get_usage()["objectCount"] == 1


def test_concurrent_uploads_to_one_file_are_all_counted(draft_file):
    run_concurrently([draft_file.build_photo().upload for _ in range(8)])

    detail = draft_file.get_detail()
    assert (detail["photoCount"], detail["revision"]) == (8, 9)


def test_verified_id_cannot_be_reused_for_other_bytes(photo):
    photo.upload()
    photo.content = build_jpeg()

    assert get_refusal(photo.upload()) == (409, "photo_id_conflict")


def test_unknown_item_is_refused(photo):
    assert get_refusal(photo.upload({"X-Item-Id": generate_id()})) == (409, "item_not_found")


def test_upload_after_its_deletion_is_refused(photo):
    assert photo.send("DELETE").status_code == 204

    assert get_refusal(photo.upload()) == (409, "deleted")


def test_photo_deletion_removes_the_original_and_its_renditions(account, photo, run_jobs):
    photo.upload()
    run_jobs()

    photo.send("DELETE")

    assert account.get_usage()["objectCount"] == 0


@pytest.mark.parametrize(
    ("header", "expected_location"),
    [
        ("48.8583701,-2.2944813,4.75", {"lat": 48.8583701, "lng": -2.2944813, "accuracyM": 4.75}),
        ("1e-7,180", {"lat": 1e-7, "lng": 180, "accuracyM": None}),
        ("0,0,-1", {"lat": 0, "lng": 0, "accuracyM": None}),
    ],
)
def test_location_is_stored_exactly(account, header, expected_location):
    file = account.create_file(locationEnabled=True)

    file.add_photo(headers={"X-Location": header})

    assert file.get_detail()["photos"][0]["location"] == expected_location


def test_location_is_dropped_unless_the_file_allows_it(draft_file):
    draft_file.add_photo(headers={"X-Location": "48.85,2.35"})

    assert draft_file.get_detail()["photos"][0]["location"] is None


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        (b"", "photo_empty"),
        (encode_image()[:-10], "photo_truncated"),
        (encode_image(image_format="PNG"), "not_jpeg"),
        (declare_size(encode_image(), 65_000, 65_000), "too_many_pixels"),
    ],
    ids=["empty", "truncated", "png", "huge"],
)
def test_defective_body_with_a_matching_hash_is_refused(draft_file, content, expected_reason):
    assert get_refusal(draft_file.build_photo(content).upload()) == (422, expected_reason)


def test_declared_size_past_the_limit_is_refused_without_the_body(photo):
    response = photo.upload({"Content-Length": str(50 * 1024 * 1024 + 1)}, content=b"")

    assert get_refusal(response) == (413, "photo_too_large")


def test_undeclared_size_past_the_limit_is_refused(photo, set_limits):
    set_limits(photo_bytes=len(photo.content) - 1)

    assert get_refusal(photo.upload(content=stream_chunks(photo.content))) == (413, "photo_too_large")


def test_concurrent_uploads_cannot_exceed_the_photo_count(draft_file, set_limits):
    set_limits(photos_per_file=2)

    responses = run_concurrently([draft_file.build_photo().upload for _ in range(5)])

    assert sorted(map(get_refusal, responses), key=str) == [(200, None)] * 2 + [(422, "too_many_photos")] * 3


def test_quota_counts_every_unsealed_file(ready_file, photo, set_limits):
    set_limits(unsealed_bytes_per_account=2 * len(photo.content) - 1)

    assert get_refusal(photo.upload()) == (413, "storage_quota_exceeded")


def test_quota_does_not_count_sealed_files(sealed_file, photo, set_limits):
    set_limits(unsealed_bytes_per_account=len(photo.content))

    assert photo.upload().status_code == 200


def test_failed_storage_write_is_not_answered_verified(photo, stand_ins, simulate_outage):
    with simulate_outage(stand_ins.object_store, "put_object"):
        response = photo.upload()

    assert get_refusal(response) == (503, "service_unavailable")
    assert photo.file.get_detail()["photos"] == []


def test_failed_commit_leaves_no_object_after_maintenance(account, photo, run_maintenance):
    with patch("handseal.photos.upload.record_content_change", side_effect=RuntimeError):
        assert get_refusal(photo.upload()) == (500, "internal_error")

    run_maintenance()

    assert account.get_usage()["objectCount"] == 0


def test_object_deleted_by_maintenance_before_the_commit_is_not_verified(context, photo, stand_ins):
    put_object = stand_ins.object_store.put_object

    def put_object_and_expire_reservation(*arguments):
        put_object(*arguments)
        expire_reservations(context, get_utc_now() + RESERVATION_DURATION)
        delete_scheduled_objects(context)

    with patch.object(stand_ins.object_store, "put_object", put_object_and_expire_reservation):
        response = photo.upload()

    assert get_refusal(response) == (503, "service_unavailable")
    assert photo.file.get_detail()["photos"] == []


def test_photo_survives_a_commit_whose_confirmation_was_lost(context, photo, run_maintenance):
    def commit_and_fail(connection):
        if connection.exec_driver_sql("SELECT COUNT(*) FROM photo").scalar():
            connection.exec_driver_sql("COMMIT")
            raise ConnectionResetError

    event.listen(context.engine, "commit", commit_and_fail)
    response = photo.upload()
    event.remove(context.engine, "commit", commit_and_fail)

    run_maintenance()

    assert response.is_server_error
    assert photo.send("GET").content == photo.content


def test_upload_is_verified_when_the_queue_and_the_event_bus_are_down(photo, stand_ins, simulate_outage):
    with simulate_outage(stand_ins.job_queue, "enqueue_job"), simulate_outage(stand_ins.event_bus, "publish_event"):
        assert photo.upload().json()["uploadState"] == "verified"


def test_no_connection_is_held_while_the_body_streams(context, photo, server_port):
    with open_upload(server_port, photo):
        assert context.engine.pool.checkedout() == 0
