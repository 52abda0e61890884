import json


def encode_canonical_json(document: object) -> bytes:
    """Return RFC 8785 JSON. This holds only for a document whose keys are ASCII and whose numbers are integers."""
    return json.dumps(document, sort_keys=True, separators=(",", ":"), ensure_ascii=False).encode()
