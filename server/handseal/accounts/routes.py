from fastapi import APIRouter, status

from handseal.accounts import deletion_by_code, email_change, service
from handseal.accounts.schemas import AccountUpdate, User
from handseal.auth.schemas import CodeRequest, CodeVerification, EmailChange
from handseal.dependencies import AppContext, ClientHost, CurrentUserId

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(context: AppContext, user_id: CurrentUserId) -> User:
    return service.get_account(context, user_id)


@router.patch("")
def update_account(context: AppContext, user_id: CurrentUserId, body: AccountUpdate) -> User:
    return service.update_account(context, user_id, body)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(context: AppContext, user_id: CurrentUserId) -> None:
    service.delete_account(context, user_id)


@router.post("/email/code", status_code=status.HTTP_204_NO_CONTENT)
def request_email_change_code(
    context: AppContext, user_id: CurrentUserId, client_host: ClientHost, body: CodeRequest
) -> None:
    """Sends a code to the new address."""
    email_change.send_email_change_code(context, user_id, body, client_host)


@router.put("/email")
def change_email(context: AppContext, user_id: CurrentUserId, body: EmailChange) -> User:
    """Sends a notice to the old address. Sealed manifests keep that address."""
    return email_change.change_email(context, user_id, body)


@router.post("/deletion/code", status_code=status.HTTP_204_NO_CONTENT)
def request_deletion_code(context: AppContext, client_host: ClientHost, body: CodeRequest) -> None:
    """Needs no token."""
    deletion_by_code.send_deletion_code(context, body, client_host)


@router.post("/deletion", status_code=status.HTTP_204_NO_CONTENT)
def delete_account_with_code(context: AppContext, body: CodeVerification) -> None:
    """Needs no token."""
    deletion_by_code.delete_account_with_code(context, body)
