import time
from queue import Empty, Queue
from threading import Thread

import structlog

from handseal.context import Context
from handseal.jobs.maintenance import MAINTENANCE_INTERVAL
from handseal.jobs.runner import run_job
from handseal.jobs.schemas import Job, MaintenanceJob

WORKER_COUNT = 2

logger = structlog.get_logger()


class MemoryJobQueue:
    """Jobs wait until `start_workers` or `run_queued_jobs` is called."""

    def __init__(self) -> None:
        self._jobs: Queue[Job] = Queue()

    def enqueue_job(self, job: Job) -> None:
        self._jobs.put(job)

    def start_workers(self, context: Context) -> None:
        for _ in range(WORKER_COUNT):
            Thread(target=self._run_worker, args=[context], daemon=True).start()
        Thread(target=self._schedule_maintenance, daemon=True).start()

    def run_queued_jobs(self, context: Context) -> None:
        """Run jobs on the calling thread too, and return when none is queued or running."""
        while True:
            try:
                job = self._jobs.get_nowait()
            except Empty:
                break
            self._run_job(context, job)
        self._jobs.join()

    def _run_worker(self, context: Context) -> None:
        while True:
            self._run_job(context, self._jobs.get())

    def _run_job(self, context: Context, job: Job) -> None:
        try:
            run_job(context, job)
        except Exception:
            logger.exception("job_failed", job_type=job.type)
        finally:
            self._jobs.task_done()

    def _schedule_maintenance(self) -> None:
        while True:
            self.enqueue_job(MaintenanceJob())
            time.sleep(MAINTENANCE_INTERVAL.total_seconds())
