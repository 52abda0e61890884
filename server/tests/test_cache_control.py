import pytest

from tests.support.api import generate_id


@pytest.mark.parametrize(
    "path_template",
    [
        "/account",
        "/files/{file_id}",
        "/files/{file_id}/photos/{photo_id}",
        "/files/{file_id}/photos/{unknown_id}",
        "/files/{file_id}/pdf",
        "/files/{file_id}/archive",
    ],
)
def test_response_must_not_be_stored(account, sealed_file, fake_renderer, run_jobs, path_template):
    run_jobs()
    path = path_template.format(file_id=sealed_file.id, photo_id=sealed_file.photo_ids[0], unknown_id=generate_id())

    assert account.send("GET", path).headers["Cache-Control"] == "no-store"


def test_route_can_set_its_own_policy(client):
    assert client.get("/static/verify.js").headers["Cache-Control"] == "no-cache"
