"""The only resources that a report can load: its photos and its own artwork."""

from collections.abc import Callable, Collection
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL.JpegImagePlugin import JpegImageFile
from weasyprint.urls import URLFetcher, URLFetcherResponse  # type: ignore[import-untyped]

ARTWORK_BY_URL = {
    f"asset:{path.name}": (path.read_bytes(), "image/svg+xml")
    for path in (Path(__file__).parent / "assets").glob("*.svg")
}

# Each thread may hold an original while it decodes it.
LOADING_THREAD_COUNT = 4


@dataclass(frozen=True)
class ImageRequest:
    """A photo's rendition. file_id is the report's file or its baseline."""

    file_id: str
    photo_id: str
    max_side: int


LoadImage = Callable[[ImageRequest], bytes | None]


@dataclass(frozen=True)
class ReportImage:
    url: str
    is_landscape: bool


class ReportResources(URLFetcher):  # type: ignore[misc]
    def __init__(self) -> None:
        super().__init__(fail_on_errors=True)
        self.images_by_request: dict[ImageRequest, ReportImage | None] = {}
        self.resources_by_url = dict(ARTWORK_BY_URL)

    def load_images(self, load_image: LoadImage, requests: Collection[ImageRequest]) -> None:
        with ThreadPoolExecutor(LOADING_THREAD_COUNT) as executor:
            for request, jpeg in zip(requests, executor.map(load_image, requests), strict=True):
                self.images_by_request[request] = None if jpeg is None else self.register_jpeg(jpeg)

    def get_image(self, file_id: str, photo_id: str, max_side: int) -> ReportImage | None:
        """None means that the rendition is unavailable."""
        return self.images_by_request[ImageRequest(file_id, photo_id, max_side)]

    def register_jpeg(self, jpeg: bytes) -> ReportImage:
        width, height = JpegImageFile(BytesIO(jpeg)).size
        return ReportImage(self.register_resource(jpeg, "image/jpeg"), is_landscape=width > height)

    def register_resource(self, content: bytes, media_type: str) -> str:
        url = f"resource:{len(self.resources_by_url)}"
        self.resources_by_url[url] = content, media_type
        return url

    def fetch(self, url: str, headers: dict[str, str] | None = None) -> URLFetcherResponse:
        content, media_type = self.resources_by_url[url]
        return URLFetcherResponse(url, content, {"Content-Type": media_type})
