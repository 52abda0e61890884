"""SVG path data for the QR code and for the ring around the seal mark."""

import math
from dataclasses import dataclass
from itertools import groupby

from qrcode import ERROR_CORRECT_L, QRCode  # type: ignore[import-untyped]

RING_CENTER = 50
TICK_OUTER_RADIUS = 43
TICK_MIN_LENGTH = 0.5
TICK_LENGTH_PER_UNIT = 0.35


@dataclass(frozen=True)
class QrCodeDrawing:
    module_count: int
    path: str


def draw_qr_code(text: str) -> QrCodeDrawing:
    # The link has about 570 characters. The lowest error correction keeps a module 3 pixels wide at 150 dpi.
    code = QRCode(error_correction=ERROR_CORRECT_L, border=0)
    code.add_data(text, optimize=0)
    matrix = code.get_matrix()
    rectangles = []
    for y, row in enumerate(matrix):
        x = 0
        for is_dark, modules in groupby(row):
            width = len(list(modules))
            if is_dark:
                rectangles.append(f"M{x} {y}h{width}v1h-{width}z")
            x += width
    return QrCodeDrawing(len(matrix), "".join(rectangles))


def draw_hash_ring(sha256: str) -> str:
    """Return one tick per hex digit, clockwise from the top, in a box of 100 by 100."""
    ticks = []
    for index, digit in enumerate(sha256):
        angle = math.tau * index / len(sha256)
        inner_radius = TICK_OUTER_RADIUS - TICK_MIN_LENGTH - int(digit, 16) * TICK_LENGTH_PER_UNIT
        ticks.append(f"M{format_point(angle, TICK_OUTER_RADIUS)}L{format_point(angle, inner_radius)}")
    return "".join(ticks)


def format_point(angle: float, radius: float) -> str:
    return f"{RING_CENTER + radius * math.sin(angle):.2f} {RING_CENTER - radius * math.cos(angle):.2f}"
