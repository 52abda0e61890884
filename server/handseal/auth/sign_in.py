"""Sign-in by e-mail code. The first sign-in of an address creates its account."""

from sqlmodel import Session

from handseal.accounts.access import find_user_by_email
from handseal.accounts.models import UserRow
from handseal.auth.codes import CodePurpose, CodeScope, consume_code, send_code
from handseal.auth.email_address import normalize_email
from handseal.auth.schemas import CodeRequest, CodeVerification, SignInResult
from handseal.auth.sessions import create_session
from handseal.context import Context
from handseal.errors import InvalidCodeError
from handseal.mail.messages import MailKind


def send_sign_in_code(context: Context, code_request: CodeRequest, client_host: str) -> None:
    scope = CodeScope(CodePurpose.SIGN_IN, normalize_email(code_request.email))
    send_code(context, scope, client_host, MailKind.SIGN_IN_CODE, code_request.language)


def verify_code(context: Context, verification: CodeVerification) -> SignInResult:
    email = normalize_email(verification.email)
    with context.begin_transaction() as session:
        if consume_code(context, session, CodeScope(CodePurpose.SIGN_IN, email), verification.code):
            return create_session(context, session, find_or_create_user(session, email))
    raise InvalidCodeError


def find_or_create_user(session: Session, email: str) -> UserRow:
    user = find_user_by_email(session, email)
    if user is None:
        user = UserRow(email=email)
        session.add(user)
        session.flush()
    return user
