"""The verification link, which carries a seal statement and its signature in the URL fragment."""

from base64 import b64decode, urlsafe_b64encode


def build_verify_page_url(public_url: str) -> str:
    return f"{public_url}/verify"


def build_verification_link(public_url: str, statement_bytes: bytes, signature: bytes) -> str:
    return f"{build_verify_page_url(public_url)}#{encode_base64url(statement_bytes)}.{encode_base64url(signature)}"


def encode_base64url(data: bytes) -> str:
    return urlsafe_b64encode(data).decode().rstrip("=")


def decode_base64url(text: str) -> bytes:
    """Accepts text with or without padding, and raises ValueError for anything else."""
    unpadded_text = text.rstrip("=")
    return b64decode(unpadded_text + "=" * (-len(unpadded_text) % 4), altchars="-_", validate=True)
