from base64 import b64encode
from io import BytesIO
from unittest.mock import patch

import pypdfium2
import pytest
from pypdf import PdfReader

from handseal.photos.images import LARGE_SIDE, PREVIEW_SIDE
from handseal.reports.rendering import ImageRequest
from handseal.verification.link import build_verification_link
from tests.reports.factories import (
    PUBLIC_URL,
    SIGNATURE,
    build_item,
    build_linked_manifest,
    build_manifest,
    build_reading,
    build_statement,
    get_manifest_hash,
    render_manifest,
)
from tests.support.api import build_acknowledgement
from tests.support.evidence import extract_page_texts, extract_text, list_embedded_jpegs, scan_cover
from tests.support.jpegs import build_jpeg, encode_image


@pytest.fixture(scope="module")
def manifest():
    manifest = build_manifest(
        [
            build_item(zone="Meters", label="Electricity meter", reading=build_reading("6930.40", "kWh", "E-1160")),
            build_item(zone="Meters", label="Gas meter", state="skipped", skipReason="No access"),
            build_item(condition="damaged", note="Dark scuff below the picture."),
        ],
        acknowledgements=[build_acknowledgement(outcome="agrees_with_remarks", remarks="One key follows by post.")],
        assetDescription="12 Linden Street",
        parties=[{"name": "A. Tenant", "role": "tenant"}],
    )
    manifest["photos"][0]["location"] = {"lat": "52.520008", "lng": "13.404954", "accuracyM": "12.5"}
    return manifest


@pytest.fixture(scope="module")
def pdf(manifest):
    return render_manifest(manifest)


@pytest.fixture(scope="module")
def pages(pdf):
    return extract_page_texts(pdf)


@pytest.fixture(scope="module")
def verification_link(manifest):
    return build_verification_link(PUBLIC_URL, build_statement(manifest), SIGNATURE)


@pytest.fixture(scope="module")
def overlong_manifest():
    item = build_item(zone="W" * 80, label="W" * 120, note="long note " * 99 + "final-word", condition="damaged")
    parties = [{"name": "W" * 100, "role": "witness"}] * 10
    return build_manifest([item], title="W" * 80, note="W" * 200, assetDescription="W" * 200, parties=parties)


@pytest.fixture(scope="module")
def overlong_pdf(overlong_manifest):
    return render_manifest(overlong_manifest)


def list_image_requests(manifest):
    requests = []
    # The images are loaded before the slow layout starts.
    with patch("handseal.reports.rendering.document.lay_out_report"):
        render_manifest(manifest, requests.append)
    return requests


def test_qr_code_decodes_from_the_cover_at_150_dpi(pdf, verification_link):
    assert scan_cover(pdf, dpi=150) == [verification_link]


def test_qr_code_is_a_clickable_link(pdf, verification_link):
    annotations = [annotation.get_object() for annotation in PdfReader(BytesIO(pdf)).pages[0]["/Annots"]]

    assert verification_link in [annotation["/A"]["/URI"] for annotation in annotations if "/A" in annotation]


@pytest.mark.parametrize(
    "expected",
    [
        "12 Linden Street",
        "Tenant A. Tenant",
        "2 done, 1 skipped",
        "Electricity meter 6930.40 kWh",
        "All photos received by 8 Jan 2027, 16:52:16 UTC+1",
        "17:20:33 UTC+1, by the server",
        "8 Jan 2027, 16:20:33 UTC ",
    ],
)
def test_cover_summarizes_the_file(pages, expected):
    assert expected in pages[0]


def test_cover_prints_the_seal_time_once_for_a_file_in_utc():
    cover = extract_page_texts(render_manifest(build_manifest(createdAt="2027-01-08T16:40:00.000+00:00")))[0]

    assert cover.count("16:20:33") == 1


def test_cover_names_the_page_of_a_damaged_item(manifest, pages):
    page_number = next(number for number, text in enumerate(pages, start=1) if manifest["photos"][1]["sha256"] in text)

    assert f"Living room · Walls Page {page_number}" in pages[0]


def test_cover_names_the_first_page_of_a_photo_whose_caption_continues_on_the_next():
    manifest = build_manifest([build_item(zone="W" * 80, label="W" * 120, condition="damaged")])

    pages = extract_page_texts(render_manifest(manifest, lambda request: encode_image((600, 800))))

    page_number = next(number for number, text in enumerate(pages, start=1) if "Photo 1 of 1" in text)
    assert manifest["photos"][0]["sha256"] in pages[page_number]
    assert f"W Page {page_number} " in " ".join(pages[:2])


def test_cover_names_the_page_of_the_disclosure(pages):
    assert f"See page {len(pages)}." in pages[0]


def test_cover_links_to_the_damaged_item_and_the_disclosure(pdf):
    annotations = [annotation.get_object() for annotation in PdfReader(BytesIO(pdf)).pages[0]["/Annots"]]

    assert {annotation["/Dest"] for annotation in annotations if "/Dest" in annotation} == {"photo-2", "disclosure"}


def test_checklist_lists_a_skipped_item_with_its_reason(pages):
    assert "Gas meter Skipped: No access" in pages[1]


def test_each_photo_hash_is_one_searchable_string(manifest, pdf):
    text = extract_text(pdf)

    assert [photo["sha256"] for photo in manifest["photos"] if photo["sha256"] not in text] == []


def test_photo_page_shows_the_reported_location(pages):
    assert "52.520008, 13.404954 (±13 m)" in pages[2]


def test_every_page_has_the_file_hash_and_its_number(manifest, pages):
    for number, text in enumerate(pages, start=1):
        assert f"{get_manifest_hash(manifest)} Page {number} of {len(pages)}" in text


