import asyncio
from typing import Annotated

from pydantic import ConfigDict, Field
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from handseal.error_handlers import create_error_response
from handseal.errors import ApiError, ErrorReason
from handseal.schemas import RequestModel
from stand_in_server.app_store import PaymentResult

REASONS_BY_STATUS_CODE = {
    401: ErrorReason.UNAUTHORIZED,
    404: ErrorReason.NOT_FOUND,
    500: ErrorReason.INTERNAL_ERROR,
}


class Faults(RequestModel):
    model_config = ConfigDict(extra="forbid")

    alter_bytes: bool | None = None
    delay_ms: Annotated[int, Field(ge=0, le=3_600_000)] | None = None
    error_status_code: Annotated[int, Field(ge=400, le=599)] | None = None
    payment_result: PaymentResult | None = None


class FaultMiddleware:
    """Applies `app.state.faults` to every HTTP request outside `/dev`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith("/dev/"):
            await self.app(scope, receive, send)
            return
        faults: Faults = scope["app"].state.faults
        if faults.delay_ms:
            await asyncio.sleep(faults.delay_ms / 1000)
        if faults.error_status_code:
            await create_error_response(create_injected_error(faults.error_status_code))(scope, receive, send)
            return
        is_upload = scope["method"] == "PUT" and "/photos/" in scope["path"]
        await self.app(scope, alter_body(receive) if faults.alter_bytes and is_upload else receive, send)


def create_injected_error(status_code: int) -> ApiError:
    default_reason = ErrorReason.SERVICE_UNAVAILABLE if status_code >= 500 else ErrorReason.INVALID_REQUEST
    error = ApiError(REASONS_BY_STATUS_CODE.get(status_code, default_reason), f"Injected errorStatusCode={status_code}")
    error.status_code = status_code
    return error


def alter_body(receive: Receive) -> Receive:
    """Invert the last byte of each chunk of the body."""

    async def receive_altered() -> Message:
        message = await receive()
        if body := message.get("body"):
            return {**message, "body": body[:-1] + bytes([body[-1] ^ 0xFF])}
        return message

    return receive_altered
