from typing import Any

BINARY_SCHEMA = {"type": "string", "format": "binary"}
# Photos and reports must not remain in an HTTP cache after their file is deleted.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}


def describe_binary_content(media_type: str) -> dict[str, Any]:
    """Return the OpenAPI description of a binary request or response body."""
    return {"content": {media_type: {"schema": BINARY_SCHEMA}}}
