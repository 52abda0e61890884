from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session

from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ServiceUnavailableError
from handseal.seals.models import SigningKeyRow


def register_signing_keys(context: Context) -> None:
    """Publish the public half of each configured key. A process does this before it signs anything."""
    with context.begin_transaction() as session:
        for key_id, public_key_pem in sorted(context.signer.get_public_key_pems().items()):
            session.exec(
                insert(SigningKeyRow)
                .values(key_id=key_id, public_key_pem=public_key_pem, created_at=get_utc_now())
                .on_duplicate_key_update(key_id=key_id)
            )


def get_usable_key_id(context: Context, session: Session) -> str:
    """Return the id of the key that signs new seals. Nobody should pay for a seal under a revoked key."""
    key = session.get_one(SigningKeyRow, context.signer.current_key_id)
    if key.revoked_at is not None:
        raise ServiceUnavailableError(f"The signing key keyId={key.key_id} is revoked")
    return key.key_id
