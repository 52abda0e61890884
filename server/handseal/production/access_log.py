import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from handseal.database import generate_id

logger = structlog.get_logger()


class AccessLogMiddleware:
    """Logs each request's route template, and never its path, query, headers or client address."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        status_code = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        # Not unbound afterwards, so that uvicorn's log of an unhandled exception carries the id too.
        structlog.contextvars.bind_contextvars(request_id=generate_id())
        started_at = time.perf_counter()
        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000),
            )
