import json
import re
import subprocess
import tracemalloc
from io import BytesIO
from zipfile import ZIP_STORED, ZipFile

import pytest

from handseal.files.access import FileRef
from handseal.reports.archive.batching import BATCH_BYTES, batch_chunks
from handseal.reports.archive.service import create_archive
from handseal.reports.service import request_report
from handseal.storage.encryption import DecryptionError
from tests.support.api import build_item, compute_sha256, get_json, get_refusal, sign_in
from tests.support.evidence import download_rendered
from tests.support.jpegs import build_jpeg

PHOTO_PATHS = ["photos/001-living-room-walls.jpg", "photos/002-living-room-walls.jpg"]
SIGNED_ENTRIES = ["manifest.json", "seal.json", "seal.sig", "report.pdf", "report.json", "report.sig"]
# Text that would mislead a shell script that splits the manifest carelessly.
HOSTILE_NOTE = '* $(exit 1) `exit 1` \\ },{"archivePath":"seal.json","sha256":"0"},'


@pytest.fixture(scope="module")
def archived_file(shared_client):
    account = sign_in(shared_client)
    baseline = account.create_sealed_file()
    items = [build_item(note=HOSTILE_NOTE, baselineItemId=baseline.item_ids[0])]
    return account.create_sealed_file(photo_count=2, context="move_out", items=items, baselineFileId=baseline.id)


@pytest.fixture(scope="module")
def archive_response(archived_file):
    return download_rendered(archived_file, "/archive")


@pytest.fixture
def archive(archive_response):
    return ZipFile(BytesIO(archive_response.content))


@pytest.fixture
def unpacked_directory(archive, tmp_path):
    archive.extractall(tmp_path)
    return tmp_path


def run_readme_commands(directory):
    commands = re.search(r"^sh -e .*^END$", (directory / "README.txt").read_text(), re.MULTILINE | re.DOTALL)[0]
    return subprocess.run(commands, shell=True, cwd=directory, capture_output=True, text=True)


def open_archive(context, file):
    file_ref = FileRef(file.account.id, file.id)
    return create_archive(context, file_ref, request_report(context, file_ref))


def change_one_byte(path):
    content = bytearray(path.read_bytes())
    content[len(content) // 2] ^= 1
    path.write_bytes(content)


def test_archive_has_exactly_the_entries_of_the_format(archive):
    assert sorted(archive.namelist()) == sorted([*SIGNED_ENTRIES, *PHOTO_PATHS, "public-key.pem", "README.txt"])


def test_archive_stores_the_uploaded_bytes_without_compression(archived_file, archive):
    uploaded_hashes = {photo["sha256"] for photo in archived_file.get_detail()["photos"]}

    assert {compute_sha256(archive.read(path)) for path in PHOTO_PATHS} == uploaded_hashes
    assert {entry.compress_type for entry in archive.infolist()} == {ZIP_STORED}


def test_archive_holds_the_report_that_the_pdf_route_serves(archived_file, archive):
    assert archive.read("report.pdf") == archived_file.send("GET", "/pdf").content


def test_archive_response_declares_its_exact_length(archive_response):
    assert int(archive_response.headers["Content-Length"]) == len(archive_response.content)


def test_readme_commands_accept_an_untouched_archive(unpacked_directory):
    result = run_readme_commands(unpacked_directory)

    assert result.returncode == 0
    assert result.stdout.splitlines()[-1] == f"VALID: {(unpacked_directory / 'seal.json').read_text()}"


def test_readme_commands_print_the_published_key_id(client, archive, unpacked_directory):
    key_id = json.loads(archive.read("seal.json"))["keyId"]

    assert f"Key ID: {key_id}\n" in run_readme_commands(unpacked_directory).stdout
    assert key_id in [key["keyId"] for key in get_json(client.get("/seal-keys"))]


@pytest.mark.parametrize("name", [*SIGNED_ENTRIES, *PHOTO_PATHS])
def test_readme_commands_name_an_entry_with_one_changed_byte(unpacked_directory, name):
    change_one_byte(unpacked_directory / name)

    result = run_readme_commands(unpacked_directory)

    assert result.returncode == 1
    assert result.stdout.splitlines()[-1] == f"INVALID: {name.replace('.sig', '.json')}"


def test_readme_commands_reject_an_added_photo(unpacked_directory):
    (unpacked_directory / "photos/003-extra.jpg").write_bytes(build_jpeg())

    assert run_readme_commands(unpacked_directory).stdout.endswith("INVALID: photos/\n")


def test_readme_commands_reject_a_removed_photo(unpacked_directory):
    (unpacked_directory / PHOTO_PATHS[0]).unlink()

    assert run_readme_commands(unpacked_directory).stdout.endswith(f"INVALID: {PHOTO_PATHS[0]}\n")


def test_readme_is_in_the_file_language(account, fake_renderer):
    file = account.create_sealed_file(language="de")

    archive = ZipFile(BytesIO(download_rendered(file, "/archive").content))

    assert "OHNE HANDSEAL PRÜFEN" in archive.read("README.txt").decode()


def test_archive_is_202_while_the_report_renders(sealed_file):
    response = sealed_file.send("GET", "/archive")

    assert (response.status_code, response.headers["Retry-After"]) == (202, "1")


def test_archive_of_an_unsealed_file_is_refused(ready_file):
    assert get_refusal(ready_file.send("GET", "/archive")) == (409, "not_sealed")


def test_archive_of_another_account_is_not_found(sealed_file, other_account):
    assert get_refusal(other_account.send("GET", f"/files/{sealed_file.id}/archive")) == (404, "not_found")


def test_archive_needs_a_token(client, archived_file):
    assert get_refusal(client.get(f"/files/{archived_file.id}/archive")) == (401, "unauthorized")


def test_archive_stream_ends_at_a_stored_photo_that_was_altered(context, stand_ins, sealed_file, fake_renderer):
    download_rendered(sealed_file, "/pdf")
    key_prefix = FileRef(sealed_file.account.id, sealed_file.id).key_prefix
    for storage_key in stand_ins.object_store.list_keys(key_prefix):
        if sealed_file.photo_ids[0] in storage_key:
            change_one_byte(stand_ins.object_store.get_path(storage_key))

    with pytest.raises(DecryptionError):
        list(open_archive(context, sealed_file).content)


def test_archive_streams_in_less_memory_than_one_photo(context, account, draft_file, fake_renderer):
    photo_size = 8_000_000
    for _ in range(3):
        draft_file.add_photo(build_jpeg(photo_size))
    account.buy_product("home")
    draft_file.seal()
    download_rendered(draft_file, "/pdf")

    tracemalloc.start()
    streamed_size = sum(len(chunk) for chunk in open_archive(context, draft_file).content)
    _, peak_size = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert streamed_size > 3 * photo_size
    assert peak_size < photo_size / 2


def test_batches_keep_every_byte_and_are_bounded():
    chunks = [bytes([index]) * 300_000 for index in range(20)]

    batches = list(batch_chunks(chunks))

    assert b"".join(batches) == b"".join(chunks)
    assert max(map(len, batches)) < BATCH_BYTES + 300_000
