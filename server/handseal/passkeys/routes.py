from typing import Annotated

from fastapi import APIRouter, Path, status

from handseal.auth.schemas import SignInResult
from handseal.dependencies import AppContext, ClientHost, CurrentUserId
from handseal.passkeys import service
from handseal.passkeys.schemas import (
    Passkey,
    PasskeyAssertion,
    PasskeyAttestation,
    PasskeyCreationOptions,
    PasskeyRequestOptions,
)
from handseal.schemas import ID_PATTERN

router = APIRouter(tags=["passkeys"])


@router.post("/auth/passkey/options")
def start_passkey_sign_in(context: AppContext, client_host: ClientHost) -> PasskeyRequestOptions:
    return service.start_sign_in(context, client_host)


@router.post("/auth/passkey")
def sign_in_with_passkey(context: AppContext, body: PasskeyAssertion) -> SignInResult:
    return service.sign_in(context, body)


@router.post("/account/passkeys/options")
def start_passkey_registration(
    context: AppContext, user_id: CurrentUserId, client_host: ClientHost
) -> PasskeyCreationOptions:
    return service.start_registration(context, user_id, client_host)


@router.post("/account/passkeys", status_code=status.HTTP_201_CREATED)
def add_passkey(context: AppContext, user_id: CurrentUserId, body: PasskeyAttestation) -> Passkey:
    return service.add_passkey(context, user_id, body)


@router.get("/account/passkeys")
def list_passkeys(context: AppContext, user_id: CurrentUserId) -> list[Passkey]:
    """Lists the oldest first."""
    return service.list_passkeys(context, user_id)


@router.delete("/account/passkeys/{passkeyId}", status_code=status.HTTP_204_NO_CONTENT)
def delete_passkey(
    context: AppContext, user_id: CurrentUserId, passkey_id: Annotated[str, Path(alias="passkeyId", pattern=ID_PATTERN)]
) -> None:
    service.delete_passkey(context, user_id, passkey_id)
