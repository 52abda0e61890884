import structlog

from handseal.accounts.access import find_user_by_email, lock_user
from handseal.accounts.schemas import User
from handseal.accounts.service import get_account, is_email_registered
from handseal.auth.codes import CodePurpose, CodeScope, consume_code, send_code
from handseal.auth.email_address import normalize_email
from handseal.auth.schemas import CodeRequest, EmailChange
from handseal.context import Context
from handseal.errors import ApiError, InvalidCodeError
from handseal.mail.messages import MailKind, create_mail

logger = structlog.get_logger()


def send_email_change_code(context: Context, user_id: str, code_request: CodeRequest, client_host: str) -> None:
    """An address that has an account gets a notice instead of the code, so only its owner learns of it."""
    email = normalize_email(code_request.email)
    mail_kind = MailKind.EMAIL_TAKEN if is_email_registered(context, email) else MailKind.EMAIL_CHANGE_CODE
    scope = CodeScope(CodePurpose.EMAIL_CHANGE, email, user_id)
    send_code(context, scope, client_host, mail_kind, code_request.language)


def change_email(context: Context, user_id: str, change: EmailChange) -> User:
    email = normalize_email(change.email)
    old_account = get_account(context, user_id)
    # The request is a repeat of one whose response was lost.
    if old_account.email == email:
        return old_account

    new_account = apply_email_change(context, user_id, email, change.code)
    notice = create_mail(MailKind.EMAIL_CHANGED, old_account.email, change.language, new_email=email)
    try:
        context.services.mail_sender.send_mail(notice)
    except ApiError:
        # The change is committed, and a closed mailbox is a common reason for it.
        logger.warning("email_change_notice_not_sent", user_id=user_id)
    return new_account


def apply_email_change(context: Context, user_id: str, email: str, code: str) -> User:
    with context.begin_transaction() as session:
        # Sign-in creates an account under the lock of the same code row, so `email` cannot be taken after the check.
        is_confirmed = consume_code(context, session, CodeScope(CodePurpose.EMAIL_CHANGE, email, user_id), code)
        if is_confirmed and find_user_by_email(session, email) is None:
            user = lock_user(session, user_id)
            user.email = email
            return User.model_validate(user)
    raise InvalidCodeError
