"""The QR code, and the ring around the seal mark."""

import math
from io import BytesIO

from qrcode import ERROR_CORRECT_L, QRCode  # type: ignore[import-untyped]

RING_CENTER = 50
TICK_OUTER_RADIUS = 43
TICK_MIN_LENGTH = 0.5
TICK_LENGTH_PER_UNIT = 0.35


def draw_qr_code(text: str) -> bytes:
    """Return a PNG without a quiet zone."""
    # The link has about 570 characters. The lowest error correction keeps a module 3 pixels wide at 150 dpi.
    # Base64 has no long runs for a mask to break up, so comparing the eight masks would only cost time.
    code = QRCode(error_correction=ERROR_CORRECT_L, border=0, mask_pattern=0)
    code.add_data(text, optimize=0)
    png = BytesIO()
    code.make_image().save(png)
    return png.getvalue()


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
