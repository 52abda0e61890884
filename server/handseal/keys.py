"""Prints new keys as environment variables: `python -m handseal.keys`."""

import base64
import json
import secrets

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from handseal.storage.encryption import KEY_BYTES


def generate_signing_key() -> str:
    key = ec.generate_private_key(ec.SECP256R1())
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def generate_master_key() -> str:
    return base64.b64encode(secrets.token_bytes(KEY_BYTES)).decode()


def generate_keys() -> dict[str, object]:
    """Return the secret fields of `Settings`."""
    return {
        "secret_key": secrets.token_urlsafe(KEY_BYTES),
        "master_keys": {1: generate_master_key()},
        "signing_keys": [generate_signing_key()],
    }


def generate_key_variables() -> dict[str, str]:
    return {
        field_name.upper(): value if isinstance(value, str) else json.dumps(value)
        for field_name, value in generate_keys().items()
    }


if __name__ == "__main__":
    for variable_name, variable_value in generate_key_variables().items():
        print(f"{variable_name}='{variable_value}'")
