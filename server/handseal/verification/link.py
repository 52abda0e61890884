"""The verification link, which carries a seal statement and its signature in the URL fragment."""

from handseal.base64url import encode_base64url


def build_verify_page_url(public_url: str) -> str:
    return f"{public_url}/verify"


def build_verification_link(public_url: str, statement_bytes: bytes, signature: bytes) -> str:
    return f"{build_verify_page_url(public_url)}#{encode_base64url(statement_bytes)}.{encode_base64url(signature)}"
