import base64
import json
import secrets
from pathlib import Path
from typing import Any

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from handseal.storage.encryption import KEY_BYTES


def generate_signing_key() -> str:
    key = ec.generate_private_key(ec.SECP256R1())
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def load_or_create_keys(path: Path) -> dict[str, Any]:
    """Return the secret fields of `Settings`. They are kept at `path`, so that a restart can read stored objects."""
    if not path.exists():
        keys = {
            "secret_key": secrets.token_urlsafe(KEY_BYTES),
            "master_keys": {1: base64.b64encode(secrets.token_bytes(KEY_BYTES)).decode()},
            "signing_keys": [generate_signing_key()],
        }
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(json.dumps(keys))
    return dict(json.loads(path.read_text()))
