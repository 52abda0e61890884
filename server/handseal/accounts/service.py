from sqlmodel import col, select

from handseal.accounts.access import find_user_by_email, format_user_key_prefix, lock_user
from handseal.accounts.models import UserRow
from handseal.accounts.schemas import AccountUpdate, User
from handseal.auth.codes import delete_codes_of_account
from handseal.context import Context
from handseal.errors import UnauthorizedError
from handseal.files.deletion import schedule_file_objects
from handseal.files.models import FileRow
from handseal.storage.objects import delete_scheduled_objects


def get_account(context: Context, user_id: str) -> User:
    with context.begin_transaction() as session:
        user = session.get(UserRow, user_id)
    if user is None:
        raise UnauthorizedError
    return User.model_validate(user)


def is_email_registered(context: Context, email: str) -> bool:
    with context.begin_transaction() as session:
        return find_user_by_email(session, email) is not None


def update_account(context: Context, user_id: str, account_update: AccountUpdate) -> User:
    with context.begin_transaction() as session:
        user = lock_user(session, user_id).sqlmodel_update(account_update.get_changes())
    return User.model_validate(user)


def delete_account(context: Context, user_id: str) -> None:
    email = get_account(context, user_id).email
    with context.begin_transaction() as session:
        # Sign-in locks the code before the account, and the opposite order would deadlock with it.
        delete_codes_of_account(context, session, user_id, email)
        user = lock_user(session, user_id)
        file_ids = session.exec(select(FileRow.id).where(col(FileRow.user_id) == user_id)).all()
        # Locked by primary key, as uploads lock them, so that no upload commits an object after they are listed.
        session.exec(select(FileRow.revision).where(col(FileRow.id).in_(file_ids)).with_for_update()).all()
        schedule_file_objects(session, file_ids)
        session.delete(user)
    delete_scheduled_objects(context, format_user_key_prefix(user_id))
