"""Account deletion without a session, for the web page."""

from handseal.accounts.access import find_user_by_email
from handseal.accounts.service import delete_account, is_email_registered
from handseal.auth.codes import CodePurpose, CodeScope, consume_code, send_code
from handseal.auth.email_address import normalize_email
from handseal.auth.schemas import CodeRequest, CodeVerification
from handseal.context import Context
from handseal.errors import InvalidCodeError
from handseal.mail.messages import MailKind


def send_deletion_code(context: Context, code_request: CodeRequest, client_host: str) -> None:
    """An address without an account gets a notice instead of the code, so only its owner learns of it."""
    email = normalize_email(code_request.email)
    mail_kind = MailKind.DELETION_CODE if is_email_registered(context, email) else MailKind.NO_ACCOUNT
    send_code(context, CodeScope(CodePurpose.ACCOUNT_DELETION, email), client_host, mail_kind, code_request.language)


def delete_account_with_code(context: Context, verification: CodeVerification) -> None:
    email = normalize_email(verification.email)
    with context.begin_transaction() as session:
        is_confirmed = consume_code(context, session, CodeScope(CodePurpose.ACCOUNT_DELETION, email), verification.code)
        user = find_user_by_email(session, email)
    if not is_confirmed or user is None:
        raise InvalidCodeError
    delete_account(context, user.id)
