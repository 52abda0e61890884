"""The only resources that a report can load: its photos and its own artwork."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL.JpegImagePlugin import JpegImageFile
from weasyprint.urls import URLFetcher, URLFetcherResponse  # type: ignore[import-untyped]

ASSET_PATHS_BY_URL = {f"asset:{path.name}": path for path in (Path(__file__).parent / "assets").glob("*.svg")}


@dataclass(frozen=True)
class ImageRequest:
    """A photo's rendition. file_id is the report's file or its baseline."""

    file_id: str
    photo_id: str
    max_side: int


ImageLoader = Callable[[ImageRequest], bytes | None]


@dataclass(frozen=True)
class ReportImage:
    url: str
    is_landscape: bool


class ReportResources(URLFetcher):  # type: ignore[misc]
    def __init__(self, load_image: ImageLoader) -> None:
        super().__init__(fail_on_errors=True)
        self.load_image = load_image
        self.images_by_request: dict[ImageRequest, ReportImage | None] = {}
        self.jpegs_by_url: dict[str, bytes] = {}

    def get_image(self, file_id: str, photo_id: str, max_side: int) -> ReportImage | None:
        """Load a rendition once, however often it is printed. None means that it is unavailable."""
        request = ImageRequest(file_id, photo_id, max_side)
        if request not in self.images_by_request:
            jpeg = self.load_image(request)
            self.images_by_request[request] = None if jpeg is None else self.register_jpeg(jpeg)
        return self.images_by_request[request]

    def register_jpeg(self, jpeg: bytes) -> ReportImage:
        url = f"photo:{len(self.jpegs_by_url)}"
        self.jpegs_by_url[url] = jpeg
        width, height = JpegImageFile(BytesIO(jpeg)).size
        return ReportImage(url, is_landscape=width > height)

    def fetch(self, url: str, headers: dict[str, str] | None = None) -> URLFetcherResponse:
        if url in self.jpegs_by_url:
            return URLFetcherResponse(url, self.jpegs_by_url[url], {"Content-Type": "image/jpeg"})
        return URLFetcherResponse(url, ASSET_PATHS_BY_URL[url].read_bytes(), {"Content-Type": "image/svg+xml"})
