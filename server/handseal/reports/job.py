import gc
import hashlib
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import timedelta

from sqlmodel import delete, update

from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.database import generate_id
from handseal.events.schemas import ReportReady
from handseal.files.access import FileRef, get_file
from handseal.files.models import BaselineRow
from handseal.reports.image_loader import ImageLoader
from handseal.reports.models import PendingReportRow, ReportRow
from handseal.reports.rendering import render_report
from handseal.seals.documents import encode_report_statement
from handseal.seals.models import SealRow
from handseal.storage.data_keys import load_data_key
from handseal.storage.objects import delete_scheduled_objects, schedule_object_deletion, write_objects
from handseal.storage.spool import EncryptedSpool

# After this long an attempt counts as crashed. If it is only slow, the first of two attempts to commit wins.
ATTEMPT_TIMEOUT = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (2, 10, 60, 300, 3_600)]


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Layout keeps nearly every object that it allocates, so collecting before the report is stored only delays it."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@pause_garbage_collection()
def create_pending_report(context: Context, file_ref: FileRef) -> None:
    attempt_count = claim_attempt(context, file_ref)
    if attempt_count is None:
        return
    try:
        create_report(context, file_ref)
    except Exception:
        retry_at = get_utc_now() + RETRY_DELAYS[min(attempt_count, len(RETRY_DELAYS)) - 1]
        with context.begin_transaction() as session:
            session.exec(update(PendingReportRow).filter_by(file_id=file_ref.file_id).values(deferred_until=retry_at))
        raise
    context.publish_event(file_ref.user_id, ReportReady(file_id=file_ref.file_id))


def claim_attempt(context: Context, file_ref: FileRef) -> int | None:
    """Return the attempt's number from 1, or None if the report exists, is being rendered or awaits its retry."""
    now = get_utc_now()
    with context.begin_transaction() as session:
        pending_report = session.get(PendingReportRow, file_ref.file_id, with_for_update=True)
        if pending_report is None or not pending_report.is_due(now):
            return None
        pending_report.attempt_count += 1
        pending_report.deferred_until = now + ATTEMPT_TIMEOUT
        return pending_report.attempt_count


def create_report(context: Context, file_ref: FileRef) -> None:
    with context.begin_transaction() as session:
        file = get_file(session, file_ref, lock=True)
        seal = session.get_one(SealRow, file.id)
        baseline = session.get(BaselineRow, file.id)
        data_key = load_data_key(context, session, file.id)
        file_ids = [file.id, baseline.content.file_id] if baseline else [file.id]
        image_loader = ImageLoader(context, session, file.user_id, file_ids)

    with closing(EncryptedSpool(data_key, f"{file_ref.key_prefix}report-{generate_id()}")) as spool:
        render_report(
            manifest_bytes=seal.manifest,
            statement_bytes=seal.statement,
            signature=seal.signature,
            public_url=context.settings.public_url,
            load_image=image_loader.load_image,
            output=spool,
        )
        store_report(context, file_ref, seal, spool)


def store_report(context: Context, file_ref: FileRef, seal: SealRow, spool: EncryptedSpool) -> None:
    digest = hashlib.sha256()
    for segment in spool.read_segments():
        digest.update(segment)
    statement = encode_report_statement(seal.statement, digest.hexdigest())
    report = ReportRow(
        file_id=file_ref.file_id,
        sha256=digest.hexdigest(),
        size_bytes=spool.size_bytes,
        storage_key=spool.storage_key,
        statement=statement,
        signature=context.signer.sign_message(seal.key_id, statement),
        created_at=get_utc_now(),
    )

    with write_objects(context, [spool]) as session:
        get_file(session, file_ref, lock=True)
        if session.exec(delete(PendingReportRow).filter_by(file_id=file_ref.file_id)).rowcount:
            session.add(report)
        else:
            schedule_object_deletion(session, [report.storage_key])
    delete_scheduled_objects(context, report.storage_key)
