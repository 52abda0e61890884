"""Writes `openapi.json`, from which the app's client is generated: `python -m handseal.openapi`."""

import json
from pathlib import Path

from handseal.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
