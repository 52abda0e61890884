from typing import Annotated

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import HTTPConnection

from handseal.auth.models import AuthSessionRow
from handseal.auth.sessions import find_session
from handseal.context import Context
from handseal.errors import UnauthorizedError
from handseal.files.access import FileRef
from handseal.schemas import ID_PATTERN

bearer_scheme = HTTPBearer(auto_error=False)


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


async def get_client_host(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


ClientHost = Annotated[str, Depends(get_client_host)]


async def get_bearer_token(credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_session(context: AppContext, token: BearerToken) -> AuthSessionRow:
    auth_session = find_session(context, token)
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


CurrentSession = Annotated[AuthSessionRow, Depends(get_current_session)]


async def get_current_user_id(auth_session: CurrentSession) -> str:
    return auth_session.user_id


CurrentUserId = Annotated[str, Depends(get_current_user_id)]


async def get_file_ref(
    user_id: CurrentUserId, file_id: Annotated[str, Path(alias="fileId", pattern=ID_PATTERN)]
) -> FileRef:
    return FileRef(user_id, file_id)


RequestedFile = Annotated[FileRef, Depends(get_file_ref)]
