import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress

import anyio
import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from handseal.auth.sessions import find_session
from handseal.context import Context
from handseal.dependencies import AppContext
from handseal.errors import ServiceUnavailableError
from handseal.events.schemas import Event, SubscriptionRequest

UNAUTHORIZED_CLOSE_CODE = 4401
TOKEN_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()
router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        auth_session = await run_in_threadpool(find_session, context, token)
        if auth_session is None:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
            return
        try:
            await relay_events(context, websocket, token, auth_session.user_id)
        except* ServiceUnavailableError:
            logger.warning("event_subscription_failed", exc_info=True)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def relay_events(context: Context, websocket: WebSocket, token: str, user_id: str) -> None:
    async with context.services.event_bus.subscribe_to_events(user_id) as events:
        await websocket.send_json({"type": "ready"})
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(forward_events, context, websocket, token, events)
            await wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()


async def receive_token(websocket: WebSocket) -> str:
    """Return the token of the first message, or an empty string if that message is late or malformed."""
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SubscriptionRequest.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        return ""


async def forward_events(context: Context, websocket: WebSocket, token: str, events: AsyncIterator[Event]) -> None:
    with suppress(WebSocketDisconnect):
        async for event in events:
            if await run_in_threadpool(find_session, context, token) is None:
                await websocket.close(UNAUTHORIZED_CLOSE_CODE)
                return
            await websocket.send_text(event.model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
