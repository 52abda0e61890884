"""The options have WebAuthn's JSON form, so the app passes them to the system unchanged."""

from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, WithJsonSchema

from handseal.base64url import decode_base64url
from handseal.schemas import ApiModel, RequestModel, ServerTime

MAX_FIELD_BYTES = 16 * 1024


def decode_binary_field(value: object) -> bytes:
    if not isinstance(value, str):
        raise ValueError("expected base64url text")
    return decode_base64url(value)


Base64UrlBytes = Annotated[
    bytes,
    Field(min_length=1, max_length=MAX_FIELD_BYTES),
    BeforeValidator(decode_binary_field),
    WithJsonSchema({"type": "string", "contentEncoding": "base64url"}),
]


class RelyingPartyEntity(ApiModel):
    id: str
    name: str


class UserEntity(ApiModel):
    id: str
    name: str
    display_name: str


class CredentialParameters(ApiModel):
    type: Literal["public-key"]
    alg: int


class CredentialDescriptor(ApiModel):
    type: Literal["public-key"]
    id: str


class AuthenticatorSelection(ApiModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(ApiModel):
    rp: RelyingPartyEntity
    user: UserEntity
    challenge: str
    pub_key_cred_params: list[CredentialParameters]
    timeout: int
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection
    attestation: Literal["none"]


class PasskeyRequestOptions(ApiModel):
    """Names no credential, so the authenticator offers those that it holds for `rpId`."""

    rp_id: str
    challenge: str
    timeout: int
    user_verification: Literal["required"]


class PasskeyAttestation(RequestModel):
    credential_id: Base64UrlBytes
    client_data_json: Base64UrlBytes
    attestation_object: Base64UrlBytes


class PasskeyAssertion(RequestModel):
    credential_id: Base64UrlBytes
    client_data_json: Base64UrlBytes
    authenticator_data: Base64UrlBytes
    signature: Base64UrlBytes
    user_handle: Base64UrlBytes


class Passkey(ApiModel):
    id: str
    provider_name: str | None
    is_backed_up: bool
    created_at: ServerTime
    last_used_at: ServerTime | None
