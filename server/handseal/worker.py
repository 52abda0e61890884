"""The production job worker: `python -m handseal.worker`."""

import time

import structlog
from celery import Celery, signals
from pydantic import TypeAdapter

from handseal.adapters.celery_job_queue import TASK_NAME, create_celery_app
from handseal.context import Context
from handseal.jobs.runner import run_job
from handseal.jobs.schemas import Job, MaintenanceJob
from handseal.production.logs import configure_logging
from handseal.production.services import create_services
from handseal.production.settings import ProductionSettings, load_settings

JOB_ADAPTER: TypeAdapter[Job] = TypeAdapter(Job)
JOB_TIMEOUT_SECONDS = 30 * 60
# A process that has grown past this, by rendering a large report, is replaced after its job.
MAX_PROCESS_MEMORY_KIB = 500 * 1024

logger = structlog.get_logger("handseal.worker")


def run_logged_job(context: Context, job: Job) -> None:
    started_at = time.perf_counter()
    with structlog.contextvars.bound_contextvars(job=job.model_dump()):
        try:
            run_job(context, job)
        except Exception:
            logger.exception("job_failed")
        else:
            logger.info("job_finished", duration_ms=round((time.perf_counter() - started_at) * 1000))


def create_worker_app(settings: ProductionSettings) -> Celery:
    context = Context(settings, create_services(settings))
    celery_app = create_celery_app(settings.redis_url.get_secret_value())

    @celery_app.task(name=TASK_NAME)
    def run_task(message: dict[str, str]) -> None:
        run_logged_job(context, JOB_ADAPTER.validate_python(message))

    celery_app.conf.update(
        # Every worker schedules maintenance, in memory. It is idempotent, so no worker has to be the only one.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            "maintenance": {
                "task": TASK_NAME,
                "args": [MaintenanceJob().model_dump()],
                "schedule": settings.maintenance_interval_seconds,
            }
        },
        broker_connection_max_retries=None,
        task_time_limit=JOB_TIMEOUT_SECONDS,
        worker_concurrency=settings.worker_concurrency,
        worker_max_memory_per_child=MAX_PROCESS_MEMORY_KIB,
        worker_prefetch_multiplier=1,
    )
    return celery_app


def run_worker() -> None:
    configure_logging()
    celery_app = create_worker_app(load_settings())
    # With a receiver for this signal, Celery leaves logging alone.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    celery_app.worker_main(["--quiet", "worker", "--beat", "--without-gossip", "--without-mingle"])


if __name__ == "__main__":
    run_worker()
