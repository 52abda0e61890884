"""WebAuthn's options and checks, through py_webauthn. Nothing here touches the database."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from urllib.parse import urlsplit

import webauthn
from webauthn.authentication.verify_authentication_response import VerifiedAuthentication
from webauthn.helpers import options_to_json_dict, parse_client_data_json, structs
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.registration.verify_registration_response import VerifiedRegistration

from handseal.accounts.schemas import User
from handseal.base64url import encode_base64url
from handseal.errors import ApiError, ErrorReason
from handseal.passkeys.challenges import CHALLENGE_LIFETIME
from handseal.passkeys.models import PasskeyRow
from handseal.passkeys.schemas import (
    PasskeyAssertion,
    PasskeyAttestation,
    PasskeyCreationOptions,
    PasskeyRequestOptions,
)
from handseal.settings import Settings

ALGORITHMS = [COSEAlgorithmIdentifier.ECDSA_SHA_256, COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256]
TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


def get_web_origin(settings: Settings) -> str:
    url = urlsplit(settings.passkey_origin or settings.public_url)
    return f"{url.scheme}://{url.netloc}"


def get_relying_party_id(settings: Settings) -> str:
    return str(urlsplit(get_web_origin(settings)).hostname)


def list_origins(settings: Settings) -> list[str]:
    """iOS reports the web origin, and Android the hash of the app's signing certificate."""
    hashes = [bytes.fromhex(fingerprint.replace(":", "")) for fingerprint in settings.android_certificate_fingerprints]
    return [get_web_origin(settings), *(f"android:apk-key-hash:{encode_base64url(value)}" for value in hashes)]


def build_creation_options(
    settings: Settings, challenge: bytes, user: User, existing_credential_ids: list[bytes]
) -> PasskeyCreationOptions:
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name="Handseal",
        user_id=user.id.encode(),
        user_name=user.email,
        challenge=challenge,
        timeout=TIMEOUT_MS,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[structs.PublicKeyCredentialDescriptor(id=value) for value in existing_credential_ids],
        supported_pub_key_algs=ALGORITHMS,
    )
    return PasskeyCreationOptions.model_validate(options_to_json_dict(options))


def build_request_options(settings: Settings, challenge: bytes) -> PasskeyRequestOptions:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(settings),
        challenge=challenge,
        timeout=TIMEOUT_MS,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return PasskeyRequestOptions.model_validate(options_to_json_dict(options))


@contextmanager
def refuse_invalid_response() -> Iterator[None]:
    try:
        yield
    # py_webauthn lets the built-in errors through for a malformed public key and for deeply nested JSON.
    except (WebAuthnException, RecursionError, TypeError, ValueError) as error:
        raise ApiError(ErrorReason.INVALID_PASSKEY, "The authenticator's response failed verification") from error


def read_challenge(client_data_json: bytes) -> bytes:
    with refuse_invalid_response():
        return parse_client_data_json(client_data_json).challenge


def verify_attestation(settings: Settings, attestation: PasskeyAttestation, challenge: bytes) -> VerifiedRegistration:
    credential = structs.RegistrationCredential(
        id=encode_base64url(attestation.credential_id),
        raw_id=attestation.credential_id,
        response=structs.AuthenticatorAttestationResponse(
            client_data_json=attestation.client_data_json, attestation_object=attestation.attestation_object
        ),
    )
    with refuse_invalid_response():
        return webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_origins(settings),
            require_user_verification=True,
            supported_pub_key_algs=ALGORITHMS,
        )


def verify_assertion(
    settings: Settings, assertion: PasskeyAssertion, challenge: bytes, passkey: PasskeyRow
) -> VerifiedAuthentication:
    credential = structs.AuthenticationCredential(
        id=encode_base64url(assertion.credential_id),
        raw_id=assertion.credential_id,
        response=structs.AuthenticatorAssertionResponse(
            client_data_json=assertion.client_data_json,
            authenticator_data=assertion.authenticator_data,
            signature=assertion.signature,
        ),
    )
    with refuse_invalid_response():
        return webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
