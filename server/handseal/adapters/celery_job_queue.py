from celery import Celery
from kombu.exceptions import OperationalError

from handseal.adapters.failures import translate_failures
from handseal.jobs.schemas import Job

TASK_NAME = "handseal.run_job"
TIMEOUT_SECONDS = 2


def create_celery_app(redis_url: str) -> Celery:
    celery_app = Celery("handseal", broker=redis_url, set_as_current=False)
    celery_app.conf.update(task_default_queue="handseal", task_ignore_result=True)
    return celery_app


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery_app = create_celery_app(redis_url)
        # A request must not wait for Redis to come back: maintenance enqueues the job again.
        self._celery_app.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "max_retries": 0,
                "socket_timeout": TIMEOUT_SECONDS,
                "socket_connect_timeout": TIMEOUT_SECONDS,
            },
        )

    def enqueue_job(self, job: Job) -> None:
        with translate_failures("Redis", OperationalError):
            self._celery_app.send_task(TASK_NAME, args=[job.model_dump()])
