from datetime import datetime

from sqlalchemy import BLOB, VARBINARY, BigInteger
from sqlmodel import Field, SQLModel

from handseal.clock import get_utc_now
from handseal.database import ID_TYPE, UtcTime, generate_id

CHALLENGE_BYTES = 32
MAX_CREDENTIAL_ID_BYTES = 1023


class PasskeyRow(SQLModel, table=True):
    __tablename__ = "passkey"

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    user_id: str = Field(sa_type=ID_TYPE, foreign_key="user_account.id", ondelete="CASCADE", index=True)
    credential_id: bytes = Field(sa_type=VARBINARY(MAX_CREDENTIAL_ID_BYTES), unique=True)
    public_key: bytes = Field(sa_type=BLOB)
    sign_count: int = Field(sa_type=BigInteger)
    aaguid: str = Field(sa_type=ID_TYPE)
    is_backed_up: bool
    created_at: datetime = Field(default_factory=get_utc_now, sa_type=UtcTime)
    last_used_at: datetime | None = Field(default=None, sa_type=UtcTime)


class PasskeyChallengeRow(SQLModel, table=True):
    """An unanswered challenge. `user_id` is set for a registration, and null for a sign-in."""

    __tablename__ = "passkey_challenge"

    challenge: bytes = Field(sa_type=VARBINARY(CHALLENGE_BYTES), primary_key=True)
    user_id: str | None = Field(sa_type=ID_TYPE, foreign_key="user_account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(sa_type=UtcTime, index=True)
