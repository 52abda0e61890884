from sqlmodel import Session, select

from handseal.accounts.models import UserRow
from handseal.errors import UnauthorizedError


def lock_user(session: Session, user_id: str) -> UserRow:
    """Serialize changes to the account's credits and set of files. Take this lock before any file's."""
    user = session.get(UserRow, user_id, with_for_update=True)
    if user is None:
        raise UnauthorizedError
    return user


def find_user_by_email(session: Session, email: str) -> UserRow | None:
    return session.exec(select(UserRow).where(UserRow.email == email)).first()


def format_user_key_prefix(user_id: str) -> str:
    """Return the prefix of the storage keys of all the account's objects."""
    return f"users/{user_id}/"
