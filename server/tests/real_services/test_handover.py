import json
import re
from dataclasses import dataclass, replace
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.real_services.deployment import move_account, receive_event, subscribe_to_events
from tests.support.api import File, Photo, get_json
from tests.support.concurrency import wait_until
from tests.support.evidence import extract_text
from tests.support.jpegs import build_jpeg
from tests.support.servers import cut_upload

TITLE = "Flat at 12 Rue Secrète"
LATITUDE, LONGITUDE = "48.858372", "2.294481"
PLAINTEXT_SIGNATURES = [b"JFIF\x00", b"%PDF-"]
# Two originals, a preview and a thumbnail of each, and the report.
OBJECT_COUNT = 7


@dataclass
class Handover:
    file: File
    resumed_photo: Photo
    event_types: list[str]


def upload_across_processes(deployment, file):
    """Break an upload off on the first process, and finish it on the second."""
    photo = file.build_photo(build_jpeg(900_000))
    offset = cut_upload(deployment.first_api.port, photo, 600_000)
    file_on_second_api = replace(file, account=move_account(file.account, deployment.second_api))
    assert get_json(replace(photo, file=file_on_second_api).resume_upload(offset))["uploadState"] == "verified"
    file.photo_ids.append(photo.id)
    return photo


def complete_handover(deployment):
    account = deployment.sign_in()
    with subscribe_to_events(account, deployment.second_api) as websocket:
        file = account.create_file(title=TITLE, locationEnabled=True)
        file.add_photo(headers={"X-Location": f"{LATITUDE},{LONGITUDE}"})
        resumed_photo = upload_across_processes(deployment, file)
        get_json(account.submit_receipt(deployment.app_store, deployment.app_store.buy_product(account.id).receipt))
        get_json(file.seal())
        event_types = []
        while "report_ready" not in event_types:
            event_types.append(receive_event(websocket)["type"])
    wait_until(lambda: len(deployment.list_object_versions(account)) == OBJECT_COUNT)
    return Handover(file, resumed_photo, event_types)


@pytest.fixture(scope="module")
def handover(deployment):
    return complete_handover(deployment)


def test_upload_resumed_on_another_process_is_intact(handover):
    assert handover.resumed_photo.send("GET").content == handover.resumed_photo.content


def test_seal_consumes_the_purchased_credit(handover):
    assert handover.file.account.list_credit_states() == ["consumed"]


def test_worker_renders_the_report(handover):
    assert TITLE in extract_text(handover.file.send("GET", "/pdf").content)


def test_archive_holds_the_original(handover):
    archive = ZipFile(BytesIO(handover.file.send("GET", "/archive").content))

    assert handover.resumed_photo.content in map(archive.read, archive.namelist())


def test_events_of_other_processes_are_delivered(handover):
    assert set(handover.event_types) == {"file_changed", "credits_changed", "report_ready"}


def test_bucket_holds_no_plaintext(deployment, handover):
    objects = deployment.read_objects(handover.file.account)

    assert len(objects) == OBJECT_COUNT
    assert [signature for signature in PLAINTEXT_SIGNATURES for content in objects if signature in content] == []


def test_account_deletion_leaves_no_row_and_no_object_version(deployment):
    account = complete_handover(deployment).file.account

    account.send("DELETE", "/account").raise_for_status()

    assert (deployment.count_rows(account), deployment.list_object_versions(account)) == (0, [])


def test_logs_hold_nothing_private(deployment, handover):
    account = handover.file.account
    account.send("GET", f"/{account.email}", params={"token": account.token})
    account.send("POST", "/files", json={"title": TITLE})
    private_texts = [account.token, account.email, "Rue Secr", LATITUDE, LONGITUDE, *deployment.used_codes]
    private_texts += [deployment.environment[name] for name in ("SECRET_KEY", "SMTP_PASSWORD", "S3_SECRET_ACCESS_KEY")]

    # A timestamp's microseconds could equal a code.
    logs = re.sub(r'"timestamp": "[^"]+"', "", deployment.read_logs())

    assert [text for text in private_texts if re.search(rf"(?<!\w){re.escape(text)}", logs)] == []


def test_logs_are_json_lines_that_name_routes_and_jobs(deployment, handover):
    entries = [json.loads(line) for line in deployment.read_logs().splitlines()]

    assert "/files/{fileId}/seal" in {entry.get("route") for entry in entries}
    assert "rendition" in {entry["job"]["type"] for entry in entries if "job" in entry}
