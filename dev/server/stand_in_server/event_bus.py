import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from handseal.events.schemas import Event


@dataclass(frozen=True, eq=False)
class Subscription:
    user_id: str
    loop: asyncio.AbstractEventLoop
    queue: asyncio.Queue[Event]

    def __aiter__(self) -> "Subscription":
        return self

    async def __anext__(self) -> Event:
        return await self.queue.get()


class MemoryEventBus:
    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()

    def publish_event(self, user_id: str, event: Event) -> None:
        for subscription in self._subscriptions.copy():
            if subscription.user_id == user_id:
                subscription.loop.call_soon_threadsafe(subscription.queue.put_nowait, event)

    @asynccontextmanager
    async def subscribe_to_events(self, user_id: str) -> AsyncIterator[AsyncIterator[Event]]:
        subscription = Subscription(user_id, asyncio.get_running_loop(), asyncio.Queue())
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)
