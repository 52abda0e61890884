from datetime import datetime

from sqlmodel import Field, SQLModel

from handseal.clock import get_utc_now
from handseal.database import EMAIL_TYPE, ID_TYPE, SHA256_TYPE, UtcTime, generate_id


class AuthSessionRow(SQLModel, table=True):
    __tablename__ = "auth_session"

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    user_id: str = Field(sa_type=ID_TYPE, foreign_key="user_account.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_utc_now, sa_type=UtcTime)


class SignInCodeRow(SQLModel, table=True):
    """The newest code of an address, whatever its purpose. `user_id` is the account that asked to take the address."""

    __tablename__ = "sign_in_code"

    email: str = Field(sa_type=EMAIL_TYPE, primary_key=True)
    user_id: str | None = Field(sa_type=ID_TYPE, foreign_key="user_account.id", ondelete="CASCADE", index=True)
    code_hash: str = Field(sa_type=SHA256_TYPE)
    attempt_count: int
    expires_at: datetime = Field(sa_type=UtcTime)


class RateLimitRow(SQLModel, table=True):
    """The requests of one e-mail or client address in the window that its first request opened."""

    __tablename__ = "rate_limit"

    subject_hash: str = Field(sa_type=SHA256_TYPE, primary_key=True)
    request_count: int
    window_ends_at: datetime = Field(sa_type=UtcTime)
