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
