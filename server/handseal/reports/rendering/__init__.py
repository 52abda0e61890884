from handseal.reports.rendering.document import render_report
from handseal.reports.rendering.resources import ImageRequest

__all__ = ["ImageRequest", "render_report"]
