from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from handseal.errors import ApiError, ErrorReason

DISABLED_SCOPE_KEY = "handseal.body_limit_disabled"


def disable_body_limit(request: Request) -> None:
    """Exempt a route that streams its body and enforces a limit of its own."""
    request.scope[DISABLED_SCOPE_KEY] = True


class BodyLimitMiddleware:
    """Limits request bodies. FastAPI's `max_body_size` answers in plain text, without a `reason`."""

    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = app
        self.max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > self.max_bytes and DISABLED_SCOPE_KEY not in scope:
                raise ApiError(ErrorReason.BODY_TOO_LARGE, f"The request body exceeds {self.max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
