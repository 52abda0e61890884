"""Renders a sealed manifest as the PDF report."""

from base64 import b64encode
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path
from typing import TYPE_CHECKING

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from weasyprint import CSS, HTML, Document  # type: ignore[import-untyped]
from weasyprint.text.fonts import FontConfiguration  # type: ignore[import-untyped]

from handseal.localization.localizer import Localizer
from handseal.reports.rendering.comparison import ItemComparison, compare_items
from handseal.reports.rendering.content import PrintedItem, arrange_items, group_by_zone, select_cover_photos
from handseal.reports.rendering.graphics import draw_hash_ring, draw_qr_code
from handseal.reports.rendering.resources import ImageRequest, LoadImage, ReportResources
from handseal.seals.manifest import Manifest, SealStatement
from handseal.verification.link import build_verification_link, build_verify_page_url

if TYPE_CHECKING:
    from _typeshed import SupportsWrite

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
STYLESHEETS = [CSS(TEMPLATE_DIRECTORY / f"{name}.css") for name in ("base", "cover", "photos", "sections")]
TEMPLATES = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters["parse_time"] = datetime.fromisoformat


def render_report(
    *,
    manifest_bytes: bytes,
    statement_bytes: bytes,
    signature: bytes,
    public_url: str,
    load_image: LoadImage,
    output: "SupportsWrite[bytes]",
) -> None:
    """Write the PDF. load_image returns a rendition, which is embedded unchanged, or None for a placeholder."""
    manifest = Manifest.model_validate_json(manifest_bytes)
    statement = SealStatement.model_validate_json(statement_bytes)
    utc_offset = datetime.fromisoformat(manifest.file.created_at).utcoffset()
    localizer = Localizer(manifest.file.language, utc_offset or timedelta())
    items = arrange_items(manifest)
    comparisons = compare_items(manifest.baseline, items) if manifest.baseline else []
    resources = ReportResources()
    resources.load_images(load_image, list_image_requests(manifest, items, comparisons))
    verification_link = build_verification_link(public_url, statement_bytes, signature)

    render_html = partial(
        TEMPLATES.get_template("report.html").render,
        t=localizer.translate,
        localizer=localizer,
        get_image=resources.get_image,
        manifest=manifest,
        file=manifest.file,
        seal=statement,
        signature=b64encode(signature).decode(),
        items=items,
        zones=group_by_zone(items),
        cover_photos=select_cover_photos(items),
        comparisons=comparisons,
        verification_link=verification_link,
        verify_page_url=build_verify_page_url(public_url),
        qr_code_url=resources.register_resource(draw_qr_code(verification_link), "image/png"),
        hash_ring_path=draw_hash_ring(statement.manifest_hash),
    )
    lay_out_report(render_html, resources).write_pdf(output)


def lay_out_report(render_html: Callable[..., str], resources: ReportResources) -> Document:
    """Lay the cover out again once its page references are known. With target-counter(), WeasyPrint does so 7 times."""
    font_config = FontConfiguration()

    def lay_out_html(html: str) -> Document:
        # WeasyPrint fails an assertion on a PARAGRAPH SEPARATOR that follows a space, which pasted text can contain.
        html = html.replace("\N{PARAGRAPH SEPARATOR}", "\n")
        return HTML(string=html, url_fetcher=resources).render(font_config, stylesheets=STYLESHEETS)

    report = lay_out_html(render_html(is_cover_only=False, page_numbers={}))
    page_numbers = get_first_page_numbers(report)
    cover = lay_out_html(render_html(is_cover_only=True, page_numbers=page_numbers, page_count=len(report.pages)))
    return report.copy(cover.pages + report.pages[page_numbers["checklist"] - 1 :])


def get_first_page_numbers(document: Document) -> dict[str, int]:
    """Return the page on which each element with an id starts. An element that spans pages is an anchor on each."""
    page_numbers: dict[str, int] = {}
    for number, page in enumerate(document.pages, start=1):
        for anchor in page.anchors:
            page_numbers.setdefault(anchor, number)
    return page_numbers


def list_image_requests(
    manifest: Manifest, items: list[PrintedItem], comparisons: list[ItemComparison]
) -> list[ImageRequest]:
    requests = [
        ImageRequest(manifest.file.id, photo.record.id, photo.max_side) for item in items for photo in item.photos
    ]
    if manifest.baseline:
        requests += [
            ImageRequest(manifest.baseline.file_id, photo.id, comparison.baseline_max_side)
            for comparison in comparisons
            for photo, _ in comparison.photo_pairs
            if photo
        ]
    return requests
