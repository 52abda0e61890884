import hmac
import secrets
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from email_validator import EmailNotValidError, validate_email
from sqlmodel import Session, col, delete

from handseal.accounts.access import find_user_by_email, lock_user
from handseal.accounts.models import UserRow
from handseal.accounts.schemas import User
from handseal.auth.mail import create_code_mail
from handseal.auth.models import RateLimitRow, SignInCodeRow
from handseal.auth.rate_limits import count_request, get_client_network, uncount_request
from handseal.auth.schemas import CodeRequest, CodeVerification, SignInResult
from handseal.auth.sessions import create_session
from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason, InvalidCodeError, RateLimitError, ServiceUnavailableError
from handseal.services import Mail

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_EMAIL_LENGTH = 254


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    EMAIL_CHANGE = "email_change"
    ACCOUNT_DELETION = "account_deletion"


@dataclass(frozen=True)
class CodeScope:
    """What a code is valid for. Every field enters its hash, so in any other scope it is a wrong code."""

    purpose: CodePurpose
    email: str
    user_id: str | None = None


def normalize_email(email: str) -> str:
    # The length is checked first because validation is slow on very long input.
    if len(email) > MAX_EMAIL_LENGTH:
        raise ApiError(ErrorReason.INVALID_EMAIL, f"email exceeds {MAX_EMAIL_LENGTH} characters")
    # The email package decodes an RFC 2047 encoded word in the To header, and would send the code to another address.
    if email.startswith("=?"):
        raise ApiError(ErrorReason.INVALID_EMAIL, "email starts with an encoded word")
    try:
        return validate_email(email.lower(), check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise ApiError(ErrorReason.INVALID_EMAIL, "email is not a valid address") from error


def compute_keyed_hash(context: Context, *parts: str) -> str:
    """The key keeps a copy of the database from revealing codes or addresses by brute force."""
    secret_key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, "\0".join(parts).encode(), "sha256").hex()


def compute_code_hash(context: Context, scope: CodeScope, code: str) -> str:
    return compute_keyed_hash(context, "code", scope.purpose, scope.email, scope.user_id or "", code)


def send_sign_in_code(context: Context, code_request: CodeRequest, client_host: str) -> None:
    email = normalize_email(code_request.email)

    def create_mail(code: str) -> Mail:
        return create_code_mail(email, code, CODE_LIFETIME_MINUTES, code_request.language)

    send_code(context, CodeScope(CodePurpose.SIGN_IN, email), client_host, create_mail)


def send_code(context: Context, scope: CodeScope, client_host: str, create_mail: Callable[[str], Mail]) -> None:
    """Replace the code of `scope.email`, and send the mail that `create_mail` returns for the new code."""
    limits = context.settings.limits
    email = scope.email
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    max_counts_by_subject = {
        compute_keyed_hash(context, "client", get_client_network(client_host)): limits.hourly_codes_per_client,
        compute_keyed_hash(context, "email", email): limits.hourly_codes_per_email,
    }
    with context.begin_transaction() as session:
        for subject_hash, max_count in max_counts_by_subject.items():
            count_request(session, subject_hash, max_count, ErrorReason.TOO_MANY_CODES)
        session.exec(delete(SignInCodeRow).where(col(SignInCodeRow.email) == email))
        if scope.user_id is not None:
            lock_user(session, scope.user_id)
        code_hash = compute_code_hash(context, scope, code)
        expires_at = get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
        session.add(
            SignInCodeRow(
                email=email, user_id=scope.user_id, code_hash=code_hash, attempt_count=0, expires_at=expires_at
            )
        )

    try:
        context.services.mail_sender.send_mail(create_mail(code))
    except ServiceUnavailableError:
        # A mail outage must not lock the user out. A code that was guessed at stays counted, which bounds guesses.
        with context.begin_transaction() as session:
            for subject_hash in max_counts_by_subject:
                uncount_request(session, subject_hash)
            delete_unused_code = delete(SignInCodeRow).filter_by(email=email, code_hash=code_hash, attempt_count=0)
            if session.exec(delete_unused_code).rowcount == 0:
                session.rollback()
        raise


def verify_code(context: Context, verification: CodeVerification) -> SignInResult:
    email = normalize_email(verification.email)
    with context.begin_transaction() as session:
        if consume_code(context, session, CodeScope(CodePurpose.SIGN_IN, email), verification.code):
            user = find_or_create_user(session, email)
            return SignInResult(token=create_session(context, session, user.id), user=User.model_validate(user))
    raise InvalidCodeError


def consume_code(context: Context, session: Session, scope: CodeScope, code: str) -> bool:
    """On False, the caller must commit before it raises, so that the failed attempt is counted."""
    stored_code = session.get(SignInCodeRow, scope.email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_utc_now():
        return False
    max_attempt_count = context.settings.limits.attempts_per_code
    if stored_code.attempt_count >= max_attempt_count:
        message = f"The limit is {max_attempt_count} attempts per code; request a new code"
        raise RateLimitError(ErrorReason.TOO_MANY_ATTEMPTS, message, stored_code.expires_at)
    code_hash = compute_code_hash(context, scope, "".join(code.split()))
    if not hmac.compare_digest(code_hash, stored_code.code_hash):
        stored_code.attempt_count += 1
        return False
    session.delete(stored_code)
    return True


def find_or_create_user(session: Session, email: str) -> UserRow:
    user = find_user_by_email(session, email)
    if user is None:
        user = UserRow(email=email)
        session.add(user)
        session.flush()
    return user


def delete_codes_of_account(context: Context, session: Session, user_id: str, email: str) -> None:
    session.exec(delete(RateLimitRow).filter_by(subject_hash=compute_keyed_hash(context, "email", email)))
    session.exec(delete(SignInCodeRow).filter_by(email=email))
    session.exec(delete(SignInCodeRow).filter_by(user_id=user_id))


def delete_expired_codes(context: Context) -> None:
    now = get_utc_now()
    with context.begin_transaction() as session:
        session.exec(delete(RateLimitRow).where(col(RateLimitRow.window_ends_at) <= now))
    with context.begin_transaction() as session:
        session.exec(delete(SignInCodeRow).where(col(SignInCodeRow.expires_at) <= now))
