import json
from pathlib import Path
from typing import Any

from handseal.keys import generate_keys


def load_or_create_keys(path: Path) -> dict[str, Any]:
    """Return the secret fields of `Settings`. They are kept at `path`, so that a restart can read stored objects."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(json.dumps(generate_keys()))
    return dict(json.loads(path.read_text()))
