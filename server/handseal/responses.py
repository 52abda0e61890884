from typing import Any

BINARY_SCHEMA = {"type": "string", "format": "binary"}


def describe_binary_content(media_type: str) -> dict[str, Any]:
    """Return the OpenAPI description of a binary request or response body."""
    return {"content": {media_type: {"schema": BINARY_SCHEMA}}}
