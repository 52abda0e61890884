import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import redis
import redis.asyncio
from pydantic import TypeAdapter
from redis.asyncio.client import PubSub

from handseal.adapters.failures import translate_failures
from handseal.events.schemas import Event

TIMEOUT_SECONDS = 2
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Event)


def format_channel(user_id: str) -> str:
    return f"handseal:events:{user_id}"


async def read_events(subscription: PubSub) -> AsyncIterator[Event]:
    with translate_failures("Redis", redis.RedisError):
        async for message in subscription.listen():
            if message["type"] == "message":
                yield EVENT_ADAPTER.validate_json(message["data"])


class RedisEventBus:
    """Each subscription has its own connection, and fails when that breaks, since it may have missed events."""

    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._publisher = redis.Redis.from_url(
            redis_url, socket_timeout=TIMEOUT_SECONDS, socket_connect_timeout=TIMEOUT_SECONDS
        )

    def publish_event(self, user_id: str, event: Event) -> None:
        with translate_failures("Redis", redis.RedisError):
            self._publisher.publish(format_channel(user_id), event.model_dump_json())

    @asynccontextmanager
    async def subscribe_to_events(self, user_id: str) -> AsyncIterator[AsyncIterator[Event]]:
        client = redis.asyncio.Redis.from_url(self._redis_url, socket_keepalive=True)
        async with client, client.pubsub() as subscription:
            with translate_failures("Redis", redis.RedisError, TimeoutError):
                async with asyncio.timeout(TIMEOUT_SECONDS):
                    await subscription.subscribe(format_channel(user_id))
                    # The subscription is active only once Redis has confirmed it.
                    await subscription.get_message(timeout=None)
            yield read_events(subscription)