def test_acknowledgement_prints_its_outcome_and_remarks(pages):
    assert "Agrees with remarks" in pages[-2]
    assert "One key follows by post." in pages[-2]


def test_last_page_is_the_disclosure_with_the_signature(pages):
    assert "It does not prove" in pages[-1]
    assert "handseal.example.com/verify" in pages[-1]
    assert b64encode(SIGNATURE).decode() in pages[-1]


def test_bookmarks_name_each_section_and_zone(pdf):
    titles = [entry.title for entry in PdfReader(BytesIO(pdf)).outline if not isinstance(entry, list)]

    assert titles == [
        "Summary",
        "Checklist",
        "Meters",
        "Living room",
        "Acknowledgements",
        "What this seal proves, and what it does not",
    ]


def test_any_accepted_signature_path_renders_without_error(caplog):
    paths = ["M 10 20 L 600 240", "M 10 20", "M 10 20 L 10 20", "M10 20 30 40L50 60 M 1 1"]

    render_manifest(build_manifest(acknowledgements=[build_acknowledgement(signatureSvgPath=path) for path in paths]))

    assert [record.message for record in caplog.records if record.levelname in ("WARNING", "ERROR")] == []


def test_rendition_is_embedded_without_re_encoding():
    rendition = build_jpeg()

    pdf = render_manifest(build_manifest(), lambda request: rendition)

    assert list_embedded_jpegs(pdf) == {rendition}


def test_unavailable_photo_prints_as_a_placeholder_with_its_hash():
    manifest = build_manifest()

    photo_page = extract_page_texts(render_manifest(manifest, lambda request: None))[2]

    assert "This photo cannot be shown here" in photo_page
    assert manifest["photos"][0]["sha256"] in photo_page


def test_image_loader_failure_fails_the_render():
    def load_image(request):
        raise OSError("object store is down")

    with pytest.raises(OSError, match="object store is down"):
        render_manifest(build_manifest(), load_image)


def test_only_damaged_and_extra_items_are_loaded_large():
    manifest = build_manifest([build_item(condition="worn"), build_item(condition="damaged"), build_item(isExtra=True)])

    max_sides = {request.photo_id: request.max_side for request in list_image_requests(manifest)}

    assert [max_sides[photo["id"]] for photo in manifest["photos"]] == [PREVIEW_SIDE, LARGE_SIDE, LARGE_SIDE]


def test_baseline_photo_is_loaded_from_the_baseline_file():
    manifest = build_linked_manifest({"condition": "good"}, {"condition": "worn"})
    baseline = manifest["baseline"]

    expected = ImageRequest(baseline["fileId"], baseline["items"][0]["photos"][0]["id"], PREVIEW_SIDE)
    assert expected in list_image_requests(manifest)


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("en", ["Sealed 8 Jan 2027", "Before and after", "2108.8 kWh more than before"]),
        ("fr", ["Scellé le 8 janv. 2027", "État des lieux de sortie", "2108,8 kWh de plus"]),
        ("de", ["Versiegelt am 08.01.2027", "Zählerstände", "2108,8 kWh mehr als zuvor"]),
    ],
)
def test_report_uses_the_terms_dates_and_numbers_of_the_file_language(language, expected_texts):
    readings = {"reading": build_reading("4821.6")}, {"reading": build_reading("6930.4")}

    text = extract_text(render_manifest(build_linked_manifest(*readings, language=language)))

    assert [expected for expected in expected_texts if expected not in text] == []


def test_markup_in_user_text_stays_text():
    markup = '</style><img src="x"> &amp; {{ 1 }} "a" -> b'
    manifest = build_manifest([build_item(note=markup)], title=markup)

    cover, checklist, *_ = extract_page_texts(render_manifest(manifest))

    assert markup in cover
    assert f"Walls {markup}" in checklist


def test_unicode_paragraph_separator_prints_as_whitespace():
    manifest = build_manifest([build_item(note="First \u2029Second")], title="Flat \u2029 3B")

    cover, checklist, *_ = extract_page_texts(render_manifest(manifest))

    assert "Flat 3B" in cover
    assert "First Second" in checklist


def test_every_script_has_a_font(caplog):
    render_manifest(build_manifest(title="東京 서울 شقة דירה हिन्दी ไทย Квартира σπίτι 🏠"))

    assert ".notdef" not in caplog.text


def test_emoji_keeps_its_transparency():
    resources = PdfReader(BytesIO(render_manifest(build_manifest(title="🏠")))).pages[0]["/Resources"]

    assert any("/SMask" in x_object.get_object() for x_object in resources["/XObject"].values())


def test_overlong_text_leaves_the_qr_code_on_the_cover(overlong_manifest, overlong_pdf):
    expected = build_verification_link(PUBLIC_URL, build_statement(overlong_manifest), SIGNATURE)

    assert scan_cover(overlong_pdf) == [expected]


def test_pages_are_numbered_in_sequence_after_an_overlong_cover(overlong_pdf):
    pages = extract_page_texts(overlong_pdf)

    for number, text in enumerate(pages, start=1):
        assert f"Page {number} of {len(pages)}" in text


def test_overlong_text_stays_within_the_page_margins(overlong_pdf):
    text_pages = [page.get_textpage() for page in pypdfium2.PdfDocument(overlong_pdf)]

    right_edges = [page.get_rect(index)[2] for page in text_pages for index in range(page.count_rects())]

    a4_right_margin_in_points = 554
    assert max(right_edges) <= a4_right_margin_in_points


def test_overlong_note_is_printed_in_full_in_the_checklist_and_with_its_photo(overlong_pdf):
    assert extract_text(overlong_pdf).count("final-word") == 2
