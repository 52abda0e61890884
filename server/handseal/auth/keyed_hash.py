import hmac

from handseal.context import Context


def compute_keyed_hash(context: Context, *parts: str) -> str:
    """The key keeps a copy of the database from revealing codes or addresses by brute force."""
    secret_key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, "\0".join(parts).encode(), "sha256").hex()
