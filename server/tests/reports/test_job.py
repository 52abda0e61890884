import json
from io import BytesIO

import pytest
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from pydantic import SecretStr
from pypdf import PdfReader

from handseal.keys import generate_signing_key
from handseal.photos.images import LARGE_SIDE, PREVIEW_SIDE, THUMBNAIL_SIDE
from handseal.reports.models import ReportRow
from handseal.reports.rendering import ImageRequest
from handseal.seals.models import SigningKeyRow
from handseal.seals.signing import Signer
from tests.support.api import compute_sha256, get_refusal
from tests.support.jpegs import build_jpeg, get_image_size


def load_image_in_last_render(fake_renderer, file, max_side=PREVIEW_SIDE):
    return fake_renderer.call_args.kwargs["load_image"](ImageRequest(file.id, file.photo_ids[0], max_side))


def test_report_holds_the_hashes(sealed_file, run_jobs):
    run_jobs()

    pages = PdfReader(BytesIO(sealed_file.send("GET", "/pdf").content)).pages
    text = "".join("".join(page.extract_text().split()) for page in pages)
    detail = sealed_file.get_detail()
    assert detail["manifestHash"] in text
    assert detail["photos"][0]["sha256"] in text


def test_unsealed_file_has_no_report(ready_file):
    assert get_refusal(ready_file.send("GET", "/pdf")) == (409, "not_sealed")


def test_route_asks_for_a_retry_until_the_report_is_rendered(sealed_file):
    response = sealed_file.send("GET", "/pdf")

    assert (response.status_code, response.headers["Retry-After"]) == (202, "1")


def test_duplicate_jobs_render_once(sealed_file, fake_renderer, run_jobs):
    sealed_file.send("GET", "/pdf")

    run_jobs()

    assert fake_renderer.call_count == 1


def test_report_statement_is_signed_by_the_key_of_the_seal_after_rotation(
    context, sealed_file, fake_renderer, run_jobs, monkeypatch
):
    seal = sealed_file.get_detail()["seal"]
    monkeypatch.setattr(context, "signer", Signer([SecretStr(generate_signing_key()), *context.settings.signing_keys]))

    run_jobs()

    with context.begin_transaction() as session:
        report = session.get_one(ReportRow, sealed_file.id)
        public_key = load_pem_public_key(session.get_one(SigningKeyRow, seal["keyId"]).public_key_pem.encode())
    public_key.verify(report.signature, report.statement, ec.ECDSA(hashes.SHA256()))
    assert json.loads(report.statement) == {
        "version": 1,
        "sealSha256": compute_sha256(seal["statement"].encode()),
        "reportSha256": compute_sha256(sealed_file.send("GET", "/pdf").content),
    }


def test_failed_render_leaves_the_seal_unchanged(sealed_file, fake_renderer, run_jobs):
    expected_detail = sealed_file.get_detail()
    fake_renderer.side_effect = MemoryError

    run_jobs()

    assert sealed_file.get_detail() == expected_detail


def test_failed_render_is_not_retried_before_its_delay(sealed_file, fake_renderer, run_jobs):
    fake_renderer.side_effect = MemoryError
    sealed_file.send("GET", "/pdf")

    run_jobs()

    assert fake_renderer.call_count == 1


def test_maintenance_retries_a_failed_render(sealed_file, fake_renderer, run_jobs, run_maintenance):
    fake_renderer.side_effect = [MemoryError, b"%PDF-1.7 second attempt"]
    run_jobs()

    run_maintenance()

    assert sealed_file.send("GET", "/pdf").content == b"%PDF-1.7 second attempt"


def test_route_replaces_a_lost_job(account, stand_ins, simulate_outage, fake_renderer, run_jobs):
    with simulate_outage(stand_ins.job_queue, "enqueue_job"):
        file = account.create_sealed_file()
    file.send("GET", "/pdf")

    run_jobs()

    assert file.send("GET", "/pdf").status_code == 200


@pytest.mark.parametrize("max_side", [THUMBNAIL_SIDE, PREVIEW_SIDE, LARGE_SIDE])
def test_renderer_gets_images_at_the_requested_size(account, draft_file, fake_renderer, run_jobs, max_side):
    draft_file.add_photo(build_jpeg(size=(2_400, 300)))
    account.buy_product("home")
    draft_file.seal()

    run_jobs()

    assert get_image_size(load_image_in_last_render(fake_renderer, draft_file, max_side))[0] == max_side


def test_renderer_gets_the_images_of_the_baseline(account, sealed_file, fake_renderer, run_jobs):
    account.create_sealed_file(baselineFileId=sealed_file.id)

    run_jobs()

    assert load_image_in_last_render(fake_renderer, sealed_file) is not None


def test_renderer_gets_no_image_from_another_account_that_reuses_the_baseline_id(
    account, other_account, sealed_file, fake_renderer, run_jobs
):
    account.create_sealed_file(baselineFileId=sealed_file.id)
    sealed_file.send("DELETE")
    other_file = other_account.create_ready_file(id=sealed_file.id)

    run_jobs()

    assert load_image_in_last_render(fake_renderer, other_file) is None


def test_baseline_deleted_during_the_render_gives_no_image(account, sealed_file, fake_renderer, run_jobs):
    account.create_sealed_file(baselineFileId=sealed_file.id)
    run_jobs()

    sealed_file.send("DELETE")

    assert load_image_in_last_render(fake_renderer, sealed_file) is None
