from fastapi import APIRouter, status

from handseal.accounts import service
from handseal.accounts.schemas import AccountUpdate, User
from handseal.dependencies import AppContext, CurrentUserId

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
