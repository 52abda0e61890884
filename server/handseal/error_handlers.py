from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from handseal.errors import ApiError, ErrorReason, ServiceUnavailableError
from handseal.schemas import ApiModel

MAX_REPORTED_ERROR_COUNT = 5

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    reason: ErrorReason
    message: str


def create_error_response(error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        reason = error.reason
    elif error.status_code == HTTPStatus.NOT_FOUND:
        reason = ErrorReason.NOT_FOUND
    else:
        reason = ErrorReason.INVALID_REQUEST
    body = ErrorResponse(reason=reason, message=error.detail)
    return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ServiceUnavailableError):
            logger.warning("service_unavailable", message=error.detail, exc_info=error.__cause__)
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_REPORTED_ERROR_COUNT]
        message = "; ".join(f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in details)
        return create_error_response(ApiError(ErrorReason.INVALID_REQUEST, message))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return create_error_response(ServiceUnavailableError("The database did not complete the request"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and the ASGI server logs it.
        return create_error_response(ApiError(ErrorReason.INTERNAL_ERROR, "The server failed unexpectedly"))
