"""Print the text and image count of each page of the PDF on standard input, as JSON."""

import json
import sys

import pypdfium2

pages = [
    {
        "text": page.get_textpage().get_text_range(),
        "imageCount": len(list(page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]))),
    }
    for page in pypdfium2.PdfDocument(sys.stdin.buffer.read())
]
json.dump(pages, sys.stdout)
