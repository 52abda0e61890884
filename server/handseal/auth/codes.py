"""One-time codes that prove access to a mailbox. An address has one code at a time, whatever its purpose."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from sqlmodel import Session, col, delete

from handseal.accounts.access import lock_user
from handseal.auth.keyed_hash import compute_keyed_hash
from handseal.auth.models import RateLimitRow, SignInCodeRow
from handseal.auth.rate_limits import count_request, get_client_network, uncount_request
from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ErrorReason, RateLimitError, ServiceUnavailableError
from handseal.mail.messages import MailKind, create_mail
from handseal.schemas import Language

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10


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


def compute_code_hash(context: Context, scope: CodeScope, code: str) -> str:
    return compute_keyed_hash(context, "code", scope.purpose, scope.email, scope.user_id or "", code)


def send_code(context: Context, scope: CodeScope, client_host: str, mail_kind: MailKind, language: Language) -> None:
    """Replace the code of `scope.email`, and send it, or a notice without it if `mail_kind` is one."""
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

    mail = create_mail(mail_kind, email, language, code=code, minutes=str(CODE_LIFETIME_MINUTES))
    try:
        context.services.mail_sender.send_mail(mail)
    except ServiceUnavailableError:
        # A mail outage must not lock the user out. A code that was guessed at stays counted, which bounds guesses.
        with context.begin_transaction() as session:
            for subject_hash in max_counts_by_subject:
                uncount_request(session, subject_hash)
            delete_unused_code = delete(SignInCodeRow).filter_by(email=email, code_hash=code_hash, attempt_count=0)
            if session.exec(delete_unused_code).rowcount == 0:
                session.rollback()
        raise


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
