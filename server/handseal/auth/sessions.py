"""A token is the signed id of a session row, so deleting the row revokes it."""

import hashlib

from itsdangerous import BadSignature, Signer
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from handseal.accounts.models import UserRow
from handseal.accounts.schemas import User
from handseal.auth.models import AuthSessionRow
from handseal.auth.schemas import SignInResult
from handseal.context import Context

SELECT_SESSION = select(AuthSessionRow).where(AuthSessionRow.id == bindparam("session_id"))


def create_token_signer(context: Context) -> Signer:
    return Signer(context.settings.secret_key.get_secret_value(), salt="session", digest_method=hashlib.sha256)


def create_session(context: Context, session: Session, user: UserRow) -> SignInResult:
    auth_session = AuthSessionRow(user_id=user.id)
    session.add(auth_session)
    token = create_token_signer(context).sign(auth_session.id).decode()
    return SignInResult(token=token, user=User.model_validate(user))


def find_session(context: Context, token: str) -> AuthSessionRow | None:
    try:
        session_id = create_token_signer(context).unsign(token).decode()
    except BadSignature:
        return None
    with context.begin_transaction() as session:
        return session.exec(SELECT_SESSION, params={"session_id": session_id}).first()


def delete_session(context: Context, session_id: str) -> None:
    with context.begin_transaction() as session:
        session.exec(delete(AuthSessionRow).where(col(AuthSessionRow.id) == session_id))
