from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select

from handseal.accounts.access import lock_user
from handseal.accounts.models import UserRow
from handseal.accounts.schemas import User
from handseal.auth.schemas import SignInResult
from handseal.auth.sessions import create_session
from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.passkeys import ceremonies
from handseal.passkeys.challenges import consume_challenge, create_challenge
from handseal.passkeys.models import MAX_CREDENTIAL_ID_BYTES, PasskeyRow
from handseal.passkeys.schemas import (
    Passkey,
    PasskeyAssertion,
    PasskeyAttestation,
    PasskeyCreationOptions,
    PasskeyRequestOptions,
)

# Only a label: without attestation, an authenticator can claim any AAGUID.
PROVIDER_NAMES_BY_AAGUID = {
    "fbfc3007-154e-4ecc-8c0b-6e020557d7bd": "Apple Passwords",
    "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4": "Google Password Manager",
    "53414d53-554e-4700-0000-000000000000": "Samsung Pass",
    "bada5566-a7aa-401f-bd96-45619a55120d": "1Password",
    "d548826e-79b4-db40-a3d8-11116f7e8349": "Bitwarden",
    "531126d6-e717-415c-9320-3d9aa6981239": "Dashlane",
    "50726f74-6f6e-5061-7373-50726f746f6e": "Proton Pass",
}


def describe_passkey(passkey: PasskeyRow) -> Passkey:
    return Passkey.model_validate(dict(passkey, provider_name=PROVIDER_NAMES_BY_AAGUID.get(passkey.aaguid)))


def list_passkey_rows(session: Session, user_id: str) -> list[PasskeyRow]:
    return list(session.exec(select(PasskeyRow).filter_by(user_id=user_id).order_by(col(PasskeyRow.created_at))))


def list_passkeys(context: Context, user_id: str) -> list[Passkey]:
    with context.begin_transaction() as session:
        return [describe_passkey(passkey) for passkey in list_passkey_rows(session, user_id)]


def check_passkey_limit(context: Context, passkeys: list[PasskeyRow]) -> None:
    max_count = context.settings.limits.passkeys_per_account
    if len(passkeys) >= max_count:
        raise ApiError(ErrorReason.TOO_MANY_PASSKEYS, f"The limit is {max_count} passkeys per account")


def start_registration(context: Context, user_id: str, client_host: str) -> PasskeyCreationOptions:
    with context.begin_transaction() as session:
        user = User.model_validate(lock_user(session, user_id))
        passkeys = list_passkey_rows(session, user_id)
    # Also checked here, so that the authenticator does not store a passkey that would be refused.
    check_passkey_limit(context, passkeys)
    challenge = create_challenge(context, client_host, user_id)
    credential_ids = [passkey.credential_id for passkey in passkeys]
    return ceremonies.build_creation_options(context.settings, challenge, user, credential_ids)


def add_passkey(context: Context, user_id: str, attestation: PasskeyAttestation) -> Passkey:
    challenge = ceremonies.read_challenge(attestation.client_data_json)
    consume_challenge(context, challenge, user_id)
    registration = ceremonies.verify_attestation(context.settings, attestation, challenge)
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise ApiError(ErrorReason.INVALID_PASSKEY, f"The credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    passkey = PasskeyRow(
        user_id=user_id,
        credential_id=registration.credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
        aaguid=registration.aaguid,
        is_backed_up=registration.credential_backed_up,
    )
    try:
        with context.begin_transaction() as session:
            lock_user(session, user_id)
            check_passkey_limit(context, list_passkey_rows(session, user_id))
            session.add(passkey)
    except IntegrityError as error:
        raise ApiError(ErrorReason.INVALID_PASSKEY, "The credential id is already registered") from error
    return describe_passkey(passkey)


def delete_passkey(context: Context, user_id: str, passkey_id: str) -> None:
    with context.begin_transaction() as session:
        lock_user(session, user_id)
        if session.exec(delete(PasskeyRow).filter_by(id=passkey_id, user_id=user_id)).rowcount == 0:
            raise ApiError(ErrorReason.NOT_FOUND, "The account has no passkey with this id")


def start_sign_in(context: Context, client_host: str) -> PasskeyRequestOptions:
    return ceremonies.build_request_options(context.settings, create_challenge(context, client_host, user_id=None))


def sign_in(context: Context, assertion: PasskeyAssertion) -> SignInResult:
    challenge = ceremonies.read_challenge(assertion.client_data_json)
    consume_challenge(context, challenge, user_id=None)
    # The user handle is not signed, so it counts only together with a credential of that account.
    user_id = assertion.user_handle.decode(errors="replace")
    with context.begin_transaction() as session:
        user = session.get(UserRow, user_id, with_for_update=True)
        passkey_query = select(PasskeyRow).filter_by(user_id=user_id, credential_id=assertion.credential_id)
        passkey = session.exec(passkey_query).first()
        if user is None or passkey is None:
            raise ApiError(ErrorReason.UNKNOWN_PASSKEY, "The account of userHandle has no such credential")
        authentication = ceremonies.verify_assertion(context.settings, assertion, challenge, passkey)
        passkey.sign_count = authentication.new_sign_count
        passkey.is_backed_up = authentication.credential_backed_up
        passkey.last_used_at = get_utc_now()
        return create_session(context, session, user)
