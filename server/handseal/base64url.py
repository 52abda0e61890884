from base64 import b64decode, urlsafe_b64encode


def encode_base64url(data: bytes) -> str:
    return urlsafe_b64encode(data).decode().rstrip("=")


def decode_base64url(text: str) -> bytes:
    """Accept text with or without padding, and raise ValueError for anything else."""
    unpadded_text = text.rstrip("=")
    return b64decode(unpadded_text + "=" * (-len(unpadded_text) % 4), altchars="-_", validate=True)
