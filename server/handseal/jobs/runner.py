from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.files.access import FileRef
from handseal.jobs.maintenance import run_maintenance
from handseal.jobs.schemas import ConsumptionJob, Job, MaintenanceJob, RenditionJob, ReportJob
from handseal.photos.renditions import create_pending_renditions
from handseal.purchases.consumption import consume_pending_purchase
from handseal.reports.job import create_pending_report


def run_job(context: Context, job: Job) -> None:
    """The worker's entry point. If it raises, the work stays pending and maintenance enqueues it again."""
    try:
        match job:
            case RenditionJob():
                create_pending_renditions(context, FileRef(job.user_id, job.file_id), job.photo_id)
            case ReportJob():
                create_pending_report(context, FileRef(job.user_id, job.file_id))
            case ConsumptionJob():
                consume_pending_purchase(context, job.purchase_id)
            case MaintenanceJob():
                run_maintenance(context, get_utc_now())
    except ApiError as error:
        # Work on a file or photo that has been deleted is complete.
        if error.reason not in (ErrorReason.NOT_FOUND, ErrorReason.DELETED):
            raise
