"""Fetches a sealed file's report and archive, and reads a PDF as a person or a scanner would."""

from io import BytesIO

import pypdfium2
import zxingcpp
from pypdf import PdfReader

POINTS_PER_INCH = 72


def download_rendered(file, path_suffix):
    """Return the response for `/pdf` or `/archive`, after the report's job has run."""
    file.account.client.post("/dev/jobs/maintenance").raise_for_status()
    response = file.send("GET", path_suffix)
    assert response.status_code == 200, response.text
    return response


def extract_page_texts(pdf):
    """Return each page's text, with single spaces for line breaks."""
    return [" ".join(page.get_textpage().get_text_range().split()) for page in pypdfium2.PdfDocument(pdf)]


def extract_text(pdf):
    return " ".join(extract_page_texts(pdf))


def scan_cover(pdf, dpi=150):
    image = pypdfium2.PdfDocument(pdf)[0].render(scale=dpi / POINTS_PER_INCH).to_pil()
    return [barcode.text for barcode in zxingcpp.read_barcodes(image)]


def list_embedded_jpegs(pdf):
    x_objects = [page["/Resources"]["/XObject"] for page in PdfReader(BytesIO(pdf)).pages]
    streams = [stream.get_object() for page_objects in x_objects for stream in page_objects.values()]
    return {stream.get_data() for stream in streams if stream.get("/Filter") == "/DCTDecode"}
