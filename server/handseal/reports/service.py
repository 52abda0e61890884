from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from itertools import chain

from sqlmodel import col, select, update

from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.errors import ApiError, ErrorReason
from handseal.files.access import FileRef, get_file
from handseal.files.enums import FileStatus
from handseal.files.models import FileRow
from handseal.jobs.schemas import ReportJob
from handseal.reports.models import PendingReportRow, ReportRow
from handseal.storage.data_keys import load_data_key
from handseal.storage.objects import detect_concurrent_deletion, stream_object


@dataclass(frozen=True)
class StoredReport:
    report: ReportRow
    data_key: bytes


def request_report(context: Context, file_ref: FileRef) -> StoredReport | None:
    """Return the sealed file's report, or None after making sure that a job will render it."""
    with context.begin_transaction() as session:
        file = get_file(session, file_ref)
        if file.status is not FileStatus.SEALED:
            raise ApiError(ErrorReason.NOT_SEALED, f"File {file.id} is not sealed")
        if report := session.get(ReportRow, file.id):
            return StoredReport(report, load_data_key(context, session, file.id))
        pending_report = session.get(PendingReportRow, file.id)
    if pending_report is not None and pending_report.is_due(get_utc_now()):
        context.enqueue_job(ReportJob(user_id=file.user_id, file_id=file.id))
    return None


def open_report(context: Context, file_ref: FileRef, stored_report: StoredReport) -> Iterator[bytes]:
    """Read the first segment at once, so that a deleted, unavailable or swapped object becomes an error status."""
    segments = stream_object(context, stored_report.data_key, stored_report.report.storage_key)
    with detect_concurrent_deletion(context, lambda session: get_file(session, file_ref)):
        return chain([next(segments)], segments)


def enqueue_overdue_reports(context: Context, now: datetime) -> None:
    deferred_until = col(PendingReportRow.deferred_until)
    with context.begin_transaction() as session:
        session.exec(update(PendingReportRow).where(deferred_until <= now).values(deferred_until=None))
        due_files = session.exec(
            select(FileRow.user_id, FileRow.id).join_from(PendingReportRow, FileRow).where(deferred_until.is_(None))
        ).all()
    for user_id, file_id in due_files:
        context.enqueue_job(ReportJob(user_id=user_id, file_id=file_id))
