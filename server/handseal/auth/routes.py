from fastapi import APIRouter, status

from handseal.auth import sessions, sign_in
from handseal.auth.schemas import CodeRequest, CodeVerification, SignInResult
from handseal.dependencies import AppContext, ClientHost, CurrentSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=status.HTTP_204_NO_CONTENT)
def request_code(context: AppContext, client_host: ClientHost, body: CodeRequest) -> None:
    sign_in.send_sign_in_code(context, body, client_host)


@router.post("/verify")
def verify_code(context: AppContext, body: CodeVerification) -> SignInResult:
    return sign_in.verify_code(context, body)


@router.delete("/session", status_code=status.HTTP_204_NO_CONTENT)
def delete_session(context: AppContext, auth_session: CurrentSession) -> None:
    sessions.delete_session(context, auth_session.id)
