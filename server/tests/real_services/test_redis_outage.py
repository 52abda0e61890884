import asyncio
from functools import partial

import pytest
from redis import Redis

from handseal.adapters.celery_job_queue import CeleryJobQueue
from handseal.adapters.redis_event_bus import RedisEventBus
from handseal.errors import ServiceUnavailableError
from handseal.events.schemas import CreditsChanged
from handseal.jobs.schemas import MaintenanceJob
from tests.real_services.backends import run_redis
from tests.real_services.processes import find_free_port
from tests.support.servers import HOST

PAUSE_MILLISECONDS = 4_000


@pytest.mark.parametrize(
    "create_sender",
    [
        lambda url: partial(CeleryJobQueue(url).enqueue_job, MaintenanceJob()),
        lambda url: partial(RedisEventBus(url).publish_event, "user", CreditsChanged()),
    ],
    ids=["job", "event"],
)
def test_sender_fails_during_an_outage_and_works_after_it(tmp_path, create_sender):
    port = find_free_port()
    url = f"redis://{HOST}:{port}"
    send_message = create_sender(url)
    with run_redis(port, tmp_path):
        send_message()

    with pytest.raises(ServiceUnavailableError):
        send_message()

    with run_redis(port, tmp_path), Redis.from_url(url) as redis:
        send_message()
        assert {"cmdstat_lpush", "cmdstat_publish"} & redis.info("commandstats").keys()


def test_subscription_fails_when_redis_does_not_confirm_it(tmp_path):
    async def subscribe(url):
        async with RedisEventBus(url).subscribe_to_events("user"):
            pass

    with run_redis(find_free_port(), tmp_path) as url, Redis.from_url(url) as redis:
        # Redis accepts connections during the pause, and answers no command.
        redis.client_pause(PAUSE_MILLISECONDS)

        with pytest.raises(ServiceUnavailableError):
            asyncio.run(subscribe(url))
