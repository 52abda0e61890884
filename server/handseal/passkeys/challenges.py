import secrets
from datetime import datetime, timedelta

from sqlmodel import col, delete

from handseal.accounts.access import lock_user
from handseal.auth.keyed_hash import compute_keyed_hash
from handseal.auth.rate_limits import count_request, get_client_network
from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.passkeys.models import CHALLENGE_BYTES, PasskeyChallengeRow

CHALLENGE_LIFETIME = timedelta(minutes=5)


def create_challenge(context: Context, client_host: str, user_id: str | None) -> bytes:
    """Return a challenge for a registration by `user_id`, or for a sign-in if it is None."""
    challenge = secrets.token_bytes(CHALLENGE_BYTES)
    subject_hash = compute_keyed_hash(context, "passkey_client", get_client_network(client_host))
    max_count = context.settings.limits.hourly_passkey_challenges_per_client
    with context.begin_transaction() as session:
        count_request(session, subject_hash, max_count, ErrorReason.TOO_MANY_CHALLENGES)
        if user_id is not None:
            lock_user(session, user_id)
        expires_at = get_utc_now() + CHALLENGE_LIFETIME
        session.add(PasskeyChallengeRow(challenge=challenge, user_id=user_id, expires_at=expires_at))
    return challenge


def consume_challenge(context: Context, challenge: bytes, user_id: str | None) -> None:
    """Commits on its own, so that an answer that is refused afterwards also uses the challenge up."""
    with context.begin_transaction() as session:
        deletion = session.exec(
            delete(PasskeyChallengeRow)
            .filter_by(challenge=challenge, user_id=user_id)
            .where(col(PasskeyChallengeRow.expires_at) > get_utc_now())
        )
    if deletion.rowcount == 0:
        raise ApiError(ErrorReason.INVALID_PASSKEY, "challenge is unknown, expired or already used")


def delete_expired_challenges(context: Context, now: datetime) -> None:
    with context.begin_transaction() as session:
        session.exec(delete(PasskeyChallengeRow).where(col(PasskeyChallengeRow.expires_at) <= now))
