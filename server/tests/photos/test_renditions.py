import pytest

from tests.support.api import get_refusal
from tests.support.concurrency import run_concurrently
from tests.support.jpegs import build_jpeg, encode_image, get_image_size

# The structure is complete, but the frame header names a precision that no decoder supports.
UNDECODABLE_JPEG = encode_image().replace(b"\xff\xc0\x00\x11\x08", b"\xff\xc0\x00\x11\x07")


@pytest.fixture
def photo(draft_file):
    return draft_file.add_photo(build_jpeg(size=(1_600, 1_200)))


def test_job_stores_a_preview_and_a_thumbnail(account, photo, run_jobs):
    run_jobs()

    assert account.get_usage()["objectCount"] == 3


@pytest.mark.parametrize(("path_suffix", "expected_size"), [("/preview", (1_280, 960)), ("/thumbnail", (480, 360))])
def test_route_makes_the_rendition_if_the_job_has_not_run(photo, path_suffix, expected_size):
    assert get_image_size(photo.send("GET", path_suffix).content) == expected_size


def test_concurrent_requests_store_each_rendition_once(account, photo):
    responses = run_concurrently([lambda: photo.send("GET", "/thumbnail")] * 4)

    assert {response.status_code for response in responses} == {200}
    assert account.get_usage()["objectCount"] == 3


def test_maintenance_replaces_a_lost_job(account, draft_file, stand_ins, simulate_outage, run_maintenance):
    with simulate_outage(stand_ins.job_queue, "enqueue_job"):
        draft_file.add_photo()

    run_maintenance()

    assert account.get_usage()["objectCount"] == 3


def test_undecodable_photo_keeps_its_original_and_has_no_thumbnail(draft_file):
    photo = draft_file.add_photo(UNDECODABLE_JPEG)

    assert get_refusal(photo.send("GET", "/thumbnail")) == (422, "not_jpeg")
    assert photo.send("GET").content == UNDECODABLE_JPEG


@pytest.mark.parametrize("path_suffix", ["", "/preview", "/thumbnail"])
def test_unknown_photo_is_not_found(draft_file, path_suffix):
    assert get_refusal(draft_file.build_photo().send("GET", path_suffix)) == (404, "not_found")
