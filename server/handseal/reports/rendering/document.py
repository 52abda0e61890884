"""Renders a sealed manifest as the PDF report."""

import gc
from base64 import b64encode
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from pathlib import Path
from typing import TYPE_CHECKING

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from weasyprint import HTML  # type: ignore[import-untyped]

from handseal.photos.images import PREVIEW_SIDE, THUMBNAIL_SIDE
from handseal.reports.localization import Localizer
from handseal.reports.rendering.comparison import compare_items
from handseal.reports.rendering.content import arrange_items, group_by_zone, select_cover_photos
from handseal.reports.rendering.graphics import draw_hash_ring, draw_qr_code
from handseal.reports.rendering.resources import ImageLoader, ReportResources
from handseal.seals.manifest import Manifest, SealStatement
from handseal.verification.link import build_verification_link, build_verify_page_url

if TYPE_CHECKING:
    from _typeshed import SupportsWrite

TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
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
    load_image: ImageLoader,
    output: "SupportsWrite[bytes]",
) -> None:
    """Write the PDF. load_image returns a rendition, which is embedded unchanged, or None for a placeholder."""
    manifest = Manifest.model_validate_json(manifest_bytes)
    statement = SealStatement.model_validate_json(statement_bytes)
    utc_offset = datetime.fromisoformat(manifest.file.created_at).utcoffset()
    localizer = Localizer(manifest.file.language, utc_offset or timedelta())
    resources = ReportResources(load_image)
    items = arrange_items(manifest)
    verification_link = build_verification_link(public_url, statement_bytes, signature)

    html = TEMPLATES.get_template("report.html").render(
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
        comparisons=compare_items(manifest.baseline, items) if manifest.baseline else [],
        verification_link=verification_link,
        verify_page_url=build_verify_page_url(public_url),
        qr_code=draw_qr_code(verification_link),
        hash_ring_path=draw_hash_ring(statement.manifest_hash),
        preview_side=PREVIEW_SIDE,
        thumbnail_side=THUMBNAIL_SIDE,
    )
    # WeasyPrint fails an assertion on a PARAGRAPH SEPARATOR that follows a space, which pasted text can contain.
    html = html.replace("\N{PARAGRAPH SEPARATOR}", "\n")
    with pause_garbage_collection():
        HTML(string=html, url_fetcher=resources).write_pdf(output)


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Layout keeps nearly every object that it allocates, so collecting meanwhile costs time and frees little."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()
