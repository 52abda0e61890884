"""Account deletion without a session, for the web page."""

from handseal.accounts.access import find_user_by_email
from handseal.accounts.mail import create_account_mail
from handseal.accounts.service import delete_account, is_email_registered
from handseal.auth.codes import CodePurpose, CodeScope, consume_code, normalize_email, send_code
from handseal.auth.schemas import CodeRequest, CodeVerification
from handseal.context import Context
from handseal.errors import InvalidCodeError
from handseal.services import Mail


def send_deletion_code(context: Context, code_request: CodeRequest, client_host: str) -> None:
    """An address without an account gets a notice in place of the code, so only its owner learns of it."""
    email = normalize_email(code_request.email)

    def create_mail(code: str) -> Mail:
        if is_email_registered(context, email):
            return create_account_mail("deletion_code", email, code_request.language, code=code)
        return create_account_mail("no_account", email, code_request.language)

    send_code(context, CodeScope(CodePurpose.ACCOUNT_DELETION, email), client_host, create_mail)


def delete_account_with_code(context: Context, verification: CodeVerification) -> None:
    email = normalize_email(verification.email)
    with context.begin_transaction() as session:
        is_confirmed = consume_code(context, session, CodeScope(CodePurpose.ACCOUNT_DELETION, email), verification.code)
        user = find_user_by_email(session, email)
    if not is_confirmed or user is None:
        raise InvalidCodeError
    delete_account(context, user.id)
