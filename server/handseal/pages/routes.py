"""Serves the web pages. Their logic runs in the browser, in the modules under static/."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, Header
from fastapi.responses import FileResponse, HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from handseal.errors import ApiError, ErrorReason
from handseal.localization.localizer import Localizer
from handseal.schemas import Language

PACKAGE_DIRECTORY = Path(__file__).parent
MARK_PATHS = (PACKAGE_DIRECTORY.parent / "reports/rendering/assets").glob("mark*.svg")
ASSET_PATHS_BY_NAME = {path.name: path for path in [*(PACKAGE_DIRECTORY / "static").iterdir(), *MARK_PATHS]}
TEMPLATES = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"), autoescape=True, undefined=StrictUndefined
)

LANGUAGE_NAMES = {Language.EN: "English", Language.FR: "Français", Language.DE: "Deutsch"}

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self' blob:; connect-src 'self'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'; require-trusted-types-for 'script'"
)
RESPONSE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    # Asset names carry no version, so a cache must not combine modules of two releases.
    "Cache-Control": "no-cache",
}

router = APIRouter(include_in_schema=False)


def get_page_language(lang: str = "", accept_language: Annotated[str, Header()] = "") -> Language:
    return select_language([lang, *accept_language.split(",")])


PageLanguage = Annotated[Language, Depends(get_page_language)]


@router.get("/verify")
def get_verify_page(language: PageLanguage) -> HTMLResponse:
    return render_page("verify", language)


@router.get("/delete-account")
def get_account_deletion_page(language: PageLanguage) -> HTMLResponse:
    return render_page("delete-account", language)


@router.get("/static/{name}")
def get_page_asset(name: str) -> FileResponse:
    if name not in ASSET_PATHS_BY_NAME:
        raise ApiError(ErrorReason.NOT_FOUND, "The pages have no such asset")
    return FileResponse(ASSET_PATHS_BY_NAME[name], headers=RESPONSE_HEADERS)


def render_page(page_name: str, language: Language) -> HTMLResponse:
    localizer = Localizer(language)
    html = TEMPLATES.get_template(f"{page_name}.html").render(
        page_name=page_name,
        t=localizer.translate,
        language=language,
        language_names=LANGUAGE_NAMES,
        catalog={"locale": str(localizer.locale).replace("_", "-"), "sections": localizer.catalog},
    )
    return HTMLResponse(html, headers={**RESPONSE_HEADERS, "Vary": "Accept-Language"})


def select_language(language_ranges: list[str]) -> Language:
    """Return the first supported language of ranges such as `fr-CH;q=0.9`, which browsers list by preference."""
    codes = (language_range.split(";")[0].split("-")[0].strip().lower() for language_range in language_ranges)
    return next((Language(code) for code in codes if code in LANGUAGE_NAMES), Language.EN)
